"""Computing athletes' summaries and storing them in the cache."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.database import match_any
from app.reports.models import SummaryCache
from app.reports.records import ReportRecords, load_report_records
from app.reports.schemas import Summary, TrendDay
from app.reports.streaks import load_check_in_runs, load_checkpoints
from app.scoring.calendar import ONE_DAY, DateRange, is_date_covered
from app.scoring.score import calculate_weekly_score, summarize_day
from app.scoring.streak import StreakCheckpoint, advance_checkpoint, calculate_streak_from_runs

TREND_DAY_COUNT = 14
# A check-in that syncs later than this makes the next refresh read the whole history.
CHECKPOINT_AGE = 14 * ONE_DAY

_insert_cache = insert(SummaryCache)
_UPSERT_CACHE = _insert_cache.on_conflict_do_update(
    index_elements=[SummaryCache.athlete_id],
    set_={column.name: column for column in _insert_cache.excluded if column.name != "athlete_id"},
)


@dataclass(frozen=True)
class StaleAthlete:
    id: UUID
    start_date: date
    today: date
    # Read before the records, so that an upload in between leaves the cached row stale.
    version: int


@dataclass(frozen=True)
class Figures:
    summary: Summary
    trend: list[TrendDay]
    checkpoint: StreakCheckpoint


async def refresh_figures(
    db: AsyncSession, *, athletes: Sequence[StaleAthlete]
) -> dict[UUID, Figures]:
    """Compute, cache and return the figures of one or more `athletes`."""
    todays = [athlete.today for athlete in athletes]
    start_dates = {athlete.id: athlete.start_date for athlete in athletes}
    period = DateRange(_get_trend_period(min(todays)).start_date, max(todays))
    records = await load_report_records(db, start_dates=start_dates, period=period)
    checkpoints = await load_checkpoints(
        db, latest_dates={athlete.id: athlete.today - CHECKPOINT_AGE for athlete in athletes}
    )
    from_date = min(checkpoint.date for checkpoint in checkpoints.values())
    runs = await load_check_in_runs(db, athlete_ids=list(start_dates), from_date=from_date)
    figures = {
        athlete.id: _calculate_figures(
            records[athlete.id], runs[athlete.id], checkpoints[athlete.id], athlete.today
        )
        for athlete in athletes
    }
    await _cache_figures(db, athletes, figures)
    return figures


async def _cache_figures(
    db: AsyncSession, athletes: Sequence[StaleAthlete], figures: Mapping[UUID, Figures]
) -> None:
    # Skips an athlete whose account is being deleted.
    existing_ids = set(
        await db.scalars(
            select(User.id)
            .where(match_any(User.id, list(figures)))
            .with_for_update(read=True, key_share=True, skip_locked=True)
        )
    )
    rows = [
        {
            "athlete_id": athlete.id,
            "version": athlete.version,
            "date": athlete.today,
            "summary": figures[athlete.id].summary,
            "trend": figures[athlete.id].trend,
            "checkpoint_date": figures[athlete.id].checkpoint.date,
            "checkpoint_current_streak": figures[athlete.id].checkpoint.current_streak,
            "checkpoint_best_streak": figures[athlete.id].checkpoint.best_streak,
        }
        # One lock order for all rosters, which may share athletes.
        for athlete in sorted(athletes, key=lambda athlete: athlete.id)
        if athlete.id in existing_ids
    ]
    if rows:
        await db.execute(_UPSERT_CACHE, rows)


def _get_trend_period(today: date) -> DateRange:
    return DateRange(today - (TREND_DAY_COUNT - 1) * ONE_DAY, today)


def _build_trend(records: ReportRecords, today: date) -> list[TrendDay]:
    dates = _get_trend_period(today).list_dates()
    days = [summarize_day(records, day, today=today) for day in dates]
    return [
        TrendDay(
            date=day.date, score=day.score, state=day.state, status=records.statuses.get(day.date)
        )
        for day in days
    ]


def _calculate_figures(
    records: ReportRecords, runs: Sequence[DateRange], checkpoint: StreakCheckpoint, today: date
) -> Figures:
    trend = _build_trend(records, today)
    away_periods = records.away_periods
    checkpoint = advance_checkpoint(
        checkpoint, runs, date=today - CHECKPOINT_AGE, away_periods=away_periods
    )
    streak = calculate_streak_from_runs(
        runs, today=today, away_periods=away_periods, checkpoint=checkpoint
    )
    summary = Summary(
        today=today,
        weekly_score=calculate_weekly_score(records, today, today=today).score,
        current_streak=streak.current_streak,
        best_streak=streak.best_streak,
        checked_in_today=today in records.rating_totals,
        day_status=records.statuses.get(today),
        away_until=_find_last_away_date(away_periods, today),
        recent_scores=[day.score for day in trend],
    )
    return Figures(summary, trend, checkpoint)


def _find_last_away_date(away_periods: Sequence[DateRange], today: date) -> date | None:
    """Follow the time away that covers `today` to its end, across adjoining periods."""
    day = today
    while is_date_covered(day, away_periods):
        day += ONE_DAY
    return day - ONE_DAY if day > today else None

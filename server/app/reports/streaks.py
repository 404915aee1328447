"""Loading what streaks need: a cached checkpoint, and the check-ins that follow it."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import match_any
from app.records.models.base import RecordRow
from app.records.models.days import AwayPeriodRow, CheckInRow
from app.reports.models import SummaryCache
from app.reports.records import group_ranges
from app.scoring.calendar import DateRange
from app.scoring.streak import EMPTY_CHECKPOINT, StreakCheckpoint


def _match_newer_rows(model: type[RecordRow]) -> ColumnElement[bool]:
    return (model.athlete_id == SummaryCache.athlete_id) & (model.version > SummaryCache.version)


# Aggregates rather than EXISTS, so that PostgreSQL always reads the index on `version`.
_has_late_check_in = select(func.bool_or(CheckInRow.date < SummaryCache.checkpoint_date)).where(
    _match_newer_rows(CheckInRow)
)
_changed_away_period_count = select(func.count()).where(_match_newer_rows(AwayPeriodRow))
_SELECT_VALID_CHECKPOINTS = select(
    SummaryCache.athlete_id,
    SummaryCache.checkpoint_date,
    SummaryCache.checkpoint_current_streak,
    SummaryCache.checkpoint_best_streak,
).where(
    _has_late_check_in.scalar_subquery().is_not(True),
    _changed_away_period_count.scalar_subquery() == 0,
)


async def load_checkpoints(
    db: AsyncSession, *, latest_dates: Mapping[UUID, date]
) -> dict[UUID, StreakCheckpoint]:
    """Load each athlete's cached checkpoint, or an empty one if it cannot be used.

    It cannot be used once an earlier check-in or any away period has changed, or if it is after
    the athlete's entry in `latest_dates`, as it is after a move to an earlier time zone.
    """
    rows = await db.execute(
        _SELECT_VALID_CHECKPOINTS.where(match_any(SummaryCache.athlete_id, list(latest_dates)))
    )
    return dict.fromkeys(latest_dates, EMPTY_CHECKPOINT) | {
        athlete_id: StreakCheckpoint(checkpoint_date, current_streak, best_streak)
        for athlete_id, checkpoint_date, current_streak, best_streak in rows
        if checkpoint_date <= latest_dates[athlete_id]
    }


async def load_check_in_runs(
    db: AsyncSession, *, athlete_ids: Sequence[UUID], from_date: date
) -> defaultdict[UUID, list[DateRange]]:
    """Load each athlete's runs of consecutive check-ins, which are far fewer than the days."""
    columns = CheckInRow.__table__.c
    position = func.row_number().over(partition_by=columns.athlete_id, order_by=columns.date)
    # Consecutive dates minus their positions all give the same date, which names the run.
    days = (
        select(
            columns.athlete_id, columns.date, (columns.date - cast(position, Integer)).label("run")
        )
        .where(
            match_any(columns.athlete_id, athlete_ids),
            columns.date >= from_date,
            ~columns.is_deleted,
        )
        .subquery()
    )
    rows = await db.execute(
        select(days.c.athlete_id, func.min(days.c.date), func.max(days.c.date)).group_by(
            days.c.athlete_id, days.c.run
        )
    )
    return group_ranges(rows)

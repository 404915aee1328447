"""Evaluating one batch of due athletes and storing their alerts."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Date, Integer, Uuid, cast, delete, func, insert, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.alerts.gaps import Gap, find_latest_gap
from app.alerts.models import Alert
from app.alerts.schedule import get_last_closed_date, get_next_alert_time
from app.database import match_any
from app.events.service import Topic, publish
from app.links.models import Link
from app.records.models.days import CheckInRow
from app.records.models.sync import SyncCounter
from app.reports.records import load_away_periods
from app.scoring.calendar import ONE_DAY, DateRange, is_date_covered

BATCH_SIZE = 1000


async def evaluate_batch(db: AsyncSession, *, now: datetime) -> int:
    """Evaluate athletes who are due and whom no other worker holds. Return how many."""
    athletes = await db.execute(
        select(Athlete.user_id, Athlete.timezone)
        .join(SyncCounter, SyncCounter.athlete_id == Athlete.user_id)
        .where(Athlete.alerts_due_at <= now)
        .order_by(Athlete.alerts_due_at)
        .limit(BATCH_SIZE)
        # The counter's lock keeps a check-in from landing between the evaluation and its alert.
        .with_for_update(key_share=True, skip_locked=True)
    )
    ids_by_schedule: dict[tuple[date, datetime], list[UUID]] = defaultdict(list)
    for athlete_id, timezone in athletes:
        schedule = get_last_closed_date(now, timezone), get_next_alert_time(now, timezone)
        ids_by_schedule[schedule].append(athlete_id)

    for (closed_date, next_alert_time), athlete_ids in ids_by_schedule.items():
        if gaps := await _find_gaps(db, athlete_ids, closed_date):
            await _store_alerts(db, gaps)
        await db.execute(
            update(Athlete)
            .where(match_any(Athlete.user_id, athlete_ids))
            .values(
                alerts_due_at=next_alert_time,
                alerts_evaluated_date=func.greatest(Athlete.alerts_evaluated_date, closed_date),
            )
            .execution_options(synchronize_session=False)
        )
    return sum(map(len, ids_by_schedule.values()))


async def _find_gaps(
    db: AsyncSession, athlete_ids: Sequence[UUID], closed_date: date
) -> dict[UUID, Gap]:
    """Find the gap that ends on `closed_date`, for each athlete who missed that day."""
    last_check_in_date = (
        select(func.max(CheckInRow.date))
        .where(
            CheckInRow.athlete_id == Athlete.user_id,
            CheckInRow.date <= closed_date,
            ~CheckInRow.is_deleted,
        )
        .scalar_subquery()
    )
    result = await db.execute(
        select(Athlete.user_id, Athlete.start_date, last_check_in_date)
        .join(User, User.id == Athlete.user_id)
        .where(
            match_any(Athlete.user_id, athlete_ids),
            Athlete.start_date <= closed_date,
            # After a move to another time zone, the same date can come up twice.
            func.coalesce(Athlete.alerts_evaluated_date < closed_date, True),
            # A paused athlete's check-ins are on their phone only.
            ~User.uploads_paused,
            last_check_in_date.is_distinct_from(closed_date),
        )
    )
    first_dates = {
        athlete_id: max(start_date, last_date + ONE_DAY) if last_date else start_date
        for athlete_id, start_date, last_date in result
    }
    away_periods = await load_away_periods(db, athlete_ids=list(first_dates))

    gaps = {}
    for athlete_id, first_date in first_dates.items():
        periods = [period for period in away_periods[athlete_id] if period.end_date >= first_date]
        if is_date_covered(closed_date, periods):
            continue
        if gap := find_latest_gap(DateRange(first_date, closed_date), away_periods=periods):
            gaps[athlete_id] = gap
    return gaps


async def _store_alerts(db: AsyncSession, gaps: Mapping[UUID, Gap]) -> None:
    """Store one alert for each linked adult, in place of any earlier one for the same gap."""
    result = await db.execute(
        select(Link.id, Link.athlete_id, Link.adult_id)
        .where(match_any(Link.athlete_id, list(gaps)))
        # Skips a link that is being deleted.
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    links = result.all()
    link_gaps = [gaps[link.athlete_id] for link in links]
    column_names = ["link_id", "first_date", "date", "missed_day_count"]
    new_alerts = (
        func.unnest(
            cast([link.id for link in links], ARRAY(Uuid)),
            cast([gap.first_date for gap in link_gaps], ARRAY(Date)),
            cast([gap.date for gap in link_gaps], ARRAY(Date)),
            cast([gap.missed_day_count for gap in link_gaps], ARRAY(Integer)),
        )
        .table_valued(*column_names)
        .render_derived()
    )
    await db.execute(
        delete(Alert)
        .where(Alert.link_id == new_alerts.c.link_id, Alert.date >= new_alerts.c.first_date)
        .execution_options(synchronize_session=False)
    )
    await db.execute(
        insert(Alert).from_select([*column_names, "is_send_pending"], select(new_alerts, true()))
    )
    await publish(db, Topic.REPORTS, {link.adult_id for link in links})

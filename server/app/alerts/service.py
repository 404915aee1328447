from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.alerts.gaps import find_latest_gap
from app.alerts.models import Alert, AlertKind
from app.alerts.schemas import OpenAlert
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links.models import Link
from app.records.models.days import CheckInRow
from app.reports.records import load_away_periods
from app.scoring.calendar import DateRange

# An alert stays open for as long as its day is on the trend chart.
ALERT_LIFETIME = timedelta(days=13)


def describe_alert(alert_id: UUID, last_date: date, missed_day_count: int) -> OpenAlert:
    kind = AlertKind.MISSED_1 if missed_day_count == 1 else AlertKind.MISSED_2_PLUS
    return OpenAlert(id=alert_id, kind=kind, date=last_date, missed_day_count=missed_day_count)


async def list_open_alerts(db: AsyncSession, *, link_id: UUID, today: date) -> list[OpenAlert]:
    rows = await db.execute(
        select(Alert.id, Alert.date, Alert.missed_day_count)
        .where(Alert.link_id == link_id, ~Alert.is_dismissed, Alert.date >= today - ALERT_LIFETIME)
        .order_by(Alert.date.desc())
    )
    return [describe_alert(*row) for row in rows]


async def dismiss_alert(db: AsyncSession, *, alert_id: UUID, adult_id: UUID) -> None:
    dismissed_id = await db.scalar(
        update(Alert)
        .where(Alert.id == alert_id, Alert.link_id == Link.id, Link.adult_id == adult_id)
        .values(is_dismissed=True, is_send_pending=False)
        .returning(Alert.id)
    )
    if dismissed_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await publish(db, Topic.REPORTS, [adult_id])


async def revise_alerts(db: AsyncSession, *, athlete_id: UUID, from_date: date) -> None:
    """Withdraw or shorten the alerts that a late check-in or away period contradicts."""
    result = await db.scalars(
        select(Alert)
        .join(Link, Link.id == Alert.link_id)
        .where(Link.athlete_id == athlete_id, Alert.date >= from_date)
        .with_for_update(of=Alert)
    )
    alerts = result.all()
    if not alerts:
        return
    first_date = min(alert.first_date for alert in alerts)
    checked_in_dates = set(
        await db.scalars(
            select(CheckInRow.date).where(
                CheckInRow.athlete_id == athlete_id,
                CheckInRow.date >= first_date,
                ~CheckInRow.is_deleted,
            )
        )
    )
    away_periods = await load_away_periods(db, athlete_ids=[athlete_id])

    for alert in alerts:
        gap = find_latest_gap(
            DateRange(alert.first_date, alert.date),
            away_periods=away_periods[athlete_id],
            checked_in_dates=checked_in_dates,
        )
        if gap is None:
            await db.delete(alert)
        else:
            alert.first_date, alert.date = gap.first_date, gap.date
            alert.missed_day_count = gap.missed_day_count

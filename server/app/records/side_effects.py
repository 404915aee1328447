"""What follows the writes of an upload: the counter, the live events and revised alerts."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.alerts.models import Alert
from app.alerts.service import revise_alerts
from app.events.service import Topic, build_notification
from app.links.models import Link
from app.records.enums import RecordType
from app.records.spec import RecordSpec
from app.records.statements import UPDATE_COUNTER

# The record types that can contradict an alert, and the column with their earliest date.
FIRST_DATE_COLUMNS = {RecordType.CHECK_INS: "date", RecordType.AWAY_PERIODS: "start_date"}

_links, _alerts = Link.__table__.c, Alert.__table__.c
_owner_id = bindparam("owner_id", type_=Uuid)
_link_alert_date = select(func.max(_alerts.date)).where(_alerts.link_id == _links.id)
_last_alert_date = select(func.max(_link_alert_date.scalar_subquery())).where(
    _links.athlete_id == _owner_id
)
_adult_notifications = select(func.count(build_notification(Topic.REPORTS, _links.adult_id))).where(
    _links.athlete_id == _owner_id
)

# The events ride on the counter's update, because every tap that changes a score runs it.
_UPDATE_AND_NOTIFY_ATHLETE = UPDATE_COUNTER.returning(build_notification(Topic.RECORDS, _owner_id))
_UPDATE_AND_NOTIFY_ALL = _UPDATE_AND_NOTIFY_ATHLETE.returning(
    _adult_notifications.scalar_subquery(), _last_alert_date.label("last_alert_date")
)


async def complete_upload(
    db: AsyncSession,
    *,
    spec: RecordSpec,
    athlete_id: UUID,
    rows: Sequence[Mapping[str, Any]],
    counter_values: Mapping[str, Any],
) -> None:
    """Runs in the uploading transaction, with the column values of the writes that won."""
    parameters = {"owner_id": athlete_id, **counter_values}
    if not spec.affects_reports:
        # An event would tell adults when the athlete writes in their journal.
        await db.execute(_UPDATE_AND_NOTIFY_ATHLETE, parameters)
        return

    last_alert_date = (await db.execute(_UPDATE_AND_NOTIFY_ALL, parameters)).one().last_alert_date
    if last_alert_date and (column := FIRST_DATE_COLUMNS.get(spec.record_type)):
        dates = [row[column] for row in rows if not row["is_deleted"]]
        if dates and min(dates) <= last_alert_date:
            await revise_alerts(db, athlete_id=athlete_id, from_date=min(dates))

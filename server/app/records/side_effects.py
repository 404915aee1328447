from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.alerts.models import Alert
from app.alerts.service import revise_alerts
from app.events.service import Topic, build_notification, publish
from app.links.models import Link
from app.records.enums import RecordType
from app.records.spec import RecordSpec

# The record types that can contradict an alert, and the column with their earliest date.
FIRST_DATE_COLUMNS = {RecordType.CHECK_INS: "date", RecordType.AWAY_PERIODS: "start_date"}

_links, _alerts = Link.__table__.c, Alert.__table__.c
_owner_id = bindparam("owner_id", type_=Uuid)
_link_alert_date = select(func.max(_alerts.date)).where(_alerts.link_id == _links.id)
# One statement, because every tap that changes a score runs it.
_PUBLISH_AND_SELECT_ALERT_DATE = select(
    func.max(_link_alert_date.scalar_subquery()),
    func.count(build_notification(Topic.REPORTS, _links.adult_id)),
    build_notification(Topic.RECORDS, _owner_id),
).where(_links.athlete_id == _owner_id)


async def handle_records_stored(
    db: AsyncSession,
    *,
    spec: RecordSpec,
    athlete_id: UUID,
    rows: Sequence[Mapping[str, Any]],
    now: datetime,
) -> None:
    """Runs in the uploading transaction, with the column values of the writes that won."""
    if not spec.affects_reports:
        # An event would tell adults when the athlete writes in their journal.
        await publish(db, Topic.RECORDS, [athlete_id])
        return

    last_alert_date = await db.scalar(_PUBLISH_AND_SELECT_ALERT_DATE, {"owner_id": athlete_id})
    if last_alert_date and (column := FIRST_DATE_COLUMNS.get(spec.record_type)):
        dates = [row[column] for row in rows if not row["is_deleted"]]
        if dates and min(dates) <= last_alert_date:
            await revise_alerts(db, athlete_id=athlete_id, from_date=min(dates))

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, ErrorCode
from app.records import statements
from app.records.enums import RecordType
from app.records.models.sync import SyncEpoch
from app.records.schemas.sync import RecordPage, SyncState
from app.records.spec import RecordSpec

# Keeps an idle sync read-only most of the time.
LAST_SYNC_RESOLUTION = timedelta(minutes=1)
EMPTY_VERSIONS = dict.fromkeys(RecordType, 0)


def convert_to_epoch_ms(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)


async def get_sync_state(db: AsyncSession, *, athlete_id: UUID, now: datetime) -> SyncState:
    """Also records `now` as the athlete's last sync time."""
    state = (await db.execute(statements.SELECT_SYNC_STATE, {"owner_id": athlete_id})).first()
    if state is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    if state.last_synced_at is None or abs(now - state.last_synced_at) >= LAST_SYNC_RESOLUTION:
        await db.execute(statements.UPDATE_COUNTER, {"owner_id": athlete_id, "last_synced_at": now})
    return SyncState(
        sync_epoch=str(state.sync_epoch),
        server_time=convert_to_epoch_ms(now),
        versions=EMPTY_VERSIONS | state.type_versions,
    )


async def list_records(
    db: AsyncSession, *, spec: RecordSpec, athlete_id: UUID, since: int, from_date: date | None
) -> RecordPage[Any]:
    columns = spec.table.c
    statement = (
        select(spec.table)
        .where(columns.athlete_id == athlete_id, columns.version > since)
        .order_by(columns.version)
        .limit(spec.page_size + 1)
    )
    if from_date is not None:
        if "date" not in spec.key_names:
            message = f"fromDate does not apply to {spec.record_type}"
            raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"fromDate": message})
        statement = statement.where(columns.date >= from_date)

    rows = (await db.execute(statement)).mappings().all()
    page: RecordPage[Any] = spec.parametrize(RecordPage)(
        records=[spec.build_record(row) for row in rows[: spec.page_size]],
        has_more=len(rows) > spec.page_size,
    )
    return page


async def rotate_sync_epoch(db: AsyncSession) -> UUID:
    value = uuid4()
    await db.execute(update(SyncEpoch).values(value=value))
    return value

"""Storing a batch of writes: last write wins, record by record."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, ErrorCode
from app.records import statements
from app.records.models.base import UuidRecordRow
from app.records.models.sync import ClampedMutation
from app.records.schemas.sync import RecordWrite, WriteResult
from app.records.service import convert_to_epoch_ms
from app.records.side_effects import complete_upload
from app.records.spec import RecordSpec

Row = Mapping[Any, Any]


@dataclass
class ParsedWrite:
    request: RecordWrite[Any]
    values: dict[str, Any] = field(default_factory=dict)
    error: ApiError | None = None


def resolve_timestamp(*, requested_ms: int, stored_ms: int, now_ms: int) -> int | None:
    """Return the timestamp to store for a write, or None if the write loses.

    A future timestamp is clamped to `now_ms`, but stays above `stored_ms`, so that a winning
    write also wins on every phone when the server's clock has not advanced.
    """
    if requested_ms <= stored_ms:
        return None
    return min(requested_ms, max(now_ms, stored_ms + 1))


async def store_records(
    db: AsyncSession,
    *,
    spec: RecordSpec,
    athlete_id: UUID,
    writes: Sequence[RecordWrite[Any]],
    now: datetime,
) -> list[WriteResult[Any]]:
    """Apply `writes` in order and return one result for each."""
    parsed_writes = [_parse_write(spec, write) for write in writes]
    if issubclass(spec.model, UuidRecordRow):
        await _reject_foreign_ids(db, athlete_id, parsed_writes, spec.model, "id")
    if spec.parent:
        await _reject_foreign_ids(
            db, athlete_id, parsed_writes, spec.parent.model, spec.parent.field_name
        )

    valid_writes = [write for write in parsed_writes if write.error is None]
    rows = await _apply_writes(db, spec, athlete_id, valid_writes, now) if valid_writes else {}

    result_schema = spec.parametrize(WriteResult)
    return [
        result_schema(
            id=write.request.id,
            mutation_id=write.request.mutation_id,
            record=None if write.error else spec.build_record(rows[write.request.id]),
            error=write.error.response if write.error else None,
        )
        for write in parsed_writes
    ]


def _parse_write(spec: RecordSpec, write: RecordWrite[Any]) -> ParsedWrite:
    try:
        return ParsedWrite(write, values=spec.parse_write(write.id, write.data))
    except ApiError as error:
        return ParsedWrite(write, error=error)


async def _reject_foreign_ids(
    db: AsyncSession,
    athlete_id: UUID,
    writes: list[ParsedWrite],
    model: type[UuidRecordRow],
    field_name: str,
) -> None:
    ids = [write.values[field_name] for write in writes if write.values.get(field_name)]
    if not ids:
        return
    statement = statements.build_select_foreign_ids(model)
    foreign_ids = set(await db.scalars(statement, {"owner_id": athlete_id, "ids": ids}))
    for write in writes:
        if write.values.get(field_name) in foreign_ids:
            write.error = ApiError(ErrorCode.FOREIGN_RECORD)


async def _apply_writes(
    db: AsyncSession, spec: RecordSpec, athlete_id: UUID, writes: list[ParsedWrite], now: datetime
) -> dict[str, Row]:
    """Store the winning writes and return the resulting row of every write, by record id."""
    # The lock is held until commit, so an athlete's versions become visible in order.
    counter = (await db.execute(statements.LOCK_COUNTER, {"owner_id": athlete_id})).first()
    if counter is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    rows = await _load_stored_rows(db, spec, athlete_id, writes)

    version = counter.version
    changed_rows: dict[str, Row] = {}
    clamped_ids = {id_ for row in rows.values() for id_ in row["clamped_mutation_ids"] or ()}
    clamped_mutations = []
    for write in writes:
        request = write.request
        stored = rows.get(request.id)
        if stored and request.mutation_id in clamped_ids:
            continue
        updated_at = resolve_timestamp(
            requested_ms=request.updated_at,
            stored_ms=stored["updated_at"] if stored else -1,
            now_ms=convert_to_epoch_ms(now),
        )
        if updated_at is None:
            continue
        if updated_at < request.updated_at:
            clamped_ids.add(request.mutation_id)
            clamped_mutations.append({"athlete_id": athlete_id, "mutation_id": request.mutation_id})
        version += 1
        changed_rows[request.id] = rows[request.id] = {
            **write.values,
            "athlete_id": athlete_id,
            "version": version,
            "updated_at": updated_at,
        }

    if clamped_mutations:
        await db.execute(insert(ClampedMutation).on_conflict_do_nothing(), clamped_mutations)
    if changed_rows:
        await db.execute(statements.build_upsert(spec), list(changed_rows.values()))
        await complete_upload(
            db,
            spec=spec,
            athlete_id=athlete_id,
            rows=list(changed_rows.values()),
            counter_values={
                "version": version,
                "type_versions": {**counter.type_versions, spec.record_type: version},
                "last_synced_at": now,
            },
        )
    return rows


async def _load_stored_rows(
    db: AsyncSession, spec: RecordSpec, athlete_id: UUID, writes: list[ParsedWrite]
) -> dict[str, Row]:
    parameters = {
        "owner_id": athlete_id,
        "mutation_ids": [write.request.mutation_id for write in writes],
        **{name: [write.values[name] for write in writes] for name in spec.key_names},
    }
    result = await db.execute(statements.build_select_stored(spec), parameters)
    return {spec.format_id(row): row for row in result.mappings()}

"""The SQL of the sync routes, built once because these routes take most of the traffic."""

from functools import cache

from sqlalchemy import ARRAY, ColumnElement, Executable, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from app.database import Base
from app.records.models.base import UuidRecordRow
from app.records.models.sync import ClampedMutation, SyncCounter, SyncEpoch
from app.records.spec import RecordSpec

_counters = Base.metadata.tables[SyncCounter.__tablename__]
_clamped = ClampedMutation.__table__
_owner_id = bindparam("owner_id", type_=Uuid)

SELECT_SYNC_STATE = select(
    _counters.c.type_versions,
    _counters.c.last_synced_at,
    select(SyncEpoch.__table__.c.value).scalar_subquery().label("sync_epoch"),
).where(_counters.c.athlete_id == _owner_id)

LOCK_COUNTER = (
    select(_counters.c.version, _counters.c.type_versions)
    .where(_counters.c.athlete_id == _owner_id)
    .with_for_update(key_share=True)
)

# Sets the columns that its parameters name.
UPDATE_COUNTER = update(_counters).where(_counters.c.athlete_id == _owner_id)


def _match_any(column: ColumnElement[object], parameter_name: str) -> ColumnElement[bool]:
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))


@cache
def build_select_stored(spec: RecordSpec) -> Executable:
    """Select the stored rows of a batch, each with the batch's mutations that were clamped."""
    clamped_mutation_ids = select(func.array_agg(_clamped.c.mutation_id)).where(
        _clamped.c.athlete_id == _owner_id, _match_any(_clamped.c.mutation_id, "mutation_ids")
    )
    return select(
        spec.table, clamped_mutation_ids.scalar_subquery().label("clamped_mutation_ids")
    ).where(
        spec.table.c.athlete_id == _owner_id,
        *(_match_any(spec.table.c[name], name) for name in spec.key_names),
    )


@cache
def build_select_foreign_ids(model: type[UuidRecordRow]) -> Executable:
    table = model.__table__
    return (
        select(table.c.id)
        .where(_match_any(table.c.id, "ids"))
        .group_by(table.c.id)
        .having(func.bool_and(table.c.athlete_id != _owner_id))
    )


@cache
def build_upsert(spec: RecordSpec) -> Executable:
    statement = insert(spec.table)
    return statement.on_conflict_do_update(
        constraint=spec.table.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in spec.table.c
            if not column.primary_key
        },
    )

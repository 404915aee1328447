import datetime as dt
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class RecordRow(Base):
    """The columns of every synced table. The primary key is `athlete_id` plus the record's id."""

    __abstract__ = True

    athlete_id: Mapped[UUID] = map_user_id(primary_key=True, sort_order=-2)
    version: Mapped[int] = mapped_column(BigInteger)
    # Epoch milliseconds.
    updated_at: Mapped[int] = mapped_column(BigInteger)
    # A tombstone keeps its key, and all of its other data columns are null.
    is_deleted: Mapped[bool]


class UuidRecordRow(RecordRow):
    __abstract__ = True

    # Indexed alone to find an id that belongs to another athlete.
    id: Mapped[UUID] = mapped_column(primary_key=True, index=True, sort_order=-1)


class DayRecordRow(RecordRow):
    __abstract__ = True

    date: Mapped[dt.date] = mapped_column(primary_key=True, sort_order=-1)


class ItemDayRecordRow(DayRecordRow):
    __abstract__ = True

    # No foreign key, because a log may arrive before its item.
    item_id: Mapped[UUID] = mapped_column(primary_key=True)


def build_constraints(
    *, required: str = "", optional: str = "", **checks: str
) -> tuple[UniqueConstraint | CheckConstraint, ...]:
    """Build the `__table_args__` of a synced table.

    `required` and `optional` list, comma-separated, the data columns that a tombstone erases.
    Each further keyword is the name and SQL condition of a CHECK constraint.
    """
    if required:
        erased = ", ".join(filter(None, [required, optional]))
        checks["tombstone"] = (
            f"CASE WHEN is_deleted THEN num_nonnulls({erased}) ELSE num_nulls({required}) END = 0"
        )
    return (
        UniqueConstraint("athlete_id", "version"),
        *(CheckConstraint(condition, name=name) for name, condition in checks.items()),
    )

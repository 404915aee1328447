from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class SyncCounter(Base):
    """An athlete's version counter. Its row lock serialises that athlete's uploads."""

    __tablename__ = "sync_counters"

    athlete_id: Mapped[UUID] = map_user_id(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The highest version of each record type that has any record.
    type_versions: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    last_synced_at: Mapped[datetime | None]


class ClampedMutation(Base):
    """A write that was stored with an earlier timestamp than it carried.

    Any other retry loses to the stored timestamp, but a retry of this write would win again.
    """

    __tablename__ = "clamped_mutations"

    athlete_id: Mapped[UUID] = map_user_id(primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncEpoch(Base):
    """One row. A new value makes every phone upload all it has and download from zero."""

    __tablename__ = "sync_epoch"

    value: Mapped[UUID] = mapped_column(primary_key=True)

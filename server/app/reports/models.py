import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class SummaryCache(Base):
    """An athlete's figures, valid while their record version and local date stay the same.

    Rows can be deleted at any time. Delete them all in a migration that changes `Summary` or
    a scoring rule.
    """

    __tablename__ = "summary_cache"

    athlete_id: Mapped[UUID] = map_user_id(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    date: Mapped[dt.date]
    summary: Mapped[dict[str, Any]] = mapped_column(JSONB)
    trend: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # A `StreakCheckpoint`. It outlives the figures, so that a refresh reads only recent check-ins.
    checkpoint_date: Mapped[dt.date]
    checkpoint_current_streak: Mapped[int]
    checkpoint_best_streak: Mapped[int]

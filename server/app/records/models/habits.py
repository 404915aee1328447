import datetime as dt
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.records.enums import RoutineSlot, TrainingUnit
from app.records.models.base import ItemDayRecordRow, RecordRow, UuidRecordRow, build_constraints


class ItemRow(UuidRecordRow):
    __abstract__ = True

    order: Mapped[int]
    archived_on: Mapped[dt.date | None]
    # In the API's JSON form, with camelCase keys.
    schedules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class RoutineItemRow(ItemRow):
    __tablename__ = "routine_items"
    __table_args__ = build_constraints(not_deleted="NOT is_deleted")

    slot: Mapped[RoutineSlot]
    title: Mapped[str]


class TrainingItemRow(ItemRow):
    __tablename__ = "training_items"
    __table_args__ = build_constraints(not_deleted="NOT is_deleted")

    name: Mapped[str]
    unit: Mapped[TrainingUnit]


class RoutineLogRow(ItemDayRecordRow):
    __tablename__ = "routine_logs"
    __table_args__ = build_constraints(required="done")

    done: Mapped[bool | None]


class TrainingLogRow(ItemDayRecordRow):
    __tablename__ = "training_logs"
    __table_args__ = build_constraints(required="amount", amount="amount BETWEEN 0 AND 100000")

    amount: Mapped[float | None]


class BadgeRow(RecordRow):
    __tablename__ = "badges"
    __table_args__ = build_constraints(not_deleted="NOT is_deleted")

    kind: Mapped[str] = mapped_column(primary_key=True)
    earned_at: Mapped[dt.datetime]

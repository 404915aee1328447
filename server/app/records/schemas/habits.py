from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.records.enums import RoutineSlot, TrainingUnit
from app.records.schemas.fields import Name, SortOrder
from app.schemas import Instant, LocalDate, Schema

MAX_SCHEDULE_COUNT = 1000
MAX_TRAINING_AMOUNT = 100_000
BADGE_KIND_PATTERN = r"^(checkIn|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}):(3|7|30|100)$"

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
BadgeKind = Annotated[str, Field(pattern=BADGE_KIND_PATTERN)]


class RoutineSchedule(Schema):
    effective_from: LocalDate
    weekdays: list[IsoWeekday] = Field(min_length=1, max_length=7)


class TrainingSchedule(RoutineSchedule):
    daily_target: float = Field(gt=0, le=MAX_TRAINING_AMOUNT)


class RoutineItem(Schema):
    slot: RoutineSlot
    title: Name
    order: SortOrder
    archived_on: LocalDate | None
    schedules: list[RoutineSchedule] = Field(min_length=1, max_length=MAX_SCHEDULE_COUNT)


class TrainingItem(Schema):
    name: Name
    unit: TrainingUnit
    order: SortOrder
    archived_on: LocalDate | None
    schedules: list[TrainingSchedule] = Field(min_length=1, max_length=MAX_SCHEDULE_COUNT)


class RoutineLog(Schema):
    item_id: UUID
    date: LocalDate
    done: bool


class TrainingLog(Schema):
    item_id: UUID
    date: LocalDate
    amount: float = Field(ge=0, le=MAX_TRAINING_AMOUNT)


class Badge(Schema):
    kind: BadgeKind
    earned_at: Instant

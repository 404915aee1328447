from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.records.enums import Area, CourseType, GoalHorizon, GoalStatus, Grade
from app.records.schemas.fields import Name, SortOrder
from app.schemas import Instant, LocalDate, Schema, TextLimit

MAX_GOAL_VALUE = 1_000_000_000


class Goal(Schema):
    horizon: GoalHorizon
    parent_goal_id: UUID | None
    title: Annotated[str, TextLimit(1, 120)]
    why: Annotated[str, TextLimit(0, 1000)]
    area: Area
    start_date: LocalDate
    due_date: LocalDate
    target_value: float = Field(gt=0, le=MAX_GOAL_VALUE)
    current_value: float = Field(ge=0, le=MAX_GOAL_VALUE)
    unit: Annotated[str, TextLimit(0, 30)]
    status: GoalStatus

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if self.due_date <= self.start_date:
            raise ValueError("dueDate must be after startDate")
        return self


class Course(Schema):
    name: Name
    grade: Grade
    credits: float = Field(ge=0.25, le=2)
    type: CourseType
    order: SortOrder


class GpaResult(Schema):
    term_name: Annotated[str, TextLimit(1, 60)]
    courses: list[Course] = Field(min_length=1, max_length=100)
    saved_at: Instant

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.records.enums import Area, CourseType, GoalHorizon, GoalStatus, Grade
from app.records.models.base import UuidRecordRow, build_constraints


class GoalRow(UuidRecordRow):
    __tablename__ = "goals"
    __table_args__ = build_constraints(
        required=(
            "horizon, title, why, area, start_date, due_date, target_value, current_value, "
            "unit, status"
        ),
        optional="parent_goal_id",
        dates="due_date > start_date",
        values="target_value > 0 AND current_value >= 0",
    )

    horizon: Mapped[GoalHorizon | None]
    # No foreign key, because a goal may arrive before its parent.
    parent_goal_id: Mapped[UUID | None]
    title: Mapped[str | None]
    why: Mapped[str | None]
    area: Mapped[Area | None]
    start_date: Mapped[dt.date | None]
    due_date: Mapped[dt.date | None]
    target_value: Mapped[float | None]
    current_value: Mapped[float | None]
    unit: Mapped[str | None]
    status: Mapped[GoalStatus | None]


class CourseRow(UuidRecordRow):
    __tablename__ = "courses"
    __table_args__ = build_constraints(
        required='name, grade, credits, type, "order"', credits="credits BETWEEN 0.25 AND 2"
    )

    name: Mapped[str | None]
    grade: Mapped[Grade | None]
    credits: Mapped[float | None]
    type: Mapped[CourseType | None]
    order: Mapped[int | None]


class GpaResultRow(UuidRecordRow):
    __tablename__ = "gpa_results"
    __table_args__ = build_constraints(required="term_name, courses, saved_at")

    term_name: Mapped[str | None]
    courses: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    saved_at: Mapped[dt.datetime | None]

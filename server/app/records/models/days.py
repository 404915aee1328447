import datetime as dt

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.records.enums import Area, DayStatusKind
from app.records.models.base import DayRecordRow, UuidRecordRow, build_constraints


class CheckInRow(DayRecordRow):
    __tablename__ = "check_ins"
    __table_args__ = build_constraints(
        required="physical, mental, spiritual, emotional, future, notes, completed_at",
        ratings=" AND ".join(f"{area} BETWEEN 1 AND 5" for area in Area),
    )

    physical: Mapped[int | None]
    mental: Mapped[int | None]
    spiritual: Mapped[int | None]
    emotional: Mapped[int | None]
    future: Mapped[int | None]
    notes: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    completed_at: Mapped[dt.datetime | None]


class DayStatusRow(DayRecordRow):
    __tablename__ = "day_statuses"
    __table_args__ = build_constraints(required="status")

    status: Mapped[DayStatusKind | None]


class AwayPeriodRow(UuidRecordRow):
    __tablename__ = "away_periods"
    __table_args__ = build_constraints(
        required="start_date, end_date", length="end_date - start_date BETWEEN 0 AND 29"
    )

    start_date: Mapped[dt.date | None]
    end_date: Mapped[dt.date | None]


class FuelLogRow(DayRecordRow):
    __tablename__ = "fuel_logs"
    __table_args__ = build_constraints(
        required="water_cups, meals, sleep_hours",
        water_cups="water_cups BETWEEN 0 AND 30",
        meals="meals BETWEEN 0 AND 5",
        sleep_hours="sleep_hours BETWEEN 0 AND 16",
    )

    water_cups: Mapped[int | None]
    meals: Mapped[int | None]
    sleep_hours: Mapped[float | None]

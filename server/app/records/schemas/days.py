from typing import Annotated, Self

from pydantic import Field, model_validator
from typing_extensions import TypedDict

from app.records.enums import DayStatusKind
from app.schemas import Instant, LocalDate, Schema, TextLimit

MAX_AWAY_DAY_COUNT = 30

Rating = Annotated[int, Field(ge=1, le=5, strict=True)]
AreaNote = Annotated[str, TextLimit(0, 500)]


class AreaNotes(TypedDict, total=False):
    physical: AreaNote
    mental: AreaNote
    spiritual: AreaNote
    emotional: AreaNote
    future: AreaNote


class CheckIn(Schema):
    date: LocalDate
    physical: Rating
    mental: Rating
    spiritual: Rating
    emotional: Rating
    future: Rating
    notes: AreaNotes
    completed_at: Instant


class DayStatus(Schema):
    date: LocalDate
    status: DayStatusKind


class AwayPeriod(Schema):
    """Both dates are inclusive."""

    start_date: LocalDate
    end_date: LocalDate

    @model_validator(mode="after")
    def check_length(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days < MAX_AWAY_DAY_COUNT:
            raise ValueError(f"startDate to endDate must span 1 to {MAX_AWAY_DAY_COUNT} days")
        return self


class FuelLog(Schema):
    date: LocalDate
    water_cups: int = Field(ge=0, le=30)
    meals: int = Field(ge=0, le=5)
    sleep_hours: float = Field(ge=0, le=16, multiple_of=0.25)

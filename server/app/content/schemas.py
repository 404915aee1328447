from datetime import date
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from app.records.enums import Area
from app.schemas import LocalDate, Schema, TextLimit

LEAP_YEAR = 2024


def _check_month_day(month_day: str) -> str:
    date.fromisoformat(f"{LEAP_YEAR}-{month_day}")
    return month_day


ContentText = Annotated[str, TextLimit(1, 2000, trim=True)]
MonthDay = Annotated[str, Field(pattern=r"^[0-9]{2}-[0-9]{2}$"), AfterValidator(_check_month_day)]


class ContentFields(Schema):
    theme: ContentText
    verse: ContentText
    verse_ref: ContentText
    message: ContentText
    prayer: ContentText
    quote: ContentText
    quote_author: ContentText | None
    prompt: ContentText


class DailyContent(ContentFields):
    date: LocalDate


class ContentResponse(Schema):
    days: list[DailyContent]


class ContentFileDay(ContentFields):
    month_day: MonthDay


class ContentFile(Schema):
    """The output of `npm run build:content`."""

    days: list[ContentFileDay] = Field(min_length=1)
    area_prompts: dict[Area, Annotated[list[ContentText], Field(min_length=1)]]

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        month_days = [day.month_day for day in self.days]
        if duplicates := sorted({value for value in month_days if month_days.count(value) > 1}):
            raise ValueError(f"days repeats monthDay {', '.join(duplicates)}")
        if missing_areas := [area for area in Area if area not in self.area_prompts]:
            raise ValueError(f"areaPrompts lacks {', '.join(missing_areas)}")
        return self

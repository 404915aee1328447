from datetime import date

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import AreaPromptsRow, ContentDayRow
from app.content.schemas import ContentFields, ContentFile, DailyContent
from app.errors import ApiError, ErrorCode
from app.records.enums import Area
from app.scoring.calendar import DateRange

MAX_DAY_COUNT = 31


async def import_content(db: AsyncSession, *, content: ContentFile) -> None:
    """Replace all content. Readers see the old content until the transaction commits."""
    await db.execute(delete(ContentDayRow))
    await db.execute(delete(AreaPromptsRow))
    db.add_all(ContentDayRow(**dict(day)) for day in content.days)
    db.add_all(
        AreaPromptsRow(area=area, prompts=prompts) for area, prompts in content.area_prompts.items()
    )


async def list_daily_content(
    db: AsyncSession, *, start_date: date, end_date: date
) -> list[DailyContent]:
    """Return one day for each date of the inclusive range, or none before the first import."""
    date_range = DateRange(start_date, end_date)
    if not 1 <= date_range.count_days() <= MAX_DAY_COUNT:
        message = f"startDate to endDate must span 1 to {MAX_DAY_COUNT} days"
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"endDate": message})

    month_days = list(await db.scalars(select(ContentDayRow.month_day).order_by("month_day")))
    if not month_days:
        return []
    month_days_by_date = {
        day: _resolve_month_day(day, month_days) for day in date_range.list_dates()
    }
    rows = await db.scalars(
        select(ContentDayRow).where(ContentDayRow.month_day.in_(month_days_by_date.values()))
    )
    fields_by_month_day = {
        row.month_day: dict(ContentFields.model_validate(row, from_attributes=True)) for row in rows
    }
    return [
        DailyContent(date=day, **fields_by_month_day[month_day])
        for day, month_day in month_days_by_date.items()
    ]


async def get_area_prompt(db: AsyncSession, *, area: Area, day: date) -> str | None:
    """Return the prompt for a low rating in `area`. It changes from one day to the next."""
    row = await db.get(AreaPromptsRow, area)
    return row.prompts[day.toordinal() % len(row.prompts)] if row else None


def _resolve_month_day(day: date, available_month_days: list[str]) -> str:
    month_day = day.strftime("%m-%d")
    if month_day in available_month_days:
        return month_day
    return available_month_days[day.toordinal() % len(available_month_days)]

"""Loading what scores and streaks need, for many athletes in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Result, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import match_any
from app.records.enums import Area, DayStatusKind
from app.records.models.base import DayRecordRow
from app.records.models.days import AwayPeriodRow, CheckInRow, DayStatusRow, FuelLogRow
from app.records.models.habits import (
    ItemRow,
    RoutineItemRow,
    RoutineLogRow,
    TrainingItemRow,
    TrainingLogRow,
)
from app.scoring.calendar import DateRange
from app.scoring.inputs import Fuel, Item, ScoringRecords, parse_schedules


@dataclass
class ReportRecords(ScoringRecords):
    statuses: dict[date, DayStatusKind] = field(default_factory=dict)


async def load_report_records(
    db: AsyncSession, *, start_dates: Mapping[UUID, date], period: DateRange
) -> dict[UUID, ReportRecords]:
    """Load the records of `period`. `start_dates` holds each athlete's date of onboarding."""
    athlete_ids = list(start_dates)
    routine_items = await _load_items(db, RoutineItemRow, athlete_ids, period)
    training_items = await _load_items(db, TrainingItemRow, athlete_ids, period)
    away_periods = await load_away_periods(db, athlete_ids=athlete_ids)
    records = {
        id_: ReportRecords(
            start_date=start_date,
            routine_items=routine_items[id_],
            training_items=training_items[id_],
            away_periods=away_periods[id_],
        )
        for id_, start_date in start_dates.items()
    }

    async def load_days(model: type[DayRecordRow], *names: str) -> Result[*tuple[Any, ...]]:
        columns = model.__table__.c
        return await db.execute(
            select(columns.athlete_id, columns.date, *(columns[name] for name in names)).where(
                match_any(columns.athlete_id, athlete_ids),
                columns.date.between(period.start_date, period.end_date),
                ~columns.is_deleted,
            )
        )

    for id_, day, *ratings in await load_days(CheckInRow, *Area):
        records[id_].rating_totals[day] = sum(ratings)
    for id_, day, status in await load_days(DayStatusRow, "status"):
        records[id_].statuses[day] = status
        records[id_].status_dates.add(day)
    for id_, day, *fuel in await load_days(FuelLogRow, "water_cups", "meals", "sleep_hours"):
        records[id_].fuel_logs[day] = Fuel(*fuel)
    for id_, day, item_id, is_done in await load_days(RoutineLogRow, "item_id", "done"):
        if is_done:
            records[id_].done_routines.add((item_id, day))
    for id_, day, item_id, amount in await load_days(TrainingLogRow, "item_id", "amount"):
        records[id_].training_amounts[item_id, day] = amount
    return records


async def _load_items(
    db: AsyncSession, model: type[ItemRow], athlete_ids: Sequence[UUID], period: DateRange
) -> defaultdict[UUID, list[Item]]:
    rows = await db.execute(
        select(model.athlete_id, model.id, model.schedules, model.archived_on).where(
            match_any(model.athlete_id, athlete_ids),
            model.archived_on.is_(None) | (model.archived_on > period.start_date),
        )
    )
    items = defaultdict(list)
    for athlete_id, item_id, schedules, archived_on in rows:
        items[athlete_id].append(Item(item_id, parse_schedules(schedules), archived_on))
    return items


async def load_away_periods(
    db: AsyncSession, *, athlete_ids: Sequence[UUID]
) -> defaultdict[UUID, list[DateRange]]:
    columns = AwayPeriodRow.__table__.c
    rows = await db.execute(
        select(columns.athlete_id, columns.start_date, columns.end_date).where(
            match_any(columns.athlete_id, athlete_ids), ~columns.is_deleted
        )
    )
    return group_ranges(rows)


def group_ranges(rows: Result[*tuple[Any, ...]]) -> defaultdict[UUID, list[DateRange]]:
    ranges = defaultdict(list)
    for athlete_id, start_date, end_date in rows:
        ranges[athlete_id].append(DateRange(start_date, end_date))
    return ranges

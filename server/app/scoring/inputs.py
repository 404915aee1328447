"""What scoring reads of an athlete's records. Callers leave tombstones out."""

import datetime as dt
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from app.scoring.calendar import DateRange


@dataclass(frozen=True)
class Schedule:
    effective_from: dt.date
    # ISO numbers, Monday 1 to Sunday 7.
    weekdays: frozenset[int]
    # A routine item has no target of its own: doing it once meets it.
    daily_target: float = 1


def parse_schedules(schedules: Iterable[Mapping[str, Any]]) -> tuple[Schedule, ...]:
    """Convert the `schedules` column of a routine or training item."""
    return tuple(
        Schedule(
            effective_from=dt.date.fromisoformat(schedule["effectiveFrom"]),
            weekdays=frozenset(schedule["weekdays"]),
            daily_target=schedule.get("dailyTarget", 1),
        )
        for schedule in schedules
    )


@dataclass(frozen=True)
class Item:
    """A routine or training item. `schedules` is in ascending order of `effective_from`."""

    id: UUID
    schedules: tuple[Schedule, ...]
    archived_on: dt.date | None = None

    def get_schedule(self, date: dt.date) -> Schedule | None:
        """Return the schedule in effect on `date`, or None if the item does not exist on it."""
        if self.archived_on is not None and date >= self.archived_on:
            return None
        started = (entry for entry in reversed(self.schedules) if entry.effective_from <= date)
        return next(started, None)


@dataclass(frozen=True)
class Fuel:
    water_cups: int
    meals: int
    sleep_hours: float


@dataclass
class ScoringRecords:
    """One athlete's records. The dated collections need to cover only the dates being scored."""

    # The profile's date of onboarding.
    start_date: dt.date
    # The sum of the five ratings of each check-in, 5 to 25.
    rating_totals: dict[dt.date, int] = field(default_factory=dict)
    routine_items: list[Item] = field(default_factory=list)
    # The item id and date of each routine log that is done.
    done_routines: set[tuple[UUID, dt.date]] = field(default_factory=set)
    training_items: list[Item] = field(default_factory=list)
    training_amounts: dict[tuple[UUID, dt.date], float] = field(default_factory=dict)
    fuel_logs: dict[dt.date, Fuel] = field(default_factory=dict)
    # The dates marked as a rest, game, travel, sick or injured day.
    status_dates: set[dt.date] = field(default_factory=set)
    away_periods: list[DateRange] = field(default_factory=list)

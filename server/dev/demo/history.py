"""Plausible daily records, from an athlete's first day up to yesterday."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, timedelta
from random import Random
from uuid import UUID

from app.records.enums import Area, DayStatusKind, RoutineSlot, TrainingUnit
from app.records.schemas.days import AwayPeriod, CheckIn, DayStatus, FuelLog
from app.records.schemas.habits import (
    Badge,
    RoutineItem,
    RoutineLog,
    RoutineSchedule,
    TrainingItem,
    TrainingLog,
    TrainingSchedule,
)
from app.schemas import Schema
from dev.demo.seeder import DemoAthlete

DemoRecord = tuple[UUID | None, Schema]

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
BADGE_STREAKS = (3, 7, 30, 100)
STATUSES_BY_WEEKDAY = {6: DayStatusKind.GAME, 7: DayStatusKind.REST}
AREA_NOTES = {
    Area.PHYSICAL: "Legs felt heavy after sprints.",
    Area.MENTAL: "Stayed locked in during film.",
    Area.SPIRITUAL: "Took five quiet minutes before school.",
    Area.EMOTIONAL: "Nervous about the game, but talked it through.",
    Area.FUTURE: "Emailed two college coaches.",
}


@dataclass(frozen=True)
class TrainingPlan:
    name: str
    unit: TrainingUnit
    daily_target: int
    weekdays: list[int] = field(default_factory=EVERY_DAY.copy)


@dataclass(frozen=True)
class Habits:
    morning_routine: list[str]
    night_routine: list[str]
    training: list[TrainingPlan]
    # The probability of a check-in, and of each routine item, on a given day.
    consistency: float = 0.88
    # The most recent days that all have a check-in.
    current_streak: int = 0
    # Days without any record, between the streak and today.
    missed_day_count: int = 0
    # The first and last day of a time away, counted from onboarding.
    away_offsets: tuple[int, int] | None = None
    includes_today: bool = False


def generate_history(athlete: DemoAthlete, habits: Habits) -> list[DemoRecord]:
    records = list(_generate_items(athlete, habits))
    away_days = []
    if habits.away_offsets:
        first, last = habits.away_offsets
        away_days = [athlete.start_date + timedelta(offset) for offset in range(first, last + 1)]
        away_period = AwayPeriod(start_date=away_days[0], end_date=away_days[-1])
        records.append((athlete.derive_id("away"), away_period))

    streaks: dict[str, int] = {}
    day_count = (athlete.today - athlete.start_date).days - habits.missed_day_count
    if habits.includes_today:
        day_count += 1
    for offset in range(day_count):
        day = athlete.start_date + timedelta(offset)
        if day in away_days:
            continue
        # Seeded by the day, so that a later run extends the same history.
        random = Random(f"{athlete.display_name}:{offset}")
        days_left = day_count - offset
        is_active = days_left <= habits.current_streak or random.random() < habits.consistency
        day_records = list(_generate_day(athlete, habits, day, random)) if is_active else []
        streaks = {subject: streaks.get(subject, 0) + 1 for subject in _list_subjects(day_records)}
        day_records += [
            Badge(kind=f"{subject}:{length}", earned_at=athlete.get_instant(day, 21))
            for subject, length in streaks.items()
            if length in BADGE_STREAKS
        ]
        records += [(None, record) for record in day_records]
    return records


def _list_subjects(day_records: list[Schema]) -> list[str]:
    """Return the badge subjects whose streak the day's records extend."""
    item_ids = [str(record.item_id) for record in day_records if isinstance(record, RoutineLog)]
    return ["checkIn", *item_ids] if day_records else []


def _generate_items(athlete: DemoAthlete, habits: Habits) -> Iterator[DemoRecord]:
    daily = [RoutineSchedule(effective_from=athlete.start_date, weekdays=EVERY_DAY)]
    routines = {
        RoutineSlot.MORNING: habits.morning_routine,
        RoutineSlot.NIGHT: habits.night_routine,
    }
    for slot, titles in routines.items():
        for order, title in enumerate(titles):
            item = RoutineItem(
                slot=slot, title=title, order=order, archived_on=None, schedules=daily
            )
            yield athlete.derive_id(title), item
    for order, plan in enumerate(habits.training):
        schedule = TrainingSchedule(
            effective_from=athlete.start_date,
            weekdays=plan.weekdays,
            daily_target=plan.daily_target,
        )
        training_item = TrainingItem(
            name=plan.name, unit=plan.unit, order=order, archived_on=None, schedules=[schedule]
        )
        yield athlete.derive_id(plan.name), training_item


def _generate_day(
    athlete: DemoAthlete, habits: Habits, day: date, random: Random
) -> Iterator[Schema]:
    sleep_hours = random.randint(26, 37) / 4
    mean_rating = 4.3 if sleep_hours >= 8 else 3.7
    ratings = {area: min(5, max(1, round(random.gauss(mean_rating, 0.7)))) for area in Area}
    yield CheckIn.model_validate(
        {
            **ratings,
            "date": day,
            "notes": {area: note for area, note in AREA_NOTES.items() if random.random() < 0.04},
            "completed_at": athlete.get_instant(day, 19, random.randrange(60)),
        }
    )
    yield FuelLog(
        date=day,
        water_cups=random.randint(6, 11),
        meals=random.choice([2, 3, 3, 3, 4]),
        sleep_hours=sleep_hours,
    )
    for title in habits.morning_routine + habits.night_routine:
        if random.random() < habits.consistency:
            yield RoutineLog(item_id=athlete.derive_id(title), date=day, done=True)

    status = STATUSES_BY_WEEKDAY.get(day.isoweekday())
    if status and random.random() < 0.6:
        yield DayStatus(date=day, status=status)
        return
    for plan in habits.training:
        if day.isoweekday() in plan.weekdays:
            amount = round(plan.daily_target * random.choice([0.5, 0.8, 1, 1, 1, 1.2]))
            yield TrainingLog(item_id=athlete.derive_id(plan.name), date=day, amount=amount)

"""The daily and weekly score. contracts/vectors keeps them equal to the app's."""

import datetime as dt
import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from app.scoring.calendar import is_date_covered, list_week_dates
from app.scoring.inputs import Item, ScoringRecords

CHECK_IN_POINTS = 50
ROUTINE_POINTS = 25
TRAINING_POINTS = 12.5
FUEL_POINTS = 12.5

MIN_RATING_TOTAL = 5
MAX_RATING_TOTAL = 25
WATER_CUPS_TARGET = 8
MEALS_TARGET = 3
SLEEP_HOURS_TARGET = 8

# Scores are rounded to millionths, which removes floating-point error.
MILLIONTHS_PER_POINT = 1_000_000


class DayState(StrEnum):
    # Checked in, or today with some points.
    SCORED = "scored"
    # A past day without a check-in, which may still have points.
    MISSED = "missed"
    # In an away period, without a check-in.
    AWAY = "away"
    # Before onboarding, in the future, or today without points.
    NONE = "none"


@dataclass(frozen=True)
class DaySummary:
    date: dt.date
    # None in the states AWAY and NONE.
    score: float | None
    state: DayState


@dataclass(frozen=True)
class WeeklyScore:
    # None when no day counts.
    score: float | None
    counted_day_count: int
    # True until the week's Sunday is over.
    is_so_far: bool
    # Monday to Sunday.
    days: list[DaySummary]


def calculate_daily_score(records: ScoringRecords, date: dt.date) -> float:
    """Score `date`, from 0 to 100, with the items, schedules and targets in effect on it."""
    points = (
        _score_check_in(records, date)
        + _score_routines(records, date)
        + _score_training(records, date)
        + _score_fuel(records, date)
    )
    return _round_half_up(points * MILLIONTHS_PER_POINT) / MILLIONTHS_PER_POINT


def summarize_day(records: ScoringRecords, date: dt.date, *, today: dt.date) -> DaySummary:
    if not records.start_date <= date <= today:
        return DaySummary(date, None, DayState.NONE)
    score = calculate_daily_score(records, date)
    if date in records.rating_totals:
        return DaySummary(date, score, DayState.SCORED)
    if is_date_covered(date, records.away_periods):
        return DaySummary(date, None, DayState.AWAY)
    if date < today:
        return DaySummary(date, score, DayState.MISSED)
    if score > 0:
        return DaySummary(date, score, DayState.SCORED)
    return DaySummary(date, None, DayState.NONE)


def calculate_weekly_score(
    records: ScoringRecords, date: dt.date, *, today: dt.date
) -> WeeklyScore:
    """Average the week that contains `date`. Today counts once it is checked in."""
    days = [summarize_day(records, week_date, today=today) for week_date in list_week_dates(date)]
    scores = [
        day.score
        for day in days
        if day.score is not None and (day.date < today or day.date in records.rating_totals)
    ]
    return WeeklyScore(
        score=_average_scores(scores) if scores else None,
        counted_day_count=len(scores),
        is_so_far=days[-1].date >= today,
        days=days,
    )


def _score_check_in(records: ScoringRecords, date: dt.date) -> float:
    total = records.rating_totals.get(date)
    if total is None:
        return 0
    return CHECK_IN_POINTS * (total - MIN_RATING_TOTAL) / (MAX_RATING_TOTAL - MIN_RATING_TOTAL)


def _score_routines(records: ScoringRecords, date: dt.date) -> float:
    return _score_items(
        records.routine_items,
        date,
        max_points=ROUTINE_POINTS,
        get_amount=lambda item_id: 1 if (item_id, date) in records.done_routines else 0,
    )


def _score_training(records: ScoringRecords, date: dt.date) -> float:
    if date in records.status_dates:
        return TRAINING_POINTS
    return _score_items(
        records.training_items,
        date,
        max_points=TRAINING_POINTS,
        get_amount=lambda item_id: records.training_amounts.get((item_id, date), 0),
    )


def _score_items(
    items: Iterable[Item], date: dt.date, *, max_points: float, get_amount: Callable[[UUID], float]
) -> float:
    schedules = {item.id: schedule for item in items if (schedule := item.get_schedule(date))}
    due_shares = [
        min(get_amount(item_id) / schedule.daily_target, 1)
        for item_id, schedule in schedules.items()
        if date.isoweekday() in schedule.weekdays
    ]
    if not due_shares:
        return max_points if schedules else 0
    return max_points * sum(due_shares) / len(due_shares)


def _score_fuel(records: ScoringRecords, date: dt.date) -> float:
    fuel = records.fuel_logs.get(date)
    if fuel is None:
        return 0
    targets_met = [
        fuel.water_cups >= WATER_CUPS_TARGET,
        fuel.meals >= MEALS_TARGET,
        fuel.sleep_hours >= SLEEP_HOURS_TARGET,
    ]
    return FUEL_POINTS * sum(targets_met) / len(targets_met)


def _average_scores(scores: list[float]) -> float:
    total = sum(_round_half_up(score * MILLIONTHS_PER_POINT) for score in scores)
    return _round_half_up(total / len(scores)) / MILLIONTHS_PER_POINT


def _round_half_up(value: float) -> int:
    """Round as JavaScript's `Math.round` does. The built-in `round` rounds a half to even."""
    return math.floor(value + 0.5)

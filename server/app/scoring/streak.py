"""The check-in streak. contracts/vectors keeps it equal to the app's."""

import datetime as dt
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from app.scoring.calendar import ONE_DAY, DateRange, is_date_covered


@dataclass(frozen=True)
class Streak:
    current_streak: int
    best_streak: int


@dataclass(frozen=True)
class StreakCheckpoint:
    """The streaks at the start of `date`, from which counting can resume."""

    date: dt.date
    current_streak: int
    best_streak: int


EMPTY_CHECKPOINT = StreakCheckpoint(dt.date.min + ONE_DAY, current_streak=0, best_streak=0)


def calculate_streak(
    completed_dates: Iterable[dt.date], *, today: dt.date, away_periods: Sequence[DateRange] = ()
) -> Streak:
    """Count consecutive checked-in dates, given in any order."""
    runs = [DateRange(date, date) for date in set(completed_dates)]
    return calculate_streak_from_runs(runs, today=today, away_periods=away_periods)


def calculate_streak_from_runs(
    runs: Iterable[DateRange],
    *,
    today: dt.date,
    away_periods: Sequence[DateRange] = (),
    checkpoint: StreakCheckpoint = EMPTY_CHECKPOINT,
) -> Streak:
    """Count streaks from non-overlapping `runs` of checked-in dates, given in any order.

    Dates after `today` are ignored. While today is pending, a streak counts through yesterday.
    An away day without a check-in neither breaks nor extends a streak. `checkpoint` stands in
    for the dates before its own, which must not be after `today`.
    """
    previous_date = checkpoint.date - ONE_DAY
    length, best_length = checkpoint.current_streak, checkpoint.best_streak
    for run in sorted(_clip_runs(runs, checkpoint.date, today), key=lambda run: run.start_date):
        if not _is_gap_away(previous_date, run.start_date, away_periods):
            length = 0
        previous_date = run.end_date
        length += run.count_days()
        best_length = max(best_length, length)
    is_current = _is_gap_away(previous_date, today, away_periods)
    return Streak(current_streak=length if is_current else 0, best_streak=best_length)


def advance_checkpoint(
    checkpoint: StreakCheckpoint,
    runs: Iterable[DateRange],
    *,
    date: dt.date,
    away_periods: Sequence[DateRange],
) -> StreakCheckpoint:
    """Move `checkpoint` forward to `date`."""
    earlier_runs = _clip_runs(runs, checkpoint.date, date - ONE_DAY)
    streak = calculate_streak_from_runs(
        earlier_runs, today=date, away_periods=away_periods, checkpoint=checkpoint
    )
    return StreakCheckpoint(date, streak.current_streak, streak.best_streak)


def _clip_runs(
    runs: Iterable[DateRange], start_date: dt.date, end_date: dt.date
) -> Iterator[DateRange]:
    for run in runs:
        clipped_run = DateRange(max(run.start_date, start_date), min(run.end_date, end_date))
        if clipped_run.start_date <= clipped_run.end_date:
            yield clipped_run


def _is_gap_away(start_date: dt.date, end_date: dt.date, away_periods: Sequence[DateRange]) -> bool:
    """Tell whether every date after `start_date` and before `end_date` is an away day."""
    return all(
        is_date_covered(start_date + offset * ONE_DAY, away_periods)
        for offset in range(1, (end_date - start_date).days)
    )

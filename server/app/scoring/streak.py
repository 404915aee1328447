"""The check-in streak. contracts/vectors keeps it equal to the app's."""

import datetime as dt
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from app.scoring.calendar import ONE_DAY, DateRange, is_date_covered


@dataclass(frozen=True)
class Streak:
    current_streak: int
    best_streak: int


def calculate_streak(
    completed_dates: Iterable[dt.date], *, today: dt.date, away_periods: Sequence[DateRange] = ()
) -> Streak:
    """Count consecutive checked-in dates, given in any order."""
    runs = [DateRange(date, date) for date in set(completed_dates)]
    return calculate_streak_from_runs(runs, today=today, away_periods=away_periods)


def calculate_streak_from_runs(
    runs: Iterable[DateRange], *, today: dt.date, away_periods: Sequence[DateRange] = ()
) -> Streak:
    """Count streaks from non-overlapping `runs` of checked-in dates, given in any order.

    Dates after `today` are ignored. While today is pending, a streak counts through yesterday.
    An away day without a check-in neither breaks nor extends a streak.
    """
    started_runs = (run for run in runs if run.start_date <= today)
    previous_date: dt.date | None = None
    length = best_length = 0
    for run in sorted(started_runs, key=lambda run: run.start_date):
        if previous_date and not _is_gap_away(previous_date, run.start_date, away_periods):
            length = 0
        previous_date = min(run.end_date, today)
        length += DateRange(run.start_date, previous_date).count_days()
        best_length = max(best_length, length)
    is_current = previous_date is not None and _is_gap_away(previous_date, today, away_periods)
    return Streak(current_streak=length if is_current else 0, best_streak=best_length)


def _is_gap_away(start_date: dt.date, end_date: dt.date, away_periods: Sequence[DateRange]) -> bool:
    """Tell whether every date after `start_date` and before `end_date` is an away day."""
    return all(
        is_date_covered(start_date + offset * ONE_DAY, away_periods)
        for offset in range(1, (end_date - start_date).days)
    )

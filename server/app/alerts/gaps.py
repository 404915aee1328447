from collections.abc import Container, Sequence
from dataclasses import dataclass
from datetime import date

from app.scoring.calendar import ONE_DAY, DateRange, is_date_covered


@dataclass(frozen=True)
class Gap:
    """Missed days in a row. An away day among them neither ends the gap nor counts."""

    first_date: date
    date: date
    missed_day_count: int


def find_latest_gap(
    period: DateRange, *, away_periods: Sequence[DateRange], checked_in_dates: Container[date] = ()
) -> Gap | None:
    """Return the latest gap within `period`, or None if no day of it was missed."""
    if not away_periods and not checked_in_dates:
        # Most athletes. It also spares a day-by-day walk through an account idle for years.
        day_count = period.count_days()
        return Gap(period.start_date, period.end_date, day_count) if day_count > 0 else None

    missed_dates: list[date] = []
    for offset in range(period.count_days()):
        day = period.end_date - offset * ONE_DAY
        if day in checked_in_dates:
            if missed_dates:
                break
        elif not is_date_covered(day, away_periods):
            missed_dates.append(day)
    return Gap(missed_dates[-1], missed_dates[0], len(missed_dates)) if missed_dates else None

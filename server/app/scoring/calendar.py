import datetime as dt
from collections.abc import Iterable
from dataclasses import dataclass
from zoneinfo import ZoneInfo

ONE_DAY = dt.timedelta(days=1)
# UTC-12, the last time zone to reach each date.
LAST_TIME_ZONE = "Etc/GMT+12"


@dataclass(frozen=True)
class DateRange:
    """Consecutive dates, including both `start_date` and `end_date`."""

    start_date: dt.date
    end_date: dt.date

    def count_days(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def list_dates(self) -> list[dt.date]:
        return [self.start_date + index * ONE_DAY for index in range(self.count_days())]


def is_date_covered(date: dt.date, ranges: Iterable[DateRange]) -> bool:
    return any(date_range.start_date <= date <= date_range.end_date for date_range in ranges)


def get_local_date(instant: dt.datetime, timezone: str) -> dt.date:
    """Return the calendar date of `instant` in the IANA zone `timezone`."""
    if instant.utcoffset() is None:
        raise ValueError(f"instant must be timezone-aware, got {instant.isoformat()}")
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_week_start(date: dt.date) -> dt.date:
    """Return the Monday on or before `date`."""
    return date - date.weekday() * ONE_DAY


def list_week_dates(date: dt.date) -> list[dt.date]:
    """List Monday to Sunday of the week that contains `date`."""
    week_start = get_week_start(date)
    return DateRange(week_start, week_start + 6 * ONE_DAY).list_dates()

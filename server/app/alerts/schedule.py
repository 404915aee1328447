"""When an athlete's previous day is evaluated: at 10:00 in their time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from app.scoring.calendar import ONE_DAY, get_local_date

ALERT_TIME = time(10)


def get_last_closed_date(now: datetime, timezone: str) -> date:
    """Return yesterday from 10:00 on, and the day before yesterday until then."""
    today = get_local_date(now, timezone)
    return today - ONE_DAY * (1 if now >= _get_alert_time(today, timezone) else 2)


def get_next_alert_time(now: datetime, timezone: str) -> datetime:
    """Return the first local 10:00 after `now`."""
    return _get_alert_time(get_last_closed_date(now, timezone) + 2 * ONE_DAY, timezone)


def _get_alert_time(day: date, timezone: str) -> datetime:
    return datetime.combine(day, ALERT_TIME, ZoneInfo(timezone)).astimezone(UTC)

"""When an athlete's previous day is evaluated: at 10:00 in their time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from app.scoring.calendar import ONE_DAY

ALERT_TIME = time(10)


def get_last_closed_date(now: datetime, timezone: str) -> date:
    """Return yesterday from 10:00 on, and the day before yesterday until then."""
    local_now = now.astimezone(ZoneInfo(timezone))
    return local_now.date() - ONE_DAY * (1 if local_now.time() >= ALERT_TIME else 2)


def get_next_alert_time(now: datetime, timezone: str) -> datetime:
    """Return the first local 10:00 after `now`."""
    next_date = get_last_closed_date(now, timezone) + 2 * ONE_DAY
    return datetime.combine(next_date, ALERT_TIME, ZoneInfo(timezone)).astimezone(UTC)

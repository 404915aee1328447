from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import event

from dev.fakes import OffsetClock

# A Wednesday, at noon in New York.
NOW = datetime(2027, 1, 13, 17, 0, tzinfo=UTC)
NOW_MS = int(NOW.timestamp() * 1000)
TODAY = "2027-01-13"


@dataclass
class FrozenClock(OffsetClock):
    now: datetime = NOW

    def get_now(self):
        return self.now

    def set_now(self, now):
        self.now = now

    def advance(self, **duration):
        self.now += timedelta(**duration)


def get_error(response):
    """Return the status and error code of `response`, for one comparison."""
    return response.status_code, response.json().get("code")


@contextmanager
def record_statements(context):
    """Collect the SQL that the app runs inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)


def run_concurrently(*functions):
    """Call each function in its own thread and return the results in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))

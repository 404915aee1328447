from datetime import datetime
from zoneinfo import ZoneInfo

import pytest


@pytest.fixture
def run_job_at(clock, run_alert_job):
    """Run the alert job at a time in New York. The athletes onboard on 2027-01-13."""

    def set_clock_and_run(local_time, timezone="America/New_York"):
        clock.set_now(datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(timezone)))
        run_alert_job()

    return set_clock_and_run

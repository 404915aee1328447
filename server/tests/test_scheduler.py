from datetime import timedelta

from app.alerts.jobs import send_alerts, store_alerts
from app.jobs import create_scheduler
from tests.support import NOW


def test_alert_jobs_are_scheduled_at_least_once_a_minute(context):
    after = NOW + timedelta(seconds=1)

    fire_times = {
        job.func: job.trigger.get_next_fire_time(None, after)
        for job in create_scheduler(context).get_jobs()
    }

    assert max(fire_times[store_alerts], fire_times[send_alerts]) <= NOW + timedelta(minutes=1)

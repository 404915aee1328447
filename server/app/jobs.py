from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.alerts.jobs import send_alerts, store_alerts
from app.context import AppContext
from app.families.jobs import lift_age_restrictions
from app.links.jobs import send_notice_mails
from app.retention import delete_expired_rows


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    """Every worker runs every job, so a job must be safe to run concurrently with itself."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_rows, "interval", hours=1, args=[context])
    for job in (store_alerts, lift_age_restrictions, send_notice_mails):
        scheduler.add_job(job, "cron", second=0, args=[context])
    scheduler.add_job(send_alerts, "cron", second="5/15", args=[context])
    return scheduler

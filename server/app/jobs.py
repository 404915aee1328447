from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.auth.jobs import delete_expired_rows
from app.context import AppContext


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    """Every worker runs every job, so a job must be safe to run concurrently with itself."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_rows, "interval", hours=1, args=[context])
    return scheduler

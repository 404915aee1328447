from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import update

from app.accounts.models import Athlete
from app.alerts.jobs import send_alerts, store_alerts
from app.dependencies import Context, Now
from app.families.jobs import lift_age_restrictions
from app.links.jobs import send_notice_mails

router = APIRouter()

# The longest time between two local 10:00s, across the end of daylight saving time.
MAX_ALERT_INTERVAL = timedelta(hours=25)


@router.post("/jobs/alerts", status_code=204)
async def run_jobs(context: Context, now: Now) -> None:
    """Run the alert job and the other jobs that the scheduler runs each minute."""
    async with context.session_factory.begin() as db:
        # Only a clock that was moved back leaves an athlete scheduled this far ahead.
        await db.execute(
            update(Athlete)
            .where(Athlete.alerts_due_at > now + MAX_ALERT_INTERVAL)
            .values(alerts_due_at=now, alerts_evaluated_date=None)
        )
    for job in (lift_age_restrictions, store_alerts, send_alerts, send_notice_mails):
        await job(context)

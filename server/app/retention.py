"""Deleting rows that nothing reads any more."""

from sqlalchemy import delete

from app.alerts.models import Alert
from app.alerts.service import ALERT_LIFETIME
from app.auth.models import SignInCode
from app.context import AppContext
from app.families.models import ChildSignInCode
from app.links.models import Invite
from app.rate_limits.models import RateLimitCounter
from app.scoring.calendar import LAST_TIME_ZONE, get_local_date


async def delete_expired_rows(context: AppContext) -> None:
    now = context.services.clock.get_now()
    for model in (SignInCode, ChildSignInCode, Invite, RateLimitCounter):
        async with context.session_factory.begin() as db:
            await db.execute(delete(model).where(model.expires_at <= now))
    first_open_date = get_local_date(now, LAST_TIME_ZONE) - ALERT_LIFETIME
    async with context.session_factory.begin() as db:
        await db.execute(delete(Alert).where(Alert.date < first_open_date))

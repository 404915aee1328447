from sqlalchemy import delete

from app.auth.models import SignInCode
from app.context import AppContext
from app.families.models import ChildSignInCode
from app.links.models import Invite
from app.rate_limits.models import RateLimitCounter


async def delete_expired_rows(context: AppContext) -> None:
    now = context.services.clock.get_now()
    for model in (SignInCode, ChildSignInCode, Invite, RateLimitCounter):
        async with context.session_factory.begin() as db:
            await db.execute(delete(model).where(model.expires_at <= now))

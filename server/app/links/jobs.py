from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.accounts.models import User
from app.context import AppContext
from app.delivery import format_name, send_messages
from app.links.models import Notice
from app.services import Mail

BATCH_SIZE = 100


async def send_notice_mails(context: AppContext) -> None:
    """Email each parent whose link to a minor was removed."""
    while True:
        async with context.session_factory.begin() as db:
            mails = await _claim_mails(db)
        if not mails:
            return
        await send_messages(context.services, mails)


async def _claim_mails(db: AsyncSession) -> list[Mail]:
    athlete = aliased(User)
    rows = await db.execute(
        select(Notice, User.email, athlete.display_name)
        .join(User, User.id == Notice.user_id)
        .outerjoin(athlete, athlete.id == Notice.other_user_id)
        .where(Notice.is_mail_pending)
        .limit(BATCH_SIZE)
        .with_for_update(of=Notice, skip_locked=True)
    )
    mails = []
    for notice, email, athlete_name in rows:
        notice.is_mail_pending = False
        if email:
            mails.append(_build_mail(email, athlete_name))
    return mails


def _build_mail(email: str, athlete_name: str | None) -> Mail:
    text = (
        f"You are no longer linked to {format_name(athlete_name)} on Fivefold, so you will not "
        "see their scores or get alerts. To link again, ask them for a new invite code.\n"
        if athlete_name
        else "An athlete you were linked to on Fivefold no longer has an account.\n"
    )
    return Mail(to=email, subject="Your Fivefold link was removed", text=text)

from sqlalchemy import select, update

from app.accounts.age import CONSENT_AGE
from app.accounts.models import Athlete, User
from app.context import AppContext
from app.database import match_any
from app.events.service import Topic, publish
from app.links.access import list_adult_ids
from app.scoring.calendar import LAST_TIME_ZONE, get_local_date

BATCH_SIZE = 1000


async def lift_age_restrictions(context: AppContext) -> None:
    """End the under-13 rules for athletes whose year of the 13th birthday is over."""
    current_year = get_local_date(context.services.clock.get_now(), LAST_TIME_ZONE).year
    select_batch = (
        select(User.id)
        .join(Athlete, Athlete.user_id == User.id)
        .where(Athlete.is_under_13, Athlete.birth_year < current_year - CONSENT_AGE)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with context.session_factory.begin() as db:
            ids = (await db.scalars(select_batch)).all()
            if not ids:
                return
            await db.execute(
                update(Athlete).where(match_any(Athlete.user_id, ids)).values(is_under_13=False)
            )
            await db.execute(
                update(User).where(match_any(User.id, ids)).values(uploads_paused=False)
            )
            await publish(db, Topic.ACCOUNT, ids)
            adult_ids = await list_adult_ids(db, athlete_ids=ids)
            for topic in (Topic.LINKS, Topic.REPORTS):
                await publish(db, topic, adult_ids)

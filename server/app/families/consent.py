from datetime import datetime

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.events.service import Topic, publish
from app.families.models import Consent, ConsentMethod
from app.links.access import list_adult_ids
from app.links.models import Link

# Raise this when the consent screen changes what it says is stored or who sees it.
CONSENT_NOTICE_VERSION = 1


async def record_consent(
    db: AsyncSession, *, athlete: Athlete, link: Link, method: ConsentMethod, now: datetime
) -> None:
    await db.execute(
        insert(Consent)
        .values(
            athlete_id=link.athlete_id,
            parent_id=link.adult_id,
            link_id=link.id,
            method=method,
            notice_version=CONSENT_NOTICE_VERSION,
            given_at=now,
        )
        .on_conflict_do_nothing()
    )
    await update_upload_pause(db, athlete=athlete)


async def update_upload_pause(db: AsyncSession, *, athlete: Athlete) -> None:
    """Pause uploads exactly while the athlete is under 13 and no consent is in force."""
    has_consent = exists().where(
        Consent.athlete_id == athlete.user_id, Consent.link_id.is_not(None)
    )
    is_paused = athlete.is_under_13 and not await db.scalar(select(has_consent))
    changed_id = await db.scalar(
        update(User)
        .where(User.id == athlete.user_id, User.uploads_paused != is_paused)
        .values(uploads_paused=is_paused)
        .returning(User.id)
    )
    if changed_id:
        await publish(db, Topic.ACCOUNT, [athlete.user_id])
        await publish(db, Topic.REPORTS, await list_adult_ids(db, athlete_ids=[changed_id]))

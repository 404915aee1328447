from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.auth.models import SignInCode
from app.events.service import Topic, publish
from app.links.access import lock_athlete
from app.links.removal import disconnect_adult, disconnect_athlete
from app.records.models.sync import SyncCounter


async def delete_account(
    db: AsyncSession, *, user_id: UUID, deleted_by: UUID, now: datetime
) -> None:
    """Delete the user. Foreign keys cascade to every row that references them."""
    if await db.get(Athlete, user_id):
        _, athlete = await lock_athlete(db, user_id)
        # An upload locks the counter before the user's row, so the reverse order would deadlock.
        await db.get(SyncCounter, user_id, with_for_update=True)
        await disconnect_athlete(db, athlete=athlete, removed_by=deleted_by, now=now)
    else:
        await disconnect_adult(db, adult_id=user_id, now=now)
    email = await db.scalar(delete(User).where(User.id == user_id).returning(User.email))
    await db.execute(delete(SignInCode).where(SignInCode.email == email))
    await publish(db, Topic.SESSIONS, [user_id])

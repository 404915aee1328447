from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import UserSession
from app.devices.models import DeviceToken


async def register_device(db: AsyncSession, *, session_id: UUID, token: str) -> None:
    """Make `token` the session's only one, taking it from any session that held it before."""
    await db.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
    await db.execute(
        insert(DeviceToken)
        .values(token=token, session_id=session_id)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_={"session_id": session_id})
    )


async def load_tokens(db: AsyncSession, *, user_ids: Collection[UUID]) -> dict[UUID, list[str]]:
    rows = await db.execute(
        select(UserSession.user_id, DeviceToken.token)
        .join(DeviceToken, DeviceToken.session_id == UserSession.id)
        .where(UserSession.user_id.in_(user_ids))
    )
    tokens_by_user_id = defaultdict(list)
    for user_id, token in rows:
        tokens_by_user_id[user_id].append(token)
    return tokens_by_user_id

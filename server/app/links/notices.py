from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links.models import Notice
from app.links.schemas import LinkNotice

MAX_LISTED_NOTICE_COUNT = 50


async def list_notices(db: AsyncSession, *, user_id: UUID) -> list[LinkNotice]:
    rows = await db.execute(
        select(Notice, User.display_name, User.role)
        .outerjoin(User, User.id == Notice.other_user_id)
        .where(Notice.user_id == user_id)
        .order_by(Notice.created_at.desc(), Notice.id)
        .limit(MAX_LISTED_NOTICE_COUNT)
    )
    return [
        LinkNotice(
            id=notice.id,
            kind=notice.kind,
            person_name=name,
            person_role=role,
            created_at=notice.created_at,
        )
        for notice, name, role in rows
    ]


async def acknowledge_notice(db: AsyncSession, *, notice_id: UUID, user_id: UUID) -> None:
    deleted_id = await db.scalar(
        delete(Notice).where(Notice.id == notice_id, Notice.user_id == user_id).returning(Notice.id)
    )
    if deleted_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await publish(db, Topic.LINKS, [user_id])

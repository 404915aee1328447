"""Who may reach an athlete. A missing link and an unknown athlete both answer `not_found`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import may_be_minor
from app.accounts.models import Athlete, Role, User
from app.errors import ApiError, ErrorCode
from app.links.models import Link


async def lock_athlete(db: AsyncSession, athlete_id: UUID) -> tuple[User, Athlete]:
    """Serialise changes to the athlete's links, level and age. Call this before reading them."""
    user = await db.get(User, athlete_id, with_for_update={"key_share": True})
    athlete = await db.get(Athlete, athlete_id, populate_existing=True)
    if user is None or athlete is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return user, athlete


async def find_link(db: AsyncSession, *, athlete_id: UUID, adult_id: UUID) -> Link | None:
    return await db.scalar(
        select(Link).where(Link.athlete_id == athlete_id, Link.adult_id == adult_id)
    )


async def require_link(db: AsyncSession, *, athlete_id: UUID, adult_id: UUID) -> Link:
    link = await find_link(db, athlete_id=athlete_id, adult_id=adult_id)
    if link is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return link


async def has_linked_parent(db: AsyncSession, *, athlete_id: UUID) -> bool:
    condition = exists().where(Link.athlete_id == athlete_id, Link.adult_role == Role.PARENT)
    return bool(await db.scalar(select(condition)))


def can_parents_read_notes(adult_role: Role | None, athlete: Athlete, now: datetime) -> bool:
    return adult_role == Role.COACH and may_be_minor(athlete, now)


def can_manage_account(link: Link, user: User, athlete: Athlete) -> bool:
    """A guardian's control ends once the child is 13 and has an email address."""
    return link.is_guardian and (user.email is None or athlete.is_under_13)


def is_only_sign_in(link: Link, user: User) -> bool:
    """Tell whether the athlete `user` can sign in only through this link's parent."""
    return link.is_guardian and user.email is None

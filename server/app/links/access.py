"""Who may reach an athlete. A missing link and an unknown athlete both answer `not_found`.

To avoid deadlocks, a transaction locks in this order: the adult, their teams, athletes by id.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import may_be_minor
from app.accounts.models import Athlete, Role, User
from app.database import match_any
from app.errors import ApiError, ErrorCode
from app.links.models import Link


async def lock_adult(db: AsyncSession, adult_id: UUID) -> None:
    """Serialise the calling adult's new links and teams with the deletion of their account."""
    if await db.get(User, adult_id, with_for_update={"key_share": True}) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)


async def lock_athletes(db: AsyncSession, athlete_ids: Sequence[UUID]) -> Sequence[Athlete]:
    """Serialise changes to the athletes' links, level and age. Call this before reading them.

    Athletes who no longer exist are left out.
    """
    await db.execute(
        select(User.id)
        .where(match_any(User.id, athlete_ids), User.role == Role.ATHLETE)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    # A second statement, so that it reads what the previous holder of the lock committed.
    athletes = await db.scalars(
        select(Athlete)
        .where(match_any(Athlete.user_id, athlete_ids))
        .execution_options(populate_existing=True)
    )
    return athletes.all()


async def lock_athlete(db: AsyncSession, athlete_id: UUID) -> tuple[User, Athlete]:
    """Like `lock_athletes`, for one athlete who must exist."""
    athletes = await lock_athletes(db, [athlete_id])
    if not athletes:
        raise ApiError(ErrorCode.NOT_FOUND)
    return await db.get_one(User, athlete_id, populate_existing=True), athletes[0]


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


async def list_adult_ids(
    db: AsyncSession, *, athlete_ids: Sequence[UUID], role: Role | None = None
) -> list[UUID]:
    """List the adults who are linked to any of `athlete_ids`, in `role` if it is given."""
    statement = select(Link.adult_id).where(match_any(Link.athlete_id, athlete_ids))
    return list(await db.scalars(statement.where(Link.adult_role == role) if role else statement))


def can_parents_read_notes(adult_role: Role | None, athlete: Athlete, now: datetime) -> bool:
    return adult_role == Role.COACH and may_be_minor(athlete, now)


def can_manage_account(link: Link, user: User, athlete: Athlete) -> bool:
    """A guardian's control ends once the child is 13 and has an email address."""
    return link.is_guardian and (user.email is None or athlete.is_under_13)


def is_only_sign_in_method(link: Link, user: User) -> bool:
    """Tell whether the athlete `user` can sign in only through this link's parent."""
    return link.is_guardian and user.email is None

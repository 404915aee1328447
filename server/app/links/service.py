"""Listing and making links. Every change happens under `lock_athlete`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.accounts.models import Athlete, Level, Role, User
from app.database import count_rows
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links import access
from app.links.models import Link, Notice, NoticeKind
from app.links.schemas import LinkDetails

MAX_ADULTS_PER_ATHLETE = 30
MAX_ATHLETES_PER_ADULT = 1000


async def list_links(db: AsyncSession, *, user_id: UUID, now: datetime) -> list[LinkDetails]:
    is_own = or_(Link.athlete_id == user_id, Link.adult_id == user_id)
    return await _describe_links(db, is_own, viewer_id=user_id, now=now)


async def describe_link(db: AsyncSession, *, link: Link, now: datetime) -> LinkDetails:
    """Describe `link` to its adult."""
    (details,) = await _describe_links(db, Link.id == link.id, viewer_id=link.adult_id, now=now)
    return details


async def _describe_links(
    db: AsyncSession, condition: ColumnElement[bool], *, viewer_id: UUID, now: datetime
) -> list[LinkDetails]:
    adult = aliased(User)
    rows = await db.execute(
        select(Link, Athlete, User.display_name, adult.display_name)
        .join(Athlete, Athlete.user_id == Link.athlete_id)
        .join(User, User.id == Link.athlete_id)
        .join(adult, adult.id == Link.adult_id)
        .where(condition)
        .order_by(Link.created_at, Link.id)
    )
    return [
        LinkDetails(
            id=link.id,
            athlete_id=link.athlete_id,
            athlete_name=athlete_name,
            adult_id=link.adult_id,
            adult_name=adult_name,
            adult_role=link.adult_role,
            created_at=link.created_at,
            muted=link.is_muted and link.adult_id == viewer_id,
            notes_visible_to_parents=access.can_parents_read_notes(link.adult_role, athlete, now),
        )
        for link, athlete, athlete_name, adult_name in rows
    ]


async def find_link_refusal(
    db: AsyncSession, *, athlete: Athlete, adult_role: Role
) -> ErrorCode | None:
    """Return the rule that keeps an adult of `adult_role` from linking to `athlete`, if any."""
    if athlete.level == Level.PRO:
        return ErrorCode.PRO_CANNOT_LINK
    needs_parent = adult_role == Role.COACH and (
        athlete.level == Level.ROOKIE or athlete.is_under_13
    )
    if needs_parent and not await access.has_linked_parent(db, athlete_id=athlete.user_id):
        return ErrorCode.PARENT_REQUIRED
    return None


async def create_link(
    db: AsyncSession, *, athlete: Athlete, adult_id: UUID, adult_role: Role, now: datetime
) -> Link:
    """Link an adult who is not linked yet. A refusal is raised before anything is written."""
    athlete_id = athlete.user_id
    if refusal := await find_link_refusal(db, athlete=athlete, adult_role=adult_role):
        raise ApiError(refusal)
    await _check_link_limits(db, athlete_id=athlete_id, adult_id=adult_id)

    link = Link(athlete_id=athlete_id, adult_id=adult_id, adult_role=adult_role, created_at=now)
    db.add(link)
    # The notices of an earlier link between the two are now out of date.
    pairs = [(athlete_id, adult_id), (adult_id, athlete_id)]
    await db.execute(delete(Notice).where(tuple_(Notice.user_id, Notice.other_user_id).in_(pairs)))
    db.add(
        Notice(
            user_id=athlete_id, kind=NoticeKind.LINK_ADDED, other_user_id=adult_id, created_at=now
        )
    )
    await db.flush()
    await ensure_guardian(db, athlete_id)
    await publish_link_change(db, athlete_id=athlete_id, changed_adult_ids=[adult_id])
    return link


async def _check_link_limits(db: AsyncSession, *, athlete_id: UUID, adult_id: UUID) -> None:
    for condition, limit, message in (
        (Link.athlete_id == athlete_id, MAX_ADULTS_PER_ATHLETE, "An athlete can link {} adults."),
        (Link.adult_id == adult_id, MAX_ATHLETES_PER_ADULT, "An adult can link {} athletes."),
    ):
        if await count_rows(db, condition) >= limit:
            raise ApiError(ErrorCode.LIMIT_REACHED, message.format(f"at most {limit}"))


async def ensure_guardian(db: AsyncSession, athlete_id: UUID) -> None:
    """An athlete without an email address signs in through a parent: by default, the first."""
    link = await db.scalar(
        select(Link)
        .join(User, User.id == Link.athlete_id)
        .where(User.id == athlete_id, User.email.is_(None), Link.adult_role == Role.PARENT)
        .order_by(Link.is_guardian.desc(), Link.created_at)
        .limit(1)
    )
    if link:
        link.is_guardian = True


async def set_muted(db: AsyncSession, *, link_id: UUID, adult_id: UUID, is_muted: bool) -> Link:
    link: Link | None = await db.scalar(
        update(Link)
        .where(Link.id == link_id, Link.adult_id == adult_id)
        .values(is_muted=is_muted)
        .returning(Link)
    )
    if link is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    for topic in (Topic.LINKS, Topic.REPORTS):
        await publish(db, topic, [adult_id])
    return link


async def list_linked_user_ids(db: AsyncSession, *, user_id: UUID) -> list[UUID]:
    """List an athlete's adults, or an adult's athletes."""
    adult_ids = select(Link.adult_id).where(Link.athlete_id == user_id)
    athlete_ids = select(Link.athlete_id).where(Link.adult_id == user_id)
    return list(await db.scalars(adult_ids.union_all(athlete_ids)))


async def publish_link_change(
    db: AsyncSession, *, athlete_id: UUID, changed_adult_ids: Sequence[UUID] = ()
) -> None:
    """Tell the athlete, their parents and the adults whose links were made or removed."""
    parent_ids = await access.list_adult_ids(db, athlete_ids=[athlete_id], role=Role.PARENT)
    await publish(db, Topic.LINKS, [athlete_id, *parent_ids, *changed_adult_ids])
    if changed_adult_ids:
        await publish(db, Topic.TEAMS, [athlete_id, *changed_adult_ids])
        await publish(db, Topic.REPORTS, changed_adult_ids)
        await publish(db, Topic.ENTITLEMENT, changed_adult_ids)

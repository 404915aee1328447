"""Removing links. Every change happens under `lock_athlete`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import may_be_minor
from app.accounts.models import Athlete, Role
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.families.consent import update_upload_pause
from app.links import access
from app.links.invites import delete_invites
from app.links.models import Link, Notice, NoticeKind
from app.links.service import ensure_guardian, list_linked_user_ids, publish_link_change
from app.teams.models import JoinRequest, Team


async def remove_link(db: AsyncSession, *, link_id: UUID, user_id: UUID, now: datetime) -> None:
    """Either side can remove a link. So can the parent of an under-13, if it is a coach's."""
    athlete_id = await db.scalar(select(Link.athlete_id).where(Link.id == link_id))
    if athlete_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    user, athlete = await access.lock_athlete(db, athlete_id)
    link = await db.get(Link, link_id)
    if link is None:
        raise ApiError(ErrorCode.NOT_FOUND)

    if user_id == link.adult_id and access.is_only_sign_in_method(link, user):
        raise ApiError(ErrorCode.CHILD_DEPENDS_ON_PARENT)
    if user_id not in (link.adult_id, athlete_id):
        own_link = await access.require_link(db, athlete_id=athlete_id, adult_id=user_id)
        is_parent_of_child = own_link.adult_role == Role.PARENT and athlete.is_under_13
        if not is_parent_of_child or link.adult_role != Role.COACH:
            raise ApiError(ErrorCode.FORBIDDEN)
    await delete_links(db, athlete=athlete, links=[link], removed_by=user_id, now=now)


async def delete_links(
    db: AsyncSession, *, athlete: Athlete, links: Sequence[Link], removed_by: UUID, now: datetime
) -> None:
    """End `links`, which all belong to the locked `athlete`, and tell everyone concerned."""
    athlete_id = athlete.user_id
    adult_ids = [link.adult_id for link in links]
    await db.execute(delete(Link).where(Link.id.in_(link.id for link in links)))
    # Otherwise the notice stays, so that an adult cannot link, look and leave unnoticed.
    if removed_by == athlete_id:
        await db.execute(
            delete(Notice).where(Notice.user_id == athlete_id, Notice.other_user_id.in_(adult_ids))
        )
    # A guardian can make invite codes, with which they could link again without the athlete.
    if any(link.is_guardian for link in links):
        await delete_invites(db, athlete_id=athlete_id)
    # A pending request would let a removed coach link again without the athlete.
    team_ids = select(Team.id).where(Team.coach_id.in_(set(adult_ids) - {removed_by}))
    await db.execute(
        delete(JoinRequest).where(
            JoinRequest.athlete_id == athlete_id, JoinRequest.team_id.in_(team_ids)
        )
    )
    if may_be_minor(athlete, now):
        db.add_all(
            Notice(
                user_id=link.adult_id,
                kind=NoticeKind.LINK_REMOVED,
                other_user_id=athlete_id,
                is_mail_pending=True,
                created_at=now,
            )
            for link in links
            if link.adult_role == Role.PARENT and link.adult_id != removed_by
        )
    await ensure_guardian(db, athlete_id)
    await update_upload_pause(db, athlete=athlete)
    await publish_link_change(db, athlete_id=athlete_id, changed_adult_ids=adult_ids)


async def disconnect_athlete(
    db: AsyncSession, *, athlete: Athlete, removed_by: UUID, now: datetime
) -> None:
    """Remove every link, open invite and join request of the locked `athlete`."""
    athlete_id = athlete.user_id
    await delete_invites(db, athlete_id=athlete_id)
    coach_ids = await db.scalars(
        delete(JoinRequest)
        .where(JoinRequest.athlete_id == athlete_id)
        .returning(select(Team.coach_id).where(Team.id == JoinRequest.team_id).scalar_subquery())
    )
    await publish(db, Topic.TEAMS, coach_ids)
    links = (await db.scalars(select(Link).where(Link.athlete_id == athlete_id))).all()
    await delete_links(db, athlete=athlete, links=links, removed_by=removed_by, now=now)


async def disconnect_adult(db: AsyncSession, *, adult_id: UUID, now: datetime) -> None:
    """Remove every link of an adult, or refuse if a child signs in only through them."""
    await access.lock_adult(db, adult_id)
    await db.execute(
        select(Team.id).where(Team.coach_id == adult_id).with_for_update(key_share=True)
    )
    athlete_ids = await list_linked_user_ids(db, user_id=adult_id)
    await access.lock_athletes(db, athlete_ids)

    for link_id in (await db.scalars(select(Link.id).where(Link.adult_id == adult_id))).all():
        await remove_link(db, link_id=link_id, user_id=adult_id, now=now)
    await db.execute(delete(Notice).where(Notice.other_user_id == adult_id))
    await publish(db, Topic.NOTES, athlete_ids)

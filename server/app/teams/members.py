"""Adding athletes to a team and removing them, with the links that this makes and ends."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Role
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links import access
from app.links import service as links
from app.teams.models import JoinRequest, Team, TeamMember
from app.teams.schemas import ApprovalResult, ClosedSeason, RefusedApproval
from app.teams.service import list_member_ids


async def approve_requests(
    db: AsyncSession, *, team: Team, request_ids: Sequence[UUID], now: datetime
) -> ApprovalResult:
    """Approve each request that the linking rules allow. One that no longer exists is ignored."""
    requests = await db.execute(
        select(JoinRequest.id, JoinRequest.athlete_id)
        .where(JoinRequest.team_id == team.id, JoinRequest.id.in_(request_ids))
        .order_by(JoinRequest.athlete_id)
    )
    approved_ids, refused = [], []
    for request_id, athlete_id in requests.all():
        try:
            if await _approve_request(db, team, request_id, athlete_id, now):
                approved_ids.append(athlete_id)
        except ApiError as error:
            refused.append(RefusedApproval(request_id=request_id, error=error.response))
    await _publish_member_change(db, team, approved_ids)
    return ApprovalResult(approved_count=len(approved_ids), refused=refused)


async def _approve_request(
    db: AsyncSession, team: Team, request_id: UUID, athlete_id: UUID, now: datetime
) -> bool:
    _, athlete = await access.lock_athlete(db, athlete_id)
    request = await db.get(JoinRequest, request_id, with_for_update=True)
    if request is None:
        return False
    link = await access.find_link(db, athlete_id=athlete_id, adult_id=team.coach_id)
    if link is None:
        link = await links.create_link(
            db, athlete=athlete, adult_id=team.coach_id, adult_role=Role.COACH, now=now
        )
        link.is_team_only = True
    await db.delete(request)
    await db.execute(
        insert(TeamMember).values(team_id=team.id, link_id=link.id).on_conflict_do_nothing()
    )
    return True


async def remove_member(
    db: AsyncSession, *, team_id: UUID, athlete_id: UUID, removed_by: UUID, now: datetime
) -> None:
    """The coach removes a member, or the member leaves."""
    team = await db.get(Team, team_id, with_for_update={"key_share": True})
    if team is None or removed_by not in (team.coach_id, athlete_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    if athlete_id not in await list_member_ids(db, team_id=team_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    await _end_membership(db, team, athlete_id, removed_by, now)
    await _publish_member_change(db, team, [athlete_id])


async def close_season(db: AsyncSession, *, team: Team, now: datetime) -> ClosedSeason:
    """Delete the team, and the links that existed only for it."""
    member_ids = await list_member_ids(db, team_id=team.id)
    removed_link_count = 0
    for athlete_id in member_ids:
        removed_link_count += await _end_membership(db, team, athlete_id, team.coach_id, now)
    pending_ids = await db.scalars(
        select(JoinRequest.athlete_id).where(JoinRequest.team_id == team.id)
    )
    await _publish_member_change(db, team, [*member_ids, *pending_ids])
    await db.delete(team)
    return ClosedSeason(
        removed_link_count=removed_link_count, kept_link_count=len(member_ids) - removed_link_count
    )


async def _end_membership(
    db: AsyncSession, team: Team, athlete_id: UUID, removed_by: UUID, now: datetime
) -> bool:
    """Return whether the link ended too."""
    _, athlete = await access.lock_athlete(db, athlete_id)
    link = await access.find_link(db, athlete_id=athlete_id, adult_id=team.coach_id)
    if link is None:
        return True
    is_of_link = TeamMember.link_id == link.id
    await db.execute(delete(TeamMember).where(is_of_link, TeamMember.team_id == team.id))
    if not link.is_team_only or await db.scalar(select(exists().where(is_of_link))):
        return False
    await links.delete_links(db, athlete=athlete, links=[link], removed_by=removed_by, now=now)
    return True


async def _publish_member_change(db: AsyncSession, team: Team, athlete_ids: Sequence[UUID]) -> None:
    await publish(db, Topic.TEAMS, [team.coach_id, *athlete_ids])
    await publish(db, Topic.REPORTS, [team.coach_id])

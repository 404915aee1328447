"""Adding athletes to a team and removing them, with the links that this makes and ends."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, Role
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links import access
from app.links.removal import delete_links
from app.links.service import create_link
from app.teams.models import JoinRequest, Team, TeamMember
from app.teams.schemas import ApprovalResult, ClosedSeason, RefusedApproval
from app.teams.service import list_member_ids, lock_members


async def approve_requests(
    db: AsyncSession, *, team: Team, request_ids: Sequence[UUID], now: datetime
) -> ApprovalResult:
    """Approve each request that the linking rules allow. One that no longer exists is ignored."""
    is_selected = (JoinRequest.team_id == team.id) & JoinRequest.id.in_(request_ids)
    athlete_ids = (await db.scalars(select(JoinRequest.athlete_id).where(is_selected))).all()
    athletes = {athlete.user_id: athlete for athlete in await access.lock_athletes(db, athlete_ids)}
    requests = await db.scalars(select(JoinRequest).where(is_selected).with_for_update())

    approved_ids, refused = [], []
    for request in requests.all():
        try:
            await _add_member(db, team, athletes[request.athlete_id], now)
        except ApiError as error:
            refused.append(RefusedApproval(request_id=request.id, error=error.response))
        else:
            await db.delete(request)
            approved_ids.append(request.athlete_id)
    await _publish_member_change(db, team, approved_ids)
    return ApprovalResult(approved_count=len(approved_ids), refused=refused)


async def _add_member(db: AsyncSession, team: Team, athlete: Athlete, now: datetime) -> None:
    link = await access.find_link(db, athlete_id=athlete.user_id, adult_id=team.coach_id)
    if link is None:
        link = await create_link(
            db, athlete=athlete, adult_id=team.coach_id, adult_role=Role.COACH, now=now
        )
        link.is_team_only = True
    await db.execute(
        insert(TeamMember).values(team_id=team.id, link_id=link.id).on_conflict_do_nothing()
    )


async def remove_member(
    db: AsyncSession, *, team_id: UUID, athlete_id: UUID, removed_by: UUID, now: datetime
) -> None:
    """The coach removes a member, or the member leaves."""
    team = await db.get(Team, team_id, with_for_update={"key_share": True})
    if team is None or removed_by not in (team.coach_id, athlete_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    _, athlete = await access.lock_athlete(db, athlete_id)
    if athlete_id not in await list_member_ids(db, team_id=team_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    await _end_membership(db, team, athlete, removed_by, now)
    await _publish_member_change(db, team, [athlete_id])


async def close_season(db: AsyncSession, *, team: Team, now: datetime) -> ClosedSeason:
    """Delete the team, and the links that existed only for it."""
    members = await lock_members(db, team=team)
    member_ids = [athlete.user_id for athlete in members]
    removed_link_count = 0
    for athlete in members:
        removed_link_count += await _end_membership(db, team, athlete, team.coach_id, now)
    pending_ids = await db.scalars(
        select(JoinRequest.athlete_id).where(JoinRequest.team_id == team.id)
    )
    await _publish_member_change(db, team, [*member_ids, *pending_ids])
    await db.delete(team)
    return ClosedSeason(
        removed_link_count=removed_link_count, kept_link_count=len(member_ids) - removed_link_count
    )


async def _end_membership(
    db: AsyncSession, team: Team, athlete: Athlete, removed_by: UUID, now: datetime
) -> bool:
    """Remove the locked `athlete` from `team`, and return whether their link ended too."""
    link = await access.require_link(db, athlete_id=athlete.user_id, adult_id=team.coach_id)
    is_of_link = TeamMember.link_id == link.id
    await db.execute(delete(TeamMember).where(is_of_link, TeamMember.team_id == team.id))
    if not link.is_team_only or await db.scalar(select(exists().where(is_of_link))):
        return False
    await delete_links(db, athlete=athlete, links=[link], removed_by=removed_by, now=now)
    return True


async def _publish_member_change(db: AsyncSession, team: Team, athlete_ids: Sequence[UUID]) -> None:
    await publish(db, Topic.TEAMS, [team.coach_id, *athlete_ids])
    await publish(db, Topic.REPORTS, [team.coach_id])

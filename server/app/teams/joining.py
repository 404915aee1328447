"""An athlete's side of teams."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, null, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Role, User
from app.database import count_rows
from app.errors import ApiError, ErrorCode, FailedAttemptError
from app.events.service import Topic, publish
from app.links import access
from app.links.models import Link
from app.links.service import find_link_refusal
from app.rate_limits.service import RateLimit, limit_failures
from app.teams.models import JoinRequest, Team, TeamMember
from app.teams.schemas import MAX_REQUESTS_PER_TEAM, Membership, TeamPreview

FAILURES_PER_USER = RateLimit("team_code_failures_per_user", 10, timedelta(hours=1))
FAILURES_PER_ADDRESS = RateLimit("team_code_failures_per_address", 300, timedelta(hours=1))


async def find_team(
    db: AsyncSession, *, code: str, athlete_id: UUID, client_address: str, now: datetime
) -> Team:
    """Return the team of `code`, locked until the transaction ends."""
    async with (
        limit_failures(db, FAILURES_PER_ADDRESS, key=client_address, now=now),
        limit_failures(db, FAILURES_PER_USER, key=athlete_id, now=now),
    ):
        team = await db.scalar(
            select(Team).where(Team.join_code == code).with_for_update(key_share=True)
        )
        if team is None:
            raise FailedAttemptError(ErrorCode.INVALID_TEAM_CODE)
    return team


async def preview_team(
    db: AsyncSession, *, team: Team, athlete_id: UUID, now: datetime
) -> TeamPreview:
    """Describe the team, or raise the rule that keeps the athlete from joining it."""
    _, athlete = await access.lock_athlete(db, athlete_id)
    if refusal := await find_link_refusal(db, athlete=athlete, adult_role=Role.COACH):
        raise ApiError(refusal)
    coach = await db.get_one(User, team.coach_id)
    return TeamPreview(
        team_name=team.name,
        coach_name=coach.display_name,
        notes_visible_to_parents=access.can_parents_read_notes(Role.COACH, athlete, now),
    )


async def request_to_join(
    db: AsyncSession, *, team: Team, athlete_id: UUID, now: datetime
) -> Membership:
    """Asking again returns the pending request or the membership."""
    preview = await preview_team(db, team=team, athlete_id=athlete_id, now=now)
    for membership in await list_memberships(db, athlete_id=athlete_id):
        if membership.team_id == team.id:
            return membership

    if await count_rows(db, JoinRequest.team_id == team.id) >= MAX_REQUESTS_PER_TEAM:
        message = "This team has too many requests waiting. Ask your coach to review them."
        raise ApiError(ErrorCode.LIMIT_REACHED, message)
    request = JoinRequest(team_id=team.id, athlete_id=athlete_id, created_at=now)
    db.add(request)
    await db.flush()
    await publish(db, Topic.TEAMS, [athlete_id, team.coach_id])
    return Membership(
        team_id=team.id,
        team_name=team.name,
        coach_id=team.coach_id,
        coach_name=preview.coach_name,
        request_id=request.id,
    )


async def list_memberships(db: AsyncSession, *, athlete_id: UUID) -> list[Membership]:
    """List the athlete's teams and pending requests."""
    requested = select(JoinRequest.team_id, JoinRequest.id.label("request_id")).where(
        JoinRequest.athlete_id == athlete_id
    )
    joined = (
        select(TeamMember.team_id, null())
        .join(Link, Link.id == TeamMember.link_id)
        .where(Link.athlete_id == athlete_id)
    )
    entries = requested.union_all(joined).subquery()
    rows = await db.execute(
        select(Team, User.display_name, entries.c.request_id)
        .join(entries, entries.c.team_id == Team.id)
        .join(User, User.id == Team.coach_id)
        .order_by(Team.name, Team.id)
    )
    return [
        Membership(
            team_id=team.id,
            team_name=team.name,
            coach_id=team.coach_id,
            coach_name=coach_name,
            request_id=request_id,
        )
        for team, coach_name, request_id in rows
    ]


async def delete_request(db: AsyncSession, *, request_id: UUID, user_id: UUID) -> None:
    """The coach declines a request, or the athlete withdraws it."""
    result = await db.execute(
        select(JoinRequest.athlete_id, Team.coach_id)
        .join(Team, Team.id == JoinRequest.team_id)
        .where(
            JoinRequest.id == request_id,
            or_(JoinRequest.athlete_id == user_id, Team.coach_id == user_id),
        )
    )
    user_ids = result.first()
    if user_ids is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await db.execute(delete(JoinRequest).where(JoinRequest.id == request_id))
    await publish(db, Topic.TEAMS, user_ids)

"""A coach's side of teams."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.codes import generate_code
from app.database import count_rows
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links.access import lock_adult, lock_athletes
from app.links.models import Link
from app.teams.models import JoinRequest, Team, TeamMember
from app.teams.schemas import PendingAthlete, TeamDetails

# Longer than an invite code, because it stays valid all season.
JOIN_CODE_LENGTH = 8
MAX_TEAMS_PER_COACH = 50


async def lock_own_team(db: AsyncSession, *, team_id: UUID, coach_id: UUID) -> Team:
    team = await db.scalar(
        select(Team)
        .where(Team.id == team_id, Team.coach_id == coach_id)
        .with_for_update(key_share=True)
    )
    if team is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return team


async def list_teams(db: AsyncSession, *, coach_id: UUID) -> list[TeamDetails]:
    return await _describe_teams(db, Team.coach_id == coach_id)


async def describe_team(db: AsyncSession, *, team: Team) -> TeamDetails:
    (details,) = await _describe_teams(db, Team.id == team.id)
    return details


async def _describe_teams(db: AsyncSession, condition: ColumnElement[bool]) -> list[TeamDetails]:
    request_rows = await db.execute(
        select(JoinRequest, User.display_name, Athlete.sport, Athlete.level)
        .join(Team, Team.id == JoinRequest.team_id)
        .join(User, User.id == JoinRequest.athlete_id)
        .join(Athlete, Athlete.user_id == JoinRequest.athlete_id)
        .where(condition)
        .order_by(JoinRequest.created_at, JoinRequest.id)
    )
    requests_by_team_id = defaultdict(list)
    for request, display_name, sport, level in request_rows:
        requests_by_team_id[request.team_id].append(
            PendingAthlete(
                request_id=request.id,
                display_name=display_name,
                sport=sport,
                level=level,
                requested_at=request.created_at,
            )
        )

    member_count = select(func.count()).where(TeamMember.team_id == Team.id).scalar_subquery()
    team_rows = await db.execute(
        select(Team, member_count).where(condition).order_by(Team.created_at, Team.name)
    )
    return [
        TeamDetails(
            id=team.id,
            name=team.name,
            join_code=team.join_code,
            member_count=count,
            requests=requests_by_team_id[team.id],
        )
        for team, count in team_rows
    ]


async def create_team(db: AsyncSession, *, coach_id: UUID, name: str, now: datetime) -> Team:
    await lock_adult(db, coach_id)
    if await count_rows(db, Team.coach_id == coach_id) >= MAX_TEAMS_PER_COACH:
        message = f"A coach can have at most {MAX_TEAMS_PER_COACH} teams. Close a season first."
        raise ApiError(ErrorCode.LIMIT_REACHED, message)
    join_code = generate_code(JOIN_CODE_LENGTH)
    team = Team(coach_id=coach_id, name=name, join_code=join_code, created_at=now)
    db.add(team)
    await db.flush()
    await publish(db, Topic.TEAMS, [coach_id])
    return team


async def rename_team(db: AsyncSession, *, team: Team, name: str) -> None:
    team.name = name
    await publish(db, Topic.TEAMS, [team.coach_id, *await list_member_ids(db, team_id=team.id)])


async def rotate_join_code(db: AsyncSession, *, team: Team) -> None:
    """Members and pending requests stay."""
    team.join_code = generate_code(JOIN_CODE_LENGTH)
    await publish(db, Topic.TEAMS, [team.coach_id])


async def list_member_ids(db: AsyncSession, *, team_id: UUID) -> list[UUID]:
    athlete_ids = await db.scalars(
        select(Link.athlete_id)
        .join(TeamMember, TeamMember.link_id == Link.id)
        .where(TeamMember.team_id == team_id)
    )
    return list(athlete_ids)


async def lock_members(db: AsyncSession, *, team: Team) -> list[Athlete]:
    """Lock the members of the locked `team`, and return those who have not left meanwhile."""
    athletes = await lock_athletes(db, await list_member_ids(db, team_id=team.id))
    member_ids = set(await list_member_ids(db, team_id=team.id))
    return [athlete for athlete in athletes if athlete.user_id in member_ids]

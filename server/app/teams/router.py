from typing import Annotated

from fastapi import APIRouter, Depends

from app.auth.dependencies import CurrentAthlete, CurrentCoach, CurrentUser
from app.dependencies import ClientAddress, Db, Now
from app.notes.schemas import NoteContent
from app.paths import AthleteId, RequestId, TeamId
from app.teams import joining, members, notes, service
from app.teams.models import Team
from app.teams.schemas import (
    ApprovalRequest,
    ApprovalResult,
    ClosedSeason,
    JoinCodeRequest,
    Membership,
    MembershipList,
    TeamDetails,
    TeamList,
    TeamNameRequest,
    TeamNoteResult,
    TeamPreview,
)

router = APIRouter(tags=["teams"])


async def get_own_team(team_id: TeamId, db: Db, caller: CurrentCoach) -> Team:
    return await service.lock_own_team(db, team_id=team_id, coach_id=caller.user_id)


OwnTeam = Annotated[Team, Depends(get_own_team)]


@router.get("/teams")
async def list_teams(db: Db, caller: CurrentCoach) -> TeamList:
    return TeamList(teams=await service.list_teams(db, coach_id=caller.user_id))


@router.post("/teams")
async def create_team(body: TeamNameRequest, db: Db, caller: CurrentCoach, now: Now) -> TeamDetails:
    team = await service.create_team(db, coach_id=caller.user_id, name=body.name, now=now)
    return await service.describe_team(db, team=team)


@router.patch("/teams/{teamId}")
async def rename_team(body: TeamNameRequest, db: Db, team: OwnTeam) -> TeamDetails:
    await service.rename_team(db, team=team, name=body.name)
    return await service.describe_team(db, team=team)


@router.post("/teams/{teamId}/rotate-code")
async def rotate_join_code(db: Db, team: OwnTeam) -> TeamDetails:
    await service.rotate_join_code(db, team=team)
    return await service.describe_team(db, team=team)


@router.post("/teams/{teamId}/approve")
async def approve_join_requests(
    body: ApprovalRequest, db: Db, team: OwnTeam, now: Now
) -> ApprovalResult:
    return await members.approve_requests(db, team=team, request_ids=body.request_ids, now=now)


@router.post("/teams/{teamId}/notes")
async def send_team_note(body: NoteContent, db: Db, team: OwnTeam, now: Now) -> TeamNoteResult:
    """Each member gets a note of their own. Refusals: as for a single note."""
    return await notes.send_team_note(db, team=team, note=body, now=now)


@router.post("/teams/{teamId}/close")
async def close_season(db: Db, team: OwnTeam, now: Now) -> ClosedSeason:
    """Deletes the team and the links that existed only for it."""
    return await members.close_season(db, team=team, now=now)


@router.delete("/teams/{teamId}/members/{athleteId}", status_code=204)
async def remove_team_member(
    team_id: TeamId, athlete_id: AthleteId, db: Db, caller: CurrentUser, now: Now
) -> None:
    """For the coach, or the athlete leaving. Ends the link if it existed only for this team."""
    await members.remove_member(
        db, team_id=team_id, athlete_id=athlete_id, removed_by=caller.user_id, now=now
    )


@router.get("/memberships")
async def list_memberships(db: Db, caller: CurrentAthlete) -> MembershipList:
    memberships = await joining.list_memberships(db, athlete_id=caller.user_id)
    return MembershipList(memberships=memberships)


@router.post("/join-requests/preview")
async def preview_team(
    body: JoinCodeRequest, db: Db, caller: CurrentAthlete, address: ClientAddress, now: Now
) -> TeamPreview:
    """Refusals: `invalid_team_code`, `parent_required`, `pro_cannot_link`."""
    team = await joining.find_team(
        db, code=body.code, athlete_id=caller.user_id, client_address=address, now=now
    )
    return await joining.preview_team(db, team=team, athlete_id=caller.user_id, now=now)


@router.post("/join-requests")
async def create_join_request(
    body: JoinCodeRequest, db: Db, caller: CurrentAthlete, address: ClientAddress, now: Now
) -> Membership:
    """Refusals: as for the preview, and `limit_reached`."""
    team = await joining.find_team(
        db, code=body.code, athlete_id=caller.user_id, client_address=address, now=now
    )
    return await joining.request_to_join(db, team=team, athlete_id=caller.user_id, now=now)


@router.delete("/join-requests/{requestId}", status_code=204)
async def delete_join_request(request_id: RequestId, db: Db, caller: CurrentUser) -> None:
    """The coach declines, or the athlete withdraws."""
    await joining.delete_request(db, request_id=request_id, user_id=caller.user_id)

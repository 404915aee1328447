from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.accounts.models import Level
from app.errors import ErrorResponse
from app.schemas import Instant, Schema, TextLimit, TypedCode

MAX_REQUESTS_PER_TEAM = 300


class TeamNameRequest(Schema):
    name: Annotated[str, TextLimit(1, 60, trim=True)]


class PendingAthlete(Schema):
    request_id: UUID
    display_name: str
    sport: str
    level: Level
    requested_at: Instant


class TeamDetails(Schema):
    id: UUID
    name: str
    join_code: str = Field(description="Eight characters.")
    member_count: int
    requests: list[PendingAthlete] = Field(description="Oldest first.")


class TeamList(Schema):
    teams: list[TeamDetails]


class ApprovalRequest(Schema):
    request_ids: list[UUID] = Field(min_length=1, max_length=MAX_REQUESTS_PER_TEAM)


class RefusedApproval(Schema):
    request_id: UUID
    error: ErrorResponse


class ApprovalResult(Schema):
    approved_count: int
    refused: list[RefusedApproval] = Field(description="These requests stay pending.")


class TeamNoteResult(Schema):
    sent_count: int
    stopped_count: int = Field(description="Members whose parent has stopped the coach's notes.")


class ClosedSeason(Schema):
    removed_link_count: int
    kept_link_count: int = Field(description="On another team, or linked by an invite code.")


class JoinCodeRequest(Schema):
    code: TypedCode


class TeamPreview(Schema):
    team_name: str
    coach_name: str
    notes_visible_to_parents: bool


class Membership(Schema):
    team_id: UUID
    team_name: str
    coach_id: UUID
    coach_name: str
    request_id: UUID | None = Field(description="Set until the coach has approved.")


class MembershipList(Schema):
    memberships: list[Membership]

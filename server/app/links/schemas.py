from uuid import UUID

from pydantic import Field

from app.accounts.models import Role
from app.accounts.schemas import AdultRole
from app.links.models import NoticeKind
from app.schemas import Instant, Schema, TypedCode


class InviteCode(Schema):
    id: UUID
    code: str
    expires_at: Instant


class InviteList(Schema):
    invites: list[InviteCode] = Field(description="Unused and unexpired, newest first.")


class InvitePreviewRequest(Schema):
    code: TypedCode


class InvitePreview(Schema):
    athlete_name: str
    sport: str
    requires_consent: bool = Field(
        description="The caller is a parent and the athlete is under 13: redeem with `consent`."
    )


class RedeemInviteRequest(Schema):
    code: TypedCode
    consent: bool = Field(default=False, description="The parent accepted the consent screen.")


class LinkDetails(Schema):
    id: UUID
    athlete_id: UUID
    athlete_name: str
    adult_id: UUID
    adult_name: str
    adult_role: AdultRole
    created_at: Instant
    muted: bool = Field(description="Always false when the athlete asks.")
    notes_visible_to_parents: bool = Field(description="A coach's link to a possible minor.")


class LinkList(Schema):
    links: list[LinkDetails] = Field(description="Oldest first.")


class LinkUpdate(Schema):
    muted: bool


class LinkNotice(Schema):
    id: UUID
    kind: NoticeKind
    person_name: str | None = Field(description="Null if that person deleted their account.")
    person_role: Role | None
    created_at: Instant


class NoticeList(Schema):
    notices: list[LinkNotice]

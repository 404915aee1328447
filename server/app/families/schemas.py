from typing import Literal
from uuid import UUID

from pydantic import Field

from app.accounts.schemas import AdultRole, AthleteDetails, DisplayName, HasHadBirthday
from app.auth.schemas import DeviceName, SignedInPhone
from app.schemas import Email, Instant, Schema, TypedCode


class NewChild(AthleteDetails):
    display_name: DisplayName
    has_had_birthday: HasHadBirthday = None
    consent: Literal[True] = Field(description="The parent accepted the consent screen.")


class OtherAdult(Schema):
    link_id: UUID
    display_name: str
    role: AdultRole
    notes_stopped: bool
    can_remove: bool


class ManagedAccount(Schema):
    email: str | None = Field(description="While null, the caller cannot unlink.")
    phones: list[SignedInPhone]


class Family(Schema):
    """What a linked parent can see and do beyond the athlete's detail."""

    athlete_id: UUID
    display_name: str
    is_under_13: bool
    birth_year: int | None = Field(description="Only under 13, when a parent can correct it.")
    needs_consent: bool = Field(description="Under 13, and the caller has not consented.")
    adults: list[OtherAdult] = Field(description="A minor's other adults. Empty from 19.")
    account: ManagedAccount | None = Field(
        description="Set if the caller is the guardian, who can use the `/children` routes."
    )


class FamilyList(Schema):
    children: list[Family]


class AgeCorrection(Schema):
    birth_year: int
    has_had_birthday: HasHadBirthday = None


class NotesSetting(Schema):
    stopped: bool


class ChildCode(Schema):
    code: str = Field(description="Eight characters, valid once.")
    expires_at: Instant


class ChildVerifyRequest(Schema):
    code: TypedCode
    device_name: DeviceName | None = None


class ChildEmailConfirmation(Schema):
    email: Email
    code: TypedCode


class HandOverRequest(Schema):
    link_id: UUID = Field(description="The link of another parent of the child.")

from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from app.accounts.models import Level, Role
from app.schemas import Instant, LocalDate, Schema, TextLimit

TIME_ZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def _check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timezone must be an IANA name such as America/Chicago")
    return name


DisplayName = Annotated[str, TextLimit(1, 60, trim=True)]
Sport = Annotated[str, TextLimit(1, 40, trim=True)]
ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, TextLimit(1, 64), AfterValidator(_check_time_zone)]
JournalKeyId = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]
AdultRole = Literal[Role.PARENT, Role.COACH]
HasHadBirthday = Annotated[
    bool | None,
    Field(description="Ask in the year of the 13th birthday. No answer counts as under 13."),
]


class AthleteDetails(Schema):
    birth_year: int
    sport: Sport
    level: Level
    morning_reminder: ReminderTime
    night_reminder: ReminderTime
    timezone: TimeZoneName


class AthleteProfile(AthleteDetails):
    start_date: LocalDate
    journal_key_id: JournalKeyId | None
    is_under_13: bool


class Account(Schema):
    id: UUID
    email: str | None
    role: Role | None
    display_name: str
    created_at: Instant
    profile: AthleteProfile | None
    alert_emails_enabled: bool
    uploads_paused: bool


class AthleteOnboarding(AthleteDetails):
    display_name: DisplayName
    journal_key_id: JournalKeyId
    has_had_birthday: HasHadBirthday = None


class AdultOnboarding(Schema):
    display_name: DisplayName
    role: AdultRole


class AccountUpdate(Schema):
    """An absent or null field keeps its value."""

    display_name: DisplayName | None = None
    alert_emails_enabled: bool | None = None
    birth_year: int | None = None
    has_had_birthday: HasHadBirthday = None
    sport: Sport | None = None
    level: Level | None = None
    morning_reminder: ReminderTime | None = None
    night_reminder: ReminderTime | None = None
    timezone: TimeZoneName | None = None


class JournalKeyUpdate(Schema):
    key_id: JournalKeyId
    previous_key_id: JournalKeyId | None

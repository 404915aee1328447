from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from tzlocal import get_localzone_name

from app.accounts import service as accounts
from app.accounts.models import Level, Role, User
from app.accounts.schemas import AthleteDetails
from app.entitlements.service import record_purchase
from app.links import invites
from app.links.access import lock_athlete
from app.links.models import Invite, Notice
from app.notes import service as notes
from app.notes.schemas import SendNoteRequest
from app.records.registry import RECORD_SPECS
from app.records.schemas.sync import RecordWrite
from app.records.upload import store_records
from app.schemas import Schema
from app.scoring.calendar import get_local_date
from app.services import VerifiedPurchase
from app.settings import Settings

SPECS_BY_SCHEMA = {spec.schema: spec for spec in RECORD_SPECS.values()}
# Loses to any existing row, so that seeding again overwrites nothing.
SEED_TIMESTAMP_MS = 1


class DemoLogin(Schema):
    email: str
    display_name: str
    role: Role
    description: str


@dataclass(frozen=True)
class DemoAthlete:
    id: UUID
    display_name: str
    start_date: date
    today: date
    timezone: ZoneInfo

    def derive_id(self, label: str) -> UUID:
        """Return a record id that is the same on every run."""
        return uuid5(self.id, label)

    def get_instant(self, day: date, hour: int, minute: int = 0) -> datetime:
        return datetime.combine(day, time(hour, minute), self.timezone).astimezone(UTC)


@dataclass(frozen=True)
class Seeder:
    """Creates demo data through the same services as the API."""

    db: AsyncSession
    settings: Settings
    now: datetime

    async def add_adult(self, login: DemoLogin) -> UUID:
        user_id, is_new = await self._add_user(login, self.now)
        if is_new:
            await accounts.assign_role(
                self.db, user_id=user_id, role=login.role, display_name=login.display_name
            )
        return user_id

    async def add_athlete(
        self, login: DemoLogin, *, age: int, sport: str, level: Level, history_days: int
    ) -> DemoAthlete:
        """Add an athlete who onboarded `history_days` ago, in this computer's time zone."""
        onboarded_at = self.now - timedelta(days=history_days)
        user_id, is_new = await self._add_user(login, onboarded_at)
        if is_new:
            await accounts.onboard_athlete(
                self.db,
                user_id=user_id,
                display_name=login.display_name,
                details=AthleteDetails(
                    birth_year=self.now.year - age,
                    sport=sport,
                    level=level,
                    morning_reminder="07:00",
                    night_reminder="20:30",
                    timezone=get_localzone_name() or "UTC",
                ),
                journal_key_id=None,
                now=onboarded_at,
            )
        return await self.load_athlete(user_id)

    async def load_athlete(self, user_id: UUID) -> DemoAthlete:
        user, profile = await lock_athlete(self.db, user_id)
        today = get_local_date(self.now, profile.timezone)
        timezone = ZoneInfo(profile.timezone)
        return DemoAthlete(user_id, user.display_name, profile.start_date, today, timezone)

    async def add_subscription(self, athlete: DemoAthlete) -> None:
        purchase = VerifiedPurchase(f"demo-{athlete.id}", "annual", self.now + timedelta(days=200))
        await record_purchase(self.db, user_id=athlete.id, purchase=purchase, now=self.now)

    async def add_records(
        self, athlete: DemoAthlete, records: Iterable[tuple[UUID | None, Schema]]
    ) -> None:
        """Store `(id, data)` pairs. The id is None where the data holds the record's key."""
        writes_by_schema: dict[type[Schema], list[RecordWrite[Any]]] = {}
        for record_id, data in records:
            write = RecordWrite[Any](
                id=SPECS_BY_SCHEMA[type(data)].format_id({"id": record_id, **dict(data)}),
                mutation_id=uuid4(),
                updated_at=SEED_TIMESTAMP_MS,
                data=data,
            )
            writes_by_schema.setdefault(type(data), []).append(write)
        for schema, writes in writes_by_schema.items():
            spec = SPECS_BY_SCHEMA[schema]
            await store_records(
                self.db, spec=spec, athlete_id=athlete.id, writes=writes, now=self.now
            )

    async def add_link(self, athlete: DemoAthlete, *, adult_id: UUID, role: Role) -> None:
        code = await invites.create_invite(self.db, athlete_id=athlete.id, now=self.now)
        await invites.redeem_invite(
            self.db,
            invite=await self.db.get_one(Invite, code.id),
            adult_id=adult_id,
            adult_role=role,
            has_consented=True,
            now=self.now,
        )

    async def acknowledge_links(self, *, adult_id: UUID) -> None:
        await self.db.execute(delete(Notice).where(Notice.other_user_id == adult_id))

    async def add_note(
        self, athlete: DemoAthlete, *, adult_id: UUID, body: str, days_ago: int
    ) -> None:
        """Add a note, which the athlete has read unless it was sent today."""
        request = SendNoteRequest(id=uuid4(), athlete_id=athlete.id, body=body)
        sent_at = self.now - timedelta(days=days_ago)
        await notes.send_note(self.db, adult_id=adult_id, request=request, now=sent_at)
        if days_ago:
            read_at = sent_at + timedelta(hours=1)
            await notes.mark_note_read(
                self.db, note_id=request.id, athlete_id=athlete.id, now=read_at
            )

    async def has_onboarded(self, login: DemoLogin) -> bool:
        return await self.db.scalar(select(User.role).where(User.email == login.email)) is not None

    async def _add_user(self, login: DemoLogin, created_at: datetime) -> tuple[UUID, bool]:
        """Return the user's id, and whether they have yet to onboard."""
        user_id = await accounts.get_or_create_user_id(self.db, email=login.email, now=created_at)
        user = await accounts.get_user(self.db, user_id=user_id)
        return user_id, user.role is None

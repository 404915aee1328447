from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, Role, User
from app.accounts.schemas import (
    Account,
    AccountUpdate,
    AthleteDetails,
    AthleteProfile,
    JournalKeyUpdate,
)
from app.auth.models import SignInCode
from app.entitlements.service import start_trial
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.records.models.sync import SyncCounter
from app.scoring.calendar import get_local_date

MIN_ATHLETE_AGE = 5
MAX_ATHLETE_AGE = 30
PROFILE_FIELDS = set(AthleteDetails.model_fields)


async def get_or_create_user_id(db: AsyncSession, *, email: str, now: datetime) -> UUID:
    result = await db.execute(
        insert(User)
        .values(email=email, created_at=now)
        # An update that changes nothing, because DO NOTHING would return no row.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return result.scalar_one()


async def get_user(db: AsyncSession, *, user_id: UUID, lock: bool = False) -> User:
    """Raise `unauthenticated` if a parallel request has deleted the account."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    user = await db.get(User, user_id, with_for_update={"key_share": True} if lock else None)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return user


async def get_account(db: AsyncSession, *, user_id: UUID) -> Account:
    user = await get_user(db, user_id=user_id)
    athlete = await db.get(Athlete, user_id)
    return Account(
        id=user.id,
        email=user.email,
        role=user.role,
        display_name=user.display_name,
        created_at=user.created_at,
        profile=AthleteProfile.model_validate(athlete, from_attributes=True) if athlete else None,
        alert_emails_enabled=user.alert_emails_enabled,
        uploads_paused=user.uploads_paused,
    )


async def assign_role(db: AsyncSession, *, user_id: UUID, role: Role, display_name: str) -> None:
    user = await get_user(db, user_id=user_id, lock=True)
    if user.role is not None:
        raise ApiError(ErrorCode.ALREADY_ONBOARDED)
    user.role = role
    user.display_name = display_name
    await publish(db, Topic.ACCOUNT, [user_id])


async def onboard_athlete(
    db: AsyncSession,
    *,
    user_id: UUID,
    display_name: str,
    details: AthleteDetails,
    journal_key_id: str | None,
    now: datetime,
) -> None:
    start_date = get_local_date(now, details.timezone)
    _check_birth_year(details.birth_year, current_year=start_date.year)
    await assign_role(db, user_id=user_id, role=Role.ATHLETE, display_name=display_name)
    profile_values = details.model_dump(include=PROFILE_FIELDS, by_alias=False)
    db.add(
        Athlete(
            user_id=user_id, start_date=start_date, journal_key_id=journal_key_id, **profile_values
        )
    )
    db.add(SyncCounter(athlete_id=user_id))
    await start_trial(db, user_id=user_id, now=now)


async def update_account(
    db: AsyncSession, *, user_id: UUID, update: AccountUpdate, now: datetime
) -> None:
    user = await get_user(db, user_id=user_id, lock=True)
    athlete = await db.get(Athlete, user_id)
    changes = update.model_dump(exclude_none=True, by_alias=False)
    if athlete is None and changes.keys() & PROFILE_FIELDS:
        raise ApiError(ErrorCode.FORBIDDEN, "Only an athlete has a profile.")
    # An unchanged year stays valid after the athlete has passed the age limit.
    if athlete and update.birth_year is not None and update.birth_year != athlete.birth_year:
        _check_birth_year(update.birth_year, current_year=now.year)

    for name, value in changes.items():
        setattr(athlete if name in PROFILE_FIELDS else user, name, value)
    await publish(db, Topic.ACCOUNT, [user_id])


async def replace_journal_key(db: AsyncSession, *, user_id: UUID, update: JournalKeyUpdate) -> None:
    """Compare-and-set. Repeating a request that succeeded succeeds again."""
    await get_user(db, user_id=user_id, lock=True)
    athlete = await db.get_one(Athlete, user_id)
    if athlete.journal_key_id not in (update.previous_key_id, update.key_id):
        raise ApiError(ErrorCode.JOURNAL_KEY_CONFLICT)
    athlete.journal_key_id = update.key_id
    await publish(db, Topic.ACCOUNT, [user_id])


async def delete_account(db: AsyncSession, *, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to every row that references them."""
    email = await db.scalar(delete(User).where(User.id == user_id).returning(User.email))
    await db.execute(delete(SignInCode).where(SignInCode.email == email))
    await publish(db, Topic.SESSIONS, [user_id])


def _check_birth_year(birth_year: int, *, current_year: int) -> None:
    min_year, max_year = current_year - MAX_ATHLETE_AGE, current_year - MIN_ATHLETE_AGE
    if not min_year <= birth_year <= max_year:
        message = f"birthYear must be between {min_year} and {max_year}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"birthYear": message})

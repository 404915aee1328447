from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import check_birth_year, is_under_13, may_be_minor
from app.accounts.models import Athlete, Level, Role, User
from app.accounts.schemas import (
    Account,
    AccountUpdate,
    AthleteDetails,
    AthleteProfile,
    JournalKeyUpdate,
)
from app.alerts.schedule import get_next_alert_time
from app.entitlements.service import start_trial
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.families.consent import update_upload_pause
from app.links.access import has_linked_parent
from app.links.removal import disconnect_athlete
from app.links.service import list_linked_user_ids
from app.records.models.sync import SyncCounter
from app.scoring.calendar import get_local_date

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
    has_had_birthday: bool | None = None,
) -> None:
    await assign_role(db, user_id=user_id, role=Role.ATHLETE, display_name=display_name)
    athlete = Athlete(
        user_id=user_id,
        start_date=get_local_date(now, details.timezone),
        journal_key_id=journal_key_id,
        alerts_due_at=get_next_alert_time(now, details.timezone),
        **details.model_dump(include=PROFILE_FIELDS, by_alias=False),
    )
    await set_age(
        db, athlete, birth_year=details.birth_year, has_had_birthday=has_had_birthday, now=now
    )
    _check_level(await get_user(db, user_id=user_id), athlete)
    db.add(athlete)
    db.add(SyncCounter(athlete_id=user_id))
    await start_trial(db, user_id=user_id, now=now)


async def update_account(
    db: AsyncSession, *, user_id: UUID, update: AccountUpdate, now: datetime
) -> None:
    user = await get_user(db, user_id=user_id, lock=True)
    if athlete := await db.get(Athlete, user_id):
        await _update_profile(db, user=user, athlete=athlete, update=update, now=now)
    elif update.model_dump(include=PROFILE_FIELDS, exclude_none=True):
        raise ApiError(ErrorCode.FORBIDDEN, "Only an athlete has a profile.")
    _copy_fields(update, user, {"display_name", "alert_emails_enabled"})

    await publish(db, Topic.ACCOUNT, [user_id])
    linked_user_ids = await list_linked_user_ids(db, user_id=user_id)
    for topic in (Topic.LINKS, Topic.REPORTS):
        await publish(db, topic, linked_user_ids)


async def _update_profile(
    db: AsyncSession, *, user: User, athlete: Athlete, update: AccountUpdate, now: datetime
) -> None:
    # An unchanged year stays valid after the athlete has passed the age limit.
    if update.birth_year is not None and update.birth_year != athlete.birth_year:
        await _change_own_birth_year(
            db,
            athlete,
            birth_year=update.birth_year,
            has_had_birthday=update.has_had_birthday,
            now=now,
        )
    _copy_fields(update, athlete, PROFILE_FIELDS)

    if update.timezone and athlete.alerts_due_at > now:
        athlete.alerts_due_at = get_next_alert_time(now, update.timezone)
    _check_level(user, athlete)
    if update.level == Level.PRO:
        await disconnect_athlete(db, athlete=athlete, removed_by=user.id, now=now)


async def _change_own_birth_year(
    db: AsyncSession,
    athlete: Athlete,
    *,
    birth_year: int,
    has_had_birthday: bool | None,
    now: datetime,
) -> None:
    """Refuse a year that would end the under-13 rules, or a linked parent's rights over a minor."""
    if athlete.is_under_13 and birth_year < athlete.birth_year:
        raise ApiError(ErrorCode.BIRTH_YEAR_LOCKED)
    was_minor = may_be_minor(athlete, now)
    has_had_birthday = has_had_birthday and not athlete.is_under_13
    await set_age(db, athlete, birth_year=birth_year, has_had_birthday=has_had_birthday, now=now)
    becomes_adult = was_minor and not may_be_minor(athlete, now)
    if becomes_adult and await has_linked_parent(db, athlete_id=athlete.user_id):
        message = "Your birth year cannot change to an adult's while a parent is linked."
        raise ApiError(ErrorCode.BIRTH_YEAR_LOCKED, message)


async def set_age(
    db: AsyncSession,
    athlete: Athlete,
    *,
    birth_year: int,
    has_had_birthday: bool | None,
    now: datetime,
) -> None:
    current_year = get_local_date(now, athlete.timezone).year
    check_birth_year(birth_year, current_year=current_year)
    athlete.birth_year = birth_year
    athlete.is_under_13 = is_under_13(
        birth_year, has_had_birthday=has_had_birthday, current_year=current_year
    )
    await update_upload_pause(db, athlete=athlete)


def _check_level(user: User, athlete: Athlete) -> None:
    # Pro allows no linked parent, whom these athletes need for consent or for signing in.
    if athlete.level == Level.PRO and (athlete.is_under_13 or user.email is None):
        raise ApiError(ErrorCode.PRO_UNAVAILABLE)


def _copy_fields(update: AccountUpdate, target: User | Athlete, names: set[str]) -> None:
    for name, value in update.model_dump(include=names, exclude_none=True, by_alias=False).items():
        setattr(target, name, value)


async def replace_journal_key(db: AsyncSession, *, user_id: UUID, update: JournalKeyUpdate) -> None:
    """Compare-and-set. Repeating a request that succeeded succeeds again."""
    await get_user(db, user_id=user_id, lock=True)
    athlete = await db.get_one(Athlete, user_id)
    if athlete.journal_key_id not in (update.previous_key_id, update.key_id):
        raise ApiError(ErrorCode.JOURNAL_KEY_CONFLICT)
    athlete.journal_key_id = update.key_id
    await publish(db, Topic.ACCOUNT, [user_id])

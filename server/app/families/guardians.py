"""Accounts that a parent makes and manages for a child without an email address."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import ADULT_AGE, check_birth_year
from app.accounts.models import Athlete, Role, User
from app.accounts.service import onboard_athlete
from app.auth.service import redeem_sign_in_code
from app.errors import ApiError, ErrorCode, FailedAttemptError
from app.events.service import Topic, publish
from app.families.consent import record_consent
from app.families.models import ChildSignInCode, ConsentMethod
from app.families.schemas import ChildEmailConfirmation, NewChild
from app.families.service import Child, get_other_link
from app.links.access import lock_adult
from app.links.invites import delete_invites
from app.links.models import Link
from app.links.service import create_link, publish_link_change
from app.rate_limits.service import RateLimit, count_attempt
from app.scoring.calendar import get_local_date

CHILDREN_PER_PARENT = RateLimit("children_per_parent", 20, timedelta(days=1))


async def _find_same_child(db: AsyncSession, *, parent_id: UUID, details: NewChild) -> Child | None:
    statement = (
        select(User, Athlete, Link)
        .join(Athlete, Athlete.user_id == User.id)
        .join(Link, Link.athlete_id == User.id)
        .where(Link.adult_id == parent_id, Link.is_guardian, User.email.is_(None))
        .where(User.display_name == details.display_name, Athlete.birth_year == details.birth_year)
    )
    row = (await db.execute(statement)).first()
    return Child(*row) if row else None


async def create_child(
    db: AsyncSession, *, parent_id: UUID, details: NewChild, now: datetime
) -> Child:
    """Create the account, or return the parent's child of the same name and birth year.

    A retry after a lost response thus makes no second account. No journal key is registered: the
    child's own phone makes it.
    """
    current_year = get_local_date(now, details.timezone).year
    check_birth_year(details.birth_year, current_year=current_year, max_age=ADULT_AGE)
    await lock_adult(db, parent_id)
    if same_child := await _find_same_child(db, parent_id=parent_id, details=details):
        return same_child
    await count_attempt(db, CHILDREN_PER_PARENT, key=parent_id, now=now)

    user = User(email=None, created_at=now)
    db.add(user)
    await db.flush()
    await onboard_athlete(
        db,
        user_id=user.id,
        display_name=details.display_name,
        details=details,
        has_had_birthday=details.has_had_birthday,
        journal_key_id=None,
        now=now,
    )
    athlete = await db.get_one(Athlete, user.id)
    link = await create_link(
        db, athlete=athlete, adult_id=parent_id, adult_role=Role.PARENT, now=now
    )
    method = ConsentMethod.CHILD_CREATION
    await record_consent(db, athlete=athlete, link=link, method=method, now=now)
    return Child(user, athlete, link)


async def transfer_guardianship(db: AsyncSession, *, child: Child, link_id: UUID) -> None:
    """Make another linked parent the guardian. The former one stays linked, without their codes."""
    new_link = await get_other_link(db, child=child, link_id=link_id, role=Role.PARENT)
    await db.execute(delete(ChildSignInCode).where(ChildSignInCode.link_id == child.link.id))
    await delete_invites(db, athlete_id=child.user.id)
    child.link.is_guardian = False
    new_link.is_guardian = True
    await publish_link_change(db, athlete_id=child.user.id)


def check_has_no_email(child: Child) -> None:
    if child.user.email is not None:
        raise ApiError(ErrorCode.FORBIDDEN, "This account already has an email address.")


async def add_email(
    db: AsyncSession,
    *,
    child: Child,
    confirmation: ChildEmailConfirmation,
    client_address: str,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    """Give the child the address to which `confirmation.code` was sent."""
    check_has_no_email(child)
    email = confirmation.email
    try:
        await redeem_sign_in_code(
            db,
            email=email,
            code=confirmation.code,
            client_address=client_address,
            secret_key=secret_key,
            now=now,
        )
    except FailedAttemptError as error:
        # Not the 401 of a sign-in, which would read as the end of the parent's own session.
        raise FailedAttemptError(ErrorCode.INVALID_EMAIL_CODE) from error

    owner = await db.scalar(select(User).where(User.email == email).with_for_update())
    if owner and owner.role is not None:
        raise ApiError(ErrorCode.EMAIL_TAKEN)
    if owner:
        # The child once signed in with this address and stopped before onboarding.
        await db.execute(delete(User).where(User.id == owner.id))
        await publish(db, Topic.SESSIONS, [owner.id])
    child.user.email = email
    await publish(db, Topic.ACCOUNT, [child.user.id])
    await publish_link_change(db, athlete_id=child.user.id)

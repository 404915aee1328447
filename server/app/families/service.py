"""What any linked parent can do for a minor."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import may_be_minor
from app.accounts.models import Athlete, Role, User
from app.accounts.service import set_age
from app.auth.sessions import list_sessions
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.families.consent import record_consent
from app.families.models import Consent, ConsentMethod
from app.families.schemas import AgeCorrection, Family, ManagedAccount, OtherAdult
from app.links import access
from app.links.models import Link
from app.links.service import publish_link_change
from app.notes.models import NoteBlock


@dataclass(frozen=True)
class Child:
    """An athlete of any age, with the link of the parent who is asking."""

    user: User
    athlete: Athlete
    link: Link

    def is_managed(self) -> bool:
        return access.can_manage_account(self.link, self.user, self.athlete)


async def lock_child(db: AsyncSession, *, athlete_id: UUID, parent_id: UUID) -> Child:
    user, athlete = await access.lock_athlete(db, athlete_id)
    link = await access.require_link(db, athlete_id=athlete_id, adult_id=parent_id)
    return Child(user, athlete, link)


async def list_managed_children(db: AsyncSession, *, parent_id: UUID) -> list[Child]:
    rows = await db.execute(
        select(User, Athlete, Link)
        .join(Athlete, Athlete.user_id == User.id)
        .join(Link, Link.athlete_id == User.id)
        .where(Link.adult_id == parent_id, Link.is_guardian)
        .order_by(Link.created_at, User.display_name)
    )
    children = (Child(*row) for row in rows)
    return [child for child in children if child.is_managed()]


async def describe_family(db: AsyncSession, *, child: Child, now: datetime) -> Family:
    athlete = child.athlete
    has_consented = await db.scalar(select(exists().where(Consent.link_id == child.link.id)))
    account = None
    if child.is_managed():
        phones = await list_sessions(db, user_id=child.user.id)
        account = ManagedAccount(email=child.user.email, phones=phones)
    return Family(
        athlete_id=athlete.user_id,
        display_name=child.user.display_name,
        is_under_13=athlete.is_under_13,
        birth_year=athlete.birth_year if athlete.is_under_13 else None,
        needs_consent=athlete.is_under_13 and not has_consented,
        adults=await _list_other_adults(db, child, now),
        account=account,
    )


async def _list_other_adults(db: AsyncSession, child: Child, now: datetime) -> list[OtherAdult]:
    is_minor = may_be_minor(child.athlete, now)
    is_blocked = exists().where(
        NoteBlock.athlete_id == Link.athlete_id, NoteBlock.coach_id == Link.adult_id
    )
    rows = await db.execute(
        select(Link, User.display_name, is_blocked)
        .join(User, User.id == Link.adult_id)
        .where(Link.athlete_id == child.user.id, Link.id != child.link.id)
        .order_by(Link.created_at, Link.id)
    )
    return [
        OtherAdult(
            link_id=link.id,
            display_name=display_name,
            role=link.adult_role,
            notes_stopped=is_stopped,
            can_remove=link.adult_role == Role.COACH and child.athlete.is_under_13,
        )
        for link, display_name, is_stopped in rows
        # A guardian needs the other parents at any age, to hand the account over.
        if is_minor or (child.is_managed() and link.adult_role == Role.PARENT)
    ]


async def get_other_link(db: AsyncSession, *, child: Child, link_id: UUID, role: Role) -> Link:
    link = await db.get(Link, link_id)
    if link is None or (link.athlete_id, link.adult_role) != (child.user.id, role):
        raise ApiError(ErrorCode.NOT_FOUND)
    return link


async def give_consent(db: AsyncSession, *, child: Child, now: datetime) -> None:
    """For a parent who linked before the athlete's birth year was corrected to under 13."""
    method = ConsentMethod.EXISTING_LINK
    await record_consent(db, athlete=child.athlete, link=child.link, method=method, now=now)
    await publish_link_change(db, athlete_id=child.user.id)


async def correct_age(
    db: AsyncSession, *, child: Child, correction: AgeCorrection, now: datetime
) -> None:
    if not child.athlete.is_under_13:
        raise ApiError(ErrorCode.FORBIDDEN, "From 13, athletes edit their own birth year.")
    await set_age(
        db,
        child.athlete,
        birth_year=correction.birth_year,
        has_had_birthday=correction.has_had_birthday,
        now=now,
    )
    await publish(db, Topic.ACCOUNT, [child.user.id])
    await publish_link_change(db, athlete_id=child.user.id)


async def set_coach_notes(
    db: AsyncSession, *, child: Child, link_id: UUID, is_stopped: bool, now: datetime
) -> None:
    if not may_be_minor(child.athlete, now):
        raise ApiError(ErrorCode.FORBIDDEN, "A coach's notes can be stopped only for a minor.")
    link = await get_other_link(db, child=child, link_id=link_id, role=Role.COACH)
    key = {"athlete_id": link.athlete_id, "coach_id": link.adult_id}
    if is_stopped:
        await db.execute(insert(NoteBlock).values(key).on_conflict_do_nothing())
    else:
        await db.execute(delete(NoteBlock).filter_by(**key))
    await publish_link_change(db, athlete_id=link.athlete_id)
    await publish(db, Topic.REPORTS, [link.adult_id])

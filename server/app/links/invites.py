"""Single-use invite codes. Several can be open at once, one for each adult who was asked."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, Level, Role
from app.codes import generate_code
from app.errors import ApiError, ErrorCode, FailedAttemptError
from app.events.service import Topic, publish
from app.families.consent import record_consent
from app.families.models import ConsentMethod
from app.links import access, service
from app.links.models import Invite, Link
from app.links.schemas import InviteCode, InvitePreview
from app.rate_limits.service import RateLimit, limit_failures

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(hours=48)
MAX_OPEN_INVITE_COUNT = 10

FAILURES_PER_USER = RateLimit("invite_failures_per_user", 10, timedelta(hours=1))
FAILURES_PER_ADDRESS = RateLimit("invite_failures_per_address", 100, timedelta(hours=1))


def _is_open(now: datetime) -> ColumnElement[bool]:
    return Invite.used_by.is_(None) & (Invite.expires_at > now)


async def list_invites(db: AsyncSession, *, athlete_id: UUID, now: datetime) -> list[InviteCode]:
    invites = await db.scalars(
        select(Invite)
        .where(Invite.athlete_id == athlete_id, _is_open(now))
        .order_by(Invite.expires_at.desc())
    )
    return [InviteCode.model_validate(invite, from_attributes=True) for invite in invites]


async def create_invite(db: AsyncSession, *, athlete_id: UUID, now: datetime) -> InviteCode:
    _, athlete = await access.lock_athlete(db, athlete_id)
    if athlete.level == Level.PRO:
        raise ApiError(ErrorCode.PRO_CANNOT_LINK)
    if len(await list_invites(db, athlete_id=athlete_id, now=now)) >= MAX_OPEN_INVITE_COUNT:
        message = f"At most {MAX_OPEN_INVITE_COUNT} codes can be open. Cancel one first."
        raise ApiError(ErrorCode.LIMIT_REACHED, message)

    invite = None
    # Repeats only if the random code is already taken.
    while invite is None:
        invite = await db.scalar(
            insert(Invite)
            .values(
                code=generate_code(CODE_LENGTH),
                athlete_id=athlete_id,
                expires_at=now + CODE_LIFETIME,
            )
            .on_conflict_do_nothing()
            .returning(Invite)
        )
    await publish(db, Topic.LINKS, [athlete_id])
    return InviteCode.model_validate(invite, from_attributes=True)


async def cancel_invite(db: AsyncSession, *, invite_id: UUID, athlete_id: UUID) -> None:
    deleted_id = await db.scalar(
        delete(Invite)
        .where(Invite.id == invite_id, Invite.athlete_id == athlete_id)
        .returning(Invite.id)
    )
    if deleted_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await publish(db, Topic.LINKS, [athlete_id])


async def delete_invites(db: AsyncSession, *, athlete_id: UUID) -> None:
    await db.execute(delete(Invite).where(Invite.athlete_id == athlete_id))


async def find_open_invite(
    db: AsyncSession, *, code: str, adult_id: UUID, client_address: str, now: datetime
) -> Invite:
    """An unknown, a used and an expired code get the same answer, and count as a failure."""
    async with (
        limit_failures(db, FAILURES_PER_ADDRESS, key=client_address, now=now),
        limit_failures(db, FAILURES_PER_USER, key=adult_id, now=now),
    ):
        invite = await db.scalar(select(Invite).where(Invite.code == code, _is_open(now)))
        if invite is None:
            raise FailedAttemptError(ErrorCode.INVITE_UNAVAILABLE)
    return invite


async def preview_invite(db: AsyncSession, *, invite: Invite, adult_role: Role) -> InvitePreview:
    user, athlete = await access.lock_athlete(db, invite.athlete_id)
    if refusal := await service.find_link_refusal(db, athlete=athlete, adult_role=adult_role):
        raise ApiError(refusal)
    return InvitePreview(
        athlete_name=user.display_name,
        sport=athlete.sport,
        requires_consent=_requires_consent(athlete, adult_role),
    )


async def redeem_invite(
    db: AsyncSession,
    *,
    invite: Invite,
    adult_id: UUID,
    adult_role: Role,
    has_consented: bool,
    now: datetime,
) -> Link:
    """Use up `invite` and link the adult. A refusal rolls back, so the code stays unused."""
    await access.lock_adult(db, adult_id)
    _, athlete = await access.lock_athlete(db, invite.athlete_id)
    claimed_id = await db.scalar(
        update(Invite)
        .where(Invite.id == invite.id, _is_open(now))
        .values(used_by=adult_id)
        .returning(Invite.id)
    )
    if claimed_id is None:
        raise ApiError(ErrorCode.INVITE_UNAVAILABLE)

    if link := await access.find_link(db, athlete_id=athlete.user_id, adult_id=adult_id):
        if not link.is_team_only:
            raise ApiError(ErrorCode.ALREADY_LINKED)
        link.is_team_only = False
        await publish(db, Topic.LINKS, [athlete.user_id])
        return link

    requires_consent = _requires_consent(athlete, adult_role)
    if requires_consent and not has_consented:
        raise ApiError(ErrorCode.CONSENT_REQUIRED)
    link = await service.create_link(
        db, athlete=athlete, adult_id=adult_id, adult_role=adult_role, now=now
    )
    if requires_consent:
        await record_consent(db, athlete=athlete, link=link, method=ConsentMethod.INVITE, now=now)
    return link


def _requires_consent(athlete: Athlete, adult_role: Role) -> bool:
    return adult_role == Role.PARENT and athlete.is_under_13

"""Club codes, which give their members the paid tier at no charge."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.codes import generate_code, hash_code, normalize_code
from app.database import count_rows
from app.entitlements.models import Club, ClubCode, EntitlementSource, Grant
from app.entitlements.service import (
    end_grants,
    is_active,
    match_active_grants,
    publish_entitlement_change,
)
from app.errors import ApiError, ErrorCode, FailedAttemptError
from app.rate_limits.service import RateLimit, limit_failures

FAILURES_PER_USER = RateLimit("club_code_failures_per_user", 10, timedelta(hours=1))
FAILURES_PER_ADDRESS = RateLimit("club_code_failures_per_address", 200, timedelta(hours=1))


def generate_club_code() -> str:
    return f"{generate_code(5)}-{generate_code(5)}"


async def find_club(db: AsyncSession, *, name: str) -> Club | None:
    return (await db.scalars(select(Club).where(Club.name == name))).first()


async def create_club(db: AsyncSession, *, name: str) -> Club:
    club = Club(name=name)
    db.add(club)
    await db.flush()
    return club


async def create_club_code(
    db: AsyncSession,
    *,
    club_id: UUID,
    code: str,
    seat_limit: int | None,
    expires_at: datetime | None,
    secret_key: SecretStr,
    now: datetime,
) -> ClubCode:
    club_code = ClubCode(
        club_id=club_id,
        code_hash=hash_code(normalize_code(code), secret_key),
        seat_limit=seat_limit,
        expires_at=expires_at,
        created_at=now,
    )
    db.add(club_code)
    await db.flush()
    return club_code


async def redeem_club_code(
    db: AsyncSession,
    *,
    user_id: UUID,
    code: str,
    client_address: str,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    """Take a seat with the normalised `code`. Redeeming it again takes no second seat."""
    async with (
        limit_failures(db, FAILURES_PER_ADDRESS, key=client_address, now=now),
        limit_failures(db, FAILURES_PER_USER, key=user_id, now=now),
    ):
        # The lock keeps parallel redemptions within the seat limit.
        club_code = await db.scalar(
            select(ClubCode)
            .where(ClubCode.code_hash == hash_code(code, secret_key))
            .with_for_update()
        )
        if club_code is None or not is_active(club_code.expires_at, now):
            raise FailedAttemptError(ErrorCode.INVALID_CLUB_CODE)

    is_seat = Grant.club_code_id == club_code.id
    if own_seat := await db.scalar(select(Grant).where(is_seat, Grant.user_id == user_id)):
        if not is_active(own_seat.expires_at, now):
            raise ApiError(ErrorCode.INVALID_CLUB_CODE, "Your club has ended this membership.")
        return

    seat_count = await count_rows(db, is_seat, match_active_grants(now))
    if club_code.seat_limit is not None and seat_count >= club_code.seat_limit:
        raise ApiError(ErrorCode.CLUB_FULL)
    db.add(
        Grant(
            user_id=user_id,
            source=EntitlementSource.CLUB,
            club_code_id=club_code.id,
            expires_at=club_code.expires_at,
            created_at=now,
        )
    )
    await publish_entitlement_change(db, athlete_ids=[user_id])


async def list_club_codes(db: AsyncSession, *, club_id: UUID) -> Sequence[ClubCode]:
    statement = select(ClubCode).where(ClubCode.club_id == club_id).order_by(ClubCode.created_at)
    return (await db.scalars(statement)).all()


async def list_seats(
    db: AsyncSession, *, club_code_id: UUID, now: datetime
) -> list[tuple[Grant, User]]:
    result = await db.execute(
        select(Grant, User)
        .join(User, User.id == Grant.user_id)
        .where(Grant.club_code_id == club_code_id, match_active_grants(now))
        .order_by(Grant.created_at)
    )
    return [(grant, user) for grant, user in result]


async def revoke_club_code(db: AsyncSession, *, club_code: ClubCode, now: datetime) -> int:
    """End the code and its seats, and return the number of seats ended."""
    if is_active(club_code.expires_at, now):
        club_code.expires_at = now
    return await end_grants(db, Grant.club_code_id == club_code.id, now=now)


async def revoke_seat(db: AsyncSession, *, seat_id: UUID, now: datetime) -> bool:
    """Free the seat, and return whether it was active. Its holder cannot reuse the same code."""
    is_seat = (Grant.id == seat_id) & (Grant.source == EntitlementSource.CLUB)
    return await end_grants(db, is_seat, now=now) > 0

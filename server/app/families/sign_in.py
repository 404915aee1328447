"""Signing a child's phone in with a code from their guardian."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.codes import generate_code, hash_code
from app.errors import ErrorCode, FailedAttemptError
from app.events.service import Topic, publish
from app.families.models import ChildSignInCode
from app.families.schemas import ChildCode
from app.links.access import can_manage_account
from app.links.models import Link
from app.rate_limits.service import RateLimit, limit_failures

# No email address accompanies the code, so it is longer than an emailed one: 40 bits.
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
FAILURES_PER_ADDRESS = RateLimit("child_code_failures_per_address", 50, timedelta(hours=1))


async def create_code(
    db: AsyncSession, *, link: Link, secret_key: SecretStr, now: datetime
) -> ChildCode:
    """Return a new code for the guardian's `link`, which replaces any earlier one."""
    code = ChildCode(code=generate_code(CODE_LENGTH), expires_at=now + CODE_LIFETIME)
    values = {"code_hash": hash_code(code.code, secret_key), "expires_at": code.expires_at}
    await db.execute(
        insert(ChildSignInCode)
        .values(link_id=link.id, **values)
        .on_conflict_do_update(index_elements=[ChildSignInCode.link_id], set_=values)
    )
    return code


async def redeem_code(
    db: AsyncSession, *, code: str, client_address: str, secret_key: SecretStr, now: datetime
) -> UUID:
    """Use up `code` and return the child's user id, or raise `invalid_code`."""
    async with limit_failures(db, FAILURES_PER_ADDRESS, key=client_address, now=now):
        link = await _claim_code(db, hash_code(code, secret_key), now)
        if link is None:
            raise FailedAttemptError(ErrorCode.INVALID_CODE)
    await publish(db, Topic.LINKS, [link.adult_id])
    return link.athlete_id


async def _claim_code(db: AsyncSession, code_hash: str, now: datetime) -> Link | None:
    """Delete the live code and return its link, if that parent still manages the account."""
    link_id = await db.scalar(
        delete(ChildSignInCode)
        .where(ChildSignInCode.code_hash == code_hash, ChildSignInCode.expires_at > now)
        .returning(ChildSignInCode.link_id)
    )
    if link_id is None:
        return None
    link = await db.get_one(Link, link_id)
    user = await db.get_one(User, link.athlete_id)
    athlete = await db.get_one(Athlete, link.athlete_id)
    return link if can_manage_account(link, user, athlete) else None

"""Sign-in by a six-digit code sent to an email address."""

import hmac
import logging
import string
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode
from app.codes import generate_code, hash_code
from app.errors import ApiError, ErrorCode, FailedAttemptError
from app.rate_limits.service import RateLimit, count_attempt, limit_failures
from app.services import DeliveryError, Mail, Mailer

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5

SENDS_PER_EMAIL = RateLimit("sign_in_sends_per_email", 10, timedelta(hours=1))
# Room for a team of 40 on one Wi-Fi network, with their parents and some resends.
SENDS_PER_ADDRESS = RateLimit("sign_in_sends_per_address", 300, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 20, timedelta(days=1))
FAILURES_PER_ADDRESS = RateLimit("sign_in_failures_per_address", 300, timedelta(hours=1))


async def create_sign_in_code(
    db: AsyncSession, *, email: str, client_address: str, secret_key: SecretStr, now: datetime
) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    await count_attempt(db, SENDS_PER_ADDRESS, key=client_address, now=now)
    await count_attempt(db, SENDS_PER_EMAIL, key=email, now=now)
    code = generate_code(CODE_LENGTH, string.digits)
    values = {
        "code_hash": hash_code(f"{email}:{code}", secret_key),
        "failure_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await db.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code


async def send_sign_in_code(mailer: Mailer, *, email: str, code: str) -> None:
    mail = Mail(
        to=email,
        subject=f"{code} is your Fivefold code",
        text=(
            f"Your Fivefold code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )
    try:
        await mailer.send_mail(mail)
    except DeliveryError as error:
        logger.error("Sign-in mail failed: %s", error)
        raise ApiError(ErrorCode.MAIL_FAILED) from error


async def redeem_sign_in_code(
    db: AsyncSession,
    *,
    email: str,
    code: str,
    client_address: str,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    """Use up the live code of `email`, or raise `invalid_code`."""
    async with (
        limit_failures(db, FAILURES_PER_ADDRESS, key=client_address, now=now),
        limit_failures(db, FAILURES_PER_EMAIL, key=email, now=now),
    ):
        stored = await db.get(SignInCode, email, with_for_update=True)
        if not stored or stored.expires_at <= now or stored.failure_count >= MAX_FAILURES_PER_CODE:
            raise FailedAttemptError(ErrorCode.INVALID_CODE)
        if not hmac.compare_digest(stored.code_hash, hash_code(f"{email}:{code}", secret_key)):
            stored.failure_count += 1
            raise FailedAttemptError(ErrorCode.INVALID_CODE)
        await db.delete(stored)

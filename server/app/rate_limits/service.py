"""Fixed-window rate limits, kept in PostgreSQL so that all workers share them."""

import hashlib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, ErrorCode
from app.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def hash_key(self, key: object) -> str:
        return hashlib.sha256(f"{self.name}:{key}".encode()).hexdigest()


async def count_attempt(db: AsyncSession, limit: RateLimit, *, key: object, now: datetime) -> None:
    """Count one attempt by `key`, or raise `rate_limited`.

    The counter stays locked until the transaction ends, so parallel attempts cannot overshoot.
    """
    is_expired = RateLimitCounter.expires_at <= now
    window_end = now + limit.window
    result = await db.execute(
        insert(RateLimitCounter)
        .values(key_hash=limit.hash_key(key), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    )
    if result.scalar_one() > limit.max_count:
        raise ApiError(ErrorCode.RATE_LIMITED)


@asynccontextmanager
async def limit_failures(
    db: AsyncSession, limit: RateLimit, *, key: object, now: datetime
) -> AsyncIterator[None]:
    """Count the block as an attempt only if it raises `FailedAttemptError`."""
    await count_attempt(db, limit, key=key, now=now)
    yield
    await db.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == limit.hash_key(key))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )

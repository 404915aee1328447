from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Role, User
from app.accounts.service import get_account
from app.auth.models import UserSession
from app.auth.schemas import SignedInPhone, SignInResponse
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish

TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    user_id: UUID
    role: Role | None
    uploads_paused: bool

    def get_role(self) -> Role:
        if self.role is None:
            raise ApiError(ErrorCode.FORBIDDEN)
        return self.role


_sessions, _users = UserSession.__table__, User.__table__
_SELECT_CALLER = (
    select(_sessions.c.id, _sessions.c.user_id, _users.c.role, _users.c.uploads_paused)
    .join_from(_sessions, _users, _users.c.id == _sessions.c.user_id)
    .where(_sessions.c.id == bindparam("session_id"))
)


async def start_session(
    db: AsyncSession,
    *,
    user_id: UUID,
    device_name: str | None,
    secret_key: SecretStr,
    now: datetime,
) -> SignInResponse:
    session = UserSession(user_id=user_id, device_name=device_name or None, created_at=now)
    db.add(session)
    await db.flush()
    await publish(db, Topic.ACCOUNT, [user_id])
    # No expiry claim: the session row decides, so that a phone left offline stays signed in.
    token = jwt.encode({"sid": str(session.id)}, secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return SignInResponse(token=token, account=await get_account(db, user_id=user_id))


# The result never changes for a token. Whether its session still exists is checked every time.
@lru_cache(maxsize=10_000)
def _decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, secret_key.get_secret_value(), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED) from error
    return UUID(claims["sid"])


async def authenticate_token(db: AsyncSession, *, token: str, secret_key: SecretStr) -> Caller:
    session_id = _decode_session_id(token, secret_key)
    row = (await db.execute(_SELECT_CALLER, {"session_id": session_id})).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return Caller(*row)


async def revoke_session(db: AsyncSession, *, user_id: UUID, session_id: UUID) -> None:
    """End one of the user's sessions and close its WebSocket."""
    await db.execute(
        delete(UserSession).where(UserSession.id == session_id, UserSession.user_id == user_id)
    )
    await publish(db, Topic.SESSIONS, [user_id])
    await publish(db, Topic.ACCOUNT, [user_id])


async def list_sessions(
    db: AsyncSession, *, user_id: UUID, current_session_id: UUID | None = None
) -> list[SignedInPhone]:
    sessions = await db.scalars(
        select(UserSession)
        .where(UserSession.user_id == user_id)
        .order_by(UserSession.created_at.desc(), UserSession.id)
    )
    return [
        SignedInPhone(
            id=session.id,
            device_name=session.device_name,
            signed_in_at=session.created_at,
            is_current=session.id == current_session_id,
        )
        for session in sessions
    ]

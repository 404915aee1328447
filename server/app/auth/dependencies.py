from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.models import Role
from app.auth.sessions import Caller, authenticate_token
from app.dependencies import Db, read_context
from app.errors import ApiError, ErrorCode

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_caller(*roles: Role) -> Callable[..., Awaitable[Caller]]:
    """Build a dependency that admits `roles`, or every signed-in user if none is given."""

    async def get_caller(request: Request, db: Db, credentials: Credentials) -> Caller:
        if credentials is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED)
        secret_key = read_context(request).settings.secret_key
        caller = await authenticate_token(db, token=credentials.credentials, secret_key=secret_key)
        if roles and caller.role not in roles:
            raise ApiError(ErrorCode.FORBIDDEN)
        return caller

    return get_caller


CurrentUser = Annotated[Caller, Depends(require_caller())]
CurrentAthlete = Annotated[Caller, Depends(require_caller(Role.ATHLETE))]
CurrentAdult = Annotated[Caller, Depends(require_caller(Role.PARENT, Role.COACH))]
CurrentParent = Annotated[Caller, Depends(require_caller(Role.PARENT))]
CurrentCoach = Annotated[Caller, Depends(require_caller(Role.COACH))]

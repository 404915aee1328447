"""Dependencies are all `async`: a synchronous one would run in the thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from app.context import AppContext
from app.errors import FailedAttemptError


def read_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_context(connection: HTTPConnection) -> AppContext:
    return read_context(connection)


async def get_db(request: Request) -> AsyncIterator[AsyncSession]:
    """Run the request in one transaction, which commits before the response is sent."""
    async with read_context(request).session_factory() as db:
        try:
            yield db
        except FailedAttemptError:
            await db.commit()
            raise
        await db.commit()


async def get_now(request: Request) -> datetime:
    return read_context(request).services.clock.get_now()


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Context = Annotated[AppContext, Depends(get_context)]
Db = Annotated[AsyncSession, Depends(get_db, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
ClientAddress = Annotated[str, Depends(get_client_address)]

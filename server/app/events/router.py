import asyncio
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.auth.sessions import Caller, authenticate_token
from app.context import AppContext
from app.dependencies import Context
from app.error_handlers import DATABASE_OUTAGE_ERRORS
from app.errors import ApiError
from app.events.service import Topic
from app.schemas import Schema, TextLimit

router = APIRouter()

HANDSHAKE_TIMEOUT_SECONDS = 10
# A phone cannot see WebSocket pings, so it needs messages to detect a half-open socket.
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401
# Closes a socket for a reason other than its token, which tells the phone to reconnect.
RETRY_CLOSE_CODE = status.WS_1013_TRY_AGAIN_LATER


class Handshake(Schema):
    token: Annotated[str, TextLimit(1, 1000)]


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, context)
        except (ApiError, ValidationError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (TimeoutError, ConnectionResetError, *DATABASE_OUTAGE_ERRORS):
            await websocket.close(RETRY_CLOSE_CODE)


async def _serve_socket(websocket: WebSocket, context: AppContext) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = Handshake.model_validate_json(await _receive_text(websocket)).token
        caller = await _authenticate(context, token)

    tasks = [
        asyncio.create_task(_forward_events(websocket, context, caller, token)),
        asyncio.create_task(_send_heartbeats(websocket)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    await asyncio.gather(*finished_tasks)


async def _forward_events(
    websocket: WebSocket, context: AppContext, caller: Caller, token: str
) -> None:
    await context.event_hub.wait_until_listening()
    with context.event_hub.subscribe(caller.user_id) as subscription:
        # Covers a revocation between the handshake and the subscription.
        await _authenticate(context, token)
        await websocket.send_json({"topic": "ready"})
        while not subscription.is_interrupted:
            topics = await subscription.wait_for_topics()
            if Topic.SESSIONS in topics:
                await _authenticate(context, token)
            for topic in sorted(topics - {Topic.SESSIONS}):
                await websocket.send_json({"topic": topic})
    raise ConnectionResetError("the event listener lost its database connection")


async def _send_heartbeats(websocket: WebSocket) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await websocket.send_json({"topic": "heartbeat"})


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but a binary frame reads as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _authenticate(context: AppContext, token: str) -> Caller:
    async with context.session_factory() as db:
        return await authenticate_token(db, token=token, secret_key=context.settings.secret_key)

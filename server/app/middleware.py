import logging
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import create_error_response
from app.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)
access_logger = logging.getLogger("app.access")

MAX_UPLOAD_BODY_BYTES = 8 * 1024 * 1024
MAX_BODY_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Answers 413 as soon as a request body is known to exceed its limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = MAX_UPLOAD_BODY_BYTES if "/records/" in scope["path"] else MAX_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
                raise HTTPException(413)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)


class NoStoreMiddleware:
    """Keeps responses out of the HTTP caches of iOS and Android, which outlast a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


class RequestLogMiddleware:
    """Logs each request by its route template, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception:
            if status is not None:
                raise
            logger.exception("Unhandled exception")
            response = create_error_response(ApiError(ErrorCode.INTERNAL_ERROR))
            await response(scope, receive, send_and_record_status)

        # The URL itself can hold a code, so only the template is logged.
        route_path = scope["route"].path if "route" in scope else "(no route)"
        duration_ms = (time.perf_counter() - start_time) * 1000
        access_logger.info("%s %s %s %.0fms", scope["method"], route_path, status, duration_ms)

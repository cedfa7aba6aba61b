import re
import time
from collections.abc import Mapping
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lindero.error_handlers import build_error_response
from lindero.errors import ErrorCode

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)


def _get_request_id(scope: Scope) -> str:
    """Keeps the id that a proxy assigned, so that both logs can be joined."""
    request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex


class RequestContextMiddleware:
    """Tags a request's logs and response with an id, and reports unexpected errors as 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = _get_request_id(scope)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status is None:
                    response = build_error_response(ErrorCode.INTERNAL_ERROR, "unexpected error")
                    await response(scope, receive, send_with_request_id)
            logger.info(
                "request_finished",
                method=scope["method"],
                path=scope["path"],
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class BodyLimitMiddleware:
    """Stops reading a body at its limit. Starlette's own limiter answers in plain text."""

    def __init__(self, app: ASGIApp, max_bytes: int, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes = max_bytes
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self._max_bytes_by_path.get(route_path, self._max_bytes)
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                # FastAPI turns any other exception from `receive` into a 400.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds max_bytes={max_bytes}"
                )

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)

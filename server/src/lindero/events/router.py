import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import timedelta
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from lindero.auth.sessions import authenticate_token
from lindero.database import Database
from lindero.dependencies import DatabaseDep, SettingsDep
from lindero.errors import DatabaseUnavailableError, RateLimitedError, UnauthorizedError
from lindero.events.hub import EventHub, Subscription
from lindero.events.schemas import AuthenticationMessage, EventType, ServerEvent
from lindero.rate_limits.service import RateLimit, enforce_rate_limit
from lindero.settings import Settings

CLOSE_CODE_UNAUTHORIZED = 4401
HANDSHAKE_TIMEOUT_SECONDS = 10
CONNECTION_RATE_LIMIT = RateLimit("event_socket", max_requests=60, window=timedelta(minutes=1))

router = APIRouter()


async def _receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthorizedError("first message has no token") from error


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    raise WebSocketDisconnect


async def _forward_events(
    websocket: WebSocket, subscription: Subscription, check_token: Callable[[], Awaitable[object]]
) -> None:
    # The token may have been revoked between the handshake and the subscription.
    await check_token()
    subscription.add_signal(EventType.READY)
    while True:
        match await subscription.receive_signal():
            case "session_revoked":
                await check_token()
            case "listener_lost":
                # Events may be missed from here on. The client reloads when it reconnects.
                raise DatabaseUnavailableError("event listener lost its connection")
            case EventType() as event_type:
                await websocket.send_text(ServerEvent(type=event_type).model_dump_json())


async def _serve_socket(websocket: WebSocket, database: Database, settings: Settings) -> None:
    hub: EventHub = websocket.app.state.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = await _receive_token(websocket)
        check_token = partial(authenticate_token, database, settings.jwt_secret, token)
        user = await check_token()
        await enforce_rate_limit(database, CONNECTION_RATE_LIMIT, user.id)
        await hub.wait_until_listening()
    with hub.subscribe(user.id) as subscription:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_wait_for_disconnect(websocket))
            tasks.create_task(_forward_events(websocket, subscription, check_token))


@router.websocket("/events")
async def stream_events(websocket: WebSocket, database: DatabaseDep, settings: SettingsDep) -> None:
    """The token comes in the first message, because proxies log URLs."""
    await websocket.accept()
    close_code = None
    try:
        await _serve_socket(websocket, database, settings)
    except* UnauthorizedError:
        close_code = CLOSE_CODE_UNAUTHORIZED
    except* (DatabaseUnavailableError, RateLimitedError, TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)

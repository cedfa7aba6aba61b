"""Delivers PostgreSQL notifications to the sockets of this process."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Literal
from uuid import UUID

import asyncpg
import structlog

from lindero.database import CONNECT_TIMEOUT_SECONDS
from lindero.events.publisher import CHANNEL, Notification, NotificationType
from lindero.settings import DatabaseSettings

logger = structlog.get_logger()

KEEPALIVE_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1

Signal = NotificationType | Literal["listener_lost"]


class Subscription:
    """Holds each kind of signal at most once, so a slow client cannot grow a queue."""

    def __init__(self) -> None:
        self._pending_signals: list[Signal] = []
        self._has_signals = asyncio.Event()

    def add_signal(self, signal: Signal) -> None:
        if signal not in self._pending_signals:
            self._pending_signals.append(signal)
        self._has_signals.set()

    async def receive_signal(self) -> Signal:
        while not self._pending_signals:
            self._has_signals.clear()
            await self._has_signals.wait()
        return self._pending_signals.pop(0)


class EventHub:
    def __init__(self, settings: DatabaseSettings) -> None:
        self._database_url = settings.database_url
        self._subscriptions_by_user_id: dict[UUID, set[Subscription]] = {}
        self._is_listening = asyncio.Event()

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_user_id.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user_id[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("event_listener_failed", error_type=type(error).__name__)
            self._is_listening.clear()
            self._send_signal("listener_lost", user_id=None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url.get_secret_value(),
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
        )
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_terminated.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            self._is_listening.set()
            while True:
                with suppress(TimeoutError):
                    # Not `wait_for`, which in Python 3.11 can swallow a cancellation.
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await is_terminated.wait()
                # Raises when the connection was closed, or was lost without being closed.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        notification = Notification.model_validate_json(payload)
        self._send_signal(notification.type, notification.user_id)

    def _send_signal(self, signal: Signal, user_id: UUID | None) -> None:
        user_ids = self._subscriptions_by_user_id if user_id is None else [user_id]
        for recipient_id in user_ids:
            for subscription in self._subscriptions_by_user_id.get(recipient_id, ()):
                subscription.add_signal(signal)


@asynccontextmanager
async def open_event_hub(settings: DatabaseSettings) -> AsyncIterator[EventHub]:
    hub = EventHub(settings)
    listener = asyncio.create_task(hub.listen_forever())
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])

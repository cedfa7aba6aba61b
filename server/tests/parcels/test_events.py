"""The events that lookups and zone refreshes publish."""

import asyncio

import asyncpg
import pytest

from lindero.events.publisher import CHANNEL, Notification
from tests.helpers.fake_registry import create_lot, tap
from tests.helpers.waiting import TIMEOUT_SECONDS
from tests.helpers.zones import add_zone_layers, store_zones


@pytest.fixture
async def receive_event(database_url):
    payloads = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    await connection.add_listener(CHANNEL, lambda *arguments: payloads.put_nowait(arguments[-1]))

    async def receive():
        payload = await asyncio.wait_for(payloads.get(), TIMEOUT_SECONDS)
        notification = Notification.model_validate_json(payload)
        return notification.type, notification.user_id

    yield receive
    await connection.close()


async def test_counted_lookup_notifies_its_user(client, user, registry, receive_event):
    await tap(client, registry.add(create_lot()).geometry)

    assert await receive_event() == ("quota_changed", user.id)


async def test_zone_refresh_notifies_every_user(database, settings, receive_event):
    await store_zones(database, add_zone_layers(settings, "flood"), 0, ("A", create_lot()))

    assert await receive_event() == ("zones_changed", None)

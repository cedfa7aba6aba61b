"""Requests that end early, against a real API process."""

import asyncio

import pytest

from dev.source_server.samples import SAMPLE_PARCELS
from dev.source_server.state import Behavior
from lindero.models.parcels import ParcelIdentity, RegistryCacheEntry
from tests.helpers.databases import count_rows
from tests.helpers.fake_registry import build_view, create_lot, tap
from tests.helpers.processes import build_environment, start_api_process
from tests.helpers.waiting import wait_until

LOT = SAMPLE_PARCELS["protected"].geometry


@pytest.fixture
def start_api(settings):
    return lambda: start_api_process(build_environment(settings))


async def abandon_request(api_client, sources, request):
    """Disconnects while the Registry holds `request`, then lets the Registry answer."""
    sources.behavior = Behavior(faults={"registry": "timeout"})
    task = asyncio.create_task(request)
    await wait_until(lambda: sources.request_counts["registry"])
    task.cancel()
    await asyncio.wait([task])
    await api_client.get("/health")
    sources.behavior = Behavior()


async def test_lookup_cancelled_by_the_user_uses_no_query(
    start_api, client, database, user, sources
):
    async with start_api() as (_, api_client):
        api_client.headers.update(user.headers)
        await abandon_request(api_client, sources, tap(api_client, LOT))
        await wait_until(lambda: count_rows(database, ParcelIdentity))

    assert (await client.get("/me")).json()["quota"]["usedCount"] == 0


async def test_stale_outlines_request_stops_fetching_cells(start_api, database, user, sources):
    view = build_view(create_lot(10, 10, 900, 900))
    async with start_api() as (_, api_client):
        request = api_client.get("/map/outlines", params=view, headers=user.headers)
        await abandon_request(api_client, sources, request)
        await wait_until(lambda: count_rows(database, RegistryCacheEntry))

    # The view has 25 cells, and background traffic fetches 4 at a time.
    assert await count_rows(database, RegistryCacheEntry) <= 4

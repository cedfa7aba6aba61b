"""The cap on concurrent Registry requests, and the priority of lookups."""

import asyncio

import pytest

from dev.source_server.parcel import RegistryLayer
from tests.helpers.clients import create_client, get_error
from tests.helpers.fake_registry import build_view, create_lot, get_parcel, search, tap
from tests.helpers.waiting import wait_until

LAYER_COUNT = 3
# Two searches for lookups, one for background traffic and one for scans.
MAX_REQUEST_COUNT = 4 * LAYER_COUNT


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={"registry_max_concurrent_requests": MAX_REQUEST_COUNT, "database_pool_size": 2}
    )


def start_outlines(client, shape):
    return asyncio.create_task(client.get("/map/outlines", params=build_view(shape)))


async def test_mixed_traffic_stays_within_the_cap(client, registry):
    registry.hold_requests()
    requests = asyncio.gather(
        *(tap(client, create_lot(x=200 * index)) for index in range(10)),
        *(start_outlines(client, create_lot(0, 1000 * row, 800, 800)) for row in (1, 2)),
    )
    await wait_until(lambda: registry.open_request_count >= 3 * LAYER_COUNT)
    registry.release_requests()

    assert {response.status_code for response in await requests} == {200}
    assert registry.peak_request_count == 3 * LAYER_COUNT


async def test_lookup_does_not_wait_for_a_cell_queued_by_outlines(client, registry):
    row = registry.add(create_lot())
    stalled_lot = create_lot(x=5010)
    registry.hold_requests(lambda _layer, row_filter: row_filter.area.intersects(stalled_lot))
    stalled_outlines = start_outlines(client, stalled_lot)
    await wait_until(lambda: registry.open_request_count == LAYER_COUNT)
    queued_outlines = start_outlines(client, row.geometry)
    await client.get("/me")

    assert get_parcel(await tap(client, row.geometry))["designation"] == row.designation

    registry.release_requests()
    await asyncio.gather(stalled_outlines, queued_outlines)


async def test_typos_waiting_on_scans_do_not_block_a_lookup(client, registry):
    row = registry.add(create_lot())
    registry.hold_requests(
        lambda layer, row_filter: layer == RegistryLayer.APPROVED and row_filter.area is None
    )
    typos = asyncio.gather(*(search(client, f"40123456789{digit}") for digit in range(5)))
    await wait_until(lambda: len(registry.filters) == (5 + 1) * LAYER_COUNT)

    assert get_parcel(await search(client, row.designation))["designation"] == row.designation

    registry.release_requests()
    await typos


async def test_waiting_lookups_hold_no_database_connection(client, registry):
    registry.hold_requests()
    lookups = asyncio.gather(*(tap(client, create_lot(x=200 * index)) for index in range(10)))
    await wait_until(lambda: registry.open_request_count == 2 * LAYER_COUNT)

    assert (await client.get("/me")).status_code == 200

    registry.release_requests()
    await lookups


async def test_queued_lookups_time_out_and_leave_no_request_open(
    start_app, settings, user, registry
):
    app = await start_app(settings.model_copy(update={"registry_timeout_seconds": 0.3}))
    client = create_client(app, user)
    registry.hold_requests()

    responses = await asyncio.gather(*(tap(client, create_lot(x=200 * i)) for i in range(10)))

    assert {get_error(response) for response in responses} == {(504, "source_timeout")}
    await wait_until(lambda: registry.open_request_count == 0)

"""Runs the production commands against the stand-in sources, and kills them mid-request."""

import asyncio
import json

import httpx
import pytest

from dev.source_server.samples import SAMPLE_PARCELS
from dev.source_server.state import Behavior
from lindero.models.zones import ZonePiece
from tests.helpers import source_server
from tests.helpers.databases import count_rows
from tests.helpers.fake_registry import tap
from tests.helpers.processes import (
    build_environment,
    run_cli,
    start_api_process,
    start_worker,
    wait_for_log,
)
from tests.helpers.waiting import wait_until

settings = source_server.settings
sources = source_server.sources

LOT = SAMPLE_PARCELS["protected"].geometry


@pytest.fixture
def environment(settings, database):
    zone_layers = [layer.model_dump(mode="json") for layer in settings.zone_layers]
    return build_environment(settings) | {"LINDERO_ZONE_LAYERS": json.dumps(zone_layers)}


async def test_lookup_retried_after_a_killed_api_counts_once(environment, sources, client, user):
    sources.behavior = Behavior(faults={"registry": "timeout"})
    async with start_api_process(environment) as (process, process_client):
        process_client.headers = user.headers
        lookup = asyncio.create_task(tap(process_client, LOT))
        await wait_until(lambda: sources.request_counts["registry"])
        process.kill()
        with pytest.raises(httpx.TransportError):
            await lookup
        await process.wait()
    sources.reset()

    response = await tap(client, LOT)

    assert (response.json()["status"], response.json()["quota"]["usedCount"]) == ("found", 1)


async def test_next_worker_finishes_the_refresh_of_a_killed_one(environment, sources, client):
    sources.behavior = Behavior(faults={"buffer": "timeout"})
    async with start_worker(environment) as worker:
        await wait_until(lambda: sources.request_counts["buffer"])
        worker.kill()
        await worker.wait()
    sources.reset()

    async with start_worker(environment) as worker:
        await wait_for_log(worker, '"flood"')

    risk = (await tap(client, LOT)).json()["risk"]
    assert risk["checkedZoneTypes"] == ["protected", "buffer", "flood"]


async def test_sync_zones_loads_the_layers_without_a_worker(environment, database):
    result = await run_cli(environment, "sync-zones")

    assert result.returncode == 0
    assert await count_rows(database, ZonePiece) > 0


async def test_sync_zones_exits_with_1_when_a_layer_fails(environment, sources):
    sources.behavior = Behavior(faults={"flood": "error_body"})

    result = await run_cli(environment, "sync-zones")

    assert result.returncode == 1
    assert b"1 of 3 zone layers failed" in result.stderr

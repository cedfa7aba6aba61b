import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from shapely import Polygon, affinity
from sqlalchemy import func, select, text

from dev.source_server.samples import SAMPLE_PARCELS
from dev.source_server.state import Behavior
from lindero.clock import get_now
from lindero.models.zones import ZonePiece
from lindero.zones.risk import assess_risk
from lindero.zones.sync import refresh_due_zone_layers, sync_zone_layers
from tests.helpers.databases import count_rows
from tests.helpers.fake_registry import get_parcel, tap
from tests.helpers.waiting import wait_until

LOT = SAMPLE_PARCELS["protected"].geometry


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"zone_max_response_bytes": 2**20})


async def get_protected_area_m2(database, settings):
    risk = await assess_risk(database, settings, LOT)
    return sum(total.affected_m2 for total in risk.totals)


def move_zones(sources):
    sources.zones = [
        replace(z, geometry=affinity.translate(z.geometry, 5000)) for z in sources.zones
    ]


async def test_sync_checks_every_zone_type(database, settings):
    assert await sync_zone_layers(database, settings) == 0

    risk = await assess_risk(database, settings, LOT)
    assert risk.checked_zone_types == ["protected", "buffer", "flood"]


async def test_sync_replaces_the_previous_copy(database, settings, sources):
    await sync_zone_layers(database, settings)
    move_zones(sources)

    await sync_zone_layers(database, settings)

    assert await get_protected_area_m2(database, settings) == 0


@pytest.mark.parametrize(
    "fault", ["error_body", "http_error", "truncated", "malformed", "oversized"]
)
async def test_failed_download_keeps_the_previous_copy(database, settings, sources, fault):
    await sync_zone_layers(database, settings)
    sources.behavior = Behavior(faults={"protected": fault})

    assert await sync_zone_layers(database, settings) == 1
    assert await get_protected_area_m2(database, settings) == 250


async def test_stalled_download_fails_the_layer(database, settings, sources):
    sources.behavior = Behavior(faults={"zones": "timeout"})
    settings = settings.model_copy(update={"zone_timeout_seconds": 0.05})

    assert await sync_zone_layers(database, settings) == 3


async def test_empty_download_keeps_the_previous_copy(database, settings, sources):
    await sync_zone_layers(database, settings)
    sources.zones = []

    assert await sync_zone_layers(database, settings) == 3
    assert await get_protected_area_m2(database, settings) == 250


async def test_zone_that_loses_its_geometry_keeps_the_previous_copy(database, settings, sources):
    await sync_zone_layers(database, settings)
    sources.zones[0] = replace(sources.zones[0], geometry=Polygon())

    assert await sync_zone_layers(database, settings) == 1
    assert await get_protected_area_m2(database, settings) == 250


async def test_feature_that_never_had_geometry_does_not_fail_the_layer(database, settings, sources):
    sources.zones.append(replace(sources.zones[0], geometry=Polygon()))
    await sync_zone_layers(database, settings)

    assert await sync_zone_layers(database, settings) == 0


async def test_refresh_killed_during_the_swap_keeps_the_previous_copy(database, settings, sources):
    await sync_zone_layers(database, settings)
    move_zones(sources)
    async with database.begin() as session:
        # The swap reaches this table after it has replaced the exact pieces.
        await session.execute(text("LOCK zone_overview_pieces"))
        sync = asyncio.create_task(sync_zone_layers(database, settings))
        select_waiter = text(
            "SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        await wait_until(lambda: session.scalar(select_waiter))
        await session.execute(
            select(func.pg_terminate_backend(await session.scalar(select_waiter)))
        )
        await asyncio.gather(sync, return_exceptions=True)

    assert await get_protected_area_m2(database, settings) == 250


async def test_concurrent_syncs_store_one_copy(database, settings):
    await sync_zone_layers(database, settings)
    expected_count = await count_rows(database, ZonePiece)

    await asyncio.gather(*(sync_zone_layers(database, settings) for _ in range(3)))

    assert await count_rows(database, ZonePiece) == expected_count


@pytest.mark.parametrize(("age_hours", "expected_area_m2"), [(23, 250), (25, 0)])
async def test_worker_refreshes_a_layer_daily(
    database, settings, sources, age_hours, expected_area_m2
):
    await refresh_due_zone_layers(database, settings)
    move_zones(sources)

    with time_machine.travel(get_now() + timedelta(hours=age_hours)):
        await refresh_due_zone_layers(database, settings)

    assert await get_protected_area_m2(database, settings) == expected_area_m2


@pytest.mark.parametrize(("age_days", "is_kept"), [(2, True), (9, False)])
async def test_worker_deletes_a_removed_layer_after_a_week(database, settings, age_days, is_kept):
    await sync_zone_layers(database, settings)

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        await refresh_due_zone_layers(database, settings.model_copy(update={"zone_layers": ()}))

    assert bool(await count_rows(database, ZonePiece)) is is_kept


async def test_worker_waits_before_retrying_a_failed_layer(database, settings, sources):
    sources.behavior = Behavior(faults={"zones": "http_error"})
    await refresh_due_zone_layers(database, settings)
    sources.behavior = Behavior()

    await refresh_due_zone_layers(database, settings)

    assert await assess_risk(database, settings, LOT) is None


async def test_risk_retry_makes_the_worker_load_missing_layers(client, database, settings, sources):
    sources.behavior = Behavior(faults={"zones": "http_error"})
    await refresh_due_zone_layers(database, settings)
    sources.behavior = Behavior()
    risk_path = f"/parcels/{get_parcel(await tap(client, LOT))['id']}/risk"

    assert (await client.post(risk_path)).json() == {"risk": None}
    await refresh_due_zone_layers(database, settings)

    assert (await client.post(risk_path)).json()["risk"]["totals"][0]["affectedPct"] == 25

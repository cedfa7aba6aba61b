import asyncio
from datetime import timedelta

import pytest
import time_machine
from shapely.geometry import Point, Polygon

from dev.source_server.parcel import RegistryLayer
from lindero.clock import get_now
from lindero.geometry.projection import convert_to_utm
from lindero.parcels.cache import delete_expired_entries
from lindero.sources.settings import DEFAULT_REGISTRY_LAYERS
from tests.helpers.clients import create_client, get_error
from tests.helpers.fake_registry import (
    create_lot,
    create_point,
    get_parcel,
    list_parcels,
    search,
    tap,
)

LAYER_COUNT = len(DEFAULT_REGISTRY_LAYERS)
OPEN_SEA = Point(convert_to_utm(lat=18.0, lon=-69.5))
# About 200 m off the Santo Domingo seafront.
COASTAL_WATER = Point(convert_to_utm(lat=18.4565, lon=-69.9005))


def get_status(response):
    return response.json()["status"]


async def test_point_without_a_parcel_is_not_found(client, registry):
    assert get_status(await tap(client, create_lot())) == "not_found"


async def test_open_sea_is_outside_without_a_registry_request(client, registry):
    assert get_status(await tap(client, OPEN_SEA)) == "outside"
    assert registry.filters == []


async def test_point_beyond_the_utm_zone_is_outside(client):
    body = {"method": "coords", "input": "", "lat": 0, "lon": 21}

    assert get_status(await client.post("/parcels/lookup", json=body)) == "outside"


async def test_coastal_water_without_a_parcel_is_outside(client, registry):
    assert get_status(await tap(client, COASTAL_WATER)) == "outside"


async def test_parcel_beyond_the_coastline_is_found(client, registry):
    registry.add(COASTAL_WATER.buffer(10))

    assert get_status(await tap(client, COASTAL_WATER)) == "found"


async def test_point_in_a_hole_is_not_in_the_parcel(client, registry):
    hole = create_lot(15, 15, 5, 5)
    registry.add(create_lot().difference(hole))

    assert get_status(await tap(client, hole)) == "not_found"


async def test_point_in_a_self_intersecting_ring_is_found(client, registry):
    corners = [create_point(*xy) for xy in [(10, 10), (30, 30), (30, 10), (10, 30)]]
    registry.add(Polygon(corners), Posicional="315000000220")

    assert get_parcel(await tap(client, create_point(12, 20)))["computedAreaM2"] == 200


async def test_degenerate_neighbor_does_not_fail_the_lookup(client, registry):
    registry.add(create_lot())
    registry.add(Polygon([create_point(x, x) for x in (0, 50, 100)]), Posicional="315000000220")

    assert len(list_parcels(await tap(client, create_lot()))) == 1


@pytest.mark.parametrize("xy", [(0, 0), (-0.01, 0.01), (0.01, -0.01), (-0.01, -0.01)])
async def test_parcel_across_a_cell_corner_is_found_from_each_cell(client, registry, xy):
    row = registry.add(create_lot(-10, -10))

    assert get_parcel(await tap(client, create_point(*xy)))["designation"] == row.designation


async def test_matches_are_ordered_by_status_then_area(client, registry):
    annulled = registry.add(create_lot(width_m=20), RegistryLayer.ANNULLED)
    larger = registry.add(create_lot(width_m=60))
    smaller = registry.add(create_lot(width_m=40), RegistryLayer.APPROVED_BEFORE_2017)

    parcels = list_parcels(await tap(client, create_lot()))

    assert [parcel["designation"] for parcel in parcels] == [
        row.designation for row in (smaller, larger, annulled)
    ]


async def test_cached_cell_answers_other_points_without_a_request(client, registry):
    registry.add(create_lot())
    neighbor = registry.add(create_lot(x=50))
    await tap(client, create_lot())

    assert get_parcel(await tap(client, neighbor.geometry))["designation"] == neighbor.designation
    assert get_status(await tap(client, create_lot(x=100))) == "not_found"
    assert len(registry.filters) == LAYER_COUNT


async def test_cached_parcel_keeps_the_time_of_the_registry_request(client, registry):
    registry.add(create_lot())

    first, second = [get_parcel(await tap(client, create_lot())) for _ in range(2)]

    assert second["fetchedAt"] == first["fetchedAt"]


async def test_cell_is_fetched_again_after_a_day(client, registry):
    await tap(client, create_lot())
    registry.add(create_lot())

    with time_machine.travel(get_now() + timedelta(hours=25)):
        assert get_status(await tap(client, create_lot())) == "found"


@pytest.mark.parametrize(("age_hours", "expected_fetch_count"), [(23, 1), (25, 2)])
async def test_cleanup_removes_only_expired_cells(
    client, database, registry, age_hours, expected_fetch_count
):
    await tap(client, create_lot())
    with time_machine.travel(get_now() + timedelta(hours=age_hours)):
        await delete_expired_entries(database)

    await tap(client, create_lot())

    assert len(registry.filters) == expected_fetch_count * LAYER_COUNT


async def test_cell_cached_with_other_layers_is_not_used(start_app, settings, user, registry):
    registry.add(create_lot(), RegistryLayer.ANNULLED)
    old_settings = settings.model_copy(update={"registry_layers": DEFAULT_REGISTRY_LAYERS[:1]})
    await tap(create_client(await start_app(old_settings), user), create_lot())

    response = await tap(create_client(await start_app(settings), user), create_lot())

    assert get_parcel(response)["status"] == "annulled"


async def test_stale_cell_does_not_turn_a_corrected_parcel_into_two(client, registry):
    row = registry.add(create_lot())
    await tap(client, create_point(100, 100))
    row.geometry = create_lot(x=13)
    expected_parcel = get_parcel(await search(client, row.designation))

    [parcel] = list_parcels(await tap(client, row.geometry))

    assert (parcel["id"], parcel["rings"]) == (expected_parcel["id"], expected_parcel["rings"])


async def test_concurrent_misses_share_one_fetch(client, registry):
    await asyncio.gather(*(tap(client, create_lot(x=x)) for x in range(20)))

    assert len(registry.filters) == LAYER_COUNT


async def test_parcel_cut_by_a_silent_server_limit_is_found(client, registry):
    registry.server_limit = 50
    *_, last = [registry.add(create_lot(5 + 3 * index, 10, 2, 2)) for index in range(60)]

    assert get_parcel(await tap(client, last.geometry))["designation"] == last.designation


async def test_cell_with_exactly_a_round_count_is_cached_as_complete(client, registry):
    first, *_ = [registry.add(create_lot(5 + 3 * index, 10, 2, 2)) for index in range(50)]
    await tap(client, first.geometry)
    registry.filters.clear()

    await tap(client, first.geometry)

    assert registry.filters == []


class TestTruncation:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"registry_max_feature_count": 3})

    async def test_parcel_cut_from_a_cell_is_found_by_its_point(self, client, registry):
        *_, last = [registry.add(create_lot(x=x)) for x in range(10, 160, 30)]

        assert get_parcel(await tap(client, last.geometry))["designation"] == last.designation

    async def test_truncated_point_search_is_an_error(self, client, registry):
        for width_m in range(20, 120, 20):
            registry.add(create_lot(width_m=width_m))

        assert get_error(await tap(client, create_lot())) == (502, "source_unavailable")

import pytest
from shapely.geometry import Polygon, box

from dev.source_server.parcel import RegistryLayer
from lindero.parcels.surroundings import MAX_NEIGHBOR_COUNT
from tests.helpers.fake_registry import create_lot, get_parcel, tap
from tests.helpers.zones import add_zone_layers, store_zones


@pytest.fixture
def settings(settings):
    return add_zone_layers(settings, "flood")


async def fetch_surroundings(client, registry, lot):
    parcel = get_parcel(await tap(client, registry.add(lot).geometry))
    registry.filters.clear()
    return (await client.get(f"/parcels/{parcel['id']}/surroundings")).json()


def list_areas_m2(polygons):
    return [Polygon(exterior, holes).area for exterior, *holes in polygons]


async def test_neighbor_across_cells_is_listed_once_without_the_parcel(client, registry):
    registry.add(create_lot(x=-30, width_m=40))

    surroundings = await fetch_surroundings(client, registry, create_lot())

    assert list_areas_m2(surroundings["neighbors"]) == [1200]
    assert surroundings["hasAllNeighbors"]


async def test_annulled_parcel_is_not_a_neighbor(client, registry):
    row = registry.add(create_lot(x=30))
    registry.add(row.geometry, RegistryLayer.ANNULLED)

    assert (await fetch_surroundings(client, registry, create_lot()))["neighbors"] == []


async def test_neighbor_is_clipped_to_the_bounds(client, registry):
    registry.add(create_lot(x=30, width_m=5000))

    surroundings = await fetch_surroundings(client, registry, create_lot())

    assert list_areas_m2(surroundings["neighbors"]) == [90 * 30]


async def test_zone_is_one_polygon_clipped_to_the_bounds(client, database, settings, registry):
    await store_zones(database, settings, 0, ("Yuna", create_lot().buffer(3000, quad_segs=500)))

    surroundings = await fetch_surroundings(client, registry, create_lot())

    [zone] = surroundings["zones"]
    assert list_areas_m2(zone["polygons"]) == [box(*surroundings["bounds"].values()).area]


@pytest.mark.parametrize(("side_m", "max_search_count"), [(133, 9), (700, 1), (2100, 0)])
async def test_registry_requests_are_bounded(client, settings, registry, side_m, max_search_count):
    await fetch_surroundings(client, registry, create_lot(width_m=side_m, height_m=side_m))

    assert len(registry.filters) <= max_search_count * len(settings.registry_layers)


async def test_neighbors_past_the_limit_are_reported_as_missing(client, registry):
    for index in range(MAX_NEIGHBOR_COUNT + 1):
        registry.add(create_lot(400 + index % 25 * 5, index // 25 * 5, 4, 4))

    surroundings = await fetch_surroundings(client, registry, create_lot(0, 0, 300, 300))

    assert len(surroundings["neighbors"]) == MAX_NEIGHBOR_COUNT
    assert not surroundings["hasAllNeighbors"]

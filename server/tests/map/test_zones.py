import pytest
import shapely

from lindero.zones.drawing import MAX_VERTEX_COUNT
from tests.helpers.fake_registry import build_view, create_lot, create_point
from tests.helpers.zones import add_zone_layers, store_zones

PARK = create_point(0, 0).buffer(10_000, quad_segs=1000)
WORLD = {"west": -180, "south": -90, "east": 180, "north": 90}


@pytest.fixture
def settings(settings):
    return add_zone_layers(settings, "protected")


async def fetch_zones(client, view):
    return (await client.get("/map/zones", params=view)).json()


@pytest.mark.parametrize(
    "view", [WORLD, *(build_view(create_point(10_000, 0).buffer(m)) for m in (100, 20_000))]
)
async def test_zone_is_one_seamless_simplified_polygon(client, database, settings, view):
    await store_zones(database, settings, 0, ("Parque", PARK))

    [zone] = (await fetch_zones(client, view))["zones"]

    [[exterior]] = zone["polygons"]
    assert 4 <= len(exterior) < 100


async def test_many_zones_stay_within_the_vertex_limit(client, database, settings):
    ponds = [create_point(i % 40 * 50, i // 40 * 50).buffer(20) for i in range(1600)]
    await store_zones(database, settings, 0, (None, shapely.MultiPolygon(ponds)))

    [zone] = (await fetch_zones(client, build_view(create_lot(0, 0, 2000, 2000))))["zones"]

    assert sum(len(rings[0]) for rings in zone["polygons"]) <= MAX_VERTEX_COUNT


async def test_view_abroad_has_no_zones_and_names_the_checked_types(client, database, settings):
    await store_zones(database, settings, 0, ("Parque", PARK))

    body = await fetch_zones(client, {"west": 20, "south": 0, "east": 22, "north": 1})

    assert (body["zones"], body["checkedZoneTypes"]) == ([], ["protected"])

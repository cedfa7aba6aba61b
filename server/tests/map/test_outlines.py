import pytest

from lindero.geometry.projection import convert_to_utm
from lindero.map.outlines import MAX_OUTLINE_COUNT
from tests.helpers.clients import create_client, get_error
from tests.helpers.fake_registry import build_view, create_lot, get_parcel, tap

VIEW = create_lot(-150, -150, 300, 300)


async def fetch_outlines(client, view=VIEW):
    return await client.get("/map/outlines", params=build_view(view))


async def test_outline_is_geometry_rounded_to_half_a_meter(client, registry):
    registry.add(create_lot(10.2, 10.4, 20, 30))

    [outline] = (await fetch_outlines(client)).json()["outlines"]

    assert set(outline) == {"key", "rings"}
    corner = min(convert_to_utm(lat=lat, lon=lon) for lon, lat in outline["rings"][0])
    assert corner.easting == pytest.approx(create_lot().bounds[0], abs=0.06)


async def test_parcel_across_cells_has_one_outline(client, registry):
    registry.add(create_lot(-10, -10))

    assert len((await fetch_outlines(client)).json()["outlines"]) == 1


async def test_outline_key_is_the_same_in_another_view(client, registry):
    registry.add(create_lot())

    first, second = [(await fetch_outlines(client, view)).json() for view in (VIEW, create_lot())]

    assert first["outlines"][0]["key"] == second["outlines"][0]["key"]


async def test_outlines_use_no_quota_and_warm_the_lookup_cache(client, registry):
    registry.add(create_lot())
    await fetch_outlines(client)
    registry.filters.clear()

    response = await tap(client, create_lot())

    assert get_parcel(response)
    assert (registry.filters, response.json()["quota"]["usedCount"]) == ([], 1)


async def test_outlines_past_the_limit_are_reported_as_incomplete(client, registry):
    for index in range(MAX_OUTLINE_COUNT + 1):
        registry.add(create_lot(index % 40 * 5 - 100, index // 40 * 5 - 100, 4, 4))

    body = (await fetch_outlines(client)).json()

    assert (len(body["outlines"]), body["isComplete"]) == (MAX_OUTLINE_COUNT, False)


async def test_truncated_cell_is_reported_as_incomplete(start_app, settings, user, registry):
    app = await start_app(settings.model_copy(update={"registry_max_feature_count": 2}))
    for x in (10, 40, 70):
        registry.add(create_lot(x=x))

    assert not (await fetch_outlines(create_client(app, user))).json()["isComplete"]


@pytest.mark.parametrize("view", [create_lot(100_000, -110_000), create_lot(900_000, 900_000)])
async def test_view_away_from_land_makes_no_registry_request(client, registry, view):
    assert (await fetch_outlines(client, view)).json()["outlines"] == []
    assert registry.filters == []


@pytest.mark.parametrize(
    "view",
    [
        build_view(create_lot(width_m=1100)),
        {"west": -180, "south": -90, "east": 180, "north": 90},
        {"west": -70, "south": 19, "east": -70.001, "north": 19.001},
        {"west": "nan", "south": 19, "east": -70, "north": 19.001},
    ],
)
async def test_invalid_or_large_view_is_rejected(client, view):
    assert get_error(await client.get("/map/outlines", params=view)) == (422, "invalid_request")

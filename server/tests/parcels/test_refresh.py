import pytest
from shapely import affinity

from dev.source_server.parcel import RegistryLayer
from tests.helpers.clients import create_client, get_error
from tests.helpers.fake_registry import create_lot, create_point, get_parcel, search, tap


@pytest.fixture
def row(registry):
    """A lot across two cells."""
    return registry.add(create_lot(x=-5))


@pytest.fixture
async def parcel_path(client, row):
    return f"/parcels/{get_parcel(await tap(client, row.geometry))['id']}"


async def test_refresh_reports_an_annulment_despite_the_cache(client, row, parcel_path):
    row.layer = RegistryLayer.ANNULLED

    assert get_parcel(await client.get(parcel_path))["status"] == "annulled"


@pytest.mark.parametrize("shift_m", [2, 100, 30_000])
async def test_refresh_follows_a_moved_boundary(client, row, parcel_path, shift_m):
    row.geometry = affinity.translate(row.geometry, shift_m)

    vertex = get_parcel(await client.get(parcel_path))["rings"][0]["vertices"][0]

    assert vertex["easting"] == row.geometry.bounds[0]


async def test_refresh_reports_a_removed_parcel_as_gone(client, registry, parcel_path):
    registry.rows.clear()

    assert (await client.get(parcel_path)).json() == {
        "status": "gone",
        "parcel": None,
        "risk": None,
        "otherMatches": [],
    }


async def test_replacement_parcel_is_another_match_and_not_the_parcel(client, row, parcel_path):
    row.attributes["Expediente"] = "2"

    body = (await client.get(parcel_path)).json()

    assert (body["status"], body["otherMatches"][0]["parcel"]["caseNumber"]) == ("gone", "2")


async def test_refresh_keeps_the_overlap_at_the_tapped_point(client, registry):
    registry.add(create_lot())
    larger = registry.add(create_lot(x=28, width_m=40))
    parcel = get_parcel(await tap(client, create_point(29, 20)))

    [other_match] = (await client.get(f"/parcels/{parcel['id']}")).json()["otherMatches"]

    assert other_match["parcel"]["designation"] == larger.designation


async def test_later_lookups_are_not_older_than_the_refresh(client, registry, row, parcel_path):
    other_cell_point = create_point(-2, 20)
    await tap(client, other_cell_point)
    await search(client, row.designation)
    registry.rows.clear()

    await client.get(parcel_path)

    assert get_parcel(await tap(client, row.geometry)) is None
    assert get_parcel(await tap(client, other_cell_point)) is None
    assert get_parcel(await search(client, row.designation)) is None


async def test_refresh_leaves_the_tapped_cell_cached(client, registry, row, parcel_path):
    await client.get(parcel_path)
    registry.filters.clear()

    await tap(client, row.geometry)

    assert registry.filters == []


async def test_refresh_finds_the_parcel_among_others_with_its_attributes(client, registry, row):
    second = registry.add(create_lot(x=400, width_m=40), **row.attributes)
    await tap(client, row.geometry)
    parcel = get_parcel(await tap(client, second.geometry))

    assert get_parcel(await client.get(f"/parcels/{parcel['id']}"))["computedAreaM2"] == 1200


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/risk"), ("GET", "/surroundings")]
)
async def test_parcel_of_another_user_is_not_found(app, create_user, parcel_path, method, suffix):
    other_client = create_client(app, await create_user())

    assert get_error(await other_client.request(method, parcel_path + suffix)) == (404, "not_found")

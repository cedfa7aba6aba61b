import asyncio

import pytest
from shapely import affinity
from sqlalchemy import delete

from dev.source_server.parcel import RegistryLayer
from lindero.models.parcels import ParcelIdentity
from tests.helpers.fake_registry import (
    create_lot,
    create_point,
    get_parcel,
    list_parcels,
    search,
    tap,
)


@pytest.fixture
def settings(settings):
    """Without a cache, every lookup sees the Registry's current rows."""
    return settings.model_copy(update={"registry_cache_ttl_seconds": 0})


async def get_id(client, row):
    return get_parcel(await tap(client, row.geometry))["id"]


async def test_point_and_designation_give_the_same_id(client, registry):
    row = registry.add(create_lot())

    assert await get_id(client, row) == get_parcel(await search(client, row.designation))["id"]


async def test_id_does_not_depend_on_stored_state(client, database, registry):
    row = registry.add(create_lot())
    expected_id = await get_id(client, row)
    async with database.begin() as session:
        await session.execute(delete(ParcelIdentity))

    assert await get_id(client, row) == expected_id


@pytest.mark.parametrize("shift_m", [0.2, 3, 5000])
async def test_id_survives_a_corrected_boundary(client, registry, shift_m):
    row = registry.add(create_lot())
    expected_id = await get_id(client, row)

    row.geometry = affinity.translate(row.geometry, shift_m)

    assert await get_id(client, row) == expected_id


@pytest.mark.parametrize("designation", ["315000000220", None])
async def test_id_survives_an_annulment_with_another_winding(client, registry, designation):
    row = registry.add(create_lot(), Posicional=designation)
    expected_id = await get_id(client, row)

    row.layer, row.geometry = RegistryLayer.ANNULLED, row.geometry.reverse()

    assert await get_id(client, row) == expected_id


async def test_parcels_of_one_case_without_designations_have_distinct_ids(client, registry):
    first, second = [registry.add(create_lot(x=x), Posicional=None) for x in (10, 50)]

    assert await get_id(client, first) != await get_id(client, second)


async def test_parcel_in_two_approved_layers_is_one_match(client, registry):
    row = registry.add(create_lot())
    registry.add(create_lot(x=10.01), RegistryLayer.APPROVED_BEFORE_2017, **row.attributes)

    assert len(list_parcels(await tap(client, row.geometry))) == 1


@pytest.mark.parametrize("shift_m", [0, 15, 60, 300])
async def test_approved_and_annulled_id_is_annulled(client, registry, shift_m):
    row = registry.add(create_lot())
    registry.add(create_lot(x=10 + shift_m), RegistryLayer.ANNULLED, **row.attributes)

    [parcel] = list_parcels(await tap(client, create_point(12, 12)))

    assert parcel["status"] == "annulled"


async def test_point_in_only_the_annulled_boundary_gets_that_boundary(client, registry):
    row = registry.add(create_lot())
    annulled = registry.add(create_lot(x=60, width_m=40), RegistryLayer.ANNULLED, **row.attributes)

    assert get_parcel(await tap(client, annulled.geometry))["computedAreaM2"] == 1200


async def test_distant_annulment_seen_once_applies_to_later_taps(client, registry):
    row = registry.add(create_lot())
    registry.add(create_lot(x=20_000), RegistryLayer.ANNULLED, **row.attributes)
    await search(client, row.designation)

    assert get_parcel(await tap(client, row.geometry))["status"] == "annulled"


async def test_redrawn_annulment_without_a_designation_annuls_the_parcel(client, registry):
    row = registry.add(create_lot(), Posicional=None)
    registry.add(create_lot(x=10.02), RegistryLayer.ANNULLED, Posicional=None)

    [parcel] = list_parcels(await tap(client, row.geometry))

    assert parcel["status"] == "annulled"


@pytest.mark.parametrize(
    ("shift_m", "expected_statuses"), [(3, ["annulled"]), (100, ["approved", "annulled"])]
)
async def test_without_a_case_number_only_an_overlap_annuls(
    client, registry, shift_m, expected_statuses
):
    row = registry.add(create_lot(), Expediente=None)
    registry.add(create_lot(x=10 + shift_m), RegistryLayer.ANNULLED, **row.attributes)

    parcels = list_parcels(await search(client, row.designation))

    assert [parcel["status"] for parcel in parcels] == expected_statuses


async def test_without_a_case_number_a_distant_parcel_is_not_a_move(client, registry):
    row = registry.add(create_lot(), Expediente=None)
    registry.add(create_lot(x=5800), **row.attributes)
    parcel_id = await get_id(client, row)

    registry.rows.remove(row)

    assert (await client.get(f"/parcels/{parcel_id}")).json()["status"] == "gone"


async def test_withdrawn_annulment_is_not_remembered(client, registry):
    row = registry.add(create_lot(), RegistryLayer.ANNULLED)
    await tap(client, row.geometry)

    row.layer = RegistryLayer.APPROVED

    assert get_parcel(await tap(client, row.geometry))["status"] == "approved"


@pytest.mark.parametrize("distance_m", [20, 400], ids=["same cell", "other cell"])
class TestSameDesignationAndCaseNumber:
    @pytest.fixture
    def rows(self, registry, distance_m):
        first = registry.add(create_lot())
        return first, registry.add(create_lot(x=10 + distance_m), **first.attributes)

    async def test_ids_are_distinct_and_the_same_by_every_method(self, client, rows):
        tapped_ids = {await get_id(client, row) for row in reversed(rows)}

        parcels = list_parcels(await search(client, rows[0].designation))

        assert len(tapped_ids) == 2
        assert {parcel["id"] for parcel in parcels} == tapped_ids

    async def test_concurrent_first_lookups_get_distinct_ids(self, client, rows):
        first_id, second_id = await asyncio.gather(*(get_id(client, row) for row in rows))

        assert first_id != second_id

    async def test_id_survives_removal_of_the_other_parcel(self, client, registry, rows):
        _, expected_id = [await get_id(client, row) for row in rows]

        registry.rows.remove(rows[0])

        assert await get_id(client, rows[1]) == expected_id

    @pytest.mark.parametrize("annulled_index", [0, 1])
    async def test_annulment_of_one_leaves_the_other_approved(self, client, rows, annulled_index):
        for row in rows:
            await tap(client, row.geometry)

        rows[annulled_index].layer = RegistryLayer.ANNULLED

        statuses = [get_parcel(await tap(client, row.geometry))["status"] for row in rows]
        assert (statuses[annulled_index], statuses[1 - annulled_index]) == ("annulled", "approved")

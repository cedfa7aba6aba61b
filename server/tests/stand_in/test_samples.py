import pytest

from dev.source_server.samples import SAMPLE_PARCELS
from lindero.zones.sync import sync_zone_layers
from tests.helpers.fake_registry import get_parcel, list_parcels, search, tap


async def tap_sample(client, name):
    return await tap(client, SAMPLE_PARCELS[name].geometry)


async def test_lookup_returns_every_published_field(client):
    parcel = get_parcel(await tap_sample(client, "protected"))

    expected_fields = {
        "status": "approved",
        "designation": "401234567890",
        "parcelNumber": "110-REF-7",
        "districtCode": "3",
        "caseNumber": "663201804417",
        "operationType": "DESLINDE",
        "officialAreaM2": 1000,
        "computedAreaM2": 1000,
        "province": "DISTRITO NACIONAL",
        "registrationDate": "2018-06-15",
        "operationDate": "2018-03-02",
        "legalLayer": "law_108_05",
        "directorate": "Central",
        "isDirectorateDerived": True,
    }
    assert {name: parcel[name] for name in expected_fields} == expected_fields


async def test_lookup_reports_a_quarter_of_the_sample_as_protected(client, database, settings):
    await sync_zone_layers(database, settings)

    risk = (await tap_sample(client, "protected")).json()["risk"]

    assert risk["totals"] == [{"zoneType": "protected", "affectedM2": 250, "affectedPct": 25}]


async def test_designation_that_decodes_to_the_sea_is_found(client):
    assert get_parcel(await search(client, "401234567890"))["officialAreaM2"] == 1000


async def test_law_1542_parcel_has_no_designation(client):
    parcel = get_parcel(await tap_sample(client, "law_1542"))

    assert (parcel["designation"], parcel["status"], parcel["legalLayer"]) == (
        None,
        "historical",
        "law_1542",
    )


async def test_official_area_of_zero_is_null(client):
    assert get_parcel(await tap_sample(client, "zero_area"))["officialAreaM2"] is None


async def test_overlapping_parcels_are_listed_smallest_first(client):
    smaller, larger = list_parcels(await tap_sample(client, "overlapping"))

    assert smaller["computedAreaM2"] < larger["computedAreaM2"]


@pytest.mark.parametrize("name", SAMPLE_PARCELS)
async def test_sample_refreshes_to_the_same_parcel(client, name):
    parcel = get_parcel(await tap_sample(client, name))

    refreshed_parcel = get_parcel(await client.get(f"/parcels/{parcel['id']}"))

    assert refreshed_parcel | {"fetchedAt": None} == parcel | {"fetchedAt": None}

from datetime import timedelta

import pytest
import time_machine

from dev.source_server.parcel import RegistryLayer
from lindero.clock import get_now
from tests.helpers.clients import get_error
from tests.helpers.fake_registry import create_lot, get_parcel, list_parcels, search

# Decodes to the sea, far from every lot of these tests.
UNRELATED_DESIGNATION = "401234567890"


async def test_correct_hint_scans_only_the_annulled_layer(client, registry):
    row = registry.add(create_lot())

    assert get_parcel(await search(client, row.designation))["designation"] == row.designation
    assert [row_filter.area for row_filter in registry.filters].count(None) == 1


async def test_wrong_hint_falls_back_to_a_scan(client, registry):
    registry.add(create_lot(), Posicional=UNRELATED_DESIGNATION)

    assert get_parcel(await search(client, UNRELATED_DESIGNATION))["computedAreaM2"] == 600


async def test_annulment_far_from_the_hint_annuls_the_parcel(client, registry):
    row = registry.add(create_lot())
    registry.add(create_lot(x=20_000), RegistryLayer.ANNULLED, Posicional=row.designation)

    [parcel] = list_parcels(await search(client, row.designation))

    assert parcel["status"] == "annulled"


async def test_annulment_without_geometry_annuls_the_parcel(client, registry):
    row = registry.add(create_lot())
    registry.add(None, RegistryLayer.ANNULLED, Posicional=row.designation)

    assert get_parcel(await search(client, row.designation))["status"] == "annulled"


async def test_annulled_match_does_not_hide_an_approved_one_elsewhere(client, registry):
    registry.add(create_lot(), RegistryLayer.ANNULLED, Posicional=UNRELATED_DESIGNATION)
    registry.add(create_lot(x=9000), Posicional=UNRELATED_DESIGNATION, Expediente="2")

    parcels = list_parcels(await search(client, UNRELATED_DESIGNATION))

    assert [parcel["status"] for parcel in parcels] == ["approved", "annulled"]


async def test_annulled_match_at_the_hint_does_not_hide_an_approved_one(client, registry):
    annulled = registry.add(create_lot(), RegistryLayer.ANNULLED)
    registry.add(create_lot(x=800), Posicional=annulled.designation, Expediente="2")

    parcels = list_parcels(await search(client, annulled.designation))

    assert [parcel["status"] for parcel in parcels] == ["approved", "annulled"]


async def test_parcels_that_share_a_designation_are_all_listed(client, registry):
    row = registry.add(create_lot())
    registry.add(create_lot(x=50, width_m=40), Posicional=row.designation, Expediente="2")

    parcels = list_parcels(await search(client, row.designation))

    assert [parcel["caseNumber"] for parcel in parcels] == ["6632020001", "2"]


async def test_registered_parcel_without_a_boundary_is_an_error(client, registry):
    registry.add(None, Posicional=UNRELATED_DESIGNATION)

    assert get_error(await search(client, UNRELATED_DESIGNATION)) == (502, "source_unavailable")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(4, "not_found"), (6, "found")])
async def test_miss_is_cached_for_five_minutes(client, registry, age_minutes, expected_status):
    await search(client, UNRELATED_DESIGNATION)
    registry.add(create_lot(), Posicional=UNRELATED_DESIGNATION)

    with time_machine.travel(get_now() + timedelta(minutes=age_minutes)):
        response = await search(client, UNRELATED_DESIGNATION)

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize("designation", ["40123456789", "401234567890\n", "' OR '1'='1'", "٤" * 12])
async def test_invalid_designation_is_rejected(client, designation):
    assert get_error(await search(client, designation)) == (422, "invalid_request")

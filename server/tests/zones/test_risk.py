import pytest
from shapely import affinity

from lindero.zones.risk import assess_risk
from tests.helpers.fake_registry import create_lot, create_point
from tests.helpers.zones import add_zone_layers, store_zones

LOT = create_lot(0, 0, 100, 10)


@pytest.fixture
def settings(settings):
    return add_zone_layers(settings, "protected", "protected", "flood")


def create_strip(x, width_m):
    """Returns a zone that covers `width_m` percent of LOT."""
    return create_lot(x, -50, width_m, 100)


def list_rows(risk):
    return [(row.zone_name, row.affected_m2, row.affected_pct) for row in risk.overlaps]


async def test_risk_is_null_with_no_layer_loaded(database, settings):
    assert await assess_risk(database, settings, LOT) is None


async def test_features_with_one_name_are_unioned_across_layers(database, settings):
    await store_zones(
        database, settings, 0, ("A", create_strip(0, 20)), ("A", create_strip(10, 20))
    )
    await store_zones(database, settings, 1, ("A", create_strip(25, 15)))

    assert list_rows(await assess_risk(database, settings, LOT)) == [("A", 400, 40)]


async def test_type_total_is_the_union_and_not_the_sum(database, settings):
    await store_zones(
        database, settings, 0, ("A", create_strip(0, 60)), (None, create_strip(0, 70))
    )

    risk = await assess_risk(database, settings, LOT)

    assert list_rows(risk) == [(None, 700, 70), ("A", 600, 60)]
    assert [total.affected_pct for total in risk.totals] == [70]


@pytest.mark.parametrize(("width_m", "expected_rows"), [(0.04, []), (0.06, [("A", 0.6, 0.1)])])
async def test_only_overlaps_above_half_a_square_meter_are_listed(
    database, settings, width_m, expected_rows
):
    await store_zones(database, settings, 0, ("A", create_strip(0, width_m)))

    assert list_rows(await assess_risk(database, settings, LOT)) == expected_rows


async def test_zone_that_only_touches_is_not_listed(database, settings):
    await store_zones(database, settings, 0, ("A", create_strip(100, 20)))

    assert (await assess_risk(database, settings, LOT)).totals == []


async def test_parcel_in_a_hole_of_a_zone_has_no_overlap(database, settings):
    await store_zones(database, settings, 0, ("A", LOT.buffer(500).difference(LOT.buffer(5))))

    assert (await assess_risk(database, settings, LOT)).overlaps == []


async def test_seams_between_pieces_do_not_change_the_area(database, settings):
    zone = affinity.rotate(create_point(0, 0).buffer(300, quad_segs=2000), 7)
    parcel = create_lot(-400, -100, 800, 390)
    await store_zones(database, settings, 0, ("A", zone))

    [overlap] = (await assess_risk(database, settings, parcel)).overlaps

    assert overlap.affected_m2 == pytest.approx(parcel.intersection(zone).area, abs=0.005)


async def test_type_is_checked_only_with_all_its_layers_loaded(database, settings):
    for layer_index in (0, 2):
        await store_zones(database, settings, layer_index, ("A", create_strip(500, 10)))

    assert (await assess_risk(database, settings, LOT)).checked_zone_types == ["flood"]


async def test_layer_removed_from_settings_is_neither_checked_nor_listed(database, settings):
    await store_zones(database, settings, 0, ("A", create_strip(500, 10)))
    await store_zones(database, settings, 2, ("B", create_strip(0, 10)))

    risk = await assess_risk(database, add_zone_layers(settings, "protected"), LOT)

    assert (risk.checked_zone_types, risk.overlaps) == (["protected"], [])


async def test_zone_data_date_is_that_of_the_oldest_layer(database, settings):
    await store_zones(database, settings, 0, ("A", create_strip(0, 10)))
    expected_date = (await assess_risk(database, settings, LOT)).zone_data_updated_at

    await store_zones(database, settings, 2, ("B", create_strip(0, 10)))

    assert (await assess_risk(database, settings, LOT)).zone_data_updated_at == expected_date

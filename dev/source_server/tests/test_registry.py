from itertools import combinations

import pytest
from shapely.geometry import Point, box

from dev.source_server.parcel import decode_designation
from dev.source_server.registry import iterate_parcels_near
from dev.source_server.samples import SAMPLE_PARCELS
from dev.source_server.zones import SAMPLE_ZONES

SAMPLE_AREA = box(401_800, 2_041_800, 402_200, 2_042_200)
SANTIAGO_AREA = box(321_400, 2_151_500, 321_800, 2_151_900)
SEA_AREA = box(402_000, 2_000_000, 402_400, 2_000_400)


def list_parcels(area):
    return [parcel for parcel in iterate_parcels_near(area) if parcel.geometry.intersects(area)]


def test_spec_sample_covers_1000_m2_around_its_point():
    geometry = SAMPLE_PARCELS["protected"].geometry
    assert geometry.contains(Point(402_000, 2_042_000))
    assert geometry.area == pytest.approx(1000, abs=1e-4)


def test_spec_sample_overlaps_only_250_m2_of_protected_zone():
    geometry = SAMPLE_PARCELS["protected"].geometry
    overlaps = [
        (zone.zone_type, zone.geometry.intersection(geometry).area)
        for zone in SAMPLE_ZONES
        if zone.geometry.intersects(geometry)
    ]
    assert overlaps == [("protected", pytest.approx(250, abs=1e-4))]


def test_many_vertices_sample_has_500_vertices():
    assert len(set(SAMPLE_PARCELS["many_vertices"].geometry.exterior.coords)) == 500


def test_only_the_overlapping_samples_overlap():
    pairs = [
        (first, second)
        for first, second in combinations(list_parcels(SAMPLE_AREA), 2)
        if first.geometry.intersection(second.geometry).area > 0.5
    ]
    assert pairs == [(SAMPLE_PARCELS["overlapping"], SAMPLE_PARCELS["overlapping_larger"])]


def test_generated_designations_decode_to_a_point_in_their_lot():
    parcels = list_parcels(SANTIAGO_AREA)
    assert len(parcels) > 100
    for parcel in parcels:
        assert parcel.geometry.contains(decode_designation(parcel.attributes["Posicional"]))


def test_generated_lots_take_the_nearest_province():
    provinces = {parcel.attributes["Provincia"] for parcel in list_parcels(SANTIAGO_AREA)}
    assert provinces == {"SANTIAGO"}


def test_sea_has_no_lots():
    assert list_parcels(SEA_AREA) == []

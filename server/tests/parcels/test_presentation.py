import pytest
from hypothesis import assume, given
from hypothesis import strategies as st
from shapely.geometry import MultiPolygon, Point, shape

from lindero.clock import get_now
from lindero.geometry.shapes import list_polygon_coordinates
from lindero.parcels.directorates import derive_directorate
from lindero.parcels.matches import Match
from lindero.parcels.presentation import build_parcel
from lindero.sources.records import ParcelAttributes, RegistryRecord
from tests.helpers.fake_registry import create_lot

HOLED_LOT = create_lot().difference(create_lot(15, 15, 10, 20))
TWO_PART_LOT = MultiPolygon([HOLED_LOT, create_lot(y=100)])


positions = st.tuples(st.integers(400_000, 400_008), st.integers(2_040_000, 2_040_008))
random_rings = st.lists(positions, min_size=3, max_size=8)


def create_record(polygons, **attributes):
    return RegistryRecord(
        status="approved",
        legal_layer="law_108_05",
        attributes=ParcelAttributes(**attributes),
        published_polygons=polygons,
    )


def present_record(record):
    return build_parcel(Match("id", record.status, record, get_now()))


def present(geometry, **attributes):
    return present_record(create_record(list_polygon_coordinates(geometry, 4), **attributes))


@given(st.lists(st.lists(random_rings, min_size=1, max_size=3), min_size=1, max_size=2))
def test_any_rings_with_an_area_give_a_parcel_with_positive_measures(polygons):
    record = create_record(polygons)
    assume(record.has_boundary)

    parcel = present_record(record)

    assert parcel.computed_area_m2 > 0
    assert min(side.length_m for side in parcel.sides) > 0


def test_vertex_numbers_continue_across_parts_and_holes():
    rings = present(TWO_PART_LOT).rings

    assert [(ring.part_index, ring.is_hole, ring.vertices[0].number) for ring in rings] == [
        (0, False, 1),
        (1, False, 5),
        (1, True, 9),
    ]


def test_sides_close_each_ring():
    sides = present(HOLED_LOT).sides

    assert [side.to for side in sides] == [2, 3, 4, 1, 6, 7, 8, 5]


def test_bearings_are_grid_azimuths():
    assert [side.bearing_deg for side in present(create_lot()).sides] == [90, 180, 270, 0]


def test_length_is_geodesic_and_differs_from_the_grid_length():
    side = present(create_lot(width_m=1000)).sides[0]

    # The UTM scale factor at 149.5 km from the central meridian is 0.999876.
    assert (side.grid_length_m, side.length_m) == (1000, pytest.approx(1000.124, abs=0.001))


def test_geojson_has_rfc_7946_winding():
    polygon = shape(present(HOLED_LOT).polygon.model_dump())

    assert (polygon.exterior.is_ccw, polygon.interiors[0].is_ccw) == (True, False)


def test_interior_point_is_inside_when_the_centroid_is_in_a_hole():
    parcel = present(HOLED_LOT)

    point = Point(parcel.interior_point.lon, parcel.interior_point.lat)
    assert shape(parcel.polygon.model_dump()).contains(point)


def test_published_directorate_is_not_labeled_as_derived():
    parcel = present(create_lot(), province="AZUA", directorate="Sur")

    assert (parcel.directorate, parcel.is_directorate_derived) == ("Sur", False)


@pytest.mark.parametrize(
    ("province", "expected_directorate"),
    [
        ("SAMANA", "Noreste"),
        ("MONSEÑOR NOUEL", "Norte"),
        ("MONTECRISTI", "Norte"),
        ("San Pedro de Macorís", "Este"),
        ("SANTO", None),
        (None, None),
    ],
)
def test_directorate_is_derived_from_a_known_province(province, expected_directorate):
    assert derive_directorate(province) == expected_directorate

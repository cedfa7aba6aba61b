import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from lindero.geometry.bounds import Bounds, UtmPoint
from lindero.geometry.designation import decode_designation
from lindero.geometry.grid import Cell, list_cells
from lindero.geometry.ring_nesting import assemble_rings
from lindero.geometry.shapes import build_shape, normalize_rings
from lindero.geometry.subdivision import MAX_PIECE_VERTEX_COUNT, subdivide_shape
from lindero.geometry.survey import order_vertices

positions = st.tuples(st.integers(400_000, 400_020), st.integers(2_040_000, 2_040_020))
points = st.builds(UtmPoint, st.floats(160_000, 600_000), st.floats(1_920_000, 2_220_000))
convex_rings = (
    st.lists(positions, min_size=3, max_size=12)
    .map(lambda ring: shapely.MultiPoint(ring).convex_hull)
    .filter(lambda hull: hull.area > 0)
    .map(lambda hull: list(hull.exterior.coords))
)


def create_square(offset, side):
    return list(shapely.box(offset, offset, offset + side, offset + side).exterior.coords)


@pytest.mark.parametrize(
    ("designation", "expected_point"),
    [
        ("505483687149", (558_674, 2_043_819)),
        ("301441342240", (314_324, 2_041_420)),
        ("291600000000", (210_000, 1_960_000)),
    ],
)
def test_designation_decodes_to_its_location(designation, expected_point):
    assert decode_designation(designation) == expected_point


@given(points)
def test_cell_contains_its_point(point):
    assert Cell.from_point(point).bounds.intersects(Bounds.from_center(point, 0))


@given(points, st.floats(0.1, 500))
def test_cells_cover_their_bounds(center, half_side_m):
    bounds = Bounds.from_center(center, half_side_m)

    cells = shapely.union_all([shapely.box(*cell.bounds) for cell in list_cells(bounds)])

    assert cells.covers(shapely.box(*bounds))


@given(convex_rings)
def test_vertices_run_clockwise_from_the_northernmost(ring):
    [[vertices]] = order_vertices([[ring]])

    assert not shapely.LinearRing(vertices).is_ccw
    assert vertices[0][1] == max(northing for _, northing in ring)


@given(convex_rings, st.integers(0, 11))
def test_vertex_order_ignores_start_winding_and_repeats(ring, shift):
    open_ring = ring[:-1]
    start = shift % len(open_ring)
    variant = [xy for xy in reversed(open_ring[start:] + open_ring[:start]) for _ in range(2)]

    assert order_vertices([[variant]]) == order_vertices([[ring]])


@given(st.lists(st.lists(st.lists(positions, max_size=8), max_size=3), max_size=3))
def test_any_rings_give_a_valid_shape(polygons):
    assert build_shape(normalize_rings(polygons)).is_valid


@pytest.mark.parametrize(
    ("rings", "expected_area"),
    [
        ([create_square(2, 6), create_square(0, 10)], 64),
        ([create_square(0, 10), create_square(0, 10)], 100),
        ([create_square(0, 10), create_square(20, 5)], 125),
    ],
    ids=["hole first", "repeated exterior", "second exterior"],
)
def test_rings_of_one_polygon_are_nested_by_containment(rings, expected_area):
    assert build_shape(normalize_rings([rings])).area == expected_area


def test_shifted_copy_of_a_ring_does_not_become_a_hole():
    rings = [create_square(0, 1000), create_square(1, 1000), create_square(400, 100)]

    assert assemble_rings(rings).area == pytest.approx(990_000, rel=0.003)


def test_hole_of_a_narrow_buffer_zone_stays_a_hole():
    assert assemble_rings([create_square(0, 1000), create_square(1, 998)]).area == 3996


def test_overlapping_parts_count_once():
    assert build_shape([[create_square(0, 10)], [create_square(5, 10)]]).area == 175


@given(st.permutations(range(4)), st.lists(st.booleans(), min_size=4, max_size=4))
def test_holes_are_assigned_by_containment_in_any_order_and_winding(order, reversals):
    rings = [create_square(0, 10), create_square(2, 6), create_square(4, 2), create_square(20, 1)]

    shape = assemble_rings([rings[i][::-1] if reversals[i] else rings[i] for i in order])

    assert shape.area == 100 - 36 + 4 + 1


def test_repeated_ring_does_not_become_a_hole():
    assert assemble_rings([create_square(0, 10), create_square(0, 10)[::-1]]).area == 100


@given(st.integers(1, 400), st.floats(10, 5000))
def test_pieces_are_small_and_keep_the_area(segment_count, radius_m):
    circle = shapely.Point(400_000, 2_040_000).buffer(radius_m, quad_segs=segment_count)
    shape = circle.difference(circle.centroid.buffer(radius_m / 3))

    pieces = list(subdivide_shape(shape))

    assert max(shapely.get_num_coordinates(pieces)) <= MAX_PIECE_VERTEX_COUNT
    assert sum(piece.area for piece in pieces) == pytest.approx(shape.area, abs=1e-4)

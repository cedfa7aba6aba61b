"""Conversion between coordinate lists and valid shapely polygons."""

from collections.abc import Sequence

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.geometry.bounds import Bounds, PolygonCoordinates, RingCoordinates

# Below one square centimeter a ring is collinear points with rounding noise.
MIN_RING_AREA_M2 = 1e-4


def repair_shape(shape: BaseGeometry) -> BaseGeometry:
    if shape.is_valid:
        return shape
    # The default method would turn ground that a ring encloses twice into a hole.
    return shapely.make_valid(shape, method="structure", keep_collapsed=False)


def build_ring_shape(ring: RingCoordinates) -> BaseGeometry | None:
    """Return the valid area that `ring` encloses, or None when it encloses none."""
    if len(set(ring)) < 3:
        return None
    shape = repair_shape(shapely.polygons(ring))
    return shape if shape.area >= MIN_RING_AREA_M2 else None


def _nest_rings(rings: PolygonCoordinates) -> list[PolygonCoordinates]:
    ring_shapes = [(ring, shape) for ring in rings if (shape := build_ring_shape(ring)) is not None]
    parts: list[tuple[BaseGeometry, PolygonCoordinates]] = []
    for ring, shape in sorted(ring_shapes, key=lambda pair: -pair[1].area):
        for exterior, part_rings in parts:
            if exterior.intersection(shape).area > shape.area / 2:
                if not exterior.equals(shape):
                    part_rings.append(ring)
                break
        else:
            parts.append((shape, [ring]))
    return [part_rings for _, part_rings in parts]


def normalize_rings(polygons: Sequence[PolygonCoordinates]) -> list[PolygonCoordinates]:
    """Drop rings that enclose no area or repeat their exterior, and assign holes by containment.

    Within a polygon, a ring that lies mostly inside a larger one is its hole, in any order.
    """
    return [part for rings in polygons for part in _nest_rings(rings)]


def build_shape(polygons: Sequence[PolygonCoordinates]) -> BaseGeometry:
    """Return the valid area of `polygons`, which must have no degenerate ring."""
    parts = [shapely.Polygon(exterior, holes) for exterior, *holes in polygons]
    return repair_shape(parts[0] if len(parts) == 1 else shapely.MultiPolygon(parts))


def get_bounds(shape: BaseGeometry) -> Bounds:
    return Bounds(*shape.bounds)


def list_polygons(shape: BaseGeometry) -> list[shapely.Polygon]:
    """Return the polygons of `shape` without the lines and points that an overlay leaves."""
    if isinstance(shape, shapely.Polygon):
        return [] if shape.is_empty else [shape]
    if isinstance(shape, shapely.MultiPolygon | shapely.GeometryCollection):
        return [polygon for part in shape.geoms for polygon in list_polygons(part)]
    return []


def clip_shape(shape: BaseGeometry, bounds: Bounds) -> BaseGeometry:
    if bounds.contains(get_bounds(shape)):
        return shape
    return shapely.MultiPolygon(list_polygons(shape.intersection(shapely.box(*bounds))))


def list_polygon_coordinates(shape: BaseGeometry, decimal_count: int) -> list[PolygonCoordinates]:
    """Return the closed rings of each polygon, exterior first."""
    return [
        [
            [(x, y) for x, y in shapely.get_coordinates(ring).round(decimal_count).tolist()]
            for ring in (polygon.exterior, *polygon.interiors)
        ]
        for polygon in list_polygons(shape)
    ]


def compute_overlap_ratio(first: BaseGeometry, second: BaseGeometry) -> float:
    """Return the area of the intersection divided by the area of the union."""
    if first == second:
        return 1.0
    shared_area_m2: float = first.intersection(second).area
    union_area_m2: float = first.area + second.area - shared_area_m2
    return shared_area_m2 / union_area_m2

"""Vertex order and side measurements, as a survey plan lists them."""

import math
from collections.abc import Sequence
from typing import NamedTuple

from lindero.geometry.bounds import PolygonCoordinates, Position, RingCoordinates
from lindero.geometry.projection import WGS84_ELLIPSOID


class SideMeasurement(NamedTuple):
    geodesic_length_m: float
    grid_length_m: float
    grid_azimuth_deg: float


def _list_sides(ring: RingCoordinates) -> list[tuple[Position, Position]]:
    return list(zip(ring, [*ring[1:], ring[0]], strict=True))


def _is_clockwise(ring: RingCoordinates) -> bool:
    return (
        sum((x2 - x1) * (y1 + y2 - 2 * ring[0][1]) for (x1, y1), (x2, y2) in _list_sides(ring)) > 0
    )


def _get_north_first_key(position: Position) -> Position:
    easting, northing = position
    return -northing, easting


def _order_ring(ring: RingCoordinates) -> RingCoordinates:
    vertices = [start for start, end in _list_sides(ring) if start != end]
    if not _is_clockwise(vertices):
        vertices.reverse()
    first_index = vertices.index(min(vertices, key=_get_north_first_key))
    return vertices[first_index:] + vertices[:first_index]


def order_vertices(polygons: Sequence[PolygonCoordinates]) -> list[PolygonCoordinates]:
    """Return open rings that run clockwise from their northernmost vertex, west first on a tie.

    Parts, and the holes within a part, are sorted north first, so the result does not depend on
    how the source orders them. Coordinates are unchanged; only repeated vertices are dropped.
    """
    parts = [
        [
            _order_ring(exterior),
            *sorted(map(_order_ring, holes), key=lambda ring: _get_north_first_key(ring[0])),
        ]
        for exterior, *holes in polygons
    ]
    return sorted(parts, key=lambda rings: _get_north_first_key(rings[0][0]))


def measure_sides(utm_ring: RingCoordinates, wgs84_ring: RingCoordinates) -> list[SideMeasurement]:
    """Measure the side that starts at each vertex of an open ring, given in both systems."""
    lons, lats = zip(*wgs84_ring, wgs84_ring[0], strict=True)
    geodesic_lengths_m = WGS84_ELLIPSOID.line_lengths(lons, lats)
    return [
        SideMeasurement(
            geodesic_length_m=length_m,
            grid_length_m=math.hypot(x2 - x1, y2 - y1),
            grid_azimuth_deg=math.degrees(math.atan2(x2 - x1, y2 - y1)) % 360,
        )
        for ((x1, y1), (x2, y2)), length_m in zip(
            _list_sides(utm_ring), geodesic_lengths_m, strict=True
        )
    ]

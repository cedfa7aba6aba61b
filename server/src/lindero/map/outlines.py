"""Parcel outlines for the map: geometry only, too coarse for a survey."""

import asyncio
import math
from collections.abc import Iterator, Sequence

from lindero.digest import compute_digest
from lindero.errors import InvalidRequestError
from lindero.geometry.bounds import Bounds, PolygonCoordinates, RingCoordinates
from lindero.geometry.country import COAST_TOLERANCE_M, is_near_land
from lindero.geometry.grid import CELL_SIDE_M, list_cells
from lindero.geometry.projection import convert_to_wgs84, measure_geo_bounds
from lindero.map.schemas import GeoBounds, Outline, OutlinesResponse
from lindero.map.view import DEGREE_DECIMAL_COUNT, convert_view_to_utm
from lindero.parcels.registry import Registry
from lindero.sources.record_set import RecordSet, list_distinct_records

MAX_VIEW_SIDE_M = 1000
# Clients measure their view on a sphere, which differs from the ellipsoid by less than this.
VIEW_SIDE_TOLERANCE = 1.01
MAX_OUTLINE_COUNT = 1500
MAX_VERTEX_COUNT = 30_000
PRECISION_M = 0.5


def _round_ring(ring: RingCoordinates) -> RingCoordinates:
    positions = [
        (round(easting / PRECISION_M) * PRECISION_M, round(northing / PRECISION_M) * PRECISION_M)
        for easting, northing in (*ring, *ring[:1])
    ]
    return [xy for index, xy in enumerate(positions) if index == 0 or xy != positions[index - 1]]


def _iterate_rounded_polygons(
    record_sets: Sequence[RecordSet], view: Bounds
) -> Iterator[PolygonCoordinates]:
    """Yield each polygon that survives rounding, nearest to the center of `view` first."""
    polygons = [
        rings
        for record in list_distinct_records(record_sets, view)
        for rings in record.published_polygons
        if rings and rings[0]
    ]
    center = view.center
    for rings in sorted(polygons, key=lambda rings: math.dist(rings[0][0], center)):
        exterior, *holes = map(_round_ring, rings)
        if len(set(exterior)) >= 3:
            yield [exterior, *(hole for hole in holes if len(set(hole)) >= 3)]


def _build_outline(key: str, polygon: PolygonCoordinates) -> Outline:
    rings = [
        [(round(lon, DEGREE_DECIMAL_COUNT), round(lat, DEGREE_DECIMAL_COUNT)) for lon, lat in ring]
        for ring in map(convert_to_wgs84, polygon)
    ]
    return Outline(key=key, rings=rings)


def _build_outlines(record_sets: Sequence[RecordSet], view: Bounds) -> tuple[list[Outline], bool]:
    """Return the outlines within the limits, and whether that is all of them."""
    outlines_by_key: dict[str, Outline] = {}
    vertex_count = 0
    is_complete = all(record_set.is_complete for record_set in record_sets)
    for polygon in _iterate_rounded_polygons(record_sets, view):
        if len(outlines_by_key) == MAX_OUTLINE_COUNT:
            return list(outlines_by_key.values()), False
        polygon_vertex_count = sum(map(len, polygon))
        if vertex_count + polygon_vertex_count > MAX_VERTEX_COUNT:
            is_complete = False
            continue
        vertex_count += polygon_vertex_count
        key = compute_digest(polygon)
        outlines_by_key[key] = _build_outline(key, polygon)
    return list(outlines_by_key.values()), is_complete


async def get_outlines(registry: Registry, geo_view: GeoBounds) -> OutlinesResponse:
    side_m = max(measure_geo_bounds(**geo_view.model_dump()))
    if side_m > MAX_VIEW_SIDE_M * VIEW_SIDE_TOLERANCE:
        raise InvalidRequestError(f"side_m={side_m:.0f} exceeds max_side_m={MAX_VIEW_SIDE_M}")
    view = convert_view_to_utm(geo_view)
    if view is None:
        return OutlinesResponse(bounds=geo_view, outlines=[], is_complete=True)

    cells = [
        cell
        for cell in list_cells(view)
        if is_near_land(cell.bounds.center, COAST_TOLERANCE_M + CELL_SIDE_M)
    ]
    async with registry.enforce_deadline():
        record_sets = await registry.get_background_cells(cells)
    outlines, is_complete = await asyncio.to_thread(_build_outlines, record_sets, view)
    return OutlinesResponse(bounds=geo_view, outlines=outlines, is_complete=is_complete)

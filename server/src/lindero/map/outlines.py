"""Parcel outlines for the map: geometry only, too coarse for a survey."""

from collections.abc import Sequence
from itertools import islice

from lindero.concurrency import run_background_task
from lindero.digest import compute_digest
from lindero.errors import InvalidRequestError
from lindero.geometry.bounds import Bounds, PolygonCoordinates
from lindero.geometry.country import COAST_TOLERANCE_M, is_near_land
from lindero.geometry.grid import CELL_SIDE_M, list_cells
from lindero.geometry.projection import measure_geo_bounds
from lindero.geometry.rounding import round_rings_to_wgs84
from lindero.map.schemas import GeoBounds, Outline, OutlinesResponse
from lindero.map.view import convert_view_to_utm
from lindero.parcels.context import ParcelContext
from lindero.sources.record_set import RecordSet, list_nearest_records

MAX_VIEW_SIDE_M = 1000
# Clients measure their view on a sphere, which differs from the ellipsoid by less than this.
VIEW_SIDE_TOLERANCE = 1.01
MAX_OUTLINE_COUNT = 1500
MAX_VERTEX_COUNT = 30_000
PRECISION_M = 0.5
# A closed triangle.
MIN_RING_LENGTH = 4


def _limit_polygons(polygons: Sequence[PolygonCoordinates]) -> list[PolygonCoordinates]:
    kept_polygons = []
    vertex_count = 0
    for rings in polygons[:MAX_OUTLINE_COUNT]:
        polygon_vertex_count = sum(map(len, rings))
        if vertex_count + polygon_vertex_count <= MAX_VERTEX_COUNT:
            vertex_count += polygon_vertex_count
            kept_polygons.append(rings)
    return kept_polygons


def _build_outlines(polygons: Sequence[PolygonCoordinates]) -> list[Outline]:
    """Return one outline per distinct rounded polygon, without the rings that collapse."""
    all_rings = [ring for rings in polygons for ring in rings]
    rounded_rings = iter(round_rings_to_wgs84(all_rings, PRECISION_M))
    outlines_by_key = {}
    for polygon in polygons:
        exterior, *holes = islice(rounded_rings, len(polygon))
        if len(exterior) >= MIN_RING_LENGTH:
            rings = [exterior, *(hole for hole in holes if len(hole) >= MIN_RING_LENGTH)]
            key = compute_digest(rings)
            outlines_by_key[key] = Outline(key=key, rings=rings)
    return list(outlines_by_key.values())


def _build_response(
    record_sets: Sequence[RecordSet], view: Bounds, geo_view: GeoBounds
) -> OutlinesResponse:
    records = list_nearest_records(record_sets, view)
    polygons = [rings for record in records for rings in record.published_polygons if rings]
    kept_polygons = _limit_polygons(polygons)
    has_all_records = all(record_set.is_complete for record_set in record_sets)
    return OutlinesResponse(
        bounds=geo_view,
        outlines=_build_outlines(kept_polygons),
        is_complete=has_all_records and len(kept_polygons) == len(polygons),
    )


async def get_outlines(context: ParcelContext, geo_view: GeoBounds) -> OutlinesResponse:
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
    async with context.registry.enforce_deadline():
        record_sets = await context.registry.get_background_cells(cells, context.check_connection)
    await context.check_connection()
    return await run_background_task(_build_response, record_sets, view, geo_view)

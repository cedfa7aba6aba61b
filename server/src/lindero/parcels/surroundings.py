"""The neighboring outlines and zones that a report draws around a parcel."""

from collections.abc import Sequence
from itertools import islice

from shapely.geometry.base import BaseGeometry

from lindero.clock import get_now
from lindero.concurrency import run_background_task
from lindero.geometry.bounds import Bounds, PolygonCoordinates
from lindero.geometry.grid import CELL_SIDE_M, list_cells
from lindero.geometry.shapes import (
    clip_shape,
    compute_overlap_ratio,
    get_bounds,
    list_polygon_coordinates,
)
from lindero.geometry.simplification import simplify_to_limit
from lindero.parcels.context import ParcelContext
from lindero.parcels.identity import SAME_BOUNDARY_RATIO, group_by_base_id
from lindero.parcels.registry import Traffic
from lindero.parcels.schemas import Surroundings, UtmBounds, ZoneShape
from lindero.quota.user_parcels import get_user_parcel
from lindero.sources.record_set import RecordSet, list_nearest_records
from lindero.zones.drawing import draw_zones

VIEW_TO_PARCEL_RATIO = 3
MIN_VIEW_SIDE_M = 200
# A view up to this size touches at most 9 cells. A larger one is a single uncached search.
MAX_CACHED_VIEW_SIDE_M = 2 * CELL_SIDE_M
# A larger bounding box makes the Registry read a whole region, so no neighbors are requested.
MAX_SEARCHED_VIEW_SIDE_M = 6000
MAX_NEIGHBOR_COUNT = 500
MAX_NEIGHBOR_VERTEX_COUNT = 15_000
NEIGHBOR_TOLERANCE_M = 0.05
METER_DECIMAL_COUNT = 2


def _get_view_bounds(parcel: BaseGeometry) -> Bounds:
    bounds = get_bounds(parcel)
    side_m = max(MIN_VIEW_SIDE_M, VIEW_TO_PARCEL_RATIO * bounds.longest_side_m)
    return Bounds.from_center(bounds.center, side_m / 2)


async def _fetch_view(context: ParcelContext, view: Bounds) -> list[RecordSet]:
    if view.longest_side_m > MAX_SEARCHED_VIEW_SIDE_M:
        return []
    async with context.registry.enforce_deadline():
        if view.longest_side_m <= MAX_CACHED_VIEW_SIDE_M:
            return await context.registry.get_background_cells(
                list_cells(view), context.check_connection
            )
        return [await context.registry.search_area(view, Traffic.BACKGROUND)]


def _is_same_boundary(shape: BaseGeometry, parcel: BaseGeometry) -> bool:
    # The area test spares an overlay with a detailed parcel for each of its small neighbors.
    return (
        shape.area >= SAME_BOUNDARY_RATIO * parcel.area
        and compute_overlap_ratio(shape, parcel) >= SAME_BOUNDARY_RATIO
    )


def _list_neighbors(
    record_sets: Sequence[RecordSet], parcel: BaseGeometry, view: Bounds
) -> tuple[list[PolygonCoordinates], bool]:
    """Return the nearest parcels that are not annulled, and whether that is all of them."""
    records = [
        record
        for group in group_by_base_id(list_nearest_records(record_sets, view)).values()
        if not any(record.is_annulled for record in group)
        for record in group
    ]
    # Shapes are built lazily, and one past the limit shows that there are more.
    shapes = (r.shape for r in records if r.has_boundary and not _is_same_boundary(r.shape, parcel))
    neighbors = list(islice(shapes, MAX_NEIGHBOR_COUNT + 1))
    clipped_shapes = [clip_shape(shape, view) for shape in neighbors[:MAX_NEIGHBOR_COUNT]]
    drawn_shapes = simplify_to_limit(
        clipped_shapes, NEIGHBOR_TOLERANCE_M, MAX_NEIGHBOR_VERTEX_COUNT
    )
    polygons = [
        polygon
        for shape in drawn_shapes
        for polygon in list_polygon_coordinates(shape, METER_DECIMAL_COUNT)
    ]
    is_complete = bool(record_sets) and all(record_set.is_complete for record_set in record_sets)
    return polygons, is_complete and len(neighbors) <= MAX_NEIGHBOR_COUNT


async def get_surroundings(context: ParcelContext, parcel_id: str) -> Surroundings:
    parcel = (await get_user_parcel(context.database, context.user.id, parcel_id)).shape
    view = _get_view_bounds(parcel)
    record_sets = await _fetch_view(context, view)
    neighbors, has_all = await run_background_task(_list_neighbors, record_sets, parcel, view)
    drawing = await draw_zones(context.database, context.settings, view)
    return Surroundings(
        bounds=UtmBounds(**view._asdict()),
        neighbors=neighbors,
        has_all_neighbors=has_all,
        zones=[
            ZoneShape(
                **zone._asdict(), polygons=list_polygon_coordinates(shape, METER_DECIMAL_COUNT)
            )
            for zone, shape in drawing.shapes_by_zone.items()
        ],
        checked_zone_types=drawing.checked_types,
        fetched_at=min((record_set.fetched_at for record_set in record_sets), default=get_now()),
    )

"""Zone shapes for a map, clipped to its view and simplified for its scale."""

from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.concurrency import run_background_task
from lindero.database import Database
from lindero.geometry.bounds import Bounds
from lindero.geometry.shapes import clip_shape
from lindero.geometry.simplification import simplify_to_limit
from lindero.sources.settings import SourceSettings
from lindero.sources.types import ZoneType
from lindero.zones.selection import ZoneKey, ZoneSelection, select_zones

# The tolerance is about one pixel of a view that is this many pixels long.
VIEW_RESOLUTION_PX = 1000
MAX_VERTEX_COUNT = 15_000


class ZoneDrawing(NamedTuple):
    shapes_by_zone: dict[ZoneKey, BaseGeometry]
    checked_types: list[ZoneType]


def _build_drawing(zones: ZoneSelection, bounds: Bounds, tolerance_m: float) -> ZoneDrawing:
    keys = sorted(zones.wkb_pieces_by_zone, key=lambda key: (key.zone_type, key.zone_name or ""))
    merged_shapes = (shapely.union_all(shapely.from_wkb(zones.wkb_pieces_by_zone[k])) for k in keys)
    shapes = simplify_to_limit(
        [clip_shape(shape, bounds) for shape in merged_shapes], tolerance_m, MAX_VERTEX_COUNT
    )
    return ZoneDrawing(
        {key: shape for key, shape in zip(keys, shapes, strict=True) if not shape.is_empty},
        zones.checked_types,
    )


async def draw_zones(database: Database, settings: SourceSettings, bounds: Bounds) -> ZoneDrawing:
    # The floor keeps the tolerance positive for a view with no extent.
    tolerance_m = max(bounds.longest_side_m / VIEW_RESOLUTION_PX, 0.01)
    zones = await select_zones(database, settings, bounds, max_error_m=tolerance_m)
    return await run_background_task(_build_drawing, zones, bounds, tolerance_m)

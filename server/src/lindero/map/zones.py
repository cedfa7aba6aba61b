"""Environmental zones for the map."""

import shapely

from lindero.concurrency import run_background_task
from lindero.database import Database
from lindero.geometry.bounds import Bounds
from lindero.geometry.projection import convert_array_to_wgs84
from lindero.geometry.rounding import MAP_DEGREE_DECIMAL_COUNT
from lindero.geometry.shapes import list_polygon_coordinates
from lindero.map.schemas import GeoBounds, MapZone, MapZonesResponse
from lindero.map.view import convert_view_to_utm
from lindero.sources.settings import SourceSettings
from lindero.zones.drawing import ZoneDrawing, draw_zones

# Selects no zone, while the response still names the checked types.
_EMPTY_VIEW = Bounds(0, 0, 0, 0)


def _build_map_zones(drawing: ZoneDrawing) -> list[MapZone]:
    return [
        MapZone(
            **zone._asdict(),
            polygons=list_polygon_coordinates(
                shapely.transform(shape, convert_array_to_wgs84), MAP_DEGREE_DECIMAL_COUNT
            ),
        )
        for zone, shape in drawing.shapes_by_zone.items()
    ]


async def get_map_zones(
    database: Database, settings: SourceSettings, geo_view: GeoBounds
) -> MapZonesResponse:
    drawing = await draw_zones(database, settings, convert_view_to_utm(geo_view) or _EMPTY_VIEW)
    return MapZonesResponse(
        bounds=geo_view,
        zones=await run_background_task(_build_map_zones, drawing),
        checked_zone_types=drawing.checked_types,
    )

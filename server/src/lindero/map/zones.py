"""Environmental zones for the map."""

import asyncio

from lindero.database import Database
from lindero.geometry.bounds import Bounds
from lindero.geometry.projection import convert_shape_to_wgs84
from lindero.geometry.shapes import list_polygon_coordinates
from lindero.map.schemas import GeoBounds, MapZone, MapZonesResponse
from lindero.map.view import DEGREE_DECIMAL_COUNT, convert_view_to_utm
from lindero.sources.settings import SourceSettings
from lindero.zones.drawing import ZoneDrawing, draw_zones

# Selects no zone, while the response still names the checked types.
_EMPTY_VIEW = Bounds(0, 0, 0, 0)


def _build_map_zones(drawing: ZoneDrawing) -> list[MapZone]:
    return [
        MapZone(
            **zone._asdict(),
            polygons=list_polygon_coordinates(convert_shape_to_wgs84(shape), DEGREE_DECIMAL_COUNT),
        )
        for zone, shape in drawing.shapes_by_zone.items()
    ]


async def get_map_zones(
    database: Database, settings: SourceSettings, geo_view: GeoBounds
) -> MapZonesResponse:
    drawing = await draw_zones(database, settings, convert_view_to_utm(geo_view) or _EMPTY_VIEW)
    return MapZonesResponse(
        bounds=geo_view,
        zones=await asyncio.to_thread(_build_map_zones, drawing),
        checked_zone_types=drawing.checked_types,
    )

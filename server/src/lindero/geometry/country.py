"""Whether a point is in the Dominican Republic."""

from importlib.resources import files

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.geometry.bounds import Bounds, UtmPoint
from lindero.geometry.projection import convert_to_utm

WEST, SOUTH, EAST, NORTH = -72.1, 17.4, -68.3, 20.0

# The country with its marine protected areas. No position in degrees or Web Mercator lies in it.
COUNTRY_BOUNDS = Bounds(100_000, 1_850_000, 700_000, 2_400_000)

# The bundled coastline is inexact, and beachfront parcels can lie beyond it.
COAST_TOLERANCE_M = 500


def _load_land() -> BaseGeometry:
    geojson = files("lindero.geometry").joinpath("land.generated.json").read_text()
    land = shapely.transform(
        shapely.from_geojson(geojson),
        lambda lons, lats: convert_to_utm(lat=lats, lon=lons),
        interleaved=False,
    )
    shapely.prepare(land)
    return land


_LAND = _load_land()


def is_on_land(point: UtmPoint) -> bool:
    return bool(shapely.intersects_xy(_LAND, *point))


def is_near_land(point: UtmPoint, distance_m: float = COAST_TOLERANCE_M) -> bool:
    return is_on_land(point) or bool(shapely.dwithin(_LAND, shapely.Point(point), distance_m))


def locate_in_country(*, lat: float, lon: float) -> UtmPoint | None:
    """Return the point in UTM, or None when it is beyond COAST_TOLERANCE_M from land."""
    if not (SOUTH <= lat <= NORTH and WEST <= lon <= EAST):
        return None
    point = convert_to_utm(lat=lat, lon=lon)
    return point if is_near_land(point) else None

from lindero.geometry.bounds import Bounds
from lindero.geometry.projection import convert_bounds_to_utm
from lindero.map.schemas import GeoBounds

# The country and its waters. UTM zone 19N is undefined over much of the globe.
_REGION = GeoBounds(west=-73, south=16.5, east=-67, north=22)


def convert_view_to_utm(view: GeoBounds) -> Bounds | None:
    """Return the UTM envelope of the part of `view` that is near the country, if any."""
    west, east = max(view.west, _REGION.west), min(view.east, _REGION.east)
    south, north = max(view.south, _REGION.south), min(view.north, _REGION.north)
    if west >= east or south >= north:
        return None
    return convert_bounds_to_utm(west=west, south=south, east=east, north=north)

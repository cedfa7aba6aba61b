"""Conversion between WGS84 degrees and UTM zone 19N meters."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from pyproj import Geod, Transformer

from lindero.geometry.bounds import Bounds, Position, UtmPoint

UTM_19N_EPSG_CODE = 32619
WGS84_ELLIPSOID = Geod(ellps="WGS84")

_TO_UTM = Transformer.from_crs(4326, UTM_19N_EPSG_CODE, always_xy=True)
_TO_WGS84 = Transformer.from_crs(UTM_19N_EPSG_CODE, 4326, always_xy=True)


def convert_to_utm(*, lat: float, lon: float) -> UtmPoint:
    return UtmPoint(*_TO_UTM.transform(lon, lat))


def convert_bounds_to_utm(*, west: float, south: float, east: float, north: float) -> Bounds:
    """Return the UTM envelope of a rectangle in degrees."""
    return Bounds(*_TO_UTM.transform_bounds(west, south, east, north))


def convert_to_wgs84(positions: Sequence[Position]) -> list[Position]:
    """Convert (easting, northing) positions to (lon, lat)."""
    eastings, northings = zip(*positions, strict=True)
    return list(zip(*_TO_WGS84.transform(eastings, northings), strict=True))


def convert_array_to_wgs84(positions: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert rows of (easting, northing) to rows of (lon, lat)."""
    return np.column_stack(_TO_WGS84.transform(*positions.T))


def measure_geo_bounds(*, west: float, south: float, east: float, north: float) -> Position:
    """Return the width and height in meters of a rectangle in degrees, through its center."""
    lon, lat = (west + east) / 2, (south + north) / 2
    return (
        WGS84_ELLIPSOID.line_length([west, lon, east], [lat, lat, lat]),
        WGS84_ELLIPSOID.line_length([lon, lon], [south, north]),
    )

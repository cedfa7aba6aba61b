"""Subdivision of large polygons, so that an overlay touches few vertices."""

from collections.abc import Iterator

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.geometry.shapes import clip_shape, get_bounds, list_polygons

MAX_PIECE_VERTEX_COUNT = 128
MIN_PIECE_SIDE_M = 1


def subdivide_shape(shape: BaseGeometry) -> Iterator[shapely.Polygon]:
    """Yield polygons of at most MAX_PIECE_VERTEX_COUNT vertices that tile the valid `shape`."""
    for polygon in list_polygons(shape):
        bounds = get_bounds(polygon)
        if (
            shapely.get_num_coordinates(polygon) <= MAX_PIECE_VERTEX_COUNT
            or bounds.longest_side_m <= MIN_PIECE_SIDE_M
        ):
            yield polygon
        else:
            for half in bounds.bisect():
                yield from subdivide_shape(clip_shape(polygon, half))

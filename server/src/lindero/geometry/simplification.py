"""Simplification for drawing. Areas are never computed from its output."""

from collections.abc import Sequence

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.geometry.shapes import repair_shape


def simplify_shape(shape: BaseGeometry, tolerance_m: float) -> BaseGeometry:
    """Return a valid shape without the detail and the parts that are below `tolerance_m`."""
    return repair_shape(shape.simplify(tolerance_m, preserve_topology=False))


def simplify_to_limit(
    shapes: Sequence[BaseGeometry], tolerance_m: float, max_vertex_count: int
) -> list[BaseGeometry]:
    """Simplify `shapes`, doubling `tolerance_m` until they fit `max_vertex_count` in total."""
    while True:
        simplified_shapes = [simplify_shape(shape, tolerance_m) for shape in shapes]
        if sum(shapely.get_num_coordinates(simplified_shapes)) <= max_vertex_count:
            return simplified_shapes
        tolerance_m *= 2

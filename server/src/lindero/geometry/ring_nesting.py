"""Assembly of a flat list of rings into an area with holes."""

from collections.abc import Sequence

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.geometry.bounds import RingCoordinates
from lindero.geometry.shapes import build_ring_shape

# A hole that was digitized along its exterior can cross it slightly.
MIN_CONTAINED_FRACTION = 0.99
MIN_COPY_AREA_FRACTION = 0.95


def _contains_ring(outer: BaseGeometry, inner: BaseGeometry) -> bool:
    shapely.prepare(outer)
    return bool(
        outer.contains(inner)
        or outer.intersection(inner).area >= MIN_CONTAINED_FRACTION * inner.area
    )


def _is_shifted_copy(outer: BaseGeometry, inner: BaseGeometry) -> bool:
    """A copy crosses the original, unlike the hole of a narrow buffer zone."""
    return bool(inner.area >= MIN_COPY_AREA_FRACTION * outer.area and not outer.contains(inner))


def assemble_rings(rings: Sequence[RingCoordinates]) -> BaseGeometry:
    """Return the area of `rings`, ignoring winding: a ring directly inside an exterior is a hole.

    A repeated ring counts once, even when slightly shifted, so that it cannot cancel itself out.
    """
    ring_shapes = (build_ring_shape(ring) for ring in rings)
    unique_shapes = {shape.normalize() for shape in ring_shapes if shape is not None}
    shapes = sorted(unique_shapes, key=lambda shape: (-shape.area, shape.bounds))
    tree = shapely.STRtree(shapes)

    holes_by_exterior_index: dict[int, list[BaseGeometry]] = {}
    copy_indexes: set[int] = set()
    for index, shape in enumerate(shapes):
        nearby_indexes = set(tree.query(shape)) - copy_indexes
        larger_indexes = sorted((i for i in nearby_indexes if i < index), reverse=True)
        parent_index = next((i for i in larger_indexes if _contains_ring(shapes[i], shape)), None)
        if parent_index is not None and _is_shifted_copy(shapes[parent_index], shape):
            shapes[parent_index] = shapes[parent_index].union(shape)
            copy_indexes.add(index)
        elif parent_index in holes_by_exterior_index:
            holes_by_exterior_index[parent_index].append(shape)
        else:
            holes_by_exterior_index[index] = []

    return shapely.union_all(
        [
            shapes[index].difference(shapely.union_all(holes)) if holes else shapes[index]
            for index, holes in holes_by_exterior_index.items()
        ]
    )

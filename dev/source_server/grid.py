"""The street grid: one rotated frame of equal blocks that covers the whole country.

Frame coordinates (u, v) are meters along and across the streets. Block (0, 0) starts at (0, 0).
"""

import math
from collections.abc import Iterator
from typing import NamedTuple

from shapely import affinity
from shapely.geometry import Polygon, box
from shapely.geometry.base import BaseGeometry

BLOCK_WIDTH_M = 116
BLOCK_DEPTH_M = 64
STREET_WIDTH_M = 12
LOTS_PER_REGULAR_ROW = 4
REGULAR_LOT_WIDTH_M = BLOCK_WIDTH_M / LOTS_PER_REGULAR_ROW
REGULAR_LOT_DEPTH_M = BLOCK_DEPTH_M / 2

_COLUMN_PITCH_M = BLOCK_WIDTH_M + STREET_WIDTH_M
_ROW_PITCH_M = BLOCK_DEPTH_M + STREET_WIDTH_M

# A 7-24-25 triangle gives a 16.26 degree rotation under which decimal coordinates, and so areas,
# stay exact.
_COSINE, _SINE = 0.96, 0.28
_ANCHOR_U, _ANCHOR_V = 44, 48
_ANCHOR_EASTING, _ANCHOR_NORTHING = 402_000, 2_042_000


class Block(NamedTuple):
    column: int
    row: int

    @property
    def min_u(self) -> float:
        return self.column * _COLUMN_PITCH_M

    @property
    def min_v(self) -> float:
        return self.row * _ROW_PITCH_M

    def get_regular_lot(self, lot_column: int, lot_row: int) -> Polygon:
        """Return one of the block's eight equal lots; `lot_row` 0 is the southern row."""
        min_u = self.min_u + lot_column * REGULAR_LOT_WIDTH_M
        min_v = self.min_v + lot_row * REGULAR_LOT_DEPTH_M
        return box(min_u, min_v, min_u + REGULAR_LOT_WIDTH_M, min_v + REGULAR_LOT_DEPTH_M)


def convert_frame_to_utm(geometry: BaseGeometry) -> BaseGeometry:
    centered = affinity.translate(geometry, -_ANCHOR_U, -_ANCHOR_V)
    return affinity.affine_transform(
        centered, [_COSINE, -_SINE, _SINE, _COSINE, _ANCHOR_EASTING, _ANCHOR_NORTHING]
    )


def convert_utm_to_frame(geometry: BaseGeometry) -> BaseGeometry:
    centered = affinity.translate(geometry, -_ANCHOR_EASTING, -_ANCHOR_NORTHING)
    return affinity.affine_transform(
        centered, [_COSINE, _SINE, -_SINE, _COSINE, _ANCHOR_U, _ANCHOR_V]
    )


def iterate_blocks(utm_area: BaseGeometry) -> Iterator[Block]:
    """Yield every block that can touch `utm_area`."""
    min_u, min_v, max_u, max_v = convert_utm_to_frame(utm_area).bounds
    for row in _get_index_range(min_v, max_v, _ROW_PITCH_M):
        for column in _get_index_range(min_u, max_u, _COLUMN_PITCH_M):
            yield Block(column, row)


def _get_index_range(start_m: float, end_m: float, pitch_m: float) -> range:
    # A block's cell runs from street center line to street center line.
    first, last = (math.floor((m + STREET_WIDTH_M / 2) / pitch_m) for m in (start_m, end_m))
    return range(first, last + 1)

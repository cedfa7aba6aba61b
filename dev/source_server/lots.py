"""Divides a block into lots, in frame coordinates."""

from itertools import pairwise
from random import Random

from shapely.geometry import Polygon

from dev.source_server.grid import BLOCK_DEPTH_M, BLOCK_WIDTH_M, LOTS_PER_REGULAR_ROW, Block

_Position = tuple[float, float]

_BENT_BOUNDARY_PROBABILITY = 0.15


def list_regular_lots(block: Block) -> list[Polygon]:
    return [
        block.get_regular_lot(lot_column, lot_row)
        for lot_row in range(2)
        for lot_column in range(LOTS_PER_REGULAR_ROW)
    ]


def list_irregular_lots(block: Block, random: Random) -> list[Polygon]:
    """Return two back-to-back rows of lots of unequal width that tile `block`."""
    rear_v = block.min_v + BLOCK_DEPTH_M / 2 + random.uniform(-4, 4)
    lots = []
    for front_v in (block.min_v, block.min_v + BLOCK_DEPTH_M):
        boundaries = _list_side_boundaries(block, front_v, rear_v, random)
        lots += [Polygon([*west, *reversed(east)]) for west, east in pairwise(boundaries)]
    return lots


def _list_side_boundaries(
    block: Block, front_v: float, rear_v: float, random: Random
) -> list[list[_Position]]:
    """Return the lines between a row's lots, west to east, each from the street to the rear."""
    lot_count = random.randint(4, 6)
    max_u = block.min_u + BLOCK_WIDTH_M
    boundaries = [[(block.min_u, front_v), (block.min_u, rear_v)]]
    for index in range(1, lot_count):
        front_u = block.min_u + (index + random.uniform(-0.18, 0.18)) * BLOCK_WIDTH_M / lot_count
        boundary = [(front_u, front_v), (front_u + random.uniform(-1.5, 1.5), rear_v)]
        if random.random() < _BENT_BOUNDARY_PROBABILITY:
            boundary.insert(1, (front_u + random.choice((-3, 3)), (front_v + rear_v) / 2))
        boundaries.append(boundary)
    return [*boundaries, [(max_u, front_v), (max_u, rear_v)]]

"""The UTM grid by which Registry features are fetched and cached."""

import math
from typing import NamedTuple, Self

from lindero.geometry.bounds import Bounds, UtmPoint

CELL_SIDE_M = 200


class Cell(NamedTuple):
    column: int
    row: int

    @classmethod
    def from_point(cls, point: UtmPoint) -> Self:
        return cls(
            math.floor(point.easting / CELL_SIDE_M), math.floor(point.northing / CELL_SIDE_M)
        )

    @property
    def bounds(self) -> Bounds:
        return Bounds(
            self.column * CELL_SIDE_M,
            self.row * CELL_SIDE_M,
            (self.column + 1) * CELL_SIDE_M,
            (self.row + 1) * CELL_SIDE_M,
        )


def list_cells(bounds: Bounds) -> list[Cell]:
    """Return the cells that cover `bounds`, nearest to its center first."""
    first = Cell.from_point(UtmPoint(bounds.min_easting, bounds.min_northing))
    last = Cell.from_point(UtmPoint(bounds.max_easting, bounds.max_northing))
    cells = [
        Cell(column, row)
        for column in range(first.column, last.column + 1)
        for row in range(first.row, last.row + 1)
    ]
    return sorted(cells, key=lambda cell: math.dist(cell.bounds.center, bounds.center))

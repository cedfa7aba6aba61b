"""Points and axis-aligned rectangles in UTM zone 19N meters."""

from collections.abc import Sequence
from typing import NamedTuple, Self

Position = tuple[float, float]
RingCoordinates = list[Position]
PolygonCoordinates = list[RingCoordinates]


class UtmPoint(NamedTuple):
    easting: float
    northing: float


class Bounds(NamedTuple):
    min_easting: float
    min_northing: float
    max_easting: float
    max_northing: float

    @classmethod
    def from_center(cls, center: UtmPoint, half_side_m: float) -> Self:
        return cls(*center, *center).expand(half_side_m)

    @classmethod
    def from_positions(cls, positions: Sequence[Position]) -> Self:
        eastings, northings = zip(*positions, strict=True)
        return cls(min(eastings), min(northings), max(eastings), max(northings))

    @property
    def center(self) -> UtmPoint:
        return UtmPoint(
            (self.min_easting + self.max_easting) / 2, (self.min_northing + self.max_northing) / 2
        )

    @property
    def width_m(self) -> float:
        return self.max_easting - self.min_easting

    @property
    def height_m(self) -> float:
        return self.max_northing - self.min_northing

    @property
    def longest_side_m(self) -> float:
        return max(self.width_m, self.height_m)

    def expand(self, margin_m: float) -> Self:
        return type(self)(
            self.min_easting - margin_m,
            self.min_northing - margin_m,
            self.max_easting + margin_m,
            self.max_northing + margin_m,
        )

    def bisect(self) -> tuple[Self, Self]:
        """Split the longer side."""
        easting, northing = self.center
        if self.width_m >= self.height_m:
            return self._replace(max_easting=easting), self._replace(min_easting=easting)
        return self._replace(max_northing=northing), self._replace(min_northing=northing)

    def contains(self, other: "Bounds") -> bool:
        return (
            self.min_easting <= other.min_easting
            and other.max_easting <= self.max_easting
            and self.min_northing <= other.min_northing
            and other.max_northing <= self.max_northing
        )

    def intersects(self, other: "Bounds") -> bool:
        return (
            self.min_easting <= other.max_easting
            and other.min_easting <= self.max_easting
            and self.min_northing <= other.max_northing
            and other.min_northing <= self.max_northing
        )

"""Coarse WGS84 rings for drawing, computed for many rings at once."""

from collections.abc import Sequence
from itertools import accumulate, chain, groupby, pairwise

import numpy as np

from lindero.geometry.bounds import RingCoordinates
from lindero.geometry.projection import convert_array_to_wgs84

# About 0.1 m.
MAP_DEGREE_DECIMAL_COUNT = 6


def round_rings_to_wgs84(
    rings: Sequence[RingCoordinates], precision_m: float
) -> list[RingCoordinates]:
    """Snap UTM `rings` to a grid of `precision_m`, and return them closed, in (lon, lat)."""
    positions = np.array(list(chain.from_iterable(rings)), np.float64).reshape(-1, 2)
    snapped_positions = (positions / precision_m).round() * precision_m
    lons, lats = convert_array_to_wgs84(snapped_positions).round(MAP_DEGREE_DECIMAL_COUNT).T
    lon_lats = list(zip(lons.tolist(), lats.tolist(), strict=True))
    offsets = accumulate(map(len, rings), initial=0)
    return [_close_without_repeats(lon_lats[start:end]) for start, end in pairwise(offsets)]


def _close_without_repeats(ring: RingCoordinates) -> RingCoordinates:
    return [position for position, _ in groupby(ring + ring[:1])]

"""The Registry's rows: the fixed parcels, and generated lots around them anywhere on land."""

from collections.abc import Iterator
from functools import lru_cache
from random import Random

import shapely
from shapely.geometry import Polygon
from shapely.geometry.base import BaseGeometry

from dev.source_server.attributes import create_attributes
from dev.source_server.geodata import is_on_land
from dev.source_server.grid import Block, convert_frame_to_utm, convert_utm_to_frame, iterate_blocks
from dev.source_server.lots import list_irregular_lots, list_regular_lots
from dev.source_server.parcel import RegistryLayer, RegistryParcel, decode_designation
from dev.source_server.samples import SAMPLE_PARCELS

_BEFORE_2017_PROBABILITY = 0.33
_FRAME_PRECISION_M = 0.001

# Holes count as occupied, so that a point in a hole has no parcel.
_SAMPLE_FOOTPRINTS = [
    shapely.set_precision(convert_utm_to_frame(Polygon(part.exterior)), _FRAME_PRECISION_M)
    for parcel in SAMPLE_PARCELS.values()
    for part in shapely.get_parts(parcel.geometry)
]
_SAMPLE_AREA = shapely.union_all(_SAMPLE_FOOTPRINTS)
_SAMPLE_BLOCKS = {
    block
    for footprint in _SAMPLE_FOOTPRINTS
    for block in iterate_blocks(convert_frame_to_utm(footprint.representative_point()))
}


def iterate_parcels_near(utm_area: BaseGeometry) -> Iterator[RegistryParcel]:
    """Yield a superset of the parcels that intersect `utm_area`."""
    yield from SAMPLE_PARCELS.values()
    for block in iterate_blocks(utm_area):
        yield from _generate_parcels(block)


def iterate_designation_candidates(designation: str) -> Iterator[RegistryParcel]:
    """Yield a superset of the parcels whose designation is `designation`."""
    if len(designation) == 12 and designation.isdecimal():
        yield from iterate_parcels_near(decode_designation(designation))


@lru_cache(maxsize=4096)
def _generate_parcels(block: Block) -> tuple[RegistryParcel, ...]:
    random = Random(f"{block.column},{block.row}")
    lots = (
        _fit_around_samples(block)
        if block in _SAMPLE_BLOCKS
        else list_irregular_lots(block, random)
    )
    geometries = [convert_frame_to_utm(lot) for lot in lots]
    return tuple(
        _create_parcel(geometry, random) for geometry in geometries if is_on_land(geometry.centroid)
    )


def _fit_around_samples(block: Block) -> list[Polygon]:
    remainders = [lot.difference(_SAMPLE_AREA) for lot in list_regular_lots(block)]
    return [remainder.simplify(0) for remainder in remainders if not remainder.is_empty]


def _create_parcel(geometry: BaseGeometry, random: Random) -> RegistryParcel:
    is_before_2017 = random.random() < _BEFORE_2017_PROBABILITY
    layer = RegistryLayer.APPROVED_BEFORE_2017 if is_before_2017 else RegistryLayer.APPROVED
    return RegistryParcel(layer, geometry, create_attributes(layer, geometry, random))

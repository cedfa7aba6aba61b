"""A parcel's overlap with the environmental zones, in UTM 19N."""

import asyncio
from collections.abc import Iterable

import shapely
from shapely.geometry.base import BaseGeometry

from lindero.clock import get_now
from lindero.database import Database
from lindero.geometry.shapes import get_bounds, list_polygons
from lindero.sources.settings import SourceSettings
from lindero.sources.types import ZoneType
from lindero.zones.schemas import Risk, ZoneOverlap, ZoneTypeTotal
from lindero.zones.selection import ZoneSelection, select_zones

MIN_LISTED_OVERLAP_M2 = 0.5

# Up to this many parcel vertices times zone pieces, the overlay is quicker than a thread switch.
MAX_INLINE_OVERLAY_COST = 200


def _merge_shapes(shapes: Iterable[BaseGeometry]) -> BaseGeometry:
    polygons = [polygon for shape in shapes for polygon in list_polygons(shape)]
    return polygons[0] if len(polygons) == 1 else shapely.union_all(polygons)


def _measure_overlap(
    zone_type: ZoneType, overlap: BaseGeometry, parcel: BaseGeometry
) -> ZoneTypeTotal:
    return ZoneTypeTotal(
        zone_type=zone_type,
        affected_m2=round(overlap.area, 2),
        affected_pct=round(overlap.area / parcel.area * 100, 1),
    )


def compute_risk(parcel: BaseGeometry, zones: ZoneSelection) -> Risk | None:
    """Return None when no layer is loaded. Overlaps are unioned, so no ground counts twice."""
    if zones.synced_at is None:
        return None
    overlap_by_zone = {
        zone: _merge_shapes(shapely.intersection(parcel, shapely.from_wkb(wkb_pieces)))
        for zone, wkb_pieces in zones.wkb_pieces_by_zone.items()
    }
    overlaps: list[ZoneOverlap] = []
    totals: list[ZoneTypeTotal] = []
    for zone_type in ZoneType:
        overlap_by_name = {
            zone.zone_name: overlap
            for zone, overlap in overlap_by_zone.items()
            if zone.zone_type is zone_type
        }
        rows = [
            ZoneOverlap(zone_name=name, **dict(_measure_overlap(zone_type, overlap, parcel)))
            for name, overlap in overlap_by_name.items()
            if overlap.area > MIN_LISTED_OVERLAP_M2
        ]
        if rows:
            overlaps += sorted(rows, key=lambda row: (-row.affected_m2, row.zone_name or ""))
            union = _merge_shapes(overlap_by_name.values())
            totals.append(_measure_overlap(zone_type, union, parcel))
    return Risk(
        overlaps=overlaps,
        totals=totals,
        checked_zone_types=zones.checked_types,
        zone_data_updated_at=zones.synced_at,
        computed_at=get_now(),
    )


async def assess_risk(
    database: Database, settings: SourceSettings, parcel: BaseGeometry
) -> Risk | None:
    zones = await select_zones(database, settings, get_bounds(parcel))
    if zones.piece_count * shapely.get_num_coordinates(parcel) <= MAX_INLINE_OVERLAY_COST:
        return compute_risk(parcel, zones)
    return await asyncio.to_thread(compute_risk, parcel, zones)

"""Reading the stored zone pieces of an area."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, Executable, and_, bindparam, select

from lindero.database import Database
from lindero.geometry.bounds import Bounds
from lindero.models.spatial import build_bounds_parameters
from lindero.models.zones import ZoneLayerState, ZoneOverviewPiece, ZonePiece, ZonePieceColumns
from lindero.sources.settings import SourceSettings
from lindero.sources.types import ZoneType
from lindero.zones.layers import get_layers_by_key, list_checked_types

OVERVIEW_TOLERANCES_M = (15, 150)


class ZoneKey(NamedTuple):
    zone_type: ZoneType
    zone_name: str | None


@dataclass(frozen=True)
class ZoneSelection:
    wkb_pieces_by_zone: dict[ZoneKey, list[bytes]]
    checked_types: list[ZoneType]
    # Of the oldest loaded layer; None when no layer is loaded.
    synced_at: datetime | None

    @property
    def piece_count(self) -> int:
        return sum(map(len, self.wkb_pieces_by_zone.values()))


def _select_pieces(model: type[ZonePieceColumns], *conditions: ColumnElement[bool]) -> Executable:
    """One statement reads the layers with their pieces, so it never sees half of a refresh."""
    is_selected = and_(
        model.layer_key == ZoneLayerState.key, model.intersects_bound_parameters(), *conditions
    )
    return (
        select(ZoneLayerState.key, ZoneLayerState.synced_at, model.zone_name, model.wkb)
        .outerjoin_from(ZoneLayerState, model, is_selected)
        .where(ZoneLayerState.synced_at.is_not(None))
    )


_SELECT_EXACT_PIECES = _select_pieces(ZonePiece)
_SELECT_OVERVIEW_PIECES = _select_pieces(
    ZoneOverviewPiece, ZoneOverviewPiece.tolerance_m == bindparam("tolerance_m")
)


async def select_zones(
    database: Database, settings: SourceSettings, bounds: Bounds, max_error_m: float = 0
) -> ZoneSelection:
    """Return the pieces near `bounds`, from the coarsest copy that is within `max_error_m`."""
    tolerance_m = max((m for m in OVERVIEW_TOLERANCES_M if m <= max_error_m), default=0)
    statement = _SELECT_OVERVIEW_PIECES if tolerance_m else _SELECT_EXACT_PIECES
    rows = await database.execute_statement(
        statement, build_bounds_parameters(bounds) | {"tolerance_m": tolerance_m}
    )

    layers_by_key = get_layers_by_key(settings)
    synced_at_by_key: dict[str, datetime] = {}
    wkb_pieces_by_zone: dict[ZoneKey, list[bytes]] = defaultdict(list)
    for key, synced_at, zone_name, wkb in rows:
        if key not in layers_by_key:
            continue
        synced_at_by_key[key] = synced_at
        if wkb is not None:
            wkb_pieces_by_zone[ZoneKey(layers_by_key[key].zone_type, zone_name)].append(wkb)
    return ZoneSelection(
        wkb_pieces_by_zone=wkb_pieces_by_zone,
        checked_types=list_checked_types(layers_by_key, synced_at_by_key),
        synced_at=min(synced_at_by_key.values(), default=None),
    )

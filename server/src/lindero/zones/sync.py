"""Copying the configured zone layers into PostgreSQL."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from itertools import islice
from typing import Any

import shapely
import structlog
from shapely.errors import GEOSException
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from lindero.clock import get_now
from lindero.database import Database
from lindero.errors import SourceTimeoutError, SourceUnavailableError
from lindero.events.publisher import publish_event
from lindero.events.schemas import EventType
from lindero.geometry.simplification import simplify_shape
from lindero.geometry.subdivision import subdivide_shape
from lindero.models.spatial import build_shape_values
from lindero.models.zones import ZoneLayerState, ZoneOverviewPiece, ZonePiece, ZonePieceColumns
from lindero.sources.arcgis import ZoneLayerClient
from lindero.sources.http import create_http_client
from lindero.sources.records import ZoneRecord
from lindero.sources.settings import SourceSettings
from lindero.zones.layers import get_layers_by_key
from lindero.zones.selection import OVERVIEW_TOLERANCES_M

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=15)
# A copy that no process has scheduled for this long belongs to a removed layer. The delay protects
# the copies from one command that runs with incomplete settings.
ABANDONED_LAYER_AGE = timedelta(days=7)
INSERT_BATCH_SIZE = 2000
MAX_LOST_AREA_M2 = 0.5

logger = structlog.get_logger()

Row = dict[str, Any]


def _build_rows(key: str, records: Sequence[ZoneRecord]) -> dict[type[ZonePieceColumns], list[Row]]:
    exact_rows: list[Row] = []
    overview_rows: list[Row] = []
    for record in records:
        zone = {"layer_key": key, "zone_name": record.name}
        exact_rows += (zone | build_shape_values(piece) for piece in subdivide_shape(record.shape))
        overview_rows += (
            {**zone, **build_shape_values(piece), "tolerance_m": tolerance_m}
            for tolerance_m in OVERVIEW_TOLERANCES_M
            for piece in subdivide_shape(simplify_shape(record.shape, tolerance_m))
        )
    return {ZonePiece: exact_rows, ZoneOverviewPiece: overview_rows}


async def replace_layer(database: Database, key: str, records: Sequence[ZoneRecord]) -> None:
    """Swap the layer's copy in one transaction, so that an interruption keeps the previous one."""
    rows_by_model = await asyncio.to_thread(_build_rows, key, records)
    state = {"synced_at": get_now(), "next_refresh_at": get_now() + REFRESH_INTERVAL}
    async with database.begin() as session:
        # This comes first because its row lock serializes concurrent swaps of the layer.
        await session.execute(
            insert(ZoneLayerState)
            .values(key=key, **state)
            .on_conflict_do_update(index_elements=[ZoneLayerState.key], set_=state)
        )
        for model, rows in rows_by_model.items():
            await session.execute(delete(model).where(model.layer_key == key))
            remaining_rows = iter(rows)
            while batch := list(islice(remaining_rows, INSERT_BATCH_SIZE)):
                await session.execute(insert(model), batch)
        await publish_event(session, EventType.ZONES_CHANGED)


async def _check_missing_shapes(
    database: Database, key: str, records: Sequence[ZoneRecord]
) -> None:
    """Raise if a stored zone comes back without geometry, because its land would read as safe.

    Areas are compared because several features can share a name, or have none.
    """
    for name in {record.name for record in records if record.shape.is_empty}:
        async with database.autocommit() as session:
            wkb_pieces = await session.scalars(
                select(ZonePiece.wkb).where(ZonePiece.layer_key == key, ZonePiece.zone_name == name)
            )
        stored_area_m2 = sum(shapely.from_wkb(wkb).area for wkb in wkb_pieces)
        new_area_m2 = sum(record.shape.area for record in records if record.name == name)
        if stored_area_m2 - new_area_m2 > MAX_LOST_AREA_M2:
            raise SourceUnavailableError(f"stored zone name={name!r} has lost its geometry")
        logger.warning("zone_without_geometry_skipped", zone_name=name)


async def _schedule_retry(database: Database, key: str) -> None:
    state = {"next_refresh_at": get_now() + RETRY_INTERVAL}
    async with database.autocommit() as session:
        await session.execute(
            insert(ZoneLayerState)
            .values(key=key, **state)
            .on_conflict_do_update(index_elements=[ZoneLayerState.key], set_=state)
        )


async def _sync_layers(database: Database, settings: SourceSettings, keys: Sequence[str]) -> int:
    layers_by_key = get_layers_by_key(settings)
    failed_count = 0
    async with create_http_client() as http_client:
        for key in keys:
            layer = layers_by_key[key]
            log = logger.bind(zone_type=layer.zone_type, layer_path=layer.url.path)
            try:
                records = await ZoneLayerClient(http_client, settings, layer).download_zones()
                await _check_missing_shapes(database, key, records)
                await replace_layer(database, key, records)
            except (SourceTimeoutError, SourceUnavailableError, GEOSException) as error:
                log.error("zone_layer_sync_failed", error=str(error))
                await _schedule_retry(database, key)
                failed_count += 1
            else:
                log.info("zone_layer_synced", zone_count=len(records))
    return failed_count


async def sync_zone_layers(database: Database, settings: SourceSettings) -> int:
    """Download every layer now, and return how many failed and kept their previous copy."""
    return await _sync_layers(database, settings, list(get_layers_by_key(settings)))


async def refresh_due_zone_layers(database: Database, settings: SourceSettings) -> None:
    """Download the layers that are new, a day old, due for a retry, or requested."""
    layers_by_key = get_layers_by_key(settings)
    async with database.autocommit() as session:
        await session.execute(
            delete(ZoneLayerState).where(
                ZoneLayerState.key.not_in(layers_by_key),
                ZoneLayerState.next_refresh_at < get_now() - ABANDONED_LAYER_AGE,
            )
        )
        current_keys = set(
            await session.scalars(
                select(ZoneLayerState.key).where(ZoneLayerState.next_refresh_at > get_now())
            )
        )
    if due_keys := [key for key in layers_by_key if key not in current_keys]:
        await _sync_layers(database, settings, due_keys)


async def request_missing_layers(database: Database) -> None:
    """Make every layer that has no copy due for the worker's next run."""
    async with database.autocommit() as session:
        await session.execute(
            update(ZoneLayerState)
            .where(ZoneLayerState.synced_at.is_(None), ZoneLayerState.next_refresh_at > get_now())
            .values(next_refresh_at=get_now())
        )

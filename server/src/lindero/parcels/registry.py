"""Cached access to the Registry, within the cap on concurrent requests."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from enum import Enum, auto
from functools import partial

from lindero.concurrency import SingleFlight, gather_or_cancel
from lindero.database import Database
from lindero.errors import SourceTimeoutError, SourceUnavailableError
from lindero.geometry.bounds import Bounds, UtmPoint
from lindero.geometry.designation import decode_designation
from lindero.geometry.grid import Cell, list_cells
from lindero.parcels.cache import RegistryCache
from lindero.sources.http import create_http_client
from lindero.sources.record_set import RecordSet
from lindero.sources.registry import RegistryClient
from lindero.sources.settings import SourceSettings

POINT_SEARCH_RADIUS_M = 0.05
HINT_SEARCH_RADIUS_M = 500
# Bounds the work for a parcel with a mistyped vertex; its farther cells expire on their own.
MAX_INVALIDATED_RADIUS_M = 5000


class Traffic(Enum):
    """Each class has its own share of the request cap, so it never waits for another."""

    LOOKUP = auto()
    BACKGROUND = auto()
    SCAN = auto()


def _require_complete(record_set: RecordSet, description: str) -> RecordSet:
    if not record_set.is_complete:
        raise SourceUnavailableError(
            f"Registry response for {description} is truncated or too large"
        )
    return record_set


class Registry:
    def __init__(
        self, client: RegistryClient, cache: RegistryCache, settings: SourceSettings
    ) -> None:
        self._client = client
        self._cache = cache
        self._settings = settings
        self._loads = SingleFlight[RecordSet]()

        # A slot is one search, which sends one request per layer.
        slot_count = settings.registry_max_concurrent_requests // len(settings.registry_layers)
        self._background_slot_count, scan_slot_count = slot_count // 3, slot_count // 4
        lookup_slot_count = slot_count - self._background_slot_count - scan_slot_count
        self._slots = {
            Traffic.LOOKUP: asyncio.Semaphore(lookup_slot_count),
            Traffic.BACKGROUND: asyncio.Semaphore(self._background_slot_count),
            Traffic.SCAN: asyncio.Semaphore(scan_slot_count),
        }

    @asynccontextmanager
    async def enforce_deadline(self) -> AsyncIterator[None]:
        """Limit the whole block, with its queueing and all its searches, to the timeout."""
        timeout_seconds = self._settings.registry_timeout_seconds
        try:
            async with asyncio.timeout(timeout_seconds):
                yield
        except TimeoutError as error:
            raise SourceTimeoutError(
                f"Registry exceeded timeout_seconds={timeout_seconds:g}"
            ) from error

    async def search_area(self, bounds: Bounds, traffic: Traffic) -> RecordSet:
        """Ask the Registry, not the cache. The result can be incomplete."""
        async with self._slots[traffic]:
            return await self._client.search_area(bounds)

    async def search_designation(
        self, designation: str, bounds: Bounds | None, traffic: Traffic
    ) -> RecordSet:
        """Ask the Registry, not the cache. Annulments are found outside `bounds` too."""
        async with self._slots[traffic]:
            record_set = await self._client.search_designation(designation, bounds)
        return _require_complete(record_set, f"designation={designation}")

    async def get_point_records(self, point: UtmPoint) -> RecordSet:
        """Return a complete superset of the records at `point`."""
        cell = Cell.from_point(point)
        key = self._cache.get_cell_key(cell)
        search = partial(self.search_area, cell.bounds, Traffic.LOOKUP)
        cell_records = await self._loads.run(key, partial(self._load, key, search))
        return await self._complete_at_point(cell_records, point, Traffic.LOOKUP)

    async def reload_point_records(self, point: UtmPoint) -> RecordSet:
        """Like `get_point_records`, as background traffic that replaces the cached cell."""
        cell = Cell.from_point(point)
        cell_records = await self.search_area(cell.bounds, Traffic.BACKGROUND)
        await self._cache.write(
            self._cache.get_cell_key(cell), cell_records, self._settings.registry_cache_ttl_seconds
        )
        return await self._complete_at_point(cell_records, point, Traffic.BACKGROUND)

    async def get_designation_records(self, designation: str) -> RecordSet:
        key = self._cache.get_designation_key(designation)
        search = partial(self._search_hint_then_scan, designation)
        miss_ttl_seconds = self._settings.registry_miss_ttl_seconds
        return await self._loads.run(key, partial(self._load, key, search, miss_ttl_seconds))

    async def get_background_cells(
        self, cells: Sequence[Cell], before_fetch: Callable[[], Awaitable[None]]
    ) -> list[RecordSet]:
        """Return each cell's records, which are incomplete where the Registry truncated them.

        `before_fetch` is awaited before each missing cell, and raises to abandon the rest.
        """
        keys = [self._cache.get_cell_key(cell) for cell in cells]
        record_sets = await self._cache.read(keys)
        missing_cells = (
            (key, cell) for key, cell in zip(keys, cells, strict=True) if key not in record_sets
        )

        # Queueing only a few cells at a time lets other callers take turns with a large request.
        async def load_missing_cells() -> None:
            for key, cell in missing_cells:
                await before_fetch()
                record_sets[key] = await self._load_background_cell(key, cell)

        await gather_or_cancel(load_missing_cells() for _ in range(self._background_slot_count))
        return [record_sets[key] for key in keys]

    async def invalidate(
        self, designation: str | None, areas: Sequence[Bounds], changed_at: datetime
    ) -> None:
        """Drop the entries that still describe a parcel as it was before `changed_at`."""
        keys = {
            self._cache.get_cell_key(cell)
            for area in areas
            for cell in list_cells(
                Bounds.from_center(
                    area.center, min(area.longest_side_m / 2, MAX_INVALIDATED_RADIUS_M)
                )
            )
        }
        if designation:
            keys.add(self._cache.get_designation_key(designation))
        await self._cache.delete(keys, fetched_before=changed_at)

    async def _complete_at_point(
        self, cell_records: RecordSet, point: UtmPoint, traffic: Traffic
    ) -> RecordSet:
        if cell_records.is_complete:
            return cell_records
        bounds = Bounds.from_center(point, POINT_SEARCH_RADIUS_M)
        return _require_complete(await self.search_area(bounds, traffic), str(point))

    async def _load_background_cell(self, key: str, cell: Cell) -> RecordSet:
        # The slot is acquired before the load becomes shared, so a lookup never joins a load that
        # is queued behind background traffic. It is released when the load ends, not when this
        # caller leaves, because a lookup that joined keeps the requests running.
        slots = self._slots[Traffic.BACKGROUND]
        await slots.acquire()
        search = partial(self._client.search_area, cell.bounds)
        return await self._loads.run(key, partial(self._load, key, search), on_done=slots.release)

    async def _load(
        self,
        key: str,
        search: Callable[[], Awaitable[RecordSet]],
        empty_ttl_seconds: float | None = None,
    ) -> RecordSet:
        if record_set := (await self._cache.read([key])).get(key):
            return record_set
        record_set = await search()
        ttl_seconds = self._settings.registry_cache_ttl_seconds
        if not record_set.documents and empty_ttl_seconds is not None:
            ttl_seconds = empty_ttl_seconds
        await self._cache.write(key, record_set, ttl_seconds)
        return record_set

    async def _search_hint_then_scan(self, designation: str) -> RecordSet:
        hint_bounds = Bounds.from_center(decode_designation(designation), HINT_SEARCH_RADIUS_M)
        record_set = await self.search_designation(designation, hint_bounds, Traffic.LOOKUP)
        # An annulled record does not confirm the hint: the parcel in force can lie elsewhere.
        if any(not record.is_annulled for record in record_set.list_records()):
            return record_set
        return await self.search_designation(designation, None, Traffic.SCAN)


@asynccontextmanager
async def open_registry(settings: SourceSettings, database: Database) -> AsyncIterator[Registry]:
    async with create_http_client() as http_client:
        client = RegistryClient(http_client, settings)
        yield Registry(client, RegistryCache(database, settings), settings)

"""The PostgreSQL cache of Registry searches, by grid cell and by designation."""

from collections.abc import Collection
from dataclasses import fields
from datetime import datetime, timedelta

from sqlalchemy import Text, any_, bindparam, delete, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from lindero.clock import get_now
from lindero.database import Database
from lindero.digest import compute_digest
from lindero.geometry.grid import Cell
from lindero.models.parcels import RegistryCacheEntry
from lindero.sources.record_set import RecordSet
from lindero.sources.settings import SourceSettings

_RECORD_SET_FIELDS = [field.name for field in fields(RecordSet)]
_HAS_KEY = RegistryCacheEntry.key == any_(bindparam("keys", type_=ARRAY(Text)))
_SELECT_ENTRIES = select(
    RegistryCacheEntry.key, *(getattr(RegistryCacheEntry, name) for name in _RECORD_SET_FIELDS)
).where(_HAS_KEY, RegistryCacheEntry.expires_at > bindparam("now"))
_insert_entry = insert(RegistryCacheEntry)
_UPSERT_ENTRY = _insert_entry.on_conflict_do_update(
    index_elements=[RegistryCacheEntry.key],
    set_={name: _insert_entry.excluded[name] for name in ("expires_at", *_RECORD_SET_FIELDS)},
    where=RegistryCacheEntry.fetched_at < _insert_entry.excluded.fetched_at,
)


class RegistryCache:
    def __init__(self, database: Database, settings: SourceSettings) -> None:
        self._database = database
        # Entries that were fetched with other layers or attribute maps are never read.
        self._key_prefix = compute_digest(
            settings.model_dump_json(include={"registry_wfs_url", "registry_layers"})
        )

    def get_cell_key(self, cell: Cell) -> str:
        return f"{self._key_prefix}:cell:{cell.column}:{cell.row}"

    def get_designation_key(self, designation: str) -> str:
        return f"{self._key_prefix}:designation:{designation}"

    async def read(self, keys: Collection[str]) -> dict[str, RecordSet]:
        parameters = {"keys": list(keys), "now": get_now()}
        rows = await self._database.execute_statement(_SELECT_ENTRIES, parameters)
        return {key: RecordSet(*values) for key, *values in rows}

    async def write(self, key: str, record_set: RecordSet, ttl_seconds: float) -> None:
        expires_at = record_set.fetched_at + timedelta(seconds=ttl_seconds)
        await self._database.execute_statement(
            _UPSERT_ENTRY, {"key": key, "expires_at": expires_at, **vars(record_set)}
        )

    async def delete(self, keys: Collection[str], fetched_before: datetime) -> None:
        await self._database.execute_statement(
            delete(RegistryCacheEntry).where(
                _HAS_KEY, RegistryCacheEntry.fetched_at < fetched_before
            ),
            {"keys": list(keys)},
        )


async def delete_expired_entries(database: Database) -> None:
    async with database.autocommit() as session:
        await session.execute(
            delete(RegistryCacheEntry).where(RegistryCacheEntry.expires_at <= get_now())
        )

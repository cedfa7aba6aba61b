"""The parcels that a user has received. They are free for the rest of their period."""

from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lindero.database import Database
from lindero.errors import NotFoundError
from lindero.geometry.bounds import Bounds, UtmPoint
from lindero.models.quota import UserParcel
from lindero.models.spatial import build_shape_values

_UPDATED_COLUMNS = ("wkb", *Bounds._fields, "lookup_easting", "lookup_northing")
_insert_parcel = insert(UserParcel)
_UPSERT_PARCEL = _insert_parcel.on_conflict_do_update(
    index_elements=[UserParcel.user_id, UserParcel.parcel_id, UserParcel.period_key],
    set_={name: _insert_parcel.excluded[name] for name in _UPDATED_COLUMNS},
).returning(UserParcel.first_query_id)


class DeliveredParcel(Protocol):
    @property
    def id(self) -> str: ...
    @property
    def designation(self) -> str | None: ...
    @property
    def shape(self) -> BaseGeometry: ...


async def save_user_parcels(
    connection: AsyncConnection,
    parcels: Sequence[DeliveredParcel],
    *,
    user_id: UUID,
    period_key: str,
    lookup_point: UtmPoint | None,
    query_id: UUID | None,
) -> int:
    """Insert or update `parcels`, and return how many the query `query_id` first delivered."""
    rows = [
        {
            "user_id": user_id,
            "parcel_id": parcel.id,
            "period_key": period_key,
            "designation": parcel.designation,
            "first_query_id": query_id,
            "lookup_easting": lookup_point.easting if lookup_point else None,
            "lookup_northing": lookup_point.northing if lookup_point else None,
            **build_shape_values(parcel.shape),
        }
        for parcel in parcels
    ]
    return list(await connection.scalars(_UPSERT_PARCEL, rows)).count(query_id)


async def get_user_parcel(database: Database, user_id: UUID, parcel_id: str) -> UserParcel:
    """Return the user's latest row for `parcel_id`, from any period."""
    async with database.autocommit() as session:
        user_parcel = await session.scalar(
            select(UserParcel)
            .where(UserParcel.user_id == user_id, UserParcel.parcel_id == parcel_id)
            .order_by(UserParcel.period_key.desc())
            .limit(1)
        )
    if user_parcel is None:
        raise NotFoundError(f"user has not looked up parcel_id={parcel_id}")
    return user_parcel

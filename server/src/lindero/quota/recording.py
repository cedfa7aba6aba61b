"""Recording a lookup and counting it, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lindero.auth.sessions import AuthenticatedUser
from lindero.database import Database
from lindero.errors import UnauthorizedError
from lindero.events.publisher import publish_event
from lindero.events.schemas import EventType
from lindero.geometry.bounds import UtmPoint
from lindero.models.accounts import User
from lindero.models.quota import Query, QueryMethod, QueryStatus, QueryUsage, UserParcel
from lindero.quota.period import get_period_key
from lindero.quota.schemas import Quota
from lindero.quota.service import build_quota, build_quota_error
from lindero.quota.user_parcels import DeliveredParcel, save_user_parcels

# Locking the user row as well makes a concurrent account deletion wait, or yields no row after it.
_LOCK_USAGE = (
    insert(QueryUsage)
    .from_select(
        [QueryUsage.user_id, QueryUsage.period_key, QueryUsage.used_count],
        select(User.id, bindparam("key", type_=Text), literal(0))
        .where(User.id == bindparam("owner_id"))
        .with_for_update(read=True, key_share=True),
    )
    .on_conflict_do_update(
        index_elements=[QueryUsage.user_id, QueryUsage.period_key],
        set_={"used_count": QueryUsage.used_count},
    )
    .returning(QueryUsage.used_count)
)
_INCREMENT_USAGE = (
    update(QueryUsage)
    .where(QueryUsage.user_id == bindparam("owner_id"), QueryUsage.period_key == bindparam("key"))
    .values(used_count=QueryUsage.used_count + 1)
)
_INSERT_QUERY = insert(Query)


@dataclass(frozen=True)
class QueryInput:
    method: QueryMethod
    text: str
    lat: float | None = None
    lon: float | None = None
    point: UtmPoint | None = None


async def _lock_usage(connection: AsyncConnection, user_id: UUID, period_key: str) -> int:
    """Return the used count, and hold off the user's other lookups until the commit."""
    used_count = await connection.scalar(_LOCK_USAGE, {"owner_id": user_id, "key": period_key})
    if used_count is None:
        raise UnauthorizedError("account was deleted during the lookup")
    return used_count


async def record_query(
    database: Database,
    user: AuthenticatedUser,
    query_input: QueryInput,
    status: QueryStatus,
    parcels: Sequence[DeliveredParcel] = (),
) -> Quota:
    """Store the query with its matching `parcels`, and return the resulting quota.

    The query counts once if any parcel is new this month. At the limit it is free if any parcel
    is not new, and otherwise raises `QuotaExceededError` and stores nothing.
    """
    period_key, query_id = get_period_key(), uuid4()
    async with database.begin() as session:
        connection = await session.connection()
        quota = build_quota(user, period_key, await _lock_usage(connection, user.id, period_key))
        is_counted = False
        if parcels:
            new_count = await save_user_parcels(
                connection,
                parcels,
                user_id=user.id,
                period_key=period_key,
                lookup_point=query_input.point,
                query_id=query_id,
            )
            is_exhausted = quota.remaining_count == 0
            if is_exhausted and new_count == len(parcels):
                raise build_quota_error(quota)
            is_counted = new_count > 0 and not is_exhausted

        await connection.execute(
            _INSERT_QUERY,
            {
                "id": query_id,
                "user_id": user.id,
                "method": query_input.method,
                "input": query_input.text,
                "lat": query_input.lat,
                "lon": query_input.lon,
                "parcel_id": parcels[0].id if parcels else None,
                "status": status,
                "is_counted": is_counted,
            },
        )
        if not is_counted:
            return quota
        await connection.execute(_INCREMENT_USAGE, {"owner_id": user.id, "key": period_key})
        await publish_event(session, EventType.QUOTA_CHANGED, user.id)
        return build_quota(user, period_key, quota.used_count + 1)


async def record_refresh(
    database: Database, stored: UserParcel, parcels: Sequence[DeliveredParcel]
) -> None:
    """Store what a refresh of `stored` delivered, in the period of its lookup and uncounted."""
    if not parcels:
        return
    async with database.begin() as session:
        connection = await session.connection()
        await _lock_usage(connection, stored.user_id, stored.period_key)
        await save_user_parcels(
            connection,
            parcels,
            user_id=stored.user_id,
            period_key=stored.period_key,
            lookup_point=stored.lookup_point,
            query_id=None,
        )

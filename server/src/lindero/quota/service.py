"""Reading a user's usage, and the check that precedes any Registry request."""

import shapely
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from lindero.auth.sessions import AuthenticatedUser
from lindero.database import Database
from lindero.errors import QuotaExceededError
from lindero.geometry.bounds import Bounds, UtmPoint
from lindero.models.quota import QueryUsage, UserParcel
from lindero.models.spatial import build_bounds_parameters
from lindero.quota.period import get_period_end, get_period_key
from lindero.quota.schemas import Quota

_SELECT_USED_COUNT = select(QueryUsage.used_count).where(
    QueryUsage.user_id == bindparam("user_id"), QueryUsage.period_key == bindparam("period_key")
)


def build_quota(user: AuthenticatedUser, period_key: str, used_count: int) -> Quota:
    monthly_limit = user.entitlement.monthly_limit
    return Quota(
        used_count=used_count,
        monthly_limit=monthly_limit,
        remaining_count=None if monthly_limit is None else max(0, monthly_limit - used_count),
        resets_at=get_period_end(period_key),
    )


def build_quota_error(quota: Quota) -> QuotaExceededError:
    return QuotaExceededError(
        f"used_count={quota.used_count} has reached monthly_limit={quota.monthly_limit}"
    )


async def get_quota(session: AsyncSession, user: AuthenticatedUser) -> Quota:
    period_key = get_period_key()
    parameters = {"user_id": user.id, "period_key": period_key}
    return build_quota(user, period_key, await session.scalar(_SELECT_USED_COUNT, parameters) or 0)


async def list_period_designations(session: AsyncSession, user: AuthenticatedUser) -> list[str]:
    """Return the designations that `user` can open this month without using quota."""
    designations = await session.scalars(
        select(UserParcel.designation)
        .where(UserParcel.user_id == user.id, UserParcel.period_key == get_period_key())
        .distinct()
    )
    return sorted(designation for designation in designations if designation)


async def _is_in_period_parcel(
    session: AsyncSession, user: AuthenticatedUser, point: UtmPoint
) -> bool:
    candidates = await session.scalars(
        select(UserParcel).where(
            UserParcel.user_id == user.id,
            UserParcel.period_key == get_period_key(),
            UserParcel.intersects_bound_parameters(),
        ),
        build_bounds_parameters(Bounds.from_center(point, 0)),
    )
    return any(shapely.intersects_xy(candidate.shape, *point) for candidate in candidates)


async def check_quota(database: Database, user: AuthenticatedUser, target: UtmPoint | str) -> None:
    """Raise `QuotaExceededError` at the limit, unless `target` is a parcel of this month.

    `target` is a point or a designation.
    """
    if user.entitlement.monthly_limit is None:
        return
    period_key = get_period_key()
    parameters = {"user_id": user.id, "period_key": period_key}
    used_count = (await database.execute_statement(_SELECT_USED_COUNT, parameters)).scalar()
    quota = build_quota(user, period_key, used_count or 0)
    if quota.remaining_count != 0:
        return
    async with database.autocommit() as session:
        if isinstance(target, str):
            is_recorded = target in await list_period_designations(session, user)
        else:
            is_recorded = await _is_in_period_parcel(session, user, target)
    if not is_recorded:
        raise build_quota_error(quota)

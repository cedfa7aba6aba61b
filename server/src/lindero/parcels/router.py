from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Path

from lindero.parcels import lookup, refresh, surroundings
from lindero.parcels.dependencies import ParcelContextDep
from lindero.parcels.schemas import (
    LookupRequest,
    LookupResponse,
    RefreshResponse,
    RiskResponse,
    Surroundings,
)
from lindero.rate_limits.dependencies import limit_per_user
from lindero.rate_limits.service import RateLimit, enforce_rate_limit

REFRESH_RATE_LIMIT = RateLimit("parcel_refresh", 60, timedelta(minutes=1))
RISK_RATE_LIMIT = RateLimit("parcel_risk", 60, timedelta(minutes=1))
SURROUNDINGS_RATE_LIMIT = RateLimit("parcel_surroundings", 60, timedelta(minutes=1))

ParcelId = Annotated[str, Path(pattern=r"^[\w-]{1,200}$")]

router = APIRouter(prefix="/parcels", tags=["parcels"])


@router.post("/lookup")
async def look_up_parcel(
    context: ParcelContextDep, request: Annotated[LookupRequest, Body(discriminator="method")]
) -> LookupResponse:
    """Finds the parcels at a point or with a designation. A new parcel uses one query."""
    limit = RateLimit("lookup", context.settings.lookup_rate_limit_per_minute, timedelta(minutes=1))
    await enforce_rate_limit(context.database, limit, context.user.id)
    return await lookup.look_up_parcel(context, request)


@router.get("/{parcel_id}", dependencies=[Depends(limit_per_user(REFRESH_RATE_LIMIT))])
async def refresh_parcel(context: ParcelContextDep, parcel_id: ParcelId) -> RefreshResponse:
    """Asks the Registry again about a parcel that the user has looked up. Uses no query."""
    return await refresh.refresh_parcel(context, parcel_id)


@router.post("/{parcel_id}/risk", dependencies=[Depends(limit_per_user(RISK_RATE_LIMIT))])
async def retry_risk(context: ParcelContextDep, parcel_id: ParcelId) -> RiskResponse:
    """Computes the risk again, and requests any zone layer that is missing. Uses no query."""
    return await refresh.retry_risk(context, parcel_id)


@router.get(
    "/{parcel_id}/surroundings", dependencies=[Depends(limit_per_user(SURROUNDINGS_RATE_LIMIT))]
)
async def get_surroundings(context: ParcelContextDep, parcel_id: ParcelId) -> Surroundings:
    """Returns the outlines and zones around a parcel that the user has looked up."""
    return await surroundings.get_surroundings(context, parcel_id)

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from lindero.map import outlines, zones
from lindero.map.schemas import GeoBounds, MapZonesResponse, OutlinesResponse
from lindero.parcels.dependencies import ParcelContextDep
from lindero.rate_limits.dependencies import limit_per_user
from lindero.rate_limits.service import RateLimit

OUTLINES_RATE_LIMIT = RateLimit("map_outlines", 60, timedelta(minutes=1))
ZONES_RATE_LIMIT = RateLimit("map_zones", 60, timedelta(minutes=1))

View = Annotated[GeoBounds, Query()]

router = APIRouter(prefix="/map", tags=["map"])


@router.get("/outlines", dependencies=[Depends(limit_per_user(OUTLINES_RATE_LIMIT))])
async def get_outlines(context: ParcelContextDep, view: View) -> OutlinesResponse:
    """Returns the parcel outlines of a view of at most 1,000 m a side. Uses no query."""
    return await outlines.get_outlines(context, view)


@router.get("/zones", dependencies=[Depends(limit_per_user(ZONES_RATE_LIMIT))])
async def get_map_zones(context: ParcelContextDep, view: View) -> MapZonesResponse:
    """Returns the environmental zones of a view of any size, simplified for its scale."""
    return await zones.get_map_zones(context.database, context.settings, view)

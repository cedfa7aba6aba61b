from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from lindero.map import outlines, zones
from lindero.map.schemas import GeoBounds, MapZonesResponse, OutlinesResponse
from lindero.parcels.dependencies import ParcelContextDep
from lindero.rate_limits.service import RateLimit, enforce_rate_limit

OUTLINES_RATE_LIMIT = RateLimit("map_outlines", 60, timedelta(minutes=1))
ZONES_RATE_LIMIT = RateLimit("map_zones", 60, timedelta(minutes=1))

View = Annotated[GeoBounds, Query()]

router = APIRouter(prefix="/map", tags=["map"])


@router.get("/outlines")
async def get_outlines(context: ParcelContextDep, view: View) -> OutlinesResponse:
    """Returns the parcel outlines of a view of at most 1,000 m a side. Uses no query."""
    await enforce_rate_limit(context.database, OUTLINES_RATE_LIMIT, context.user.id)
    return await outlines.get_outlines(context.registry, view)


@router.get("/zones")
async def get_map_zones(context: ParcelContextDep, view: View) -> MapZonesResponse:
    """Returns the environmental zones of a view of any size, simplified for its scale."""
    await enforce_rate_limit(context.database, ZONES_RATE_LIMIT, context.user.id)
    return await zones.get_map_zones(context.database, context.settings, view)

from datetime import timedelta

from fastapi import APIRouter, Depends, Request

from lindero.links.schemas import ResolveLinkRequest, ResolveLinkResponse
from lindero.links.service import resolve_short_link
from lindero.rate_limits.dependencies import limit_per_user
from lindero.rate_limits.service import RateLimit

LINK_RATE_LIMIT = RateLimit("link_resolution", max_requests=30, window=timedelta(minutes=1))

router = APIRouter(prefix="/links", tags=["links"])


@router.post("/resolve", dependencies=[Depends(limit_per_user(LINK_RATE_LIMIT))])
async def resolve_link(body: ResolveLinkRequest, request: Request) -> ResolveLinkResponse:
    """Returns the map URL that a short link redirects to. Uses no quota."""
    url = await resolve_short_link(request.app.state.short_link_transport, body.url)
    return ResolveLinkResponse(url=url)

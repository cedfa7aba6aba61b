from collections.abc import Awaitable, Callable
from ipaddress import IPv6Address, IPv6Network

from fastapi import Request

from lindero.auth.dependencies import CurrentUser
from lindero.dependencies import DatabaseDep
from lindero.rate_limits.service import RateLimit, enforce_rate_limit

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    """Returns the client's IPv4 address, or the /64 that an IPv6 subscriber can roam in.

    uvicorn takes the address from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS.
    """
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def limit_per_user(limit: RateLimit) -> Callable[..., Awaitable[None]]:
    """Builds a dependency that authenticates the request and counts it against `limit`."""

    async def enforce_user_limit(database: DatabaseDep, user: CurrentUser) -> None:
        await enforce_rate_limit(database, limit, user.id)

    return enforce_user_limit

"""Expands map short links by reading `Location` headers.

A page body is never read: it describes the requester's location, not the link's.
"""

import asyncio
import re
from urllib.parse import urljoin

import httpx

from lindero.errors import LinkNotAllowedError, LinkUnresolvedError

MAX_HOPS = 5
TIMEOUT_SECONDS = 8
USER_AGENT = "Lindero (map short link resolver)"

# The only hosts that this server requests.
SHORT_LINK_HOSTS = frozenset(
    {"maps.app.goo.gl", "goo.gl", "g.co", "share.google", "maps.apple", "binged.it", "her.is"}
)

# Where a chain may end. These hosts are returned to the app and never requested.
MAP_HOST_PATTERN = re.compile(
    r"([a-z]+\.)?(google\.(com|(com?\.)?[a-z]{2})|(apple|bing|here|waze)\.com|openstreetmap\.org)"
)


def _parse_https_url(text: str, base_url: str = "") -> httpx.URL:
    try:
        url = httpx.URL(urljoin(base_url, text))
    except (httpx.InvalidURL, ValueError) as error:
        raise LinkNotAllowedError("url is malformed") from error
    if url.scheme != "https" or url.port is not None or url.userinfo:
        raise LinkNotAllowedError("url must be HTTPS, with no port and no credentials")
    return url


def _get_host(url: httpx.URL) -> str:
    """Returns the ASCII host. `URL.host` raises on invalid Punycode."""
    return url.raw_host.decode("ascii")


async def _fetch_location(transport: httpx.AsyncBaseTransport, url: httpx.URL) -> str:
    # A bare transport keeps no cookies between users and follows no redirect by itself.
    request = httpx.Request("GET", url, headers={"User-Agent": USER_AGENT})
    response = await transport.handle_async_request(request)
    await response.aclose()
    if not response.has_redirect_location:
        raise LinkUnresolvedError(
            f"host={_get_host(url)} answered status={response.status_code} with no redirect"
        )
    return response.headers["Location"]


async def _follow_redirects(transport: httpx.AsyncBaseTransport, url: httpx.URL) -> httpx.URL:
    for _ in range(MAX_HOPS):
        if _get_host(url) not in SHORT_LINK_HOSTS:
            raise LinkNotAllowedError("host is not a known map short link service")
        url = _parse_https_url(await _fetch_location(transport, url), base_url=str(url))
        if MAP_HOST_PATTERN.fullmatch(_get_host(url)):
            return url
    raise LinkUnresolvedError(f"link exceeded max_hops={MAX_HOPS}")


async def resolve_short_link(transport: httpx.AsyncBaseTransport, short_url: str) -> str:
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return str(await _follow_redirects(transport, _parse_https_url(short_url)))
    except TimeoutError as error:
        raise LinkUnresolvedError(f"link exceeded timeout_seconds={TIMEOUT_SECONDS}") from error
    except httpx.HTTPError as error:
        raise LinkUnresolvedError(f"link request failed with {type(error).__name__}") from error

import asyncio

import httpx
import pytest

from tests.helpers.clients import get_error

SHORT_URL = "https://maps.app.goo.gl/abc"
MAP_URL = "https://www.google.com/maps/place/Casa/@18.48,-69.93,17z/data=!3d18.4861!4d-69.9312"


class UnreadableBody(httpx.AsyncByteStream):
    def __aiter__(self):
        raise AssertionError("the response body was read")


class FakeLinkTransport(httpx.AsyncBaseTransport):
    def __init__(self):
        self.locations = {}
        self.requested_urls = []

    async def handle_async_request(self, request):
        self.requested_urls.append(str(request.url))
        location = self.locations.get(str(request.url))
        if isinstance(location, Exception):
            raise location
        if location is None:
            return httpx.Response(200, stream=UnreadableBody())
        return httpx.Response(302, headers={"Location": location}, stream=UnreadableBody())


@pytest.fixture
def transport():
    return FakeLinkTransport()


@pytest.fixture
async def app(start_app, settings, transport):
    return await start_app(settings, short_link_transport=transport)


def resolve(client, url=SHORT_URL):
    return client.post("/links/resolve", json={"url": url})


@pytest.mark.parametrize(
    "map_url",
    [
        MAP_URL,
        "https://www.google.com.do/maps?q=18.4861,-69.9312",
        "https://maps.apple.com/place?coordinate=18.4861%2C-69.9312",
    ],
)
async def test_map_url_is_returned_and_not_requested(client, transport, map_url):
    transport.locations = {SHORT_URL: map_url}

    assert (await resolve(client)).json() == {"url": map_url}
    assert transport.requested_urls == [SHORT_URL]


async def test_five_hops_with_relative_locations_are_followed(client, transport):
    transport.locations = {f"https://goo.gl/{hop}": f"/{hop + 1}" for hop in range(1, 5)}
    transport.locations["https://goo.gl/5"] = MAP_URL

    assert (await resolve(client, "https://goo.gl/1")).json() == {"url": MAP_URL}


async def test_redirect_loop_stops_after_five_requests(client, transport):
    transport.locations = {SHORT_URL: SHORT_URL}

    assert get_error(await resolve(client)) == (502, "link_unresolved")
    assert len(transport.requested_urls) == 5


DISALLOWED_URLS = [
    "http://maps.app.goo.gl/abc",
    "https://example.com/abc",
    "https://maps.app.goo.gl.example.com/abc",
    "https://www.google.com.example.com/maps",
    "https://maps.app.goo.gl@example.com/abc",
    "https://user@maps.app.goo.gl/abc",
    "https://maps.app.goo.gl:8443/abc",
    "https://xn--a/abc",
    "https://[/abc",
]


@pytest.mark.parametrize("url", DISALLOWED_URLS)
async def test_disallowed_url_is_not_requested(client, transport, url):
    assert get_error(await resolve(client, url)) == (422, "link_not_allowed")
    assert transport.requested_urls == []


@pytest.mark.parametrize("url", DISALLOWED_URLS)
async def test_disallowed_redirect_is_not_followed(client, transport, url):
    transport.locations = {SHORT_URL: url}

    assert get_error(await resolve(client)) == (422, "link_not_allowed")
    assert transport.requested_urls == [SHORT_URL]


async def test_page_without_a_redirect_returns_502(client):
    assert get_error(await resolve(client)) == (502, "link_unresolved")


async def test_connection_failure_returns_502(client, transport):
    transport.locations = {SHORT_URL: httpx.ConnectError("refused")}

    assert get_error(await resolve(client)) == (502, "link_unresolved")


async def test_timeout_returns_502(client, transport, monkeypatch):
    monkeypatch.setattr("lindero.links.service.TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(transport, "handle_async_request", lambda _request: asyncio.Future())

    assert get_error(await resolve(client)) == (502, "link_unresolved")


async def test_request_31_in_a_minute_returns_429(client):
    await asyncio.gather(*(resolve(client) for _ in range(30)))

    assert get_error(await resolve(client)) == (429, "rate_limited")

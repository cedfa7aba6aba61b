"""Stands in for the short-link services. docs/development.md lists the links."""

import httpx

_PIN_URL = "https://www.google.com/maps/search/18.466048,+-69.928164"

REDIRECTS = {
    "https://maps.app.goo.gl/LinderoPin": _PIN_URL,
    "https://goo.gl/maps/LinderoTwoHops": "https://maps.app.goo.gl/LinderoPin",
    "https://maps.apple/p/LinderoPin": "https://maps.apple.com/place?coordinate=18.466048,-69.928164",
    "https://maps.app.goo.gl/LinderoViewport": "https://www.google.com/maps/@18.4661,-69.9282,17z",
    "https://maps.app.goo.gl/LinderoNoCoordinates": "https://www.google.com/maps/place/Moca",
}


def _answer_request(request: httpx.Request) -> httpx.Response:
    location = REDIRECTS.get(str(request.url.copy_with(query=None)))
    if location is None:
        return httpx.Response(404)
    return httpx.Response(302, headers={"Location": location})


def create_short_link_transport() -> httpx.MockTransport:
    return httpx.MockTransport(_answer_request)

"""A WFS that holds only the rows that a test adds, and that shows which requests are open."""

import asyncio
from dataclasses import dataclass

import httpx
import pytest
from shapely.geometry import Point, box, mapping
from shapely.geometry.base import BaseGeometry

from dev.source_server.cql import Filter, parse_cql
from dev.source_server.parcel import RegistryLayer, RegistryParcel, encode_designation
from lindero.geometry.projection import convert_to_wgs84

# An inland corner of the cell grid.
ORIGIN_EASTING, ORIGIN_NORTHING = 350_000, 2_100_000


def create_lot(x=10, y=10, width_m=20, height_m=30):
    """Returns a rectangle whose southwest corner is (x, y) meters from the origin."""
    easting, northing = ORIGIN_EASTING + x, ORIGIN_NORTHING + y
    return box(easting, northing, easting + width_m, northing + height_m)


def create_point(x, y):
    return Point(ORIGIN_EASTING + x, ORIGIN_NORTHING + y)


def build_view(shape):
    (west, south), (east, north) = convert_to_wgs84([shape.bounds[:2], shape.bounds[2:]])
    return {"west": west, "south": south, "east": east, "north": north}


async def tap(client, shape):
    [(lon, lat)] = convert_to_wgs84(shape.point_on_surface().coords)
    body = {"method": "tap", "input": "", "lat": lat, "lon": lon}
    return await client.post("/parcels/lookup", json=body)


async def search(client, designation):
    body = {"method": "designation", "input": designation, "designation": designation}
    return await client.post("/parcels/lookup", json=body)


def list_parcels(response):
    body = response.json()
    return [body["parcel"], *(match["parcel"] for match in body["otherMatches"])]


def get_parcel(response):
    assert response.status_code == 200, response.text
    return response.json()["parcel"]


@dataclass
class Row:
    layer: RegistryLayer
    geometry: BaseGeometry | None
    attributes: dict

    @property
    def designation(self):
        return self.attributes["Posicional"]

    def matches(self, layer, row_filter: Filter):
        if self.layer != layer or (self.geometry is None and row_filter.area is not None):
            return False
        return row_filter.matches(RegistryParcel(self.layer, self.geometry, self.attributes))


class FakeRegistry:
    def __init__(self):
        self.rows = []
        self.filters = []
        self.server_limit = None
        self.open_request_count = 0
        self.peak_request_count = 0
        self._should_hold = lambda _layer, _filter: False
        self._released = asyncio.Event()

    def add(self, geometry, layer=RegistryLayer.APPROVED, **attributes):
        if "Posicional" not in attributes:
            attributes["Posicional"] = encode_designation(geometry.point_on_surface())
        self.rows.append(Row(layer, geometry, {"Expediente": "6632020001", **attributes}))
        return self.rows[-1]

    def hold_requests(self, should_hold=lambda _layer, _filter: True):
        self._should_hold = should_hold

    def release_requests(self):
        self._released.set()

    async def respond(self, request):
        parameters = request.url.params
        row_filter = parse_cql(parameters["CQL_FILTER"])
        self.filters.append(row_filter)
        self.open_request_count += 1
        self.peak_request_count = max(self.peak_request_count, self.open_request_count)
        try:
            if self._should_hold(parameters["typeNames"], row_filter):
                await self._released.wait()
        finally:
            self.open_request_count -= 1
        features = [
            {
                "geometry": None if row.geometry is None else mapping(row.geometry),
                "properties": row.attributes,
            }
            for row in self.rows
            if row.matches(parameters["typeNames"], row_filter)
        ]
        count = self.server_limit or int(parameters["count"])
        return httpx.Response(200, json={"features": features[:count]})


@pytest.fixture
def registry(respx_mock, settings):
    fake_registry = FakeRegistry()
    respx_mock.get(str(settings.registry_wfs_url)).mock(side_effect=fake_registry.respond)
    yield fake_registry
    fake_registry.release_requests()

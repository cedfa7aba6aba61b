import json

import pytest

from lindero.errors import SourceUnavailableError
from lindero.sources.settings import DEFAULT_REGISTRY_LAYERS
from lindero.sources.wfs_response import parse_layer_response

RING = [[400_000, 2_040_000], [400_010, 2_040_000], [400_010, 2_040_010], [400_000, 2_040_000]]


def parse(geometry, max_count=10, **members):
    body = json.dumps({"features": [{"geometry": geometry, "properties": {}}], **members})
    return parse_layer_response(bytearray(body.encode()), DEFAULT_REGISTRY_LAYERS[0], max_count)


def create_polygon(ring=RING):
    return {"type": "Polygon", "coordinates": [ring]}


@pytest.mark.parametrize("extra_ordinates", [[12.5], [None], [0, -3.4e38]])
def test_further_ordinates_are_dropped(extra_ordinates):
    [record] = parse(create_polygon([[*xy, *extra_ordinates] for xy in RING])).records

    assert record.polygons == [[[tuple(xy) for xy in RING]]]


@pytest.mark.parametrize(
    "geometry",
    [
        None,
        {"type": "Point", "coordinates": RING[0]},
        {"type": "MultiPolygon", "coordinates": [[]]},
        create_polygon([]),
        create_polygon(RING[:2]),
    ],
)
def test_geometry_without_area_gives_a_record_without_a_boundary(geometry):
    [record] = parse(geometry).records

    assert not record.has_boundary


@pytest.mark.parametrize(
    ("members", "is_complete"),
    [
        ({"totalFeatures": "unknown"}, True),
        ({"totalFeatures": 1, "numberMatched": 1}, True),
        ({"totalFeatures": 2}, False),
        ({"numberMatched": 2}, False),
        ({"max_count": 1}, False),
    ],
)
def test_truncation_is_detected(members, is_complete):
    assert parse(create_polygon(), **members).is_complete is is_complete


@pytest.mark.parametrize(
    "ring",
    [[[-69.9, 18.4], [-69.8, 18.4], [-69.8, 18.5]], [*RING, [float("nan"), 0]], [*RING, [1]]],
    ids=["degrees", "nan", "one ordinate"],
)
def test_invalid_coordinates_fail_the_layer(ring):
    with pytest.raises(SourceUnavailableError):
        parse(create_polygon(ring))


def test_another_crs_fails_the_layer():
    with pytest.raises(SourceUnavailableError, match="crs"):
        parse(create_polygon(), crs={"properties": {"name": "urn:ogc:def:crs:EPSG::26719"}})

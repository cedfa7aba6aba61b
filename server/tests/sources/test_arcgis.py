import httpx
import pytest

from lindero.errors import SourceUnavailableError
from lindero.sources.arcgis import ZoneLayerClient
from lindero.sources.settings import SourceSettings, ZoneLayer

SETTINGS = SourceSettings(registry_wfs_url="http://registry.test/ows")
METADATA = {
    "maxRecordCount": 2,
    "fields": [
        {"name": "NOMBRE", "type": "esriFieldTypeString"},
        {"name": "FID", "type": "esriFieldTypeOID"},
    ],
}
RING = [[400_000, 2_040_000], [400_010, 2_040_000], [400_010, 2_040_010], [400_000, 2_040_000]]


def create_page(*object_ids, ring=RING, **members):
    features = [
        {"attributes": {"FID": object_id, "NOMBRE": f"Z{object_id}"}, "geometry": {"rings": [ring]}}
        for object_id in object_ids
    ]
    return {"features": features, "spatialReference": {"wkid": 32619}, **members}


async def download(pages_by_offset, name_attribute="nombre"):
    def respond(request):
        offset = request.url.params.get("resultOffset")
        return httpx.Response(200, json=pages_by_offset[int(offset)] if offset else METADATA)

    layer = ZoneLayer(zone_type="flood", url="http://zones.test/0/", name_attribute=name_attribute)
    async with httpx.AsyncClient(transport=httpx.MockTransport(respond)) as http_client:
        return await ZoneLayerClient(http_client, SETTINGS, layer).download_zones()


async def test_short_page_with_the_limit_flag_is_not_the_last():
    zones = await download({0: create_page(1, exceededTransferLimit=True), 1: create_page(2, 3)})

    assert [zone.name for zone in zones] == ["Z1", "Z2", "Z3"]


async def test_feature_without_geometry_has_an_empty_shape():
    page = create_page(1, 2)
    del page["features"][0]["geometry"]

    assert [zone.shape.is_empty for zone in await download({0: page})] == [True, False]


@pytest.mark.parametrize(
    ("last_page", "expected_message"),
    [
        (create_page(1, 2, exceededTransferLimit=True), "repeated a FID"),
        (create_page(exceededTransferLimit=True), "still reports more"),
        (create_page(3, spatialReference={"wkid": 102100, "latestWkid": 3857}), "wkid=102100"),
        ({"error": {"code": 400}}, "returned an error"),
    ],
)
async def test_bad_later_page_fails_the_layer(last_page, expected_message):
    with pytest.raises(SourceUnavailableError, match=expected_message):
        await download({0: create_page(1, 2, exceededTransferLimit=True), 2: last_page})


async def test_degrees_labeled_as_utm_fail_the_layer():
    page = create_page(1, ring=[[-70, 18], [-69, 18], [-69, 19], [-70, 18]])

    with pytest.raises(SourceUnavailableError, match="no polygon in the Dominican Republic"):
        await download({0: page})


async def test_unknown_name_attribute_fails_the_layer():
    with pytest.raises(SourceUnavailableError, match="name_attribute='NAME'"):
        await download({0: create_page(1)}, name_attribute="NAME")

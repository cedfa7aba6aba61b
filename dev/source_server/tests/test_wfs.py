import pytest

from dev.source_server.parcel import RegistryLayer
from dev.source_server.wfs import WFS_PATH

BBOX_FILTER = "BBOX(the_geom,401900,2041900,402100,2042100)"
DESIGNATION_FILTER = "Posicional = '401234567890'"


async def get_features(client, cql_filter, layer=RegistryLayer.APPROVED, **parameters):
    parameters |= {"typeNames": layer, "CQL_FILTER": cql_filter}
    return await client.get(WFS_PATH, params=parameters)


@pytest.mark.parametrize(
    "cql_filter", [DESIGNATION_FILTER, f"{BBOX_FILTER} AND {DESIGNATION_FILTER}"]
)
async def test_designation_filter_finds_the_sample(client, cql_filter):
    [feature] = (await get_features(client, cql_filter)).json()["features"]
    assert feature["properties"]["FechaInsc"] == "15/06/2018 3:10:00 p.\u00a0m."


async def test_count_truncates_silently(client):
    collection = (await get_features(client, BBOX_FILTER, count=2)).json()
    assert (len(collection["features"]), collection["totalFeatures"]) == (2, "unknown")


async def test_empty_result_has_no_crs(client):
    collection = (await get_features(client, "Posicional = '000000000000'")).json()
    assert (collection["features"], collection["crs"]) == ([], None)


async def test_designation_filter_on_historical_layer_is_xml_error_with_http_200(client):
    response = await get_features(client, DESIGNATION_FILTER, RegistryLayer.HISTORICAL)
    assert response.status_code == 200
    assert "Illegal property name" in response.text


async def test_bbox_and_cql_filter_exclude_each_other(client):
    response = await get_features(client, DESIGNATION_FILTER, bbox="0,0,1,1")
    assert "ows:ExceptionReport" in response.text


async def test_several_layers_return_http_500(client):
    assert (await get_features(client, BBOX_FILTER, ",".join(RegistryLayer))).status_code == 500


async def test_layer_fault_leaves_other_layers_working(client):
    await client.put("/control/behavior", json={"faults": {RegistryLayer.ANNULLED: "http_error"}})
    assert (await get_features(client, BBOX_FILTER, RegistryLayer.ANNULLED)).status_code == 503
    assert (await get_features(client, BBOX_FILTER)).status_code == 200


async def test_annulment_moves_the_parcel_to_the_annulled_layer(client):
    await client.put("/control/parcels/401234567890", json={"isAnnulled": True})
    approved = await get_features(client, DESIGNATION_FILTER)
    annulled = await get_features(client, DESIGNATION_FILTER, RegistryLayer.ANNULLED)
    assert (approved.json()["numberReturned"], annulled.json()["numberReturned"]) == (0, 1)


async def test_request_count_restarts_on_reset(client):
    await get_features(client, BBOX_FILTER)
    await client.post("/control/reset")
    await get_features(client, BBOX_FILTER)
    assert (await client.get("/control/request-counts")).json()["registry"] == 1

from dev.source_server.arcgis import MAP_SERVER_PATH


async def query_protected_layer(client, **parameters):
    parameters |= {"f": "json", "outSR": 32619}
    return await client.get(f"{MAP_SERVER_PATH}/0/query", params=parameters)


async def test_only_the_last_page_lacks_exceeded_transfer_limit(client):
    pages = [(await query_protected_layer(client, resultOffset=offset)).json() for offset in (0, 3)]
    assert ["exceededTransferLimit" in page for page in pages] == [True, False]


async def test_error_body_fault_is_an_error_object_with_http_200(client):
    await client.put("/control/behavior", json={"faults": {"zones": "error_body"}})
    response = await query_protected_layer(client)
    assert (response.status_code, response.json()["error"]["code"]) == (200, 400)

import pytest

from lindero.api import build_openapi
from lindero.app import MAX_BODY_BYTES
from lindero.error_handlers import STATUS_BY_ERROR_CODE
from lindero.errors import ErrorCode
from tests.helpers.clients import get_error

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/health"}
PRIVATE_OPERATIONS = [
    (method, path)
    for path, operations in build_openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
async def test_operation_requires_a_token(anonymous_client, method, path):
    assert get_error(await anonymous_client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("path", ["/docs", "/openapi.json", "/unknown"])
async def test_unknown_path_returns_404(client, path):
    assert get_error(await client.get(path)) == (404, "not_found")


async def test_production_server_allows_no_cross_origin_request(client):
    response = await client.get("/me", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_declared_oversized_body_returns_413(client):
    response = await client.post("/auth/code", content=bytes(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_endless_chunked_body_returns_413(client):
    async def stream_body():
        while True:
            yield bytes(1024)

    response = await client.post("/auth/code", content=stream_body())

    assert get_error(response) == (413, "payload_too_large")


async def test_validation_error_names_the_field_without_its_value(client):
    response = await client.patch("/me", json={"language": "secret-value"})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.language: Input should be 'es' or 'en'",
    }


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)

"""Sends invalid and generated input to every operation, and expects no server error."""

import json
import random
from urllib.parse import quote, urlencode

import httpx
import pytest
from sqlalchemy import delete

from lindero.api import build_openapi
from lindero.models.rate_limits import RateLimitCounter
from tests.helpers.clients import create_client
from tests.helpers.fake_registry import build_view, create_lot

SEED = 20270111
GENERATED_COUNT = 25

INVALID_VALUES = [
    *(None, True, [], {}, [[]], {"a": {}}),
    *(float("nan"), float("inf"), -float("inf"), 1e308, 5e-324, -0.0, 10**400, -1, 90, -180),
    *("", " ", "\x00", "a\x00b", "\ud800", "\r\n", "'; --", "%", "../..", "٤٠١٢٣٤٥٦٧٨٩٠"),
    "a" * 5000,
]
INVALID_BODIES = [
    *(b"", b"{", b"null", b"[]", b"\xff\xfe\x00", b'{"\\ud800": 1}', b"[" * 30_000, b"9" * 5000),
    *(
        b"--b",
        b"--b\r\n\r\n--b--",
        b'--b\r\nContent-Disposition: form-data; name="message"\r\n\r\n',
    ),
]
CONTENT_TYPES = [
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=b",
    "multipart/form-data; boundary=b; charset=undefined",
    "text/plain",
]

VIEW = build_view(create_lot())
PARCEL_PATH = {"parcel_id": "abc"}
# Each operation that takes input, with where the input goes and a valid example of it.
EXAMPLES = [
    ("post", "/auth/code", "json", {"email": "ana@example.com", "language": "es"}),
    ("post", "/auth/verify", "json", {"email": "ana@example.com", "code": "123456"}),
    ("patch", "/me", "json", {"language": "en"}),
    ("post", "/parcels/lookup", "json", {"method": "tap", "input": "", "lat": 19, "lon": -70.4}),
    (
        "post",
        "/parcels/lookup",
        "json",
        {"method": "designation", "input": "", "designation": "401234567890"},
    ),
    ("get", "/parcels/{parcel_id}", "path", PARCEL_PATH),
    ("post", "/parcels/{parcel_id}/risk", "path", PARCEL_PATH),
    ("get", "/parcels/{parcel_id}/surroundings", "path", PARCEL_PATH),
    ("get", "/map/outlines", "query", VIEW),
    ("get", "/map/zones", "query", VIEW),
    ("post", "/entitlements/sync", "json", {"receipt": "receipt"}),
    ("post", "/links/resolve", "json", {"url": "https://maps.app.goo.gl/abc"}),
    ("post", "/support", "form", {"message": "Hola", "attachments": ""}),
]
BODY_OPERATIONS = sorted({example[:2] for example in EXAMPLES if example[2] in ("json", "form")})


@pytest.fixture
async def client(start_app, settings, user, database, registry):
    """A client whose requests reach their handlers, because no rate limit accumulates."""
    redirect = httpx.Response(302, headers={"Location": "https://maps.apple.com/"})
    app = await start_app(settings, short_link_transport=httpx.MockTransport(lambda _: redirect))

    async def reset_rate_limits(_request):
        async with database.autocommit() as session:
            await session.execute(delete(RateLimitCounter))

    client = create_client(app, user)
    client.event_hooks["request"].append(reset_rate_limits)
    return client


def mutate_value(generator, value):
    if not isinstance(value, str):
        return generator.choice([value, generator.uniform(-180, 180), generator.uniform(-90, 90)])
    index = generator.randint(0, len(value))
    return (
        value[:index] + chr(generator.randrange(generator.choice([128, 0x10000]))) + value[index:]
    )


def generate_inputs(example):
    for name in example:
        yield {other: value for other, value in example.items() if other != name}
        yield from (example | {name: value} for value in INVALID_VALUES)
    generator = random.Random(SEED)
    for _ in range(GENERATED_COUNT):
        name = generator.choice(list(example))
        yield example | {name: mutate_value(generator, example[name])}


def send_input(client, method, path, location, values):
    encoded = {name: str(value).encode(errors="surrogatepass") for name, value in values.items()}
    match location:
        case "json":
            headers = {"Content-Type": "application/json"}
            return client.request(method, path, content=json.dumps(values), headers=headers)
        case "form":
            return client.request(method, path, files={k: (None, v) for k, v in encoded.items()})
        case "query":
            return client.request(method, f"{path}?{urlencode(encoded)}")
        case "path":
            return client.request(
                method, path.format(parcel_id=quote(encoded.get("parcel_id", b"")))
            )


def test_examples_cover_every_operation_that_takes_input():
    assert {example[:2] for example in EXAMPLES} == {
        (method, path)
        for path, operations in build_openapi()["paths"].items()
        for method, operation in operations.items()
        if operation.keys() & {"parameters", "requestBody"}
    }


@pytest.mark.parametrize(("method", "path", "location", "example"), EXAMPLES)
async def test_invalid_field_causes_no_server_error(client, method, path, location, example):
    for values in generate_inputs(example):
        response = await send_input(client, method, path, location, values)

        assert not response.is_server_error, ascii(values)


@pytest.mark.parametrize(("method", "path"), BODY_OPERATIONS)
@pytest.mark.parametrize("content_type", CONTENT_TYPES)
async def test_malformed_body_returns_invalid_request(client, method, path, content_type):
    for body in INVALID_BODIES:
        response = await client.request(
            method, path, content=body, headers={"Content-Type": content_type}
        )

        assert response.json()["code"] == "invalid_request", body[:80]


@pytest.mark.parametrize(
    "token", [b"", b"a.b.c", b"\xff\xfe", b"e30.e30.", b"W10.W10.", b"a" * 9000]
)
async def test_malformed_token_returns_401(client, token):
    response = await client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from sqlalchemy import text, update
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from lindero.clock import get_local_date
from lindero.entitlements.plans import GRACE_PERIOD
from lindero.entitlements.service import apply_purchase, expire_entitlements
from lindero.events.publisher import publish_event, publish_revocation
from lindero.events.schemas import EventType
from lindero.models.entitlements import Plan, UserEntitlement
from tests.helpers.clients import create_client
from tests.helpers.processes import build_environment, start_api_process
from tests.helpers.receipts import FakeReceiptVerifier, create_purchase
from tests.helpers.waiting import TIMEOUT_SECONDS


@pytest.fixture
async def port(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield listener.getsockname()[1]
        server.should_exit = True
        await serving


@pytest.fixture
async def open_socket(port):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect_to_events(port))


def connect_to_events(port):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None)


async def receive_type(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))["type"]


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_type(websocket)
    return websocket.close_code


async def authenticate(websocket, user):
    await websocket.send(json.dumps({"token": user.token}))
    assert await receive_type(websocket) == "ready"
    return websocket


async def publish(database, event_type, user_id=None):
    async with database.begin() as session:
        await publish_event(session, event_type, user_id)


@pytest.fixture
async def websocket(open_socket, user):
    return await authenticate(await open_socket(), user)


async def test_event_reaches_a_client_of_another_api_process(start_app, settings, user):
    app = await start_app(settings, receipt_verifier=FakeReceiptVerifier())
    async with (
        start_api_process(build_environment(settings)) as (_, other_client),
        connect_to_events(other_client.base_url.port) as websocket,
    ):
        await authenticate(websocket, user)

        await create_client(app, user).post("/entitlements/sync", json={"receipt": "{}"})

        assert await receive_type(websocket) == "entitlement_changed"


async def test_event_of_another_user_is_not_delivered(websocket, database, create_user):
    await publish(database, EventType.QUOTA_CHANGED, (await create_user()).id)
    await publish(database, EventType.ZONES_CHANGED)

    assert await receive_type(websocket) == "zones_changed"


async def test_event_of_a_rolled_back_transaction_is_not_delivered(websocket, database, user):
    async with database.begin() as session:
        await publish_event(session, EventType.QUOTA_CHANGED, user.id)
        await session.rollback()
    await publish(database, EventType.ZONES_CHANGED)

    assert await receive_type(websocket) == "zones_changed"


async def test_repeated_receipt_sends_no_second_event(websocket, database, user):
    await apply_purchase(database, user.id, create_purchase())
    await receive_type(websocket)

    await apply_purchase(database, user.id, create_purchase())
    await publish(database, EventType.ZONES_CHANGED)

    assert await receive_type(websocket) == "zones_changed"


async def test_expiry_job_notifies_the_user(open_socket, database, create_user):
    websocket = await authenticate(await open_socket(), await create_user(Plan.BASIC))
    async with database.begin() as session:
        await session.execute(
            update(UserEntitlement).values(period_end=get_local_date() - GRACE_PERIOD)
        )

    await expire_entitlements(database)

    assert await receive_type(websocket) == "entitlement_changed"


@pytest.mark.parametrize("message", ['{"token": "wrong"}', '{"token": 1}', "[]", "text", b"\xff"])
async def test_invalid_first_message_closes_with_4401(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 4401


async def test_socket_that_sends_no_token_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr("lindero.events.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 1013


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_revoking_the_token_closes_with_4401(websocket, client, method, path):
    await client.request(method, path)

    assert await receive_close_code(websocket) == 4401


async def test_sign_out_on_another_device_keeps_the_socket_open(websocket, database, user):
    async with database.begin() as session:
        await publish_revocation(session, user.id)
    await publish(database, EventType.QUOTA_CHANGED, user.id)

    assert await receive_type(websocket) == "quota_changed"


async def terminate_other_connections(database):
    async with database.autocommit() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND usename = current_user "
                "AND pid <> pg_backend_pid()"
            )
        )


async def test_lost_database_connection_closes_with_1013(websocket, database):
    await terminate_other_connections(database)

    assert await receive_close_code(websocket) == 1013


async def test_events_resume_after_a_lost_database_connection(
    websocket, open_socket, database, user
):
    await terminate_other_connections(database)
    await receive_close_code(websocket)
    new_websocket = await authenticate(await open_socket(), user)

    await publish(database, EventType.QUOTA_CHANGED, user.id)

    assert await receive_type(new_websocket) == "quota_changed"

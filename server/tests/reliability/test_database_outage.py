import asyncio

import pytest
from pydantic import SecretStr
from sqlalchemy import text

from lindero.models.support import SupportTicket
from tests.helpers.clients import get_error
from tests.helpers.database_proxy import DatabaseProxy
from tests.helpers.databases import count_rows, has_blocked_statement
from tests.helpers.processes import build_environment, start_worker, wait_for_log
from tests.helpers.tickets import PNG, post_ticket
from tests.helpers.waiting import wait_until


@pytest.fixture
async def database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": SecretStr(database_proxy.url)})


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_outage_returns_503(client, database_proxy, path):
    await client.get(path)
    database_proxy.stop()

    assert get_error(await client.get(path)) == (503, "service_unavailable")


async def test_first_requests_after_a_restart_succeed(client, database_proxy):
    await asyncio.gather(*(client.get("/me") for _ in range(5)))
    database_proxy.stop()
    await database_proxy.start()

    responses = await asyncio.gather(*(client.get("/me") for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_connection_lost_inside_a_transaction_stores_nothing(
    client, database, database_proxy
):
    async with database.begin() as session:
        await session.execute(text("LOCK TABLE support_attachments"))
        request = asyncio.create_task(post_ticket(client, attachments=[PNG]))
        await wait_until(lambda: has_blocked_statement(database))

        database_proxy.stop()

        assert get_error(await request) == (503, "service_unavailable")
    assert await count_rows(database, SupportTicket) == 0


async def test_backend_terminated_inside_a_statement_returns_503(client, database):
    async with database.begin() as session:
        await session.execute(text("LOCK TABLE user_sessions"))
        request = asyncio.create_task(client.get("/me"))
        await wait_until(lambda: has_blocked_statement(database))

        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )

        assert get_error(await request) == (503, "service_unavailable")


async def test_worker_started_during_an_outage_recovers(
    client, settings, database_proxy, smtp_server
):
    await post_ticket(client)
    database_proxy.stop()
    environment = build_environment(settings)

    async with start_worker(environment) as worker:
        await wait_for_log(worker, "job_failed")
        await database_proxy.start()
        await wait_until(lambda: smtp_server.messages)

    assert len(smtp_server.messages) == 1

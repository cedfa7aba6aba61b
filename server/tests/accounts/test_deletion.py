import asyncio

import pytest
from sqlalchemy import text

from lindero.entitlements.service import apply_purchase
from lindero.models import Base
from lindero.models.support import SupportAttachment
from tests.helpers.clients import create_client, get_error
from tests.helpers.databases import count_rows, has_blocked_statement
from tests.helpers.fake_registry import create_lot, tap
from tests.helpers.receipts import create_purchase
from tests.helpers.tickets import PNG, post_ticket
from tests.helpers.waiting import wait_until


async def find_tables_with_user(database, user):
    """Searches the text of every row of every table for the user's id and address."""
    async with database.autocommit() as session:
        return {
            table_name
            for table_name in Base.metadata.tables
            if await session.scalar(
                text(f"SELECT count(*) FROM {table_name} AS t WHERE t::text LIKE ANY(:patterns)"),
                {"patterns": [f"%{user.id}%", f"%{user.email}%"]},
            )
        }


@pytest.fixture
async def user_tables(client, user, database, registry):
    """Uses every feature that stores data, and returns the tables that then name the user."""
    await client.post("/auth/code", json={"email": user.email})
    await tap(client, registry.add(create_lot()).geometry)
    await post_ticket(client, attachments=[PNG])
    await apply_purchase(database, user.id, create_purchase())
    return await find_tables_with_user(database, user)


def test_fixture_fills_every_table_that_can_name_a_user(user_tables):
    assert user_tables == {
        table.name
        for table in Base.metadata.tables.values()
        if {"user_id", "email", "subject"} & set(table.columns.keys())
    }


@pytest.mark.usefixtures("user_tables")
async def test_deletion_leaves_no_row_of_the_user(client, user, database):
    assert (await client.delete("/me")).status_code == 204

    assert await find_tables_with_user(database, user) == set()
    assert await count_rows(database, SupportAttachment) == 0


async def test_deletion_keeps_the_rows_of_other_users(
    app, create_user, user, user_tables, database
):
    await create_client(app, await create_user()).delete("/me")

    assert await find_tables_with_user(database, user) == user_tables


async def test_deletion_revokes_the_token(client):
    await client.delete("/me")

    assert get_error(await client.get("/me")) == (401, "unauthorized")


async def test_request_that_overlaps_the_deletion_returns_401(client, database):
    async with database.begin() as session:
        await session.execute(text("DELETE FROM users"))
        request = asyncio.create_task(post_ticket(client))
        await wait_until(lambda: has_blocked_statement(database))

    assert get_error(await request) == (401, "unauthorized")

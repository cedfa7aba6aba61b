import os
import sys
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import anyio
import asyncpg
from sqlalchemy import func, make_url, select, text

from dev.database import disconnect_own_clients

SERVER_DIRECTORY = Path(__file__).parents[2]
BASE_URL = make_url(os.environ.get("LINDERO_DATABASE_URL") or "postgresql:///lindero")


def build_database_url(database_name):
    return BASE_URL.set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_maintenance_database():
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        yield connection
    finally:
        await connection.close()


async def run_alembic(database_url, *arguments):
    result = await anyio.run_process(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "LINDERO_DATABASE_URL": database_url},
        stderr=None,
    )
    return result.stdout.decode()


@asynccontextmanager
async def create_migrated_database():
    """Yields the URL of a new database, and drops the database afterwards."""
    database_name = f"lindero_test_{uuid4().hex}"
    async with connect_to_maintenance_database() as connection:
        await connection.execute(f"CREATE DATABASE {database_name}")
    try:
        await run_alembic(build_database_url(database_name), "upgrade", "head")
        yield build_database_url(database_name)
    finally:
        async with connect_to_maintenance_database() as connection:
            await disconnect_own_clients(connection, database_name)
            await connection.execute(f"DROP DATABASE {database_name}")


async def count_rows(database, model):
    async with database.autocommit() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def has_blocked_statement(database):
    async with database.autocommit() as session:
        return await session.scalar(
            text(
                "SELECT count(*) > 0 FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )

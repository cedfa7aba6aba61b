import asyncio

from alembic import context
from sqlalchemy import Connection

from lindero.database import open_database
from lindero.models import Base
from lindero.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    async with (
        open_database(DatabaseSettings()) as database,
        database.engine.connect() as connection,
    ):
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())

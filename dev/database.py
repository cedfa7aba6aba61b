"""Creates or drops the database that LINDERO_DATABASE_URL names: `python -m dev.database`."""

import asyncio
import getpass
import sys
from urllib.parse import unquote, urlsplit

import asyncpg
import typer

from lindero.settings import DatabaseSettings

_MAINTENANCE_DATABASE = "postgres"
_CONNECT_TIMEOUT_SECONDS = 5

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("create")
def create_database() -> None:
    """Create the database unless it exists."""
    asyncio.run(_execute("CREATE DATABASE {name}", skip_if_exists=True))


@cli.command("drop")
def drop_database() -> None:
    """Drop the database if it exists."""
    asyncio.run(_execute("DROP DATABASE IF EXISTS {name}", disconnect_clients=True))


async def disconnect_own_clients(connection: asyncpg.Connection, database_name: str) -> None:
    """`DROP DATABASE WITH (FORCE)` fails for an ordinary role while autovacuum is connected."""
    await connection.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = $1 AND usename = current_user",
        database_name,
    )


async def _execute(
    statement: str, *, skip_if_exists: bool = False, disconnect_clients: bool = False
) -> None:
    url = DatabaseSettings().database_url.get_secret_value()
    name = unquote(urlsplit(url).path.removeprefix("/"))
    role = urlsplit(url).username or getpass.getuser()
    connection = await _connect(url, role)
    try:
        exists = await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name)
        if disconnect_clients:
            await disconnect_own_clients(connection, name)
        if not (exists and skip_if_exists):
            quoted_name = await connection.fetchval("SELECT quote_ident($1)", name)
            await connection.execute(statement.format(name=quoted_name))
    except asyncpg.InsufficientPrivilegeError as error:
        sys.exit(
            f"PostgreSQL refused: {error}. Let the role create databases:\n"
            f"  sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        )
    finally:
        await connection.close()


async def _connect(url: str, role: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(
            url, database=_MAINTENANCE_DATABASE, timeout=_CONNECT_TIMEOUT_SECONDS
        )
    except OSError as error:
        sys.exit(
            f"PostgreSQL is not reachable: {error}\n"
            "Start it (`sudo service postgresql start` or `brew services start postgresql`),\n"
            "or set LINDERO_DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/lindero."
        )
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        sys.exit(
            f"PostgreSQL refused the login: {error}. Create the role:\n"
            f"  sudo -u postgres createuser --createdb {role}\n"
            "or set LINDERO_DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/lindero."
        )


if __name__ == "__main__":
    cli()

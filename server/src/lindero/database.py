from collections.abc import AsyncIterator, Iterator, Mapping
from contextlib import asynccontextmanager, contextmanager
from typing import Any

import asyncpg
from sqlalchemy import Executable, Result, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

from lindero.errors import DatabaseUnavailableError
from lindero.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

OUTAGE_SQLSTATE_PREFIXES = (
    "08",  # connection_exception
    "25006",  # read_only_sql_transaction, as during a failover
    "28",  # invalid_authorization_specification
    "3D",  # invalid_catalog_name
    "40",  # transaction_rollback
    "53",  # insufficient_resources
    "55",  # object_not_in_prerequisite_state
    "57",  # operator_intervention
)


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": settings.database_url.get_secret_value(),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": settings.database_statement_timeout_seconds,
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
    return engine


def _discard_closed_connection(
    _connection: DBAPIConnection, pool_entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Replaces a connection that the server closed, without the round trip of `pool_pre_ping`."""
    connection: asyncpg.Connection = pool_entry.driver_connection
    if connection.is_closed():
        raise DisconnectionError


def _is_outage(error: Exception) -> bool:
    if isinstance(error, OSError | PoolTimeoutError):
        return True
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    sqlstate = getattr(driver_error, "sqlstate", None) or ""
    return sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)


@contextmanager
def _translate_outage() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        if _is_outage(error):
            raise DatabaseUnavailableError(
                f"database is unavailable: {type(error).__name__}"
            ) from error
        raise


class Database:
    """Hands out short sessions. An outage surfaces as `DatabaseUnavailableError`."""

    def __init__(self, engine: AsyncEngine) -> None:
        self.engine = engine
        self._create_session = async_sessionmaker(engine, expire_on_commit=False)
        self._autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Opens a transaction that commits on exit and rolls back on an exception."""
        with _translate_outage():
            async with self._create_session.begin() as session:
                yield session

    @asynccontextmanager
    async def autocommit(self) -> AsyncIterator[AsyncSession]:
        """Opens a session that commits each statement, saving the BEGIN and COMMIT round trips."""
        with _translate_outage():
            async with self._create_session(bind=self._autocommit_engine) as session:
                yield session

    async def execute_statement(
        self, statement: Executable, parameters: Mapping[str, object]
    ) -> Result[*tuple[Any, ...]]:
        """Commits one statement without the cost of an ORM session, for the per-request path."""
        with _translate_outage():
            async with self._autocommit_engine.connect() as connection:
                return await connection.execute(statement, parameters)


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    engine = create_engine(settings)
    try:
        yield Database(engine)
    finally:
        await engine.dispose()

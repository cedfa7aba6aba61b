import asyncio
import os
from contextlib import suppress
from pathlib import Path

import asyncpg
from sqlalchemy import make_url

DEFAULT_SOCKET_DIRECTORIES = ["/run/postgresql", "/var/run/postgresql", "/tmp"]


def _find_socket_path(database_url, port):
    """Searches where a client does, because only a superuser can ask the server."""
    host = make_url(database_url).query.get("host") or os.environ.get("PGHOST")
    directories = [host] if host else DEFAULT_SOCKET_DIRECTORIES
    paths = (Path(directory, f".s.PGSQL.{port}") for directory in directories)
    return next(path for path in paths if path.exists())


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()


class DatabaseProxy:
    """A TCP proxy to the test database. Stopping it looks like a PostgreSQL outage."""

    def __init__(self, database_url):
        self._database_url = database_url
        self._port = 0
        self._writers = []

    @property
    def url(self):
        url = make_url(self._database_url).set(host="127.0.0.1", port=self._port, query={})
        return url.render_as_string(hide_password=False)

    async def start(self):
        connection = await asyncpg.connect(self._database_url)
        self._upstream = await connection.fetchrow(
            "SELECT host(inet_server_addr()) AS host, current_setting('port')::int AS port"
        )
        if self._upstream["host"] is None:
            self._socket_path = _find_socket_path(self._database_url, self._upstream["port"])
        await connection.close()
        self._server = await asyncio.start_server(self._serve_client, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _serve_client(self, client_reader, client_writer):
        self._writers.append(client_writer)
        if self._upstream["host"] is None:
            reader, writer = await asyncio.open_unix_connection(self._socket_path)
        else:
            reader, writer = await asyncio.open_connection(*self._upstream)
        await asyncio.gather(
            _copy_stream(client_reader, writer), _copy_stream(reader, client_writer)
        )

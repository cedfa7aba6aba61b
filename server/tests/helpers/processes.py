"""Runs the production commands as child processes."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import anyio
import httpx

from tests.helpers.databases import SERVER_DIRECTORY
from tests.helpers.waiting import TIMEOUT_SECONDS

BIN_DIRECTORY = Path(sys.executable).parent


def build_environment(settings):
    inherited = {name: value for name, value in os.environ.items() if "LINDERO_" not in name}
    return inherited | {
        "LINDERO_DATABASE_URL": settings.database_url.get_secret_value(),
        "LINDERO_JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "LINDERO_REGISTRY_WFS_URL": str(settings.registry_wfs_url),
        "LINDERO_SMTP_HOST": settings.smtp_host,
        "LINDERO_SMTP_SENDER": settings.smtp_sender,
        "LINDERO_SMTP_PORT": str(settings.smtp_port),
        "LINDERO_SMTP_SECURITY": settings.smtp_security,
    }


async def run_cli(environment, *arguments):
    return await anyio.run_process(
        [BIN_DIRECTORY / "lindero", *arguments], env=environment, check=False
    )


@asynccontextmanager
async def _start_process(environment, program, *arguments, **options):
    process = await asyncio.create_subprocess_exec(
        BIN_DIRECTORY / program, *arguments, cwd=SERVER_DIRECTORY, env=environment, **options
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


def start_worker(environment):
    return _start_process(environment, "lindero", "worker", stderr=asyncio.subprocess.PIPE)


async def wait_for_log(process, text):
    await asyncio.wait_for(process.stderr.readuntil(text.encode()), TIMEOUT_SECONDS)


@asynccontextmanager
async def start_api_process(environment):
    """Yields a uvicorn process that has started to answer, and a client of it."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        arguments = ("--factory", "lindero.app:create_app", "--fd", str(descriptor))
        async with (
            _start_process(environment, "uvicorn", *arguments, pass_fds=[descriptor]) as process,
            httpx.AsyncClient(
                base_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
            ) as client,
        ):
            (await client.get("/health")).raise_for_status()
            yield process, client

import httpx
import pytest

from dev.source_server.app import create_app


@pytest.fixture
async def client():
    transport = httpx.ASGITransport(create_app())
    async with httpx.AsyncClient(transport=transport, base_url="http://sources.test") as client:
        yield client

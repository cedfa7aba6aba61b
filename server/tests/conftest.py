from contextlib import AsyncExitStack
from functools import partial

import pytest
from hypothesis import settings as hypothesis_settings

from lindero.app import create_app
from lindero.database import open_database
from lindero.models import Base
from lindero.settings import DatabaseSettings, Settings
from tests.helpers.clients import create_client
from tests.helpers.databases import create_migrated_database
from tests.helpers.smtp import FakeSmtpServer
from tests.helpers.users import create_signed_in_user

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_database(database_url):
    async with open_database(DatabaseSettings(database_url=database_url)) as database:
        yield database


@pytest.fixture
async def database(shared_database):
    """The run's database, emptied."""
    async with shared_database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())
    return shared_database


@pytest.fixture
async def smtp_server():
    async with FakeSmtpServer() as server:
        yield server


@pytest.fixture
def settings(database_url, smtp_server):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-with-at-least-32-characters",
        registry_wfs_url="http://registry.test/ows",
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security="none",
        smtp_sender="Lindero <no-reply@example.com>",
    )


@pytest.fixture
async def start_app(database):
    """Starts an app from `create_app`'s arguments and stops it after the test."""
    async with AsyncExitStack() as stack:

        async def start(settings, **adapters):
            app = create_app(settings, **adapters)
            await stack.enter_async_context(app.router.lifespan_context(app))
            return app

        yield start


@pytest.fixture
async def app(start_app, settings):
    return await start_app(settings)


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
def create_user(database, settings):
    return partial(create_signed_in_user, database, settings)


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def client(app, user):
    """A client that is signed in as `user`, who is on the Free plan."""
    return create_client(app, user)

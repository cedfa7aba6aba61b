from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import httpx
from fastapi import FastAPI

from lindero.api import create_api
from lindero.database import open_database
from lindero.entitlements.receipts import ReceiptVerifier, RejectingReceiptVerifier
from lindero.logs import configure_logging
from lindero.settings import Settings


@asynccontextmanager
async def _open_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with AsyncExitStack() as stack:
        app.state.database = await stack.enter_async_context(open_database(settings))
        yield


def create_app(
    settings: Settings | None = None,
    *,
    receipt_verifier: ReceiptVerifier | None = None,
    short_link_transport: httpx.AsyncBaseTransport | None = None,
) -> FastAPI:
    """Builds the API. With no arguments it is the production server."""
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = create_api(_open_resources)
    app.state.settings = settings
    app.state.receipt_verifier = receipt_verifier or RejectingReceiptVerifier()
    app.state.short_link_transport = short_link_transport
    return app

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from lindero.api import create_api
from lindero.database import open_database
from lindero.entitlements.receipts import ReceiptVerifier, RejectingReceiptVerifier
from lindero.events.hub import open_event_hub
from lindero.logs import configure_logging
from lindero.mail import Mailer
from lindero.middleware import BodyLimitMiddleware, RequestContextMiddleware
from lindero.parcels.registry import open_registry
from lindero.settings import Settings
from lindero.support.form import MAX_FORM_BYTES
from lindero.support.router import SUPPORT_PATH

MAX_BODY_BYTES = 64 * 1024
# A smaller response fits in the first TCP window, so compression would save no round trip.
MIN_COMPRESSED_BYTES = 12 * 1024


@asynccontextmanager
async def _open_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_database(settings) as database,
        open_event_hub(settings) as event_hub,
        open_registry(settings, database) as registry,
        app.state.short_link_transport,
    ):
        app.state.database = database
        app.state.event_hub = event_hub
        app.state.registry = registry
        app.state.mailer = Mailer(settings)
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
    app.state.short_link_transport = short_link_transport or httpx.AsyncHTTPTransport()

    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes=MAX_BODY_BYTES,
        max_bytes_by_path={SUPPORT_PATH: MAX_FORM_BYTES},
    )
    app.add_middleware(RequestContextMiddleware)
    return app

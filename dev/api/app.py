"""Run with `uvicorn --factory dev.api.app:create_dev_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.api.receipts import FakeReceiptVerifier
from dev.api.short_links import create_short_link_transport
from lindero.app import create_app


def create_dev_app() -> FastAPI:
    app = create_app(
        receipt_verifier=FakeReceiptVerifier(),
        short_link_transport=create_short_link_transport(),
    )
    # Only the browser preview needs CORS; a phone sends no Origin header.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app

"""The routes and their OpenAPI description. Building them needs no settings."""

from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import Lifespan

from lindero.accounts.router import router as accounts_router
from lindero.auth.router import router as auth_router
from lindero.entitlements.router import router as entitlements_router
from lindero.error_handlers import add_error_handlers
from lindero.events.router import router as events_router
from lindero.events.schemas import ServerEvent
from lindero.health import router as health_router
from lindero.links.router import router as links_router
from lindero.map.router import router as map_router
from lindero.parcels.router import router as parcels_router
from lindero.schemas import ErrorResponse
from lindero.support.router import router as support_router

ROUTERS = (
    auth_router,
    accounts_router,
    parcels_router,
    map_router,
    entitlements_router,
    links_router,
    support_router,
    events_router,
    health_router,
)


def _get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Lindero",
        version=version("lindero"),
        lifespan=lifespan,
        # The description is published as server/openapi.json, not served.
        openapi_url=None,
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)

    # OpenAPI cannot describe a WebSocket, so its message is declared as a webhook.
    @api.webhooks.post("server-event")
    def receive_server_event(event: ServerEvent) -> None:
        """Sent as a text message over the `/events` WebSocket."""

    return api


def build_openapi() -> dict[str, Any]:
    return create_api().openapi()

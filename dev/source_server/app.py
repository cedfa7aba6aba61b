"""Run with `uvicorn --factory dev.source_server.app:create_app`."""

from fastapi import FastAPI

from dev.source_server.arcgis import create_arcgis_router
from dev.source_server.control import create_control_router
from dev.source_server.state import SourceState
from dev.source_server.wfs import create_wfs_router


def create_app(state: SourceState | None = None) -> FastAPI:
    """Pass `state` to control the stand-in from the same process."""
    state = state or SourceState()
    app = FastAPI(title="Lindero stand-in government sources")
    app.include_router(create_wfs_router(state))
    app.include_router(create_arcgis_router(state))
    app.include_router(create_control_router(state))
    return app

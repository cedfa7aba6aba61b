"""Fixtures that run the stand-in government server on a loopback socket."""

import asyncio
import socket
from pathlib import Path

import pytest
import uvicorn
from pydantic import HttpUrl, TypeAdapter

import dev.source_server
from dev.source_server.app import create_app
from dev.source_server.arcgis import MAP_SERVER_PATH, NAME_ATTRIBUTE
from dev.source_server.state import SourceState
from dev.source_server.wfs import WFS_PATH
from dev.source_server.zones import ZONE_TYPES
from lindero.sources.settings import RegistryLayer, ZoneLayer

REGISTRY_LAYERS = TypeAdapter(tuple[RegistryLayer, ...]).validate_json(
    Path(dev.source_server.__file__).with_name("registry_layers.json").read_bytes()
)


@pytest.fixture
def sources():
    return SourceState()


@pytest.fixture
async def settings(settings, sources):
    """The common settings, pointed at a stand-in server that `sources` controls."""
    server = uvicorn.Server(uvicorn.Config(create_app(sources), log_config=None, lifespan="off"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        zone_layers = [
            ZoneLayer(
                zone_type=zone_type,
                url=f"{url}{MAP_SERVER_PATH}/{layer_id}",
                name_attribute=NAME_ATTRIBUTE,
            )
            for layer_id, zone_type in enumerate(ZONE_TYPES)
        ]
        serving = asyncio.create_task(server.serve([listener]))
        yield settings.model_copy(
            update={
                "registry_wfs_url": HttpUrl(url + WFS_PATH),
                "registry_layers": REGISTRY_LAYERS,
                "zone_layers": tuple(zone_layers),
            }
        )
        sources.reset()
        server.should_exit = True
        await serving

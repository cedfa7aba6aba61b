import pytest

from dev.source_server.parcel import RegistryLayer
from dev.source_server.samples import SAMPLE_PARCELS
from dev.source_server.state import Behavior
from tests.helpers.clients import create_client, get_error
from tests.helpers.fake_registry import get_parcel, search, tap

LOT = SAMPLE_PARCELS["protected"].geometry
FAULTS = ["error_body", "http_error", "truncated", "malformed", "oversized"]


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"registry_max_response_bytes": 2**20})


@pytest.mark.parametrize("fault", FAULTS)
async def test_one_failed_layer_fails_a_point_lookup(client, sources, fault):
    sources.behavior = Behavior(faults={RegistryLayer.ANNULLED: fault})

    assert get_error(await tap(client, LOT)) == (502, "source_unavailable")


@pytest.mark.parametrize("fault", FAULTS)
async def test_one_failed_layer_fails_a_designation_lookup(client, sources, fault):
    sources.behavior = Behavior(faults={RegistryLayer.ANNULLED: fault})

    assert get_error(await search(client, "401234567890")) == (502, "source_unavailable")


@pytest.mark.parametrize("fault", FAULTS)
async def test_failure_is_not_cached(client, sources, fault):
    sources.behavior = Behavior(faults={"registry": fault})
    await tap(client, LOT)
    sources.behavior = Behavior()

    assert get_parcel(await tap(client, LOT))["designation"] == "401234567890"


async def test_failure_uses_no_quota(client, sources):
    sources.behavior = Behavior(faults={"registry": "error_body"})

    await tap(client, LOT)

    assert (await client.get("/me")).json()["quota"]["usedCount"] == 0


async def test_stalled_registry_gives_504(start_app, settings, user, sources):
    app = await start_app(settings.model_copy(update={"registry_timeout_seconds": 0.2}))
    sources.behavior = Behavior(faults={RegistryLayer.ANNULLED: "timeout"})

    assert get_error(await tap(create_client(app, user), LOT)) == (504, "source_timeout")


async def test_failed_refresh_is_an_error_and_not_gone(client, sources):
    parcel = get_parcel(await tap(client, LOT))
    sources.behavior = Behavior(faults={"registry": "error_body"})

    assert get_error(await client.get(f"/parcels/{parcel['id']}")) == (502, "source_unavailable")

from datetime import timedelta

from lindero.clock import get_now
from lindero.models.auth import SignInCode, UserSession
from lindero.models.parcels import RegistryCacheEntry
from lindero.models.rate_limits import RateLimitCounter
from lindero.worker import list_jobs
from tests.helpers.databases import count_rows
from tests.helpers.fake_registry import create_lot, tap

EXPIRING_MODELS = (SignInCode, UserSession, RateLimitCounter, RegistryCacheEntry)


async def list_models_with_rows(database):
    return tuple([model for model in EXPIRING_MODELS if await count_rows(database, model)])


async def test_jobs_delete_every_kind_of_expired_row(
    client, database, settings, registry, time_machine
):
    await client.post("/auth/code", json={"email": "ana@example.com"})
    await tap(client, registry.add(create_lot()).geometry)
    assert await list_models_with_rows(database) == EXPIRING_MODELS
    time_machine.move_to(get_now() + timedelta(days=365))

    for job, _interval in list_jobs(database, settings):
        await job()

    assert await list_models_with_rows(database) == ()

import pytest

from lindero.entitlements.service import grant_plan
from lindero.errors import InvalidRequestError
from lindero.models.entitlements import Plan


@pytest.fixture
async def user(create_user):
    return await create_user(Plan.PROFESSIONAL)


async def get_plan(client):
    return (await client.get("/me")).json()["entitlement"]["plan"]


async def test_granting_free_ends_the_paid_plan(client, user, database):
    await grant_plan(database, user.email, Plan.FREE, period_end=None)

    assert await get_plan(client) == "free"


async def test_paid_plan_without_a_period_end_changes_nothing(client, user, database):
    with pytest.raises(InvalidRequestError):
        await grant_plan(database, user.email, Plan.BASIC, period_end=None)

    assert await get_plan(client) == "professional"

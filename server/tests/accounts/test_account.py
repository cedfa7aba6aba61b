from lindero.models.entitlements import Plan
from tests.helpers.clients import create_client


async def test_new_account_has_ten_queries_on_the_free_plan(client):
    account = (await client.get("/me")).json()

    assert account["entitlement"] == {
        "plan": "free",
        "status": "active",
        "effectivePlan": "free",
        "periodStart": None,
        "periodEnd": None,
        "monthlyLimit": 10,
    }
    assert (account["quota"]["remainingCount"], account["periodDesignations"]) == (10, [])


async def test_unlimited_plan_lists_no_period_designations(app, create_user):
    client = create_client(app, await create_user(Plan.PROFESSIONAL))

    assert (await client.get("/me")).json()["periodDesignations"] is None


async def test_default_layers_do_not_cover_law_1542(client):
    assert (await client.get("/me")).json()["coversLaw1542"] is False


async def test_language_change_is_returned_and_stored(client):
    response = await client.patch("/me", json={"language": "en"})

    assert response.json()["language"] == "en"
    assert (await client.get("/me")).json() == response.json()


async def test_changes_do_not_reach_another_user(app, client, create_user):
    other_client = create_client(app, await create_user())
    expected_account = (await other_client.get("/me")).json()

    await client.patch("/me", json={"language": "en"})
    await client.delete("/me")

    assert (await other_client.get("/me")).json() == expected_account

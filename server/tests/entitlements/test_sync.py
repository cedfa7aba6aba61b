import asyncio
import json

import pytest

from tests.helpers.clients import create_client, get_error
from tests.helpers.receipts import FakeReceiptVerifier


@pytest.fixture
async def app(start_app, settings):
    return await start_app(settings, receipt_verifier=FakeReceiptVerifier())


def post_receipt(client, **purchase):
    return client.post("/entitlements/sync", json={"receipt": json.dumps(purchase)})


async def sync_plan(client, **purchase):
    return (await post_receipt(client, **purchase)).json()["effectivePlan"]


async def test_production_server_rejects_the_fake_receipt(start_app, settings, user):
    client = create_client(await start_app(settings), user)
    receipt = {
        "transactionId": "t1",
        "plan": "professional",
        "periodStart": "2020-01-01",
        "periodEnd": "2999-01-01",
        "status": "active",
    }

    response = await client.post(
        "/entitlements/sync", json={"receipt": f"fake:{json.dumps(receipt)}"}
    )

    assert get_error(response) == (422, "receipt_rejected")


@pytest.mark.parametrize(("plan", "expected_limit"), [("basic", 150), ("professional", None)])
async def test_purchase_applies_at_once(client, plan, expected_limit):
    await post_receipt(client, plan=plan)

    account = (await client.get("/me")).json()
    assert account["entitlement"]["effectivePlan"] == plan
    assert account["quota"]["monthlyLimit"] == expected_limit


async def test_repeated_sync_returns_the_same_entitlement(client):
    responses = await asyncio.gather(*(post_receipt(client) for _ in range(5)))

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }


async def test_receipt_belongs_to_one_account(app, create_user):
    clients = [create_client(app, await create_user()) for _ in range(4)]

    responses = await asyncio.gather(*map(post_receipt, clients))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_receipt_is_released_when_its_account_is_deleted(app, client, create_user):
    await post_receipt(client)
    await client.delete("/me")

    assert await sync_plan(create_client(app, await create_user())) == "basic"


async def test_downgrade_on_the_same_day_applies(client):
    await post_receipt(client, transaction_id="t1", plan="professional")

    assert await sync_plan(client, transaction_id="t2", plan="basic") == "basic"


async def test_replayed_receipt_does_not_undo_a_downgrade(client):
    await post_receipt(client, transaction_id="t1", plan="professional")
    await post_receipt(client, transaction_id="t2", plan="basic")

    assert await sync_plan(client, transaction_id="t1", plan="professional") == "basic"


async def test_older_receipt_does_not_replace_a_newer_entitlement(client):
    await post_receipt(client, transaction_id="t2", plan="professional")

    assert await sync_plan(client, transaction_id="t1", start_day=-5) == "professional"


async def test_expired_receipt_does_not_replace_another_active_purchase(client):
    await post_receipt(client, transaction_id="t1")

    assert await sync_plan(client, transaction_id="t2", status="expired") == "basic"


async def test_active_receipt_replaces_a_newer_expired_entitlement(client):
    await post_receipt(client, transaction_id="t2", status="expired")

    assert await sync_plan(client, transaction_id="t1", start_day=-5) == "basic"


async def test_refund_of_the_current_purchase_ends_the_plan(client):
    await post_receipt(client)

    assert await sync_plan(client, status="expired") == "free"


async def test_renewal_restores_the_plan(client):
    await post_receipt(client, start_day=-31, end_day=-1)

    assert await sync_plan(client) == "basic"


async def test_earlier_period_does_not_undo_a_renewal(client):
    await post_receipt(client)

    assert await sync_plan(client, start_day=-31, end_day=-1) == "basic"

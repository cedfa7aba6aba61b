import asyncio
from datetime import date, datetime

import pytest
from sqlalchemy import select

from lindero.entitlements.plans import GRACE_PERIOD
from lindero.entitlements.service import apply_purchase, expire_entitlements, grant_plan
from lindero.models.entitlements import Plan, UserEntitlement
from tests.helpers.clients import create_client
from tests.helpers.receipts import create_purchase


async def get_plan_state(client):
    entitlement = (await client.get("/me")).json()["entitlement"]
    return entitlement["status"], entitlement["effectivePlan"], entitlement["monthlyLimit"]


@pytest.mark.parametrize(
    ("now", "expected_state"),
    [
        ("2027-04-01T03:59:59Z", ("active", "basic", 150)),
        ("2027-04-01T04:00:00Z", ("expired", "free", 10)),
    ],
)
async def test_plan_ends_at_midnight_in_santo_domingo_without_the_worker(
    app, create_user, database, time_machine, now, expected_state
):
    time_machine.move_to(datetime.fromisoformat(now).timestamp(), tick=False)
    user = await create_user()
    await grant_plan(database, user.email, Plan.BASIC, date(2027, 3, 31))

    assert await get_plan_state(create_client(app, user)) == expected_state


@pytest.mark.parametrize(
    ("end_day", "expected_state"),
    [
        (-GRACE_PERIOD.days, ("grace", "basic", 150)),
        (-GRACE_PERIOD.days - 1, ("expired", "free", 10)),
    ],
)
async def test_grace_keeps_the_plan_for_the_grace_period(
    client, user, database, end_day, expected_state
):
    purchase = create_purchase(status="grace", start_day=-60, end_day=end_day)
    await apply_purchase(database, user.id, purchase)

    assert await get_plan_state(client) == expected_state


async def test_two_workers_expire_only_overdue_entitlements(create_user, database):
    for purchase in (
        create_purchase("overdue", start_day=-30, end_day=-1),
        create_purchase("in_grace", status="grace", start_day=-30, end_day=-1),
        create_purchase("last_day", start_day=-30, end_day=0),
    ):
        await apply_purchase(database, (await create_user()).id, purchase)

    await asyncio.gather(expire_entitlements(database), expire_entitlements(database))

    async with database.autocommit() as session:
        entitlements = await session.scalars(select(UserEntitlement))
        statuses = {entitlement.transaction_id: entitlement.status for entitlement in entitlements}
    assert statuses == {"overdue": "expired", "in_grace": "grace", "last_day": "active"}

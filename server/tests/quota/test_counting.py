import asyncio
from collections import Counter
from datetime import UTC, datetime

import pytest
import time_machine
from shapely.geometry import Point
from sqlalchemy import select

from lindero.models.entitlements import Plan
from lindero.models.quota import Query
from lindero.quota.period import get_period_end, get_period_key
from tests.helpers.clients import create_client, get_error
from tests.helpers.fake_registry import create_lot, create_point, get_parcel, search, tap
from tests.helpers.waiting import wait_until

FREE_LIMIT = 10


@pytest.fixture
def rows(registry):
    return [registry.add(create_lot(x=10 + 50 * index)) for index in range(40)]


async def get_used_count(client):
    return (await client.get("/me")).json()["quota"]["usedCount"]


async def test_new_parcel_uses_one_query(client, rows):
    quota = (await tap(client, rows[0].geometry)).json()["quota"]

    assert (quota["usedCount"], quota["monthlyLimit"], quota["remainingCount"]) == (1, 10, 9)


async def test_same_parcel_by_another_method_is_free(client, rows):
    await tap(client, rows[0].geometry)
    await search(client, rows[0].designation)

    assert await get_used_count(client) == 1


async def test_lookup_without_a_parcel_is_free(client, registry):
    await tap(client, create_lot())

    assert await get_used_count(client) == 0


async def test_overlapping_parcels_use_one_query_between_them(client, registry):
    registry.add(create_lot())
    registry.add(create_lot(width_m=60))

    await tap(client, create_lot())
    await tap(client, create_point(60, 20))

    assert await get_used_count(client) == 1


async def test_concurrent_lookups_of_one_parcel_use_one_query(client, rows):
    await asyncio.gather(*(tap(client, rows[0].geometry) for _ in range(20)))

    assert await get_used_count(client) == 1


async def test_40_concurrent_lookups_on_free_give_exactly_10_results(client, rows):
    responses = await asyncio.gather(*(tap(client, row.geometry) for row in rows))

    assert Counter(response.status_code for response in responses) == {200: 10, 402: 30}
    assert await get_used_count(client) == FREE_LIMIT


async def test_professional_plan_has_no_limit(app, create_user, rows):
    client = create_client(app, await create_user(Plan.PROFESSIONAL))

    responses = await asyncio.gather(*(tap(client, row.geometry) for row in rows))

    assert {response.json()["quota"]["remainingCount"] for response in responses} == {None}


async def test_cancelled_lookup_uses_no_query(client, registry, rows):
    registry.hold_requests()
    lookup = asyncio.create_task(tap(client, rows[0].geometry))
    await wait_until(lambda: registry.open_request_count)

    lookup.cancel()
    await wait_until(lambda: registry.open_request_count == 0)

    assert await get_used_count(client) == 0


async def test_account_deleted_during_a_lookup_gives_401(client, registry, rows):
    registry.hold_requests()
    lookup = asyncio.create_task(tap(client, rows[0].geometry))
    await wait_until(lambda: registry.open_request_count)

    await client.delete("/me")
    registry.release_requests()

    assert get_error(await lookup) == (401, "unauthorized")


async def test_every_finished_lookup_is_recorded(client, database, rows):
    for shape in (rows[0].geometry, rows[0].geometry, create_point(5, 5)):
        await tap(client, shape)

    async with database.autocommit() as session:
        queries = await session.execute(
            select(Query.status, Query.is_counted).order_by(Query.created_at)
        )
    assert queries.all() == [("found", True), ("found", False), ("not_found", False)]


async def test_parcel_counts_again_next_month(client, rows):
    await tap(client, rows[0].geometry)

    with time_machine.travel(get_period_end(get_period_key())):
        assert await get_used_count(client) == 0
        await tap(client, rows[0].geometry)
        assert await get_used_count(client) == 1


async def test_refresh_next_month_does_not_make_the_lookup_free(client, rows):
    parcel = get_parcel(await tap(client, rows[0].geometry))

    with time_machine.travel(get_period_end(get_period_key())):
        assert get_parcel(await client.get(f"/parcels/{parcel['id']}"))["id"] == parcel["id"]
        account = (await client.get("/me")).json()

    assert (account["quota"]["usedCount"], account["periodDesignations"]) == (0, [])


@pytest.mark.parametrize(("utc_hour", "expected_key"), [(3, "2030-12"), (4, "2031-01")])
def test_period_changes_at_midnight_in_santo_domingo(utc_hour, expected_key):
    with time_machine.travel(datetime(2031, 1, 1, utc_hour, tzinfo=UTC)):
        assert get_period_key() == expected_key


def test_december_period_ends_in_the_next_year():
    assert get_period_end("2030-12") == datetime(2031, 1, 1, 4, tzinfo=UTC)


class TestAtTheLimit:
    @pytest.fixture(autouse=True)
    async def exhaust_quota(self, client, registry, rows):
        for row in rows[:FREE_LIMIT]:
            await tap(client, row.geometry)
        registry.filters.clear()

    async def test_new_point_is_refused_without_a_registry_request(self, client, registry, rows):
        assert get_error(await tap(client, rows[-1].geometry)) == (402, "quota_exceeded")
        assert registry.filters == []

    async def test_new_designation_is_refused_without_a_request(self, client, registry, rows):
        assert get_error(await search(client, rows[-1].designation)) == (402, "quota_exceeded")
        assert registry.filters == []

    async def test_recorded_parcel_opens_by_another_point(self, client, rows):
        parcel = get_parcel(await tap(client, create_point(11, 11)))

        assert parcel["designation"] == rows[0].designation

    async def test_recorded_parcel_opens_by_designation(self, client, rows):
        response = await search(client, rows[0].designation)

        assert response.json()["quota"]["usedCount"] == FREE_LIMIT

    async def test_open_sea_is_outside(self, client):
        assert (await tap(client, Point(450_000, 1_990_000))).json()["status"] == "outside"

    async def test_account_lists_the_recorded_designations(self, client, rows):
        designations = (await client.get("/me")).json()["periodDesignations"]

        assert designations == sorted(row.designation for row in rows[:FREE_LIMIT])

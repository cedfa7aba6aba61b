import asyncio
from datetime import timedelta

import pytest

from lindero.clock import get_now
from lindero.errors import RateLimitedError
from lindero.models.rate_limits import RateLimitCounter
from lindero.rate_limits.service import RateLimit, delete_expired_counters, enforce_rate_limit
from tests.helpers.clients import create_client
from tests.helpers.databases import count_rows
from tests.helpers.processes import build_environment, start_api_process

LIMIT = RateLimit("test", max_requests=3, window=timedelta(minutes=1))


async def count_allowed_requests(database, request_count, subject="subject"):
    results = await asyncio.gather(
        *(enforce_rate_limit(database, LIMIT, subject) for _ in range(request_count)),
        return_exceptions=True,
    )
    return results.count(None)


async def request_code(client, headers=None):
    response = await client.post("/auth/code", json={"email": "ana@example.com"}, headers=headers)
    return response.status_code


async def test_concurrent_requests_are_counted_exactly(database):
    assert await count_allowed_requests(database, 30) == 3


async def test_subjects_are_counted_separately(database):
    await count_allowed_requests(database, 3)

    assert await count_allowed_requests(database, 3, "other subject") == 3


async def test_count_restarts_after_the_window(database, time_machine):
    await count_allowed_requests(database, 5)
    time_machine.move_to(get_now() + LIMIT.window)

    assert await count_allowed_requests(database, 5) == 3


async def test_retry_after_is_the_rest_of_the_window(database, time_machine):
    time_machine.move_to(get_now(), tick=False)
    await count_allowed_requests(database, 3)
    time_machine.shift(timedelta(seconds=45))

    with pytest.raises(RateLimitedError) as error:
        await enforce_rate_limit(database, LIMIT, "subject")

    assert error.value.retry_after_seconds == 15


async def test_cleanup_deletes_only_expired_counters(database, time_machine):
    await enforce_rate_limit(database, LIMIT, "expired")
    time_machine.move_to(get_now() + LIMIT.window)
    await enforce_rate_limit(database, LIMIT, "current")

    await delete_expired_counters(database)

    assert await count_rows(database, RateLimitCounter) == 1


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
async def test_sign_in_is_limited_per_client_network(
    start_app, settings, first_ip, second_ip, expected_status
):
    app = await start_app(settings.model_copy(update={"sign_in_rate_limit_per_ip_per_hour": 1}))
    await request_code(create_client(app, client_ip=first_ip))

    assert await request_code(create_client(app, client_ip=second_ip)) == expected_status


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_statuses"),
    [("127.0.0.1", [204, 204, 429]), ("192.0.2.99", [204, 429, 429])],
)
@pytest.mark.usefixtures("database")
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    settings, trusted_proxy, expected_statuses
):
    environment = build_environment(settings) | {
        "FORWARDED_ALLOW_IPS": trusted_proxy,
        "LINDERO_SIGN_IN_RATE_LIMIT_PER_IP_PER_HOUR": "1",
    }
    # In the last value the client wrote the first address and the proxy appended the second.
    forwarded_values = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    async with start_api_process(environment) as (_, client):
        statuses = [
            await request_code(client, {"X-Forwarded-For": value}) for value in forwarded_values
        ]

    assert statuses == expected_statuses

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lindero.auth.service import CODE_LIFETIME, MAX_ATTEMPTS, delete_expired_codes
from lindero.clock import get_now
from lindero.models.accounts import User
from lindero.models.auth import SignInCode
from tests.helpers.clients import get_error
from tests.helpers.databases import count_rows

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(anonymous_client):
    def request(email=EMAIL, language="es"):
        return anonymous_client.post("/auth/code", json={"email": email, "language": language})

    return request


@pytest.fixture
def verify(anonymous_client):
    def request(code, email=EMAIL):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return request


@pytest.fixture
async def code(request_code, smtp_server):
    await request_code()
    return smtp_server.get_last_code()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_a_free_account(
    anonymous_client, request_code, verify, smtp_server
):
    await request_code(" Ana@Example.com ", "en")
    token = (await verify(smtp_server.get_last_code())).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    account = response.json()
    assert (account["email"], account["language"]) == (EMAIL, "en")
    assert account["entitlement"]["plan"] == "free"


async def test_second_sign_in_reuses_the_account(request_code, verify, smtp_server, database, user):
    await request_code(user.email)

    response = await verify(smtp_server.get_last_code(), user.email)

    assert response.status_code == 200
    assert await count_rows(database, User) == 1


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("es", "{} es tu código de Lindero"), ("en", "{} is your Lindero code")],
)
async def test_email_is_in_the_requested_language(
    request_code, smtp_server, language, expected_subject
):
    await request_code(language=language)

    subject = smtp_server.messages[0]["Subject"]
    assert subject == expected_subject.format(smtp_server.get_last_code())


async def test_email_to_an_existing_account_is_in_its_language(
    client, user, request_code, smtp_server
):
    await client.patch("/me", json={"language": "en"})

    await request_code(user.email, "es")

    assert smtp_server.get_last_text().startswith("Your sign-in code")


async def test_html_part_shows_the_code(code, smtp_server):
    assert code in smtp_server.messages[0].get_body("html").get_content()


async def test_invalid_address_returns_422_and_sends_nothing(request_code, smtp_server):
    response = await request_code(f"{EMAIL}\r\nBcc: luis@example.com")

    assert get_error(response) == (422, "invalid_email")
    assert smtp_server.recipients == []


async def test_code_is_not_stored_in_plain_text(code, database):
    async with database.autocommit() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert code.encode() not in code_hash


async def test_code_pasted_with_spaces_is_accepted(code, verify):
    assert (await verify(f" {code[:3]} {code[3:]}\n")).status_code == 200


async def test_wrong_code_returns_401(code, verify):
    assert get_error(await verify(get_wrong_code(code))) == (401, "invalid_code")


async def test_code_of_another_address_returns_401(code, verify):
    assert get_error(await verify(code, "luis@example.com")) == (401, "invalid_code")


async def test_expired_code_returns_401(code, verify, time_machine):
    time_machine.move_to(get_now() + CODE_LIFETIME)

    assert get_error(await verify(code)) == (401, "invalid_code")


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPTS - 1, 200), (MAX_ATTEMPTS, 401)]
)
async def test_code_allows_five_attempts(code, verify, failure_count, expected_status):
    await asyncio.gather(*(verify(get_wrong_code(code)) for _ in range(failure_count)))

    assert (await verify(code)).status_code == expected_status


async def test_concurrent_verifications_use_the_code_once(code, verify):
    responses = await asyncio.gather(*(verify(code) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 9


async def test_new_code_replaces_the_previous_one(request_code, verify, monkeypatch):
    monkeypatch.setattr("lindero.auth.service._generate_code", iter(["111111", "222222"]).__next__)
    await request_code()
    await request_code()

    assert (await verify("111111")).status_code == 401
    assert (await verify("222222")).status_code == 200


async def test_sixth_code_in_15_minutes_returns_429_with_retry_after(request_code):
    for _ in range(5):
        await request_code()

    response = await request_code(EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


async def test_address_gets_at_most_20_codes_a_day(request_code, smtp_server, time_machine):
    for _ in range(21):
        await request_code()
        time_machine.move_to(get_now() + timedelta(minutes=20))

    assert len(smtp_server.messages) == 20


async def test_failed_delivery_returns_502(request_code, smtp_server):
    smtp_server.is_available = False

    assert get_error(await request_code()) == (502, "email_delivery_failed")


async def test_failed_delivery_keeps_the_previous_code(code, request_code, verify, smtp_server):
    smtp_server.is_available = False
    await request_code()

    assert (await verify(code)).status_code == 200


async def test_failed_deliveries_do_not_use_the_address_limit(request_code, smtp_server):
    smtp_server.is_available = False
    for _ in range(6):
        await request_code()
    smtp_server.is_available = True

    assert (await request_code()).status_code == 204


async def test_cleanup_deletes_only_expired_codes(request_code, database, time_machine):
    await request_code("luis@example.com")
    time_machine.move_to(get_now() + CODE_LIFETIME)
    await request_code()

    await delete_expired_codes(database)

    async with database.autocommit() as session:
        assert list(await session.scalars(select(SignInCode.email))) == [EMAIL]

import jwt
import pytest

from lindero.auth.sessions import SESSION_LIFETIME, create_session_token, delete_expired_sessions
from lindero.clock import get_now
from lindero.models.auth import UserSession
from tests.helpers.clients import get_error
from tests.helpers.databases import count_rows


async def test_sign_out_revokes_the_token(client):
    assert (await client.post("/auth/sign-out")).status_code == 204

    assert get_error(await client.get("/me")) == (401, "unauthorized")


async def test_sign_out_keeps_other_devices_signed_in(client, user, database, settings):
    async with database.begin() as session:
        other_token = create_session_token(session, settings.jwt_secret, user.id)

    await client.post("/auth/sign-out", headers={"Authorization": f"Bearer {other_token}"})

    assert (await client.get("/me")).status_code == 200


async def test_expired_token_returns_401(client, time_machine):
    time_machine.move_to(get_now() + SESSION_LIFETIME)

    assert get_error(await client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("another-secret-" * 3, "HS256"), (None, "none")])
async def test_token_without_our_signature_returns_401(client, user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthorized")


async def test_cleanup_deletes_only_expired_sessions(create_user, database, time_machine):
    await create_user()
    time_machine.move_to(get_now() + SESSION_LIFETIME)
    await create_user()

    await delete_expired_sessions(database)

    assert await count_rows(database, UserSession) == 1

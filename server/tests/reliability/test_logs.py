import json

import pytest

from tests.helpers.clients import create_client, get_error


@pytest.fixture
async def start_logged_client(start_app, settings, user, capsys):
    """The app has to start inside the test, so that its log handler writes to `capsys`."""

    async def start():
        app = await start_app(settings.model_copy(update={"log_level": "DEBUG"}))
        return create_client(app, user)

    return start


def read_log_records(capsys):
    return [json.loads(line) for line in capsys.readouterr().err.splitlines()]


async def test_request_is_logged_with_the_id_of_its_response(start_logged_client, capsys):
    client = await start_logged_client()

    response = await client.get("/me")

    [record] = read_log_records(capsys)
    assert (record["path"], record["status"]) == ("/me", 200)
    assert record["request_id"] == response.headers["X-Request-ID"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-1234", True), ('x" y=1 z=2', False)])
async def test_only_a_well_formed_request_id_is_kept(client, request_id, is_kept):
    response = await client.get("/me", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept


async def test_sign_in_logs_no_code_token_or_address(start_logged_client, smtp_server, capsys):
    client = await start_logged_client()
    email = "ana@example.com"

    await client.post("/auth/code", json={"email": email})
    code = smtp_server.get_last_code()
    token = (await client.post("/auth/verify", json={"email": email, "code": code})).json()["token"]
    await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    smtp_server.is_available = False
    await client.post("/auth/code", json={"email": email})

    log_text = capsys.readouterr().err
    assert log_text.count("request_finished") == 4
    assert [secret for secret in (code, token, email) if secret in log_text] == []


async def test_unexpected_error_is_logged_but_not_sent(start_logged_client, monkeypatch, capsys):
    client = await start_logged_client()
    monkeypatch.setattr("lindero.accounts.service.get_account", lambda *_arguments: 1 / 0)

    response = await client.get("/me")

    assert get_error(response) == (500, "internal_error")
    assert "ZeroDivisionError" not in response.text
    assert "ZeroDivisionError" in read_log_records(capsys)[0]["exception"]

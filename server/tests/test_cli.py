import json
import signal

import pytest

from tests.helpers.databases import SERVER_DIRECTORY
from tests.helpers.processes import build_environment, run_cli, start_worker
from tests.helpers.tickets import post_ticket
from tests.helpers.waiting import wait_until


@pytest.fixture
def environment(settings):
    return build_environment(settings)


async def test_grant_plan_applies_at_once(environment, client, user):
    arguments = (user.email.upper(), "professional", "--period-end", "2999-12-31")

    result = await run_cli(environment, "grant-plan", *arguments)

    entitlement = (await client.get("/me")).json()["entitlement"]
    assert result.returncode == 0
    assert (entitlement["effectivePlan"], entitlement["periodEnd"]) == (
        "professional",
        "2999-12-31",
    )


async def test_grant_plan_reports_an_unknown_address(environment):
    result = await run_cli(environment, "grant-plan", "nobody@example.com", "free")

    assert result.returncode == 1
    assert result.stderr.decode().startswith("no account has email=nobody@example.com")


async def test_invalid_setting_is_reported_without_its_value(environment):
    result = await run_cli(environment | {"LINDERO_JWT_SECRET": "short-secret"}, "worker")

    assert result.returncode == 1
    assert b"jwt_secret" in result.stderr
    assert b"short-secret" not in result.stderr


async def test_export_openapi_needs_no_settings_and_matches_the_committed_file(tmp_path):
    output_path = tmp_path / "openapi.json"

    await run_cli({}, "export-openapi", output_path)

    assert output_path.read_text() == (SERVER_DIRECTORY / "openapi.json").read_text()


async def test_worker_delivers_tickets_to_the_sender_by_default(environment, client, smtp_server):
    await post_ticket(client)

    async with start_worker(environment):
        await wait_until(lambda: smtp_server.messages)

    assert smtp_server.recipients == ["no-reply@example.com"]


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
@pytest.mark.usefixtures("database")
async def test_worker_stops_cleanly(environment, stop_signal):
    async with start_worker(environment) as worker:
        await worker.stderr.readline()

        worker.send_signal(stop_signal)
        _, log_bytes = await worker.communicate()

    assert worker.returncode == 0
    assert {json.loads(line)["level"] for line in log_bytes.splitlines()} <= {"info"}

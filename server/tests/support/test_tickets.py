import pytest

from lindero.entitlements.service import apply_purchase
from lindero.models.support import SupportAttachment, SupportTicket
from lindero.support.schemas import MAX_ATTACHMENT_BYTES, MAX_MESSAGE_LENGTH
from tests.helpers.clients import get_error
from tests.helpers.databases import count_rows
from tests.helpers.receipts import create_purchase
from tests.helpers.tickets import PNG, post_ticket

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


@pytest.mark.parametrize(
    ("plan", "status", "expected_priority"),
    [
        ("basic", "active", False),
        ("professional", "active", True),
        ("professional", "expired", False),
    ],
)
async def test_priority_follows_the_effective_plan(
    client, user, database, plan, status, expected_priority
):
    await apply_purchase(database, user.id, create_purchase(plan=plan, status=status))

    response = await post_ticket(client, priority="true")

    assert (response.status_code, response.json()["priority"]) == (201, expected_priority)


async def test_largest_ticket_is_accepted(client, database):
    response = await post_ticket(
        client, "🏠" * MAX_MESSAGE_LENGTH, [PNG.ljust(MAX_ATTACHMENT_BYTES)] * 3
    )

    assert response.status_code == 201
    assert await count_rows(database, SupportAttachment) == 3


async def test_line_break_counts_as_one_character(client):
    response = await post_ticket(client, "a\r\n" * (MAX_MESSAGE_LENGTH // 2))

    assert response.status_code == 201


async def test_url_encoded_form_is_accepted(client):
    assert (await client.post("/support", data={"message": "Hola"})).status_code == 201


@pytest.mark.parametrize(
    "message",
    [" \n", "a\x00b", "a" * (MAX_MESSAGE_LENGTH + 1)],
    ids=["blank", "nul", "too_long"],
)
async def test_invalid_message_returns_422(client, message):
    assert get_error(await post_ticket(client, message)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "attachments", [[PNG] * 4, [PNG, b"<svg/>"], [b""]], ids=["too_many", "not_an_image", "empty"]
)
async def test_invalid_attachments_store_no_ticket(client, database, attachments):
    response = await post_ticket(client, attachments=attachments)

    assert get_error(response) == (422, "invalid_attachment")
    assert await count_rows(database, SupportTicket) == 0


async def test_oversized_attachment_is_refused_before_the_rest_is_read(client):
    chunks = iter([bytes(1024 * 1024)] * 14)

    async def stream_body():
        yield b'--b\r\nContent-Disposition: form-data; name="attachments"; filename="a"\r\n\r\n'
        for chunk in chunks:
            yield chunk

    response = await client.post("/support", content=stream_body(), headers=MULTIPART_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert len(list(chunks)) == 8


async def test_form_cut_short_stores_no_ticket(client, database):
    body = (
        b'--b\r\nContent-Disposition: form-data; name="message"\r\n\r\nHola\r\n'
        b'--b\r\nContent-Disposition: form-data; name="attachments"; filename="a"\r\n\r\n' + PNG
    )

    response = await client.post("/support", content=body, headers=MULTIPART_HEADERS)

    assert get_error(response) == (422, "invalid_request")
    assert await count_rows(database, SupportTicket) == 0


async def test_anonymous_upload_is_not_read(anonymous_client):
    async def stream_body():
        raise AssertionError("the request body was read")
        yield

    response = await anonymous_client.post(
        "/support", content=stream_body(), headers=MULTIPART_HEADERS
    )

    assert get_error(response) == (401, "unauthorized")

import asyncio
from datetime import timedelta
from functools import partial

import pytest

from lindero.clock import get_now
from lindero.mail import Mailer
from lindero.models.entitlements import Plan
from lindero.support.delivery import deliver_tickets
from tests.helpers.clients import create_client
from tests.helpers.tickets import JPEG, PNG, post_ticket

SUPPORT_EMAIL = "support@example.com"


@pytest.fixture
def deliver(database, settings):
    return partial(deliver_tickets, database, Mailer(settings), SUPPORT_EMAIL)


async def test_email_carries_the_message_and_replies_to_the_user(
    client, user, deliver, smtp_server
):
    await post_ticket(client, "¿Dónde está mi parcela?")

    await deliver()

    assert "¿Dónde está mi parcela?" in smtp_server.get_last_text()
    assert smtp_server.messages[0]["Reply-To"] == user.email


async def test_attachments_are_named_by_their_content(client, deliver, smtp_server):
    await post_ticket(client, attachments=[JPEG, PNG])

    await deliver()

    attachments = smtp_server.messages[0].iter_attachments()
    assert [(part.get_filename(), part.get_content()) for part in attachments] == [
        ("attachment-1.jpeg", JPEG),
        ("attachment-2.png", PNG),
    ]


async def test_message_text_cannot_add_a_recipient(client, deliver, smtp_server):
    await post_ticket(client, "Hola\r\nBcc: luis@example.com\r\n.\r\nRCPT TO:<luis@example.com>")

    await deliver()

    assert smtp_server.recipients == [SUPPORT_EMAIL]


async def test_priority_ticket_goes_first(app, client, create_user, deliver, smtp_server):
    await post_ticket(client)
    await post_ticket(create_client(app, await create_user(Plan.PROFESSIONAL)))

    await deliver()

    subjects = [message["Subject"] for message in smtp_server.messages]
    assert [subject.startswith("[Priority]") for subject in subjects] == [True, False]


async def test_ticket_survives_a_long_smtp_outage(client, deliver, smtp_server, time_machine):
    await post_ticket(client)
    smtp_server.is_available = False
    for _ in range(10):
        await deliver()
        time_machine.move_to(get_now() + timedelta(hours=1))
    smtp_server.is_available = True

    await deliver()

    assert len(smtp_server.messages) == 1


async def test_failed_ticket_waits_for_its_retry_delay(client, deliver, smtp_server, time_machine):
    time_machine.move_to(get_now(), tick=False)
    await post_ticket(client)
    smtp_server.is_available = False
    await deliver()
    smtp_server.is_available = True

    await deliver()

    assert smtp_server.messages == []


async def test_two_workers_deliver_each_ticket_once(client, deliver, smtp_server):
    for _ in range(6):
        await post_ticket(client)

    await asyncio.gather(deliver(), deliver())

    subjects = [message["Subject"] for message in smtp_server.messages]
    assert len(subjects) == len(set(subjects)) == 6

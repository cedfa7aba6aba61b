"""E-mails stored tickets to the support team, at least once each."""

from datetime import timedelta
from email.message import EmailMessage

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from lindero.clock import get_now
from lindero.database import Database
from lindero.errors import EmailDeliveryError
from lindero.mail import Mailer, create_message
from lindero.models.accounts import User
from lindero.models.support import SupportTicket

logger = structlog.get_logger()

# The last delay repeats until the ticket is delivered.
RETRY_DELAYS_SECONDS = (5, 15, 30, 60, 120, 300)
# Three attachments make a message of about 21 MB.
DELIVERY_TIMEOUT_SECONDS = 50


def _build_ticket_email(ticket: SupportTicket, user: User, recipient: str) -> EmailMessage:
    priority_label = "[Priority] " if ticket.priority else ""
    message = create_message(
        recipient=recipient,
        subject=f"{priority_label}Lindero ticket {ticket.id}",
        text=(
            f"User: {user.email}\n"
            f"Language: {user.language}\n"
            f"Created: {ticket.created_at.isoformat(timespec='seconds')}\n\n"
            f"{ticket.message}"
        ),
    )
    message["Reply-To"] = user.email
    for attachment in ticket.attachments:
        message.add_attachment(
            attachment.content,
            maintype="image",
            subtype=attachment.image_format,
            filename=f"attachment-{attachment.number}.{attachment.image_format}",
        )
    return message


async def _lock_next_ticket(session: AsyncSession) -> SupportTicket | None:
    """Other workers skip the locked ticket, and a worker that dies releases it."""
    return await session.scalar(
        select(SupportTicket)
        .where(SupportTicket.delivered_at.is_(None), SupportTicket.next_attempt_at <= get_now())
        .order_by(SupportTicket.priority.desc(), SupportTicket.next_attempt_at)
        .limit(1)
        .options(selectinload(SupportTicket.attachments))
        .with_for_update(skip_locked=True)
    )


def _schedule_retry(ticket: SupportTicket) -> None:
    delay_seconds = RETRY_DELAYS_SECONDS[min(ticket.attempt_count, len(RETRY_DELAYS_SECONDS) - 1)]
    ticket.attempt_count += 1
    ticket.next_attempt_at = get_now() + timedelta(seconds=delay_seconds)


async def deliver_tickets(database: Database, mailer: Mailer, recipient: str) -> None:
    """Delivers the due tickets, priority first, and stops at the first failure."""
    while True:
        async with database.begin() as session:
            ticket = await _lock_next_ticket(session)
            if ticket is None:
                return
            user = await session.get_one(User, ticket.user_id)
            message = _build_ticket_email(ticket, user, recipient)
            try:
                await mailer.send_message(message, DELIVERY_TIMEOUT_SECONDS)
            except EmailDeliveryError as error:
                logger.warning(
                    "ticket_delivery_failed", ticket_id=str(ticket.id), reason=str(error)
                )
                _schedule_retry(ticket)
                return
            ticket.delivered_at = get_now()

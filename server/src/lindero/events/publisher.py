"""Publishes through NOTIFY, which reaches every API process when the transaction commits."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lindero.events.schemas import EventType

CHANNEL = "lindero_events"

NotificationType = EventType | Literal["session_revoked"]


class Notification(BaseModel):
    type: NotificationType
    user_id: UUID | None


async def _send_notification(session: AsyncSession, notification: Notification) -> None:
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


async def publish_event(
    session: AsyncSession, event_type: EventType, user_id: UUID | None = None
) -> None:
    """Sends the event to the sockets of `user_id`, or to every socket when it is None."""
    await _send_notification(session, Notification(type=event_type, user_id=user_id))


async def publish_revocation(session: AsyncSession, user_id: UUID) -> None:
    """Makes the sockets of `user_id` check their tokens again."""
    await _send_notification(session, Notification(type="session_revoked", user_id=user_id))

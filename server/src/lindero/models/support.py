from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lindero.clock import get_now
from lindero.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class SupportAttachment(Base):
    __tablename__ = "support_attachments"

    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("support_tickets.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    image_format: Mapped[str]
    content: Mapped[bytes]


class SupportTicket(Base):
    __tablename__ = "support_tickets"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("delivered_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    message: Mapped[str]
    priority: Mapped[bool]
    created_at: Mapped[CreatedAt]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    delivered_at: Mapped[datetime | None]

    attachments: Mapped[list[SupportAttachment]] = relationship(
        lazy="raise", order_by=SupportAttachment.number
    )

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lindero.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # Counters need not survive a crash, and an unlogged commit waits for no disk write.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    # A user id, an e-mail address or a client network.
    subject: Mapped[str] = mapped_column(primary_key=True)
    scope: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]

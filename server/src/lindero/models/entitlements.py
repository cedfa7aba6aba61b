from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lindero.models.base import Base, UserId


class Plan(StrEnum):
    FREE = "free"
    BASIC = "basic"
    PROFESSIONAL = "professional"


class EntitlementStatus(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class UserEntitlement(Base):
    """A user's paid plan. A user with no row is on the Free plan."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    plan: Mapped[Plan]
    status: Mapped[EntitlementStatus]
    period_start: Mapped[date]
    period_end: Mapped[date]
    # Null when an operator granted the plan.
    transaction_id: Mapped[str | None]


class Receipt(Base):
    """Binds a store transaction to the first account that presented it."""

    __tablename__ = "receipts"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    period_end: Mapped[date]

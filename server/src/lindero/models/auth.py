from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lindero.models.accounts import Language
from lindero.models.base import Base, UserId, UuidPrimaryKey


class SignInCode(Base):
    """The latest code that was sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    language: Mapped[Language]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """A token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]

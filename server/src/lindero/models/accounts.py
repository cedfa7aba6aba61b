from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lindero.models.base import Base, CreatedAt, UuidPrimaryKey


class Language(StrEnum):
    SPANISH = "es"
    ENGLISH = "en"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    language: Mapped[Language]
    created_at: Mapped[CreatedAt]

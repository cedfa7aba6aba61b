from email.utils import parseaddr
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, PositiveInt, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from lindero.sources.settings import SourceSettings

MIN_SECRET_LENGTH = 32


def _validate_database_url(url: SecretStr) -> SecretStr:
    if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
        raise ValueError("must be a postgresql:// URL")
    return url


def _validate_mailbox(mailbox: str) -> str:
    _, address = parseaddr(mailbox)
    if "@" not in address or not mailbox.isprintable():
        raise ValueError("must be 'user@domain' or 'Name <user@domain>'")
    return mailbox


Mailbox = Annotated[str, AfterValidator(_validate_mailbox)]


class DatabaseSettings(BaseSettings):
    """The settings of the commands that use only the database."""

    model_config = SettingsConfigDict(
        env_prefix="LINDERO_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: Annotated[SecretStr, AfterValidator(_validate_database_url)]
    database_pool_size: PositiveInt = 10
    database_statement_timeout_seconds: PositiveInt = 60


class Settings(DatabaseSettings, SourceSettings):
    jwt_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = Field(default=None, validate_default=True)
    smtp_sender: Mailbox
    support_email: Mailbox | None = None

    lookup_rate_limit_per_minute: PositiveInt = 60
    # Mobile carriers put many subscribers behind one address, so this limit is loose.
    sign_in_rate_limit_per_ip_per_hour: PositiveInt = 120

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_password(
        cls, password: SecretStr | None, validation: ValidationInfo
    ) -> SecretStr | None:
        if (password is None) != (validation.data.get("smtp_username") is None):
            raise ValueError("smtp_username and smtp_password must be set together")
        return password

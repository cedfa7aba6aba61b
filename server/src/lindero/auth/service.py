"""Sign-in by a single-use code that is sent by e-mail."""

import hmac
import re
import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lindero.auth.code_email import build_code_email
from lindero.auth.sessions import create_session_token
from lindero.clock import get_now
from lindero.database import Database
from lindero.errors import EmailDeliveryError, InvalidCodeError
from lindero.mail import Mailer
from lindero.models.accounts import Language, User
from lindero.models.auth import SignInCode
from lindero.rate_limits.service import RateLimit, enforce_rate_limit, refund_request

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
DELIVERY_TIMEOUT_SECONDS = 12

# The daily limit holds guessing to 100 attempts a day per address.
ADDRESS_RATE_LIMITS = (
    RateLimit("code_per_address", max_requests=5, window=timedelta(minutes=15)),
    RateLimit("daily_code_per_address", max_requests=20, window=timedelta(days=1)),
)


def _generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def _hash_code(secret: SecretStr, email: str, code: str) -> bytes:
    message = f"sign-in-code:{email}:{code}"
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256")


async def send_code(
    database: Database, mailer: Mailer, secret: SecretStr, email: str, language: Language
) -> None:
    """Replaces the address's code. A failed delivery keeps the previous code and is not counted."""
    for limit in ADDRESS_RATE_LIMITS:
        await enforce_rate_limit(database, limit, email)

    async with database.autocommit() as session:
        account_language = await session.scalar(select(User.language).where(User.email == email))
    code = _generate_code()
    message = build_code_email(email, code, account_language or language, CODE_LIFETIME)
    try:
        await mailer.send_message(message, DELIVERY_TIMEOUT_SECONDS)
    except EmailDeliveryError:
        for limit in ADDRESS_RATE_LIMITS:
            await refund_request(database, limit, email)
        raise

    values = {
        "code_hash": _hash_code(secret, email, code),
        "language": language,
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    async with database.autocommit() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


async def _count_attempt(session: AsyncSession, email: str) -> SignInCode | None:
    """Returns the code if it is still usable. Its row lock serializes concurrent attempts."""
    return await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > get_now(),
            SignInCode.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode)
    )


async def _get_or_create_user_id(session: AsyncSession, email: str, language: Language) -> UUID:
    result = await session.execute(
        insert(User)
        .values(email=email, language=language)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return result.scalar_one()


async def verify_code(database: Database, secret: SecretStr, email: str, code: str) -> str:
    """Returns a session token, and creates the account on first use."""
    code_hash = _hash_code(secret, email, re.sub(r"\D", "", code))
    async with database.begin() as session:
        stored = await _count_attempt(session, email)
        if stored is not None and hmac.compare_digest(stored.code_hash, code_hash):
            await session.delete(stored)
            user_id = await _get_or_create_user_id(session, email, stored.language)
            return create_session_token(session, secret, user_id)
    # Raised after the transaction, so that the failed attempt is committed.
    raise InvalidCodeError("code is wrong, expired or already used")


async def delete_expired_codes(database: Database) -> None:
    async with database.autocommit() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))

"""Session tokens: a signed JWT that names a revocable session row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lindero.clock import get_now
from lindero.database import Database
from lindero.entitlements.plans import resolve_entitlement
from lindero.entitlements.schemas import Entitlement
from lindero.errors import UnauthorizedError
from lindero.events.publisher import publish_revocation
from lindero.models.accounts import Language, User
from lindero.models.auth import UserSession
from lindero.models.entitlements import UserEntitlement

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)

_SELECT_SESSION_USER = (
    select(User, UserEntitlement)
    .join_from(UserSession, User)
    .outerjoin(UserEntitlement)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    email: str
    language: Language
    created_at: datetime
    entitlement: Entitlement
    session_id: UUID


def create_session_token(session: AsyncSession, secret: SecretStr, user_id: UUID) -> str:
    """Returns a token that becomes valid when `session` commits."""
    session_id = uuid4()
    expires_at = get_now() + SESSION_LIFETIME
    session.add(UserSession(id=session_id, user_id=user_id, expires_at=expires_at))
    claims = {"sub": str(user_id), "jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, secret.get_secret_value(), JWT_ALGORITHM)


def _decode_session_id(secret: SecretStr, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [JWT_ALGORITHM], options={"require": ["exp", "jti"]}
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("token is invalid or expired") from error


async def authenticate_token(
    database: Database, secret: SecretStr, token: str
) -> AuthenticatedUser:
    """Loads the token's user and entitlement in one statement."""
    session_id = _decode_session_id(secret, token)
    result = await database.execute_statement(_SELECT_SESSION_USER, {"session_id": session_id})
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError("token has been revoked")
    return AuthenticatedUser(
        id=row.id,
        email=row.email,
        language=row.language,
        created_at=row.created_at,
        entitlement=resolve_entitlement(row if row.plan else None),
        session_id=session_id,
    )


async def revoke_session(database: Database, user: AuthenticatedUser) -> None:
    async with database.begin() as session:
        await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
        await publish_revocation(session, user.id)


async def delete_expired_sessions(database: Database) -> None:
    async with database.autocommit() as session:
        await session.execute(delete(UserSession).where(UserSession.expires_at <= get_now()))

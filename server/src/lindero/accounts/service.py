from dataclasses import replace

from sqlalchemy import delete, update

from lindero.accounts.schemas import Account
from lindero.auth.sessions import AuthenticatedUser
from lindero.database import Database
from lindero.events.publisher import publish_revocation
from lindero.models.accounts import Language, User
from lindero.models.auth import SignInCode
from lindero.models.rate_limits import RateLimitCounter
from lindero.quota.service import get_quota, list_period_designations
from lindero.settings import Settings


async def get_account(database: Database, settings: Settings, user: AuthenticatedUser) -> Account:
    is_limited = user.entitlement.monthly_limit is not None
    async with database.autocommit() as session:
        quota = await get_quota(session, user)
        designations = await list_period_designations(session, user) if is_limited else None
    return Account(
        id=user.id,
        email=user.email,
        language=user.language,
        created_at=user.created_at,
        entitlement=user.entitlement,
        quota=quota,
        period_designations=designations,
        covers_law_1542=settings.covers_law_1542,
    )


async def update_language(
    database: Database, user: AuthenticatedUser, language: Language
) -> AuthenticatedUser:
    async with database.autocommit() as session:
        await session.execute(update(User).where(User.id == user.id).values(language=language))
    return replace(user, language=language)


async def delete_account(database: Database, user: AuthenticatedUser) -> None:
    """Removes every row that holds the user's id or address. Foreign keys cascade to the rest."""
    async with database.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
        await session.execute(delete(User).where(User.id == user.id))
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.subject.in_([str(user.id), user.email]))
        )
        await publish_revocation(session, user.id)

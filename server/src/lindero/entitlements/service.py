from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lindero.clock import get_local_date
from lindero.database import Database
from lindero.entitlements.plans import has_expired, resolve_entitlement
from lindero.entitlements.receipts import Purchase
from lindero.entitlements.schemas import Entitlement
from lindero.errors import InvalidRequestError, NotFoundError, ReceiptRejectedError
from lindero.events.publisher import publish_event
from lindero.events.schemas import EventType
from lindero.models.accounts import User
from lindero.models.entitlements import EntitlementStatus, Plan, Receipt, UserEntitlement


async def _lock_user(session: AsyncSession, condition: ColumnElement[bool]) -> UUID | None:
    """Serializes a user's plan changes; the entitlement row may not exist yet."""
    return await session.scalar(select(User.id).where(condition).with_for_update(key_share=True))


async def _claim_receipt(session: AsyncSession, user_id: UUID, purchase: Purchase) -> bool:
    """Binds the transaction to the user. Returns whether it brings a period not seen before."""
    inserted_id = await session.scalar(
        insert(Receipt)
        .values(
            transaction_id=purchase.transaction_id, user_id=user_id, period_end=purchase.period_end
        )
        .on_conflict_do_nothing()
        .returning(Receipt.transaction_id)
    )
    if inserted_id is not None:
        return True
    receipt = await session.get(Receipt, purchase.transaction_id)
    if receipt is None or receipt.user_id != user_id:
        raise ReceiptRejectedError("receipt belongs to another account")
    is_renewal = purchase.period_end > receipt.period_end
    if is_renewal:
        receipt.period_end = purchase.period_end
    return is_renewal


def _should_replace(
    current: UserEntitlement, candidate: UserEntitlement, *, is_new_period: bool
) -> bool:
    if candidate.transaction_id == current.transaction_id:
        return candidate.period_end >= current.period_end
    if has_expired(candidate) != has_expired(current):
        return has_expired(current)
    # Two purchases can start on the same day. The one that arrived last is the newer.
    return is_new_period and candidate.period_start >= current.period_start


async def apply_purchase(database: Database, user_id: UUID, purchase: Purchase) -> Entitlement:
    """Is idempotent, and ignores a purchase that is older than the user's entitlement."""
    candidate = UserEntitlement(
        user_id=user_id,
        plan=purchase.plan,
        status=purchase.status,
        period_start=purchase.period_start,
        period_end=purchase.period_end,
        transaction_id=purchase.transaction_id,
    )
    async with database.begin() as session:
        await _lock_user(session, User.id == user_id)
        is_new_period = await _claim_receipt(session, user_id, purchase)
        stored = await session.get(UserEntitlement, user_id)
        previous = resolve_entitlement(stored)
        if stored is None or _should_replace(stored, candidate, is_new_period=is_new_period):
            stored = await session.merge(candidate)
        entitlement = resolve_entitlement(stored)
        if entitlement != previous:
            await publish_event(session, EventType.ENTITLEMENT_CHANGED, user_id)
    return entitlement


async def grant_plan(
    database: Database, email: str, plan: Plan, period_end: date | None
) -> Entitlement:
    """Replaces the entitlement of an existing account. Free needs no `period_end`."""
    async with database.begin() as session:
        user_id = await _lock_user(session, User.email == email)
        if user_id is None:
            raise NotFoundError(f"no account has email={email}; the user must sign in once first")
        await session.execute(delete(UserEntitlement).where(UserEntitlement.user_id == user_id))
        await publish_event(session, EventType.ENTITLEMENT_CHANGED, user_id)
        if plan is Plan.FREE:
            return resolve_entitlement(None)
        if period_end is None:
            raise InvalidRequestError(f"plan={plan} requires --period-end")
        granted = UserEntitlement(
            user_id=user_id,
            plan=plan,
            status=EntitlementStatus.ACTIVE,
            period_start=min(get_local_date(), period_end),
            period_end=period_end,
        )
        session.add(granted)
        return resolve_entitlement(granted)


async def expire_entitlements(database: Database) -> None:
    """Records each expiry and tells the user's devices. Reads do not depend on it."""
    async with database.begin() as session:
        overdue_entitlements = await session.scalars(
            select(UserEntitlement)
            .where(
                UserEntitlement.status != EntitlementStatus.EXPIRED,
                UserEntitlement.period_end < get_local_date(),
            )
            .with_for_update(skip_locked=True)
        )
        for entitlement in filter(has_expired, overdue_entitlements):
            entitlement.status = EntitlementStatus.EXPIRED
            await publish_event(session, EventType.ENTITLEMENT_CHANGED, entitlement.user_id)

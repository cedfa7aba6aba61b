"""Which plan applies today, and what it allows."""

from datetime import date, timedelta
from typing import Protocol

from lindero.clock import get_local_date
from lindero.entitlements.schemas import Entitlement
from lindero.models.entitlements import EntitlementStatus, Plan

MONTHLY_LIMIT_BY_PLAN = {Plan.FREE: 10, Plan.BASIC: 150, Plan.PROFESSIONAL: None}

# How long after period_end a plan in grace lasts without a newer receipt.
GRACE_PERIOD = timedelta(days=16)


class StoredEntitlement(Protocol):
    """A `UserEntitlement`, or a result row with its columns."""

    plan: Plan
    status: EntitlementStatus
    period_start: date
    period_end: date


def has_expired(stored: StoredEntitlement) -> bool:
    """Decides by date, so that expiry does not depend on the worker."""
    grace_period = GRACE_PERIOD if stored.status is EntitlementStatus.GRACE else timedelta()
    return (
        stored.status is EntitlementStatus.EXPIRED
        or get_local_date() - grace_period > stored.period_end
    )


def resolve_entitlement(stored: StoredEntitlement | None) -> Entitlement:
    if stored is None:
        return Entitlement(
            plan=Plan.FREE,
            status=EntitlementStatus.ACTIVE,
            effective_plan=Plan.FREE,
            period_start=None,
            period_end=None,
            monthly_limit=MONTHLY_LIMIT_BY_PLAN[Plan.FREE],
        )
    is_expired = has_expired(stored)
    effective_plan = Plan.FREE if is_expired else stored.plan
    return Entitlement(
        plan=stored.plan,
        status=EntitlementStatus.EXPIRED if is_expired else stored.status,
        effective_plan=effective_plan,
        period_start=stored.period_start,
        period_end=stored.period_end,
        monthly_limit=MONTHLY_LIMIT_BY_PLAN[effective_plan],
    )

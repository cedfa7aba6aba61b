from datetime import date

from pydantic import Field

from lindero.models.entitlements import EntitlementStatus, Plan
from lindero.schemas import ApiModel, StorableText

MAX_RECEIPT_LENGTH = 32_000


class Entitlement(ApiModel):
    plan: Plan
    status: EntitlementStatus
    effective_plan: Plan = Field(description="The plan that applies now: free when expired.")
    period_start: date | None
    period_end: date | None = Field(description="The last paid day, in America/Santo_Domingo.")
    monthly_limit: int | None = Field(description="Of the effective plan; null when unlimited.")


class SyncEntitlementRequest(ApiModel):
    receipt: StorableText = Field(max_length=MAX_RECEIPT_LENGTH)

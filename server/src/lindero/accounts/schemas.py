from datetime import datetime
from uuid import UUID

from pydantic import Field

from lindero.entitlements.schemas import Entitlement
from lindero.models.accounts import Language
from lindero.quota.schemas import Quota
from lindero.schemas import ApiModel


class Account(ApiModel):
    id: UUID
    email: str
    language: Language
    created_at: datetime
    entitlement: Entitlement
    quota: Quota
    period_designations: list[str] | None = Field(
        description="The designations already counted this month; null on an unlimited plan."
    )
    covers_law_1542: bool = Field(description="Whether a Law 1542 layer is configured.")


class UpdateAccountRequest(ApiModel):
    language: Language

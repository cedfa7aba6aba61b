"""The boundary to the app stores' receipt verification."""

from dataclasses import dataclass
from datetime import date
from typing import Protocol

from lindero.errors import ReceiptRejectedError
from lindero.models.entitlements import EntitlementStatus, Plan


@dataclass(frozen=True)
class Purchase:
    transaction_id: str
    plan: Plan
    status: EntitlementStatus
    period_start: date
    period_end: date


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Purchase:
        """Returns the purchase's current state, or raises `ReceiptRejectedError`."""


class RejectingReceiptVerifier:
    """The verifier of a server with no store adapter: it can trust no receipt."""

    async def verify_receipt(self, receipt: str) -> Purchase:
        raise ReceiptRejectedError("this server has no store adapter to verify the receipt")

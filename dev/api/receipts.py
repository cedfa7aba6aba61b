from dataclasses import dataclass

from pydantic import ConfigDict, TypeAdapter, ValidationError, with_config
from pydantic.alias_generators import to_camel

from lindero.entitlements.receipts import Purchase
from lindero.errors import ReceiptRejectedError

RECEIPT_PREFIX = "fake:"


@with_config(ConfigDict(alias_generator=to_camel))
@dataclass(frozen=True)
class _FakePurchase(Purchase):
    """A `Purchase` that parses from camelCase JSON."""


class FakeReceiptVerifier:
    """Trusts the receipts of dev/fakeBilling.ts: `fake:` followed by the purchase as JSON."""

    async def verify_receipt(self, receipt: str) -> Purchase:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise ReceiptRejectedError(f"receipt does not start with {RECEIPT_PREFIX!r}")
        try:
            return TypeAdapter(_FakePurchase).validate_json(receipt.removeprefix(RECEIPT_PREFIX))
        except ValidationError as error:
            raise ReceiptRejectedError("receipt is not a valid fake purchase") from error

import json
from datetime import timedelta

from lindero.clock import get_local_date
from lindero.entitlements.receipts import Purchase
from lindero.models.entitlements import EntitlementStatus, Plan


def create_purchase(transaction_id="t1", plan="basic", status="active", start_day=0, end_day=30):
    """`start_day` and `end_day` count from today."""
    return Purchase(
        transaction_id=transaction_id,
        plan=Plan(plan),
        status=EntitlementStatus(status),
        period_start=get_local_date() + timedelta(days=start_day),
        period_end=get_local_date() + timedelta(days=end_day),
    )


class FakeReceiptVerifier:
    """Accepts the JSON arguments of `create_purchase` as a receipt."""

    async def verify_receipt(self, receipt):
        return create_purchase(**json.loads(receipt))

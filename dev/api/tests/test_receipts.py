from datetime import date

import pytest

from dev.api.receipts import FakeReceiptVerifier
from lindero.errors import ReceiptRejectedError

PURCHASE_JSON = (
    '{"transactionId": "1", "plan": "basic", "status": "active",'
    ' "periodStart": "2027-01-04", "periodEnd": "2027-02-04"}'
)


async def test_fake_receipt_yields_its_purchase():
    purchase = await FakeReceiptVerifier().verify_receipt(f"fake:{PURCHASE_JSON}")
    assert (purchase.plan, purchase.period_end) == ("basic", date(2027, 2, 4))


@pytest.mark.parametrize("receipt", [PURCHASE_JSON, "fake:", "fake:{}"])
async def test_other_receipts_are_rejected(receipt):
    with pytest.raises(ReceiptRejectedError):
        await FakeReceiptVerifier().verify_receipt(receipt)

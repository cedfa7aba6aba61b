from datetime import timedelta

from fastapi import APIRouter, Depends, Request

from lindero.auth.dependencies import CurrentUser
from lindero.dependencies import DatabaseDep
from lindero.entitlements.receipts import ReceiptVerifier
from lindero.entitlements.schemas import Entitlement, SyncEntitlementRequest
from lindero.entitlements.service import apply_purchase
from lindero.rate_limits.dependencies import limit_per_user
from lindero.rate_limits.service import RateLimit

SYNC_RATE_LIMIT = RateLimit("entitlement_sync", max_requests=30, window=timedelta(minutes=1))

router = APIRouter(prefix="/entitlements", tags=["entitlements"])


@router.post("/sync", dependencies=[Depends(limit_per_user(SYNC_RATE_LIMIT))])
async def sync_entitlement(
    body: SyncEntitlementRequest, request: Request, user: CurrentUser, database: DatabaseDep
) -> Entitlement:
    """Applies a store receipt and returns the resulting entitlement. Safe to repeat."""
    verifier: ReceiptVerifier = request.app.state.receipt_verifier
    purchase = await verifier.verify_receipt(body.receipt)
    return await apply_purchase(database, user.id, purchase)

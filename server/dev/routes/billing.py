from datetime import timedelta

from fastapi import APIRouter

from app.auth.dependencies import CurrentAthlete
from app.dependencies import Db, Now
from app.entitlements.models import Grant
from app.entitlements.schemas import Entitlement, PlanId, StoreReceipt
from app.entitlements.service import end_grants, get_entitlement
from app.schemas import Schema
from app.services import VerifiedPurchase
from dev.fakes import create_fake_receipt

router = APIRouter(prefix="/billing")

PLAN_DURATIONS = {"monthly": timedelta(days=30), "annual": timedelta(days=365)}


class ReceiptRequest(Schema):
    plan_id: PlanId


@router.post("/receipt")
async def create_receipt(body: ReceiptRequest, caller: CurrentAthlete, now: Now) -> StoreReceipt:
    """Play the store: return a receipt to send to `POST /entitlements/store`."""
    purchase = VerifiedPurchase(
        purchase_id=f"fake-{caller.user_id}",
        plan_id=body.plan_id,
        expires_at=now + PLAN_DURATIONS[body.plan_id],
    )
    return StoreReceipt(receipt=create_fake_receipt(purchase))


@router.post("/expire")
async def expire_entitlement(db: Db, caller: CurrentAthlete, now: Now) -> Entitlement:
    """End the caller's trial, subscription and club seats."""
    await end_grants(db, Grant.user_id == caller.user_id, now=now)
    return await get_entitlement(db, user_id=caller.user_id, now=now)

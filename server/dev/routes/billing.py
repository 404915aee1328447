from datetime import timedelta

from fastapi import APIRouter

from app.auth.dependencies import CurrentAthlete
from app.dependencies import Context, Db, Now
from app.entitlements import clubs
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


class ClubRequest(Schema):
    name: str


class NewClubCode(Schema):
    code: str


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


@router.post("/club-code")
async def create_club_code(body: ClubRequest, db: Db, context: Context, now: Now) -> NewClubCode:
    """Return a new code without limits for the club `name`, which is created if it is missing."""
    club = await clubs.find_club(db, name=body.name) or await clubs.create_club(db, name=body.name)
    code = clubs.generate_club_code()
    await clubs.create_club_code(
        db,
        club_id=club.id,
        code=code,
        seat_limit=None,
        expires_at=None,
        secret_key=context.settings.secret_key,
        now=now,
    )
    return NewClubCode(code=code)

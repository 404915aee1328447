from fastapi import APIRouter

from app.auth.dependencies import CurrentAthlete, CurrentUser
from app.dependencies import ClientAddress, Context, Db, Now
from app.entitlements import clubs, service
from app.entitlements.schemas import ClubCodeRequest, Entitlement, PlanList, StoreReceipt
from app.errors import ApiError, ErrorCode

router = APIRouter(prefix="/entitlements", tags=["entitlements"])


@router.get("")
async def get_entitlement(db: Db, caller: CurrentUser, now: Now) -> Entitlement:
    """For an adult, this is the coverage that their linked athletes give."""
    return await service.get_entitlement(db, user_id=caller.user_id, now=now)


@router.get("/plans")
async def list_plans(context: Context, _caller: CurrentUser) -> PlanList:
    return service.list_plans(context.settings)


@router.post("/store")
async def submit_receipt(
    body: StoreReceipt, db: Db, context: Context, caller: CurrentAthlete, now: Now
) -> Entitlement:
    # Releases the connection while the store answers.
    await db.commit()
    purchase = await context.services.purchase_verifier.verify_receipt(body.receipt)
    if purchase is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT)
    await service.record_purchase(db, user_id=caller.user_id, purchase=purchase, now=now)
    return await service.get_entitlement(db, user_id=caller.user_id, now=now)


@router.post("/club")
async def redeem_club_code(
    body: ClubCodeRequest,
    db: Db,
    context: Context,
    caller: CurrentAthlete,
    client_address: ClientAddress,
    now: Now,
) -> Entitlement:
    await clubs.redeem_club_code(
        db,
        user_id=caller.user_id,
        code=body.code,
        client_address=client_address,
        secret_key=context.settings.secret_key,
        now=now,
    )
    return await service.get_entitlement(db, user_id=caller.user_id, now=now)

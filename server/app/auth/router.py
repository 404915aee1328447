from fastapi import APIRouter

from app.accounts.service import get_or_create_user_id
from app.auth import service, sessions
from app.auth.dependencies import CurrentUser
from app.auth.schemas import CodeRequest, SignedInPhoneList, SignInResponse, VerifyRequest
from app.dependencies import ClientAddress, Context, Db, Now
from app.paths import SessionId

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
async def request_code(
    body: CodeRequest, db: Db, context: Context, client_address: ClientAddress, now: Now
) -> None:
    code = await service.create_sign_in_code(
        db,
        email=body.email,
        client_address=client_address,
        secret_key=context.settings.secret_key,
        now=now,
    )
    # Releases the connection and the address's counter before the slow SMTP exchange.
    await db.commit()
    await service.send_sign_in_code(context.services.mailer, email=body.email, code=code)


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, db: Db, context: Context, client_address: ClientAddress, now: Now
) -> SignInResponse:
    secret_key = context.settings.secret_key
    await service.redeem_sign_in_code(
        db,
        email=body.email,
        code=body.code,
        client_address=client_address,
        secret_key=secret_key,
        now=now,
    )
    user_id = await get_or_create_user_id(db, email=body.email, now=now)
    return await sessions.start_session(
        db, user_id=user_id, device_name=body.device_name, secret_key=secret_key, now=now
    )


@router.post("/sign-out", status_code=204)
async def sign_out(db: Db, caller: CurrentUser) -> None:
    await sessions.revoke_session(db, user_id=caller.user_id, session_id=caller.session_id)


@router.get("/sessions")
async def list_sessions(db: Db, caller: CurrentUser) -> SignedInPhoneList:
    """The phones that are signed in to the caller's account. Live topic: `account`."""
    phones = await sessions.list_sessions(
        db, user_id=caller.user_id, current_session_id=caller.session_id
    )
    return SignedInPhoneList(phones=phones)


@router.delete("/sessions/{sessionId}", status_code=204)
async def revoke_session(session_id: SessionId, db: Db, caller: CurrentUser) -> None:
    """Does nothing unless the session is the caller's own."""
    await sessions.revoke_session(db, user_id=caller.user_id, session_id=session_id)

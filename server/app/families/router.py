"""A parent's routes. Their live topic is `links`."""

from typing import Annotated

from fastapi import APIRouter, Depends

from app.accounts.deletion import delete_account
from app.auth import service as auth
from app.auth import sessions
from app.auth.dependencies import CurrentParent
from app.auth.schemas import CodeRequest, SignInResponse
from app.dependencies import ClientAddress, Context, Db, Now
from app.errors import ApiError, ErrorCode
from app.families import guardians, service, sign_in
from app.families.schemas import (
    AgeCorrection,
    ChildCode,
    ChildEmailConfirmation,
    ChildVerifyRequest,
    Family,
    FamilyList,
    HandOverRequest,
    NewChild,
    NotesSetting,
)
from app.families.service import Child
from app.links.invites import create_invite
from app.links.schemas import InviteCode
from app.paths import AthleteId, LinkId, SessionId

router = APIRouter(tags=["families"])


async def get_linked_child(athlete_id: AthleteId, db: Db, caller: CurrentParent) -> Child:
    return await service.lock_child(db, athlete_id=athlete_id, parent_id=caller.user_id)


LinkedChild = Annotated[Child, Depends(get_linked_child)]


async def get_managed_child(child: LinkedChild) -> Child:
    if not child.is_managed():
        raise ApiError(ErrorCode.FORBIDDEN, "Only the parent who manages this account can do that.")
    return child


ManagedChild = Annotated[Child, Depends(get_managed_child)]


@router.get("/athletes/{athleteId}/family")
async def get_family(db: Db, child: LinkedChild, now: Now) -> Family:
    """For any linked parent. Live topic: `links`."""
    return await service.describe_family(db, child=child, now=now)


@router.post("/athletes/{athleteId}/consent")
async def give_consent(db: Db, child: LinkedChild, now: Now) -> Family:
    """For an already linked parent, when `needsConsent` is true."""
    await service.give_consent(db, child=child, now=now)
    return await service.describe_family(db, child=child, now=now)


@router.put("/athletes/{athleteId}/age")
async def correct_age(body: AgeCorrection, db: Db, child: LinkedChild, now: Now) -> Family:
    """A parent corrects an under-13's birth year, or confirms that they have turned 13."""
    await service.correct_age(db, child=child, correction=body, now=now)
    return await service.describe_family(db, child=child, now=now)


@router.put("/athletes/{athleteId}/links/{linkId}/notes")
async def set_coach_notes(
    link_id: LinkId, body: NotesSetting, db: Db, child: LinkedChild, now: Now
) -> Family:
    """A parent stops or allows the notes of a minor's coach."""
    await service.set_coach_notes(
        db, child=child, link_id=link_id, is_stopped=body.stopped, now=now
    )
    return await service.describe_family(db, child=child, now=now)


@router.get("/children")
async def list_children(db: Db, caller: CurrentParent, now: Now) -> FamilyList:
    """The children whose accounts the caller manages. Live topic: `links`."""
    children = await service.list_managed_children(db, parent_id=caller.user_id)
    families = [await service.describe_family(db, child=child, now=now) for child in children]
    return FamilyList(children=families)


@router.post("/children")
async def create_child(body: NewChild, db: Db, caller: CurrentParent, now: Now) -> Family:
    """Aged 5 to 18, and not Pro. The child's `journalKeyId` is null until their phone sets it."""
    child = await guardians.create_child(db, parent_id=caller.user_id, details=body, now=now)
    return await service.describe_family(db, child=child, now=now)


@router.delete("/children/{athleteId}", status_code=204)
async def delete_child(db: Db, child: ManagedChild, now: Now) -> None:
    await delete_account(db, user_id=child.user.id, deleted_by=child.link.adult_id, now=now)


@router.post("/children/{athleteId}/sign-in-code")
async def create_child_code(db: Db, context: Context, child: ManagedChild, now: Now) -> ChildCode:
    secret_key = context.settings.secret_key
    return await sign_in.create_code(db, link=child.link, secret_key=secret_key, now=now)


@router.post("/auth/verify-child-code")
async def verify_child_code(
    body: ChildVerifyRequest, db: Db, context: Context, address: ClientAddress, now: Now
) -> SignInResponse:
    """Needs no token. Refusal: `invalid_code`."""
    secret_key = context.settings.secret_key
    user_id = await sign_in.redeem_code(
        db, code=body.code, client_address=address, secret_key=secret_key, now=now
    )
    return await sessions.start_session(
        db, user_id=user_id, device_name=body.device_name, secret_key=secret_key, now=now
    )


@router.delete("/children/{athleteId}/sessions/{sessionId}")
async def sign_child_out(session_id: SessionId, db: Db, child: ManagedChild, now: Now) -> Family:
    await sessions.revoke_session(db, user_id=child.user.id, session_id=session_id)
    return await service.describe_family(db, child=child, now=now)


@router.post("/children/{athleteId}/invites")
async def create_child_invite(db: Db, child: ManagedChild, now: Now) -> InviteCode:
    """An invite code for another parent or a coach."""
    return await create_invite(db, athlete_id=child.user.id, now=now)


@router.post("/children/{athleteId}/hand-over")
async def hand_child_over(body: HandOverRequest, db: Db, child: ManagedChild, now: Now) -> Family:
    await guardians.transfer_guardianship(db, child=child, link_id=body.link_id)
    return await service.describe_family(db, child=child, now=now)


@router.post("/children/{athleteId}/email-code", status_code=204)
async def request_child_email_code(
    body: CodeRequest,
    db: Db,
    context: Context,
    child: ManagedChild,
    address: ClientAddress,
    now: Now,
) -> None:
    """Emails a six-digit code to the address that the child is to get."""
    guardians.check_has_no_email(child)
    secret_key = context.settings.secret_key
    code = await auth.create_sign_in_code(
        db, email=body.email, client_address=address, secret_key=secret_key, now=now
    )
    # Releases the connection and the locks before the slow SMTP exchange.
    await db.commit()
    await auth.send_sign_in_code(context.services.mailer, email=body.email, code=code)


@router.put("/children/{athleteId}/email")
async def add_child_email(
    body: ChildEmailConfirmation,
    db: Db,
    context: Context,
    child: ManagedChild,
    address: ClientAddress,
    now: Now,
) -> Family:
    """Refusals: `invalid_email_code`, `email_taken`."""
    await guardians.add_email(
        db,
        child=child,
        confirmation=body,
        client_address=address,
        secret_key=context.settings.secret_key,
        now=now,
    )
    return await service.describe_family(db, child=child, now=now)

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdult, CurrentAthlete, CurrentUser
from app.dependencies import ClientAddress, Db, Now
from app.links import invites, notices, removal, service
from app.links.schemas import (
    InviteCode,
    InviteList,
    InvitePreview,
    InvitePreviewRequest,
    LinkDetails,
    LinkList,
    LinkUpdate,
    NoticeList,
    RedeemInviteRequest,
)
from app.paths import InviteId, LinkId, NoticeId

router = APIRouter(tags=["links"])


@router.get("/invites")
async def list_invites(db: Db, caller: CurrentAthlete, now: Now) -> InviteList:
    return InviteList(invites=await invites.list_invites(db, athlete_id=caller.user_id, now=now))


@router.post("/invites")
async def create_invite(db: Db, caller: CurrentAthlete, now: Now) -> InviteCode:
    """Earlier codes stay open. Refusals: `pro_cannot_link`, `limit_reached`."""
    return await invites.create_invite(db, athlete_id=caller.user_id, now=now)


@router.delete("/invites/{inviteId}", status_code=204)
async def cancel_invite(invite_id: InviteId, db: Db, caller: CurrentAthlete) -> None:
    await invites.cancel_invite(db, invite_id=invite_id, athlete_id=caller.user_id)


@router.post("/invites/preview")
async def preview_invite(
    body: InvitePreviewRequest, db: Db, caller: CurrentAdult, address: ClientAddress, now: Now
) -> InvitePreview:
    """Leaves the code unused. Refusals: `invite_unavailable`, `parent_required`."""
    invite = await invites.find_open_invite(
        db, code=body.code, adult_id=caller.user_id, client_address=address, now=now
    )
    return await invites.preview_invite(db, invite=invite, adult_role=caller.get_role())


@router.post("/links")
async def redeem_invite(
    body: RedeemInviteRequest, db: Db, caller: CurrentAdult, address: ClientAddress, now: Now
) -> LinkDetails:
    """Refusals: `invite_unavailable`, and these, which leave the code unused: `parent_required`,
    `consent_required`, `already_linked`, `limit_reached`.
    """
    invite = await invites.find_open_invite(
        db, code=body.code, adult_id=caller.user_id, client_address=address, now=now
    )
    link = await invites.redeem_invite(
        db,
        invite=invite,
        adult_id=caller.user_id,
        adult_role=caller.get_role(),
        has_consented=body.consent,
        now=now,
    )
    return await service.describe_link(db, link=link, now=now)


@router.get("/links")
async def list_links(db: Db, caller: CurrentUser, now: Now) -> LinkList:
    return LinkList(links=await service.list_links(db, user_id=caller.user_id, now=now))


@router.patch("/links/{linkId}")
async def update_link(
    link_id: LinkId, body: LinkUpdate, db: Db, caller: CurrentAdult, now: Now
) -> LinkDetails:
    """A muted athlete's alerts are listed, but not pushed or emailed."""
    link = await service.set_muted(
        db, link_id=link_id, adult_id=caller.user_id, is_muted=body.muted
    )
    return await service.describe_link(db, link=link, now=now)


@router.delete("/links/{linkId}", status_code=204)
async def remove_link(link_id: LinkId, db: Db, caller: CurrentUser, now: Now) -> None:
    """For either side, or a parent removing an under-13's coach.

    Refusal: `child_depends_on_parent`.
    """
    await removal.remove_link(db, link_id=link_id, user_id=caller.user_id, now=now)


@router.get("/notices")
async def list_notices(db: Db, caller: CurrentUser) -> NoticeList:
    """New links (for an athlete) and removed links (for a parent). Live topic: `links`."""
    return NoticeList(notices=await notices.list_notices(db, user_id=caller.user_id))


@router.delete("/notices/{noticeId}", status_code=204)
async def acknowledge_notice(notice_id: NoticeId, db: Db, caller: CurrentUser) -> None:
    await notices.acknowledge_notice(db, notice_id=notice_id, user_id=caller.user_id)

from fastapi import APIRouter

from app.accounts import deletion, service
from app.accounts.schemas import (
    Account,
    AccountUpdate,
    AdultOnboarding,
    AthleteOnboarding,
    JournalKeyUpdate,
)
from app.auth.dependencies import CurrentAthlete, CurrentUser
from app.dependencies import Db, Now

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(db: Db, caller: CurrentUser) -> Account:
    return await service.get_account(db, user_id=caller.user_id)


@router.patch("")
async def update_account(body: AccountUpdate, db: Db, caller: CurrentUser, now: Now) -> Account:
    """Pro removes all links and open invites. Refusals: `pro_unavailable`, `birth_year_locked`."""
    await service.update_account(db, user_id=caller.user_id, update=body, now=now)
    return await service.get_account(db, user_id=caller.user_id)


@router.delete("", status_code=204)
async def delete_account(db: Db, caller: CurrentUser, now: Now) -> None:
    """Refusal: `child_depends_on_parent`."""
    await deletion.delete_account(db, user_id=caller.user_id, deleted_by=caller.user_id, now=now)


@router.post("/athlete")
async def onboard_athlete(
    body: AthleteOnboarding, db: Db, caller: CurrentUser, now: Now
) -> Account:
    await service.onboard_athlete(
        db,
        user_id=caller.user_id,
        display_name=body.display_name,
        details=body,
        has_had_birthday=body.has_had_birthday,
        journal_key_id=body.journal_key_id,
        now=now,
    )
    return await service.get_account(db, user_id=caller.user_id)


@router.post("/adult")
async def onboard_adult(body: AdultOnboarding, db: Db, caller: CurrentUser) -> Account:
    await service.assign_role(
        db, user_id=caller.user_id, role=body.role, display_name=body.display_name
    )
    return await service.get_account(db, user_id=caller.user_id)


@router.put("/journal-key")
async def replace_journal_key(body: JournalKeyUpdate, db: Db, caller: CurrentAthlete) -> Account:
    await service.replace_journal_key(db, user_id=caller.user_id, update=body)
    return await service.get_account(db, user_id=caller.user_id)

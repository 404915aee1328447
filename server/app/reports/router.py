from fastapi import APIRouter

from app.auth.dependencies import CurrentAdult
from app.dependencies import Db, Now
from app.paths import AthleteId
from app.reports import detail, roster
from app.reports.schemas import AthleteDetail, Roster

router = APIRouter(prefix="/athletes", tags=["reports"])


@router.get("")
async def get_roster(db: Db, caller: CurrentAdult, now: Now) -> Roster:
    return await roster.get_roster(db, adult_id=caller.user_id, now=now)


@router.get("/{athleteId}")
async def get_athlete_detail(
    athlete_id: AthleteId, db: Db, caller: CurrentAdult, now: Now
) -> AthleteDetail:
    """Answers `not_found` once the link has ended: drop the cached athlete."""
    return await detail.get_athlete_detail(
        db, athlete_id=athlete_id, adult_id=caller.user_id, now=now
    )

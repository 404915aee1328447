from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Integer, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete
from app.alerts.service import list_open_alerts
from app.content import service as content
from app.errors import ApiError, ErrorCode
from app.links.access import can_parents_read_notes
from app.links.models import Link
from app.notes.service import find_blocked_athlete_ids
from app.records.enums import Area
from app.records.models.days import CheckInRow
from app.records.models.habits import BadgeRow
from app.records.models.sync import SyncCounter
from app.reports import roster
from app.reports.models import SummaryCache
from app.reports.schemas import AthleteDetail, BadgeCount

MAX_LOW_RATING = 2
# Breaks a tie for the lowest rating.
PROMPT_AREA_ORDER = (Area.EMOTIONAL, Area.MENTAL, Area.PHYSICAL, Area.SPIRITUAL, Area.FUTURE)

_SELECT_ATHLETE = roster.SELECT_ROSTER.add_columns(
    Link.__table__.c.adult_role,
    SyncCounter.__table__.c.last_synced_at,
    SummaryCache.__table__.c.trend,
).where(Link.__table__.c.athlete_id == bindparam("athlete_id"))


async def get_athlete_detail(
    db: AsyncSession, *, athlete_id: UUID, adult_id: UUID, now: datetime
) -> AthleteDetail:
    parameters = {"adult_id": adult_id, "athlete_id": athlete_id}
    row = (await db.execute(_SELECT_ATHLETE, parameters)).first()
    athlete = await db.get(Athlete, athlete_id)
    if row is None or athlete is None:
        raise ApiError(ErrorCode.NOT_FOUND)

    refreshed = (await roster.refresh_stale_rows(db, rows=[row], now=now)).get(athlete_id)
    roster_athlete = roster.describe_athlete(row, refreshed)
    today = roster_athlete.summary.today
    blocked_ids = await find_blocked_athlete_ids(db, coach_id=adult_id, athletes=[athlete], now=now)
    return AthleteDetail(
        **dict(roster_athlete),
        days=refreshed.trend if refreshed else row.trend,
        badges=await _count_badges(db, athlete_id),
        alerts=await list_open_alerts(db, link_id=row.link_id, today=today),
        prompt=await _get_prompt(db, athlete_id, today),
        last_synced_at=row.last_synced_at,
        notes_visible_to_parents=can_parents_read_notes(row.adult_role, athlete, now),
        notes_stopped=bool(blocked_ids),
    )


async def _count_badges(db: AsyncSession, athlete_id: UUID) -> list[BadgeCount]:
    is_habit = (~BadgeRow.kind.startswith("checkIn:")).label("is_habit")
    days = cast(func.split_part(BadgeRow.kind, ":", 2), Integer).label("days")
    rows = await db.execute(
        select(is_habit, days, func.count(), func.max(BadgeRow.earned_at))
        .where(BadgeRow.athlete_id == athlete_id)
        .group_by(is_habit, days)
        .order_by(is_habit, days)
    )
    return [
        BadgeCount(
            type="habit" if is_habit_badge else "checkIn",
            days=day_count,
            count=count,
            last_earned_at=earned_at,
        )
        for is_habit_badge, day_count, count, earned_at in rows
    ]


async def _get_prompt(db: AsyncSession, athlete_id: UUID, today: date) -> str | None:
    area = await _find_low_area(db, athlete_id, today)
    if area and (prompt := await content.get_area_prompt(db, area=area, day=today)):
        return prompt
    days = await content.list_daily_content(db, start_date=today, end_date=today)
    return days[0].prompt if days else None


async def _find_low_area(db: AsyncSession, athlete_id: UUID, today: date) -> Area | None:
    columns = CheckInRow.__table__.c
    result = await db.execute(
        select(*(columns[area] for area in PROMPT_AREA_ORDER)).where(
            columns.athlete_id == athlete_id, columns.date == today, ~columns.is_deleted
        )
    )
    ratings = result.first()
    if ratings is None or min(ratings) > MAX_LOW_RATING:
        return None
    return PROMPT_AREA_ORDER[ratings.index(min(ratings))]

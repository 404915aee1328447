"""An adult's athletes. While their summaries are cached, a roster of any size is one statement."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, bindparam, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.alerts.models import Alert
from app.alerts.service import ALERT_LIFETIME, describe_alert
from app.links.models import Link
from app.records.models.sync import SyncCounter
from app.reports.models import SummaryCache
from app.reports.schemas import Roster, RosterAthlete, Summary
from app.reports.summaries import Figures, StaleAthlete, refresh_figures
from app.scoring.calendar import get_local_date
from app.teams.models import TeamMember

RosterRow = Row[*tuple[Any, ...]]

# Tables rather than ORM classes: this is the route that adults call most.
_links, _users, _athletes = Link.__table__, User.__table__, Athlete.__table__
_counters, _cache = SyncCounter.__table__, SummaryCache.__table__
_alerts, _members = Alert.__table__, TeamMember.__table__

_latest_alert = (
    select(_alerts.c.id, _alerts.c.date, _alerts.c.missed_day_count)
    .where(_alerts.c.link_id == _links.c.id, ~_alerts.c.is_dismissed)
    .order_by(_alerts.c.date.desc())
    .limit(1)
    .lateral()
)
_team_ids = select(func.array_agg(_members.c.team_id)).where(_members.c.link_id == _links.c.id)

SELECT_ROSTER = (
    select(
        _links.c.id.label("link_id"),
        _links.c.athlete_id,
        _links.c.is_muted,
        _users.c.display_name,
        _users.c.uploads_paused,
        _athletes.c.sport,
        _athletes.c.level,
        _athletes.c.timezone,
        _athletes.c.start_date,
        _counters.c.version,
        _cache.c.version.label("cached_version"),
        _cache.c.date.label("cached_date"),
        # As text, which Pydantic parses faster than the driver does.
        cast(_cache.c.summary, Text).label("summary_json"),
        _latest_alert.c.id.label("alert_id"),
        _latest_alert.c.date.label("alert_date"),
        _latest_alert.c.missed_day_count,
        _team_ids.scalar_subquery().label("team_ids"),
    )
    .join_from(_links, _users, _users.c.id == _links.c.athlete_id)
    .join(_athletes, _athletes.c.user_id == _links.c.athlete_id)
    .join(_counters, _counters.c.athlete_id == _links.c.athlete_id)
    .outerjoin(_cache, _cache.c.athlete_id == _links.c.athlete_id)
    .outerjoin(_latest_alert, true())
    .where(_links.c.adult_id == bindparam("adult_id"))
)


async def get_roster(db: AsyncSession, *, adult_id: UUID, now: datetime) -> Roster:
    rows = (await db.execute(SELECT_ROSTER, {"adult_id": adult_id})).all()
    refreshed = await refresh_stale_rows(db, rows=rows, now=now)
    athletes = [describe_athlete(row, refreshed.get(row.athlete_id)) for row in rows]
    summaries = [athlete.summary for athlete in athletes]
    return Roster(
        athletes=sorted(athletes, key=_rank_by_attention),
        athlete_count=len(athletes),
        checked_in_count=sum(summary.checked_in_today for summary in summaries),
        away_count=sum(_is_away(summary) for summary in summaries),
        alert_count=sum(athlete.alert is not None for athlete in athletes),
    )


async def refresh_stale_rows(
    db: AsyncSession, *, rows: Sequence[RosterRow], now: datetime
) -> dict[UUID, Figures]:
    """Return new figures for those of `rows` whose cached ones are missing or out of date."""
    todays = {timezone: get_local_date(now, timezone) for timezone in {r.timezone for r in rows}}
    stale_athletes = [
        StaleAthlete(row.athlete_id, row.start_date, todays[row.timezone], row.version)
        for row in rows
        if (row.cached_version, row.cached_date) != (row.version, todays[row.timezone])
    ]
    return await refresh_figures(db, athletes=stale_athletes) if stale_athletes else {}


def describe_athlete(row: RosterRow, refreshed: Figures | None) -> RosterAthlete:
    summary = refreshed.summary if refreshed else Summary.model_validate_json(row.summary_json)
    alert_date: date | None = row.alert_date
    alert = None
    if alert_date and alert_date >= summary.today - ALERT_LIFETIME:
        alert = describe_alert(row.alert_id, alert_date, row.missed_day_count)
    return RosterAthlete(
        athlete_id=row.athlete_id,
        link_id=row.link_id,
        display_name=row.display_name,
        sport=row.sport,
        level=row.level,
        muted=row.is_muted,
        uploads_paused=row.uploads_paused,
        team_ids=row.team_ids or [],
        alert=alert,
        summary=summary,
    )


def _is_away(summary: Summary) -> bool:
    return summary.away_until is not None and not summary.checked_in_today


def _rank_by_attention(athlete: RosterAthlete) -> tuple[int, bool, str, UUID]:
    missed_day_count = athlete.alert.missed_day_count if athlete.alert else 0
    is_settled = athlete.summary.checked_in_today or _is_away(athlete.summary)
    return -missed_day_count, is_settled, athlete.display_name.casefold(), athlete.athlete_id

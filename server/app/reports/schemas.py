"""Everything that an adult can learn of an athlete. A field added here needs a privacy review."""

import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.accounts.models import Level
from app.alerts.schemas import OpenAlert
from app.records.enums import DayStatusKind
from app.schemas import Instant, Schema
from app.scoring.score import DayState


class Summary(Schema):
    today: dt.date = Field(description="In the athlete's time zone.")
    weekly_score: float | None = Field(description="This week so far. Null if no day counts.")
    current_streak: int
    best_streak: int
    checked_in_today: bool
    day_status: DayStatusKind | None = Field(description="Today's.")
    away_until: dt.date | None = Field(description="The last away day, if today is one.")
    recent_scores: list[float | None] = Field(description="14 days, ending with `today`.")


class RosterAthlete(Schema):
    athlete_id: UUID
    link_id: UUID
    display_name: str
    sport: str
    level: Level
    muted: bool
    uploads_paused: bool = Field(description="Under 13 without consent, so nothing new arrives.")
    team_ids: list[UUID]
    alert: OpenAlert | None = Field(description="The latest open alert.")
    summary: Summary


class Roster(Schema):
    athletes: list[RosterAthlete] = Field(
        description="Open alerts first (longest gap first), then not checked in, then by name."
    )
    athlete_count: int
    checked_in_count: int
    away_count: int = Field(description="Away today and not checked in.")
    alert_count: int = Field(description="Athletes with an open alert.")


class TrendDay(Schema):
    date: dt.date
    score: float | None
    state: DayState
    status: DayStatusKind | None


class BadgeCount(Schema):
    type: Literal["checkIn", "habit"]
    days: int
    count: int = Field(description="How many habits earned it. Their titles stay private.")
    last_earned_at: Instant


class AthleteDetail(RosterAthlete):
    days: list[TrendDay] = Field(description="14 days, ending with today.")
    badges: list[BadgeCount]
    alerts: list[OpenAlert] = Field(description="Open alerts, newest first.")
    prompt: str | None = Field(description="Null only if no content has been imported.")
    last_synced_at: Instant | None
    notes_visible_to_parents: bool = Field(description="The caller is a possible minor's coach.")
    notes_stopped: bool = Field(description="A parent has stopped the caller's notes.")

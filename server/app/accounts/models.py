from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, false, func, text, true
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class Role(StrEnum):
    ATHLETE = auto()
    PARENT = auto()
    COACH = auto()


class Level(StrEnum):
    ROOKIE = auto()
    VARSITY = auto()
    ELITE = auto()
    PRO = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for a child whom a parent signs in.
    email: Mapped[str | None] = mapped_column(unique=True)
    # Null until onboarding.
    role: Mapped[Role | None]
    display_name: Mapped[str] = mapped_column(server_default="")
    alert_emails_enabled: Mapped[bool] = mapped_column(server_default=true())
    uploads_paused: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]


class Athlete(Base):
    __tablename__ = "athletes"
    __table_args__ = (Index(None, "birth_year", postgresql_where=text("is_under_13")),)

    user_id: Mapped[UUID] = map_user_id(primary_key=True)
    birth_year: Mapped[int]
    sport: Mapped[str]
    level: Mapped[Level]
    morning_reminder: Mapped[str]
    night_reminder: Mapped[str]
    timezone: Mapped[str]
    # The local date of onboarding. Earlier days have no score and are never missed.
    start_date: Mapped[date]
    journal_key_id: Mapped[str | None]
    # Stored, because `birth_year` cannot tell in the year of the 13th birthday.
    is_under_13: Mapped[bool] = mapped_column(server_default=false())
    # The next local 10:00, and the last date that the alert job evaluated.
    alerts_due_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    alerts_evaluated_date: Mapped[date | None]

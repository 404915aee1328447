import datetime as dt

from sqlalchemy.orm import Mapped

from app.records.enums import JournalEntryType
from app.records.models.base import UuidRecordRow, build_constraints


class BreathingSessionRow(UuidRecordRow):
    __tablename__ = "breathing_sessions"
    __table_args__ = build_constraints(
        required="minutes, completed_at", minutes="minutes BETWEEN 1 AND 10"
    )

    minutes: Mapped[int | None]
    completed_at: Mapped[dt.datetime | None]


class JournalEntryRow(UuidRecordRow):
    __tablename__ = "journal_entries"
    __table_args__ = build_constraints(required="type, date, key_id, ciphertext, created_at")

    type: Mapped[JournalEntryType | None]
    date: Mapped[dt.date | None]
    key_id: Mapped[str | None]
    ciphertext: Mapped[str | None]
    created_at: Mapped[dt.datetime | None]

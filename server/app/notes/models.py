from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class Note(Base):
    """An encouragement note. The athlete keeps it after the link has ended."""

    __tablename__ = "notes"
    __table_args__ = (
        Index(None, "athlete_id", "sequence_number"),
        Index("ix_notes_unread", "athlete_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    athlete_id: Mapped[UUID] = map_user_id()
    from_adult_id: Mapped[UUID] = map_user_id(index=True)
    body: Mapped[str]
    # Fixed at sending, so that it matches what the coach was told.
    is_visible_to_parents: Mapped[bool]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class NoteBlock(Base):
    """A parent stopped this coach's notes. It outlives the link, so relinking does not lift it."""

    __tablename__ = "note_blocks"

    athlete_id: Mapped[UUID] = map_user_id(primary_key=True)
    coach_id: Mapped[UUID] = map_user_id(primary_key=True, index=True)

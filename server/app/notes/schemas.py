from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.accounts.schemas import AdultRole
from app.schemas import Instant, Schema, TextLimit

MAX_NOTE_LENGTH = 280


class NoteContent(Schema):
    id: UUID = Field(description="Made on the phone. A retry with the same id sends nothing new.")
    body: Annotated[str, TextLimit(1, MAX_NOTE_LENGTH, trim=True)]


class SendNoteRequest(NoteContent):
    athlete_id: UUID


class NoteDetails(Schema):
    id: UUID
    athlete_id: UUID
    from_adult_id: UUID
    from_name: str
    from_role: AdultRole
    body: str
    sent_at: Instant
    read_at: Instant | None
    visible_to_parents: bool


class NotePage(Schema):
    notes: list[NoteDetails] = Field(description="Newest first.")
    next_cursor: int | None = Field(description="Pass as `cursor`. Null on the last page.")


class ReceivedNotePage(NotePage):
    unread_count: int

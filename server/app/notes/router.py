from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentAdult, CurrentAthlete
from app.dependencies import Db, Now
from app.notes import service
from app.notes.schemas import NoteDetails, NotePage, ReceivedNotePage, SendNoteRequest
from app.paths import AthleteId, NoteId
from app.records.schemas.sync import MAX_SAFE_INTEGER

router = APIRouter(tags=["notes"])

Cursor = Annotated[int | None, Query(ge=0, le=MAX_SAFE_INTEGER)]


@router.post("/notes")
async def send_note(body: SendNoteRequest, db: Db, caller: CurrentAdult, now: Now) -> NoteDetails:
    """Refusals: `entitlement_required`, `notes_stopped`, and `note_id_conflict` when `id` was
    already sent with other text.
    """
    return await service.send_note(db, adult_id=caller.user_id, request=body, now=now)


@router.get("/notes")
async def list_received_notes(
    db: Db,
    caller: CurrentAthlete,
    cursor: Cursor = None,
    is_unread_only: Annotated[bool, Query(alias="unreadOnly")] = False,
) -> ReceivedNotePage:
    return await service.list_received_notes(
        db, athlete_id=caller.user_id, is_unread_only=is_unread_only, cursor=cursor
    )


@router.post("/notes/{noteId}/read")
async def mark_note_read(note_id: NoteId, db: Db, caller: CurrentAthlete, now: Now) -> NoteDetails:
    """Repeating it keeps the first `readAt`."""
    return await service.mark_note_read(db, note_id=note_id, athlete_id=caller.user_id, now=now)


@router.get("/athletes/{athleteId}/notes")
async def list_athlete_notes(
    athlete_id: AthleteId, db: Db, caller: CurrentAdult, cursor: Cursor = None
) -> NotePage:
    """The caller's own notes. A parent also gets coaches' notes to a minor."""
    return await service.list_notes_for_adult(
        db, athlete_id=athlete_id, adult_id=caller.user_id, cursor=cursor
    )

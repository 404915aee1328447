from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.age import may_be_minor
from app.accounts.models import Athlete, Role, User
from app.database import count_rows
from app.entitlements.service import require_entitlement
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links import access
from app.notes.models import Note, NoteBlock
from app.notes.schemas import NoteDetails, NotePage, ReceivedNotePage, SendNoteRequest
from app.rate_limits.service import RateLimit, count_attempt

PAGE_SIZE = 30
SENDS_PER_ADULT = RateLimit("note_sends_per_adult", 500, timedelta(hours=1))


async def send_note(
    db: AsyncSession, *, adult_id: UUID, request: SendNoteRequest, now: datetime
) -> NoteDetails:
    _, athlete = await access.lock_athlete(db, request.athlete_id)
    link = await access.require_link(db, athlete_id=request.athlete_id, adult_id=adult_id)
    if await find_blocked_athlete_ids(db, coach_id=adult_id, athletes=[athlete], now=now):
        raise ApiError(ErrorCode.NOTES_STOPPED)
    await store_notes(
        db,
        adult_id=adult_id,
        adult_role=link.adult_role,
        athletes_by_note_id={request.id: athlete},
        body=request.body,
        now=now,
    )
    return await _get_note(db, request.id)


async def store_notes(
    db: AsyncSession,
    *,
    adult_id: UUID,
    adult_role: Role,
    athletes_by_note_id: Mapping[UUID, Athlete],
    body: str,
    now: datetime,
) -> None:
    """Send `body` to each of one or more locked athletes, skipping the notes already stored."""
    await require_entitlement(db, user_id=adult_id, now=now)
    await count_attempt(db, SENDS_PER_ADULT, key=adult_id, now=now)
    rows = [
        {
            "id": note_id,
            "athlete_id": athlete.user_id,
            "from_adult_id": adult_id,
            "body": body,
            "is_visible_to_parents": access.can_parents_read_notes(adult_role, athlete, now),
            "sent_at": now,
        }
        for note_id, athlete in athletes_by_note_id.items()
    ]
    await db.execute(insert(Note).values(rows).on_conflict_do_nothing())

    notes = (await db.scalars(select(Note).where(Note.id.in_(athletes_by_note_id)))).all()
    for note in notes:
        expected = (adult_id, athletes_by_note_id[note.id].user_id, body)
        if (note.from_adult_id, note.athlete_id, note.body) != expected:
            raise ApiError(ErrorCode.NOTE_ID_CONFLICT)
    await _publish_notes(db, notes)


async def find_blocked_athlete_ids(
    db: AsyncSession, *, coach_id: UUID, athletes: Sequence[Athlete], now: datetime
) -> set[UUID]:
    """Return those of `athletes` whose parent stopped this coach's notes, while they are minors."""
    minor_ids = [athlete.user_id for athlete in athletes if may_be_minor(athlete, now)]
    statement = select(NoteBlock.athlete_id).where(
        NoteBlock.coach_id == coach_id, NoteBlock.athlete_id.in_(minor_ids)
    )
    return set(await db.scalars(statement))


async def mark_note_read(
    db: AsyncSession, *, note_id: UUID, athlete_id: UUID, now: datetime
) -> NoteDetails:
    note = await db.scalar(
        update(Note)
        .where(Note.id == note_id, Note.athlete_id == athlete_id)
        .values(read_at=func.coalesce(Note.read_at, now))
        .returning(Note)
    )
    if note is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await _publish_notes(db, [note])
    return await _get_note(db, note_id)


async def list_received_notes(
    db: AsyncSession, *, athlete_id: UUID, is_unread_only: bool, cursor: int | None
) -> ReceivedNotePage:
    is_own = Note.athlete_id == athlete_id
    is_unread = is_own & Note.read_at.is_(None)
    page = await _load_page(db, is_unread if is_unread_only else is_own, cursor)
    return ReceivedNotePage(**dict(page), unread_count=await count_rows(db, is_unread))


async def list_notes_for_adult(
    db: AsyncSession, *, athlete_id: UUID, adult_id: UUID, cursor: int | None
) -> NotePage:
    """List the adult's own notes to the athlete and, for a parent, coaches' notes to a minor."""
    link = await access.require_link(db, athlete_id=athlete_id, adult_id=adult_id)
    is_readable = Note.from_adult_id == adult_id
    if link.adult_role == Role.PARENT:
        is_readable = or_(is_readable, Note.is_visible_to_parents)
    return await _load_page(db, (Note.athlete_id == athlete_id) & is_readable, cursor)


def _select_notes() -> Select[Note, User]:
    return select(Note, User).join(User, User.id == Note.from_adult_id)


async def _get_note(db: AsyncSession, note_id: UUID) -> NoteDetails:
    note, sender = (await db.execute(_select_notes().where(Note.id == note_id))).one()
    return _describe_note(note, sender)


async def _load_page(
    db: AsyncSession, condition: ColumnElement[bool], cursor: int | None
) -> NotePage:
    statement = _select_notes().where(condition).order_by(Note.sequence_number.desc())
    if cursor is not None:
        statement = statement.where(Note.sequence_number <= cursor)
    rows = (await db.execute(statement.limit(PAGE_SIZE + 1))).all()
    return NotePage(
        notes=[_describe_note(note, sender) for note, sender in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE].Note.sequence_number if len(rows) > PAGE_SIZE else None,
    )


def _describe_note(note: Note, sender: User) -> NoteDetails:
    return NoteDetails(
        id=note.id,
        athlete_id=note.athlete_id,
        from_adult_id=sender.id,
        from_name=sender.display_name,
        from_role=sender.role,
        body=note.body,
        sent_at=note.sent_at,
        read_at=note.read_at,
        visible_to_parents=note.is_visible_to_parents,
    )


async def _publish_notes(db: AsyncSession, notes: Sequence[Note]) -> None:
    user_ids = {user_id for note in notes for user_id in (note.athlete_id, note.from_adult_id)}
    minor_ids = [note.athlete_id for note in notes if note.is_visible_to_parents]
    user_ids.update(await access.list_adult_ids(db, athlete_ids=minor_ids, role=Role.PARENT))
    await publish(db, Topic.NOTES, user_ids)

from datetime import datetime
from uuid import uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Role
from app.notes import service as notes
from app.notes.schemas import NoteContent
from app.teams.models import Team
from app.teams.schemas import TeamNoteResult
from app.teams.service import lock_members


async def send_team_note(
    db: AsyncSession, *, team: Team, note: NoteContent, now: datetime
) -> TeamNoteResult:
    members = await lock_members(db, team=team)
    blocked_ids = await notes.find_blocked_athlete_ids(
        db, coach_id=team.coach_id, athletes=members, now=now
    )
    # Each copy's id derives from the request's, so a retry sends nothing twice.
    recipients = {
        uuid5(note.id, str(athlete.user_id)): athlete
        for athlete in members
        if athlete.user_id not in blocked_ids
    }
    if recipients:
        await notes.store_notes(
            db,
            adult_id=team.coach_id,
            adult_role=Role.COACH,
            athletes_by_note_id=recipients,
            body=note.body,
            now=now,
        )
    return TeamNoteResult(sent_count=len(recipients), stopped_count=len(blocked_ids))

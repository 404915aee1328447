"""Path parameters, which the API spells in camelCase."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

AlertId = Annotated[UUID, Path(alias="alertId")]
AthleteId = Annotated[UUID, Path(alias="athleteId")]
InviteId = Annotated[UUID, Path(alias="inviteId")]
LinkId = Annotated[UUID, Path(alias="linkId")]
NoteId = Annotated[UUID, Path(alias="noteId")]
NoticeId = Annotated[UUID, Path(alias="noticeId")]
RequestId = Annotated[UUID, Path(alias="requestId")]
SessionId = Annotated[UUID, Path(alias="sessionId")]
TeamId = Annotated[UUID, Path(alias="teamId")]

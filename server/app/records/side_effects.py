from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.events.service import Topic, publish
from app.records.spec import RecordSpec


async def handle_records_stored(
    db: AsyncSession,
    *,
    spec: RecordSpec,
    athlete_id: UUID,
    rows: Sequence[Mapping[str, Any]],
    now: datetime,
) -> None:
    """Runs in the uploading transaction, with the column values of the writes that won."""
    await publish(db, Topic.RECORDS, [athlete_id])

from pydantic import Field

from app.accounts.schemas import JournalKeyId
from app.records.enums import JournalEntryType
from app.schemas import Instant, LocalDate, Schema


class BreathingSession(Schema):
    minutes: int = Field(ge=1, le=10)
    completed_at: Instant


class JournalEntry(Schema):
    type: JournalEntryType
    date: LocalDate
    key_id: JournalKeyId
    ciphertext: str = Field(
        max_length=60_000,
        pattern=r"^[A-Za-z0-9+/]+={0,2}$",
        description="Base64 of the nonce followed by the sealed text.",
    )
    created_at: Instant

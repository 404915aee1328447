from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field, SkipValidation

from app.errors import ErrorResponse
from app.records.enums import RecordType
from app.schemas import Schema, TextLimit

MAX_BATCH_SIZE = 100
MAX_SAFE_INTEGER = 2**53 - 1

DataT = TypeVar("DataT", bound=Schema)


class RecordWrite(Schema, Generic[DataT]):
    id: Annotated[str, TextLimit(1, 100)]
    mutation_id: UUID
    updated_at: int = Field(ge=0, le=MAX_SAFE_INTEGER, description="Epoch milliseconds.")
    # Validated record by record, so that one invalid record does not fail the request.
    data: SkipValidation[DataT | None] = Field(description="Null deletes the record.")


class UploadRequest(Schema, Generic[DataT]):
    records: list[RecordWrite[DataT]] = Field(max_length=MAX_BATCH_SIZE)


class StoredRecord(Schema, Generic[DataT]):
    id: str
    version: int
    updated_at: int
    data: DataT | None


class WriteResult(Schema, Generic[DataT]):
    """Holds either `error`, or `record`: what the server holds, whether the write won or not."""

    id: str
    mutation_id: UUID
    record: StoredRecord[DataT] | None
    error: ErrorResponse | None


class UploadResponse(Schema, Generic[DataT]):
    results: list[WriteResult[DataT]]


class RecordPage(Schema, Generic[DataT]):
    records: list[StoredRecord[DataT]]
    has_more: bool


class SyncState(Schema):
    sync_epoch: str
    server_time: int
    versions: dict[RecordType, int] = Field(description="Has every type; 0 means no record.")

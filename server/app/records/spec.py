from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Table

from app.errors import ApiError, ErrorCode, create_validation_error
from app.records.enums import RecordType
from app.records.models.base import RecordRow, UuidRecordRow
from app.records.schemas.habits import BadgeKind
from app.records.schemas.sync import StoredRecord
from app.schemas import LocalDate, Schema

# The columns that can make up a record's id, in the order in which the id spells them.
KEY_PARSERS: dict[str, Callable[[str], object]] = {
    "id": UUID,
    "kind": TypeAdapter(BadgeKind).validate_python,
    "item_id": UUID,
    "date": TypeAdapter(LocalDate).validate_python,
}


@dataclass(frozen=True)
class ParentReference:
    field_name: str
    model: type[UuidRecordRow]


@dataclass(frozen=True, eq=False)
class RecordSpec:
    """One record type. Each field of `schema` has a column of the same name in `model`."""

    record_type: RecordType
    model: type[RecordRow]
    schema: type[Schema]
    parent: ParentReference | None = None
    is_deletable: bool = True
    # Whether a write can change what linked adults see.
    affects_reports: bool = False
    page_size: int = 500

    @cached_property
    def table(self) -> Table:
        return self.model.metadata.tables[self.model.__tablename__]

    @cached_property
    def key_names(self) -> list[str]:
        return [name for name in KEY_PARSERS if name in self.table.primary_key.columns]

    def parametrize(self, generic_schema: Any) -> Any:
        """Return `generic_schema[self.schema]`, which mypy cannot express."""
        return generic_schema[self.schema]

    def format_id(self, row: Mapping[Any, Any]) -> str:
        return ":".join(str(row[name]) for name in self.key_names)

    def parse_id(self, record_id: str) -> dict[str, Any]:
        """Return the key columns of `record_id`, which must be in its one canonical spelling."""
        parts = record_id.split(":", len(self.key_names) - 1)
        try:
            key = {
                name: KEY_PARSERS[name](part)
                for name, part in zip(self.key_names, parts, strict=True)
            }
        except ValueError as error:
            raise self._create_id_error() from error
        if self.format_id(key) != record_id:
            raise self._create_id_error()
        return key

    def parse_write(self, record_id: str, data: object) -> dict[str, Any]:
        """Return the column values of one write, or raise the error that rejects it."""
        key = self.parse_id(record_id)
        if data is None:
            if not self.is_deletable:
                raise ApiError(ErrorCode.DELETION_NOT_ALLOWED)
            return {**dict.fromkeys(self.schema.model_fields), **key, "is_deleted": True}

        try:
            values = dict(self.schema.model_validate(data))
        except ValidationError as error:
            raise create_validation_error(error.errors()) from error
        if any(values.get(name, value) != value for name, value in key.items()):
            raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"id": "id does not match data"})
        return {**values, **key, "is_deleted": False}

    def build_record(self, row: Mapping[Any, Any]) -> StoredRecord[Any]:
        data = None if row["is_deleted"] else {name: row[name] for name in self.schema.model_fields}
        record: StoredRecord[Any] = self.parametrize(StoredRecord)(
            id=self.format_id(row), version=row["version"], updated_at=row["updated_at"], data=data
        )
        return record

    def _create_id_error(self) -> ApiError:
        message = f"id is not a canonical id of {self.record_type}"
        return ApiError(ErrorCode.VALIDATION_FAILED, fields={"id": message})

"""The base of every request and response model, and the field types that they share."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    PlainSerializer,
    WithJsonSchema,
    validate_email,
)
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

from app.codes import normalize_code

# Far from the limits of `datetime`, so that date arithmetic on input cannot overflow.
MIN_YEAR = 1900
MAX_YEAR = 2200
MIN_INSTANT = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(MAX_YEAR, 12, 31, 23, 59, 59, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain a NUL character")
    return text


@dataclass(frozen=True)
class TextLimit:
    """Constrains a string to text that PostgreSQL can store: `Annotated[str, TextLimit(1, 80)]`.

    Lengths count code points. Pydantic rejects a lone surrogate in any constrained string.
    """

    min_length: int
    max_length: int
    trim: bool = False

    def __get_pydantic_core_schema__(self, *_: object) -> CoreSchema:
        text_schema = core_schema.str_schema(
            min_length=self.min_length, max_length=self.max_length, strip_whitespace=self.trim
        )
        return core_schema.no_info_after_validator_function(_reject_nul, text_schema)


def _require_iso_date(value: object) -> object:
    # Pydantic would otherwise read a number as a Unix timestamp.
    if isinstance(value, date) or (isinstance(value, str) and re.match(r"\d{4}-\d\d-\d\d", value)):
        return value
    raise ValueError("value must be an ISO 8601 string")


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _normalize_email(email: str) -> str:
    # The email package decodes an RFC 2047 encoded word in a header into another address.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    # Validated again, because lowercasing can lengthen an address past its limit.
    return validate_email(email.lower())[1]


def _check_instant(instant: datetime) -> datetime:
    # Compared as an instant: the same value is validated again, in another offset, when it is read.
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR} in UTC")
    return instant


def _format_instant(instant: datetime) -> str:
    # The format of JavaScript's toISOString(), so that a phone reads back what it wrote.
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


LocalDate = Annotated[date, BeforeValidator(_require_iso_date), AfterValidator(_check_year)]
Instant = Annotated[
    AwareDatetime,
    BeforeValidator(_require_iso_date),
    AfterValidator(_check_instant),
    PlainSerializer(_format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
TypedCode = Annotated[str, TextLimit(1, 64), AfterValidator(normalize_code)]

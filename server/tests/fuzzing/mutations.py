"""Derives missing, mistyped, oversized and out-of-range input from the OpenAPI file."""

import json
import math
from uuid import UUID

from app.cli import OPENAPI_PATH

OPENAPI = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

# One value of each JSON type, and the text that PostgreSQL cannot store.
MISTYPED_VALUES = [None, True, -1.5, [[]], {"\x00": "\ud83d"}, "a\x00b", "a\ud83db"]
EXTREME_NUMBERS = [0, 2**31, -(2**63) - 1, 10**400, 5e-324, math.nan, math.inf]
EXTREME_DATES = ["0001-01-01", "1900-01-01", "2200-12-31", "9999-12-31", "2027-02-30"]
EXTREME_TEXTS_BY_FORMAT = {
    "date": EXTREME_DATES,
    "date-time": [
        *(f"{date}T00:00:00{offset}" for date in EXTREME_DATES for offset in ("+23:59", "-23:59")),
        "2027-01-13T12:00:00",
    ],
    "email": ["a@", "a\x00@example.com", "a\ud83d@example.com", f"{'a' * 300}@example.com"],
    "uuid": [str(UUID(int=0))],
}
EXTREME_TEXTS = ["", " ", "\r\n", "..", "%s{0}'\\"]
MALFORMED_BODIES = [b"", b"{", b'{"a":' + b"9" * 5000 + b"}", b"\xff\xfe\xfd", b"[" * 100_000]


def resolve_schema(schema):
    """Follow references, and take the branch of a nullable schema that is not null."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def list_mutations(schema, value=None):
    """Yield `(description, copy)` for copies of the valid `value` that differ in one place."""
    schema = resolve_schema(schema)
    for replacement in [*MISTYPED_VALUES, *_list_extreme_values(schema, value)]:
        yield f" = {replacement!a:.40}", replacement

    if isinstance(value, list):
        for description, item in list_mutations(schema["items"], value[0]):
            yield f"[0]{description}", [item, *value[1:]]
    elif isinstance(value, dict):
        yield ".unknown = 1", {**value, "unknown": 1}
        for name in value:
            yield f".{name} is missing", {key: value[key] for key in value if key != name}
        properties = schema.get("properties") or dict.fromkeys(
            value, schema["additionalProperties"]
        )
        for name, property_schema in properties.items():
            for description, item in list_mutations(property_schema, value.get(name)):
                yield f".{name}{description}", {**value, name: item}


def _list_extreme_values(schema, value):
    match schema:
        case {"enum": members}:
            return members
        case {"type": "integer" | "number"}:
            names = ("minimum", "exclusiveMinimum", "maximum", "exclusiveMaximum")
            limits = [int(schema[name]) for name in names if name in schema]
            return [*EXTREME_NUMBERS, *(limit + step for limit in limits for step in (-1, 0, 1))]
        case {"type": "string", "format": text_format}:
            return EXTREME_TEXTS_BY_FORMAT[text_format]
        case {"type": "string"}:
            length = schema.get("maxLength", 10_000)
            return [*EXTREME_TEXTS, "\U0001f600" * length, "a" * length, "a" * (length + 1)]
        case {"type": "array"} if value:
            length = schema.get("maxItems", 1000)
            return [[], value[:1] * length, value[:1] * (length + 1)]
        case _:
            return []

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column

from app.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# Below the app's request timeout, so that an overloaded server answers 503 in time.
POOL_TIMEOUT_SECONDS = 8


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        str: Text(),
        float: Double(),
        datetime: DateTime(timezone=True),
        # Stored as strings, so that a new value needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def map_user_id(**column_options: Any) -> MappedColumn[UUID]:
    """Declare a column that references a user. Deleting the user deletes the row."""
    return mapped_column(ForeignKey("users.id", ondelete="CASCADE"), **column_options)


def match_any(column: SQLColumnExpression[UUID], ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Like `in_`, but with one array parameter, so that the SQL is the same for any length."""
    return column == any_(literal(ids, ARRAY(Uuid)))


async def count_rows(db: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await db.execute(select(func.count()).where(*conditions))).scalar_one()


def parse_database_url(database_url: str) -> URL:
    """Accept the `postgres://` and `postgresql://` URLs that hosts hand out."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
        # JSONB columns take Pydantic models and store them as the API spells them.
        json_serializer=lambda value: to_json(value, by_alias=True),
    )

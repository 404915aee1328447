"""Publishing of "this changed" events. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "fivefold_events"


class Topic(StrEnum):
    RECORDS = auto()
    ACCOUNT = auto()
    LINKS = auto()
    NOTES = auto()
    REPORTS = auto()
    TEAMS = auto()
    ENTITLEMENT = auto()
    # Never sent to a phone: it makes each of the user's sockets check its own session.
    SESSIONS = auto()


def build_notification(topic: Topic, user_id: SQLColumnExpression[Any]) -> ColumnElement[None]:
    """Build an SQL expression that publishes `topic` to `user_id`, for use inside a statement."""
    return func.pg_notify(CHANNEL, func.format("%s:%s", topic.value, user_id))


def parse_notification(payload: str) -> tuple[Topic, UUID]:
    topic, user_id = payload.split(":")
    return Topic(topic), UUID(user_id)


_USER_IDS = func.unnest(bindparam("user_ids", type_=ARRAY(Text)))
_PUBLISH_STATEMENTS = {topic: select(build_notification(topic, _USER_IDS)) for topic in Topic}


async def publish(db: AsyncSession, topic: Topic, user_ids: Iterable[UUID]) -> None:
    """Tell each signed-in phone of `user_ids` that `topic` changed. A rollback sends nothing."""
    await db.execute(_PUBLISH_STATEMENTS[topic], {"user_ids": [str(id_) for id_ in user_ids]})

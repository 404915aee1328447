import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

from app.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from app.events.service import CHANNEL, Topic, parse_notification

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30


class Subscription:
    """The undelivered topics of one socket. Repeats collapse, so a slow phone costs no memory."""

    def __init__(self) -> None:
        self._topics: set[Topic] = set()
        self._has_changed = asyncio.Event()
        self.is_interrupted = False

    def add_topic(self, topic: Topic) -> None:
        self._topics.add(topic)
        self._has_changed.set()

    def interrupt(self) -> None:
        self.is_interrupted = True
        self._has_changed.set()

    async def wait_for_topics(self) -> set[Topic]:
        await self._has_changed.wait()
        self._has_changed.clear()
        topics, self._topics = self._topics, set()
        return topics


class EventHub:
    """Fans PostgreSQL notifications out to the sockets that this worker holds."""

    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_and_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        user_subscriptions = self._subscriptions.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions[user_id]

    async def _listen_and_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception as error:
                logger.warning("Event listener disconnected: %s", type(error).__name__)
            self._is_listening.clear()
            # Events are lost while nobody listens. A phone refetches when it reconnects.
            for user_subscriptions in self._subscriptions.values():
                for subscription in user_subscriptions:
                    subscription.interrupt()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for notification in connection.notifies():
                topic, user_id = parse_notification(notification.payload)
                for subscription in self._subscriptions.get(user_id, ()):
                    subscription.add_topic(topic)

"""Storing alerts and sending them are separate jobs, so a slow mail server delays no alert."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Athlete, User
from app.alerts.evaluation import evaluate_batch
from app.alerts.messages import AlertSummary, build_mail, build_push
from app.alerts.models import Alert
from app.context import AppContext
from app.delivery import send_messages
from app.devices.service import load_tokens
from app.links.models import Link
from app.services import Mail, Push

ADULT_BATCH_SIZE = 100
# Any number that no other advisory lock on the database uses.
CLAIM_LOCK_ID = 1000


async def store_alerts(context: AppContext) -> None:
    """Evaluate every athlete who is past their 10:00, however long ago that was."""
    now = context.services.clock.get_now()
    while True:
        async with context.session_factory.begin() as db:
            if await evaluate_batch(db, now=now) == 0:
                return


async def send_alerts(context: AppContext) -> None:
    """Send each adult one push and one email for all their new alerts, at most once."""
    while True:
        async with context.session_factory.begin() as db:
            adult_ids = await _claim_adult_ids(db, now=context.services.clock.get_now())
            if not adult_ids:
                return
            messages = await _build_messages(db, await _take_alerts(db, adult_ids))
        await send_messages(context.services, messages)


async def _claim_adult_ids(db: AsyncSession, *, now: datetime) -> list[UUID]:
    # Workers take turns to claim, so that one adult's alerts are never split between two.
    await db.execute(select(func.pg_advisory_xact_lock(CLAIM_LOCK_ID)))
    # While athletes are still due, an adult may have more alerts to come from the same run.
    # `min` reads the index, where EXISTS would scan the table until its statistics catch up.
    first_due_at = await db.scalar(select(func.min(Athlete.alerts_due_at)))
    if first_due_at and first_due_at <= now:
        return []
    link_ids = select(Alert.link_id).where(Alert.is_send_pending).limit(ADULT_BATCH_SIZE)
    return list(await db.scalars(select(Link.adult_id).where(Link.id.in_(link_ids)).distinct()))


async def _take_alerts(db: AsyncSession, adult_ids: list[UUID]) -> dict[UUID, list[AlertSummary]]:
    """Mark the adults' pending alerts as sent, and return those that are not muted."""
    rows = await db.execute(
        update(Alert)
        .where(
            Alert.is_send_pending,
            Link.id == Alert.link_id,
            Link.adult_id.in_(adult_ids),
            User.id == Link.athlete_id,
        )
        .values(is_send_pending=False)
        .returning(
            Link.adult_id,
            Link.is_muted,
            Link.athlete_id,
            User.display_name,
            Alert.date,
            Alert.missed_day_count,
        )
        .execution_options(dml_strategy="core_only")
    )
    alerts_by_adult_id = defaultdict(list)
    for row in sorted(rows, key=lambda row: row.display_name):
        if not row.is_muted:
            summary = AlertSummary(row.athlete_id, row.display_name, row.date, row.missed_day_count)
            alerts_by_adult_id[row.adult_id].append(summary)
    return alerts_by_adult_id


async def _build_messages(
    db: AsyncSession, alerts_by_adult_id: dict[UUID, list[AlertSummary]]
) -> list[Mail | Push]:
    tokens_by_user_id = await load_tokens(db, user_ids=list(alerts_by_adult_id))
    messages: list[Mail | Push] = [
        build_push(token, alerts_by_adult_id[adult_id])
        for adult_id, tokens in tokens_by_user_id.items()
        for token in tokens
    ]
    recipients = await db.execute(
        select(User.id, User.email).where(
            User.id.in_(alerts_by_adult_id), User.alert_emails_enabled
        )
    )
    messages += [build_mail(email, alerts_by_adult_id[id_]) for id_, email in recipients if email]
    return messages

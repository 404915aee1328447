"""Best-effort sending for jobs. What a message reports is also shown in the app."""

import asyncio
import logging
from collections.abc import Sequence

from app.services import DeliveryError, Mail, Push, Services

logger = logging.getLogger(__name__)

MAX_PARALLEL_SEND_COUNT = 8


def format_name(display_name: str) -> str:
    """Put a user's name on one line, so that it cannot pose as another part of a message."""
    return " ".join(display_name.split())


async def send_messages(services: Services, messages: Sequence[Mail | Push]) -> None:
    """Try each message once. A failure is logged and does not stop the others."""
    semaphore = asyncio.Semaphore(MAX_PARALLEL_SEND_COUNT)

    async def send_message(message: Mail | Push) -> None:
        async with semaphore:
            try:
                if isinstance(message, Mail):
                    await services.mailer.send_mail(message)
                else:
                    await services.push_sender.send_push(message)
            except DeliveryError as error:
                logger.error("%s delivery failed: %s", type(message).__name__, error)

    await asyncio.gather(*map(send_message, messages))

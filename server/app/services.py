"""Everything that differs by environment. An entry point hands these to `create_app`."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol


class DeliveryError(Exception):
    """A mail or a push could not be handed to its provider."""


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `DeliveryError` on failure."""


@dataclass(frozen=True)
class Push:
    token: str
    title: str
    body: str
    data: dict[str, str] = field(default_factory=dict)


class PushSender(Protocol):
    async def send_push(self, push: Push) -> None:
        """Raise `DeliveryError` on failure."""


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the subscription, which stays the same across renewals.
    purchase_id: str
    plan_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase's current state, or None if the store does not confirm `receipt`."""


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant in UTC."""


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    push_sender: PushSender
    purchase_verifier: PurchaseVerifier
    clock: Clock

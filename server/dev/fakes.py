"""Stand-ins for the services that need the outside world. The tests use them too."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from pydantic import TypeAdapter, ValidationError

from app.services import Clock, DeliveryError, Mail, Push, Services, VerifiedPurchase

PURCHASE_ADAPTER = TypeAdapter(VerifiedPurchase)


@dataclass
class OffsetClock:
    """Runs at normal speed from wherever it was last set."""

    offset: timedelta = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_now(self, now: datetime | None) -> None:
        self.offset = now - datetime.now(UTC) if now else timedelta()


@dataclass(frozen=True)
class SentMail(Mail):
    sent_at: datetime


@dataclass
class FakeMailer:
    clock: Clock
    prints_subjects: bool = False
    is_failing: bool = False
    sent: list[SentMail] = field(default_factory=list)

    async def send_mail(self, mail: Mail) -> None:
        if self.is_failing:
            raise DeliveryError("FakeMailer.is_failing is set")
        self.sent.append(SentMail(mail.to, mail.subject, mail.text, self.clock.get_now()))
        if self.prints_subjects:
            print(f"Mail to {mail.to}: {mail.subject}", flush=True)


@dataclass
class FakePushSender:
    is_failing: bool = False
    sent: list[Push] = field(default_factory=list)

    async def send_push(self, push: Push) -> None:
        if self.is_failing:
            raise DeliveryError("FakePushSender.is_failing is set")
        self.sent.append(push)


def create_fake_receipt(purchase: VerifiedPurchase) -> str:
    return PURCHASE_ADAPTER.dump_json(purchase).decode()


class FakePurchaseVerifier:
    """Confirms whatever `create_fake_receipt` made."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        try:
            return PURCHASE_ADAPTER.validate_json(receipt)
        except ValidationError:
            return None


@dataclass(frozen=True)
class FakeServices(Services):
    mailer: FakeMailer
    push_sender: FakePushSender
    clock: OffsetClock


def create_fake_services(clock: OffsetClock, *, prints_mail: bool = False) -> FakeServices:
    return FakeServices(
        mailer=FakeMailer(clock, prints_subjects=prints_mail),
        push_sender=FakePushSender(),
        purchase_verifier=FakePurchaseVerifier(),
        clock=clock,
    )

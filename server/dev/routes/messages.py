from fastapi import APIRouter

from app.schemas import Instant, Schema
from app.services import Push
from dev.routes.dependencies import Fakes

router = APIRouter()


class MailView(Schema):
    to: str
    subject: str
    text: str
    sent_at: Instant


@router.get("/mail")
async def list_mail(fakes: Fakes, email: str | None = None) -> list[MailView]:
    """Newest first."""
    return [
        MailView.model_validate(mail, from_attributes=True)
        for mail in reversed(fakes.mailer.sent)
        if email is None or mail.to == email.strip().lower()
    ]


@router.get("/pushes")
async def list_pushes(fakes: Fakes, token: str | None = None) -> list[Push]:
    """Newest first."""
    return [push for push in reversed(fakes.push_sender.sent) if token in (None, push.token)]

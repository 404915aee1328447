import asyncio
from base64 import b64decode

import pytest

from app.mail import SmtpMailer
from app.services import DeliveryError, Mail
from app.settings import SmtpSettings


@pytest.fixture
def send_mail(smtp_listener):
    def send_to_listener(to="maya@example.com", subject="Hello", text="Hi\n", **overrides):
        options = {
            "smtp_host": "127.0.0.1",
            "smtp_port": smtp_listener.port,
            "smtp_sender": "Fivefold <hello@example.com>",
            "smtp_security": "none",
        }
        mailer = SmtpMailer(SmtpSettings(**options | overrides))
        asyncio.run(mailer.send_mail(Mail(to, subject, text)))

    return send_to_listener


def test_mail_arrives_with_its_text_intact(send_mail, smtp_listener):
    send_mail(subject="No check-in from José", text="李小龙 <b>\n")

    (message,) = smtp_listener.messages
    assert message["From"] == "Fivefold <hello@example.com>"
    assert message["Subject"] == "No check-in from José"
    assert message.get_content().strip() == "李小龙 <b>"


def test_line_break_in_subject_adds_no_recipient(send_mail, smtp_listener):
    send_mail(subject="Maya\r\nBcc: other@example.com")

    assert smtp_listener.recipients == ["maya@example.com"]


def test_encoded_word_in_subject_stays_text(send_mail, smtp_listener):
    subject = "Maya =?utf-8?q?=0D=0AReply-To:_other@example.com?="

    send_mail(subject=subject)

    (message,) = smtp_listener.messages
    assert message["Reply-To"] is None


def test_international_domain_is_sent_in_ascii(send_mail, smtp_listener):
    send_mail(to="maya@bücher.example.com")

    assert smtp_listener.recipients == ["maya@xn--bcher-kva.example.com"]


def test_mailer_authenticates_when_it_has_a_username(send_mail, smtp_listener):
    send_mail(smtp_username="fivefold", smtp_password="secret")

    assert [b64decode(value) for value in smtp_listener.credentials] == [b"\0fivefold\0secret"]


def test_starttls_never_falls_back_to_plain_text(send_mail, smtp_listener):
    with pytest.raises(DeliveryError):
        send_mail(smtp_security="starttls", smtp_username="fivefold")

    assert (smtp_listener.credentials, smtp_listener.messages) == ([], [])


def test_refusal_raises_without_quoting_the_recipient(send_mail, smtp_listener):
    smtp_listener.rejects_recipients = True

    with pytest.raises(DeliveryError, match=r"^SMTPRecipientsRefused$"):
        send_mail()

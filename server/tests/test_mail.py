import asyncio
import subprocess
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


@pytest.fixture
def certificate_path(smtp_listener, tmp_path):
    """Give the listener a self-signed certificate for 127.0.0.1."""
    command = (
        "openssl req -x509 -nodes -newkey rsa:2048 -keyout key.pem -out certificate.pem "
        "-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    smtp_listener.ssl_context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return tmp_path / "certificate.pem"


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


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_arrives_over_tls(send_mail, smtp_listener, certificate_path, monkeypatch, security):
    smtp_listener.security = security
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail(smtp_security=security, smtp_username="fivefold")

    assert (len(smtp_listener.credentials), len(smtp_listener.messages)) == (1, 1)


@pytest.mark.usefixtures("certificate_path")
@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(send_mail, smtp_listener, security):
    smtp_listener.security = security

    with pytest.raises(DeliveryError, match=r"^SSLCertVerificationError$"):
        send_mail(smtp_security=security, smtp_username="fivefold")

    assert smtp_listener.credentials == []


def test_starttls_never_falls_back_to_plain_text(send_mail, smtp_listener):
    with pytest.raises(DeliveryError):
        send_mail(smtp_security="starttls", smtp_username="fivefold")

    assert (smtp_listener.credentials, smtp_listener.messages) == ([], [])


def test_refusal_raises_without_quoting_the_recipient(send_mail, smtp_listener):
    smtp_listener.rejects_recipients = True

    with pytest.raises(DeliveryError, match=r"^SMTPRecipientsRefused$"):
        send_mail()

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from email_validator import validate_email

from app.services import DeliveryError, Mail
from app.settings import SmtpSettings

# Below the app's request timeout, so that the phone hears of a stalled SMTP server.
SMTP_TIMEOUT_SECONDS = 8


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._ssl_context = ssl.create_default_context()

    async def send_mail(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._build_message(mail))
        except OSError as error:
            # The class name only: an SMTP reply can quote the recipient.
            raise DeliveryError(type(error).__name__) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = str(sender)
        # The ASCII form of an international domain works without SMTPUTF8.
        message["To"] = validate_email(mail.to, check_deliverability=False).ascii_email or mail.to
        # A subject can hold a user's name. A line break in it would start a header, and so would
        # one inside an RFC 2047 encoded word ("=?"), which the email package decodes.
        message["Subject"] = " ".join(mail.subject.replace("=?", "= ?").split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.partition("@")[2])
        message.set_content(mail.text, cte="quoted-printable")
        return message

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self._ssl_context)
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._ssl_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

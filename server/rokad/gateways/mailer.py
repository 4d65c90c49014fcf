"""Outgoing e-mail."""

from dataclasses import dataclass
from email.header import Header
from typing import Protocol

from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from fastapi_mail.schemas import MultipartSubtypeEnum
from pydantic import NameEmail, SecretStr

from rokad.core.settings import Settings

# Sign-in codes are sent within a request, which the app abandons after 15 s.
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The SMTP server did not accept the message. A retry may succeed."""


class RecipientRefusedError(MailDeliveryError):
    """The SMTP server permanently refused the address. A retry will not succeed."""


class Mailer(Protocol):
    async def send(self, email: Email) -> None:
        """Delivers `email` to the SMTP server, or raises `MailDeliveryError`."""


def _encode_subject(subject: str) -> str:
    """Keeps users' text literal: a line break would start a header, and `=?` an encoded word."""
    return Header(" ".join(subject.split()), "utf-8", header_name="Subject").encode()


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=settings.smtp_username is not None,
                MAIL_USERNAME=settings.smtp_username or "",
                MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
                MAIL_FROM=settings.smtp_sender,
                MAIL_FROM_NAME="Rokad",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send(self, email: Email) -> None:
        message = MessageSchema(
            recipients=[NameEmail(name="", email=email.recipient)],
            subject=_encode_subject(email.subject),
            body=email.text,
            alternative_body=email.html,
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            await self._client.send_message(message)
        except SMTPRecipientsRefused as error:
            smtp_code = error.recipients[0].code
            error_class = RecipientRefusedError if smtp_code >= 500 else MailDeliveryError
            # The cause contains the address, which must stay out of the logs.
            raise error_class(f"SMTP server refused the recipient with code {smtp_code}") from None
        except SMTPNotSupported as error:
            raise RecipientRefusedError("SMTP server accepts only ASCII addresses") from error
        except (ConnectionErrors, SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {error}") from error

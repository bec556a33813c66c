import asyncio
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, make_msgid, parseaddr

import aiosmtplib

from skydure.clock import get_current_time
from skydure.mail.models import OutgoingMail
from skydure.mail.settings import get_mail_settings

SMTP_TIMEOUT_SECONDS = 15


def build_email_message(mail: OutgoingMail, sender: str) -> EmailMessage:
    message = EmailMessage(SMTP)
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body, cte="base64")
    return message


def send_over_smtp(mail: OutgoingMail) -> None:
    settings = get_mail_settings()
    asyncio.run(
        aiosmtplib.send(
            build_email_message(mail, settings.mail_from),
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_tls == "tls",
            start_tls=settings.smtp_tls == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )

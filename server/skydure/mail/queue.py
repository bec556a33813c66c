from datetime import datetime

from sqlalchemy.orm import Session

from skydure.database import run_after_commit
from skydure.mail.models import MailState, OutgoingMail
from skydure.mail.tasks import deliver_mails
from skydure.mail.templates import MailContent


def enqueue_mail(
    session: Session,
    *,
    recipient: str,
    content: MailContent,
    expires_at: datetime,
    state: MailState = MailState.QUEUED,
) -> OutgoingMail:
    mail = OutgoingMail(
        recipient=recipient,
        subject=content.subject,
        body=content.body,
        expires_at=expires_at,
        state=state,
    )
    session.add(mail)
    run_after_commit(session, deliver_mails.delay)
    return mail

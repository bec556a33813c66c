"""Delivers queued mails at least once. A duplicate is harmless, since it repeats the same code."""

from datetime import timedelta

import structlog
from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import select, update

from skydure.clock import get_current_time
from skydure.database import open_transaction
from skydure.mail.models import MailState, OutgoingMail
from skydure.mail.smtp import send_over_smtp

logger = structlog.get_logger()

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 8
MIN_PERMANENT_SMTP_CODE = 500


def claim_due_mail() -> OutgoingMail | None:
    """Schedules the retry before the attempt, so that a killed worker loses nothing."""
    now = get_current_time()
    with open_transaction() as session:
        mail = session.scalar(
            select(OutgoingMail)
            .filter_by(state=MailState.QUEUED)
            .where(OutgoingMail.next_attempt_at <= now, OutgoingMail.expires_at > now)
            .order_by(OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is not None:
            mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**mail.attempt_count
            mail.attempt_count += 1
        return mail


def store_final_state(mail: OutgoingMail, state: MailState) -> None:
    with open_transaction() as session:
        session.execute(update(OutgoingMail).filter_by(id=mail.id).values(state=state, body=""))


def is_undeliverable_address(error: Exception) -> bool:
    """Other refusals, such as a failed login, last only until the configuration is corrected."""
    if isinstance(error, SMTPRecipientsRefused):
        return error.recipients[0].code >= MIN_PERMANENT_SMTP_CODE
    return isinstance(error, SMTPNotSupported)


def deliver_due_mails() -> None:
    while mail := claim_due_mail():
        try:
            send_over_smtp(mail)
        except (SMTPException, OSError) as error:
            logger.warning("mail_attempt_failed", mail_id=mail.id, error=repr(error))
            if is_undeliverable_address(error) or mail.attempt_count >= MAX_ATTEMPT_COUNT:
                store_final_state(mail, MailState.FAILED)
            elif isinstance(error, OSError):
                # The server is unreachable, and each further timeout would occupy this worker.
                return
        else:
            store_final_state(mail, MailState.SENT)

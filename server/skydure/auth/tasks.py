from datetime import timedelta

from sqlalchemy import delete

from skydure.auth.models import PasswordReset, RefreshTokenChain
from skydure.celery_app import celery_app, schedule_task
from skydure.clock import get_current_time
from skydure.database import open_transaction
from skydure.mail.models import OutgoingMail

CLEANUP_INTERVAL = timedelta(hours=1)


@celery_app.task
def delete_expired_rows() -> None:
    now = get_current_time()
    for statement in (
        delete(RefreshTokenChain).where(RefreshTokenChain.expires_at <= now),
        delete(PasswordReset).where(PasswordReset.expires_at <= now),
        delete(OutgoingMail).where(OutgoingMail.expires_at <= now),
    ):
        with open_transaction() as session:
            session.execute(statement)


schedule_task(delete_expired_rows, CLEANUP_INTERVAL)

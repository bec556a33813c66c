from datetime import timedelta

from skydure.celery_app import celery_app, schedule_task
from skydure.mail.delivery import deliver_due_mails

SWEEP_INTERVAL = timedelta(seconds=15)


@celery_app.task
def deliver_mails() -> None:
    deliver_due_mails()


schedule_task(deliver_mails, SWEEP_INTERVAL)

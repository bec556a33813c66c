from celery import Celery

from skydure.celery_app import celery_app
from skydure.mail.delivery import deliver_due_mails

SWEEP_INTERVAL_SECONDS = 15


@celery_app.task
def deliver_mails() -> None:
    deliver_due_mails()


@celery_app.on_after_finalize.connect
def schedule_mail_sweep(sender: Celery, **_: object) -> None:
    sender.add_periodic_task(
        SWEEP_INTERVAL_SECONDS, deliver_mails.s(), expires=SWEEP_INTERVAL_SECONDS
    )

from skydure.celery_app import celery_app
from skydure.mail.delivery import deliver_due_mails

SWEEP_INTERVAL_SECONDS = 15


@celery_app.task
def deliver_mails() -> None:
    deliver_due_mails()


celery_app.add_periodic_task(
    SWEEP_INTERVAL_SECONDS, deliver_mails.s(), expires=SWEEP_INTERVAL_SECONDS
)

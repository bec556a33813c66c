from celery import Celery

from skydure.auth.tasks import CLEANUP_INTERVAL_SECONDS
from skydure.celery_app import celery_app
from skydure.database import open_transaction
from skydure.teams.invitations import delete_stale_invitations


@celery_app.task
def clean_up_invitations() -> None:
    with open_transaction() as session:
        delete_stale_invitations(session)


@celery_app.on_after_finalize.connect
def schedule_invitation_cleanup(sender: Celery, **_: object) -> None:
    sender.add_periodic_task(
        CLEANUP_INTERVAL_SECONDS, clean_up_invitations.s(), expires=CLEANUP_INTERVAL_SECONDS
    )

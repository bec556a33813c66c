from skydure.auth.tasks import CLEANUP_INTERVAL
from skydure.celery_app import celery_app, schedule_task
from skydure.database import open_transaction
from skydure.teams.invitations import delete_stale_invitations


@celery_app.task
def clean_up_invitations() -> None:
    with open_transaction() as session:
        delete_stale_invitations(session)


schedule_task(clean_up_invitations, CLEANUP_INTERVAL)

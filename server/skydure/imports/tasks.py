from datetime import timedelta

from sqlalchemy import select

from skydure.celery_app import celery_app, schedule_task
from skydure.clock import get_current_time
from skydure.database import open_transaction
from skydure.imports.file_store import delete_job_files, list_stored_job_ids
from skydure.imports.models import UNFINISHED_STATES, ImportJob, JobState
from skydure.imports.processing import process_job

SOFT_TIME_LIMIT_SECONDS = 120
RESUME_INTERVAL = timedelta(seconds=10)
# An upload stores its file before it commits its job, so a younger directory is not an orphan.
CLEANUP_INTERVAL = timedelta(minutes=5)


@celery_app.task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=SOFT_TIME_LIMIT_SECONDS + 10)
def process_import_job(job_id: int) -> None:
    process_job(job_id)


@celery_app.task
def resume_import_jobs() -> None:
    """Covers a lost notification and a killed worker. A job that is running ignores it."""
    with open_transaction() as session:
        job_ids = session.scalars(
            select(ImportJob.id).where(
                ImportJob.state == JobState.PROCESSING,
                ImportJob.queued_at < get_current_time() - RESUME_INTERVAL,
            )
        ).all()
    for job_id in job_ids:
        process_import_job.apply_async((job_id,), expires=CLEANUP_INTERVAL.total_seconds())


@celery_app.task
def delete_orphaned_import_files() -> None:
    """Covers deleted projects, and processes that died between a commit and their cleanup."""
    stored_ids = list_stored_job_ids(modified_before=get_current_time() - CLEANUP_INTERVAL)
    with open_transaction() as session:
        unfinished_ids = set(
            session.scalars(select(ImportJob.id).where(ImportJob.state.in_(UNFINISHED_STATES)))
        )
    for job_id in stored_ids - unfinished_ids:
        delete_job_files(job_id)


schedule_task(resume_import_jobs, RESUME_INTERVAL)
schedule_task(delete_orphaned_import_files, CLEANUP_INTERVAL)

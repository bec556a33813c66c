"""Runs a job's queued step at most once at a time, and until it has an outcome."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import structlog
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from skydure.database import get_engine, open_transaction
from skydure.errors import NotFoundError
from skydure.imports.confirmation import apply_job
from skydure.imports.errors import FileStoreFullError, ImportErrorCode, ImportFileError
from skydure.imports.file_store import report_full_store
from skydure.imports.jobs import lock_job, read_report, set_job_state, write_report
from skydure.imports.models import ImportJob, JobState, JobStep
from skydure.imports.preview import build_preview
from skydure.imports.table import clean_text
from skydure.parcels.phones import mask_phone_like_values

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 3
# Long enough for the worker that finished the previous step to release the lock.
LOCK_TIMEOUT_SECONDS = 1
MAX_SUBJECT_COUNT = 10
MAX_SUBJECT_LENGTH = 200


def process_job(job_id: int) -> None:
    # NotFoundError means that the project was deleted meanwhile.
    with hold_worker_lock(job_id) as is_held, suppress(NotFoundError):
        job = start_attempt(job_id) if is_held else None
        if job is None:
            return
        try:
            with report_full_store(), pause_garbage_collection():
                run_step(job)
        except ImportFileError as error:
            fail_job(job, error)
        except FileStoreFullError:
            logger.error("file_store_full", job_id=job_id)
            fail_job(job, ImportFileError(ImportErrorCode.FILE_STORE_FULL))
        except (NotFoundError, OperationalError):
            # After a database failure the job is still processing, so the sweep repeats it.
            raise
        except Exception:
            logger.exception("import_step_failed", job_id=job_id)
            fail_job(job, ImportFileError(ImportErrorCode.PROCESSING_FAILED))


@contextmanager
def hold_worker_lock(job_id: int) -> Iterator[bool]:
    """MySQL releases a named lock when its connection closes, so a killed worker frees the job."""
    name = f"skydure-import-{job_id}"
    with get_engine().connect() as connection:
        try:
            yield bool(connection.scalar(select(func.get_lock(name, LOCK_TIMEOUT_SECONDS))))
        finally:
            connection.execute(select(func.release_lock(name)))


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """A step creates many objects and few cycles, so collections would waste a quarter of it."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def start_attempt(job_id: int) -> ImportJob | None:
    """Commits the count first, so that a file that kills the worker is not retried forever."""
    with open_transaction() as session:
        job = session.get(ImportJob, job_id, with_for_update=True)
        if job is None or job.state is not JobState.PROCESSING:
            return None
        job.attempt_count += 1
        return job


def run_step(job: ImportJob) -> None:
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        raise ImportFileError(ImportErrorCode.PROCESSING_FAILED)
    if job.step is JobStep.PREVIEW:
        run_preview(job)
    else:
        run_confirm(job)


def run_preview(job: ImportJob) -> None:
    with open_transaction() as session:
        column_map, report = build_preview(session, job)
        project, job = lock_job(session, team_id=job.team_id, job_id=job.id)
        if job.state is JobState.PROCESSING:
            job.column_map = column_map.model_dump()
            write_report(job, report)
            state = JobState.PREVIEW_READY if column_map.parcel_no else JobState.NEEDS_MAPPING
            set_job_state(session, project, job, state)


def run_confirm(job: ImportJob) -> None:
    with open_transaction() as session:
        project, job = lock_job(session, team_id=job.team_id, job_id=job.id)
        if job.state is JobState.PROCESSING:
            report = read_report(job)
            report.diff = apply_job(session, project, job)
            write_report(job, report)
            set_job_state(session, project, job, JobState.CONFIRMED)


def fail_job(job: ImportJob, error: ImportFileError) -> None:
    with open_transaction() as session:
        project, job = lock_job(session, team_id=job.team_id, job_id=job.id)
        if job.state is JobState.PROCESSING:
            report = read_report(job)
            report.error_code = error.code
            report.error_subjects = [
                mask_phone_like_values(clean_text(subject))[:MAX_SUBJECT_LENGTH]
                for subject in error.subjects[:MAX_SUBJECT_COUNT]
            ]
            write_report(job, report)
            set_job_state(session, project, job, JobState.FAILED)

"""What an admin can do with an import job. The work itself happens in a worker."""

import shutil
from typing import IO

from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.clock import get_current_time
from skydure.columns import generate_id
from skydure.database import run_after_commit
from skydure.errors import ApiError, InvalidRequestError
from skydure.imports.errors import ImportBusyError, ImportOutdatedError, NothingToImportError
from skydure.imports.file_store import JobFile, create_file, delete_job_files
from skydure.imports.jobs import find_latest_job, lock_job, read_report, set_job_state
from skydure.imports.models import (
    MAX_FILE_NAME_LENGTH,
    UNFINISHED_STATES,
    ImportJob,
    JobState,
    JobStep,
)
from skydure.imports.schemas import ColumnMap, ConfirmRequest
from skydure.imports.table import clean_text
from skydure.imports.tasks import process_import_job
from skydure.projects.access import lock_project
from skydure.projects.models import Project


def create_job(
    session: Session, *, caller: Caller, project_id: int, file_name: str, archive: IO[bytes]
) -> ImportJob:
    job = ImportJob(
        id=generate_id(),
        project_id=project_id,
        team_id=caller.team_id,
        file_name=clean_text(file_name)[:MAX_FILE_NAME_LENGTH],
    )
    with create_file(job.id, JobFile.ARCHIVE) as stream:
        shutil.copyfileobj(archive, stream)
    try:
        project = lock_project(session, team_id=caller.team_id, project_id=project_id)
        previous_job = find_latest_job(session, project_id, ImportJob.state.in_(UNFINISHED_STATES))
        if previous_job is not None:
            supersede_job(session, project, previous_job)
    except ApiError:
        delete_job_files(job.id)
        raise
    queue_step(session, caller, project, job, JobStep.PREVIEW)
    session.add(job)
    session.flush()
    return job


def set_column_map(
    session: Session, *, caller: Caller, job_id: int, column_map: ColumnMap
) -> ImportJob:
    project, job = lock_job(session, team_id=caller.team_id, job_id=job_id)
    is_previewing = job.state is JobState.PROCESSING and job.step is JobStep.PREVIEW
    if is_previewing and job.column_map == column_map.model_dump():
        return job
    require_state(job, JobState.NEEDS_MAPPING, JobState.PREVIEW_READY)
    column_count = len(read_report(job).columns)
    if max(column_map.list_indexes()) >= column_count:
        raise InvalidRequestError(f"A column index is not below column_count={column_count}.")
    if len(set(column_map.parcel_no)) < len(column_map.parcel_no):
        raise InvalidRequestError(f"parcelNo={column_map.parcel_no} repeats a column.")
    job.column_map = column_map.model_dump()
    queue_step(session, caller, project, job, JobStep.PREVIEW)
    return job


def confirm_job(
    session: Session, *, caller: Caller, job_id: int, request: ConfirmRequest
) -> ImportJob:
    project, job = lock_job(session, team_id=caller.team_id, job_id=job_id)
    if job.step is JobStep.CONFIRM and job.state is not JobState.SUPERSEDED:
        return job
    require_state(job, JobState.PREVIEW_READY)
    if request.column_map is not None and request.column_map.model_dump() != job.column_map:
        raise ImportOutdatedError(f"The columnMap of job_id={job_id} has changed.")
    if read_report(job).parcels_ok == 0:
        raise NothingToImportError(f"Every row of job_id={job_id} was rejected.")
    job.remove_missing = request.remove_missing
    queue_step(session, caller, project, job, JobStep.CONFIRM)
    return job


def discard_job(session: Session, *, caller: Caller, job_id: int) -> ImportJob:
    """Cancels an unconfirmed job, or dismisses the failure of the project's latest job."""
    project, job = lock_job(session, team_id=caller.team_id, job_id=job_id)
    is_discardable = job.state in (*UNFINISHED_STATES, JobState.FAILED)
    if is_discardable and job is find_latest_job(session, project.id):
        supersede_job(session, project, job)
    return job


def supersede_job(session: Session, project: Project, job: ImportJob) -> None:
    if job.state is JobState.PROCESSING and job.step is JobStep.CONFIRM:
        raise ImportBusyError(f"job_id={job.id} is being confirmed.")
    set_job_state(session, project, job, JobState.SUPERSEDED)


def require_state(job: ImportJob, *states: JobState) -> None:
    if job.state not in states:
        error_class = ImportBusyError if job.state is JobState.PROCESSING else ImportOutdatedError
        raise error_class(f"job_id={job.id} has state={job.state}.")


def queue_step(
    session: Session, caller: Caller, project: Project, job: ImportJob, step: JobStep
) -> None:
    job.step = step
    job.member_id = caller.member_id
    job.queued_at = get_current_time()
    job.attempt_count = 0
    run_after_commit(session, process_import_job.delay, job.id)
    set_job_state(session, project, job, JobState.PROCESSING)

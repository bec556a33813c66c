"""Finds import jobs and changes their state."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from skydure.database import run_after_commit
from skydure.errors import NotFoundError
from skydure.imports.file_store import delete_job_files
from skydure.imports.models import UNFINISHED_STATES, ImportJob, JobState
from skydure.imports.schemas import ImportReport
from skydure.live.signals import SignalType, publish_after_commit
from skydure.projects.access import lock_project
from skydure.projects.models import ImportState, Project


def get_job(session: Session, *, team_id: int, job_id: int) -> ImportJob:
    job = session.get(ImportJob, job_id, populate_existing=True)
    if job is None or job.team_id != team_id:
        raise NotFoundError(f"job_id={job_id} does not exist.")
    return job


def lock_job(session: Session, *, team_id: int, job_id: int) -> tuple[Project, ImportJob]:
    """Takes the lock of the job's project, and returns the job as it is under that lock."""
    project_id = get_job(session, team_id=team_id, job_id=job_id).project_id
    project = lock_project(session, team_id=team_id, project_id=project_id)
    return project, get_job(session, team_id=team_id, job_id=job_id)


def find_latest_job(
    session: Session, project_id: int, *conditions: ColumnElement[bool]
) -> ImportJob | None:
    # Sorting whole rows would exhaust MySQL's sort buffer on a large report.
    job_id = session.scalar(
        select(ImportJob.id)
        .where(ImportJob.project_id == project_id, *conditions)
        .order_by(ImportJob.created_at.desc())
        .limit(1)
    )
    return None if job_id is None else session.get(ImportJob, job_id)


def read_report(job: ImportJob) -> ImportReport:
    return ImportReport.model_validate(job.report)


def write_report(job: ImportJob, report: ImportReport) -> None:
    job.report = report.model_dump(mode="json")


def set_job_state(session: Session, project: Project, job: ImportJob, state: JobState) -> None:
    """job is the project's latest, and the caller holds the project's lock."""
    job.state = state
    if state not in UNFINISHED_STATES:
        run_after_commit(session, delete_job_files, job.id)
    project.import_state = derive_import_state(session, job)
    project.import_error = read_report(job).error_code if state is JobState.FAILED else None
    publish_after_commit(
        session, SignalType.PROJECT, team_id=project.team_id, project_id=project.id
    )


def derive_import_state(session: Session, job: ImportJob) -> ImportState:
    if job.state is JobState.PROCESSING:
        return ImportState.PROCESSING
    if job.state is JobState.FAILED:
        return ImportState.FAILED
    confirmed_job = find_latest_job(session, job.project_id, ImportJob.state == JobState.CONFIRMED)
    return ImportState.READY if confirmed_job else ImportState.NONE

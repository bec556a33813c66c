"""Builds the response bodies of the import routes."""

from collections.abc import Iterator
from contextlib import contextmanager

import orjson
from sqlalchemy.orm import Session

from skydure.imports.errors import ImportOutdatedError
from skydure.imports.file_store import JobFile, get_file_path
from skydure.imports.jobs import read_report
from skydure.imports.models import ImportJob, JobState
from skydure.imports.schemas import ImportJobResponse
from skydure.imports.service import require_state
from skydure.imports.staging import load_content
from skydure.messages.templates import is_template_enabled
from skydure.parcels.status import ParcelStatus


def build_job_response(session: Session, job: ImportJob) -> ImportJobResponse:
    report = read_report(job)
    sends_messages = is_template_enabled(
        session, project_id=job.project_id, status=ParcelStatus.RECEIVED
    )
    return ImportJobResponse(
        **dict(report),
        id=job.id,
        project_id=job.project_id,
        file_name=job.file_name,
        state=job.state,
        step=job.step,
        column_map=job.column_map,
        remove_missing=job.remove_missing,
        message_count=report.diff.added_with_phone_count if report.diff and sends_messages else 0,
        created_at=job.created_at,
    )


@contextmanager
def require_preview_files(job: ImportJob) -> Iterator[None]:
    require_state(job, JobState.PREVIEW_READY)
    try:
        yield
    except FileNotFoundError as error:
        raise ImportOutdatedError(f"The files of job_id={job.id} were deleted.") from error


def read_details_json(job: ImportJob) -> bytes:
    with require_preview_files(job):
        return get_file_path(job.id, JobFile.DETAILS).read_bytes()


def build_shapes_json(job: ImportJob) -> bytes:
    """Serialises a list of ImportShape without parsing the geometries."""
    with require_preview_files(job):
        parcels = load_content(job.id).parcels
    return orjson.dumps(
        [
            {
                "row": parcel.row,
                "displayLabel": parcel.display_label,
                "centroid": {"lat": parcel.centroid_lat, "lng": parcel.centroid_lng},
                "geometry": orjson.Fragment(parcel.geometry),
            }
            for parcel in parcels
        ]
    )

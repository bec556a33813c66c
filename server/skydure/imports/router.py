from typing import Annotated

from fastapi import APIRouter, Query, Response

from skydure.auth.permissions import AdminCaller
from skydure.dependencies import RequestSession
from skydure.imports import service
from skydure.imports.jobs import find_latest_job, get_job
from skydure.imports.models import MAX_FILE_NAME_LENGTH
from skydure.imports.responses import build_job_response, build_shapes_json, read_details_json
from skydure.imports.schemas import (
    ColumnMapRequest,
    ConfirmRequest,
    ImportDetails,
    ImportJobResponse,
    ImportShape,
)
from skydure.imports.upload import MAX_UPLOAD_BODY_BYTES, UPLOAD_BODY_SCHEMA, ReceivedUpload
from skydure.projects.access import get_project
from skydure.schemas import Id

router = APIRouter(tags=["imports"])

FileNameQuery = Annotated[
    str,
    Query(alias="fileName", max_length=MAX_FILE_NAME_LENGTH, description="Replaces the part's."),
]


@router.post(
    "/projects/{project_id}/import",
    status_code=202,
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra={"requestBody": UPLOAD_BODY_SCHEMA},
)
def create_import_job(
    project_id: Id,
    upload: ReceivedUpload,
    session: RequestSession,
    file_name: FileNameQuery = "",
) -> ImportJobResponse:
    job = service.create_job(
        session,
        caller=upload.caller,
        project_id=project_id,
        file_name=file_name or upload.file_name,
        archive=upload.stream,
    )
    return build_job_response(session, job)


@router.get("/projects/{project_id}/import")
def get_latest_import_job(
    project_id: Id, caller: AdminCaller, session: RequestSession
) -> ImportJobResponse | None:
    project = get_project(session, caller=caller, project_id=project_id)
    job = find_latest_job(session, project.id)
    return None if job is None else build_job_response(session, job)


@router.get("/imports/{job_id}")
def get_import_job(job_id: Id, caller: AdminCaller, session: RequestSession) -> ImportJobResponse:
    return build_job_response(session, get_job(session, team_id=caller.team_id, job_id=job_id))


@router.get("/imports/{job_id}/details", response_model=ImportDetails)
def get_import_details(job_id: Id, caller: AdminCaller, session: RequestSession) -> Response:
    job = get_job(session, team_id=caller.team_id, job_id=job_id)
    return Response(read_details_json(job), media_type="application/json")


@router.get("/imports/{job_id}/shapes", response_model=list[ImportShape])
def list_import_shapes(job_id: Id, caller: AdminCaller, session: RequestSession) -> Response:
    job = get_job(session, team_id=caller.team_id, job_id=job_id)
    return Response(build_shapes_json(job), media_type="application/json")


@router.put("/imports/{job_id}/column-map")
def set_import_column_map(
    job_id: Id, request: ColumnMapRequest, caller: AdminCaller, session: RequestSession
) -> ImportJobResponse:
    job = service.set_column_map(session, caller=caller, job_id=job_id, column_map=request)
    return build_job_response(session, job)


@router.post("/imports/{job_id}/confirm")
def confirm_import_job(
    job_id: Id, request: ConfirmRequest, caller: AdminCaller, session: RequestSession
) -> ImportJobResponse:
    job = service.confirm_job(session, caller=caller, job_id=job_id, request=request)
    return build_job_response(session, job)


@router.delete("/imports/{job_id}")
def discard_import_job(
    job_id: Id, caller: AdminCaller, session: RequestSession
) -> ImportJobResponse:
    return build_job_response(session, service.discard_job(session, caller=caller, job_id=job_id))

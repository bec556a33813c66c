from typing import Annotated

from fastapi import APIRouter, Query, Response

from skydure.auth.permissions import AdminCaller, TeamCaller
from skydure.dependencies import RequestSession
from skydure.parcels import assignment, bulk_status, candidates, delta
from skydure.parcels.cursor import MAX_CURSOR_LENGTH
from skydure.parcels.schemas import (
    AssignmentCandidatesResponse,
    AssignmentRequest,
    BulkChangeResponse,
    ParcelDeltaResponse,
    StatusChangePreview,
    StatusChangePreviewRequest,
    StatusChangeRequest,
)
from skydure.parcels.serialization import build_json_response
from skydure.schemas import Id

router = APIRouter(prefix="/projects/{project_id}", tags=["parcels"])


@router.get("/parcels", response_model=ParcelDeltaResponse)
def list_parcels(
    session: RequestSession,
    caller: TeamCaller,
    project_id: Id,
    since: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
) -> Response:
    return build_json_response(
        delta.load_delta(session, caller=caller, project_id=project_id, since=since)
    )


@router.get("/assignment-candidates")
def list_assignment_candidates(
    session: RequestSession, caller: AdminCaller, project_id: Id
) -> AssignmentCandidatesResponse:
    return candidates.list_candidates(session, caller=caller, project_id=project_id)


@router.post("/assignments")
def assign_parcels(
    session: RequestSession, caller: AdminCaller, project_id: Id, request: AssignmentRequest
) -> BulkChangeResponse:
    return assignment.assign_parcels(session, caller=caller, project_id=project_id, request=request)


@router.post("/status-changes/preview")
def preview_status_change(
    session: RequestSession,
    caller: AdminCaller,
    project_id: Id,
    request: StatusChangePreviewRequest,
) -> StatusChangePreview:
    return bulk_status.preview_status_change(
        session, caller=caller, project_id=project_id, request=request
    )


@router.post("/status-changes")
def change_statuses(
    session: RequestSession, caller: AdminCaller, project_id: Id, request: StatusChangeRequest
) -> BulkChangeResponse:
    return bulk_status.change_statuses(
        session, caller=caller, project_id=project_id, request=request
    )

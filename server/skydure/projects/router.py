from fastapi import APIRouter

from skydure.auth.permissions import AdminCaller, TeamCaller
from skydure.dependencies import RequestSession
from skydure.projects import access, deletion, service
from skydure.projects.schemas import (
    ProjectCreationRequest,
    ProjectDeletionSummary,
    ProjectRequest,
    ProjectResponse,
)
from skydure.schemas import Id

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
def list_projects(session: RequestSession, caller: TeamCaller) -> list[ProjectResponse]:
    projects = access.list_visible_projects(session, caller=caller)
    return service.build_project_responses(session, projects)


@router.post("", status_code=201)
def create_project(
    session: RequestSession, caller: AdminCaller, request: ProjectCreationRequest
) -> ProjectResponse:
    project = service.create_project(session, caller=caller, request=request)
    return service.build_project_responses(session, [project])[0]


@router.get("/{project_id}")
def get_project(session: RequestSession, caller: TeamCaller, project_id: Id) -> ProjectResponse:
    project = access.get_project(session, caller=caller, project_id=project_id)
    return service.build_project_responses(session, [project])[0]


@router.put("/{project_id}")
def update_project(
    session: RequestSession, caller: AdminCaller, project_id: Id, request: ProjectRequest
) -> ProjectResponse:
    project = service.update_project(session, caller=caller, project_id=project_id, request=request)
    return service.build_project_responses(session, [project])[0]


@router.get("/{project_id}/deletion-summary")
def get_project_deletion_summary(
    session: RequestSession, caller: AdminCaller, project_id: Id
) -> ProjectDeletionSummary:
    return deletion.summarize_deletion(session, caller=caller, project_id=project_id)


@router.delete("/{project_id}", status_code=204)
def delete_project(session: RequestSession, caller: AdminCaller, project_id: Id) -> None:
    deletion.delete_project(session, caller=caller, project_id=project_id)

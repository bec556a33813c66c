from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.dashboard.totals import load_total_rows, summarize_rows
from skydure.live.signals import SignalType, publish_after_commit
from skydure.messages.models import MessageTemplate
from skydure.messages.templates import create_default_templates
from skydure.projects.access import lock_project
from skydure.projects.models import Project
from skydure.projects.schemas import ProjectCreationRequest, ProjectRequest, ProjectResponse
from skydure.teams.locks import lock_team
from skydure.teams.work_teams import get_work_team


def create_project(session: Session, *, caller: Caller, request: ProjectCreationRequest) -> Project:
    lock_team(session, team_id=caller.team_id)
    key = {"team_id": caller.team_id, "request_id": request.request_id}
    if request.request_id and (project_id := session.scalar(select(Project.id).filter_by(**key))):
        return update_project(session, caller=caller, project_id=project_id, request=request)
    validate_work_team(session, caller, request)
    project = Project(**request.model_dump(), team_id=caller.team_id, created_by=caller.member_id)
    session.add(project)
    session.flush()
    create_default_templates(session, project_id=project.id)
    publish_after_commit(session, SignalType.PROJECT, team_id=caller.team_id, project_id=project.id)
    return project


def update_project(
    session: Session, *, caller: Caller, project_id: int, request: ProjectRequest
) -> Project:
    project = lock_project(session, team_id=caller.team_id, project_id=project_id)
    validate_work_team(session, caller, request)
    for name, value in request:
        setattr(project, name, value)
    publish_after_commit(session, SignalType.PROJECT, team_id=caller.team_id, project_id=project.id)
    return project


def validate_work_team(session: Session, caller: Caller, request: ProjectRequest) -> None:
    if request.work_team_id is not None:
        get_work_team(session, team_id=caller.team_id, work_team_id=request.work_team_id)


def build_project_responses(session: Session, projects: Sequence[Project]) -> list[ProjectResponse]:
    enabled_templates = session.scalars(
        select(MessageTemplate).where(
            MessageTemplate.project_id.in_([project.id for project in projects]),
            MessageTemplate.enabled,
        )
    ).all()
    return [build_project_response(session, project, enabled_templates) for project in projects]


def build_project_response(
    session: Session, project: Project, enabled_templates: Sequence[MessageTemplate]
) -> ProjectResponse:
    rows = load_total_rows(session, project)
    return ProjectResponse(
        **dict(summarize_rows(rows)),
        id=project.id,
        team_id=project.team_id,
        name=project.name,
        season=project.season,
        start_date=project.start_date,
        end_date=project.end_date,
        work_team_id=project.work_team_id,
        import_state=project.import_state,
        import_error=project.import_error,
        created_by=project.created_by,
        revision=project.revision,
        unassigned_count=sum(
            row.parcel_count
            for row in rows
            if row.assignee_id is None and row.assigned_team_id is None
        ),
        message_statuses=[
            template.status for template in enabled_templates if template.project_id == project.id
        ],
    )

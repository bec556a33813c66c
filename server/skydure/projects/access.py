"""Reads and locks projects within the caller's scope."""

from collections.abc import Iterable
from contextlib import suppress

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.errors import NotFoundError
from skydure.live.signals import SignalType, publish_after_commit
from skydure.projects.models import Project, ProjectCollaborator
from skydure.teams.models import Role


def select_visible_projects(caller: Caller) -> Select[Project]:
    statement = select(Project).where(Project.team_id == caller.team_id)
    if caller.role is Role.COLLABORATOR:
        invited_ids = select(ProjectCollaborator.project_id).filter_by(member_id=caller.member_id)
        return statement.where(Project.id.in_(invited_ids))
    return statement


def list_visible_projects(session: Session, *, caller: Caller) -> list[Project]:
    newest_first = (Project.start_date.desc(), Project.created_at.desc())
    return list(session.scalars(select_visible_projects(caller).order_by(*newest_first)))


def get_project(session: Session, *, caller: Caller, project_id: int) -> Project:
    project = session.scalar(select_visible_projects(caller).where(Project.id == project_id))
    if project is None:
        raise NotFoundError(f"project_id={project_id} does not exist.")
    return project


def lock_project(session: Session, *, team_id: int, project_id: int) -> Project:
    """Serialises writes to the project's parcels, events and messages until the commit."""
    project = session.scalar(
        select(Project)
        .where(Project.id == project_id, Project.team_id == team_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if project is None:
        raise NotFoundError(f"project_id={project_id} does not exist.")
    return project


def lock_projects(session: Session, *, team_id: int, project_ids: Iterable[int]) -> list[Project]:
    """Locks in ascending id order, which prevents deadlock. Omits projects deleted meanwhile."""
    projects = []
    for project_id in sorted(project_ids):
        with suppress(NotFoundError):
            projects.append(lock_project(session, team_id=team_id, project_id=project_id))
    return projects


def lock_team_projects(session: Session, team_id: int) -> list[Project]:
    project_ids = session.scalars(select(Project.id).where(Project.team_id == team_id)).all()
    return lock_projects(session, team_id=team_id, project_ids=project_ids)


def increment_revision(session: Session, project: Project) -> int:
    """Returns the revision to store on each changed parcel. The caller holds the project's lock."""
    project.revision += 1
    publish_after_commit(
        session, SignalType.PARCELS, team_id=project.team_id, project_id=project.id
    )
    return project.revision

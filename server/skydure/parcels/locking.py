from collections.abc import Iterable
from contextlib import suppress

from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.projects.access import lock_project
from skydure.projects.models import Project


def lock_projects(session: Session, *, team_id: int, project_ids: Iterable[int]) -> list[Project]:
    """Locks in ascending id order, which prevents deadlock. Omits projects deleted meanwhile."""
    projects = []
    for project_id in sorted(project_ids):
        with suppress(NotFoundError):
            projects.append(lock_project(session, team_id=team_id, project_id=project_id))
    return projects

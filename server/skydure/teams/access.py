"""Writes a member's role, work team and projects. The caller has called begin_team_change."""

from collections.abc import Collection

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.projects.models import Project, ProjectCollaborator
from skydure.teams.errors import LastAdminError
from skydure.teams.models import FormerWorkTeamMembership, Member, Role
from skydure.teams.schemas import AccessRequest
from skydure.teams.work_teams import get_work_team


def list_team_project_ids(
    session: Session, *, team_id: int, project_ids: Collection[int]
) -> list[int]:
    """Returns those of project_ids that exist in the team."""
    statement = select(Project.id).where(Project.team_id == team_id, Project.id.in_(project_ids))
    return list(session.scalars(statement))


def validate_access(session: Session, *, team_id: int, access: AccessRequest) -> None:
    if access.work_team_id is not None:
        get_work_team(session, team_id=team_id, work_team_id=access.work_team_id)
    known_ids = list_team_project_ids(session, team_id=team_id, project_ids=access.project_ids)
    if unknown_ids := set(access.project_ids).difference(known_ids):
        raise NotFoundError(f"project_id={min(unknown_ids)} does not exist.")


def is_last_admin(session: Session, member: Member) -> bool:
    if member.role is not Role.ADMIN or not member.active:
        return False
    other_admin = exists().where(
        Member.team_id == member.team_id,
        Member.role == Role.ADMIN,
        Member.active,
        Member.id != member.id,
    )
    return not session.scalar(select(other_admin))


def refuse_last_admin(session: Session, member: Member) -> None:
    if is_last_admin(session, member):
        raise LastAdminError(f"member_id={member.id} is the last active admin.")


def set_work_team(session: Session, member: Member, work_team_id: int | None) -> None:
    if member.work_team_id not in (None, work_team_id):
        session.merge(
            FormerWorkTeamMembership(member_id=member.id, work_team_id=member.work_team_id)
        )
    member.work_team_id = work_team_id


def set_projects(session: Session, member: Member, project_ids: Collection[int]) -> None:
    session.execute(delete(ProjectCollaborator).filter_by(member_id=member.id))
    session.add_all(
        ProjectCollaborator(member_id=member.id, project_id=project_id)
        for project_id in set(project_ids)
    )

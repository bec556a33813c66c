"""Keeps the assignments of all of a team's projects in step with its members and work teams."""

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.orm import Session

from skydure.parcels.assignment import AssignmentTarget, resolve_target, write_assignment
from skydure.parcels.models import Parcel
from skydure.parcels.status import ParcelStatus
from skydure.projects.access import increment_revision, lock_team_projects
from skydure.projects.models import Project


def build_open_parcel_condition(member_id: int) -> ColumnElement[bool]:
    return and_(Parcel.assignee_id == member_id, Parcel.status != ParcelStatus.COMPLETED)


def count_open_parcels(session: Session, *, team_id: int, member_id: int) -> int:
    return session.execute(
        select(func.count(Parcel.id))
        .join(Project)
        .where(Project.team_id == team_id, ~Parcel.removed, build_open_parcel_condition(member_id))
    ).scalar_one()


def reassign_open_parcels(
    session: Session,
    *,
    team_id: int,
    member_id: int,
    assignee_id: int | None = None,
    work_team_id: int | None = None,
) -> None:
    """Moves member_id's open parcels to assignee_id, to work_team_id, or else unassigns them.

    With assignee_id == member_id, they follow the member into their current work team.
    Completed parcels stay, so that the dashboard credits whoever sprayed them.
    """
    target = resolve_target(
        session, team_id=team_id, assignee_id=assignee_id, work_team_id=work_team_id
    )
    is_open = build_open_parcel_condition(member_id)
    for project in lock_team_projects(session, team_id):
        write_assignment(session, project=project, condition=is_open, target=target)


def release_work_team_parcels(session: Session, *, team_id: int, work_team_id: int) -> None:
    """Removes work_team_id from its parcels. Those with an assignee keep the assignee."""
    is_in_work_team = Parcel.assigned_team_id == work_team_id
    for project in lock_team_projects(session, team_id):
        write_assignment(
            session,
            project=project,
            condition=and_(is_in_work_team, Parcel.assignee_id.is_(None)),
            target=AssignmentTarget(None, None),
        )
        revision = increment_revision(session, project)
        session.connection().execute(
            update(Parcel)
            .where(Parcel.project_id == project.id, is_in_work_team)
            .values(assigned_team_id=None, revision=revision, version=Parcel.version + 1)
        )

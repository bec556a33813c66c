"""Assigns parcels to a member or a work team."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, Select, and_, func, literal, or_, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.errors import NotFoundError
from skydure.parcels.models import FormerAssignment, Parcel
from skydure.parcels.schemas import AssignmentRequest, BulkChangeResponse
from skydure.parcels.scope import HOLDER_ID, NO_HOLDER_ID
from skydure.parcels.selection import validate_selection
from skydure.projects.access import increment_revision, lock_project
from skydure.projects.models import Project
from skydure.teams.models import Member, Role
from skydure.teams.work_teams import get_work_team


class AssignmentTarget(NamedTuple):
    assignee_id: int | None
    assigned_team_id: int | None


def select_assignable_members(team_id: int) -> Select[Member]:
    return select(Member).where(
        Member.team_id == team_id, Member.active, Member.role != Role.COLLABORATOR
    )


def resolve_target(
    session: Session, *, team_id: int, assignee_id: int | None, work_team_id: int | None
) -> AssignmentTarget:
    """A member's parcels also count toward that member's work team."""
    if assignee_id is not None:
        member = session.scalar(select_assignable_members(team_id).where(Member.id == assignee_id))
        if member is None:
            raise NotFoundError(f"assignee={assignee_id} is not an active admin or operator.")
        return AssignmentTarget(member.id, member.work_team_id)
    if work_team_id is not None:
        get_work_team(session, team_id=team_id, work_team_id=work_team_id)
    return AssignmentTarget(None, work_team_id)


def assign_parcels(
    session: Session, *, caller: Caller, project_id: int, request: AssignmentRequest
) -> BulkChangeResponse:
    project = lock_project(session, team_id=caller.team_id, project_id=project_id)
    target = resolve_target(
        session,
        team_id=caller.team_id,
        assignee_id=request.assignee,
        work_team_id=request.assigned_team,
    )
    parcel_ids = set(request.parcel_ids)
    is_selected = validate_selection(session, project=project, parcel_ids=parcel_ids)
    changed_count = write_assignment(session, project=project, condition=is_selected, target=target)
    return BulkChangeResponse(
        changed_count=changed_count, skipped_count=len(parcel_ids) - changed_count
    )


def write_assignment(
    session: Session, *, project: Project, condition: ColumnElement[bool], target: AssignmentTarget
) -> int:
    """Returns the number of changed parcels. The caller holds the project's lock."""
    is_changing = and_(
        Parcel.project_id == project.id,
        condition,
        or_(
            Parcel.assignee_id.is_distinct_from(target.assignee_id),
            Parcel.assigned_team_id.is_distinct_from(target.assigned_team_id),
        ),
    )
    changed_count = session.execute(select(func.count()).where(is_changing)).scalar_one()
    if changed_count == 0:
        return 0
    revision = increment_revision(session, project)
    ending_assignments = select(Parcel.id, HOLDER_ID, literal(revision)).where(
        is_changing, HOLDER_ID != NO_HOLDER_ID
    )
    session.execute(
        insert(FormerAssignment)
        .from_select(["parcel_id", "holder_id", "revision"], ending_assignments)
        .on_duplicate_key_update(revision=revision)
    )
    session.connection().execute(
        update(Parcel)
        .where(is_changing)
        .values(**target._asdict(), revision=revision, version=Parcel.version + 1)
    )
    return changed_count

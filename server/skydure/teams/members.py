from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.parcels.reassignment import count_open_parcels, reassign_open_parcels
from skydure.parcels.schemas import Reassignment
from skydure.projects.models import ProjectCollaborator
from skydure.teams.access import refuse_last_admin, set_projects, set_work_team, validate_access
from skydure.teams.locks import begin_team_change
from skydure.teams.models import Member, Role
from skydure.teams.schemas import AccessRequest, MemberResponse, OpenParcelsResponse


def get_member(session: Session, *, team_id: int, member_id: int) -> Member:
    member = session.scalar(select(Member).filter_by(id=member_id, team_id=team_id))
    if member is None:
        raise NotFoundError(f"member_id={member_id} does not exist.")
    return member


def list_members(session: Session, *, team_id: int) -> Sequence[Member]:
    statement = select(Member).filter_by(team_id=team_id).order_by(Member.display_name, Member.id)
    return session.scalars(statement).all()


def build_member_responses(session: Session, members: Sequence[Member]) -> list[MemberResponse]:
    project_ids_by_member = defaultdict(list)
    is_listed = ProjectCollaborator.member_id.in_([member.id for member in members])
    for row in session.scalars(select(ProjectCollaborator).where(is_listed)):
        project_ids_by_member[row.member_id].append(row.project_id)
    return [
        MemberResponse(
            uid=member.id,
            email=member.email,
            display_name=member.display_name,
            role=member.role,
            active=member.active,
            work_team_id=member.work_team_id,
            project_ids=project_ids_by_member[member.id],
        )
        for member in members
    ]


def summarize_open_parcels(
    session: Session, *, team_id: int, member_id: int
) -> OpenParcelsResponse:
    member = get_member(session, team_id=team_id, member_id=member_id)
    parcel_count = count_open_parcels(session, team_id=team_id, member_id=member.id)
    return OpenParcelsResponse(parcel_count=parcel_count)


def move_to_work_team(
    session: Session, *, team_id: int, member: Member, work_team_id: int | None
) -> None:
    """The member's open parcels then count toward the new work team."""
    if member.work_team_id == work_team_id:
        return
    set_work_team(session, member, work_team_id)
    if member.active:
        reassign_open_parcels(session, team_id=team_id, member_id=member.id, assignee_id=member.id)


def release_parcels(session: Session, *, team_id: int, member: Member) -> None:
    """Takes the member out of their work team, which inherits their open parcels."""
    reassign_open_parcels(
        session, team_id=team_id, member_id=member.id, work_team_id=member.work_team_id
    )
    set_work_team(session, member, None)


def update_member(
    session: Session, *, team_id: int, member_id: int, access: AccessRequest
) -> Member:
    begin_team_change(session, team_id=team_id)
    member = get_member(session, team_id=team_id, member_id=member_id)
    validate_access(session, team_id=team_id, access=access)
    if access.role is not Role.ADMIN:
        refuse_last_admin(session, member)
    member.role = access.role
    if access.role is Role.COLLABORATOR:
        release_parcels(session, team_id=team_id, member=member)
    else:
        move_to_work_team(session, team_id=team_id, member=member, work_team_id=access.work_team_id)
    set_projects(session, member, access.project_ids)
    return member


def deactivate_member(
    session: Session, *, team_id: int, member_id: int, reassignment: Reassignment | None
) -> Member:
    begin_team_change(session, team_id=team_id)
    member = get_member(session, team_id=team_id, member_id=member_id)
    refuse_last_admin(session, member)
    member.active = False
    if reassignment is not None:
        reassign_open_parcels(
            session,
            team_id=team_id,
            member_id=member.id,
            assignee_id=reassignment.assignee,
            work_team_id=reassignment.assigned_team,
        )
    return member


def reactivate_member(session: Session, *, team_id: int, member_id: int) -> Member:
    begin_team_change(session, team_id=team_id)
    member = get_member(session, team_id=team_id, member_id=member_id)
    member.active = True
    if member.role is not Role.COLLABORATOR:
        # The work team may have changed while the member could not be an assignee.
        reassign_open_parcels(session, team_id=team_id, member_id=member.id, assignee_id=member.id)
    return member

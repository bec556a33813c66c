from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.parcels.reassignment import release_work_team_parcels
from skydure.teams.access import set_work_team
from skydure.teams.errors import DuplicateWorkTeamNameError, TooManyWorkTeamsError
from skydure.teams.locks import begin_team_change
from skydure.teams.members import list_members, move_to_work_team
from skydure.teams.models import Member, Role, WorkTeam
from skydure.teams.schemas import WorkTeamRequest
from skydure.teams.work_teams import get_work_team, list_work_teams

MAX_WORK_TEAM_COUNT = 100


def create_work_team(session: Session, *, team_id: int, request: WorkTeamRequest) -> WorkTeam:
    begin_team_change(session, team_id=team_id)
    if len(list_work_teams(session, team_id=team_id)) >= MAX_WORK_TEAM_COUNT:
        raise TooManyWorkTeamsError(f"A team can have {MAX_WORK_TEAM_COUNT} work teams.")
    return save_work_team(session, WorkTeam(team_id=team_id), request)


def update_work_team(
    session: Session, *, team_id: int, work_team_id: int, request: WorkTeamRequest
) -> WorkTeam:
    begin_team_change(session, team_id=team_id)
    work_team = get_work_team(session, team_id=team_id, work_team_id=work_team_id)
    return save_work_team(session, work_team, request)


def save_work_team(session: Session, work_team: WorkTeam, request: WorkTeamRequest) -> WorkTeam:
    for other in list_work_teams(session, team_id=work_team.team_id):
        if other is not work_team and other.name == request.name:
            raise DuplicateWorkTeamNameError(f"work_team_id={other.id} has this name.")
    work_team.name = request.name
    session.add(work_team)
    session.flush()
    if request.member_ids is not None:
        replace_members(session, work_team, set(request.member_ids))
    return work_team


def replace_members(session: Session, work_team: WorkTeam, member_ids: set[int]) -> None:
    team_id = work_team.team_id
    members = list_members(session, team_id=team_id)
    eligible_ids = {member.id for member in members if member.role is not Role.COLLABORATOR}
    if unknown_ids := member_ids - eligible_ids:
        raise NotFoundError(f"member_id={min(unknown_ids)} is not an admin or operator.")
    for member in members:
        if member.id in member_ids:
            move_to_work_team(session, team_id=team_id, member=member, work_team_id=work_team.id)
        elif member.work_team_id == work_team.id:
            move_to_work_team(session, team_id=team_id, member=member, work_team_id=None)


def delete_work_team(session: Session, *, team_id: int, work_team_id: int) -> None:
    begin_team_change(session, team_id=team_id)
    work_team = get_work_team(session, team_id=team_id, work_team_id=work_team_id)
    release_work_team_parcels(session, team_id=team_id, work_team_id=work_team.id)
    for member in session.scalars(select(Member).filter_by(work_team_id=work_team.id)).all():
        set_work_team(session, member, None)
    session.flush()
    session.delete(work_team)

"""Creating and leaving a team, and its directory."""

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from skydure.errors import ConflictError
from skydure.projects.models import Project
from skydure.teams.access import is_last_admin, set_projects
from skydure.teams.errors import AlreadyInTeamError, LastAdminError
from skydure.teams.locks import begin_team_change
from skydure.teams.members import list_members, release_parcels
from skydure.teams.models import Invitation, Member, Role, Team, WorkTeam
from skydure.teams.schemas import DirectoryMember, DirectoryResponse, WorkTeamResponse
from skydure.teams.work_teams import list_work_teams


def lock_member_without_team(session: Session, member: Member) -> None:
    session.refresh(member, with_for_update=True)
    if member.team_id is not None:
        raise AlreadyInTeamError(f"member_id={member.id} is in a team.")


def create_team(session: Session, *, member: Member, name: str) -> Member:
    lock_member_without_team(session, member)
    team = Team(name=name)
    session.add(team)
    session.flush()
    member.team_id = team.id
    member.role = Role.ADMIN
    return member


def leave_team(session: Session, *, member: Member) -> Member:
    """Locks member. Without a team it changes nothing, so a retry succeeds."""
    team = None if member.team_id is None else begin_team_change(session, team_id=member.team_id)
    session.refresh(member, with_for_update=True)
    if member.team_id is None:
        return member
    if team is None or team.id != member.team_id:
        raise ConflictError(f"member_id={member.id} joined a team during the request.")
    if is_last_admin(session, member):
        close_team(session, team, member)
    release_parcels(session, team_id=team.id, member=member)
    set_projects(session, member, [])
    member.team_id = None
    member.role = None
    member.active = True
    if not list_members(session, team_id=team.id):
        session.execute(delete(WorkTeam).filter_by(team_id=team.id))
        session.delete(team)
    return member


def close_team(session: Session, team: Team, last_admin: Member) -> None:
    """Refuses while the team is in use, and revokes its invitations so that nobody joins it."""
    has_project = exists().where(Project.team_id == team.id)
    has_other_member = exists().where(
        Member.team_id == team.id, Member.active, Member.id != last_admin.id
    )
    if session.scalar(select(has_project | has_other_member)):
        raise LastAdminError(f"team_id={team.id} has a project or another active member.")
    for invitation in session.scalars(select(Invitation).filter_by(team_id=team.id)).all():
        session.delete(invitation)


def build_directory(session: Session, *, team_id: int) -> DirectoryResponse:
    return DirectoryResponse(
        members=[
            DirectoryMember(uid=member.id, display_name=member.display_name)
            for member in list_members(session, team_id=team_id)
        ],
        work_teams=[
            WorkTeamResponse.model_validate(work_team)
            for work_team in list_work_teams(session, team_id=team_id)
        ],
    )

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.teams.errors import AlreadyInTeamError
from skydure.teams.models import Member, Role, Team, WorkTeam
from skydure.teams.schemas import DirectoryMember, DirectoryResponse, WorkTeamResponse


def create_team(session: Session, *, member: Member, name: str) -> Member:
    session.refresh(member, with_for_update=True)
    if member.team_id is not None:
        raise AlreadyInTeamError(f"member_id={member.id} is in a team.")
    team = Team(name=name)
    session.add(team)
    session.flush()
    member.team_id = team.id
    member.role = Role.ADMIN
    return member


def build_directory(session: Session, *, team_id: int) -> DirectoryResponse:
    members = session.scalars(select(Member).filter_by(team_id=team_id).order_by("display_name"))
    work_teams = session.scalars(select(WorkTeam).filter_by(team_id=team_id).order_by("name"))
    return DirectoryResponse(
        members=[
            DirectoryMember(uid=member.id, display_name=member.display_name) for member in members
        ],
        work_teams=[WorkTeamResponse.model_validate(work_team) for work_team in work_teams],
    )

from fastapi import APIRouter

from skydure.auth.permissions import CurrentAccount, TeamCaller
from skydure.auth.schemas import SessionResponse
from skydure.auth.sessions import start_session
from skydure.dependencies import RequestSession
from skydure.teams import service
from skydure.teams.schemas import DirectoryResponse, NameRequest

router = APIRouter(tags=["teams"])


@router.post("/teams", status_code=201)
def create_team(
    session: RequestSession, member: CurrentAccount, request: NameRequest
) -> SessionResponse:
    return start_session(session, service.create_team(session, member=member, name=request.name))


@router.get("/directory")
def get_directory(session: RequestSession, caller: TeamCaller) -> DirectoryResponse:
    return service.build_directory(session, team_id=caller.team_id)

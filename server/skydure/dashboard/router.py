from typing import Annotated

from fastapi import APIRouter, Query

from skydure.auth.permissions import TeamCaller
from skydure.dashboard import service
from skydure.dashboard.schemas import DashboardResponse
from skydure.dependencies import RequestSession
from skydure.schemas import Id

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(
    session: RequestSession,
    caller: TeamCaller,
    project_id: Annotated[Id | None, Query(alias="projectId")] = None,
    team_id: Annotated[Id | None, Query(alias="teamId")] = None,
) -> DashboardResponse:
    return service.build_dashboard(session, caller=caller, project_id=project_id, team_id=team_id)

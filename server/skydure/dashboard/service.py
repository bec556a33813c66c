from collections import defaultdict
from collections.abc import Callable, Sequence
from functools import lru_cache

from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.dashboard.schemas import DashboardResponse, GroupProgress, ProjectProgress
from skydure.dashboard.totals import TotalRow, load_total_rows, summarize_rows
from skydure.projects.access import get_project, list_visible_projects
from skydure.projects.models import Project
from skydure.teams.work_teams import get_work_team

MAX_CACHED_GROUP_COUNT = 2048


def build_dashboard(
    session: Session, *, caller: Caller, project_id: int | None, team_id: int | None
) -> DashboardResponse:
    """team_id is the caller's team, which filters nothing, or one of its work teams."""
    work_team_id = None
    if team_id is not None and team_id != caller.team_id:
        work_team_id = get_work_team(session, team_id=caller.team_id, work_team_id=team_id).id
    if project_id is None:
        projects = list_visible_projects(session, caller=caller)
    else:
        projects = [get_project(session, caller=caller, project_id=project_id)]
    return DashboardResponse(
        projects=[summarize_project(session, project, work_team_id) for project in projects]
    )


def summarize_project(
    session: Session, project: Project, work_team_id: int | None
) -> ProjectProgress:
    rows = load_total_rows(session, project)
    if work_team_id is not None:
        rows = tuple(row for row in rows if row.assigned_team_id == work_team_id)
    return ProjectProgress(
        **dict(summarize_rows(rows)),
        id=project.id,
        name=project.name,
        work_teams=summarize_groups(rows, lambda row: row.assigned_team_id),
        operators=summarize_groups(rows, lambda row: row.assignee_id),
    )


def summarize_groups(
    rows: Sequence[TotalRow], get_group_id: Callable[[TotalRow], int | None]
) -> list[GroupProgress]:
    rows_by_group = defaultdict(list)
    for row in rows:
        rows_by_group[get_group_id(row)].append(row)
    return [
        summarize_group(group_id, tuple(group_rows))
        for group_id, group_rows in rows_by_group.items()
    ]


# A status change alters one operator's rows, so a dashboard reuses most of its summaries.
@lru_cache(MAX_CACHED_GROUP_COUNT)
def summarize_group(group_id: int | None, rows: tuple[TotalRow, ...]) -> GroupProgress:
    return GroupProgress(**dict(summarize_rows(rows)), id=group_id)

"""The members and work teams that can take parcels, with their current load."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.dashboard.schemas import Total
from skydure.dashboard.totals import TotalRow, load_total_rows
from skydure.parcels.assignment import select_assignable_members
from skydure.parcels.schemas import (
    AssignmentCandidate,
    AssignmentCandidatesResponse,
    MemberCandidate,
)
from skydure.parcels.status import ParcelStatus
from skydure.projects.access import get_project
from skydure.teams.models import Member, WorkTeam


def list_candidates(
    session: Session, *, caller: Caller, project_id: int
) -> AssignmentCandidatesResponse:
    project = get_project(session, caller=caller, project_id=project_id)
    open_rows = [
        row for row in load_total_rows(session, project) if row.status is not ParcelStatus.COMPLETED
    ]
    members = session.scalars(
        select_assignable_members(caller.team_id).order_by(
            Member.role.desc(), Member.display_name, Member.id
        )
    ).all()
    work_teams = session.scalars(
        select(WorkTeam).filter_by(team_id=caller.team_id).order_by(WorkTeam.name)
    ).all()
    return AssignmentCandidatesResponse(
        members=[
            MemberCandidate(
                id=member.id,
                name=member.display_name,
                work_team_id=member.work_team_id,
                load=sum_rows([row for row in open_rows if row.assignee_id == member.id]),
            )
            for member in members
        ],
        work_teams=[
            AssignmentCandidate(
                id=work_team.id,
                name=work_team.name,
                load=sum_rows([row for row in open_rows if row.assigned_team_id == work_team.id]),
            )
            for work_team in work_teams
        ],
    )


def sum_rows(rows: Sequence[TotalRow]) -> Total:
    return Total(
        parcel_count=sum(row.parcel_count for row in rows),
        area_m2=sum((row.area_m2 for row in rows), Decimal(0)),
    )

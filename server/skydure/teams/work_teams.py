from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.teams.models import WorkTeam


def get_work_team(session: Session, *, team_id: int, work_team_id: int) -> WorkTeam:
    work_team = session.scalar(
        select(WorkTeam).where(WorkTeam.id == work_team_id, WorkTeam.team_id == team_id)
    )
    if work_team is None:
        raise NotFoundError(f"work_team_id={work_team_id} does not exist.")
    return work_team


def list_work_teams(session: Session, *, team_id: int) -> Sequence[WorkTeam]:
    statement = select(WorkTeam).filter_by(team_id=team_id).order_by(WorkTeam.created_at)
    return session.scalars(statement).all()

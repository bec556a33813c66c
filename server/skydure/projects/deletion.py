from sqlalchemy import func, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.dashboard.totals import load_total_rows
from skydure.live.signals import SignalType, publish_after_commit
from skydure.messages.outbox import count_messages
from skydure.messages.schemas import OutboxFilter
from skydure.parcels.models import Parcel, StatusEvent
from skydure.projects.access import get_project, lock_project
from skydure.projects.schemas import ProjectDeletionSummary


def summarize_deletion(
    session: Session, *, caller: Caller, project_id: int
) -> ProjectDeletionSummary:
    project = get_project(session, caller=caller, project_id=project_id)
    event_count = session.execute(
        select(func.count(StatusEvent.sequence)).join(Parcel).where(Parcel.project_id == project.id)
    ).scalar_one()
    message_counts = count_messages(
        session, caller=caller, query=OutboxFilter(project_id=project.id)
    )
    return ProjectDeletionSummary(
        parcel_count=sum(row.parcel_count for row in load_total_rows(session, project)),
        event_count=event_count,
        message_count=sum(count for _, count in message_counts),
        queued_message_count=message_counts.queued,
    )


def delete_project(session: Session, *, caller: Caller, project_id: int) -> None:
    """Foreign keys cascade to the parcels, events, messages, templates and import jobs."""
    project = lock_project(session, team_id=caller.team_id, project_id=project_id)
    session.delete(project)
    publish_after_commit(session, SignalType.PROJECT, team_id=caller.team_id, project_id=project.id)

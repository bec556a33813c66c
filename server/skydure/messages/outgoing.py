"""Creates and cancels messages. The caller holds the project's lock and has written the parcels."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, insert, select, update
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.live.signals import SignalType, publish_after_commit
from skydure.messages.models import FailureReason, MessageState, MessageTemplate, OutgoingMessage
from skydure.messages.settings import get_message_settings
from skydure.parcels.models import Parcel
from skydure.parcels.status import ParcelStatus
from skydure.projects.models import Project

IS_WAITING = and_(
    OutgoingMessage.state == MessageState.QUEUED, OutgoingMessage.submitted_at.is_(None)
)
IS_IN_FLIGHT = and_(
    OutgoingMessage.state == MessageState.QUEUED, OutgoingMessage.submitted_at.is_not(None)
)


@dataclass(frozen=True, slots=True)
class MessageEvent:
    """An applied forward change. occurred_at is its device time."""

    event_id: str
    parcel_id: int
    status: ParcelStatus
    occurred_at: datetime


def publish_message_change(session: Session, project: Project) -> None:
    publish_after_commit(
        session, SignalType.MESSAGES, team_id=project.team_id, project_id=project.id
    )


def update_messages(session: Session, *conditions: ColumnElement[bool], **values: object) -> int:
    """Returns the number of matched rows. It does not refresh objects in the session."""
    statement = update(OutgoingMessage).where(*conditions).values(values)
    return session.connection().execute(statement).rowcount


def create_messages(session: Session, *, project: Project, events: Sequence[MessageEvent]) -> int:
    """Creates a message for each event whose template is enabled, and returns their number."""
    templates = session.scalars(
        select(MessageTemplate).filter_by(project_id=project.id, enabled=True)
    )
    template_bodies = {template.status: template.body for template in templates}
    events = [event for event in events if event.status in template_bodies]
    if not events:
        return 0
    ids_without_phone = set(
        session.scalars(
            select(Parcel.id).where(
                Parcel.id.in_({event.parcel_id for event in events}), Parcel.owner_phone.is_(None)
            )
        )
    )
    now = get_current_time()
    shared_values = {
        "project_id": project.id,
        "created_at": now,
        "queued_at": now,
        "send_after": now + get_message_settings().send_delay,
    }
    queued_values = {"state": MessageState.QUEUED, "error": None}
    failed_values = {"state": MessageState.FAILED, "error": FailureReason.INVALID_NUMBER}
    rows = [
        {
            "parcel_id": event.parcel_id,
            "event_id": event.event_id,
            "status": event.status,
            "occurred_at": min(event.occurred_at, now),
            "template_body": template_bodies[event.status],
            **shared_values,
            **(failed_values if event.parcel_id in ids_without_phone else queued_values),
        }
        for event in events
    ]
    session.connection().execute(insert(OutgoingMessage), rows)
    publish_message_change(session, project)
    return len(rows)


def withdraw_messages(session: Session, project: Project, *conditions: ColumnElement[bool]) -> None:
    """Cancels the matching messages that are unsent, and bars the others from another submit."""
    # The first update locks the rows, so the gateway cannot claim one between the two.
    if update_messages(session, *conditions, withdrawn=True):
        is_unsent = OutgoingMessage.submitted_at.is_(None)
        update_messages(session, *conditions, is_unsent, state=MessageState.CANCELLED, error=None)
        publish_message_change(session, project)


def cancel_messages_above(
    session: Session, *, project: Project, parcel_ids: Collection[int], status: ParcelStatus
) -> None:
    """Call it whenever the parcels' status falls to status."""
    higher_statuses = [other for other in ParcelStatus if other.rank > status.rank]
    withdraw_messages(
        session,
        project,
        OutgoingMessage.parcel_id.in_(parcel_ids),
        OutgoingMessage.status.in_(higher_statuses),
    )


def cancel_event_message(
    session: Session, *, project: Project, parcel_id: int, event_id: str
) -> bool:
    """Cancels the message of an undone event. Returns True if the owner may already have it."""
    is_of_event = and_(OutgoingMessage.parcel_id == parcel_id, OutgoingMessage.event_id == event_id)
    withdraw_messages(session, project, is_of_event)
    submitted = session.execute(
        select(OutgoingMessage.error).where(is_of_event, OutgoingMessage.submitted_at.is_not(None))
    ).first()
    return submitted is not None and submitted.error in (None, FailureReason.DELIVERY_UNKNOWN)


def refresh_unsent_messages(session: Session, *, project: Project) -> None:
    """Call it after a re-upload. A new owner needs no write, since a submit reads the parcel."""
    session.flush()
    is_of_parcel = and_(OutgoingMessage.parcel_id == Parcel.id, Parcel.project_id == project.id)
    removed_ids = session.scalars(select(Parcel.id).filter_by(project_id=project.id, removed=True))
    withdraw_messages(session, project, OutgoingMessage.parcel_id.in_(removed_ids.all()))
    ids_without_phone = session.scalars(
        select(OutgoingMessage.id).where(is_of_parcel, IS_WAITING, Parcel.owner_phone.is_(None))
    )
    update_messages(
        session,
        OutgoingMessage.id.in_(ids_without_phone.all()),
        IS_WAITING,
        state=MessageState.FAILED,
        error=FailureReason.INVALID_NUMBER,
    )
    publish_message_change(session, project)

"""Stores and loads status events."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import fields

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from skydure.messages.outgoing import MessageEvent, create_messages
from skydure.parcels.history import Event
from skydure.parcels.models import StatusEvent
from skydure.projects.models import Project

EVENT_FIELD_NAMES = [field.name for field in fields(Event)]


def record_events(session: Session, *, project: Project, events: Sequence[Event]) -> None:
    """Inserts events, and a message for each one that notifies.

    The caller holds the project's lock, and updates each parcel's status, version and revision.
    """
    if not events:
        return
    session.connection().execute(
        insert(StatusEvent).values(project_id=project.id),
        [{name: getattr(event, name) for name in EVENT_FIELD_NAMES} for event in events],
    )
    message_events = [
        MessageEvent(
            event_id=event.id,
            parcel_id=event.parcel_id,
            status=event.to_status,
            occurred_at=event.plausible_time,
        )
        for event in events
        if event.notifies
    ]
    if message_events:
        create_messages(session, project=project, events=message_events)


def load_histories(session: Session, parcel_ids: Collection[int]) -> defaultdict[int, list[Event]]:
    """Returns each parcel's events in server order."""
    rows = session.connection().execute(
        select(*(getattr(StatusEvent, name) for name in EVENT_FIELD_NAMES))
        .where(StatusEvent.parcel_id.in_(parcel_ids))
        .order_by(StatusEvent.sequence)
    )
    histories: defaultdict[int, list[Event]] = defaultdict(list)
    for row in rows.all():
        event = Event(*row)
        histories[event.parcel_id].append(event)
    return histories

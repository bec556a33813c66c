"""Stores and loads status events."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import fields
from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, func, insert, literal, select
from sqlalchemy.orm import Session

from skydure.messages.outgoing import create_messages
from skydure.parcels.history import Event
from skydure.parcels.models import Parcel, StatusEvent
from skydure.parcels.status import ParcelStatus
from skydure.projects.models import Project

EVENT_FIELD_NAMES = [field.name for field in fields(Event)]

# Built once, because a sync executes them while it holds the project's lock.
INSERT_EVENT = insert(StatusEvent)
SELECT_LAST_SEQUENCE = select(func.max(StatusEvent.sequence))
SELECT_HISTORIES = (
    select(*(getattr(StatusEvent, name) for name in EVENT_FIELD_NAMES))
    .where(StatusEvent.parcel_id.in_(bindparam("parcel_ids")))
    .order_by(StatusEvent.sequence)
)


def record_events(session: Session, *, project: Project, events: Sequence[Event]) -> None:
    """Inserts events, and a message for each one that notifies.

    The caller holds the project's lock, and updates each parcel's status, version and revision.
    """
    if not events:
        return
    names = [*EVENT_FIELD_NAMES, "occurred_at"]
    last_sequence = get_last_sequence(session)
    session.connection().execute(
        INSERT_EVENT,
        [
            {"project_id": project.id} | {name: getattr(event, name) for name in names}
            for event in events
        ],
    )
    create_messages(session, project=project, after_sequence=last_sequence)


def record_bulk_events(
    session: Session,
    *,
    project: Project,
    condition: ColumnElement[bool],
    event_id: str,
    to_status: ParcelStatus,
    member_id: int,
    at: datetime,
    notifies: bool,
) -> int:
    """Like record_events, for the parcels that match condition and still have their old status.

    The rows never leave the database. Returns their number.
    """
    values = {
        "id": event_id,
        "project_id": project.id,
        "to_status": to_status,
        "member_id": member_id,
        "notifies": notifies,
        **dict.fromkeys(["at", "synced_at", "occurred_at"], at),
    }
    constants = [literal(value, getattr(StatusEvent, name).type) for name, value in values.items()]
    last_sequence = get_last_sequence(session)
    result = session.connection().execute(
        INSERT_EVENT.from_select(
            ["parcel_id", "from_status", *values],
            select(Parcel.id, Parcel.status, *constants).where(condition),
        )
    )
    create_messages(session, project=project, after_sequence=last_sequence)
    return result.rowcount


def get_last_sequence(session: Session) -> int:
    """Every event that the caller inserts from now on has a higher sequence."""
    return session.connection().scalar(SELECT_LAST_SEQUENCE) or 0


def load_histories(session: Session, parcel_ids: Collection[int]) -> defaultdict[int, list[Event]]:
    """Returns each parcel's events in server order."""
    rows = session.connection().execute(SELECT_HISTORIES, {"parcel_ids": list(parcel_ids)})
    histories: defaultdict[int, list[Event]] = defaultdict(list)
    for row in rows.all():
        event = Event(*row)
        histories[event.parcel_id].append(event)
    return histories

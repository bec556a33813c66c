"""Stores and loads status events."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import fields
from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, insert, literal, select
from sqlalchemy.orm import Session

from skydure.messages.outgoing import create_messages
from skydure.parcels.history import Event
from skydure.parcels.models import Parcel, StatusEvent
from skydure.parcels.status import ParcelStatus
from skydure.projects.models import Project

EVENT_FIELD_NAMES = [field.name for field in fields(Event)]


def record_events(session: Session, *, project: Project, events: Sequence[Event]) -> None:
    """Inserts events, and a message for each one that notifies.

    The caller holds the project's lock, and updates each parcel's status, version and revision.
    """
    if not events:
        return
    names = [*EVENT_FIELD_NAMES, "occurred_at"]
    is_new = build_new_event_condition(session, project)
    session.connection().execute(
        insert(StatusEvent).values(project_id=project.id),
        [{name: getattr(event, name) for name in names} for event in events],
    )
    create_messages(session, project=project, condition=is_new)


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
    is_new = build_new_event_condition(session, project)
    result = session.connection().execute(
        insert(StatusEvent).from_select(
            ["parcel_id", "from_status", *values],
            select(Parcel.id, Parcel.status, *constants).where(condition),
        )
    )
    create_messages(session, project=project, condition=is_new)
    return result.rowcount


def build_new_event_condition(session: Session, project: Project) -> ColumnElement[bool]:
    """Matches the events that the holder of the project's lock inserts from now on."""
    last_sequence = session.scalar(select(func.max(StatusEvent.sequence))) or 0
    return and_(StatusEvent.sequence > last_sequence, StatusEvent.project_id == project.id)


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

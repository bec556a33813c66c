"""Creates and cancels messages. The caller holds the project's lock and has written the parcels."""

from collections.abc import Collection

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Insert,
    and_,
    bindparam,
    case,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.columns import UtcDateTime
from skydure.live.signals import SignalType, publish_after_commit
from skydure.messages.models import (
    DUE_INDEX,
    STATE_INDEX,
    FailureReason,
    MessageState,
    MessageTemplate,
    OutgoingMessage,
)
from skydure.messages.settings import get_message_settings
from skydure.parcels.models import Parcel, StatusEvent
from skydure.parcels.status import ParcelStatus
from skydure.projects.models import Project

IS_WAITING = and_(
    OutgoingMessage.state == MessageState.QUEUED, OutgoingMessage.submitted_at.is_(None)
)
IS_IN_FLIGHT = and_(
    OutgoingMessage.state == MessageState.QUEUED, OutgoingMessage.submitted_at.is_not(None)
)


def publish_message_change(session: Session, project: Project) -> None:
    publish_after_commit(
        session, SignalType.MESSAGES, team_id=project.team_id, project_id=project.id
    )


def update_messages(session: Session, *conditions: ColumnElement[bool], **values: object) -> int:
    """Returns the number of matched rows. It does not refresh objects in the session."""
    statement = (
        update(OutgoingMessage)
        # The gateway locks a row and then its entries in these indexes. A scan of one locks in the
        # opposite order, and the deadlock would discard the result of a submit.
        .with_hint(f"IGNORE INDEX ({STATE_INDEX}, {DUE_INDEX})")
        .where(*conditions)
        .values(values)
    )
    return session.connection().execute(statement).rowcount


def build_message_insert() -> Insert:
    has_phone = Parcel.owner_phone.is_not(None)
    values = {
        "project_id": StatusEvent.project_id,
        "parcel_id": StatusEvent.parcel_id,
        "event_id": StatusEvent.id,
        "status": StatusEvent.to_status,
        "occurred_at": func.least(StatusEvent.occurred_at, StatusEvent.synced_at),
        "template_body": MessageTemplate.body,
        "state": case((has_phone, MessageState.QUEUED.value), else_=MessageState.FAILED.value),
        "error": case((~has_phone, FailureReason.INVALID_NUMBER.value)),
        "created_at": bindparam("creation_time", type_=UtcDateTime),
        "queued_at": bindparam("queue_time", type_=UtcDateTime),
        "send_after": bindparam("due_time", type_=UtcDateTime),
    }
    project_id = bindparam("event_project_id", type_=BigInteger)
    rows = (
        select(*values.values())
        .join_from(StatusEvent, Parcel)
        .join(MessageTemplate, MessageTemplate.status == StatusEvent.to_status)
        .where(MessageTemplate.project_id == project_id, MessageTemplate.enabled)
        .where(StatusEvent.project_id == project_id, StatusEvent.notifies)
        .where(StatusEvent.sequence > bindparam("after_sequence"))
        .order_by(StatusEvent.sequence)
        # The new events are few, so the join must start from them and not from the parcels.
        .prefix_with("STRAIGHT_JOIN")
    )
    return insert(OutgoingMessage).from_select([*values], rows)


# Built once: building takes longer than executing, and a sync holds the project's lock meanwhile.
INSERT_MESSAGES = build_message_insert()


def create_messages(session: Session, *, project: Project, after_sequence: int) -> None:
    """Creates a message for each later event of project that has an enabled template."""
    now = get_current_time()
    parameters = {
        "event_project_id": project.id,
        "after_sequence": after_sequence,
        "creation_time": now,
        "queue_time": now,
        "due_time": now + get_message_settings().send_delay,
    }
    if session.connection().execute(INSERT_MESSAGES, parameters).rowcount:
        publish_message_change(session, project)


def withdraw_messages(session: Session, project: Project, *conditions: ColumnElement[bool]) -> None:
    """Cancels the matching messages that are unsent, and bars the others from another submit."""
    is_submitted = OutgoingMessage.submitted_at.is_not(None)
    if update_messages(
        session,
        *conditions,
        withdrawn=True,
        state=case((is_submitted, OutgoingMessage.state), else_=MessageState.CANCELLED.value),
        error=case((is_submitted, OutgoingMessage.error)),
    ):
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
    parcel_ids = select(Parcel.id).filter_by(project_id=project.id)
    removed_ids = session.scalars(parcel_ids.filter_by(removed=True)).all()
    withdraw_messages(session, project, OutgoingMessage.parcel_id.in_(removed_ids))
    ids_without_phone = session.scalars(parcel_ids.filter_by(owner_phone=None)).all()
    update_messages(
        session,
        OutgoingMessage.parcel_id.in_(ids_without_phone),
        IS_WAITING,
        state=MessageState.FAILED,
        error=FailureReason.INVALID_NUMBER,
    )
    publish_message_change(session, project)

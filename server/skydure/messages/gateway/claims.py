"""Chooses the next message and records the attempt. It never takes a project's lock."""

from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.messages.gateway.interface import Submission
from skydure.messages.models import (
    DUE_INDEX,
    MAX_BODY_BYTES,
    STATE_INDEX,
    FailureReason,
    MessageState,
    OutgoingMessage,
)
from skydure.messages.outgoing import IS_WAITING, publish_message_change
from skydure.messages.rendering import MAX_SMS_BYTES, count_bytes
from skydure.messages.sending_rules import (
    HAS_EARLIER_QUEUED_MESSAGE,
    MAX_QUEUE_AGE,
    get_next_window_time,
    get_sender_number,
    is_message_outdated,
    render_message,
)
from skydure.parcels.models import Parcel
from skydure.projects.models import Project
from skydure.teams.models import Team


@dataclass(frozen=True)
class Sender:
    """A team that has a sender number, and its projects that have queued messages."""

    team: Team
    number: str
    projects: list[Project] = field(default_factory=list)


def list_senders(session: Session) -> list[Sender]:
    # Reads one index entry per project, however long its backlog is.
    first_queued_id = (
        select(OutgoingMessage.id)
        .with_hint(OutgoingMessage, f"FORCE INDEX ({STATE_INDEX})")
        .filter_by(state=MessageState.QUEUED, project_id=Project.id)
        .limit(1)
        .scalar_subquery()
    )
    rows = session.execute(select(Project, Team).join(Team).where(first_queued_id.is_not(None)))
    senders: dict[int, Sender] = {}
    for project, team in rows:
        if number := get_sender_number(team):
            senders.setdefault(team.id, Sender(team, number)).projects.append(project)
    return list(senders.values())


def lock_due_message(session: Session, project: Project) -> OutgoingMessage | None:
    now = get_current_time()
    if get_next_window_time(now) > now:
        return None
    is_due = (
        IS_WAITING,
        OutgoingMessage.send_after <= now,
        OutgoingMessage.queued_at > now - MAX_QUEUE_AGE,
    )
    message_id = session.scalar(
        select(OutgoingMessage.id)
        .with_hint(OutgoingMessage, f"FORCE INDEX ({DUE_INDEX})")
        .where(OutgoingMessage.project_id == project.id, *is_due, ~HAS_EARLIER_QUEUED_MESSAGE)
        .order_by(OutgoingMessage.send_after, OutgoingMessage.id)
        .limit(1)
    )
    if message_id is None:
        return None
    # A locked row is being cancelled or corrected, and other teams must not wait for that.
    return session.scalar(
        select(OutgoingMessage)
        .where(OutgoingMessage.id == message_id, *is_due)
        .with_for_update(skip_locked=True)
    )


def start_attempt(
    session: Session, *, message: OutgoingMessage, project: Project, sender: Sender
) -> Submission | None:
    """Addresses the message to the parcel's current owner, or ends it and returns None."""
    parcel = session.get_one(Parcel, message.parcel_id)
    body = render_message(message, parcel, sender.team)
    byte_count = count_bytes(body)
    if is_message_outdated(session, message):
        message.state = MessageState.CANCELLED
    elif parcel.owner_phone is None:
        message.fail(FailureReason.INVALID_NUMBER)
    elif not body.strip() or byte_count > MAX_BODY_BYTES:
        message.fail(FailureReason.INVALID_LENGTH)
    else:
        message.attempts += 1
        message.submitted_at = get_current_time()
        message.to_phone = parcel.owner_phone
        message.owner_name = parcel.owner_name
        message.body = body
        return Submission(
            sender_number=sender.number,
            to_phone=parcel.owner_phone,
            body=body,
            is_long=byte_count > MAX_SMS_BYTES,
        )
    publish_message_change(session, project)
    return None

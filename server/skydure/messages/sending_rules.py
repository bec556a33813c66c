"""When a message may be sent and what it says. The gateway and the Outbox share these rules."""

from datetime import datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, aliased

from skydure.clock import SEOUL
from skydure.messages.models import PARCEL_INDEX, MessageState, OutgoingMessage
from skydure.messages.rendering import render_template
from skydure.messages.settings import get_message_settings
from skydure.parcels.models import Parcel
from skydure.teams.models import Team

MAX_QUEUE_AGE = timedelta(hours=48)

OtherMessage = aliased(OutgoingMessage)
SAME_PARCEL_MESSAGES = (
    select(OtherMessage.id)
    .with_hint(OtherMessage, f"FORCE INDEX ({PARCEL_INDEX})")
    .where(OtherMessage.parcel_id == OutgoingMessage.parcel_id)
)

# Requires a join of the message with its parcel. After a later message has gone, an earlier one
# would tell the owner that the work went backward.
IS_OUTDATED = or_(
    OutgoingMessage.withdrawn,
    Parcel.removed,
    SAME_PARCEL_MESSAGES.where(
        OtherMessage.id > OutgoingMessage.id,
        OtherMessage.state.in_([MessageState.SENT, MessageState.DELIVERED]),
    ).exists(),
)
HAS_EARLIER_QUEUED_MESSAGE = SAME_PARCEL_MESSAGES.where(
    OtherMessage.id < OutgoingMessage.id, OtherMessage.state == MessageState.QUEUED
).exists()


def is_message_outdated(session: Session, message: OutgoingMessage) -> bool:
    is_joined = (OutgoingMessage.id == message.id, Parcel.id == OutgoingMessage.parcel_id)
    return session.scalar(select(Parcel.id).where(*is_joined, IS_OUTDATED)) is not None


def get_next_window_time(time: datetime) -> datetime:
    """Returns time if it is inside the send window, and otherwise the window's next start."""
    settings = get_message_settings()
    local_time = time.astimezone(SEOUL)
    if settings.send_window_start_hour <= local_time.hour < settings.send_window_end_hour:
        return time
    start = local_time.replace(
        hour=settings.send_window_start_hour, minute=0, second=0, microsecond=0
    )
    return start if start > local_time else start + timedelta(days=1)


def get_sender_number(team: Team) -> str | None:
    return team.sender_number or get_message_settings().default_sender_number


def render_message(message: OutgoingMessage, parcel: Parcel, team: Team) -> str:
    return render_template(
        message.template_body,
        owner=parcel.owner_name,
        parcel=parcel.display_label,
        status=message.status,
        date=message.occurred_at,
        team=team.name,
    )

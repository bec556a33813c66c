"""Builds the Outbox's pages and counts."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.clock import get_current_time
from skydure.messages.heartbeat import is_gateway_reachable
from skydure.messages.models import (
    MessageState,
    OutgoingMessage,
)
from skydure.messages.outbox_filter import select_message_ids
from skydure.messages.schemas import (
    MessageResponse,
    OutboxCounts,
    OutboxFilter,
    OutboxPage,
    OutboxQuery,
    ParcelOwner,
    WaitReason,
)
from skydure.messages.sending_rules import (
    IS_OUTDATED,
    get_next_window_time,
    get_sender_number,
    render_message,
)
from skydure.messages.settings import get_message_settings
from skydure.parcels.models import Parcel
from skydure.parcels.phones import mask_phone
from skydure.teams.models import Team

PAGE_SIZE = 30


def count_messages(session: Session, *, caller: Caller, query: OutboxFilter) -> OutboxCounts:
    # Listing the states turns the count into one index range per state.
    message_ids = select_message_ids(session, caller, query, states=list(MessageState))
    rows = session.execute(
        message_ids.with_only_columns(OutgoingMessage.state, func.count()).group_by(
            OutgoingMessage.state
        )
    )
    return OutboxCounts(**dict.fromkeys(MessageState, 0) | dict(rows.all()))


def list_messages(session: Session, *, caller: Caller, query: OutboxQuery) -> OutboxPage:
    statement = select_message_ids(
        session, caller, query, states=[query.state] if query.state else []
    )
    if query.cursor is not None:
        statement = statement.where(OutgoingMessage.id < query.cursor)
    ids = session.scalars(statement.order_by(OutgoingMessage.id.desc()).limit(PAGE_SIZE + 1)).all()
    page_ids = ids[:PAGE_SIZE]
    return OutboxPage(
        messages=load_message_responses(session, team_id=caller.team_id, message_ids=page_ids),
        next_cursor=page_ids[-1] if len(ids) > PAGE_SIZE else None,
    )


def load_message_responses(
    session: Session, *, team_id: int, message_ids: Sequence[int]
) -> list[MessageResponse]:
    team = session.get_one(Team, team_id)
    is_reachable = is_gateway_reachable(session)
    rows = session.execute(
        select(OutgoingMessage, Parcel, IS_OUTDATED)
        .join(Parcel, Parcel.id == OutgoingMessage.parcel_id)
        .where(OutgoingMessage.id.in_(message_ids))
        .order_by(OutgoingMessage.id.desc())
    )
    return [
        build_message_response(
            message, parcel, team, is_outdated=is_outdated, is_reachable=is_reachable
        )
        for message, parcel, is_outdated in rows
    ]


def build_parcel_owner(parcel: Parcel) -> ParcelOwner:
    return ParcelOwner(
        display_label=parcel.display_label,
        owner_name=parcel.owner_name,
        owner_phone_masked=mask_phone(parcel.owner_phone),
    )


def explain_wait(
    message: OutgoingMessage, team: Team, *, is_reachable: bool
) -> tuple[WaitReason | None, datetime | None]:
    """Returns why the message is queued and, where that is known, when the wait ends."""
    if message.state is not MessageState.QUEUED:
        return None, None
    if message.submitted_at is not None:
        return WaitReason.SENDING, None
    if get_sender_number(team) is None:
        return WaitReason.NO_SENDER_NUMBER, None
    now = get_current_time()
    due_time = max(message.send_after, now)
    if (window_time := get_next_window_time(due_time)) > due_time:
        return WaitReason.OUTSIDE_WINDOW, window_time
    if not is_reachable:
        return WaitReason.GATEWAY_UNREACHABLE, None
    if due_time == now:
        return WaitReason.SENDING, None
    is_first_delay = message.send_after <= message.queued_at + get_message_settings().send_delay
    return WaitReason.SEND_DELAY if is_first_delay else WaitReason.RETRY_DELAY, due_time


def build_message_response(
    message: OutgoingMessage, parcel: Parcel, team: Team, *, is_outdated: bool, is_reachable: bool
) -> MessageResponse:
    wait_reason, send_at = explain_wait(message, team, is_reachable=is_reachable)
    return MessageResponse(
        id=message.id,
        parcel_id=parcel.id,
        event_id=message.event_id,
        status=message.status,
        owner_name=parcel.owner_name if message.owner_name is None else message.owner_name,
        to_masked=mask_phone(message.to_phone or parcel.owner_phone),
        body=message.body or render_message(message, parcel, team),
        state=message.state,
        error=message.error,
        attempts=message.attempts,
        created_at=message.created_at,
        submitted_at=message.submitted_at,
        wait_reason=wait_reason,
        send_at=send_at,
        is_outdated=is_outdated,
        parcel=build_parcel_owner(parcel),
    )

"""The pure rules for status changes and undo. test-vectors/status.json holds the app to them."""

from collections.abc import Sequence
from datetime import timedelta

from skydure.auth.permissions import Caller
from skydure.parcels.history import Event, find_deciding_event, is_overriding
from skydure.parcels.status import ParcelStatus
from skydure.sync.outcomes import APPLIED, ItemReason, ItemResult, Outcome, build_rejection
from skydure.sync.schemas import StatusChangePayload, UndoItem
from skydure.teams.models import Role

UNDO_WINDOW = timedelta(minutes=10)


def is_allowed_transition(
    change: StatusChangePayload, *, role: Role, status: ParcelStatus, history: Sequence[Event]
) -> bool:
    if role is Role.ADMIN:
        return change.to_status is not change.from_status
    # Undone and superseded events count: an offline phone may have shown their status.
    past_statuses = {ParcelStatus.RECEIVED, status, *(event.to_status for event in history)}
    is_next_status = change.to_status.rank == change.from_status.rank + 1
    return is_next_status and change.from_status in past_statuses


def resolve_conflict(event: Event, *, status: ParcelStatus, history: Sequence[Event]) -> Outcome:
    if event.from_status is status or event.to_status.rank > status.rank:
        return APPLIED
    if event.to_status is not status:
        return Outcome(ItemResult.SUPERSEDED, ItemReason.HIGHER_STATUS)
    deciding_event = find_deciding_event(history)
    # An equal backward change is always applied, so that it stands if the other one is undone.
    if event.is_backward or deciding_event is None or is_overriding(event, deciding_event):
        return APPLIED
    return Outcome(ItemResult.SUPERSEDED, ItemReason.LATER_CHANGE)


def find_undo_target(
    item: UndoItem, *, caller: Caller, history: Sequence[Event]
) -> Event | Outcome:
    """Returns the event that item undoes, or the rejection."""
    own_events = [
        event
        for event in history
        if event.member_id == caller.member_id and event.from_status and not event.undone
    ]
    if all(event.id != item.payload.event_id for event in own_events):
        return build_rejection(ItemReason.EVENT_NOT_FOUND)
    latest_event = own_events[-1]
    if latest_event.id != item.payload.event_id:
        return build_rejection(ItemReason.NOT_LATEST_EVENT)
    # abs() tolerates a clock that was corrected backward between the two taps.
    if abs(item.created_at - latest_event.at) > UNDO_WINDOW:
        return build_rejection(ItemReason.UNDO_EXPIRED)
    return latest_event


def find_retracted_event(undone_event: Event, history: Sequence[Event]) -> Event | None:
    """Returns the event whose message must stop now that undone_event is undone.

    Equal changes share the message of the first, which stands until all of them are undone.
    """
    if undone_event.is_backward:
        return None
    equal_events = [event for event in history if event.to_status is undone_event.to_status]
    for index in reversed(range(equal_events.index(undone_event) + 1)):
        if equal_events[index].notifies:
            is_retracted = all(event.undone for event in equal_events[index:])
            return equal_events[index] if is_retracted else None
    return None

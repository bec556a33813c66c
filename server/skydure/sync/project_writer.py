"""Applies queue items to the parcels of one locked project."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property

from sqlalchemy import update
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.messages.outgoing import cancel_event_message, cancel_messages_above
from skydure.parcels.device_time import get_plausible_time
from skydure.parcels.events import record_events
from skydure.parcels.history import Event, find_deciding_event
from skydure.parcels.models import Parcel, StatusEvent
from skydure.parcels.status import ParcelStatus
from skydure.projects.access import increment_revision
from skydure.projects.models import Project
from skydure.sync import rules
from skydure.sync.outcomes import APPLIED, ItemReason, ItemResult, Outcome, build_rejection
from skydure.sync.schemas import NoteItem, QueueItem, StatusChangeItem, UndoItem


@dataclass
class ProjectWriter:
    """Buffers new events, so that a batch inserts them and their messages at once."""

    session: Session
    caller: Caller
    project: Project
    histories: defaultdict[int, list[Event]]
    synced_at: datetime
    new_events: list[Event] = field(default_factory=list)

    @cached_property
    def revision(self) -> int:
        return increment_revision(self.session, self.project)

    def apply_item(self, item: QueueItem, parcel: Parcel) -> Outcome:
        match item:
            case StatusChangeItem():
                return self.apply_status_change(item, parcel)
            case UndoItem():
                return self.apply_undo(item, parcel)
            case NoteItem():
                return self.apply_note(item, parcel)

    def apply_status_change(self, item: StatusChangeItem, parcel: Parcel) -> Outcome:
        history = self.histories[parcel.id]
        if any(event.id == item.id for event in history):
            return build_rejection(ItemReason.DUPLICATE_ID)
        if not rules.is_allowed_transition(
            item.payload, role=self.caller.role, status=parcel.status, history=history
        ):
            return build_rejection(ItemReason.INVALID_TRANSITION)
        event = Event(
            id=item.id,
            parcel_id=parcel.id,
            from_status=item.payload.from_status,
            to_status=item.payload.to_status,
            member_id=self.caller.member_id,
            at=item.created_at,
            synced_at=self.synced_at,
        )
        outcome = rules.resolve_conflict(event, status=parcel.status, history=history)
        event.applied = outcome.result is ItemResult.APPLIED
        event.notifies = event.to_status.rank > parcel.status.rank and not event.is_backward
        history.append(event)
        self.new_events.append(event)
        if event.applied:
            self.recompute_status(parcel)
        self.mark_changed(parcel)
        return outcome

    def apply_undo(self, item: UndoItem, parcel: Parcel) -> Outcome:
        history = self.histories[parcel.id]
        event = rules.find_undo_target(item, caller=self.caller, history=history)
        if isinstance(event, Outcome):
            return event
        self.flush_events()
        event.undone = True
        self.session.connection().execute(
            update(StatusEvent).filter_by(parcel_id=parcel.id, id=event.id).values(undone=True)
        )
        retracted_event = rules.find_retracted_event(event, history)
        is_already_sent = retracted_event is not None and cancel_event_message(
            self.session, project=self.project, parcel_id=parcel.id, event_id=retracted_event.id
        )
        self.recompute_status(parcel)
        self.mark_changed(parcel)
        return Outcome(ItemResult.APPLIED, message_already_sent=is_already_sent)

    def apply_note(self, item: NoteItem, parcel: Parcel) -> Outcome:
        written_at = get_plausible_time(item.created_at, synced_at=self.synced_at)
        if parcel.note_at is not None and written_at < parcel.note_at:
            return Outcome(ItemResult.SUPERSEDED, ItemReason.LATER_NOTE)
        parcel.note = item.payload.note
        # A stored time in the future would beat the same phone's next note, which may be too far
        # ahead to be plausible and so counts as written at its sync.
        parcel.note_at = min(written_at, self.synced_at)
        self.mark_changed(parcel)
        return APPLIED

    def recompute_status(self, parcel: Parcel) -> None:
        event = find_deciding_event(self.histories[parcel.id])
        previous_status = parcel.status
        parcel.status = event.to_status if event else ParcelStatus.RECEIVED
        parcel.updated_at = event.occurred_at if event else self.synced_at
        parcel.updated_by = event.member_id if event else self.caller.member_id
        if parcel.status.rank < previous_status.rank:
            self.flush_events()
            cancel_messages_above(
                self.session, project=self.project, parcel_ids=[parcel.id], status=parcel.status
            )

    def mark_changed(self, parcel: Parcel) -> None:
        """Also restores a parcel that a re-upload removed while the member was offline."""
        parcel.removed = False
        parcel.version += 1
        parcel.revision = self.revision

    def flush_events(self) -> None:
        self.session.flush()
        record_events(self.session, project=self.project, events=self.new_events)
        self.new_events = []

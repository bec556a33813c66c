"""A parcel's status events, and the status that follows from them."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from skydure.parcels.device_time import get_plausible_time
from skydure.parcels.status import ParcelStatus


@dataclass(slots=True)
class Event:
    """A StatusEvent row without the ORM's cost. from_status is None for an import."""

    id: str
    parcel_id: int
    from_status: ParcelStatus | None
    to_status: ParcelStatus
    member_id: int
    at: datetime
    synced_at: datetime
    notifies: bool = True
    applied: bool = True
    undone: bool = False

    @property
    def is_backward(self) -> bool:
        return self.from_status is not None and self.to_status.rank < self.from_status.rank

    @property
    def occurred_at(self) -> datetime:
        return get_plausible_time(self.at, synced_at=self.synced_at)


def find_deciding_event(history: Iterable[Event]) -> Event | None:
    """Replays history in server order and returns the event that gives the parcel its status."""
    deciding_event = None
    for event in history:
        if not event.undone and (deciding_event is None or is_overriding(event, deciding_event)):
            deciding_event = event
    return deciding_event


def is_overriding(event: Event, earlier_event: Event) -> bool:
    if event.to_status is earlier_event.to_status:
        return event.occurred_at > earlier_event.occurred_at
    is_higher = event.to_status.rank > earlier_event.to_status.rank
    return is_higher or (event.is_backward and event.applied)

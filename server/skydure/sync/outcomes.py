from enum import StrEnum
from typing import NamedTuple


class ItemResult(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


class ItemReason(StrEnum):
    """The first three accompany `superseded`, and the others `rejected`."""

    HIGHER_STATUS = "higherStatus"
    LATER_CHANGE = "laterChange"
    LATER_NOTE = "laterNote"
    MALFORMED_ITEM = "malformedItem"
    PARCEL_NOT_FOUND = "parcelNotFound"
    NOT_ASSIGNED = "notAssigned"
    INVALID_TRANSITION = "invalidTransition"
    DUPLICATE_ID = "duplicateId"
    EVENT_NOT_FOUND = "eventNotFound"
    NOT_LATEST_EVENT = "notLatestEvent"
    UNDO_EXPIRED = "undoExpired"


class Outcome(NamedTuple):
    result: ItemResult
    reason: ItemReason | None = None
    message_already_sent: bool = False


APPLIED = Outcome(ItemResult.APPLIED)


def build_rejection(reason: ItemReason) -> Outcome:
    return Outcome(ItemResult.REJECTED, reason)

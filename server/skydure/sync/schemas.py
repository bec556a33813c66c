from typing import Annotated, Literal, NamedTuple

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from skydure.parcels.device_time import clamp_device_time
from skydure.parcels.models import MAX_EVENT_ID_LENGTH, MAX_NOTE_LENGTH
from skydure.parcels.schemas import EventId, ParcelResponse
from skydure.parcels.status import ParcelStatus
from skydure.schemas import Id, Schema
from skydure.sync.outcomes import ItemReason, ItemResult

MAX_BATCH_ITEM_COUNT = 500


class StatusChangePayload(Schema):
    parcel_id: Id
    from_status: ParcelStatus = Field(alias="from")
    to_status: ParcelStatus = Field(alias="to")


class UndoPayload(Schema):
    parcel_id: Id
    event_id: EventId


class NotePayload(Schema):
    parcel_id: Id
    note: str = Field(max_length=MAX_NOTE_LENGTH)


class BaseItem(Schema):
    id: EventId
    created_at: Annotated[AwareDatetime, AfterValidator(clamp_device_time)]


class StatusChangeItem(BaseItem):
    kind: Literal["statusChange"]
    payload: StatusChangePayload


class UndoItem(BaseItem):
    kind: Literal["undo"]
    payload: UndoPayload


class NoteItem(BaseItem):
    kind: Literal["note"]
    payload: NotePayload


QueueItem = StatusChangeItem | UndoItem | NoteItem


class MalformedItem(NamedTuple):
    id: str


def tolerate_malformed_item(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Returns a MalformedItem in place of an error, so that the rest of the batch still applies."""
    try:
        return validate(value)
    except ValidationError:
        item_id = value.get("id") if isinstance(value, dict) else None
        if isinstance(item_id, str) and item_id.isprintable():
            return MalformedItem(item_id[:MAX_EVENT_ID_LENGTH])
        return MalformedItem("")


SubmittedItem = Annotated[
    QueueItem, Field(discriminator="kind"), WrapValidator(tolerate_malformed_item)
]


class SyncResult(Schema):
    id: str = Field(description="Empty if the item had no readable id.")
    result: ItemResult
    reason: ItemReason | None
    message_already_sent: bool = Field(description="An undo came too late to stop its message.")
    parcel: ParcelResponse | None = Field(
        description="The parcel after the whole batch. Null outside the caller's scope."
    )

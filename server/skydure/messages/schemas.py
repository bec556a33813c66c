from datetime import datetime
from enum import StrEnum

from pydantic import Field

from skydure.messages.models import MAX_BODY_BYTES, FailureReason, MessageState
from skydure.parcels.models import MAX_ATTRIBUTE_LENGTH
from skydure.parcels.status import ParcelStatus
from skydure.schemas import Id, Schema

# Decomposed Hangul takes three code points for two bytes. The byte limit is checked after NFC.
MAX_TEMPLATE_INPUT_LENGTH = 4 * MAX_BODY_BYTES
MAX_PHONE_INPUT_LENGTH = 20
MAX_SEARCH_LENGTH = 100


class TemplateRequest(Schema):
    project_id: Id
    status: ParcelStatus
    body: str = Field(max_length=MAX_TEMPLATE_INPUT_LENGTH)
    enabled: bool


class TemplateResponse(Schema):
    status: ParcelStatus
    body: str
    enabled: bool
    default_body: str


class ParcelOwner(Schema):
    display_label: str
    owner_name: str
    owner_phone_masked: str | None


class TemplateContext(Schema):
    team_name: str
    sample_parcel: ParcelOwner | None
    has_sender_number: bool
    window_start_hour: int
    window_end_hour: int


class WaitReason(StrEnum):
    NO_SENDER_NUMBER = "noSenderNumber"
    OUTSIDE_WINDOW = "outsideWindow"
    GATEWAY_UNREACHABLE = "gatewayUnreachable"
    SEND_DELAY = "sendDelay"
    RETRY_DELAY = "retryDelay"
    SENDING = "sending"


class OutboxFilter(Schema):
    project_id: Id
    parcel_id: Id | None = None
    search: str = Field(default="", max_length=MAX_SEARCH_LENGTH)


class OutboxQuery(OutboxFilter):
    state: MessageState | None = None
    cursor: Id | None = None


class MessageResponse(Schema):
    id: Id
    parcel_id: Id
    event_id: str
    status: ParcelStatus
    owner_name: str = Field(description="As submitted, or the current owner's while unsent.")
    to_masked: str | None
    body: str
    state: MessageState
    error: FailureReason | None
    attempts: int
    created_at: datetime
    submitted_at: datetime | None
    wait_reason: WaitReason | None
    send_at: datetime | None = Field(description="When a queued message may go, at the earliest.")
    is_outdated: bool = Field(description="An outdated message cannot be resent.")
    parcel: ParcelOwner


class OutboxPage(Schema):
    messages: list[MessageResponse]
    next_cursor: Id | None


class OutboxCounts(Schema):
    queued: int
    sent: int
    delivered: int
    failed: int
    cancelled: int


class ResendRequest(Schema):
    attempts: int | None = Field(
        default=None, description="The value that the client saw. A repeated request then fails."
    )


class OwnerPhoneResend(ResendRequest):
    message_id: Id


class OwnerPhoneRequest(Schema):
    phone: str = Field(max_length=MAX_PHONE_INPUT_LENGTH)
    owner_name: str | None = Field(
        default=None,
        max_length=MAX_ATTRIBUTE_LENGTH,
        description="The owner that the client saw. The request fails if the owner has changed.",
    )
    resend: OwnerPhoneResend | None = None


class OwnerPhoneResponse(ParcelOwner):
    is_resent: bool

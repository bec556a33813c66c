from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, CreatedAt
from skydure.parcels.models import MAX_ATTRIBUTE_LENGTH, MAX_EVENT_ID_LENGTH, PHONE_LENGTH
from skydure.parcels.status import ParcelStatus

MAX_BODY_BYTES = 2000
MAX_PROVIDER_ID_LENGTH = 64

# Queries name their index: a bulk change or a drained backlog leaves MySQL's statistics far off,
# and it then scans a whole project for one row.
PARCEL_INDEX = "uq_outgoing_messages_parcel_id_status_event_id"
PROJECT_INDEX = "ix_outgoing_messages_project_id"
STATE_INDEX = "ix_outgoing_messages_state_project_id"
DUE_INDEX = "ix_outgoing_messages_state_project_id_send_after"


class MessageState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    CANCELLED = "cancelled"


class FailureReason(StrEnum):
    INVALID_NUMBER = "invalid number"
    INVALID_LENGTH = "invalid length"
    EXPIRED = "expired"
    REJECTED = "rejected"
    UNDELIVERED = "undelivered"
    DELIVERY_UNKNOWN = "delivery unknown"


class MessageTemplate(Base):
    __tablename__ = "message_templates"
    __table_args__ = TABLE_OPTIONS

    project_id: Mapped[int] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[ParcelStatus] = mapped_column(primary_key=True)
    body: Mapped[str] = mapped_column(String(MAX_BODY_BYTES))
    enabled: Mapped[bool]


class OutgoingMessage(Base):
    """to_phone, owner_name and body are null until a submit, and then record what was submitted.

    An unsent message therefore cannot hold a previous owner's name or number.
    """

    __tablename__ = "outgoing_messages"
    __table_args__ = (
        UniqueConstraint("parcel_id", "status", "event_id", name=PARCEL_INDEX),
        Index(PROJECT_INDEX, "project_id"),
        # state comes first so that the foreign key cannot use these indexes. If it did, each
        # state change by the gateway would wait for the project's lock.
        Index(STATE_INDEX, "state", "project_id"),
        Index(DUE_INDEX, "state", "project_id", "send_after"),
        Index(None, "provider_id"),
        TABLE_OPTIONS,
    )

    # Within a parcel, the id order is the event order.
    id: Mapped[int] = mapped_column(primary_key=True)
    project_id: Mapped[int] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    parcel_id: Mapped[int]
    event_id: Mapped[str] = mapped_column(String(MAX_EVENT_ID_LENGTH))
    status: Mapped[ParcelStatus]
    occurred_at: Mapped[datetime]
    # A copy, because a later edit of the template can describe a different spray day.
    template_body: Mapped[str] = mapped_column(String(MAX_BODY_BYTES))
    state: Mapped[MessageState]
    error: Mapped[FailureReason | None]
    # The event was undone, the parcel's status fell below status, or the parcel was removed.
    withdrawn: Mapped[bool] = mapped_column(server_default="0")
    created_at: Mapped[CreatedAt]
    queued_at: Mapped[datetime]
    send_after: Mapped[datetime]
    attempts: Mapped[int] = mapped_column(server_default="0")
    # Committed before the write to the gateway. A queued message that has it is in flight.
    submitted_at: Mapped[datetime | None]
    to_phone: Mapped[str | None] = mapped_column(String(PHONE_LENGTH))
    owner_name: Mapped[str | None] = mapped_column(String(MAX_ATTRIBUTE_LENGTH))
    body: Mapped[str | None] = mapped_column(String(MAX_BODY_BYTES))
    provider_id: Mapped[str | None] = mapped_column(String(MAX_PROVIDER_ID_LENGTH))

    def fail(self, reason: FailureReason) -> None:
        self.state = MessageState.FAILED
        self.error = reason

    def requeue(self, send_after: datetime) -> None:
        """Forgets the last submit, so that the next one reads the parcel's owner again."""
        self.state = MessageState.CANCELLED if self.withdrawn else MessageState.QUEUED
        self.send_after = send_after
        self.error = self.submitted_at = self.provider_id = None
        self.to_phone = self.owner_name = self.body = None


class DeliveryReceipt(Base):
    """Has no foreign key, because a receipt can arrive before its provider_id is known."""

    __tablename__ = "delivery_receipts"
    __table_args__ = (Index(None, "provider_id"), Index(None, "received_at"), TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(primary_key=True)
    provider_id: Mapped[str] = mapped_column(String(MAX_PROVIDER_ID_LENGTH))
    state: Mapped[MessageState]
    received_at: Mapped[CreatedAt]


class GatewayHeartbeat(Base):
    """One row, which the gateway worker refreshes while it is connected to the provider."""

    __tablename__ = "gateway_heartbeats"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    seen_at: Mapped[datetime]

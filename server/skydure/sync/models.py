from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base
from skydure.parcels.models import MAX_EVENT_ID_LENGTH
from skydure.sync.outcomes import ItemReason, ItemResult


class ProcessedItem(Base):
    """The first outcome of a queue item, which every replay returns."""

    __tablename__ = "processed_items"
    __table_args__ = TABLE_OPTIONS

    member_id: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(String(MAX_EVENT_ID_LENGTH), primary_key=True)
    # Part of the key, so that only transactions under the same project lock can insert equal keys.
    parcel_id: Mapped[int] = mapped_column(
        ForeignKey("parcels.id", ondelete="CASCADE"), primary_key=True
    )
    result: Mapped[ItemResult]
    reason: Mapped[ItemReason | None]
    message_already_sent: Mapped[bool]

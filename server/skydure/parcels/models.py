from datetime import datetime
from decimal import Decimal

from sqlalchemy import Double, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, CreatedAt
from skydure.parcels.status import ParcelStatus

MAX_PARCEL_NO_LENGTH = 100
MAX_ATTRIBUTE_LENGTH = 255
MAX_NOTE_LENGTH = 1000
# +8210 and eight digits.
PHONE_LENGTH = 13
MAX_EVENT_ID_LENGTH = 64
REVISION_INDEX_NAME = "ix_parcels_revision"
SOURCE_CRS = "EPSG:5174"


class Parcel(Base):
    """Only project_id is a foreign key, since each one adds an index to a 20,000-row insert."""

    __tablename__ = "parcels"
    __table_args__ = (
        UniqueConstraint("project_id", "parcel_no"),
        Index(REVISION_INDEX_NAME, "project_id", "revision"),
        # Covers the totals query of the project list and the dashboard, and an operator's scope.
        Index(
            "ix_parcels_totals",
            *("project_id", "removed", "assignee_id", "assigned_team_id", "status", "area_m2"),
        ),
        TABLE_OPTIONS,
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    project_id: Mapped[int] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    team_id: Mapped[int]
    parcel_no: Mapped[str] = mapped_column(String(MAX_PARCEL_NO_LENGTH))
    display_label: Mapped[str] = mapped_column(String(MAX_ATTRIBUTE_LENGTH))
    crop: Mapped[str | None] = mapped_column(String(MAX_ATTRIBUTE_LENGTH))
    owner_name: Mapped[str] = mapped_column(String(MAX_ATTRIBUTE_LENGTH))
    owner_phone: Mapped[str | None] = mapped_column(String(PHONE_LENGTH))
    # The last number that a file gave. It differs from owner_phone after an admin's correction.
    imported_phone: Mapped[str | None] = mapped_column(String(PHONE_LENGTH))
    area_m2: Mapped[Decimal]
    # GeoJSON text in WGS84. It passes through to clients without being parsed.
    geometry: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    centroid_lat: Mapped[float] = mapped_column(Double)
    centroid_lng: Mapped[float] = mapped_column(Double)
    status: Mapped[ParcelStatus] = mapped_column(server_default=ParcelStatus.RECEIVED)
    assignee_id: Mapped[int | None]
    assigned_team_id: Mapped[int | None]
    note: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH), server_default="")
    note_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
    updated_by: Mapped[int]
    version: Mapped[int] = mapped_column(server_default="1")
    revision: Mapped[int]
    removed: Mapped[bool] = mapped_column(server_default="0")


class StatusEvent(Base):
    __tablename__ = "status_events"
    __table_args__ = (UniqueConstraint("parcel_id", "id"), TABLE_OPTIONS)

    # The order in which the server received the events.
    sequence: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(String(MAX_EVENT_ID_LENGTH))
    parcel_id: Mapped[int] = mapped_column(ForeignKey("parcels.id", ondelete="CASCADE"))
    project_id: Mapped[int]
    from_status: Mapped[ParcelStatus | None]
    to_status: Mapped[ParcelStatus]
    member_id: Mapped[int]
    # The device's time, which can be wrong.
    at: Mapped[datetime]
    synced_at: Mapped[CreatedAt]
    # The same as at, or as synced_at if at is implausible.
    occurred_at: Mapped[datetime]
    # True when the event raised the status, and so has a message if the template was enabled.
    notifies: Mapped[bool] = mapped_column(server_default="1")
    # False when the event lost a conflict.
    applied: Mapped[bool] = mapped_column(server_default="1")
    undone: Mapped[bool] = mapped_column(server_default="0")


class FormerAssignment(Base):
    """Authorises an offline change after a reassignment, and tells a delta whom to notify."""

    __tablename__ = "former_assignments"
    __table_args__ = TABLE_OPTIONS

    parcel_id: Mapped[int] = mapped_column(
        ForeignKey("parcels.id", ondelete="CASCADE"), primary_key=True
    )
    # The assignee, or the work team if there was none. Both ids are random and do not collide.
    holder_id: Mapped[int] = mapped_column(primary_key=True)
    # The project's revision at which the assignment last ended.
    revision: Mapped[int]

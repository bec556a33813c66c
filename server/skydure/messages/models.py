from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base
from skydure.parcels.status import ParcelStatus


class MessageTemplate(Base):
    __tablename__ = "message_templates"
    __table_args__ = TABLE_OPTIONS

    project_id: Mapped[int] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[ParcelStatus] = mapped_column(primary_key=True)
    body: Mapped[str] = mapped_column(String(2000))
    enabled: Mapped[bool]

from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, CreatedAt, RandomId

MAX_EMAIL_LENGTH = 254


class MailState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class OutgoingMail(Base):
    __tablename__ = "outgoing_mails"
    __table_args__ = (Index(None, "state", "next_attempt_at"), TABLE_OPTIONS)

    id: Mapped[RandomId]
    recipient: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), index=True)
    subject: Mapped[str] = mapped_column(String(255))
    # Contains a code, so it is erased when the mail leaves the queued state.
    body: Mapped[str] = mapped_column(Text)
    state: Mapped[MailState] = mapped_column(default=MailState.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime] = mapped_column(index=True)

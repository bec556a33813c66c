from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, RandomId
from skydure.mail.models import MAX_EMAIL_LENGTH

DIGEST_LENGTH = 64


class RefreshTokenChain(Base):
    """One sign-in. It accepts two tokens: the one last used, and that token's successor."""

    __tablename__ = "refresh_token_chains"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[RandomId]
    member_id: Mapped[int] = mapped_column(ForeignKey("members.id"))
    token_version: Mapped[int]
    used_token_hash: Mapped[str | None] = mapped_column(String(DIGEST_LENGTH))
    unused_token_hash: Mapped[str] = mapped_column(String(DIGEST_LENGTH))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class MailedCode:
    """The columns of a row that a mailed code redeems."""

    code_hash: Mapped[str] = mapped_column(String(DIGEST_LENGTH))
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordReset(MailedCode, Base):
    __tablename__ = "password_resets"
    __table_args__ = TABLE_OPTIONS

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)

from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from skydure.auth.models import MailedCode
from skydure.columns import TABLE_OPTIONS, Base, CreatedAt, RandomId
from skydure.mail.models import MAX_EMAIL_LENGTH, OutgoingMail
from skydure.schemas import MAX_NAME_LENGTH


class Role(StrEnum):
    ADMIN = "admin"
    OPERATOR = "operator"
    COLLABORATOR = "collaborator"


class Team(Base):
    __tablename__ = "teams"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[RandomId]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    sender_number: Mapped[str | None] = mapped_column(String(20))
    created_at: Mapped[CreatedAt]


class WorkTeam(Base):
    __tablename__ = "work_teams"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[RandomId]
    team_id: Mapped[int] = mapped_column(ForeignKey("teams.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    created_at: Mapped[CreatedAt]


class Member(Base):
    """An account. team_id and role are null until it joins a team."""

    __tablename__ = "members"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[RandomId]
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    display_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    password_hash: Mapped[str | None] = mapped_column(String(128))
    # Tokens carry this value, so incrementing it revokes all of them.
    token_version: Mapped[int] = mapped_column(default=0)
    team_id: Mapped[int | None] = mapped_column(ForeignKey("teams.id"))
    role: Mapped[Role | None]
    work_team_id: Mapped[int | None] = mapped_column(ForeignKey("work_teams.id"))
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]


class FormerWorkTeamMembership(Base):
    """Lets an offline change apply after its operator was moved to another work team."""

    __tablename__ = "former_work_team_memberships"
    __table_args__ = TABLE_OPTIONS

    member_id: Mapped[int] = mapped_column(ForeignKey("members.id"), primary_key=True)
    # No foreign key: the row outlives its work team.
    work_team_id: Mapped[int] = mapped_column(primary_key=True)


class Invitation(MailedCode, Base):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("email", "team_id"), TABLE_OPTIONS)

    id: Mapped[RandomId]
    team_id: Mapped[int] = mapped_column(ForeignKey("teams.id"))
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    role: Mapped[Role]
    work_team_id: Mapped[int | None] = mapped_column(
        ForeignKey("work_teams.id", ondelete="SET NULL")
    )
    project_ids: Mapped[list[int]] = mapped_column(JSON)
    mail_id: Mapped[int | None] = mapped_column(
        ForeignKey("outgoing_mails.id", ondelete="SET NULL")
    )
    created_at: Mapped[CreatedAt]

    mail: Mapped[OutgoingMail | None] = relationship(
        cascade="all, delete-orphan", single_parent=True
    )

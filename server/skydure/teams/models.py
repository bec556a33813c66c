from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, CreatedAt, RandomId
from skydure.schemas import MAX_NAME_LENGTH

MAX_EMAIL_LENGTH = 254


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

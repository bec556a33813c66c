from datetime import date
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, CreatedAt, RandomId
from skydure.schemas import MAX_NAME_LENGTH

MAX_REQUEST_ID_LENGTH = 64


class ImportState(StrEnum):
    NONE = "none"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Project(Base):
    __tablename__ = "projects"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[RandomId]
    team_id: Mapped[int] = mapped_column(ForeignKey("teams.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    season: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    start_date: Mapped[date]
    end_date: Mapped[date]
    work_team_id: Mapped[int | None] = mapped_column(
        ForeignKey("work_teams.id", ondelete="SET NULL")
    )
    import_state: Mapped[ImportState] = mapped_column(default=ImportState.NONE)
    import_error: Mapped[str | None] = mapped_column(String(40))
    # Counts changes to the project's parcels. Delta cursors and cached totals depend on it.
    revision: Mapped[int] = mapped_column(default=0)
    # The idempotency key of the request that created the project.
    request_id: Mapped[str | None] = mapped_column(String(MAX_REQUEST_ID_LENGTH))
    created_by: Mapped[int] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[CreatedAt]


class ProjectCollaborator(Base):
    __tablename__ = "project_collaborators"
    __table_args__ = TABLE_OPTIONS

    project_id: Mapped[int] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(ForeignKey("members.id"), primary_key=True)

from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from skydure.columns import TABLE_OPTIONS, Base, CreatedAt, RandomId

MAX_FILE_NAME_LENGTH = 255


class JobState(StrEnum):
    PROCESSING = "processing"
    NEEDS_MAPPING = "needsMapping"
    PREVIEW_READY = "previewReady"
    CONFIRMED = "confirmed"
    SUPERSEDED = "superseded"
    FAILED = "failed"


class JobStep(StrEnum):
    PREVIEW = "preview"
    CONFIRM = "confirm"


UNFINISHED_STATES = (JobState.PROCESSING, JobState.NEEDS_MAPPING, JobState.PREVIEW_READY)


class ImportJob(Base):
    """Its id is also the reference to its files. Its state changes under the project's lock."""

    __tablename__ = "import_jobs"
    __table_args__ = (
        Index(None, "project_id", "created_at"),
        Index(None, "state", "queued_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[RandomId]
    project_id: Mapped[int] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    team_id: Mapped[int]
    file_name: Mapped[str] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    state: Mapped[JobState]
    step: Mapped[JobStep]
    # The member who requested the step.
    member_id: Mapped[int]
    queued_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    remove_missing: Mapped[bool] = mapped_column(default=False)
    column_map: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # An ImportReport.
    report: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    created_at: Mapped[CreatedAt]

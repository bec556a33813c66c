from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator

from skydure.dashboard.schemas import Progress
from skydure.parcels.status import ParcelStatus
from skydure.projects.models import MAX_REQUEST_ID_LENGTH, ImportState
from skydure.schemas import Id, Name, Schema

SprayDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]


class ProjectRequest(Schema):
    name: Name
    season: Name
    start_date: SprayDate
    end_date: SprayDate
    work_team_id: Id | None = None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"endDate={self.end_date} is before startDate={self.start_date}")
        return self


class ProjectCreationRequest(ProjectRequest):
    request_id: str | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_REQUEST_ID_LENGTH,
        description="The idempotency key. A repeated request updates the first one's project.",
    )


class ProjectResponse(Progress):
    id: Id
    team_id: Id
    name: str
    season: str
    start_date: date
    end_date: date
    work_team_id: Id | None
    import_state: ImportState
    import_error: str | None
    created_by: Id
    revision: int
    unassigned_count: int
    message_statuses: list[ParcelStatus] = Field(description="Statuses with an enabled template.")


class ProjectDeletionSummary(Schema):
    parcel_count: int
    event_count: int
    message_count: int
    queued_message_count: int

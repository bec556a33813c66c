from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from skydure.dashboard.schemas import Total
from skydure.parcels.models import MAX_EVENT_ID_LENGTH
from skydure.parcels.status import ParcelStatus
from skydure.schemas import AreaM2, Id, Schema

# Above the limit of one import, because a re-upload keeps the parcels that its file lacks.
MAX_SELECTED_PARCEL_COUNT = 60_000

EventId = Annotated[str, StringConstraints(max_length=MAX_EVENT_ID_LENGTH, pattern=r"^[!-~]+$")]
ParcelIds = Annotated[list[Id], Field(min_length=1, max_length=MAX_SELECTED_PARCEL_COUNT)]


class PolygonGeometry(Schema):
    type: Literal["Polygon"]
    coordinates: list[list[list[float]]]


class MultiPolygonGeometry(Schema):
    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]


class Centroid(Schema):
    lat: float
    lng: float


class StatusEventResponse(Schema):
    id: str
    from_status: ParcelStatus | None = Field(alias="from", description="Null for an import.")
    to_status: ParcelStatus = Field(alias="to")
    by: Id
    at: datetime = Field(description="The device's time.")
    applied: bool = Field(description="False when the event lost a conflict.")
    undone: bool


class ParcelResponse(Schema):
    id: Id
    project_id: Id
    team_id: Id
    parcel_no: str
    display_label: str
    crop: str | None
    owner_name: str
    owner_phone_masked: str | None = Field(default=None, description="Absent for collaborators.")
    area_m2: AreaM2
    geometry: PolygonGeometry | MultiPolygonGeometry
    source_crs: str
    centroid: Centroid
    status: ParcelStatus
    assignee: Id | None
    assigned_team: Id | None
    note: str = Field(default="", description="Absent for collaborators.")
    updated_at: datetime
    updated_by: Id
    version: int = Field(description="Increases with every change to the parcel or its history.")
    history: list[StatusEventResponse] = Field(description="In server order, oldest first.")


class ParcelDeltaResponse(Schema):
    parcels: list[ParcelResponse]
    removed_ids: list[Id] = Field(description="Removed, or no longer in the caller's scope.")
    cursor: str = Field(description="The `since` of the next request.")
    has_more: bool
    reset: bool = Field(description="`since` was unusable: this page starts a full download.")
    total_count: int | None = Field(description="Set on the first page of a full download.")


class Reassignment(Schema):
    """Names an assignee or a work team. With neither, it unassigns the parcels."""

    assignee: Id | None = None
    assigned_team: Id | None = None

    @model_validator(mode="after")
    def validate_single_target(self) -> Self:
        if self.assignee is not None and self.assigned_team is not None:
            raise ValueError("assignee and assignedTeam are mutually exclusive")
        return self


class AssignmentRequest(Reassignment):
    parcel_ids: ParcelIds


class BulkChangeResponse(Schema):
    changed_count: int
    skipped_count: int


class AssignmentCandidate(Schema):
    id: Id
    name: str
    load: Total = Field(description="The candidate's open parcels in this project.")


class MemberCandidate(AssignmentCandidate):
    work_team_id: Id | None


class AssignmentCandidatesResponse(Schema):
    members: list[MemberCandidate]
    work_teams: list[AssignmentCandidate]


class Direction(StrEnum):
    FORWARD = "forward"
    BACKWARD = "backward"


class StatusChangePreviewRequest(Schema):
    """Selects the parcels that reach `to` by moving in `direction`. The rest are skipped."""

    parcel_ids: ParcelIds
    to_status: ParcelStatus = Field(alias="to")
    direction: Direction = Direction.FORWARD


class StatusChangeRequest(StatusChangePreviewRequest):
    id: EventId = Field(description="The idempotency key, and the id of each parcel's event.")


class StatusChangePreview(BulkChangeResponse):
    message_count: int = Field(description="Messages to owners who have a valid number.")
    invalid_number_count: int = Field(description="Messages that will fail as `invalid number`.")

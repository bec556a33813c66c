from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from skydure.auth.schemas import Code, Email
from skydure.mail.models import MailState
from skydure.parcels.schemas import Reassignment
from skydure.schemas import Id, Name, Schema
from skydure.teams.models import Role

MAX_ID_COUNT = 500

IdList = Annotated[list[Id], Field(max_length=MAX_ID_COUNT, fail_fast=True)]


class TeamRequest(Schema):
    name: Name


class WorkTeamRequest(Schema):
    name: Name
    member_ids: IdList | None = Field(default=None, description="Null keeps the current members.")


class WorkTeamResponse(Schema):
    id: Id
    name: str


class DirectoryMember(Schema):
    uid: Id
    display_name: str


class DirectoryResponse(Schema):
    members: list[DirectoryMember]
    work_teams: list[WorkTeamResponse]


class AccessRequest(Schema):
    """A role with its scope: a collaborator's projects, or another role's work team."""

    role: Role
    work_team_id: Id | None = None
    project_ids: IdList = Field(default_factory=list)

    @model_validator(mode="after")
    def validate_scope(self) -> Self:
        if self.role is Role.COLLABORATOR and self.work_team_id is not None:
            raise ValueError("role=collaborator cannot have a workTeamId")
        if self.role is not Role.COLLABORATOR and self.project_ids:
            raise ValueError(f"role={self.role} cannot have projectIds")
        return self


class MemberResponse(Schema):
    uid: Id
    email: str
    display_name: str
    role: Role
    active: bool
    work_team_id: Id | None
    project_ids: list[Id]


class OpenParcelsResponse(Schema):
    parcel_count: int


class DeactivationRequest(Schema):
    reassignment: Reassignment | None = Field(
        default=None, description="Null leaves the open parcels with the member."
    )


class InvitationRequest(AccessRequest):
    email: Email


class InvitationResponse(Schema):
    id: Id
    email: str
    role: Role
    work_team_id: Id | None
    project_ids: list[Id]
    expires_at: datetime
    is_usable: bool = Field(description="False once the code is expired or out of attempts.")
    mail_state: MailState | None


class InvitationAcceptance(Schema):
    code: Code

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from skydure.imports.errors import ImportErrorCode
from skydure.imports.limits import MAX_KEY_COLUMN_COUNT
from skydure.imports.models import JobState, JobStep
from skydure.parcels.schemas import Centroid, MultiPolygonGeometry, PolygonGeometry
from skydure.schemas import AreaM2, Id, Schema

ColumnIndex = Annotated[int, Field(ge=0, le=2_047)]


class RejectReason(StrEnum):
    INVALID_PARCEL_NO = "invalidParcelNo"
    DUPLICATE_PARCEL_NO = "duplicateParcelNo"
    INVALID_GEOMETRY = "invalidGeometry"


class RejectDetail(StrEnum):
    EMPTY = "empty"
    TOO_LONG = "tooLong"
    LOST_DIGITS = "lostDigits"
    PHONE_NUMBER = "phoneNumber"
    DUPLICATE = "duplicate"
    NO_SHAPE = "noShape"
    ZERO_AREA = "zeroArea"
    TOO_MANY_VERTICES = "tooManyVertices"
    SELF_INTERSECTION = "selfIntersection"


class WarningReason(StrEnum):
    MISSING_PHONE = "missingPhone"
    INVALID_PHONE = "invalidPhone"
    STORED_PHONE_KEPT = "storedPhoneKept"
    PHONE_DROPPED = "phoneDropped"
    NEW_OWNER_SAME_PHONE = "newOwnerSamePhone"


class ChangedField(StrEnum):
    OWNER_NAME = "ownerName"
    OWNER_PHONE = "ownerPhone"
    CROP = "crop"
    ADDRESS = "address"
    GEOMETRY = "geometry"


class Column(Schema):
    index: int
    name: str
    samples: list[str]


class ColumnMap(Schema):
    parcel_no: list[ColumnIndex] = Field(
        max_length=MAX_KEY_COLUMN_COUNT, description="Empty only while the state is needsMapping."
    )
    owner_name: ColumnIndex | None = None
    owner_phone: ColumnIndex | None = None
    crop: ColumnIndex | None = None
    address: ColumnIndex | None = None

    def list_indexes(self) -> list[int]:
        indexes = (*self.parcel_no, self.owner_name, self.owner_phone, self.crop, self.address)
        return [index for index in indexes if index is not None]


class ColumnMapRequest(ColumnMap):
    parcel_no: list[ColumnIndex] = Field(min_length=1, max_length=MAX_KEY_COLUMN_COUNT)


class ConfirmRequest(Schema):
    remove_missing: bool = False
    column_map: ColumnMap | None = Field(
        default=None, description="The previewed mapping. The request fails if it has changed."
    )


class RejectedRow(Schema):
    row: int
    reason: RejectReason
    detail: RejectDetail
    label: str
    duplicate_of_row: int | None


class ImportDiff(Schema):
    added_count: int
    updated_count: int
    unchanged_count: int
    missing_count: int
    moved_count: int = Field(description="Updated parcels that moved more than 50 m.")
    removable_count: int = Field(description="Missing parcels that never left received.")
    added_with_phone_count: int


class ImportReport(Schema):
    """What the worker found. A confirmed job's diff describes what was applied."""

    error_code: ImportErrorCode | None = None
    error_subjects: list[str] = Field(
        default=[], description="The files, coordinate system or row that errorCode is about."
    )
    columns: list[Column] = Field(default=[])
    row_count: int = 0
    crs_assumed: bool = False
    parcels_ok: int = 0
    parcels_rejected: int = 0
    parcels_without_phone: int = 0
    area_m2: AreaM2 = Decimal(0)
    rejects: list[RejectedRow] = Field(default=[])
    diff: ImportDiff | None = None


class ImportJobResponse(ImportReport, json_schema_serialization_defaults_required=True):
    id: Id
    project_id: Id
    file_name: str
    state: JobState
    step: JobStep
    column_map: ColumnMap | None
    remove_missing: bool
    message_count: int = Field(description="Messages that confirming sends to owners.")
    created_at: datetime


class RowWarning(Schema):
    row: int
    label: str
    reason: WarningReason
    value: str = Field(description="The masked content of the phone cell.")


class UpdatedParcel(Schema):
    row: int
    label: str
    fields: list[ChangedField]
    moved_m: int | None = Field(description="Set when the parcel moved more than 50 m.")


class AddedParcel(Schema):
    row: int
    label: str


class MissingParcel(Schema):
    label: str
    removable: bool


class ImportDetails(Schema):
    warnings: list[RowWarning]
    added: list[AddedParcel] = Field(description="Empty for a project's first import.")
    updated: list[UpdatedParcel]
    missing: list[MissingParcel]


class ImportShape(Schema):
    row: int
    display_label: str
    centroid: Centroid
    geometry: PolygonGeometry | MultiPolygonGeometry

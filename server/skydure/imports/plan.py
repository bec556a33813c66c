"""Compares a file with the project's parcels. The preview reports the plan; confirm applies it."""

from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from pyproj import Geod
from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.imports.merge import ParcelValues, merge_parcel
from skydure.imports.rows import FileContent, FileParcel
from skydure.imports.schemas import ChangedField, ColumnMap, ImportDiff
from skydure.parcels.models import Parcel, StatusEvent
from skydure.parcels.status import ParcelStatus

MOVE_THRESHOLD_M = 50
WGS84 = Geod(ellps="WGS84")
COLUMNS_BY_FIELD = {
    ChangedField.OWNER_NAME: ("owner_name",),
    ChangedField.OWNER_PHONE: ("owner_phone",),
    ChangedField.CROP: ("crop",),
    ChangedField.ADDRESS: ("display_label",),
    ChangedField.GEOMETRY: ("geometry", "area_m2", "centroid_lat", "centroid_lng"),
}


class Outcome(Enum):
    ADDED = auto()
    UPDATED = auto()
    UNCHANGED = auto()


class StoredParcel(NamedTuple):
    id: int
    removed: bool
    is_received: bool
    values: ParcelValues


class PlannedParcel(NamedTuple):
    outcome: Outcome
    parcel: FileParcel
    stored: StoredParcel | None
    values: ParcelValues

    def list_changed_fields(self) -> list[ChangedField]:
        return list_changed_fields(self.stored.values, self.values) if self.stored else []

    def measure_move(self) -> int | None:
        """Returns the distance in metres if it exceeds MOVE_THRESHOLD_M."""
        if self.stored is None or self.outcome is not Outcome.UPDATED:
            return None
        old, new = self.stored.values, self.values
        *_, metres = WGS84.inv(
            old.centroid_lng, old.centroid_lat, new.centroid_lng, new.centroid_lat
        )
        return round(metres) if metres > MOVE_THRESHOLD_M else None


@dataclass(frozen=True)
class ImportPlan:
    parcels: list[PlannedParcel]
    missing: list[StoredParcel]
    removable_ids: set[int]
    is_first_import: bool

    def list_parcels(self, outcome: Outcome) -> list[PlannedParcel]:
        return [planned for planned in self.parcels if planned.outcome is outcome]

    def summarize_diff(self) -> ImportDiff:
        added, updated = self.list_parcels(Outcome.ADDED), self.list_parcels(Outcome.UPDATED)
        return ImportDiff(
            added_count=len(added),
            updated_count=len(updated),
            unchanged_count=len(self.parcels) - len(added) - len(updated),
            missing_count=len(self.missing),
            moved_count=sum(planned.measure_move() is not None for planned in updated),
            removable_count=len(self.removable_ids),
            added_with_phone_count=sum(bool(planned.values.owner_phone) for planned in added),
        )


def build_plan(
    session: Session, *, project_id: int, content: FileContent, column_map: ColumnMap
) -> ImportPlan:
    stored_parcels = load_stored_parcels(session, project_id)
    file_parcel_nos = {parcel.parcel_no for parcel in content.parcels}
    file_parcel_nos.update(content.rejected_parcel_nos)
    missing = [
        stored
        for parcel_no, stored in stored_parcels.items()
        if not stored.removed and parcel_no not in file_parcel_nos
    ]
    return ImportPlan(
        parcels=[
            plan_parcel(parcel, stored_parcels.get(parcel.parcel_no), column_map)
            for parcel in content.parcels
        ],
        missing=missing,
        removable_ids=find_removable_ids(session, missing),
        is_first_import=not stored_parcels,
    )


def load_stored_parcels(session: Session, project_id: int) -> dict[str, StoredParcel]:
    value_columns = [getattr(Parcel, name) for name in ParcelValues._fields]
    rows = session.connection().execute(
        select(Parcel.parcel_no, Parcel.id, Parcel.removed, Parcel.status, *value_columns).where(
            Parcel.project_id == project_id
        )
    )
    return {
        parcel_no: StoredParcel(
            parcel_id, removed, status is ParcelStatus.RECEIVED, ParcelValues(*values)
        )
        for parcel_no, parcel_id, removed, status, *values in rows
    }


def plan_parcel(
    parcel: FileParcel, stored: StoredParcel | None, column_map: ColumnMap
) -> PlannedParcel:
    values = merge_parcel(parcel, stored.values if stored else None, column_map)
    if stored is None or stored.removed:
        outcome = Outcome.ADDED
    elif values != stored.values and list_changed_fields(stored.values, values):
        outcome = Outcome.UPDATED
    else:
        outcome = Outcome.UNCHANGED
    return PlannedParcel(outcome, parcel, stored, values)


def list_changed_fields(old: ParcelValues, new: ParcelValues) -> list[ChangedField]:
    return [
        field
        for field, columns in COLUMNS_BY_FIELD.items()
        if any(getattr(old, column) != getattr(new, column) for column in columns)
    ]


def find_removable_ids(session: Session, missing: list[StoredParcel]) -> set[int]:
    """A parcel that was moved back to received has history, so it is not removable."""
    received_ids = {stored.id for stored in missing if stored.is_received}
    advanced_ids = session.scalars(
        select(StatusEvent.parcel_id).where(
            StatusEvent.parcel_id.in_(received_ids), StatusEvent.to_status != ParcelStatus.RECEIVED
        )
    )
    return received_ids - set(advanced_ids)

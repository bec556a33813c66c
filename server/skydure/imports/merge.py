"""The re-upload rules for one parcel. They decide who receives the parcel's messages."""

from decimal import Decimal
from typing import NamedTuple

from skydure.imports.rows import FileParcel
from skydure.imports.schemas import ColumnMap, WarningReason


class ParcelValues(NamedTuple):
    """The Parcel columns that an import writes."""

    display_label: str
    crop: str | None
    owner_name: str
    owner_phone: str | None
    imported_phone: str | None
    area_m2: Decimal
    geometry: str
    centroid_lat: float
    centroid_lng: float


def merge_parcel(
    parcel: FileParcel, stored: ParcelValues | None, column_map: ColumnMap
) -> ParcelValues:
    display_label, crop, owner_name = parcel.display_label, parcel.crop or None, parcel.owner_name
    owner_phone = imported_phone = parcel.phone
    if stored is not None:
        if column_map.address is None:
            display_label = stored.display_label
        if column_map.crop is None:
            crop = stored.crop
        if column_map.owner_name is None:
            owner_name = stored.owner_name
        # Comparing with imported_phone lets an admin's correction stand until the file changes.
        has_new_phone = parcel.phone not in (None, stored.imported_phone)
        if is_same_owner(owner_name, stored.owner_name) and not has_new_phone:
            owner_phone, imported_phone = stored.owner_phone, stored.imported_phone
    return ParcelValues(
        display_label,
        crop,
        owner_name,
        owner_phone,
        imported_phone,
        Decimal(parcel.area_m2),
        parcel.geometry,
        parcel.centroid_lat,
        parcel.centroid_lng,
    )


def is_same_owner(name: str, other_name: str) -> bool:
    """Two-syllable names are often typed with a space, to align them in a column."""
    return name.replace(" ", "") == other_name.replace(" ", "")


def find_warning(
    parcel: FileParcel, stored: ParcelValues | None, merged: ParcelValues, column_map: ColumnMap
) -> WarningReason | None:
    if stored and stored.owner_phone and not is_same_owner(merged.owner_name, stored.owner_name):
        if merged.owner_phone is None:
            return WarningReason.PHONE_DROPPED
        if stored.owner_name and merged.owner_phone in (stored.owner_phone, stored.imported_phone):
            return WarningReason.NEW_OWNER_SAME_PHONE
    if column_map.owner_phone is None or parcel.phone is not None:
        return None
    if merged.owner_phone is not None:
        return WarningReason.STORED_PHONE_KEPT
    return WarningReason.INVALID_PHONE if parcel.phone_text else WarningReason.MISSING_PHONE

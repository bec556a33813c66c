"""Turns the records and shapes of a layer into parcels and rejected rows."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple, TypeVar

from skydure.imports.geometry import ParcelGeometry
from skydure.imports.schemas import ColumnMap, RejectDetail, RejectedRow, RejectReason
from skydure.imports.table import AttributeTable
from skydure.parcels.models import MAX_ATTRIBUTE_LENGTH, MAX_PARCEL_NO_LENGTH
from skydure.parcels.phones import mask_phone_like_values, normalize_phone

Value = TypeVar("Value")

PNU_PATTERN = re.compile(r"[1-5][0-9]{9}(?P<land_type>[0-9])(?P<main>[0-9]{4})(?P<sub>[0-9]{4})")
FOREST_LAND_TYPE = "2"
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\b\d(?:\.\d+)?E\+\d+\b", re.IGNORECASE)
MAX_REJECT_LABEL_LENGTH = 40


class FileParcel(NamedTuple):
    """An accepted row. The text of an unmapped column is empty."""

    row: int
    parcel_no: str
    display_label: str
    owner_name: str
    phone_text: str
    phone: str | None
    crop: str
    area_m2: str
    geometry: str
    centroid_lng: float
    centroid_lat: float


@dataclass(frozen=True)
class FileContent:
    parcels: list[FileParcel]
    rejected_parcel_nos: list[str]


def build_parcels(
    table: AttributeTable, column_map: ColumnMap, geometries: list[ParcelGeometry | RejectDetail]
) -> tuple[FileContent, list[RejectedRow]]:
    """The mapped columns must be loaded."""
    rows = zip(
        table.record_indexes,
        build_parcel_nos(table, column_map.parcel_no),
        convert_column(table, column_map.address, format_attribute),
        convert_column(table, column_map.owner_name, format_attribute),
        convert_column(table, column_map.owner_phone, str),
        convert_column(table, column_map.owner_phone, normalize_phone),
        convert_column(table, column_map.crop, format_attribute),
        geometries,
        strict=True,
    )
    parcels: dict[str, FileParcel] = {}
    rejects: list[RejectedRow] = []
    rejected_parcel_nos: list[str] = []
    for record_index, parcel_no, address, owner_name, phone_text, phone, crop, geometry in rows:
        row = record_index + 1
        label = address or decode_lot_number(parcel_no) or parcel_no
        if detail := find_parcel_no_fault(parcel_no):
            reject = build_reject(row, label, RejectReason.INVALID_PARCEL_NO, detail)
        elif parcel_no in parcels:
            reason = RejectReason.DUPLICATE_PARCEL_NO
            reject = build_reject(row, label, reason, RejectDetail.DUPLICATE)
            reject.duplicate_of_row = parcels[parcel_no].row
        elif isinstance(geometry, RejectDetail):
            reject = build_reject(row, label, RejectReason.INVALID_GEOMETRY, geometry)
        else:
            attributes = (row, parcel_no, label, owner_name, phone_text, phone, crop)
            parcels[parcel_no] = FileParcel(*attributes, *geometry)
            continue
        rejects.append(reject)
        rejected_parcel_nos.append(parcel_no)
    return FileContent(list(parcels.values()), rejected_parcel_nos), rejects


def build_parcel_nos(table: AttributeTable, indexes: list[int]) -> list[str]:
    """NFKC makes full-width digits equal to the ones that another file has."""
    return [
        unicodedata.normalize("NFKC", " ".join(filter(None, parts))).strip()
        for parts in zip(*(table.columns[index] for index in indexes), strict=True)
    ]


def convert_column(
    table: AttributeTable, index: int | None, convert: Callable[[str], Value]
) -> list[Value]:
    texts = [""] * len(table.record_indexes) if index is None else table.columns[index]
    return list(map(cache(convert), texts))


def format_attribute(text: str) -> str:
    """Every role can read these fields, and people type numbers into any column."""
    return mask_phone_like_values(text)[:MAX_ATTRIBUTE_LENGTH]


def decode_lot_number(parcel_no: str) -> str | None:
    match = PNU_PATTERN.fullmatch(parcel_no)
    if match is None:
        return None
    prefix = "산 " if match["land_type"] == FOREST_LAND_TYPE else ""
    suffix = f"-{int(match['sub'])}" if int(match["sub"]) else ""
    return f"{prefix}{int(match['main'])}{suffix}"


def find_parcel_no_fault(parcel_no: str) -> RejectDetail | None:
    if not parcel_no:
        return RejectDetail.EMPTY
    if PNU_PATTERN.fullmatch(parcel_no):
        return None
    if len(parcel_no) > MAX_PARCEL_NO_LENGTH:
        return RejectDetail.TOO_LONG
    if SCIENTIFIC_NOTATION_PATTERN.search(parcel_no):
        return RejectDetail.LOST_DIGITS
    # Clients see the key, and masking it would merge different parcels.
    if mask_phone_like_values(parcel_no) != parcel_no:
        return RejectDetail.PHONE_NUMBER
    return None


def build_reject(row: int, label: str, reason: RejectReason, detail: RejectDetail) -> RejectedRow:
    masked_label = mask_phone_like_values(label)[:MAX_REJECT_LABEL_LENGTH]
    return RejectedRow(
        row=row, reason=reason, detail=detail, label=masked_label, duplicate_of_row=None
    )

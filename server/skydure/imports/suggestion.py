"""Suggests a ColumnMap from the names and values of the columns."""

import re
from collections.abc import Callable

from skydure.imports.rows import PNU_PATTERN, build_parcel_nos
from skydure.imports.schemas import Column, ColumnMap
from skydure.imports.table import AttributeTable
from skydure.parcels.phones import normalize_phone

# A name is cut at 10 bytes, which in UTF-8 leaves three syllables.
KEY_NAMES = re.compile(r"PNU|고유번|필지번|필지코|PARCEL", re.IGNORECASE)
LOT_NAMES = re.compile(r"JIBUN|지번|번지|^LNM$|^LOT", re.IGNORECASE)
SERIAL_NAMES = re.compile(r"^(?:NO|ID|번호|연번|순번|관리번호?)$", re.IGNORECASE)
VILLAGE_NAMES = re.compile(r"^(?:리|RI)$|리명|리동|동리|법정[동리]|마을|VILLAGE", re.IGNORECASE)
# In order of preference: the message goes to whoever cultivates the parcel.
OWNER_NAMES = (
    re.compile(r"경작[자인]|농가|신청[인자]|농업인|경영주|FARMER", re.IGNORECASE),
    re.compile(r"성명|이름|소유[자주]|OWNER|^NAME$", re.IGNORECASE),
)
PHONE_NAMES = re.compile(r"연락처|전화|휴대|핸드폰|PHONE|MOBILE|^(?:TEL|HP)", re.IGNORECASE)
CROP_NAMES = re.compile(r"작물|작목|품목|CROP", re.IGNORECASE)
# In order of preference: a plain address column may hold the owner's home.
ADDRESS_NAMES = (
    re.compile(r"소재지|필지주|농지주|STDG_ADDR", re.IGNORECASE),
    re.compile(r"^(?:지번)?주소?$|^ADDR|^JUSO", re.IGNORECASE),
)
PHONE_QUALIFIER_NAMES = re.compile(r"경작|농가|신청|휴대|핸드|FARMER|MOBILE", re.IGNORECASE)
LETTER_PATTERN = re.compile(r"[^\W\d_]")
# Short and without a number, unlike the owner's address or id. A remark may follow in brackets.
PERSON_NAME_PATTERN = re.compile(r"[^\d(]{1,20}(?:\(|$)")
# A village name followed by a lot number.
FULL_ADDRESS_PATTERN = re.compile(r"[^\W\d_].*\d")
MAX_KEY_CANDIDATE_COUNT = 6


def suggest_column_map(table: AttributeTable) -> ColumnMap:
    """parcel_no is empty if no column identifies the parcels."""
    owner_phone = find_phone_column(table)
    address_columns = find_named_columns(table, *ADDRESS_NAMES)
    owner_columns = [
        index
        for index in find_named_columns(table, *OWNER_NAMES)
        if not PHONE_NAMES.search(table.names[index])
        and is_typical(table, index, PERSON_NAME_PATTERN.match)
    ]
    full_address_columns = [
        index for index in address_columns if is_typical(table, index, FULL_ADDRESS_PATTERN.search)
    ]
    crop_columns = [
        index
        for index in find_named_columns(table, CROP_NAMES)
        if is_typical(table, index, LETTER_PATTERN.search)
    ]
    column_map = ColumnMap(
        parcel_no=[],
        owner_name=next(iter(owner_columns), None),
        owner_phone=owner_phone,
        crop=next(iter(crop_columns), None),
        address=next(iter(full_address_columns), None),
    )
    candidates = list_key_candidates(table, address_columns, full_address_columns)
    # One pass over the table reads everything that the preview will need.
    table.load_columns([*column_map.list_indexes(), *(i for key in candidates for i in key)])
    column_map.parcel_no = choose_key(table, candidates)
    return column_map


def find_named_columns(table: AttributeTable, *patterns: re.Pattern[str]) -> list[int]:
    return [
        index
        for pattern in patterns
        for index, name in enumerate(table.names)
        if pattern.search(name)
    ]


def find_typical_columns(table: AttributeTable, predicate: Callable[[str], object]) -> list[int]:
    return [index for index in range(len(table.names)) if is_typical(table, index, predicate)]


def is_typical(table: AttributeTable, index: int, predicate: Callable[[str], object]) -> bool:
    """Tells whether predicate holds for most of the column's non-empty sample values."""
    values = list(filter(None, table.samples[index]))
    return 2 * sum(bool(predicate(value)) for value in values) > len(values)


def find_phone_column(table: AttributeTable) -> int | None:
    def rank_column(index: int) -> tuple[bool, bool]:
        is_mobile = is_typical(table, index, normalize_phone)
        return is_mobile, bool(PHONE_QUALIFIER_NAMES.search(table.names[index]))

    mobile_columns = find_typical_columns(table, normalize_phone)
    candidates = [*find_named_columns(table, PHONE_NAMES), *mobile_columns]
    return max(candidates, key=rank_column, default=None)


def list_key_candidates(
    table: AttributeTable, address_columns: list[int], full_address_columns: list[int]
) -> list[list[int]]:
    """Orders the candidates by how well they still identify a parcel in the next file."""
    pnu_columns = find_typical_columns(table, PNU_PATTERN.fullmatch)
    key_columns = dict.fromkeys([*pnu_columns, *find_named_columns(table, KEY_NAMES)])
    lot_columns = [i for i in find_named_columns(table, LOT_NAMES) if i not in key_columns]
    village_columns = [
        *find_named_columns(table, VILLAGE_NAMES),
        *(index for index in address_columns if index not in full_address_columns),
    ]
    candidates = [
        *([index] for index in key_columns),
        *([village, lot] for village in village_columns for lot in lot_columns if village != lot),
        *([index] for index in (*full_address_columns, *lot_columns)),
    ]
    serial_candidates = [[index] for index in find_named_columns(table, SERIAL_NAMES)]
    return (candidates or serial_candidates)[:MAX_KEY_CANDIDATE_COUNT]


def choose_key(table: AttributeTable, candidates: list[list[int]]) -> list[int]:
    distinct_counts = [len(set(build_parcel_nos(table, key)) - {""}) for key in candidates]
    best_count = max(distinct_counts, default=0)
    if 2 * best_count < len(table.record_indexes):
        return []
    return candidates[distinct_counts.index(best_count)]


def reuse_column_map(
    table: AttributeTable, previous_map: ColumnMap, previous_columns: list[Column]
) -> ColumnMap:
    """Follows the previous mapping by column name, since a new export can reorder columns."""
    previous_names = [column.name for column in previous_columns]
    if previous_names == table.names:
        return previous_map
    suggestion = suggest_column_map(table)

    def find_index(previous_index: int) -> int | None:
        name = previous_names[previous_index]
        return table.names.index(name) if table.names.count(name) == 1 else None

    def choose_index(previous_index: int | None, suggested_index: int | None) -> int | None:
        if previous_index is not None:
            index = find_index(previous_index)
            return suggested_index if index is None else index
        # A column that the admin left unmapped last time stays unmapped.
        is_new = suggested_index is not None and table.names[suggested_index] not in previous_names
        return suggested_index if is_new else None

    key = [index for index in map(find_index, previous_map.parcel_no) if index is not None]
    return ColumnMap(
        parcel_no=key if len(key) == len(previous_map.parcel_no) else suggestion.parcel_no,
        owner_name=choose_index(previous_map.owner_name, suggestion.owner_name),
        owner_phone=choose_index(previous_map.owner_phone, suggestion.owner_phone),
        crop=choose_index(previous_map.crop, suggestion.crop),
        address=choose_index(previous_map.address, suggestion.address),
    )

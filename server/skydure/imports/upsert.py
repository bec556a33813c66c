"""Inserts and updates parcels in bulk."""

from collections.abc import Iterator

import orjson
from sqlalchemy import Insert, String, column, false, literal, select, text
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.imports.merge import ParcelValues
from skydure.imports.plan import PlannedParcel
from skydure.parcels.models import Parcel
from skydure.projects.models import Project

FILE_COLUMN_NAMES = ("parcel_no", *ParcelValues._fields)
# Well below MariaDB's default packet limit of 16 MB, even after escaping.
MAX_BATCH_BYTES = 2 * 1024 * 1024


def upsert_parcels(
    session: Session, *, project: Project, member_id: int, parcels: list[PlannedParcel]
) -> None:
    """An existing parcel keeps its status, assignment, note and who changed them last.

    Each batch travels as one JSON parameter. With executemany, escaping the values one by one in
    Python takes longer than MySQL needs to store them.
    """
    statement = build_upsert(session, project, member_id)
    for rows_json in serialize_batches(parcels):
        session.connection().execute(statement, {"rows_json": rows_json})


def build_upsert(session: Session, project: Project, member_id: int) -> Insert:
    table_columns = Parcel.__table__.columns
    definitions = ", ".join(
        f"file_{name} {compile_column_type(session, name)} PATH '$[{index}]'"
        for index, name in enumerate(FILE_COLUMN_NAMES)
    )
    # PyMySQL escapes bytes several times faster than text that has Hangul.
    document = "CONVERT(:rows_json USING utf8mb4)"
    file_rows = text(f"JSON_TABLE({document}, '$[*]' COLUMNS ({definitions})) AS file_rows")
    shared_values = {
        "project_id": project.id,
        "team_id": project.team_id,
        "assigned_team_id": project.work_team_id,
        "updated_at": get_current_time(),
        "updated_by": member_id,
        "revision": project.revision,
    }
    values = {
        **{name: column(f"file_{name}") for name in FILE_COLUMN_NAMES},
        **{name: literal(value, table_columns[name].type) for name, value in shared_values.items()},
    }
    return (
        insert(Parcel)
        .from_select(list(values), select(*values.values()).select_from(file_rows))
        .on_duplicate_key_update(
            **{name: values[name] for name in (*ParcelValues._fields, "revision")},
            version=Parcel.version + 1,
            removed=false(),
        )
    )


def compile_column_type(session: Session, name: str) -> str:
    column_type = Parcel.__table__.columns[name].type
    # Otherwise the database's default applies, which may lack Hangul.
    character_set = " CHARACTER SET utf8mb4" if isinstance(column_type, String) else ""
    return column_type.compile(session.get_bind().dialect) + character_set


def serialize_batches(parcels: list[PlannedParcel]) -> Iterator[bytes]:
    rows: list[bytes] = []
    byte_count = 0
    for index, planned in enumerate(parcels, start=1):
        rows.append(orjson.dumps((planned.parcel.parcel_no, *planned.values), default=str))
        byte_count += len(rows[-1])
        if byte_count >= MAX_BATCH_BYTES or index == len(parcels):
            yield b"[" + b",".join(rows) + b"]"
            rows, byte_count = [], 0

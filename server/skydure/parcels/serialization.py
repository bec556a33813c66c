"""Builds ParcelResponse bodies without Pydantic, which would parse every geometry."""

from collections.abc import Sequence
from typing import Any

import orjson
from fastapi import Response
from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.parcels.events import load_histories
from skydure.parcels.history import Event
from skydure.parcels.models import SOURCE_CRS, Parcel
from skydure.parcels.phones import mask_phone
from skydure.teams.models import Role

JsonObject = dict[str, Any]

SELECT_PARCEL_ROWS = select(
    Parcel.id,
    Parcel.project_id,
    Parcel.parcel_no,
    Parcel.display_label,
    Parcel.crop,
    Parcel.owner_name,
    Parcel.owner_phone,
    Parcel.area_m2,
    Parcel.geometry,
    Parcel.centroid_lat,
    Parcel.centroid_lng,
    Parcel.status,
    Parcel.assignee_id,
    Parcel.assigned_team_id,
    Parcel.note,
    Parcel.updated_at,
    Parcel.updated_by,
    Parcel.version,
)
ParcelRow = Row[*tuple[Any, ...]]


def begin_snapshot(session: Session) -> None:
    """Commits, and starts a transaction in which parcels and their histories are consistent."""
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def serialize_parcels(
    session: Session, *, caller: Caller, rows: Sequence[ParcelRow]
) -> list[JsonObject]:
    histories = load_histories(session, [row.id for row in rows])
    return [serialize_parcel(row, histories[row.id], caller) for row in rows]


def serialize_parcel(row: ParcelRow, history: Sequence[Event], caller: Caller) -> JsonObject:
    parcel = {
        "id": str(row.id),
        "projectId": str(row.project_id),
        "teamId": str(caller.team_id),
        "parcelNo": row.parcel_no,
        "displayLabel": row.display_label,
        "crop": row.crop,
        "ownerName": row.owner_name,
        "areaM2": str(row.area_m2),
        "geometry": orjson.Fragment(row.geometry),
        "sourceCrs": SOURCE_CRS,
        "centroid": {"lat": row.centroid_lat, "lng": row.centroid_lng},
        "status": row.status,
        "assignee": row.assignee_id and str(row.assignee_id),
        "assignedTeam": row.assigned_team_id and str(row.assigned_team_id),
        "updatedAt": row.updated_at,
        "updatedBy": str(row.updated_by),
        "version": row.version,
        "history": [serialize_event(event) for event in history],
    }
    if caller.role is not Role.COLLABORATOR:
        parcel["ownerPhoneMasked"] = mask_phone(row.owner_phone)
        parcel["note"] = row.note
    return parcel


def serialize_event(event: Event) -> JsonObject:
    return {
        "id": event.id,
        "from": event.from_status,
        "to": event.to_status,
        "by": str(event.member_id),
        "at": event.at,
        "applied": event.applied,
        "undone": event.undone,
    }


def build_json_response(body: JsonObject | list[JsonObject]) -> Response:
    return Response(orjson.dumps(body, option=orjson.OPT_UTC_Z), media_type="application/json")

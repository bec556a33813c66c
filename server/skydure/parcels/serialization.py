"""Builds ParcelResponse bodies without Pydantic, which would parse every geometry."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple

import orjson
from fastapi import Response
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.parcels.events import load_histories
from skydure.parcels.history import Event
from skydure.parcels.models import SOURCE_CRS, Parcel
from skydure.parcels.phones import mask_phone
from skydure.parcels.status import ParcelStatus
from skydure.teams.models import Role

JsonObject = dict[str, Any]


class ParcelRow(NamedTuple):
    """The columns of a response. Its attributes are several times faster than a Row's."""

    id: int
    project_id: int
    parcel_no: str
    display_label: str
    crop: str | None
    owner_name: str
    owner_phone: str | None
    area_m2: Decimal
    geometry: str
    centroid_lat: float
    centroid_lng: float
    status: ParcelStatus
    assignee_id: int | None
    assigned_team_id: int | None
    note: str
    updated_at: datetime
    updated_by: int
    version: int


SELECT_PARCEL_ROWS = select(*(getattr(Parcel, name) for name in ParcelRow._fields))


def load_parcels(
    session: Session, *conditions: ColumnElement[bool], caller: Caller
) -> list[JsonObject]:
    result = session.connection().execute(SELECT_PARCEL_ROWS.where(*conditions))
    rows = [ParcelRow._make(row) for row in result.all()]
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

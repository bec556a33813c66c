import uuid

from sqlalchemy import select

from skydure.clock import get_current_time
from skydure.messages.models import OutgoingMessage
from tests.factories import build_headers


def build_item(kind, parcel_id, payload, *, item_id=None, at=None):
    return {
        "id": item_id or str(uuid.uuid4()),
        "kind": kind,
        "createdAt": at or get_current_time().isoformat(),
        "payload": {"parcelId": str(parcel_id), **payload},
    }


def build_change(parcel, from_status="received", to_status="scheduled", **options):
    return build_item("statusChange", parcel.id, {"from": from_status, "to": to_status}, **options)


def build_undo(parcel, change, **options):
    return build_item("undo", parcel.id, {"eventId": change["id"]}, **options)


def build_note(parcel, note, **options):
    return build_item("note", parcel.id, {"note": note}, **options)


def post_items(client, member, *items):
    response = client.post("/sync", json=items, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return response.json()


def list_outcomes(results):
    return [result["reason"] or result["result"] for result in results]


def list_messages(session):
    session.commit()
    return session.scalars(select(OutgoingMessage).order_by(OutgoingMessage.id)).all()

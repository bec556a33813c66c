import itertools
from datetime import datetime

from skydure.clock import SEOUL, get_current_time
from skydure.messages.gateway.dispatcher import Dispatcher, store_receipt
from skydure.messages.gateway.smpp import SmppGateway
from skydure.messages.settings import SmppSettings
from skydure.parcels.events import record_bulk_events
from skydure.parcels.models import Parcel
from skydure.parcels.status import ParcelStatus
from tests.factories import build_headers
from tests.support import wait_until

event_numbers = itertools.count(1)


def build_seoul_time(time_text, day=12):
    return datetime.fromisoformat(f"2027-08-{day}T{time_text}").replace(tzinfo=SEOUL)


def build_smpp_settings(smsc, **overrides):
    values = {name.lower(): value for name, value in smsc.build_environment().items()}
    return SmppSettings(**values | overrides)


def queue_messages(session, project, parcels, status="started"):
    record_bulk_events(
        session,
        project=project,
        condition=Parcel.id.in_([parcel.id for parcel in parcels]),
        event_id=f"event-{next(event_numbers)}",
        to_status=ParcelStatus(status),
        member_id=project.created_by,
        at=get_current_time(),
        notifies=True,
    )
    session.commit()


class SteppedGateway:
    """The dispatcher on a real SMPP connection, run by the test's own thread."""

    def __init__(self, settings):
        self.connection = SmppGateway(settings, store_receipt)
        self.dispatcher = Dispatcher(self.connection, rate_per_second=settings.smpp_rate_per_second)

    def dispatch_all(self):
        while self.dispatcher.dispatch_round():
            pass

    def receive_until(self, get_value):
        return wait_until(lambda: self.connection.receive_receipts(0.01) or get_value())

    def close(self):
        self.connection.close()


class MessagesApi:
    """The HTTP calls of one member in one project."""

    def __init__(self, client, member, project):
        self.client = client
        self.member = member
        self.project_id = str(project.id)

    def send_request(self, method, path, **arguments):
        return self.client.request(method, path, headers=build_headers(self.member), **arguments)

    def get_resource(self, path, **parameters):
        return self.send_request("GET", path, params={"projectId": self.project_id, **parameters})

    def list_messages(self, **parameters):
        return self.get_resource("/outbox", **parameters).json()["messages"]

    def get_message(self):
        [message] = self.list_messages()
        return message

    def list_states(self):
        """Oldest first. A failed message is represented by its error."""
        return [item["error"] or item["state"] for item in reversed(self.list_messages())]

    def save_template(self, body, status="started", enabled=True):
        request = {"projectId": self.project_id, "status": status, "body": body, "enabled": enabled}
        return self.send_request("PUT", "/templates", json=request)

    def resend_message(self, message):
        path = f"/outbox/{message['id']}/resend"
        return self.send_request("POST", path, json={"attempts": message["attempts"]})

    def replace_phone(self, parcel, phone, **fields):
        path = f"/parcels/{parcel.id}/owner-phone"
        return self.send_request("PUT", path, json={"phone": phone, **fields})

    def sync_item(self, kind, **payload):
        item_id = f"item-{next(event_numbers)}"
        created_at = get_current_time().isoformat()
        item = {"id": item_id, "kind": kind, "createdAt": created_at, "payload": payload}
        [result] = self.send_request("POST", "/sync", json=[item]).json()
        assert result["result"] == "applied", result
        return result

    def change_status(self, parcel, from_status, to_status):
        payload = {"parcelId": str(parcel.id), "from": from_status, "to": to_status}
        return self.sync_item("statusChange", **payload)["id"]

    def undo_event(self, parcel, event_id):
        return self.sync_item("undo", parcelId=str(parcel.id), eventId=event_id)

"""An admin who uses a running API over HTTP."""

import json
import uuid
from contextlib import contextmanager

import httpx2
from websockets.sync.client import connect

from tests.processes import LOOPBACK_HOST
from tests.support import wait_until
from tests.sync.support import build_item

# The app's own timeout: a slower response counts as a failure.
REQUEST_TIMEOUT_SECONDS = 15
RECOVERY_TIMEOUT_SECONDS = 120
PROJECT = {"name": "사업", "season": "2027", "startDate": "2027-08-10", "endDate": "2027-08-16"}


def build_status_change(parcel):
    return build_item("statusChange", parcel["id"], {"from": "received", "to": "scheduled"})


class AdminClient:
    """Signs up, and creates a team with one empty project."""

    def __init__(self, port):
        self.address = f"{LOOPBACK_HOST}:{port}"
        self.access_token = "none"
        self.credentials = {"email": f"{uuid.uuid4().hex}@example.com", "password": "password-2027"}
        account = self.credentials | {"displayName": "김도현"}
        self.access_token = self.get_data("POST", "/auth/signup", json=account)["accessToken"]
        self.access_token = self.get_data("POST", "/teams", json={"name": "방제단"})["accessToken"]
        self.project_id = self.get_data("POST", "/projects", json=PROJECT)["id"]

    def send_request(self, method, path, **options):
        return httpx2.request(
            method,
            f"http://{self.address}{path}",
            headers={"Authorization": f"Bearer {self.access_token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
            **options,
        )

    def get_data(self, method, path, **options):
        return self.send_request(method, path, **options).raise_for_status().json()

    def upload_zip(self, content):
        files = {"file": ("parcels.zip", content)}
        return self.send_request("POST", f"/projects/{self.project_id}/import", files=files)

    def wait_for_job(self, job):
        """Returns the job once it is no longer processing."""

        def get_finished_job():
            current_job = self.get_data("GET", f"/imports/{job['id']}")
            return current_job["state"] != "processing" and current_job

        return wait_until(get_finished_job, RECOVERY_TIMEOUT_SECONDS)

    def preview_zip(self, content):
        return self.wait_for_job(self.upload_zip(content).raise_for_status().json())

    def confirm_job(self, job):
        return self.get_data("POST", f"/imports/{job['id']}/confirm", json={})

    def import_zip(self, content):
        self.wait_for_job(self.confirm_job(self.preview_zip(content)))
        return self.list_parcels()

    def list_parcels(self):
        return self.get_data("GET", f"/projects/{self.project_id}/parcels")["parcels"]

    def list_statuses(self):
        return [parcel["status"] for parcel in self.list_parcels()]

    def count_messages(self):
        outbox = self.get_data("GET", "/outbox", params={"projectId": self.project_id})
        return len(outbox["messages"])

    def enable_received_template(self):
        template = {"status": "received", "body": "접수되었습니다.", "enabled": True}
        self.get_data("PUT", "/templates", json=template | {"projectId": self.project_id})

    def sync_items(self, items):
        return [result["result"] for result in self.get_data("POST", "/sync", json=items)]

    @contextmanager
    def open_live_socket(self):
        with connect(f"ws://{self.address}/live", proxy=None) as socket:
            socket.send(json.dumps({"accessToken": self.access_token}))
            yield socket

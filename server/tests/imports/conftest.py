import pytest
from sqlalchemy import select

from skydure.imports.processing import process_job
from skydure.parcels.models import Parcel
from tests.factories import build_headers


class Importer:
    """Calls the import routes as an admin, and runs the worker's part in this process."""

    def __init__(self, client, session, admin, project):
        self.client = client
        self.session = session
        self.headers = build_headers(admin)
        self.project_id = project.id

    def send_request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    def get_json(self, path):
        response = self.send_request("GET", path)
        assert response.status_code == 200, response.text
        return response.json()

    def post_zip(self, content, name="필지.zip"):
        path = f"/projects/{self.project_id}/import"
        return self.send_request("POST", path, files={"file": (name, content)})

    def put_column_map(self, job, **column_map):
        return self.send_request("PUT", f"/imports/{job['id']}/column-map", json=column_map)

    def post_confirm(self, job, **body):
        return self.send_request("POST", f"/imports/{job['id']}/confirm", json=body)

    def reload_job(self, job):
        return self.get_json(f"/imports/{job['id']}")

    def run_job(self, response):
        assert response.is_success, response.text
        process_job(int(response.json()["id"]))
        return self.reload_job(response.json())

    def preview_zip(self, content, **column_map):
        job = self.run_job(self.post_zip(content))
        return self.run_job(self.put_column_map(job, **column_map)) if column_map else job

    def confirm_job(self, job, **body):
        job = self.run_job(self.post_confirm(job, **body))
        assert job["state"] == "confirmed", job
        return job

    def import_zip(self, content, **column_map):
        self.confirm_job(self.preview_zip(content, **column_map))
        return self.list_parcels()

    def get_details(self, job):
        return self.get_json(f"/imports/{job['id']}/details")

    def get_delta(self, cursor=None):
        query = f"?since={cursor}" if cursor else ""
        return self.get_json(f"/projects/{self.project_id}/parcels{query}")

    def list_parcels(self):
        return sorted(self.get_delta()["parcels"], key=lambda parcel: int(parcel["id"]))

    def list_stored_phones(self):
        self.session.commit()
        statement = select(Parcel.owner_phone).filter_by(project_id=self.project_id)
        return list(self.session.scalars(statement.order_by(Parcel.id)))

    def get_project(self):
        return self.get_json(f"/projects/{self.project_id}")

    def set_status(self, parcel, status, direction="forward"):
        body = {"id": status, "parcelIds": [parcel["id"]], "to": status, "direction": direction}
        path = f"/projects/{self.project_id}/status-changes"
        assert self.send_request("POST", path, json=body).is_success


@pytest.fixture
def importer(client, session, admin, project):
    return Importer(client, session, admin, project)

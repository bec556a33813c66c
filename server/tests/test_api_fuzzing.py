"""Schemathesis sends valid and invalid requests to every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from pydantic.alias_generators import to_camel
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from skydure.imports.processing import process_job
from tests.factories import build_headers
from tests.generated_zip import generate_zip
from tests.processes import LOOPBACK_HOST, SERVER_DIRECTORY, build_api_process

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture(scope="module")
def base_url(migrated_database):
    with build_api_process({"LOG_LEVEL": "ERROR", "PASSWORD_HASH_ROUNDS": 4}) as process:
        yield f"http://{LOOPBACK_HOST}:{process.port}"


@pytest.fixture(scope="module")
def zip_content(tmp_path_factory):
    return generate_zip(tmp_path_factory.mktemp("zip"), parcel_count=3)


@pytest.fixture
def existing_ids(client, factory, team, admin, operator, project, zip_content):
    """The id of one row of each kind, by the name that requests use for it."""
    client.headers.update(build_headers(admin))
    parcel = factory.create_parcel(project, owner_phone=None)
    change = {"id": "event", "parcelIds": [str(parcel.id)], "to": "scheduled"}
    client.post(f"/projects/{project.id}/status-changes", json=change)
    outbox = client.get("/outbox", params={"projectId": project.id}).json()
    invitation = client.post("/invitations", json={"email": "a@example.com", "role": "operator"})
    job = client.post(f"/projects/{project.id}/import", files={"file": zip_content}).json()
    process_job(int(job["id"]))
    del client.headers["Authorization"]
    work_team_id = str(factory.create_work_team(team).id)
    return {
        "assignee": str(operator.id),
        "invitationId": invitation.json()["id"],
        "jobId": job["id"],
        "memberId": str(operator.id),
        "messageId": outbox["messages"][0]["id"],
        "parcelId": str(parcel.id),
        "parcelIds": [str(parcel.id)],
        "projectId": str(project.id),
        "projectIds": [str(project.id)],
        "teamId": work_team_id,
        "workTeamId": work_team_id,
    }


def substitute_ids(value, ids):
    if isinstance(value, list):
        return [substitute_ids(item, ids) for item in value]
    if isinstance(value, dict):
        return {
            key: ids.get(to_camel(key)) or substitute_ids(item, ids) for key, item in value.items()
        }
    return value


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, base_url, admin, existing_ids):
    options = {"base_url": base_url, "headers": build_headers(admin), "checks": CHECKS}
    case.call_and_validate(**options)

    # Generated ids match no row, so the first request mostly ends at a 404.
    case.path_parameters = substitute_ids(case.path_parameters, existing_ids)
    case.query = substitute_ids(case.query, existing_ids)
    case.body = substitute_ids(case.body, existing_ids)
    case.call_and_validate(**options)

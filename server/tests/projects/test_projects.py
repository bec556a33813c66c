from functools import partial

from sqlalchemy import func, select

from skydure.parcels.models import Parcel
from tests.accounts import run_concurrently
from tests.factories import build_headers

PROJECT = {"name": "부량면", "season": "2027", "startDate": "2027-08-01", "endDate": "2027-08-31"}


def post_project(client, admin, **values):
    return client.post("/projects", json=PROJECT | values, headers=build_headers(admin))


def test_new_project_is_listed_at_zero_percent(client, admin):
    post_project(client, admin)

    projects = client.get("/projects", headers=build_headers(admin)).json()

    assert [(item["name"], item["progressPercent"]) for item in projects] == [("부량면", "0.0")]


def test_new_project_sends_messages_after_received(client, admin):
    project = post_project(client, admin).json()

    assert project["messageStatuses"] == ["scheduled", "started", "completed"]


def test_end_date_before_start_date_is_refused(client, admin):
    response = post_project(client, admin, endDate="2027-07-31")

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


def test_blank_name_is_refused(client, admin):
    assert post_project(client, admin, name="  ").status_code == 422


def test_unknown_work_team_is_not_found(client, admin):
    assert post_project(client, admin, workTeamId="12").status_code == 404


def test_update_sets_the_default_work_team(client, factory, team, admin, project):
    work_team_id = str(factory.create_work_team(team).id)
    url, headers = f"/projects/{project.id}", build_headers(admin)

    client.put(url, json=PROJECT | {"workTeamId": work_team_id}, headers=headers)

    assert client.get(url, headers=headers).json()["workTeamId"] == work_team_id


def test_malformed_id_is_not_found(client, admin):
    assert client.get("/projects/not-an-id", headers=build_headers(admin)).status_code == 404


def test_unassigned_count_excludes_assigned_parcels(client, factory, admin, operator, project):
    factory.create_parcel(project)
    factory.create_parcel(project, assignee_id=operator.id)

    response = client.get(f"/projects/{project.id}", headers=build_headers(admin))

    assert response.json()["unassignedCount"] == 1


def test_deletion_removes_only_the_projects_parcels(client, session, factory, admin, project):
    factory.create_parcel(project)

    client.delete(f"/projects/{project.id}", headers=build_headers(admin))

    assert session.scalar(select(func.count(Parcel.id))) == 1


def test_repeated_request_id_creates_one_project_with_the_latest_values(client, admin):
    first = post_project(client, admin, requestId="r1").json()

    second = post_project(client, admin, requestId="r1", name="죽산면").json()

    projects = client.get("/projects", headers=build_headers(admin)).json()
    assert second["id"] == first["id"]
    assert [project["name"] for project in projects] == ["죽산면"]


def test_concurrent_requests_with_one_request_id_create_one_project(client, admin):
    headers = build_headers(admin)
    post = partial(client.post, "/projects", json=PROJECT | {"requestId": "r1"}, headers=headers)

    responses = run_concurrently(post, post, post)

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(client.get("/projects", headers=headers).json()) == 1


def test_request_id_of_another_team_creates_a_project(client, admin, other_admin):
    other_project = post_project(client, other_admin, requestId="r1").json()

    assert post_project(client, admin, requestId="r1").json()["id"] != other_project["id"]

from sqlalchemy import func, select

from skydure.parcels.models import Parcel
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

from tests.factories import build_headers


def get_progress(client, member, project, **params):
    response = client.get(
        "/dashboard", params={"projectId": project.id, **params}, headers=build_headers(member)
    )
    return response.json()["projects"][0]


def index_percentages(groups):
    return {group["id"]: group["progressPercent"] for group in groups}


def test_progress_is_measured_by_area(client, factory, admin, project):
    factory.create_parcel(project, area_m2=1000, status="completed")
    factory.create_parcel(project, area_m2=2000, status="completed")
    factory.create_parcel(project, area_m2=3000, status="started")

    progress = get_progress(client, admin, project)

    assert progress["progressPercent"] == "50.0"
    assert progress["statusTotals"]["completed"] == {"parcelCount": 2, "areaM2": "3000.00"}


def test_removed_parcel_is_not_counted(client, factory, admin, project):
    factory.create_parcel(project, status="completed")
    factory.create_parcel(project, removed=True)

    assert get_progress(client, admin, project)["progressPercent"] == "100.0"


def test_new_revision_replaces_cached_totals(client, factory, admin, project):
    factory.create_parcel(project, status="completed")
    get_progress(client, admin, project)

    factory.create_parcel(project)

    assert get_progress(client, admin, project)["progressPercent"] == "50.0"


def test_operator_groups_include_unassigned_parcels(client, factory, admin, operator, project):
    factory.create_parcel(project, assignee_id=operator.id, status="completed")
    factory.create_parcel(project)

    groups = get_progress(client, admin, project)["operators"]

    assert index_percentages(groups) == {str(operator.id): "100.0", None: "0.0"}


def test_work_team_filter_limits_the_totals(client, factory, team, admin, project):
    work_team = factory.create_work_team(team)
    factory.create_parcel(project, assigned_team_id=work_team.id, status="completed")
    factory.create_parcel(project)

    progress = get_progress(client, admin, project, teamId=work_team.id)

    assert progress["progressPercent"] == "100.0"
    assert index_percentages(progress["workTeams"]) == {str(work_team.id): "100.0"}


def test_own_team_id_filters_nothing(client, factory, team, admin, project):
    factory.create_parcel(project)

    assert get_progress(client, admin, project, teamId=team.id)["parcelCount"] == 1


def test_other_team_id_is_not_found(client, admin, other_admin):
    params = {"teamId": other_admin.team_id}

    assert client.get("/dashboard", params=params, headers=build_headers(admin)).status_code == 404


def test_collaborator_sees_only_invited_projects(client, factory, admin, collaborator, project):
    factory.create_project(admin, name="부량면")

    response = client.get("/dashboard", headers=build_headers(collaborator))

    assert [item["id"] for item in response.json()["projects"]] == [str(project.id)]

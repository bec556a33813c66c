import pytest
from sqlalchemy import select

from skydure.teams import work_team_changes
from skydure.teams.models import FormerWorkTeamMembership
from tests.accounts import get_error, send_invitation
from tests.factories import build_headers


def create_work_team(client, admin, **body):
    return client.post("/work-teams", json={"name": "2팀"} | body, headers=build_headers(admin))


def update_work_team(client, admin, work_team, **body):
    return client.put(
        f"/work-teams/{work_team.id}", json={"name": "1팀"} | body, headers=build_headers(admin)
    )


@pytest.fixture
def work_team(session, factory, team, operator):
    work_team = factory.create_work_team(team)
    operator.work_team_id = work_team.id
    session.commit()
    return work_team


def test_new_work_team_takes_an_operator_from_another(client, session, admin, operator, work_team):
    new_id = create_work_team(client, admin, memberIds=[str(operator.id)]).json()["id"]

    session.commit()
    assert str(operator.work_team_id) == new_id
    assert session.scalars(select(FormerWorkTeamMembership.work_team_id)).all() == [work_team.id]


def test_renaming_keeps_the_members(client, session, admin, operator, work_team):
    update_work_team(client, admin, work_team, name="죽산팀")

    session.commit()
    assert (work_team.name, operator.work_team_id) == ("죽산팀", work_team.id)


def test_member_list_replaces_the_members(client, session, admin, operator, work_team):
    update_work_team(client, admin, work_team, memberIds=[str(admin.id)])

    session.commit()
    assert (admin.work_team_id, operator.work_team_id) == (work_team.id, None)


def test_collaborator_cannot_join_a_work_team(client, admin, collaborator):
    assert create_work_team(client, admin, memberIds=[str(collaborator.id)]).status_code == 404


def test_name_is_unique_within_the_team(client, admin, other_admin, work_team):
    assert get_error(create_work_team(client, admin, name="1팀")) == (409, "duplicateWorkTeamName")
    assert create_work_team(client, other_admin, name="1팀").status_code == 201


def test_number_of_work_teams_is_limited(client, admin, work_team, monkeypatch):
    monkeypatch.setattr(work_team_changes, "MAX_WORK_TEAM_COUNT", 1)

    assert get_error(create_work_team(client, admin)) == (409, "tooManyWorkTeams")


def test_deletion_clears_every_reference(client, session, factory, admin, operator, work_team):
    project = factory.create_project(admin, work_team_id=work_team.id)
    parcel = factory.create_parcel(project, assignee_id=operator.id, assigned_team_id=work_team.id)
    send_invitation(client, admin, workTeamId=str(work_team.id))

    client.delete(f"/work-teams/{work_team.id}", headers=build_headers(admin))

    session.commit()
    assert (operator.work_team_id, project.work_team_id) == (None, None)
    assert (parcel.assignee_id, parcel.assigned_team_id) == (operator.id, None)
    assert client.get("/invitations", headers=build_headers(admin)).json()[0]["workTeamId"] is None


def test_offline_change_applies_after_the_work_team_is_deleted(
    client, factory, admin, operator, project, work_team
):
    parcel = factory.create_parcel(project, assigned_team_id=work_team.id)
    payload = {"parcelId": str(parcel.id), "from": "received", "to": "scheduled"}
    item = {"id": "1", "kind": "statusChange", "createdAt": "2026-08-12T09:00:00+09:00"}

    client.delete(f"/work-teams/{work_team.id}", headers=build_headers(admin))
    response = client.post(
        "/sync", json=[item | {"payload": payload}], headers=build_headers(operator)
    )

    assert response.json()[0]["result"] == "applied"

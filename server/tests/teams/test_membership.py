from functools import partial

import pytest

from skydure.teams.models import Team
from tests.accounts import (
    EMAIL,
    build_session_headers,
    get_error,
    read_latest_code,
    refresh_session,
    run_concurrently,
    send_invitation,
    sign_up,
)
from tests.factories import build_headers


def create_team(client, headers):
    return client.post("/teams", json={"name": "죽산 방제단"}, headers=headers)


def leave_team(client, member):
    return client.post("/me/leave", headers=build_headers(member))


def test_creator_becomes_the_admin(client, factory):
    session_body = create_team(client, build_headers(factory.create_member(None))).json()

    assert session_body["member"]["role"] == "admin"
    assert session_body["member"]["teamName"] == "죽산 방제단"
    assert client.get("/members", headers=build_session_headers(session_body)).status_code == 200


def test_refresh_recovers_from_a_lost_team_creation_response(client):
    old_session = sign_up(client).json()
    create_team(client, build_session_headers(old_session))

    assert refresh_session(client, old_session["refreshToken"]).json()["member"]["role"] == "admin"


def test_member_of_a_team_cannot_create_another(client, operator):
    assert get_error(create_team(client, build_headers(operator))) == (409, "alreadyInTeam")


def test_concurrent_requests_create_one_team(client, factory):
    headers = build_headers(factory.create_member(None))

    responses = run_concurrently(*[partial(create_team, client, headers)] * 4)

    assert [response.status_code for response in responses].count(201) == 1


def test_directory_has_names_and_no_addresses(client, factory, team, admin, collaborator):
    work_team = factory.create_work_team(team)

    assert client.get("/directory", headers=build_headers(collaborator)).json() == {
        "members": [
            {"uid": str(admin.id), "displayName": "김도현"},
            {"uid": str(collaborator.id), "displayName": "죽산농약사"},
        ],
        "workTeams": [{"id": str(work_team.id), "name": "1팀"}],
    }


def test_leaving_ends_access_at_once(client, admin, operator):
    old_headers = build_headers(operator)

    assert leave_team(client, operator).json()["member"]["teamId"] is None
    assert client.get("/projects", headers=old_headers).status_code == 401


def test_work_team_inherits_the_open_parcels_of_a_leaver(client, session, factory, team, project):
    work_team = factory.create_work_team(team)
    leaver = factory.create_member(team, role="operator", work_team_id=work_team.id)
    open_parcel = factory.create_parcel(project, assignee_id=leaver.id)
    completed_parcel = factory.create_parcel(project, assignee_id=leaver.id, status="completed")

    leave_team(client, leaver)

    session.commit()
    assert (open_parcel.assignee_id, open_parcel.assigned_team_id) == (None, work_team.id)
    assert completed_parcel.assignee_id == leaver.id


def test_deactivated_member_can_leave_and_create_a_team(client, factory, team, admin):
    member = factory.create_member(team, role="operator", active=False)

    session_body = leave_team(client, member).json()

    assert create_team(client, build_session_headers(session_body)).json()["member"]["active"]


@pytest.mark.parametrize("obstacle", ["operator", "project"])
def test_last_admin_cannot_leave_a_team_in_use(client, request, admin, obstacle):
    request.getfixturevalue(obstacle)

    assert get_error(leave_team(client, admin)) == (409, "lastAdmin")


def test_last_admin_can_leave_deactivated_members(client, factory, team, admin):
    factory.create_member(team, active=False)

    assert leave_team(client, admin).status_code == 200


def test_team_is_deleted_with_its_last_member(client, session, factory, team):
    team_id = team.id
    admin = factory.create_member(team, work_team_id=factory.create_work_team(team).id)

    assert leave_team(client, admin).status_code == 200
    session.commit()
    assert session.get(Team, team_id) is None


def test_only_one_of_two_admins_can_leave_concurrently(client, factory, team, admin, project):
    all_headers = [build_headers(admin), build_headers(factory.create_member(team))]

    responses = run_concurrently(
        *[partial(client.post, "/me/leave", headers=headers) for headers in all_headers]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_nobody_joins_while_the_last_admin_leaves(client, session, factory, admin):
    invitee_headers = build_headers(factory.create_member(None, email=EMAIL))
    send_invitation(client, admin)
    body = {"code": read_latest_code(session)}

    responses = run_concurrently(
        partial(client.post, "/me/leave", headers=build_headers(admin)),
        partial(client.post, "/invitations/accept", json=body, headers=invitee_headers),
    )

    assert [response.status_code for response in responses].count(200) == 1

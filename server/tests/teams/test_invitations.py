from datetime import timedelta

import pytest
import time_machine

from skydure.teams.tasks import clean_up_invitations
from tests.accounts import (
    EMAIL,
    build_session_headers,
    get_error,
    list_mails,
    read_latest_code,
    send_invitation,
)
from tests.factories import build_headers

REFUSAL = (422, "invalidCode")


def accept_invitation(client, member, code):
    return client.post("/invitations/accept", json={"code": code}, headers=build_headers(member))


def list_invitations(client, admin):
    return client.get("/invitations", headers=build_headers(admin)).json()


@pytest.fixture
def invitee(factory):
    return factory.create_member(None, email=EMAIL)


@pytest.fixture
def invitation_id(client, admin):
    return send_invitation(client, admin).json()["id"]


@pytest.fixture
def code(session, invitation_id):
    return read_latest_code(session)


def test_code_joins_the_team_with_the_role_and_work_team(
    client, session, factory, team, admin, invitee
):
    work_team_id = str(factory.create_work_team(team).id)
    send_invitation(client, admin, workTeamId=work_team_id)

    member = accept_invitation(client, invitee, read_latest_code(session)).json()["member"]

    assert (member["teamId"], member["role"]) == (str(team.id), "operator")
    assert member["workTeamId"] == work_team_id
    assert list_invitations(client, admin) == []


def test_collaborator_gets_the_projects_that_still_exist(
    client, session, factory, admin, project, invitee
):
    project_ids = [str(project.id), str(factory.create_project(admin).id)]
    send_invitation(client, admin, role="collaborator", projectIds=project_ids)
    client.delete(f"/projects/{project_ids[1]}", headers=build_headers(admin))

    session_body = accept_invitation(client, invitee, read_latest_code(session)).json()

    projects = client.get("/projects", headers=build_session_headers(session_body)).json()
    assert [item["id"] for item in projects] == [project_ids[0]]


def test_address_alone_grants_no_access(client, invitee, invitation_id):
    assert client.get("/projects", headers=build_headers(invitee)).status_code == 403


def test_code_is_absent_from_the_admins_response(client, admin, code):
    assert code not in str(list_invitations(client, admin))


def test_code_ignores_case_spaces_and_hyphens(client, invitee, code):
    assert accept_invitation(client, invitee, f" {code.lower().replace('-', ' ')}").is_success


def test_code_is_bound_to_its_address(client, factory, code):
    assert get_error(accept_invitation(client, factory.create_member(None), code)) == REFUSAL


def test_code_works_once(client, invitee, code):
    session_body = accept_invitation(client, invitee, code).json()
    client.post("/me/leave", headers=build_session_headers(session_body))

    assert get_error(accept_invitation(client, invitee, code)) == REFUSAL


@pytest.mark.parametrize(("hour_count", "expected_status"), [(167, 200), (168, 422)])
def test_code_lasts_seven_days(client, invitee, code, hour_count, expected_status):
    with time_machine.travel(timedelta(hours=hour_count)):
        assert accept_invitation(client, invitee, code).status_code == expected_status


def test_ten_wrong_attempts_disable_the_code(client, admin, invitee, code):
    for _ in range(10):
        accept_invitation(client, invitee, "0000-0000")

    assert get_error(accept_invitation(client, invitee, code)) == REFUSAL
    assert list_invitations(client, admin)[0]["isUsable"] is False


def test_code_selects_among_invitations_from_two_teams(client, team, other_admin, invitee, code):
    send_invitation(client, other_admin)

    assert accept_invitation(client, invitee, code).json()["member"]["teamId"] == str(team.id)


def test_member_of_another_team_must_leave_first(client, session, admin, other_admin):
    send_invitation(client, admin, email=other_admin.email)

    response = accept_invitation(client, other_admin, read_latest_code(session))

    assert get_error(response) == (409, "alreadyInTeam")


def test_member_of_the_team_cannot_be_invited(client, admin, operator):
    assert get_error(send_invitation(client, admin, email=operator.email)) == (409, "alreadyMember")


def test_second_invitation_replaces_the_first(client, admin, invitee, code):
    send_invitation(client, admin, role="admin")

    assert [item["role"] for item in list_invitations(client, admin)] == ["admin"]
    assert get_error(accept_invitation(client, invitee, code)) == REFUSAL


def test_resend_renews_an_expired_invitation(client, session, admin, invitee, invitation_id):
    with time_machine.travel(timedelta(days=8)):
        client.post(f"/invitations/{invitation_id}/resend", headers=build_headers(admin))

        assert len(list_mails(session)) == 1
        assert accept_invitation(client, invitee, read_latest_code(session)).status_code == 200


def test_revoking_cancels_the_code_and_its_mail(
    client, session, admin, invitee, invitation_id, code
):
    client.delete(f"/invitations/{invitation_id}", headers=build_headers(admin))

    assert get_error(accept_invitation(client, invitee, code)) == REFUSAL
    assert list_mails(session) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(36, 1), (37, 0)])
def test_cleanup_keeps_an_expired_invitation_for_30_days(
    client, admin, invitation_id, day_count, expected_count
):
    with time_machine.travel(timedelta(days=day_count)):
        clean_up_invitations()

    assert len(list_invitations(client, admin)) == expected_count

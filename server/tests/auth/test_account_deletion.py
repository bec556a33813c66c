import pytest

from skydure.auth.passwords import hash_password
from tests.accounts import (
    EMAIL,
    PASSWORD,
    build_session_headers,
    get_error,
    list_mails,
    refresh_session,
    send_invitation,
    sign_in,
    sign_up,
)
from tests.factories import build_headers


def delete_account(client, headers, password=PASSWORD):
    return client.post("/me/delete", json={"password": password}, headers=headers)


@pytest.fixture
def account(factory, team, admin):
    password_hash = hash_password(PASSWORD)
    return factory.create_member(team, role="operator", email=EMAIL, password_hash=password_hash)


def test_deletion_erases_the_personal_data(client, session, account):
    delete_account(client, build_headers(account))

    session.commit()
    assert (account.email, account.display_name, account.password_hash) == (None, "", None)
    assert account.team_id is None


def test_deletion_needs_the_password(client, account):
    response = delete_account(client, build_headers(account), "wrong")

    assert get_error(response) == (422, "wrongPassword")
    assert sign_in(client).status_code == 200


def test_deletion_revokes_every_token(client):
    session_body = sign_up(client).json()
    headers = build_session_headers(session_body)

    delete_account(client, headers)

    assert client.get("/me", headers=headers).status_code == 401
    assert refresh_session(client, session_body["refreshToken"]).status_code == 401


def test_address_can_sign_up_again(client, account):
    delete_account(client, build_headers(account))

    assert sign_up(client).json()["member"]["uid"] != str(account.id)


def test_history_stays_without_a_name(client, factory, admin, account, project):
    parcel = factory.create_parcel(project, assignee_id=account.id)
    payload = {"parcelId": str(parcel.id), "from": "received", "to": "scheduled"}
    item = {"id": "1", "kind": "statusChange", "createdAt": "2026-08-12T09:00:00+09:00"}
    client.post("/sync", json=[item | {"payload": payload}], headers=build_headers(account))

    delete_account(client, build_headers(account))

    delta = client.get(f"/projects/{project.id}/parcels", headers=build_headers(admin)).json()
    directory = client.get("/directory", headers=build_headers(admin)).json()
    assert [event["by"] for event in delta["parcels"][0]["history"]] == [str(account.id)]
    assert [member["uid"] for member in directory["members"]] == [str(admin.id)]


def test_deletion_removes_the_mails_and_invitations_to_the_address(
    client, session, account, other_admin
):
    send_invitation(client, other_admin)

    delete_account(client, build_headers(account))

    assert list_mails(session) == []
    assert client.get("/invitations", headers=build_headers(other_admin)).json() == []


def test_deactivated_member_can_delete_the_account(client, session, account):
    account.active = False
    session.commit()

    assert delete_account(client, build_headers(account)).status_code == 204


def test_last_admin_of_a_team_in_use_cannot_delete_the_account(client, session, admin, project):
    admin.password_hash = hash_password(PASSWORD)
    session.commit()

    assert get_error(delete_account(client, build_headers(admin))) == (409, "lastAdmin")

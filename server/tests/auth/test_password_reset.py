from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from skydure.auth.models import PasswordReset
from skydure.auth.tasks import delete_expired_rows
from tests.accounts import (
    EMAIL,
    build_session_headers,
    get_error,
    list_mails,
    read_latest_code,
    refresh_session,
    sign_in,
    sign_up,
)

NEW_PASSWORD = "new-password-2027"
REFUSAL = (422, "invalidCode")


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, **values):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD} | values
    return client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def old_session(client):
    return sign_up(client).json()


@pytest.fixture
def code(client, session, old_session):
    request_reset(client)
    return read_latest_code(session)


def test_reset_replaces_the_password(client, code):
    confirm_reset(client, code)

    assert sign_in(client).status_code == 401
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_returns_a_session(client, code):
    session_body = confirm_reset(client, code).json()

    assert refresh_session(client, session_body["refreshToken"]).status_code == 200


def test_reset_revokes_the_earlier_tokens(client, old_session, code):
    confirm_reset(client, code)

    assert refresh_session(client, old_session["refreshToken"]).status_code == 401
    assert client.get("/me", headers=build_session_headers(old_session)).status_code == 401


def test_code_works_once(client, code):
    confirm_reset(client, code)

    assert get_error(confirm_reset(client, code)) == REFUSAL


def test_code_expires_after_30_minutes(client, code):
    with time_machine.travel(timedelta(minutes=30)):
        assert get_error(confirm_reset(client, code)) == REFUSAL


def test_new_request_replaces_the_code(client, session, code):
    request_reset(client)

    assert get_error(confirm_reset(client, code)) == REFUSAL
    assert confirm_reset(client, read_latest_code(session)).status_code == 200


def test_code_is_bound_to_its_address(client, code):
    sign_up(client, email="other@example.com")

    assert get_error(confirm_reset(client, code, email="other@example.com")) == REFUSAL


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 422)])
def test_code_allows_ten_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, "0000-0000")

    assert confirm_reset(client, code).status_code == expected_status


def test_weak_password_does_not_use_up_the_code(client, code):
    assert get_error(confirm_reset(client, code, password="short")) == (422, "weakPassword")
    assert confirm_reset(client, code).status_code == 200


def test_unknown_address_gets_the_same_responses_and_no_mail(client, session, code):
    response = request_reset(client, "nobody@example.com")
    refusal = confirm_reset(client, "0000-0000", email="nobody@example.com")

    assert response.status_code == 204
    assert refusal.json() == confirm_reset(client, "0000-0000").json()
    assert [mail.recipient for mail in list_mails(session) if mail.state == "queued"] == [EMAIL]


def test_reset_lifts_the_sign_in_limit(client, code):
    for _ in range(10):
        sign_in(client, password="wrong")

    confirm_reset(client, code)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_cleanup_deletes_an_expired_reset_and_its_mail(session, code):
    with time_machine.travel(timedelta(minutes=30)):
        delete_expired_rows()

    assert list_mails(session) == []
    assert session.scalars(select(PasswordReset)).all() == []

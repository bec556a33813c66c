import unicodedata
from functools import partial

import pytest

from skydure.auth.passwords import get_crypt_context, hash_password, list_policy_violations
from tests.accounts import (
    EMAIL,
    PASSWORD,
    build_session_headers,
    get_error,
    refresh_session,
    run_concurrently,
    sign_in,
    sign_up,
)
from tests.support import load_vectors


@pytest.mark.parametrize("vector", load_vectors("passwordPolicy"), ids=lambda case: case["name"])
def test_password_policy_matches_vector(vector):
    password = unicodedata.normalize("NFC", vector["password"])

    assert list_policy_violations(password, vector["email"]) == vector["violations"]


def test_new_account_has_no_team(client):
    session_body = sign_up(client).json()

    assert client.get("/me", headers=build_session_headers(session_body)).json() == {
        "uid": session_body["member"]["uid"],
        "email": "junho@example.com",
        "displayName": "이준호",
        "teamId": None,
        "teamName": None,
        "role": None,
        "workTeamId": None,
        "active": True,
    }


def test_sign_up_refuses_a_weak_password(client):
    assert get_error(sign_up(client, password="short1")) == (422, "weakPassword")


@pytest.mark.parametrize(
    "values",
    [
        {"email": "junho"},
        {"email": "junho@example.com\r\nBcc: other@example.com"},
        {"email": f"{'a' * 250}@example.com"},
        {"displayName": " "},
        {"displayName": "가" * 51},
        {"password": "a1" * 65},
    ],
)
def test_sign_up_refuses_a_malformed_field(client, values):
    assert get_error(sign_up(client, **values)) == (422, "invalidRequest")


def test_address_is_taken_in_any_letter_case(client):
    sign_up(client)

    assert get_error(sign_up(client, email="JunHo@Example.com")) == (409, "emailTaken")


def test_concurrent_sign_ups_create_one_account(client):
    responses = run_concurrently(*[partial(sign_up, client)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_sign_in_ignores_the_case_and_padding_of_the_address(client):
    sign_up(client)

    assert sign_in(client, email=" JUNHO@example.com ").status_code == 200


def test_long_hangul_password_is_compared_in_full(client):
    sign_up(client, password=f"{'가' * 40}1")

    assert sign_in(client, password=f"{'가' * 40}1").status_code == 200
    assert sign_in(client, password=f"{'가' * 40}2").status_code == 401


def test_decomposed_hangul_matches_the_composed_password(client):
    password = "하늘두레공동방제단1"
    sign_up(client, password=password)

    assert sign_in(client, password=unicodedata.normalize("NFD", password)).status_code == 200


def test_unknown_address_and_wrong_password_get_the_same_response(client):
    sign_up(client)

    wrong_password = sign_in(client, password="another-password1")
    unknown_address = sign_in(client, email="nobody@example.com")

    assert get_error(wrong_password) == (401, "invalidCredentials")
    assert (unknown_address.status_code, unknown_address.text) == (401, wrong_password.text)


def test_unknown_address_costs_a_password_hash(client, monkeypatch):
    hashed_passwords = []
    monkeypatch.setattr(get_crypt_context(), "hash", hashed_passwords.append)

    sign_in(client)

    assert hashed_passwords == [PASSWORD]


def test_deactivated_member_keeps_a_session_without_team_access(client, factory, team):
    factory.create_member(team, email=EMAIL, password_hash=hash_password(PASSWORD), active=False)

    session_body = refresh_session(client, sign_in(client).json()["refreshToken"]).json()
    response = client.get("/projects", headers=build_session_headers(session_body))

    assert session_body["member"]["active"] is False
    assert get_error(response) == (401, "memberDeactivated")

from datetime import timedelta
from functools import partial

import jwt
import pytest
import time_machine
from sqlalchemy import select

from skydure.auth.models import RefreshTokenChain
from skydure.auth.tasks import delete_expired_rows
from tests.accounts import (
    build_session_headers,
    get_error,
    refresh_session,
    run_concurrently,
    sign_in,
    sign_up,
)

REFUSAL = (401, "invalidRefreshToken")


@pytest.fixture
def refresh_token(client):
    return sign_up(client).json()["refreshToken"]


def rotate_token(client, refresh_token):
    return refresh_session(client, refresh_token).json()["refreshToken"]


def test_refresh_returns_a_new_token(client, refresh_token):
    assert rotate_token(client, refresh_token) != refresh_token


def test_every_retry_after_a_lost_response_gets_the_same_successor(client, refresh_token):
    successors = {rotate_token(client, refresh_token) for _ in range(5)}

    assert len(successors) == 1
    assert refresh_session(client, successors.pop()).status_code == 200


def test_concurrent_refreshes_get_the_same_successor(client, refresh_token):
    successors = run_concurrently(*[partial(rotate_token, client, refresh_token)] * 8)

    assert len(set(successors)) == 1


def test_token_is_refused_once_its_successor_is_used(client, refresh_token):
    rotate_token(client, rotate_token(client, refresh_token))

    assert get_error(refresh_session(client, refresh_token)) == REFUSAL


def test_late_retry_of_an_old_token_leaves_the_current_one_valid(client, refresh_token):
    current_token = rotate_token(client, rotate_token(client, refresh_token))
    refresh_session(client, refresh_token)

    assert refresh_session(client, current_token).status_code == 200


@pytest.mark.parametrize("template", ["", ".", "토큰", "{chain_id}", "{chain_id}.wrong"])
def test_malformed_token_is_refused(client, refresh_token, template):
    malformed_token = template.format(chain_id=refresh_token.partition(".")[0])

    assert get_error(refresh_session(client, malformed_token)) == REFUSAL


def test_token_is_not_stored(session, refresh_token):
    row = session.execute(select(RefreshTokenChain.__table__)).one()

    assert refresh_token.partition(".")[2] not in str(tuple(row))


def test_token_expires_after_90_days_without_use(client, refresh_token):
    with time_machine.travel(timedelta(days=90)):
        assert get_error(refresh_session(client, refresh_token)) == REFUSAL


def test_use_extends_the_lifetime(client, refresh_token):
    with time_machine.travel(timedelta(days=89)):
        successor = rotate_token(client, refresh_token)
    with time_machine.travel(timedelta(days=178)):
        assert refresh_session(client, successor).status_code == 200


def test_sign_out_revokes_only_that_device(client, refresh_token):
    other_device_token = sign_in(client).json()["refreshToken"]
    successor = rotate_token(client, refresh_token)

    client.post("/auth/logout", json={"refreshToken": refresh_token})

    assert get_error(refresh_session(client, successor)) == REFUSAL
    assert refresh_session(client, other_device_token).status_code == 200


def test_access_token_expires_after_15_minutes(client):
    headers = build_session_headers(sign_up(client).json())

    with time_machine.travel(timedelta(minutes=15, seconds=1)):
        assert client.get("/me", headers=headers).status_code == 401


def test_access_token_with_another_signature_is_refused(client):
    claims = jwt.decode(sign_up(client).json()["accessToken"], options={"verify_signature": False})
    access_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert client.get("/me", headers={"Authorization": f"Bearer {access_token}"}).status_code == 401


def test_cleanup_deletes_only_expired_tokens(client, session, refresh_token):
    with time_machine.travel(timedelta(days=91)):
        current_token = sign_in(client).json()["refreshToken"]
        delete_expired_rows()

    chain_ids = session.scalars(select(RefreshTokenChain.id)).all()
    assert chain_ids == [int(current_token.partition(".")[0])]

import socket
from datetime import timedelta
from functools import partial

import limits
import pytest
import time_machine
from fastapi import Request
from redis import Redis

from skydure.auth import rate_limits
from skydure.auth.passwords import hash_password
from skydure.auth.rate_limiter import RateLimiter
from skydure.auth.settings import AuthSettings, get_auth_settings
from skydure.redis_client import get_redis
from skydure.settings import get_settings
from tests.accounts import (
    EMAIL,
    PASSWORD,
    get_error,
    run_concurrently,
    send_invitation,
    sign_in,
    sign_up,
)
from tests.factories import build_headers

REFUSAL = (429, "rateLimited")


@pytest.fixture
def set_limit(monkeypatch):
    return lambda name, value: monkeypatch.setattr(get_auth_settings(), name, limits.parse(value))


@pytest.fixture
def redis_socket(monkeypatch):
    """The limiter's Redis address. It refuses connections, or after listen() never answers."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        limiter = RateLimiter(Redis.from_url(url, socket_timeout=0.1), "unused")
        monkeypatch.setattr(rate_limits, "get_rate_limiter", lambda: limiter)
        yield bound_socket


def fail_sign_in(client, attempt_count):
    for _ in range(attempt_count):
        assert sign_in(client, password="wrong").status_code == 401


@pytest.mark.parametrize("registered_email", [EMAIL, "other@example.com"])
def test_eleventh_attempt_is_refused_for_any_address(client, registered_email):
    sign_up(client, email=registered_email)
    fail_sign_in(client, 10)

    response = sign_in(client)

    assert get_error(response) == REFUSAL
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_concurrent_attempts_cannot_exceed_the_limit(client):
    responses = run_concurrently(*[partial(sign_in, client)] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4


def test_limit_ends_after_15_minutes(client):
    sign_up(client)
    fail_sign_in(client, 10)

    with time_machine.travel(timedelta(minutes=15, seconds=1)):
        assert sign_in(client).status_code == 200


def test_successful_sign_in_clears_the_failures(client):
    sign_up(client)
    fail_sign_in(client, 9)
    sign_in(client)
    fail_sign_in(client, 9)

    assert sign_in(client).status_code == 200


def test_100_operators_sign_in_from_one_ip_address(client, factory, team):
    password_hash = hash_password(PASSWORD)
    emails = [factory.create_member(team, password_hash=password_hash).email for _ in range(100)]

    responses = run_concurrently(*[partial(sign_in, client, email=email) for email in emails])

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("setting_name", "path"),
    [
        ("rate_limit_sign_in_per_ip", "/auth/login"),
        ("rate_limit_sign_up_per_ip", "/auth/signup"),
        ("rate_limit_reset_per_ip", "/auth/password-reset"),
        ("rate_limit_reset_per_ip", "/auth/password-reset/confirm"),
    ],
)
def test_ip_address_is_limited_across_accounts(client, set_limit, setting_name, path):
    set_limit(setting_name, "1/hour")
    body = {"password": PASSWORD, "displayName": "이준호", "code": "0000-0000"}

    first_response = client.post(path, json=body | {"email": "first@example.com"})
    second_response = client.post(path, json=body | {"email": "second@example.com"})

    assert first_response.status_code != 429
    assert get_error(second_response) == REFUSAL


def test_address_gets_five_reset_mails_an_hour(client):
    responses = [client.post("/auth/password-reset", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_recipient_gets_five_invitation_mails_an_hour(client, admin):
    assert [send_invitation(client, admin).status_code for _ in range(6)] == [201] * 5 + [429]


def test_admin_is_limited_across_recipients(client, admin, set_limit):
    set_limit("rate_limit_invitations_per_admin", "1/day")
    send_invitation(client, admin)

    assert get_error(send_invitation(client, admin, email="other@example.com")) == REFUSAL


def test_member_gets_twenty_code_attempts_an_hour(client, factory):
    headers = build_headers(factory.create_member(None))
    accept = partial(client.post, "/invitations/accept", json={"code": "x"}, headers=headers)

    assert [accept().status_code for _ in range(21)] == [422] * 20 + [429]


def test_redis_keys_contain_no_address(client):
    fail_sign_in(client, 1)

    keys = list(get_redis().scan_iter(f"{get_settings().redis_key_prefix}limits*"))

    assert len(keys) == 2
    assert b"junho" not in b"".join(keys)


def test_sign_in_works_and_stays_limited_while_redis_is_stopped(client, redis_socket):
    sign_up(client)
    assert sign_in(client).status_code == 200

    fail_sign_in(client, 10)

    assert get_error(sign_in(client)) == REFUSAL


def test_frozen_redis_delays_only_the_first_request(client, redis_socket):
    redis_socket.listen()
    redis_socket.setblocking(False)
    sign_up(client)
    redis_socket.accept()[0].close()

    assert sign_in(client).status_code == 200
    with pytest.raises(BlockingIOError):
        redis_socket.accept()


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_grouped_by_prefix(host, expected_network):
    request = Request({"type": "http", "client": (host, 50000)})

    assert rate_limits.get_client_network(request) == expected_network


def test_limit_is_read_from_the_environment(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT_SIGN_IN_PER_IP", "5000/minute")

    assert str(AuthSettings().rate_limit_sign_in_per_ip) == "5000 per 1 minute"

import pytest
from pydantic import ValidationError

from skydure.database import open_transaction, run_after_commit
from skydure.logs import redact_phone_numbers
from skydure.settings import Settings
from tests.factories import build_headers


def test_readiness_is_ok_with_mysql_and_redis(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_response_is_not_cacheable(client, admin):
    response = client.get("/projects", headers=build_headers(admin))

    assert response.headers["Cache-Control"] == "no-store"


def test_unknown_route_has_an_error_code(client):
    assert client.get("/unknown").json()["code"] == "notFound"


def test_validation_error_does_not_echo_the_input(client, admin):
    response = client.post("/projects", json={"name": ["secret"]}, headers=build_headers(admin))

    assert response.status_code == 422
    assert "secret" not in response.text


def test_oversized_body_is_refused(client, admin):
    response = client.post("/projects", content=b" " * 5_000_000, headers=build_headers(admin))

    assert response.status_code == 413


def test_short_signing_secret_is_refused(monkeypatch):
    monkeypatch.setenv("SIGNING_SECRET", "secret")

    with pytest.raises(ValidationError, match="signing_secret"):
        Settings()


@pytest.mark.parametrize("phone", ["+821012345678", "821012345678", "010-1234-5678", "01012345678"])
def test_log_line_has_no_phone_number(phone):
    event = redact_phone_numbers(None, "info", {"event": f"invalid destination {phone}"})

    assert event == {"event": "invalid destination [phone]"}


def test_identical_after_commit_calls_run_once(migrated_database):
    calls = []

    with open_transaction() as session:
        run_after_commit(session, calls.append, 1)
        run_after_commit(session, calls.append, 1)

    assert calls == [1]


def test_after_commit_call_is_dropped_on_rollback(migrated_database):
    calls = []

    def fail_transaction():
        with open_transaction() as session:
            run_after_commit(session, calls.append, 1)
            raise LookupError

    with pytest.raises(LookupError):
        fail_transaction()

    assert calls == []

from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr

from skydure.mail.delivery import claim_due_mail, deliver_due_mails
from skydure.worker import celery_app
from tests.accounts import list_mails, read_latest_code, run_concurrently, send_invitation
from tests.factories import build_headers


@pytest.fixture
def invitation(client, admin):
    return send_invitation(client, admin).json()


def get_mail_state(client, admin):
    return client.get("/invitations", headers=build_headers(admin)).json()[0]["mailState"]


def deliver_after(**delay):
    with time_machine.travel(timedelta(**delay)):
        deliver_due_mails()


def test_invitation_arrives_in_korean_and_english(session, start_sink, invitation):
    sink = start_sink()
    code = read_latest_code(session)

    deliver_due_mails()

    (message,) = sink.messages
    assert message["To"] == "junho@example.com"
    assert message["Subject"] == "[하늘두레] 김제 드론방제단 초대 코드 / SkyDure invitation code"
    assert message.get_content().splitlines()[:4] == [
        "김도현님이 하늘두레의 '김제 드론방제단'에 초대했습니다. (역할: 방제사)",
        '김도현 invited you to "김제 드론방제단" on SkyDure. (Role: operator)',
        "",
        code,
    ]


def test_team_name_stays_text(client, factory, start_sink):
    sink = start_sink()
    send_invitation(client, factory.create_member(factory.create_team(name="{code}\u2028Bcc: x")))

    deliver_due_mails()

    assert sink.messages[0]["Subject"].startswith("[하늘두레] {code} Bcc: x")
    assert "Bcc" not in sink.messages[0]


def test_code_is_erased_after_delivery(session, start_sink, invitation):
    start_sink()

    deliver_due_mails()

    assert [(mail.state, mail.body) for mail in list_mails(session)] == [("sent", "")]


def test_concurrent_workers_send_each_mail_once(client, admin, start_sink):
    sink = start_sink()
    for index in range(6):
        send_invitation(client, admin, email=f"operator{index}@example.com")

    run_concurrently(*[deliver_due_mails] * 3)

    assert len(sink.messages) == 6


def test_mail_is_retried_after_an_outage(start_sink, invitation):
    deliver_due_mails()
    sink = start_sink()

    deliver_after(minutes=1)

    assert len(sink.messages) == 1


def test_mail_of_a_killed_worker_is_sent_a_minute_later(start_sink, invitation):
    sink = start_sink()
    claim_due_mail()

    deliver_due_mails()
    assert sink.messages == []
    deliver_after(minutes=1)
    assert len(sink.messages) == 1


@pytest.mark.parametrize(
    ("reply", "expected_state"), [("550 No such user", "failed"), ("451 Try later", "queued")]
)
def test_only_a_permanent_refusal_fails_the_mail(
    client, admin, start_sink, invitation, reply, expected_state
):
    start_sink().recipient_reply = reply

    deliver_due_mails()

    assert get_mail_state(client, admin) == expected_state


def test_mail_fails_after_eight_attempts(client, admin, mail_settings, invitation):
    for attempt_index in range(8):
        assert get_mail_state(client, admin) == "queued"
        deliver_after(hours=2 * attempt_index)

    assert get_mail_state(client, admin) == "failed"


def test_mail_with_an_expired_code_is_not_sent(start_sink, invitation):
    sink = start_sink()

    deliver_after(days=7)

    assert sink.messages == []


def test_login_follows_starttls(mail_settings, start_sink, tls_context, invitation):
    sink = start_sink(tls_context=tls_context, require_starttls=True)
    mail_settings.smtp_tls = "starttls"
    mail_settings.smtp_username = "skydure"
    mail_settings.smtp_password = SecretStr("smtp-password")

    deliver_due_mails()

    assert (sink.logins, len(sink.messages)) == ([(b"skydure", b"smtp-password")], 1)


def test_mail_is_sent_over_implicit_tls(mail_settings, start_sink, tls_context, invitation):
    sink = start_sink(ssl_context=tls_context)
    mail_settings.smtp_tls = "tls"

    deliver_due_mails()

    assert len(sink.messages) == 1


def test_mail_waits_if_the_server_lacks_starttls(
    client, admin, mail_settings, start_sink, invitation
):
    sink = start_sink()
    mail_settings.smtp_tls = "starttls"

    deliver_due_mails()

    assert (sink.messages, get_mail_state(client, admin)) == ([], "queued")


def test_beat_schedules_the_sweep_and_the_cleanups():
    celery_app.finalize()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} >= {
        "skydure.auth.tasks.delete_expired_rows",
        "skydure.mail.tasks.deliver_mails",
        "skydure.teams.tasks.clean_up_invitations",
    }

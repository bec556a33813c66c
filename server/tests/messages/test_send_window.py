"""The send delay, the send window and expiry. The process's time zone is UTC."""

import time

import pytest

from skydure.messages.tasks import expire_messages
from tests.messages.support import build_seoul_time, queue_messages


def move_clock(clock, time_text, day=12):
    clock.move_to(build_seoul_time(time_text, day).timestamp())


@pytest.mark.parametrize(
    ("time_text", "expected_count"),
    [("06:59:59", 0), ("07:00:00", 1), ("20:59:59", 1), ("21:00:00", 0)],
)
def test_window_is_seven_to_twenty_one_in_seoul(
    smsc, gateway, clock, parcel, queue_due_messages, time_text, expected_count
):
    queue_due_messages(parcel)
    move_clock(clock, time_text, day=13)

    gateway.dispatch_all()

    assert time.localtime().tm_gmtoff == 0
    assert len(smsc.list_messages()) == expected_count


def test_backlog_stops_at_twenty_one_and_resumes_at_seven(
    api, smsc, gateway, clock, factory, project, queue_due_messages
):
    queue_due_messages(*(factory.create_parcel(project) for _ in range(5)))
    move_clock(clock, "20:59:58")

    while gateway.dispatcher.dispatch_round():
        clock.shift(1)
    assert len(smsc.list_messages()) == 2
    waiting = {(item["waitReason"], item["sendAt"]) for item in api.list_messages(state="queued")}
    assert waiting == {("outsideWindow", "2027-08-13T07:00:00+09:00")}

    move_clock(clock, "07:00", day=13)
    gateway.dispatch_all()
    assert len(smsc.list_messages()) == 5


def test_message_sent_next_morning_carries_the_date_of_its_event(api, smsc, gateway, clock, parcel):
    api.save_template("{date}", "completed")
    move_clock(clock, "23:30")
    api.change_status(parcel, "received", "completed")

    move_clock(clock, "07:00", day=13)
    gateway.dispatch_all()

    assert smsc.list_bodies() == ["8월 12일"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_message_waits_for_the_send_delay(
    session, smsc, gateway, clock, project, parcel, elapsed_seconds, expected_count
):
    queue_messages(session, project, [parcel])
    clock.shift(elapsed_seconds)

    gateway.dispatch_all()

    assert len(smsc.list_messages()) == expected_count


def test_missing_number_fails_at_once_at_night(api, clock, factory, project):
    move_clock(clock, "23:00")

    api.change_status(factory.create_parcel(project, owner_phone=None), "received", "scheduled")

    message = api.get_message()
    assert (message["state"], message["error"]) == ("failed", "invalid number")


@pytest.mark.parametrize(
    ("time_text", "expected_state"), [("09:59:59", "queued"), ("10:00", "expired")]
)
def test_message_expires_after_48_hours(api, clock, parcel, time_text, expected_state):
    api.change_status(parcel, "received", "scheduled")
    move_clock(clock, time_text, day=14)

    expire_messages()

    assert api.list_states() == [expected_state]


def test_overdue_message_is_not_sent_before_the_expiry_task_runs(
    smsc, gateway, clock, parcel, queue_due_messages
):
    queue_due_messages(parcel)
    move_clock(clock, "10:00", day=14)

    gateway.dispatch_all()

    assert smsc.list_messages() == []

"""What reaches the simulator over a real socket, and what its answers do."""

import pytest

from skydure.messages.gateway.interface import GatewayConnectionError
from tests.messages.support import queue_messages


def test_message_reaches_owner_and_is_delivered(api, smsc, gateway, parcel, queue_due_messages):
    queue_due_messages(parcel)

    gateway.dispatch_all()

    [message] = smsc.list_messages()
    assert (message["from"], message["to"]) == ("0635400000", "821012344821")
    assert (
        message["body"]
        == "[김제 드론방제단] 박순자님, 죽산리 412-3 방제를 8월 12일에 시작했습니다."
    )
    gateway.receive_until(lambda: api.list_states() == ["delivered"])


@pytest.mark.parametrize(
    ("body", "is_long"),
    [("가" * 45, False), ("가" * 45 + ".", True), ("a" * 90, False), ("똠" * 1000, True)],
    ids=["90 bytes", "91 bytes", "90 ASCII bytes", "2000 bytes"],
)
def test_body_over_90_bytes_is_long(api, smsc, gateway, parcel, queue_due_messages, body, is_long):
    api.save_template(body)
    queue_due_messages(parcel)

    gateway.dispatch_all()

    assert [(item["body"], item["isLong"]) for item in smsc.list_messages()] == [(body, is_long)]


@pytest.mark.parametrize(
    ("owner_name", "expected_body"),
    [("{team}", "{team}님"), ("Nguyễn", "Nguy□n님"), ("김\x00철수", "김 철수님")],
)
def test_owner_name_is_sent_as_plain_cp949_text(
    api, smsc, gateway, factory, project, queue_due_messages, owner_name, expected_body
):
    api.save_template("{owner}님")
    queue_due_messages(factory.create_parcel(project, owner_name=owner_name))

    gateway.dispatch_all()

    assert smsc.list_bodies() == [expected_body]


@pytest.mark.parametrize(
    ("template", "owner_name"),
    [("가" * 996 + "{owner}", "가" * 5), ("{owner}", "")],
    ids=["2002 bytes", "empty"],
)
def test_rendered_body_of_invalid_length_fails_unsent(
    api, smsc, gateway, factory, project, queue_due_messages, template, owner_name
):
    api.save_template(template)
    queue_due_messages(factory.create_parcel(project, owner_name=owner_name))

    gateway.dispatch_all()

    assert api.list_states() == ["invalid length"]
    assert smsc.list_messages() == []


@pytest.mark.parametrize("action", ["throttle", "queueFull", "systemError"])
def test_temporary_refusal_is_retried_after_a_delay(
    api, smsc, gateway, clock, parcel, queue_due_messages, action
):
    smsc.set_behavior(submitActions=[action])
    queue_due_messages(parcel)

    gateway.dispatch_all()
    assert (api.list_states(), smsc.list_messages()) == (["queued"], [])
    clock.shift(5)
    gateway.dispatch_all()

    assert len(smsc.list_messages()) == 1
    assert api.get_message()["attempts"] == 2


@pytest.mark.parametrize(
    ("action", "expected_error"), [("reject", "rejected"), ("invalidNumber", "invalid number")]
)
def test_permanent_refusal_fails_the_message(
    api, smsc, gateway, parcel, queue_due_messages, action, expected_error
):
    smsc.set_behavior(submitActions=[action])
    queue_due_messages(parcel)

    gateway.dispatch_all()

    assert api.list_states() == [expected_error]


@pytest.mark.parametrize("action", ["drop", "ignore"])
def test_unanswered_submit_is_never_repeated(
    api, smsc, connect_gateway, clock, parcel, queue_due_messages, action
):
    smsc.set_behavior(submitActions=[action])
    queue_due_messages(parcel)

    with pytest.raises(GatewayConnectionError):
        connect_gateway(smpp_timeout_seconds=1).dispatch_all()
    clock.shift(3600)
    connect_gateway().dispatch_all()

    assert api.list_states() == ["delivery unknown"]
    assert len(smsc.list_messages()) == 1


def test_connection_closed_before_the_submit_costs_no_attempt(
    api, smsc, gateway, parcel, queue_due_messages
):
    queue_due_messages(parcel)
    smsc.drop_connections()

    with pytest.raises(GatewayConnectionError):
        gateway.dispatch_all()

    message = api.get_message()
    assert (message["state"], message["attempts"]) == ("queued", 0)


def test_later_message_waits_for_a_retried_earlier_one(
    api, smsc, gateway, clock, parcel, queue_due_messages
):
    api.save_template("{status}", "started")
    api.save_template("{status}", "completed")
    smsc.set_behavior(submitActions=["systemError"])
    queue_due_messages(parcel, status="started")
    queue_due_messages(parcel, status="completed")

    gateway.dispatch_all()
    clock.shift(5)
    gateway.dispatch_all()

    assert smsc.list_bodies() == ["방제 중", "방제 완료"]


def test_backlog_of_one_team_does_not_delay_another_team(
    session, smsc, gateway, clock, factory, project, other_project
):
    queue_messages(session, project, [factory.create_parcel(project) for _ in range(20)])
    other_parcel = factory.create_parcel(other_project, owner_phone="+821099990000")
    queue_messages(session, other_project, [other_parcel])
    clock.shift(30)

    gateway.dispatcher.dispatch_round()

    assert sorted(item["to"] for item in smsc.list_messages()) == ["821012344821", "821099990000"]


def test_team_without_sender_number_waits_and_delays_nobody(
    api, session, smsc, gateway, factory, team, other_project, parcel, queue_due_messages
):
    team.sender_number = None
    other_parcel = factory.create_parcel(other_project, owner_phone="+821099990000")
    queue_messages(session, other_project, [other_parcel])
    queue_due_messages(parcel)

    gateway.dispatch_all()

    assert [item["to"] for item in smsc.list_messages()] == ["821099990000"]
    assert api.get_message()["waitReason"] == "noSenderNumber"


def test_default_sender_number_serves_a_team_without_one(
    smsc, gateway, configure_messages, team, parcel, queue_due_messages
):
    configure_messages(DEFAULT_SENDER_NUMBER="15880000")
    team.sender_number = None
    queue_due_messages(parcel)

    gateway.dispatch_all()

    assert [item["from"] for item in smsc.list_messages()] == ["15880000"]

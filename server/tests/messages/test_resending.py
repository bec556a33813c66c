from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.messages.support import MessagesApi


@pytest.fixture
def rejected_message(api, smsc, gateway, parcel, queue_due_messages):
    smsc.set_behavior(submitActions=["reject"])
    queue_due_messages(parcel)
    gateway.dispatch_all()
    return api.get_message()


@pytest.fixture
def parcel_without_phone(api, factory, project):
    parcel = factory.create_parcel(project, owner_phone=None)
    api.change_status(parcel, "received", "scheduled")
    return parcel


def test_double_tap_resends_once(api, smsc, gateway, clock, rejected_message):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(api.resend_message, [rejected_message] * 2))
    clock.shift(30)
    gateway.dispatch_all()

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(smsc.list_messages()) == 1


def test_delayed_repeat_does_not_resend_a_second_failure(
    api, smsc, gateway, clock, rejected_message
):
    smsc.set_behavior(submitActions=["reject"])
    api.resend_message(rejected_message)
    clock.shift(30)
    gateway.dispatch_all()

    assert api.resend_message(rejected_message).json()["code"] == "messageNotFailed"


def test_resend_needs_no_request_body(api, rejected_message):
    response = api.send_request("POST", f"/outbox/{rejected_message['id']}/resend")

    assert (response.json()["state"], response.json()["error"]) == ("queued", None)


def test_resend_follows_the_current_owner(
    api, session, smsc, gateway, clock, parcel, rejected_message
):
    parcel.owner_name, parcel.owner_phone = "정만수", "+821055556666"
    session.commit()

    api.resend_message(rejected_message)
    clock.shift(30)
    gateway.dispatch_all()

    [message] = smsc.list_messages()
    assert message["to"] == "821055556666"
    assert "정만수님" in message["body"]


def test_message_is_outdated_once_a_later_one_has_gone(
    api, gateway, parcel, queue_due_messages, rejected_message
):
    queue_due_messages(parcel, status="completed")
    gateway.dispatch_all()

    assert api.resend_message(rejected_message).json()["code"] == "messageOutdated"


def test_resend_of_an_overlong_message_takes_the_repaired_template(
    api, smsc, gateway, clock, parcel, queue_due_messages
):
    api.save_template("가" * 996 + "{parcel}")
    queue_due_messages(parcel)
    gateway.dispatch_all()
    api.save_template("{parcel} 시작")

    api.resend_message(api.get_message())
    clock.shift(30)
    gateway.dispatch_all()

    assert smsc.list_bodies() == ["죽산리 412-3 시작"]


def test_resend_without_a_number_is_refused(api, parcel_without_phone):
    assert api.resend_message(api.get_message()).json()["code"] == "ownerPhoneMissing"


def test_operator_resends_only_for_own_parcels(
    client, session, operator, project, parcel, rejected_message
):
    operator_api = MessagesApi(client, operator, project)
    assert operator_api.resend_message(rejected_message).status_code == 404

    parcel.assignee_id = operator.id
    session.commit()

    assert operator_api.resend_message(rejected_message).status_code == 200


def test_another_team_can_neither_resend_nor_correct(
    client, other_admin, project, parcel, rejected_message
):
    other_api = MessagesApi(client, other_admin, project)

    assert other_api.resend_message(rejected_message).status_code == 404
    assert other_api.replace_phone(parcel, "010-5555-6666").status_code == 404


def test_correction_resends_in_the_same_step(api, smsc, gateway, clock, parcel_without_phone):
    resend = {"messageId": api.get_message()["id"], "attempts": 0}

    response = api.replace_phone(parcel_without_phone, "010-5555-6666", resend=resend)
    clock.shift(30)
    gateway.dispatch_all()

    assert response.json() == {
        "displayLabel": "죽산리 412-3",
        "ownerName": "박순자",
        "ownerPhoneMasked": "010-****-6666",
        "isResent": True,
    }
    assert [message["to"] for message in smsc.list_messages()] == ["821055556666"]


def test_correction_is_kept_when_its_message_was_cancelled(api, parcel_without_phone):
    resend = {"messageId": api.get_message()["id"]}
    api.change_status(parcel_without_phone, "scheduled", "received")

    result = api.replace_phone(parcel_without_phone, "01055556666", resend=resend).json()

    assert (result["ownerPhoneMasked"], result["isResent"]) == ("010-****-6666", False)


def test_correction_redirects_a_queued_message(api, smsc, gateway, parcel, queue_due_messages):
    queue_due_messages(parcel)

    api.replace_phone(parcel, "010-5555-6666")
    gateway.dispatch_all()

    assert [message["to"] for message in smsc.list_messages()] == ["821055556666"]


def test_correction_reaches_phones_in_the_next_delta(api, project, parcel):
    path = f"/projects/{project.id}/parcels"
    cursor = api.get_resource(path).json()["cursor"]

    api.replace_phone(parcel, "010-5555-6666")

    [changed_parcel] = api.get_resource(path, since=cursor).json()["parcels"]
    assert changed_parcel["ownerPhoneMasked"] == "010-****-6666"


@pytest.mark.parametrize("phone", ["", "010-555-6666", "063-540-0000", "010-5555-66667"])
def test_correction_refuses_an_invalid_number(api, parcel, phone):
    assert api.replace_phone(parcel, phone).json()["code"] == "invalidPhone"


def test_correction_for_a_previous_owner_is_refused(api, parcel):
    response = api.replace_phone(parcel, "010-5555-6666", ownerName="정만수")

    assert response.json()["code"] == "ownerChanged"

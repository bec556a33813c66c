"""A stale message is neither sent nor resendable."""

from concurrent.futures import ThreadPoolExecutor

from skydure.database import open_transaction
from skydure.messages.outgoing import cancel_event_message
from tests.messages.support import build_seoul_time
from tests.support import wait_until


def test_undo_within_the_send_delay_stops_the_message(api, smsc, gateway, clock, parcel):
    event_id = api.change_status(parcel, "received", "scheduled")

    result = api.undo_event(parcel, event_id)
    clock.shift(30)
    gateway.dispatch_all()

    assert result["messageAlreadySent"] is False
    assert (api.list_states(), smsc.list_messages()) == (["cancelled"], [])


def test_undo_during_the_submit_reports_that_the_message_has_gone(
    api, smsc, gateway, clock, parcel
):
    smsc.set_behavior(submitActions=["hold"])
    event_id = api.change_status(parcel, "received", "scheduled")
    clock.shift(30)

    with ThreadPoolExecutor() as executor:
        dispatch = executor.submit(gateway.dispatch_all)
        wait_until(smsc.list_messages)
        result = api.undo_event(parcel, event_id)
        smsc.release_held()
        dispatch.result()

    assert result["messageAlreadySent"] is True
    gateway.receive_until(lambda: api.list_states() == ["delivered"])


def test_uncommitted_undo_keeps_the_gateway_from_the_message(
    api, smsc, gateway, clock, project, parcel
):
    event_id = api.change_status(parcel, "received", "scheduled")
    clock.shift(30)

    with open_transaction() as session:
        cancel_event_message(session, project=project, parcel_id=parcel.id, event_id=event_id)
        gateway.dispatch_all()
    gateway.dispatch_all()

    assert (api.list_states(), smsc.list_messages()) == (["cancelled"], [])


def test_racing_undos_report_exactly_the_messages_that_went(
    api, smsc, start_runner, clock, factory, project
):
    api.save_template("{parcel}", "scheduled")
    parcels = [factory.create_parcel(project, display_label=f"P{index}") for index in range(20)]
    event_ids = [api.change_status(parcel, "received", "scheduled") for parcel in parcels]
    runner = start_runner(smpp_rate_per_second=20)
    clock.shift(30)
    wait_until(smsc.list_messages)

    reported_labels = {
        parcel.display_label
        for parcel, event_id in zip(parcels, event_ids, strict=True)
        if api.undo_event(parcel, event_id)["messageAlreadySent"]
    }
    runner.stop()

    assert sorted(smsc.list_bodies()) == sorted(reported_labels)


def test_reversal_at_night_cancels_only_the_higher_messages(api, smsc, gateway, clock, parcel):
    api.save_template("{status}", "scheduled")
    clock.move_to(build_seoul_time("22:00").timestamp())
    api.change_status(parcel, "received", "scheduled")
    api.change_status(parcel, "scheduled", "started")
    api.change_status(parcel, "started", "completed")

    api.change_status(parcel, "completed", "scheduled")
    clock.move_to(build_seoul_time("07:00", day=13).timestamp())
    gateway.dispatch_all()

    assert smsc.list_bodies() == ["방제 예정"]
    assert api.list_states()[1:] == ["cancelled", "cancelled"]


def test_failed_message_stays_outdated_after_the_status_falls_and_rises(
    api, smsc, gateway, clock, parcel
):
    smsc.set_behavior(submitActions=["reject"])
    api.change_status(parcel, "received", "scheduled")
    clock.shift(30)
    gateway.dispatch_all()

    api.change_status(parcel, "scheduled", "received")
    api.change_status(parcel, "received", "scheduled")

    [failed_message] = api.list_messages(state="failed")
    assert failed_message["isOutdated"] is True
    assert api.resend_message(failed_message).json()["code"] == "messageOutdated"


def test_undo_cancels_a_message_that_failed_without_a_number(api, factory, project):
    parcel = factory.create_parcel(project, owner_phone=None)

    api.undo_event(parcel, api.change_status(parcel, "received", "scheduled"))

    assert api.list_states() == ["cancelled"]

"""The gateway's thread: its lock, reconnects and recovery."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import ValidationError
from sqlalchemy import func, select, text, update

from skydure.clock import get_current_time
from skydure.messages.gateway.interface import GatewayConnectionError
from skydure.messages.gateway.lock import open_gateway_lock
from skydure.messages.heartbeat import is_gateway_reachable
from skydure.messages.models import OutgoingMessage
from skydure.projects.access import lock_project
from tests.messages.support import SteppedGateway, build_smpp_settings
from tests.support import wait_until


@pytest.fixture
def distinct_parcels(api, factory, project):
    api.save_template("{parcel}")
    return [factory.create_parcel(project, display_label=f"P{index}") for index in range(25)]


def wait_for_reachability(session, expected):
    wait_until(lambda: session.rollback() or is_gateway_reachable(session) is expected)


def test_two_workers_send_each_message_once(
    api, smsc, start_runner, distinct_parcels, queue_due_messages
):
    queue_due_messages(*distinct_parcels)

    start_runner()
    start_runner()

    wait_until(lambda: api.list_states() == ["delivered"] * 25)
    assert smsc.list_bodies() == [f"P{index}" for index in range(25)]


def test_two_dispatchers_without_the_lock_still_send_each_message_once(
    smsc, connect_gateway, distinct_parcels, queue_due_messages
):
    queue_due_messages(*distinct_parcels)

    with ThreadPoolExecutor() as executor:
        list(executor.map(SteppedGateway.dispatch_all, [connect_gateway(), connect_gateway()]))

    assert sorted(smsc.list_bodies()) == sorted(f"P{index}" for index in range(25))


def test_standby_worker_takes_over(api, session, start_runner, parcel, queue_due_messages):
    first_runner = start_runner()
    wait_for_reachability(session, True)
    start_runner()

    first_runner.stop()
    queue_due_messages(parcel)

    wait_until(lambda: api.list_states() == ["delivered"])


def test_worker_stops_sending_when_its_lock_is_lost(
    api, session, start_runner, parcel, queue_due_messages
):
    start_runner(smpp_reconnect_seconds=1)
    wait_for_reachability(session, True)

    with open_gateway_lock() as rival_lock:
        # Ending the holder's session is what a MySQL restart does to the lock.
        holder_id = session.scalar(select(func.is_used_lock(rival_lock.name)))
        rival_lock.connection.execute(text(f"KILL CONNECTION {holder_id}"))
        assert rival_lock.acquire(30)
        wait_for_reachability(session, False)
        queue_due_messages(parcel)
        assert api.get_message()["waitReason"] == "gatewayUnreachable"

    wait_until(lambda: api.list_states() == ["delivered"])


def test_attempt_of_a_killed_worker_fails_as_unknown(
    api, session, smsc, start_runner, parcel, queue_due_messages
):
    queue_due_messages(parcel)
    session.execute(update(OutgoingMessage).values(attempts=1, submitted_at=get_current_time()))
    session.commit()

    start_runner()
    wait_for_reachability(session, True)

    assert (api.list_states(), smsc.list_messages()) == (["delivery unknown"], [])


def test_silent_provider_is_noticed_and_reconnected(
    api, session, smsc, start_runner, parcel, queue_due_messages
):
    start_runner(smpp_enquire_link_seconds=0.1, smpp_timeout_seconds=2)
    wait_for_reachability(session, True)

    smsc.set_behavior(isSilent=True)
    wait_for_reachability(session, False)
    queue_due_messages(parcel)
    smsc.set_behavior()

    wait_until(lambda: api.list_states() == ["delivered"])


def test_locked_project_does_not_block_the_gateway(
    api, session, gateway, project, parcel, queue_due_messages
):
    queue_due_messages(parcel)
    lock_project(session, team_id=project.team_id, project_id=project.id)

    gateway.dispatch_all()

    gateway.receive_until(lambda: api.list_states() == ["delivered"])


def test_wrong_password_fails_the_bind(connect_gateway):
    with pytest.raises(GatewayConnectionError, match="Invalid Password"):
        connect_gateway(smpp_password="wrong")


def test_password_that_smpp_would_truncate_is_refused(smsc):
    with pytest.raises(ValidationError, match="smpp_password"):
        build_smpp_settings(smsc, smpp_password="123456789")

"""The gateway as its real Celery process, with its own Redis and simulator."""

from collections import Counter

import pytest
from sqlalchemy import insert, select

from skydure.messages.models import DeliveryReceipt, MessageTemplate, OutgoingMessage
from skydure.parcels.models import Parcel
from tests.messages.smsc import Smsc
from tests.messages.support import queue_messages
from tests.processes import ManagedProcess, build_worker_process, find_free_port
from tests.support import wait_until

MESSAGE_COUNT = 2000
RUN_TIMEOUT_SECONDS = 300


@pytest.fixture
def own_smsc(tmp_path):
    with Smsc(tmp_path) as smsc:
        yield smsc


@pytest.fixture
def own_redis(tmp_path):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    with ManagedProcess(command, directory=tmp_path, port=port) as redis:
        yield redis


@pytest.fixture
def worker(own_smsc, own_redis, configure_messages, empty_database):
    configure_messages(SEND_DELAY_SECONDS=0, SEND_WINDOW_START_HOUR=0, SEND_WINDOW_END_HOUR=24)
    environment = own_smsc.build_environment() | {
        "REDIS_URL": f"redis://127.0.0.1:{own_redis.port}",
        "LOG_LEVEL": "WARNING",
    }
    with build_worker_process("messages", environment) as process:
        yield process


def queue_distinct_messages(session, project, parcel):
    session.get_one(MessageTemplate, (project.id, "started")).body = "{parcel}"
    values = {column.key: getattr(parcel, column.key) for column in Parcel.__table__.columns}
    rows = [
        values | {"id": None, "parcel_no": f"N{index}", "display_label": f"필지 {index}"}
        for index in range(1, MESSAGE_COUNT)
    ]
    session.execute(insert(Parcel), rows)
    parcels = session.execute(select(Parcel.id).filter_by(project_id=project.id)).all()
    queue_messages(session, project, parcels)


def count_states(session):
    rows = session.execute(select(OutgoingMessage.error, OutgoingMessage.state))
    return Counter(error or state for error, state in rows)


def test_faults_leave_no_message_queued_repeated_or_without_its_receipt(
    session, project, parcel, worker, own_smsc, own_redis
):
    def wait_for_received(count):
        wait_until(lambda: len(own_smsc.list_messages()) >= count, RUN_TIMEOUT_SECONDS)

    queue_distinct_messages(session, project, parcel)

    wait_for_received(300)
    worker.kill()
    worker.start()
    wait_for_received(700)
    own_redis.kill()
    wait_for_received(800)
    own_redis.start()
    wait_for_received(1200)
    own_smsc.kill()
    own_smsc.start()
    wait_for_received(1600)
    worker.kill()
    worker.start()
    wait_until(lambda: count_states(session)["queued"] == 0, RUN_TIMEOUT_SECONDS)
    worker.stop()

    bodies = own_smsc.list_bodies()
    assert len(bodies) == len(set(bodies))
    states = count_states(session)
    # Each of the three faults that cut the connection can interrupt one submit.
    assert states["delivery unknown"] <= 3
    assert states["sent"] + states["delivered"] + states["delivery unknown"] == MESSAGE_COUNT
    accepted = session.execute(
        select(OutgoingMessage.provider_id, OutgoingMessage.body, OutgoingMessage.state).where(
            OutgoingMessage.provider_id.is_not(None)
        )
    ).all()
    assert {row.body for row in accepted} <= set(bodies)
    acknowledged_ids = set(own_smsc.list_acknowledged_ids())
    assert acknowledged_ids <= set(session.scalars(select(DeliveryReceipt.provider_id)))
    assert {row.state for row in accepted if row.provider_id in acknowledged_ids} == {"delivered"}

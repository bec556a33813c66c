from contextlib import ExitStack, closing

import pytest
import time_machine

from skydure.messages.settings import get_message_settings
from skydure.messages.tasks import create_gateway_runner
from tests.messages.smsc import Smsc
from tests.messages.support import (
    MessagesApi,
    SteppedGateway,
    build_seoul_time,
    build_smpp_settings,
    queue_messages,
)


@pytest.fixture
def clock():
    """Stands still at 10:00 in Seoul. It travels to a timestamp, so the time zone stays UTC."""
    with time_machine.travel(build_seoul_time("10:00").timestamp(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def configure_messages(monkeypatch):
    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))
        get_message_settings.cache_clear()

    yield set_variables
    get_message_settings.cache_clear()


@pytest.fixture
def api(client, admin, project, clock):
    return MessagesApi(client, admin, project)


@pytest.fixture
def parcel(factory, project):
    return factory.create_parcel(project)


@pytest.fixture
def queue_due_messages(session, factory, project, clock):
    """Queues a message for each of the parcels, and lets the send delay pass."""

    def queue_and_shift(*parcels, status="started"):
        queue_messages(session, project, parcels, status)
        clock.shift(30)

    return queue_and_shift


@pytest.fixture(scope="session")
def running_smsc(tmp_path_factory):
    with Smsc(tmp_path_factory.mktemp("smsc")) as smsc:
        yield smsc


@pytest.fixture
def smsc(running_smsc):
    running_smsc.reset()
    return running_smsc


@pytest.fixture
def connect_gateway(smsc, empty_database):
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(
            closing(SteppedGateway(build_smpp_settings(smsc, **overrides)))
        )


@pytest.fixture
def gateway(connect_gateway):
    return connect_gateway()


@pytest.fixture
def start_runner(smsc, empty_database):
    """Starts the thread that the gateway worker runs."""
    with ExitStack() as stack:

        def start(**overrides):
            runner = create_gateway_runner(build_smpp_settings(smsc, **overrides))
            runner.start()
            stack.callback(runner.stop)
            return runner

        yield start

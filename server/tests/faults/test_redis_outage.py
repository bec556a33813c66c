import json
from contextlib import contextmanager, suppress

import pytest
from websockets import ConnectionClosed

from tests.faults.admin_client import RECOVERY_TIMEOUT_SECONDS, build_status_change
from tests.support import wait_until


@pytest.fixture(params=["stopped", "frozen"])
def interrupt_redis(request, redis):
    is_stopped = request.param == "stopped"
    interrupt, restore = (redis.kill, redis.start) if is_stopped else (redis.freeze, redis.resume)

    @contextmanager
    def hold_outage():
        interrupt()
        yield
        restore()

    return hold_outage


def receive_frame_type(socket):
    return json.loads(socket.recv(RECOVERY_TIMEOUT_SECONDS))["type"]


def is_live(admin):
    with suppress(ConnectionClosed), admin.open_live_socket() as socket:
        return receive_frame_type(socket) == "ready"


def test_sign_in_and_sync_work_without_redis(admin, create_zip, interrupt_redis):
    items = [build_status_change(parcel) for parcel in admin.import_zip(create_zip(3))]

    with interrupt_redis():
        assert admin.send_request("POST", "/auth/login", json=admin.credentials).status_code == 200
        assert admin.sync_items(items) == ["applied"] * 3
        assert admin.count_messages() == 3
        assert admin.get_data("GET", "/ready") == {"status": "degraded"}


def test_live_updates_and_imports_resume_after_a_redis_outage(admin, create_zip, interrupt_redis):
    wait_until(lambda: is_live(admin))
    item = build_status_change(admin.import_zip(create_zip(3))[0])

    with admin.open_live_socket() as socket:
        assert receive_frame_type(socket) == "ready"
        with interrupt_redis():
            job = admin.upload_zip(create_zip(3)).raise_for_status().json()
            # Closing the socket tells the app that it may have missed signals.
            with pytest.raises(ConnectionClosed):
                wait_until(lambda: not receive_frame_type(socket))

    assert admin.wait_for_job(job)["state"] == "previewReady"
    wait_until(lambda: is_live(admin))
    with admin.open_live_socket() as socket:
        assert receive_frame_type(socket) == "ready"
        admin.sync_items([item])
        wait_until(lambda: receive_frame_type(socket) == "parcels")

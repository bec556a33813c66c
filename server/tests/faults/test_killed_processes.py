from concurrent.futures import ThreadPoolExecutor

import httpx2

from tests.faults.admin_client import build_status_change


def test_sync_interrupted_by_an_api_kill_applies_once_on_retry(
    admin, api, create_zip, block_message_writes
):
    items = [build_status_change(parcel) for parcel in admin.import_zip(create_zip(3))]

    with ThreadPoolExecutor() as executor, block_message_writes() as wait_for_blocked_write:
        request = executor.submit(admin.sync_items, items)
        wait_for_blocked_write()
        api.kill()
    api.start()

    assert isinstance(request.exception(), httpx2.TransportError)
    assert admin.list_statuses() == ["received"] * 3
    assert admin.sync_items(items) == ["applied"] * 3
    assert admin.list_statuses() == ["scheduled"] * 3
    assert admin.count_messages() == 3


def test_acknowledged_sync_survives_an_api_kill_and_its_replay_adds_nothing(admin, api, create_zip):
    items = [build_status_change(parcel) for parcel in admin.import_zip(create_zip(3))]
    admin.sync_items(items)

    api.kill()
    api.start()

    assert admin.list_statuses() == ["scheduled"] * 3
    assert admin.sync_items(items) == ["applied"] * 3
    assert admin.count_messages() == 3


def test_confirm_interrupted_by_a_worker_kill_imports_nothing_and_then_resumes(
    admin, worker, create_zip, block_message_writes
):
    admin.enable_received_template()
    job = admin.preview_zip(create_zip(3))

    with block_message_writes() as wait_for_blocked_write:
        admin.confirm_job(job)
        wait_for_blocked_write()
        worker.kill()
    assert admin.list_parcels() == []
    worker.start()

    assert admin.wait_for_job(job)["state"] == "confirmed"
    assert admin.list_statuses() == ["received"] * 3
    assert admin.count_messages() == 3

"""A limit on file size stands in for a full disk, which only root could mount."""

from tests.faults.admin_client import build_status_change
from tests.support import wait_until

# Three parcels fit. The zip of 5,000 does not, and neither do their staged rows.
MAX_FILE_BLOCK_COUNT = 256
LARGE_PARCEL_COUNT = 5000


def restart_with_full_store(process):
    process.kill()
    process.command = [
        "sh",
        "-c",
        f'ulimit -f {MAX_FILE_BLOCK_COUNT}; exec "$@"',
        "sh",
        *process.command,
    ]
    process.start()


def list_stored_files(environment):
    return [path for path in environment["FILE_STORE_DIRECTORY"].rglob("*") if path.is_file()]


def test_upload_that_does_not_fit_is_refused_and_sync_continues(
    admin, api, environment, create_zip
):
    restart_with_full_store(api)

    response = admin.upload_zip(create_zip(LARGE_PARCEL_COUNT))

    assert (response.status_code, response.json()["code"]) == (503, "fileStoreFull")
    assert list_stored_files(environment) == []
    parcels = admin.import_zip(create_zip(3))
    assert admin.sync_items([build_status_change(parcels[0])]) == ["applied"]


def test_preview_that_does_not_fit_fails_its_job_and_frees_its_files(
    admin, worker, environment, create_zip
):
    restart_with_full_store(worker)

    job = admin.preview_zip(create_zip(LARGE_PARCEL_COUNT))

    assert (job["state"], job["errorCode"]) == ("failed", "fileStoreFull")
    assert admin.list_parcels() == []
    wait_until(lambda: list_stored_files(environment) == [])
    assert len(admin.import_zip(create_zip(3))) == 3

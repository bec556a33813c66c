import errno
from datetime import timedelta

import pytest
import time_machine

from skydure.clock import get_current_time
from skydure.imports import confirmation, processing, tasks
from skydure.imports.file_store import get_job_directory
from skydure.imports.processing import hold_worker_lock, process_job
from tests.imports.layers import build_record, build_zip


class WorkerKilled(BaseException):
    pass


def build_failing_function(error):
    def raise_error(*_, **__):
        raise error

    return raise_error


def has_files(job):
    return get_job_directory(int(job["id"])).exists()


def get_import_state(importer):
    project = importer.get_project()
    return project["importState"], project["importError"]


def test_job_goes_from_upload_through_preview_to_confirmed(importer):
    response = importer.post_zip(build_zip())
    states = [(response.json()["state"], get_import_state(importer))]
    job = importer.run_job(response)
    states.append((job["state"], get_import_state(importer)))
    states.append((importer.confirm_job(job)["state"], get_import_state(importer)))

    assert states == [
        ("processing", ("processing", None)),
        ("previewReady", ("none", None)),
        ("confirmed", ("ready", None)),
    ]
    assert (job["fileName"], importer.get_project()["totalAreaM2"]) == ("필지.zip", "3000.00")
    assert not has_files(job)


def test_latest_job_is_found_again(importer):
    path = f"/projects/{importer.project_id}/import"
    assert importer.get_json(path) is None

    job = importer.preview_zip(build_zip())

    assert importer.get_json(path) == job


def test_failure_shows_on_the_project_until_it_is_dismissed(importer):
    parcels = importer.import_zip(build_zip())
    job = importer.preview_zip(b"not a zip")
    failed_state = get_import_state(importer)

    importer.send_request("DELETE", f"/imports/{job['id']}")

    assert (failed_state, get_import_state(importer)) == (
        ("failed", "invalidArchive"),
        ("ready", None),
    )
    assert (importer.list_parcels(), has_files(job)) == (parcels, False)


def test_new_upload_supersedes_the_unconfirmed_job(importer):
    job = importer.preview_zip(build_zip())

    importer.post_zip(build_zip())

    assert (importer.reload_job(job)["state"], has_files(job)) == ("superseded", False)
    assert importer.post_confirm(job).json()["code"] == "importOutdated"


def test_job_superseded_during_its_preview_stays_superseded(importer, monkeypatch):
    build_preview = processing.build_preview

    def build_preview_then_upload(*arguments):
        result = build_preview(*arguments)
        importer.post_zip(build_zip())
        return result

    monkeypatch.setattr(processing, "build_preview", build_preview_then_upload)

    assert importer.preview_zip(build_zip())["state"] == "superseded"


def test_accepted_confirm_cannot_be_superseded_or_discarded(importer):
    job = importer.preview_zip(build_zip())
    response = importer.post_confirm(job)

    refusals = [
        importer.post_zip(build_zip()),
        importer.send_request("DELETE", f"/imports/{job['id']}"),
        importer.put_column_map(job, parcelNo=[0]),
    ]

    assert [refusal.json()["code"] for refusal in refusals] == ["importBusy"] * 3
    assert importer.run_job(response)["state"] == "confirmed"


def test_repeated_confirm_changes_nothing(importer):
    importer.import_zip(build_zip())
    job = importer.confirm_job(importer.preview_zip(build_zip([build_record(4)])))
    parcels = importer.list_parcels()

    assert importer.confirm_job(job, removeMissing=True) == job
    assert importer.list_parcels() == parcels


def test_confirm_of_a_mapping_that_another_admin_replaced_is_refused(importer):
    job = importer.preview_zip(build_zip())
    importer.run_job(importer.put_column_map(job, parcelNo=[0]))

    assert importer.post_confirm(job, columnMap=job["columnMap"]).json()["code"] == "importOutdated"


def test_file_whose_rows_are_all_rejected_cannot_be_confirmed(importer):
    job = importer.preview_zip(build_zip(shapes=[None] * 3))

    assert importer.post_confirm(job, removeMissing=True).json()["code"] == "nothingToImport"


def test_failure_after_the_insert_leaves_no_parcel(importer, monkeypatch):
    job = importer.preview_zip(build_zip())
    monkeypatch.setattr(confirmation, "remove_parcels", build_failing_function(RuntimeError()))

    job = importer.run_job(importer.post_confirm(job))

    assert (job["errorCode"], importer.list_parcels()) == ("processingFailed", [])


@pytest.mark.parametrize(("kill_count", "expected"), [(2, None), (3, "processingFailed")])
def test_step_is_attempted_three_times(importer, monkeypatch, kill_count, expected):
    response = importer.post_zip(build_zip())
    with monkeypatch.context() as patch:
        patch.setattr(processing, "build_preview", build_failing_function(WorkerKilled()))
        for _ in range(kill_count):
            with pytest.raises(WorkerKilled):
                importer.run_job(response)

    job = importer.run_job(response)

    assert (job["state"] != "processing", job["errorCode"]) == (True, expected)


def test_second_worker_leaves_a_running_job_alone(importer, monkeypatch):
    monkeypatch.setattr(processing, "LOCK_TIMEOUT_SECONDS", 0)
    response = importer.post_zip(build_zip())

    with hold_worker_lock(int(response.json()["id"])):
        assert importer.run_job(response)["state"] == "processing"


@pytest.mark.parametrize(("seconds", "expected"), [(0, "processing"), (11, "previewReady")])
def test_sweep_resumes_a_job_whose_notification_was_lost(importer, monkeypatch, seconds, expected):
    job = importer.post_zip(build_zip()).json()
    monkeypatch.setattr(
        tasks.process_import_job, "apply_async", lambda arguments, **_: process_job(*arguments)
    )

    with time_machine.travel(get_current_time() + timedelta(seconds=seconds)):
        tasks.resume_import_jobs()

    assert importer.reload_job(job)["state"] == expected


def test_job_of_a_deleted_project_is_ignored_and_its_files_are_swept(importer):
    job = importer.post_zip(build_zip()).json()
    importer.send_request("DELETE", f"/projects/{importer.project_id}")

    process_job(int(job["id"]))
    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        tasks.delete_orphaned_import_files()

    assert not has_files(job)


def test_sweep_keeps_the_files_of_a_waiting_preview(importer):
    job = importer.preview_zip(build_zip())

    with time_machine.travel(get_current_time() + timedelta(days=30)):
        tasks.delete_orphaned_import_files()

    assert has_files(job)


def test_full_store_refuses_the_upload_and_keeps_the_previous_job(importer, monkeypatch):
    job = importer.preview_zip(build_zip())
    monkeypatch.setattr("os.fsync", build_failing_function(OSError(errno.ENOSPC, "full")))

    response = importer.post_zip(build_zip())

    assert (response.status_code, response.json()["code"]) == (503, "fileStoreFull")
    assert importer.reload_job(job) == job


def test_store_that_fills_during_the_preview_fails_the_job(importer, monkeypatch):
    response = importer.post_zip(build_zip())
    monkeypatch.setattr("os.fsync", build_failing_function(OSError(errno.ENOSPC, "full")))

    job = importer.run_job(response)

    assert (job["errorCode"], has_files(job)) == ("fileStoreFull", False)

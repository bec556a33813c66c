"""The stated limits, with the worker's part in a process of its own to measure its memory."""

import io
import math
import struct
import subprocess
import sys
import zipfile

import pytest

from skydure.imports.limits import MEGABYTE
from tests.factories import build_headers
from tests.imports.layers import (
    build_layer,
    build_pnu,
    build_ring,
    build_zip,
    name_entries,
    overwrite_bytes,
    zip_entries,
    zip_layer,
)
from tests.processes import SERVER_DIRECTORY

LAYER = build_layer()
BILLION = struct.pack("<i", 1_000_000_000)
# The fork resets the peak, which would otherwise start at that of the test process.
WORKER_SCRIPT = """
import os, sys
if os.fork():
    print(os.wait3(0)[2].ru_maxrss * (1 if sys.platform == "darwin" else 1024))
else:
    from skydure.worker import celery_app
    celery_app.tasks["skydure.imports.tasks.process_import_job"](int(sys.argv[1]))
"""


def run_in_worker_process(importer, response):
    """Returns the job and the worker's peak memory in megabytes."""
    command = [sys.executable, "-c", WORKER_SCRIPT, response.json()["id"]]
    peak_bytes = subprocess.check_output(command, cwd=SERVER_DIRECTORY)
    return importer.reload_job(response.json()), int(peak_bytes) / MEGABYTE


def build_key_layer(row_count, rings=None):
    records = [(build_pnu(number),) for number in range(row_count)]
    return build_layer(records, [rings] * row_count, fields=[("PNU", "C", 19)])


def build_circle(vertex_count):
    angles = [-2 * math.pi * index / (vertex_count - 1) for index in range(vertex_count - 1)]
    return [build_ring(*((300 * math.cos(angle), 300 * math.sin(angle)) for angle in angles))]


def build_padded_zip(extension, padding_megabytes, layer=LAYER):
    stream = io.BytesIO(zip_layer(layer, **{extension: None}))
    with (
        zipfile.ZipFile(stream, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open(f"parcels.{extension}", "w") as member,
    ):
        member.write(layer[extension])
        for _ in range(padding_megabytes):
            member.write(bytes(MEGABYTE))
    return stream.getvalue()


def build_zip_with_false_size():
    content = build_padded_zip("dbf", 600)
    size_offset = content.rindex(b"PK\x01\x02") + 24
    return overwrite_bytes(content, size_offset, struct.pack("<i", 1_000))


def build_zip_with_a_million_entries():
    content = zip_entries({"a": b""})
    start, end = content.index(b"PK\x01\x02"), content.index(b"PK\x05\x06")
    directory = content[start:end] * 1_000_000
    end_record = overwrite_bytes(content[end:], 12, struct.pack("<i", len(directory)))
    return content[:start] + directory + end_record


def build_zip_with_one_huge_record():
    layer = build_key_layer(1, build_circle(5)) | {"shx": None}
    record_words = (len(layer["shp"]) - 108 + 200 * MEGABYTE) // 2
    shp = overwrite_bytes(layer["shp"], 104, struct.pack(">i", record_words))
    shp = overwrite_bytes(shp, 148, struct.pack("<i", 13_000_000))
    return build_padded_zip("shp", 200, layer | {"shp": shp})


REFUSED_ARCHIVES = {
    "zip bomb": (lambda: build_padded_zip("dbf", 501), "archiveTooLarge"),
    "zip bomb with a false size": (build_zip_with_false_size, "corruptFile"),
    "a million entries": (build_zip_with_a_million_entries, "archiveTooLarge"),
    "13 million points in a record": (build_zip_with_one_huge_record, "archiveTooLarge"),
    "a header that claims a billion points": (
        lambda: zip_layer(LAYER, shp=overwrite_bytes(LAYER["shp"], 148, BILLION)),
        "corruptFile",
    ),
    "a header that claims a billion records": (
        lambda: zip_layer(LAYER, dbf=overwrite_bytes(LAYER["dbf"], 4, BILLION)),
        "corruptFile",
    ),
}


@pytest.mark.parametrize("kind", REFUSED_ARCHIVES)
def test_oversized_input_is_refused_within_250_mb(importer, kind):
    build_content, error_code = REFUSED_ARCHIVES[kind]

    job, peak_megabytes = run_in_worker_process(importer, importer.post_zip(build_content()))

    assert job["errorCode"] == error_code
    assert peak_megabytes < 250


def test_file_at_the_parcel_vertex_and_size_limits_imports_within_1_gb(importer):
    content = build_padded_zip("dbf", 460, build_key_layer(20_000, build_circle(100)))

    job, preview_megabytes = run_in_worker_process(importer, importer.post_zip(content))
    job, confirm_megabytes = run_in_worker_process(importer, importer.post_confirm(job))

    assert (job["state"], importer.get_project()["parcelCount"]) == ("confirmed", 20_000)
    assert max(preview_megabytes, confirm_megabytes) < 1_000


def test_ring_that_crosses_itself_millions_of_times_is_rejected_within_250_mb(importer):
    [circle] = build_circle(10_000)
    star = [circle[index * 4_001 % 9_999] for index in range(10_000)]
    response = importer.post_zip(zip_layer(build_key_layer(1, [star])))

    job, peak_megabytes = run_in_worker_process(importer, response)

    assert [reject["detail"] for reject in job["rejects"]] == ["selfIntersection"]
    assert peak_megabytes < 250


def test_20_001_rows_are_too_many(importer):
    assert importer.preview_zip(zip_layer(build_key_layer(20_001)))["errorCode"] == "tooManyParcels"


def test_more_than_two_million_vertices_are_too_many(importer):
    layer = build_key_layer(201, build_circle(10_000))

    assert importer.preview_zip(zip_layer(layer))["errorCode"] == "archiveTooLarge"


@pytest.mark.parametrize(("entry_count", "expected"), [(1_000, None), (1_001, "archiveTooLarge")])
def test_entry_limit_is_1000(importer, entry_count, expected):
    extra_entries = {f"{index}.txt": b"" for index in range(entry_count - len(LAYER))}

    job = importer.preview_zip(zip_entries(name_entries(LAYER) | extra_entries))

    assert job["errorCode"] == expected


@pytest.mark.parametrize(("extra_bytes", "expected"), [(0, 202), (1, 413), (MEGABYTE, 413)])
def test_upload_limit_is_50_mb(importer, extra_bytes, expected):
    assert importer.post_zip(bytes(50 * MEGABYTE + extra_bytes)).status_code == expected


def test_upload_without_a_declared_length_is_limited_too(importer):
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.zip"\r\n\r\n'
    importer.headers["Content-Type"] = "multipart/form-data; boundary=b"
    chunks = iter([part_header, *[bytes(MEGABYTE)] * 51])

    response = importer.send_request(
        "POST", f"/projects/{importer.project_id}/import", content=chunks
    )

    assert response.status_code == 413


def test_refused_caller_is_answered_before_the_body_is_read(
    importer, operator, other_admin, monkeypatch
):
    monkeypatch.delattr("starlette.requests.Request.stream")
    statuses = []
    for importer.headers in ({}, build_headers(operator), build_headers(other_admin)):
        statuses.append(importer.post_zip(build_zip()).status_code)

    assert statuses == [401, 403, 404]


def test_form_without_a_file_is_refused(importer):
    path = f"/projects/{importer.project_id}/import"

    assert importer.send_request("POST", path, data={"file": "text"}).status_code == 422

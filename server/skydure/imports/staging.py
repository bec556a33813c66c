"""Keeps the parsed parcels between preview and confirm, so that confirm does not read the zip."""

import orjson

from skydure.imports.file_store import JobFile, create_file, get_file_path
from skydure.imports.rows import FileContent, FileParcel


def save_content(job_id: int, content: FileContent) -> None:
    with create_file(job_id, JobFile.PARCELS) as stream:
        stream.write(orjson.dumps([content.parcels, content.rejected_parcel_nos], default=tuple))


def load_content(job_id: int) -> FileContent:
    rows, rejected_parcel_nos = orjson.loads(get_file_path(job_id, JobFile.PARCELS).read_bytes())
    return FileContent(list(map(FileParcel._make, rows)), rejected_parcel_nos)

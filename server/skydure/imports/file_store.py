"""The files of unfinished import jobs. They hold full phone numbers, so they do not outlive it."""

import errno
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import IO

from skydure.imports.errors import FileStoreFullError
from skydure.imports.settings import get_import_settings

NO_SPACE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
DIRECTORY_PREFIX = "import-"


class JobFile(StrEnum):
    ARCHIVE = "archive.zip"
    PARCELS = "parcels.json"
    DETAILS = "details.json"


def get_job_directory(job_id: int) -> Path:
    return get_import_settings().file_store_directory / f"{DIRECTORY_PREFIX}{job_id}"


def get_file_path(job_id: int, file: JobFile) -> Path:
    return get_job_directory(job_id) / file


@contextmanager
def report_full_store() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in NO_SPACE_ERRNOS:
            raise FileStoreFullError("The file store has no free space.") from error
        raise


@contextmanager
def create_file(job_id: int, file: JobFile) -> Iterator[IO[bytes]]:
    """The file appears under its name only once it is complete and on disk."""
    path = get_file_path(job_id, file)
    partial_path = path.with_suffix(".partial")
    with report_full_store():
        path.parent.mkdir(mode=0o770, parents=True, exist_ok=True)
        try:
            with partial_path.open("wb") as stream:
                yield stream
                stream.flush()
                os.fsync(stream.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)


def delete_job_files(job_id: int) -> None:
    shutil.rmtree(get_job_directory(job_id), ignore_errors=True)


def list_stored_job_ids(*, modified_before: datetime) -> set[int]:
    directories = get_import_settings().file_store_directory.glob(f"{DIRECTORY_PREFIX}[0-9]*")
    return {
        int(directory.name.removeprefix(DIRECTORY_PREFIX))
        for directory in directories
        if directory.stat().st_mtime < modified_before.timestamp()
    }

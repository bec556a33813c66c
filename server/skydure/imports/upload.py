"""Receives the zip.

FastAPI would spool a declared File parameter before it runs any dependency. Reading the form here
instead refuses a caller first, and holds no database connection during a slow upload.
"""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import IO, Annotated

from fastapi import Depends, Request
from starlette.datastructures import UploadFile

from skydure.auth.permissions import BearerCredentials, Caller, build_caller, require_member
from skydure.database import open_transaction
from skydure.errors import ForbiddenError, InvalidRequestError
from skydure.imports.errors import UploadTooLargeError
from skydure.imports.file_store import report_full_store
from skydure.imports.limits import MAX_ARCHIVE_BYTES
from skydure.projects.access import get_project
from skydure.schemas import Id
from skydure.teams.models import Role

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_ARCHIVE_BYTES + MULTIPART_OVERHEAD_BYTES
MAX_FIELD_COUNT = 10
UPLOAD_BODY_SCHEMA = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}


@dataclass(frozen=True)
class Upload:
    caller: Caller
    file_name: str
    stream: IO[bytes]


def authorize_upload(project_id: Id, credentials: BearerCredentials) -> Caller:
    with open_transaction() as session:
        caller = build_caller(require_member(session, credentials))
        if caller.role is not Role.ADMIN:
            raise ForbiddenError(f"role={caller.role} cannot import parcels.")
        get_project(session, caller=caller, project_id=project_id)
    return caller


async def receive_upload(
    request: Request, caller: Annotated[Caller, Depends(authorize_upload)]
) -> AsyncIterator[Upload]:
    with report_full_store():
        async with request.form(max_files=1, max_fields=MAX_FIELD_COUNT) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidRequestError('The form has no file in the part "file".')
            if (file.size or 0) > MAX_ARCHIVE_BYTES:
                raise UploadTooLargeError(f"The file exceeds {MAX_ARCHIVE_BYTES} bytes.")
            yield Upload(caller, file.filename or "", file.file)


ReceivedUpload = Annotated[Upload, Depends(receive_upload, scope="function")]

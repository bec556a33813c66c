"""The client's position in a project's changes. Clients treat its text as opaque."""

import re
import zlib
from typing import NamedTuple

from skydure.auth.permissions import Caller
from skydure.projects.models import Project

MAX_CURSOR_LENGTH = 100
CURSOR_PATTERN = re.compile(r"[0-9]{1,18}(\.[0-9]{1,18}){3}")


class Cursor(NamedTuple):
    scope_hash: int
    # The client holds no parcel that was removed or left its scope at or before this revision.
    base_revision: int
    # The next page starts after (revision, parcel_id).
    revision: int
    parcel_id: int


def calculate_scope_hash(caller: Caller, project: Project) -> int:
    """Changes when the caller's parcels or fields change without a change to the project."""
    scope = f"{project.id}:{caller.member_id}:{caller.role}:{caller.work_team_id}"
    return zlib.crc32(scope.encode())


def build_start_cursor(caller: Caller, project: Project) -> Cursor:
    return Cursor(calculate_scope_hash(caller, project), project.revision, 0, 0)


def build_end_cursor(caller: Caller, project: Project) -> Cursor:
    return build_start_cursor(caller, project)._replace(revision=project.revision + 1)


def format_cursor(cursor: Cursor) -> str:
    return ".".join(map(str, cursor))


def parse_cursor(text: str, *, caller: Caller, project: Project) -> Cursor | None:
    """Returns None if text is malformed, of another scope, or ahead of a restored database."""
    if not CURSOR_PATTERN.fullmatch(text):
        return None
    cursor = Cursor(*map(int, text.split(".")))
    end_cursor = build_end_cursor(caller, project)
    is_usable = (
        cursor.scope_hash == end_cursor.scope_hash
        and cursor.base_revision <= end_cursor.base_revision
        and (cursor.revision, cursor.parcel_id) <= (end_cursor.revision, end_cursor.parcel_id)
    )
    return cursor if is_usable else None

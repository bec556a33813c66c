"""Pages through a project's parcels in (revision, id) order.

A write moves its parcel to the end of that order, so no write between two pages is missed.
"""

from bisect import bisect_right
from itertools import accumulate
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.database import begin_snapshot
from skydure.parcels.cursor import (
    Cursor,
    build_end_cursor,
    build_start_cursor,
    format_cursor,
    parse_cursor,
)
from skydure.parcels.models import REVISION_INDEX_NAME, FormerAssignment, Parcel
from skydure.parcels.scope import build_parcel_scope, build_visible_condition, list_holder_ids
from skydure.parcels.serialization import JsonObject, load_parcels
from skydure.projects.access import get_project
from skydure.projects.models import Project

MAX_PAGE_PARCEL_COUNT = 1000
# Bounds the geometries and notes of a page, since the phone parses a page in one task.
MAX_PAGE_BYTES = 1_000_000


class PageEntry(NamedTuple):
    id: int
    revision: int
    # 0 for a parcel that the client must remove.
    byte_count: int


def load_delta(
    session: Session, *, caller: Caller, project_id: int, since: str | None
) -> JsonObject:
    """Returns a ParcelDeltaResponse."""
    begin_snapshot(session)
    project = get_project(session, caller=caller, project_id=project_id)
    parsed_cursor = parse_cursor(since or "", caller=caller, project=project)
    cursor = parsed_cursor or build_start_cursor(caller, project)
    visible_ids, removed_ids, next_cursor = select_page(session, caller, project, cursor)
    parcels = []
    if visible_ids:
        parcels = load_parcels(session, Parcel.id.in_(visible_ids), caller=caller)
    total_count = None
    if parsed_cursor is None:
        total_count = session.scalar(
            select(func.count()).where(
                Parcel.project_id == project.id, build_visible_condition(caller)
            )
        )
    return {
        "parcels": parcels,
        "removedIds": [str(parcel_id) for parcel_id in removed_ids],
        "cursor": format_cursor(next_cursor or build_end_cursor(caller, project)),
        "hasMore": next_cursor is not None,
        "reset": bool(since) and parsed_cursor is None,
        "totalCount": total_count,
    }


def select_page(
    session: Session, caller: Caller, project: Project, cursor: Cursor
) -> tuple[list[int], list[int], Cursor | None]:
    """Returns the ids to send, the ids to remove, and the next page's cursor if there is one."""
    is_visible = build_visible_condition(caller)
    byte_count = func.if_(is_visible, func.length(Parcel.geometry) + func.length(Parcel.note), 0)
    result = session.connection().execute(
        select(Parcel.id, Parcel.revision, byte_count)
        .with_hint(Parcel, f"FORCE INDEX ({REVISION_INDEX_NAME})")
        .where(
            Parcel.project_id == project.id,
            or_(
                Parcel.revision > cursor.revision,
                and_(Parcel.revision == cursor.revision, Parcel.id > cursor.parcel_id),
            ),
            or_(is_visible, build_possibly_cached_condition(caller, cursor)),
        )
        .order_by(Parcel.revision, Parcel.id)
        .limit(MAX_PAGE_PARCEL_COUNT + 1)
    )
    rows = [PageEntry._make(row) for row in result.all()]
    fitting_count = bisect_right(list(accumulate(row.byte_count for row in rows)), MAX_PAGE_BYTES)
    page = rows[: min(max(fitting_count, 1), MAX_PAGE_PARCEL_COUNT)]
    next_cursor = None
    if len(page) < len(rows):
        next_cursor = cursor._replace(revision=page[-1].revision, parcel_id=page[-1].id)
    visible_ids = [row.id for row in page if row.byte_count > 0]
    return visible_ids, [row.id for row in page if row.byte_count == 0], next_cursor


def build_possibly_cached_condition(caller: Caller, cursor: Cursor) -> ColumnElement[bool]:
    """Matches the invisible parcels that the client may hold, and no other member's parcels."""
    has_left_scope = exists().where(
        FormerAssignment.parcel_id == Parcel.id,
        FormerAssignment.holder_id.in_(list_holder_ids(caller)),
        FormerAssignment.revision > cursor.base_revision,
    )
    return and_(
        Parcel.revision > cursor.base_revision, or_(build_parcel_scope(caller), has_left_scope)
    )

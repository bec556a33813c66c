"""Moves a selection of parcels to one status, in one direction."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.clock import get_current_time
from skydure.messages.outgoing import cancel_messages_above
from skydure.messages.templates import is_template_enabled
from skydure.parcels.errors import DuplicateIdError
from skydure.parcels.events import record_bulk_events
from skydure.parcels.models import Parcel, StatusEvent
from skydure.parcels.schemas import (
    BulkChangeResponse,
    Direction,
    StatusChangePreview,
    StatusChangePreviewRequest,
    StatusChangeRequest,
)
from skydure.parcels.selection import validate_selection
from skydure.parcels.status import ParcelStatus
from skydure.projects.access import get_project, increment_revision, lock_project
from skydure.projects.models import Project


def build_moving_condition(request: StatusChangePreviewRequest) -> ColumnElement[bool]:
    statuses, rank = list(ParcelStatus), request.to_status.rank
    is_forward = request.direction is Direction.FORWARD
    return Parcel.status.in_(statuses[:rank] if is_forward else statuses[rank + 1 :])


def preview_status_change(
    session: Session, *, caller: Caller, project_id: int, request: StatusChangePreviewRequest
) -> StatusChangePreview:
    project = get_project(session, caller=caller, project_id=project_id)
    parcel_ids = set(request.parcel_ids)
    is_selected = validate_selection(session, project=project, parcel_ids=parcel_ids)
    changed_count, phone_count = session.execute(
        select(func.count(), func.count(Parcel.owner_phone)).where(
            is_selected, build_moving_condition(request)
        )
    ).one()
    is_enabled = is_template_enabled(session, project_id=project.id, status=request.to_status)
    creates_messages = is_enabled and request.direction is Direction.FORWARD
    return StatusChangePreview(
        changed_count=changed_count,
        skipped_count=len(parcel_ids) - changed_count,
        message_count=phone_count if creates_messages else 0,
        invalid_number_count=changed_count - phone_count if creates_messages else 0,
    )


def change_statuses(
    session: Session, *, caller: Caller, project_id: int, request: StatusChangeRequest
) -> BulkChangeResponse:
    """A repeated request.id changes nothing and returns the first counts."""
    project = lock_project(session, team_id=caller.team_id, project_id=project_id)
    parcel_ids = set(request.parcel_ids)
    is_selected = validate_selection(session, project=project, parcel_ids=parcel_ids)
    changed_count = count_recorded_events(session, caller, request.id, parcel_ids)
    if changed_count == 0:
        changed_count = move_parcels(session, caller, project, request, is_selected)
    return BulkChangeResponse(
        changed_count=changed_count, skipped_count=len(parcel_ids) - changed_count
    )


def count_recorded_events(
    session: Session, caller: Caller, event_id: str, parcel_ids: Collection[int]
) -> int:
    member_ids = session.scalars(
        select(StatusEvent.member_id).where(
            StatusEvent.parcel_id.in_(parcel_ids), StatusEvent.id == event_id
        )
    ).all()
    if set(member_ids) - {caller.member_id}:
        raise DuplicateIdError("id is the id of another member's event.")
    return len(member_ids)


def move_parcels(
    session: Session,
    caller: Caller,
    project: Project,
    request: StatusChangeRequest,
    is_selected: ColumnElement[bool],
) -> int:
    now = get_current_time()
    is_moving = and_(is_selected, build_moving_condition(request))
    is_forward = request.direction is Direction.FORWARD
    moved_count = record_bulk_events(
        session,
        project=project,
        condition=is_moving,
        event_id=request.id,
        to_status=request.to_status,
        member_id=caller.member_id,
        at=now,
        notifies=is_forward,
    )
    if moved_count == 0:
        return 0
    if not is_forward:
        moved_ids = session.scalars(select(Parcel.id).where(is_moving)).all()
        cancel_messages_above(
            session, project=project, parcel_ids=moved_ids, status=request.to_status
        )
    session.connection().execute(
        update(Parcel)
        .where(is_moving)
        .values(
            status=request.to_status,
            updated_at=now,
            updated_by=caller.member_id,
            version=Parcel.version + 1,
            revision=increment_revision(session, project),
        )
    )
    return moved_count

"""Applies a batch of queue items in order, in one transaction."""

from collections.abc import Collection, Sequence

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.clock import get_current_time
from skydure.database import begin_snapshot
from skydure.parcels.events import load_histories
from skydure.parcels.models import Parcel
from skydure.parcels.scope import build_visible_condition
from skydure.parcels.serialization import JsonObject, load_parcels
from skydure.projects.access import lock_projects
from skydure.sync.authorization import select_writable_ids
from skydure.sync.models import ProcessedItem
from skydure.sync.outcomes import ItemReason, Outcome, build_rejection
from skydure.sync.project_writer import ProjectWriter
from skydure.sync.schemas import MalformedItem, QueueItem

# Built once, because they run while the projects are locked.
SELECT_PARCELS = select(Parcel).where(
    Parcel.id.in_(bindparam("parcel_ids")), Parcel.project_id.in_(bindparam("project_ids"))
)
SELECT_OUTCOMES = select(
    ProcessedItem.id, ProcessedItem.result, ProcessedItem.reason, ProcessedItem.message_already_sent
).where(ProcessedItem.member_id == bindparam("member_id"), ProcessedItem.id.in_(bindparam("ids")))
INSERT_OUTCOME = insert(ProcessedItem)


def sync_items(
    session: Session, *, caller: Caller, items: Sequence[QueueItem | MalformedItem]
) -> list[JsonObject]:
    """Returns one SyncResult per item, in the order of items."""
    valid_items = [item for item in items if not isinstance(item, MalformedItem)]
    outcomes = apply_items(session, caller, valid_items)
    # Committing here releases the project locks before the geometries are read.
    begin_snapshot(session)
    parcels = load_visible_parcels(session, caller, collect_parcel_ids(valid_items))
    return [
        serialize_result(item.id, build_rejection(ItemReason.MALFORMED_ITEM), None)
        if isinstance(item, MalformedItem)
        else serialize_result(item.id, outcomes[item.id], parcels.get(item.payload.parcel_id))
        for item in items
    ]


def collect_parcel_ids(items: Sequence[QueueItem]) -> set[int]:
    return {item.payload.parcel_id for item in items}


def apply_items(session: Session, caller: Caller, items: Sequence[QueueItem]) -> dict[str, Outcome]:
    """Returns the outcomes by item id."""
    parcel_ids = list(collect_parcel_ids(items))
    project_ids = set(
        session.scalars(
            select(Parcel.project_id).where(
                Parcel.id.in_(parcel_ids), Parcel.team_id == caller.team_id
            )
        )
    )
    writable_ids = select_writable_ids(session, caller=caller, parcel_ids=parcel_ids)
    projects = lock_projects(session, team_id=caller.team_id, project_ids=project_ids)
    # Read under the locks, so that the second of two identical requests sees the first.
    outcomes = load_outcomes(session, caller, items)
    parameters = {"parcel_ids": parcel_ids, "project_ids": [project.id for project in projects]}
    parcels = {parcel.id: parcel for parcel in session.scalars(SELECT_PARCELS, parameters)}
    histories = load_histories(session, parcels)
    writers = {
        project.id: ProjectWriter(session, caller, project, histories, get_current_time())
        for project in projects
    }
    processed_rows = []
    for item in items:
        if item.id in outcomes:
            continue
        parcel = parcels.get(item.payload.parcel_id)
        if parcel is None:
            outcomes[item.id] = build_rejection(ItemReason.PARCEL_NOT_FOUND)
            continue
        outcomes[item.id] = outcome = (
            writers[parcel.project_id].apply_item(item, parcel)
            if parcel.id in writable_ids
            else build_rejection(ItemReason.NOT_ASSIGNED)
        )
        key = {"member_id": caller.member_id, "id": item.id, "parcel_id": parcel.id}
        processed_rows.append(key | outcome._asdict())
    for writer in writers.values():
        writer.flush_events()
    if processed_rows:
        session.connection().execute(INSERT_OUTCOME, processed_rows)
    return outcomes


def load_outcomes(
    session: Session, caller: Caller, items: Sequence[QueueItem]
) -> dict[str, Outcome]:
    parameters = {"member_id": caller.member_id, "ids": [item.id for item in items]}
    rows = session.connection().execute(SELECT_OUTCOMES, parameters)
    return {row.id: Outcome(row.result, row.reason, row.message_already_sent) for row in rows}


def load_visible_parcels(
    session: Session, caller: Caller, parcel_ids: Collection[int]
) -> dict[int, JsonObject]:
    parcels = load_parcels(
        session,
        Parcel.id.in_(parcel_ids),
        Parcel.team_id == caller.team_id,
        build_visible_condition(caller),
        caller=caller,
    )
    return {int(parcel["id"]): parcel for parcel in parcels}


def serialize_result(item_id: str, outcome: Outcome, parcel: JsonObject | None) -> JsonObject:
    return {
        "id": item_id,
        "result": outcome.result,
        "reason": outcome.reason,
        "messageAlreadySent": outcome.message_already_sent,
        "parcel": parcel,
    }

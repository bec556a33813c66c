"""The second step of a job: writing the staged parcels. The caller holds the project's lock."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.imports.models import ImportJob
from skydure.imports.plan import ImportPlan, Outcome, PlannedParcel, build_plan
from skydure.imports.schemas import ColumnMap, ImportDiff
from skydure.imports.staging import load_content
from skydure.imports.upsert import upsert_parcels
from skydure.messages.outgoing import refresh_unsent_messages
from skydure.messages.templates import is_template_enabled
from skydure.parcels.events import record_events
from skydure.parcels.history import Event
from skydure.parcels.models import Parcel
from skydure.parcels.status import ParcelStatus
from skydure.projects.access import increment_revision
from skydure.projects.models import Project


def apply_job(session: Session, project: Project, job: ImportJob) -> ImportDiff:
    # Planned again, because statuses and phone numbers can change after the preview.
    plan = build_plan(
        session,
        project_id=project.id,
        content=load_content(job.id),
        column_map=ColumnMap.model_validate(job.column_map),
    )
    remember_imported_phones(session, plan)
    added = plan.list_parcels(Outcome.ADDED)
    changed = [*added, *plan.list_parcels(Outcome.UPDATED)]
    removed_ids = plan.removable_ids if job.remove_missing else set()
    if changed or removed_ids:
        increment_revision(session, project)
        upsert_parcels(session, project=project, member_id=job.member_id, parcels=changed)
        remove_parcels(session, project, removed_ids)
        if not plan.is_first_import:
            refresh_unsent_messages(session, project=project)
        if is_template_enabled(session, project_id=project.id, status=ParcelStatus.RECEIVED):
            record_received_events(session, project, job, added)
    return plan.summarize_diff()


def remember_imported_phones(session: Session, plan: ImportPlan) -> None:
    """Covers a file that caught up with a correction. Clients see no change, so no new revision."""
    rows = [
        {"id": planned.stored.id, "imported_phone": planned.values.imported_phone}
        for planned in plan.list_parcels(Outcome.UNCHANGED)
        if planned.stored and planned.stored.values.imported_phone != planned.values.imported_phone
    ]
    if rows:
        session.execute(update(Parcel), rows)


def remove_parcels(session: Session, project: Project, parcel_ids: set[int]) -> None:
    session.connection().execute(
        update(Parcel)
        .where(Parcel.id.in_(parcel_ids))
        .values(removed=True, version=Parcel.version + 1, revision=project.revision)
    )


def record_received_events(
    session: Session, project: Project, job: ImportJob, added: list[PlannedParcel]
) -> None:
    added_parcel_nos = {planned.parcel.parcel_no for planned in added}
    changed_rows = session.execute(
        select(Parcel.id, Parcel.parcel_no).filter_by(
            project_id=project.id, revision=project.revision
        )
    )
    now = get_current_time()
    events = [
        Event(
            id=f"import-{job.id}",
            parcel_id=parcel_id,
            from_status=None,
            to_status=ParcelStatus.RECEIVED,
            member_id=job.member_id,
            at=now,
            synced_at=now,
        )
        for parcel_id, parcel_no in changed_rows
        if parcel_no in added_parcel_nos
    ]
    record_events(session, project=project, events=events)

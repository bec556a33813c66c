"""Parcel counts and areas, grouped by work team, assignee and status."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from threading import Lock
from typing import NamedTuple

from cachetools import LRUCache, cached
from sqlalchemy import false, func, select
from sqlalchemy.orm import Session

from skydure.dashboard.progress import calculate_progress_percent
from skydure.dashboard.schemas import Progress, StatusTotals, Total
from skydure.parcels.models import Parcel
from skydure.parcels.status import ParcelStatus
from skydure.projects.models import Project

MAX_CACHED_REVISION_COUNT = 512


class TotalRow(NamedTuple):
    assigned_team_id: int | None
    assignee_id: int | None
    status: ParcelStatus
    parcel_count: int
    area_m2: Decimal


# Every parcel change increments the revision, so a cached result is never stale.
@cached(
    LRUCache(MAX_CACHED_REVISION_COUNT),
    key=lambda session, project: (project.id, project.revision),
    lock=Lock(),
)
def load_total_rows(session: Session, project: Project) -> Sequence[TotalRow]:
    """Call it only in a transaction that has not changed the project's parcels."""
    group_columns = (Parcel.assigned_team_id, Parcel.assignee_id, Parcel.status)
    rows = session.execute(
        select(*group_columns, func.count(), func.sum(Parcel.area_m2))
        .where(Parcel.project_id == project.id, Parcel.removed == false())
        .group_by(*group_columns)
    )
    return [TotalRow(*row) for row in rows]


def summarize_rows(rows: Iterable[TotalRow]) -> Progress:
    counts = dict.fromkeys(ParcelStatus, 0)
    areas = dict.fromkeys(ParcelStatus, Decimal(0))
    for row in rows:
        counts[row.status] += row.parcel_count
        areas[row.status] += row.area_m2
    parcel_count = sum(counts.values())
    total_area_m2 = sum(areas.values(), Decimal(0))
    progress_percent = calculate_progress_percent(
        completed_area_m2=areas[ParcelStatus.COMPLETED],
        total_area_m2=total_area_m2,
        open_parcel_count=parcel_count - counts[ParcelStatus.COMPLETED],
    )
    totals = {
        status.value: Total(parcel_count=counts[status], area_m2=areas[status])
        for status in ParcelStatus
    }
    return Progress(
        progress_percent=str(progress_percent),
        parcel_count=parcel_count,
        total_area_m2=total_area_m2,
        status_totals=StatusTotals(**totals),
    )

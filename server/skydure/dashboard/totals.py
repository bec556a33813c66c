"""Parcel counts and areas, grouped by assignee, work team and status."""

from collections.abc import Iterable
from dataclasses import dataclass, field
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

MAX_CACHED_PROJECT_COUNT = 512


class TotalRow(NamedTuple):
    assignee_id: int | None
    assigned_team_id: int | None
    status: ParcelStatus
    parcel_count: int
    area_m2: Decimal


@dataclass
class CacheEntry:
    lock: Lock = field(default_factory=Lock)
    revision: int = -1
    rows: tuple[TotalRow, ...] = ()


@cached(LRUCache(MAX_CACHED_PROJECT_COUNT), lock=Lock())
def get_cache_entry(project_id: int) -> CacheEntry:
    return CacheEntry()


def load_total_rows(session: Session, project: Project) -> tuple[TotalRow, ...]:
    """Returns totals that include every change up to project.revision.

    Call it only in a transaction that has not changed the project's parcels.
    """
    entry = get_cache_entry(project.id)
    with entry.lock:
        if entry.revision < project.revision:
            # Reading the latest revision first lets the requests that wait share this query.
            revision = session.scalar(select(Project.revision).filter_by(id=project.id))
            entry.rows = query_total_rows(session, project)
            entry.revision = revision or 0
        return entry.rows


def query_total_rows(session: Session, project: Project) -> tuple[TotalRow, ...]:
    group_columns = (Parcel.assignee_id, Parcel.assigned_team_id, Parcel.status)
    result = session.connection().execute(
        select(*group_columns, func.count(), func.sum(Parcel.area_m2))
        .where(Parcel.project_id == project.id, Parcel.removed == false())
        .group_by(*group_columns)
    )
    return tuple(map(TotalRow._make, result.all()))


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

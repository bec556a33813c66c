"""The first step of a job: from the stored zip to a report and staged parcels."""

from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

from sqlalchemy.orm import Session

from skydure.imports.archive import open_layer
from skydure.imports.crs import validate_crs
from skydure.imports.details import build_details
from skydure.imports.file_store import JobFile, create_file, get_file_path
from skydure.imports.geometry import build_geometries
from skydure.imports.jobs import find_latest_job, read_report
from skydure.imports.models import ImportJob, JobState
from skydure.imports.plan import build_plan
from skydure.imports.rings import read_rings
from skydure.imports.rows import build_parcels
from skydure.imports.schemas import Column, ColumnMap, ImportReport
from skydure.imports.staging import save_content
from skydure.imports.suggestion import reuse_column_map, suggest_column_map
from skydure.imports.table import AttributeTable
from skydure.parcels.phones import mask_phone_like_values

SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60


def build_preview(session: Session, job: ImportJob) -> tuple[ColumnMap, ImportReport]:
    """Changes nothing in the database. Raises ImportFileError for a file-level fault."""
    with open_layer(get_file_path(job.id, JobFile.ARCHIVE)) as layer:
        if layer.prj_text:
            validate_crs(layer.prj_text)
        table = AttributeTable(layer.dbf)
        rings = read_rings(
            layer, record_indexes=table.record_indexes, record_count=table.record_count
        )
        rows = [index + 1 for index in table.record_indexes]
        # shapely and pyproj release the GIL, so they work while pyshp reads the columns.
        with ThreadPoolExecutor(max_workers=1) as executor:
            geometries_future = executor.submit(build_geometries, rings, rows=rows)
            column_map = choose_column_map(session, job, table)
            table.load_columns(column_map.list_indexes())
        geometries = geometries_future.result()
        report = ImportReport(
            columns=describe_columns(table),
            row_count=len(table.record_indexes),
            crs_assumed=not layer.prj_text,
        )
        if not column_map.parcel_no:
            return column_map, report
        content, report.rejects = build_parcels(table, column_map, geometries)

    plan = build_plan(session, project_id=job.project_id, content=content, column_map=column_map)
    save_content(job.id, content)
    with create_file(job.id, JobFile.DETAILS) as stream:
        stream.write(build_details(plan, column_map).model_dump_json(by_alias=True).encode())
    report.parcels_ok = len(content.parcels)
    report.parcels_rejected = len(report.rejects)
    report.parcels_without_phone = sum(not planned.values.owner_phone for planned in plan.parcels)
    report.area_m2 = sum((planned.values.area_m2 for planned in plan.parcels), Decimal(0))
    report.diff = plan.summarize_diff()
    return column_map, report


def choose_column_map(session: Session, job: ImportJob, table: AttributeTable) -> ColumnMap:
    if job.column_map is not None:
        return ColumnMap.model_validate(job.column_map)
    previous_job = find_latest_job(session, job.project_id, ImportJob.state == JobState.CONFIRMED)
    if previous_job is None:
        return suggest_column_map(table)
    previous_columns = read_report(previous_job).columns
    previous_map = ColumnMap.model_validate(previous_job.column_map)
    return reuse_column_map(table, previous_map, previous_columns)


def describe_columns(table: AttributeTable) -> list[Column]:
    return [
        Column(index=index, name=mask_phone_like_values(name), samples=pick_samples(values))
        for index, (name, values) in enumerate(zip(table.names, table.samples, strict=True))
    ]


def pick_samples(values: list[str]) -> list[str]:
    distinct_values = list(dict.fromkeys(filter(None, values)))[:SAMPLE_COUNT]
    return [mask_phone_like_values(value)[:MAX_SAMPLE_LENGTH] for value in distinct_values]

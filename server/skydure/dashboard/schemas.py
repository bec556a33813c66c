from skydure.schemas import AreaM2, Id, Schema


class Total(Schema):
    parcel_count: int
    area_m2: AreaM2


class StatusTotals(Schema):
    received: Total
    scheduled: Total
    started: Total
    completed: Total


class Progress(Schema):
    progress_percent: str
    parcel_count: int
    total_area_m2: AreaM2
    status_totals: StatusTotals


class GroupProgress(Progress):
    """The parcels of one work team or one operator. A null id groups the parcels without one."""

    id: Id | None


class ProjectProgress(Progress):
    id: Id
    name: str
    work_teams: list[GroupProgress]
    operators: list[GroupProgress]


class DashboardResponse(Schema):
    projects: list[ProjectProgress]

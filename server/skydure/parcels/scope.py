from sqlalchemy import ColumnElement, and_, or_, true

from skydure.auth.permissions import Caller
from skydure.parcels.models import Parcel
from skydure.teams.models import Role


def build_parcel_scope(caller: Caller) -> ColumnElement[bool]:
    """Returns the condition for the parcels that caller may read within a visible project."""
    if caller.role is not Role.OPERATOR:
        return true()
    is_assignee = Parcel.assignee_id == caller.member_id
    if caller.work_team_id is None:
        return is_assignee
    is_in_work_team = and_(
        Parcel.assignee_id.is_(None), Parcel.assigned_team_id == caller.work_team_id
    )
    return or_(is_assignee, is_in_work_team)

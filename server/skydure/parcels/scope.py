"""A parcel's holder is its assignee or, while it has none, its work team."""

from sqlalchemy import ColumnElement, and_, false, func, or_, true

from skydure.auth.permissions import Caller
from skydure.parcels.models import Parcel
from skydure.teams.models import Role

NO_HOLDER_ID = 0
HOLDER_ID = func.coalesce(Parcel.assignee_id, Parcel.assigned_team_id, NO_HOLDER_ID)


def list_holder_ids(caller: Caller) -> list[int]:
    return [caller.member_id, *filter(None, [caller.work_team_id])]


def build_parcel_scope(caller: Caller) -> ColumnElement[bool]:
    """Returns the condition for the parcels that caller may read within a visible project."""
    if caller.role is not Role.OPERATOR:
        return true()
    # Unlike a condition on HOLDER_ID, these two are ranges of an index.
    is_assignee = Parcel.assignee_id == caller.member_id
    if caller.work_team_id is None:
        return is_assignee
    is_of_work_team = Parcel.assigned_team_id == caller.work_team_id
    return or_(is_assignee, and_(Parcel.assignee_id.is_(None), is_of_work_team))


def build_visible_condition(caller: Caller) -> ColumnElement[bool]:
    return and_(build_parcel_scope(caller), Parcel.removed == false())

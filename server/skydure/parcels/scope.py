"""A parcel's holder is its assignee or, while it has none, its work team."""

from sqlalchemy import ColumnElement, and_, false, func, true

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
    return HOLDER_ID.in_(list_holder_ids(caller))


def build_visible_condition(caller: Caller) -> ColumnElement[bool]:
    return and_(build_parcel_scope(caller), Parcel.removed == false())

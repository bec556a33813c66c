from collections.abc import Collection

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.parcels.models import FormerAssignment, Parcel
from skydure.parcels.scope import HOLDER_ID, list_holder_ids
from skydure.teams.models import FormerWorkTeamMembership, Role


def select_writable_ids(
    session: Session, *, caller: Caller, parcel_ids: Collection[int]
) -> set[int]:
    """An operator may change a parcel that is or once was theirs, also through a work team.

    An offline operator cannot know of a reassignment, and their work must still be recorded.
    """
    if caller.role is Role.ADMIN:
        return set(parcel_ids)
    former_work_team_ids = session.scalars(
        select(FormerWorkTeamMembership.work_team_id).filter_by(member_id=caller.member_id)
    )
    holder_ids = [*list_holder_ids(caller), *former_work_team_ids]
    was_held = exists().where(
        FormerAssignment.parcel_id == Parcel.id, FormerAssignment.holder_id.in_(holder_ids)
    )
    return set(
        session.scalars(
            select(Parcel.id).where(
                Parcel.id.in_(parcel_ids), or_(HOLDER_ID.in_(holder_ids), was_held)
            )
        )
    )

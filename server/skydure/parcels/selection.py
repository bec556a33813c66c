from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.parcels.models import Parcel
from skydure.projects.models import Project


def validate_selection(
    session: Session, *, project: Project, parcel_ids: Collection[int]
) -> ColumnElement[bool]:
    """Returns the condition for parcel_ids, without the parcels that a re-upload has removed."""
    is_selected = and_(Parcel.project_id == project.id, Parcel.id.in_(parcel_ids))
    found_count = session.execute(select(func.count()).where(is_selected)).scalar_one()
    if unknown_count := len(parcel_ids) - found_count:
        raise NotFoundError(f"{unknown_count} of parcelIds are not in project_id={project.id}.")
    return and_(is_selected, ~Parcel.removed)

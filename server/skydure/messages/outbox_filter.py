"""Selects the messages that match a filter within the caller's scope."""

import unicodedata
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, false, or_, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.messages.models import (
    PARCEL_INDEX,
    PROJECT_INDEX,
    STATE_INDEX,
    MessageState,
    OutgoingMessage,
)
from skydure.messages.schemas import OutboxFilter
from skydure.parcels.models import Parcel
from skydure.parcels.scope import build_parcel_scope
from skydure.projects.access import get_project
from skydure.teams.models import Role

# Up to this many parcels, reading their messages is cheaper than scanning the project's.
MAX_LISTED_PARCEL_COUNT = 1000
# Each term costs a scan of the parcels.
MAX_SEARCH_TERM_COUNT = 8


def build_search_condition(project_id: int, term: str) -> ColumnElement[bool]:
    columns = (Parcel.owner_name, Parcel.display_label, Parcel.parcel_no)
    is_match = or_(*(column.icontains(term, autoescape=True) for column in columns))
    parcel_ids = select(Parcel.id).where(Parcel.project_id == project_id, is_match)
    return or_(
        OutgoingMessage.parcel_id.in_(parcel_ids),
        OutgoingMessage.owner_name.icontains(term, autoescape=True),
    )


def select_message_ids(
    session: Session, caller: Caller, query: OutboxFilter, *, states: Sequence[MessageState]
) -> Select[int]:
    """An empty states matches every state."""
    project = get_project(session, caller=caller, project_id=query.project_id)
    statement = select(OutgoingMessage.id).where(OutgoingMessage.project_id == project.id)
    index_name = PROJECT_INDEX
    if states:
        statement = statement.where(OutgoingMessage.state.in_(states))
        index_name = STATE_INDEX
    if caller.role is Role.OPERATOR:
        own_ids = select(Parcel.id).where(
            Parcel.project_id == project.id, Parcel.removed == false(), build_parcel_scope(caller)
        )
        listed_ids = session.scalars(own_ids.limit(MAX_LISTED_PARCEL_COUNT + 1)).all()
        is_listed = len(listed_ids) <= MAX_LISTED_PARCEL_COUNT
        statement = statement.where(
            OutgoingMessage.parcel_id.in_(listed_ids if is_listed else own_ids)
        )
        index_name = PARCEL_INDEX if is_listed else index_name
    if query.parcel_id is not None:
        statement = statement.where(OutgoingMessage.parcel_id == query.parcel_id)
        index_name = PARCEL_INDEX
    for term in unicodedata.normalize("NFC", query.search).split()[:MAX_SEARCH_TERM_COUNT]:
        statement = statement.where(build_search_condition(project.id, term))
    return statement.with_hint(OutgoingMessage, f"FORCE INDEX ({index_name})")

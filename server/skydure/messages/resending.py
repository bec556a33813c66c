"""A member's repairs: resending a failed message and correcting an owner's number."""

from contextlib import suppress

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.clock import get_current_time
from skydure.errors import NotFoundError
from skydure.messages import errors
from skydure.messages.models import FailureReason, MessageState, MessageTemplate, OutgoingMessage
from skydure.messages.outbox import build_parcel_owner, load_message_responses
from skydure.messages.outgoing import publish_message_change
from skydure.messages.schemas import MessageResponse, OwnerPhoneRequest, OwnerPhoneResponse
from skydure.messages.sending_rules import is_message_outdated
from skydure.messages.settings import get_message_settings
from skydure.parcels.models import Parcel
from skydure.parcels.phones import normalize_phone
from skydure.parcels.scope import build_parcel_scope
from skydure.projects.access import increment_revision, lock_project
from skydure.projects.models import Project


def lock_parcel(
    session: Session, caller: Caller, condition: ColumnElement[bool]
) -> tuple[Project, Parcel]:
    """Takes the project's lock and returns the parcel as it is under that lock."""
    parcel = session.scalar(
        select(Parcel).where(
            condition, Parcel.team_id == caller.team_id, build_parcel_scope(caller)
        )
    )
    if parcel is None:
        raise NotFoundError("The parcel or message does not exist.")
    project = lock_project(session, team_id=caller.team_id, project_id=parcel.project_id)
    session.refresh(parcel)
    return project, parcel


def requeue_failed_message(
    session: Session, parcel: Parcel, *, message_id: int, attempts: int | None
) -> None:
    message = session.scalar(
        select(OutgoingMessage).filter_by(id=message_id, parcel_id=parcel.id).with_for_update()
    )
    if message is None:
        raise NotFoundError(f"message_id={message_id} does not exist.")
    if message.state is not MessageState.FAILED or attempts not in (None, message.attempts):
        raise errors.MessageNotFailedError(
            f"message_id={message_id} has state={message.state}, attempts={message.attempts}."
        )
    if is_message_outdated(session, message):
        raise errors.MessageOutdatedError(f"message_id={message_id} is outdated.")
    if parcel.owner_phone is None:
        raise errors.OwnerPhoneMissingError(f"parcel_id={parcel.id} has no valid number.")
    if message.error is FailureReason.INVALID_LENGTH:
        template = session.get_one(MessageTemplate, (message.project_id, message.status))
        message.template_body = template.body
    message.queued_at = get_current_time()
    message.requeue(message.queued_at + get_message_settings().send_delay)


def resend_message(
    session: Session, *, caller: Caller, message_id: int, attempts: int | None
) -> MessageResponse:
    parcel_id = select(OutgoingMessage.parcel_id).filter_by(id=message_id).scalar_subquery()
    project, parcel = lock_parcel(session, caller, Parcel.id == parcel_id)
    requeue_failed_message(session, parcel, message_id=message_id, attempts=attempts)
    publish_message_change(session, project)
    return load_message_responses(session, team_id=caller.team_id, message_ids=[message_id])[0]


def replace_owner_phone(
    session: Session, *, caller: Caller, parcel_id: int, request: OwnerPhoneRequest
) -> OwnerPhoneResponse:
    project, parcel = lock_parcel(session, caller, (Parcel.id == parcel_id) & ~Parcel.removed)
    phone = normalize_phone(request.phone)
    if phone is None:
        raise errors.InvalidPhoneError("phone is not 010 and eight digits.")
    if request.owner_name not in (None, parcel.owner_name):
        raise errors.OwnerChangedError(f"parcel_id={parcel_id} has another owner now.")
    if phone != parcel.owner_phone:
        parcel.owner_phone = phone
        parcel.version += 1
        parcel.revision = increment_revision(session, project)
    is_resent = False
    if request.resend is not None:
        # The number is worth keeping even if the message was resent or outdated meanwhile.
        with suppress(errors.ResendRefusedError):
            requeue_failed_message(session, parcel, **request.resend.model_dump())
            is_resent = True
    publish_message_change(session, project)
    return OwnerPhoneResponse(**dict(build_parcel_owner(parcel)), is_resent=is_resent)

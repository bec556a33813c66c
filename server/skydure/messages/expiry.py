"""Ends messages that can no longer finish on their own."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.messages.models import DeliveryReceipt, FailureReason, MessageState, OutgoingMessage
from skydure.messages.outgoing import (
    IS_IN_FLIGHT,
    IS_WAITING,
    publish_message_change,
    update_messages,
)
from skydure.messages.sending_rules import MAX_QUEUE_AGE
from skydure.projects.models import Project

MAX_ATTEMPT_DURATION = timedelta(minutes=5)
RECEIPT_RETENTION = timedelta(days=30)


def fail_messages(
    session: Session, reason: FailureReason, *conditions: ColumnElement[bool]
) -> None:
    project_ids = session.scalars(select(OutgoingMessage.project_id).where(*conditions).distinct())
    locked_projects = session.scalars(
        select(Project)
        .where(Project.id.in_(project_ids.all()))
        .order_by(Project.id)
        .with_for_update()
    )
    for project in locked_projects.all():
        is_of_project = OutgoingMessage.project_id == project.id
        update_messages(
            session, is_of_project, *conditions, state=MessageState.FAILED, error=reason
        )
        publish_message_change(session, project)


def fail_abandoned_attempts(session: Session, *, submitted_before: datetime) -> None:
    """A worker stopped between its claim and the result, so the owner may have the message."""
    is_abandoned = OutgoingMessage.submitted_at <= submitted_before
    fail_messages(session, FailureReason.DELIVERY_UNKNOWN, IS_IN_FLIGHT, is_abandoned)


def expire_old_records(session: Session) -> None:
    now = get_current_time()
    is_too_old = OutgoingMessage.queued_at <= now - MAX_QUEUE_AGE
    fail_messages(session, FailureReason.EXPIRED, IS_WAITING, is_too_old)
    fail_abandoned_attempts(session, submitted_before=now - MAX_ATTEMPT_DURATION)
    session.execute(
        delete(DeliveryReceipt).where(DeliveryReceipt.received_at < now - RECEIPT_RETENTION)
    )

"""Stores the provider's answers: submit results and delivery receipts."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.messages.gateway.interface import Receipt, SubmitOutcome, SubmitResult
from skydure.messages.models import DeliveryReceipt, FailureReason, MessageState, OutgoingMessage
from skydure.messages.outgoing import publish_message_change
from skydure.projects.models import Project

THROTTLE_PAUSE = timedelta(seconds=1)
RETRY_DELAY_STEP = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
FAILURE_REASONS = {
    SubmitOutcome.INVALID_NUMBER: FailureReason.INVALID_NUMBER,
    SubmitOutcome.REJECTED: FailureReason.REJECTED,
    SubmitOutcome.UNKNOWN: FailureReason.DELIVERY_UNKNOWN,
}


def record_submit_result(
    session: Session, *, message_id: int, attempt: int, result: SubmitResult
) -> None:
    message = session.get(OutgoingMessage, message_id, with_for_update=True)
    # The project can be deleted, or the attempt abandoned and resent, during a slow submit.
    if message is None or message.attempts != attempt or message.submitted_at is None:
        return
    if result.outcome is SubmitOutcome.ACCEPTED:
        record_acceptance(session, message, result.provider_id)
    elif result.outcome in FAILURE_REASONS:
        message.fail(FAILURE_REASONS[result.outcome])
    elif result.outcome is SubmitOutcome.THROTTLED:
        message.requeue(get_current_time() + THROTTLE_PAUSE)
    else:
        message.requeue(get_current_time() + min(RETRY_DELAY_STEP * attempt**2, MAX_RETRY_DELAY))
    publish_message_change(session, session.get_one(Project, message.project_id))


def record_acceptance(session: Session, message: OutgoingMessage, provider_id: str | None) -> None:
    message.state = MessageState.SENT
    message.error = None
    message.provider_id = provider_id
    # Providers reuse ids, so a receipt from before the submit belongs to another message.
    early_states = session.scalars(
        select(DeliveryReceipt.state)
        .where(
            DeliveryReceipt.provider_id == provider_id,
            DeliveryReceipt.received_at >= message.submitted_at,
        )
        .order_by(DeliveryReceipt.id)
    )
    for state in early_states.all():
        apply_receipt_state(message, state)


def record_receipt(session: Session, receipt: Receipt) -> None:
    session.add(DeliveryReceipt(provider_id=receipt.provider_id, state=receipt.state))
    message = session.scalar(
        select(OutgoingMessage)
        .where(OutgoingMessage.provider_id == receipt.provider_id)
        .order_by(OutgoingMessage.submitted_at.desc())
        .limit(1)
        .with_for_update()
    )
    if message is not None:
        apply_receipt_state(message, receipt.state)
        publish_message_change(session, session.get_one(Project, message.project_id))


def apply_receipt_state(message: OutgoingMessage, state: MessageState) -> None:
    """The first final receipt decides. Repeated and later ones change nothing."""
    if message.state is not MessageState.SENT:
        return
    if state is MessageState.FAILED:
        message.fail(FailureReason.UNDELIVERED)
    else:
        message.state = state

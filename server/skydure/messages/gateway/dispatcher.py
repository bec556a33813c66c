"""Moves due messages from MySQL to an open gateway, one at a time."""

import time

import structlog
from sqlalchemy.exc import SQLAlchemyError

from skydure.database import open_transaction
from skydure.messages.gateway.claims import Sender, list_senders, lock_due_message, start_attempt
from skydure.messages.gateway.interface import (
    Receipt,
    SmsGateway,
    Submission,
    SubmitOutcome,
    SubmitResult,
)
from skydure.messages.gateway.outcomes import THROTTLE_PAUSE, record_receipt, record_submit_result
from skydure.messages.models import OutgoingMessage
from skydure.projects.models import Project

logger = structlog.get_logger()


def store_receipt(receipt: Receipt) -> bool:
    try:
        with open_transaction() as session:
            record_receipt(session, receipt)
    except SQLAlchemyError as error:
        logger.error("receipt_not_stored", provider_id=receipt.provider_id, error=repr(error))
        return False
    return True


class Dispatcher:
    def __init__(self, gateway: SmsGateway, *, rate_per_second: float) -> None:
        self.gateway = gateway
        self.submit_interval_seconds = 1 / rate_per_second
        self.next_submit_time = time.monotonic()
        self.round_index = 0

    def dispatch_round(self) -> int:
        """Handles one message per team, so no team's backlog delays another. Returns the count."""
        with open_transaction() as session:
            senders = list_senders(session)
        self.round_index += 1
        return sum(self.dispatch_for_sender(sender) for sender in senders)

    def dispatch_for_sender(self, sender: Sender) -> bool:
        first_index = self.round_index % len(sender.projects)
        projects = sender.projects[first_index:] + sender.projects[:first_index]
        return any(self.dispatch_for_project(sender, project) for project in projects)

    def dispatch_for_project(self, sender: Sender, project: Project) -> bool:
        # Before the claim, so that a closed connection is noticed while no attempt is recorded.
        self.gateway.receive_receipts(self.next_submit_time - time.monotonic())
        with open_transaction() as session:
            message = lock_due_message(session, project)
            if message is None:
                return False
            submission = start_attempt(session, message=message, project=project, sender=sender)
        # The attempt is committed. SMPP has no idempotency key, so that must precede the write.
        if submission is not None:
            self.submit_message(message, submission)
        return True

    def submit_message(self, message: OutgoingMessage, submission: Submission) -> None:
        self.next_submit_time = time.monotonic() + self.submit_interval_seconds
        result = SubmitResult(SubmitOutcome.UNKNOWN)
        try:
            result = self.gateway.submit_message(submission)
        finally:
            with open_transaction() as session:
                record_submit_result(
                    session, message_id=message.id, attempt=message.attempts, result=result
                )
            logger.info("message_submitted", message_id=message.id, outcome=result.outcome.name)
        if result.outcome is SubmitOutcome.THROTTLED:
            self.next_submit_time += THROTTLE_PAUSE.total_seconds()

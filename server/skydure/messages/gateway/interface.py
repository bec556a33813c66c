"""What the dispatcher needs from an SMS provider."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Protocol

from skydure.messages.models import MessageState


class GatewayConnectionError(Exception):
    """The connection is unusable. Raised by submit_message, it means an unknown outcome."""


@dataclass(frozen=True)
class Submission:
    sender_number: str
    to_phone: str = field(repr=False)
    body: str
    is_long: bool


class SubmitOutcome(Enum):
    """Every member but ACCEPTED and UNKNOWN asserts that the provider did not take the message."""

    ACCEPTED = auto()
    THROTTLED = auto()
    TEMPORARY_ERROR = auto()
    INVALID_NUMBER = auto()
    REJECTED = auto()
    UNKNOWN = auto()


@dataclass(frozen=True)
class SubmitResult:
    outcome: SubmitOutcome
    provider_id: str | None = None


@dataclass(frozen=True)
class Receipt:
    provider_id: str
    state: MessageState


class SmsGateway(Protocol):
    """An open connection to a provider."""

    def submit_message(self, submission: Submission) -> SubmitResult:
        """Writes the message once and waits for the provider's answer. It never retries."""

    def receive_receipts(self, duration_seconds: float) -> None:
        """Passes receipts to the handler for that long, and checks that the provider is alive."""

    def close(self) -> None: ...


# Returns whether the receipt was stored. Only then may the gateway acknowledge it.
ReceiptHandler = Callable[[Receipt], bool]
ConnectGateway = Callable[[ReceiptHandler], SmsGateway]

"""SmsGateway over an SMPP 3.4 transceiver bind."""

import struct
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import structlog
from smpplib import consts, exceptions
from smpplib.pdu import PDU
from smpplib.smpp import make_pdu

from skydure.messages.gateway.interface import (
    GatewayConnectionError,
    ReceiptHandler,
    Submission,
    SubmitOutcome,
    SubmitResult,
)
from skydure.messages.gateway.smpp_client import SmppClient
from skydure.messages.gateway.smpp_receipts import normalize_provider_id, parse_receipt
from skydure.messages.settings import SmppSettings

logger = structlog.get_logger()

OUTCOMES_BY_STATUS = {
    consts.SMPP_ESME_RTHROTTLED: SubmitOutcome.THROTTLED,
    consts.SMPP_ESME_RMSGQFUL: SubmitOutcome.THROTTLED,
    consts.SMPP_ESME_RSYSERR: SubmitOutcome.TEMPORARY_ERROR,
    consts.SMPP_ESME_RX_T_APPN: SubmitOutcome.TEMPORARY_ERROR,
    consts.SMPP_ESME_RINVDSTADR: SubmitOutcome.INVALID_NUMBER,
}
TRANSPORT_ERRORS = (
    OSError,
    struct.error,
    exceptions.ConnectionError,
    exceptions.PDUError,
    exceptions.UnknownCommandError,
)


class SmppGateway:
    def __init__(self, settings: SmppSettings, handle_receipt: ReceiptHandler) -> None:
        self.settings = settings
        self.handle_receipt = handle_receipt
        converts_ids = settings.smpp_receipt_id_format == "decimal"
        self.submit_id_base = 16 if converts_ids else None
        self.receipt_id_base = 10 if converts_ids else None
        self.client = SmppClient(
            host=settings.smpp_host,
            port=settings.smpp_port,
            use_tls=settings.smpp_tls,
            timeout_seconds=settings.smpp_timeout_seconds,
        )
        with self.disconnect_on_error():
            self.client.connect()
            self.client.bind_transceiver(
                system_id=settings.smpp_system_id,
                password=settings.smpp_password.get_secret_value(),
                system_type=settings.smpp_system_type,
            )
        self.enquired_at = time.monotonic()

    def submit_message(self, submission: Submission) -> SubmitResult:
        # Some carriers do not join UDH parts, so a long message is a single message_payload.
        body_field = "message_payload" if submission.is_long else "short_message"
        with self.disconnect_on_error():
            response = self.send_request(
                "submit_sm",
                source_addr_npi=consts.SMPP_NPI_ISDN,
                source_addr=submission.sender_number,
                dest_addr_ton=consts.SMPP_TON_INTL,
                dest_addr_npi=consts.SMPP_NPI_ISDN,
                destination_addr=submission.to_phone.removeprefix("+"),
                data_coding=consts.SMPP_ENCODING_ISO10646,
                registered_delivery=1,
                **{body_field: submission.body.encode("utf-16-be")},
            )
        if response.is_error():
            logger.warning("submit_refused", command_status=hex(response.status))
            return SubmitResult(OUTCOMES_BY_STATUS.get(response.status, SubmitOutcome.REJECTED))
        if response.command != "submit_sm_resp":
            return SubmitResult(SubmitOutcome.UNKNOWN)
        provider_id = normalize_provider_id(response.message_id or b"", self.submit_id_base)
        return SubmitResult(SubmitOutcome.ACCEPTED, provider_id)

    def receive_receipts(self, duration_seconds: float) -> None:
        deadline = time.monotonic() + duration_seconds
        with self.disconnect_on_error():
            while self.client.wait_until_readable(deadline - time.monotonic()):
                self.answer_request(self.client.read_pdu())
            if time.monotonic() - self.enquired_at >= self.settings.smpp_enquire_link_seconds:
                self.send_request("enquire_link")
                self.enquired_at = time.monotonic()

    def close(self) -> None:
        with suppress(*TRANSPORT_ERRORS):
            self.client.unbind()
        self.client.disconnect()

    @contextmanager
    def disconnect_on_error(self) -> Iterator[None]:
        try:
            yield
        except TRANSPORT_ERRORS as error:
            self.client.disconnect()
            # smpplib reports every connect error as "Connection refused"; its context is the cause.
            raise GatewayConnectionError(repr(error.__context__ or error)) from error

    def send_request(self, command_name: str, **fields: object) -> PDU:
        """Returns the response, and answers the provider's own requests while it waits."""
        request = make_pdu(command_name, client=self.client, **fields)
        sequence = request.sequence = self.client.next_sequence()
        self.client.send_pdu(request)
        timeout_seconds = self.settings.smpp_timeout_seconds
        deadline = time.monotonic() + timeout_seconds
        while self.client.wait_until_readable(deadline - time.monotonic()):
            pdu = self.client.read_pdu()
            if pdu.is_response() and pdu.sequence == sequence:
                return pdu
            self.answer_request(pdu)
        raise TimeoutError(f"{command_name} got no response in {timeout_seconds} s")

    def answer_request(self, pdu: PDU) -> None:
        if pdu.command not in ("deliver_sm", "enquire_link", "unbind"):
            return
        response = make_pdu(f"{pdu.command}_resp", client=self.client)
        response.sequence = pdu.sequence
        receipt = parse_receipt(pdu, self.receipt_id_base) if pdu.command == "deliver_sm" else None
        if receipt is not None and not self.handle_receipt(receipt):
            response.status = consts.SMPP_ESME_RX_T_APPN
        self.client.send_pdu(response)
        if pdu.command == "unbind":
            raise ConnectionResetError("The provider sent unbind")

"""Reads a delivery receipt from a deliver_sm PDU."""

import re

from smpplib import consts
from smpplib.command import DeliverSM

from skydure.messages.gateway.interface import Receipt
from skydure.messages.models import MAX_PROVIDER_ID_LENGTH, MessageState

ESM_CLASS_TYPE_MASK = 0x3C
ESM_CLASS_RECEIPT = 0x04
ID_PATTERN = re.compile(rb"\bid:(\S+)", re.IGNORECASE)
STAT_PATTERN = re.compile(rb"\bstat:(\w+)", re.IGNORECASE)
# The keys are the stat field of the text and the message_state TLV. Any other value is a failure.
STATES_BY_STAT = {
    b"DELIVRD": MessageState.DELIVERED,
    b"ENROUTE": MessageState.SENT,
    b"ACCEPTD": MessageState.SENT,
    consts.SMPP_MESSAGE_STATE_DELIVERED: MessageState.DELIVERED,
    consts.SMPP_MESSAGE_STATE_ENROUTE: MessageState.SENT,
    consts.SMPP_MESSAGE_STATE_ACCEPTED: MessageState.SENT,
}


def normalize_provider_id(raw_id: bytes, base: int | None) -> str:
    """With a base, returns the id in decimal, so that a hex id and a decimal id compare equal."""
    provider_id = raw_id.decode("ascii", errors="replace")[:MAX_PROVIDER_ID_LENGTH]
    if base is None:
        return provider_id
    try:
        return str(int(provider_id, base))[:MAX_PROVIDER_ID_LENGTH]
    except ValueError:
        return provider_id


def parse_receipt(pdu: DeliverSM, id_base: int | None) -> Receipt | None:
    """Returns None for a PDU that is no usable receipt, such as an owner's reply."""
    if pdu.esm_class & ESM_CLASS_TYPE_MASK != ESM_CLASS_RECEIPT:
        return None
    text = pdu.short_message or pdu.message_payload or b""
    id_match, stat_match = ID_PATTERN.search(text), STAT_PATTERN.search(text)
    raw_id = pdu.receipted_message_id or (id_match[1] if id_match else None)
    stat = stat_match[1].upper() if stat_match else pdu.message_state
    if not raw_id or stat is None:
        return None
    state = STATES_BY_STAT.get(stat, MessageState.FAILED)
    return Receipt(normalize_provider_id(raw_id, id_base), state)

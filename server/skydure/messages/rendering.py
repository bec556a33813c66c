"""Renders and measures bodies. src/domain/templates.ts does the same for the app's preview."""

import re
import unicodedata
from datetime import datetime

from skydure.clock import SEOUL
from skydure.parcels.status import ParcelStatus

MAX_SMS_BYTES = 90
# Korean carriers count and transmit in this encoding.
CARRIER_ENCODING = "cp949"
PLACEHOLDER_NAMES = ("owner", "parcel", "status", "date", "team")
PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")
STATUS_WORDS = {
    ParcelStatus.RECEIVED: "접수",
    ParcelStatus.SCHEDULED: "방제 예정",
    ParcelStatus.STARTED: "방제 중",
    ParcelStatus.COMPLETED: "방제 완료",
}


def find_unknown_placeholders(template: str) -> list[str]:
    return [name for name in PLACEHOLDER_PATTERN.findall(template) if name not in PLACEHOLDER_NAMES]


def is_supported_character(character: str) -> bool:
    if character.isascii():
        return character.isprintable() or character == "\n"
    return bool(character.encode(CARRIER_ENCODING, errors="ignore"))


def replace_unsupported_character(character: str) -> str:
    """The replacement has the same byte count, so the app can count without a CP949 table."""
    if is_supported_character(character):
        return character
    return " " if character.isascii() else "□"


def count_bytes(body: str) -> int:
    return sum(1 if character.isascii() else 2 for character in unicodedata.normalize("NFC", body))


def render_template(
    template: str, *, owner: str, parcel: str, status: ParcelStatus, date: datetime, team: str
) -> str:
    """Substitutes in a single pass, so a value that looks like a placeholder stays literal."""
    local_date = date.astimezone(SEOUL)
    values = {
        "owner": owner,
        "parcel": parcel,
        "status": STATUS_WORDS[status],
        "date": f"{local_date.month}월 {local_date.day}일",
        "team": team,
    }
    body = PLACEHOLDER_PATTERN.sub(lambda match: values.get(match[1], match[0]), template)
    return "".join(map(replace_unsupported_character, unicodedata.normalize("NFC", body)))

"""Single-use codes that prove access to an e-mail address."""

import hmac
import re
import secrets
import unicodedata
from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy.orm import Session

from skydure.auth.digests import compute_keyed_digest
from skydure.auth.errors import InvalidCodeError
from skydure.auth.models import MailedCode
from skydure.clock import get_current_time

# Omits the characters that are misread as each other: 0 and O, 1, I and L, U and V.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"
GROUP_LENGTH = 4
MAX_FAILED_ATTEMPT_COUNT = 10

CodeRow = TypeVar("CodeRow", bound=MailedCode)


def generate_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(2 * GROUP_LENGTH))
    return f"{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"


def hash_code(code: str) -> str:
    """Ignores case, spaces and hyphens. Keyed, because a code is short enough to enumerate."""
    normalized_code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code)).upper()
    return compute_keyed_digest("mailed-code", normalized_code)


def is_code_usable(row: MailedCode) -> bool:
    return (
        row.expires_at > get_current_time() and row.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
    )


def verify_code(session: Session, *, locked_rows: Sequence[CodeRow], code: str) -> CodeRow:
    """Returns the row that code belongs to. Otherwise commits a failed attempt to each row."""
    usable_rows = [row for row in locked_rows if is_code_usable(row)]
    for row in usable_rows:
        if hmac.compare_digest(row.code_hash, hash_code(code)):
            return row
    for row in usable_rows:
        row.failed_attempt_count += 1
    # The error rolls the request back, which would discard the count.
    session.commit()
    raise InvalidCodeError("code is incorrect, expired or out of attempts.")

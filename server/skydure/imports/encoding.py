import re
from collections.abc import Iterable
from itertools import islice

import charset_normalizer

from skydure.imports.errors import ImportErrorCode, ImportFileError

SAMPLE_VALUE_COUNT = 300
# Six bytes are three Hangul syllables in CP949 and two in UTF-8.
WHOLE_CHARACTERS_PATTERN = re.compile(rb"(?:[\x80-\xff]{6})*")


def trim_cut_character(value: bytes, field_size: int) -> bytes:
    """A value that fills its field may end inside a character, so only a safe prefix is kept."""
    if len(value) < field_size:
        return value
    match = WHOLE_CHARACTERS_PATTERN.match(value)
    return match[0] if match else b""


def detect_encoding(values: Iterable[bytes]) -> str:
    """Chooses between UTF-8 and CP949. A .cpg is too often absent or wrong to be consulted."""
    non_ascii_values = (value for value in values if not value.isascii())
    sample = b"\n".join(islice(non_ascii_values, SAMPLE_VALUE_COUNT))
    match = charset_normalizer.from_bytes(
        sample, cp_isolation=["utf_8", "cp949"], threshold=1.0
    ).best()
    if match is None:
        raise ImportFileError(ImportErrorCode.UNREADABLE_TEXT)
    return match.encoding

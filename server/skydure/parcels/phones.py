"""Owner phone numbers: reading them from free text, and hiding them from clients."""

import re
import unicodedata

SEPARATOR = r"[\W_]{0,3}"
TRUNK_PREFIX = rf"(?:(?:\+|00)?82{SEPARATOR}0?{SEPARATOR}|0)"
MOBILE_PATTERN = re.compile(
    rf"(?<!\d){TRUNK_PREFIX}10{SEPARATOR}([0-9]{{4}}){SEPARATOR}([0-9]{{4}})(?!-?\d)"
)
# A spreadsheet drops the leading zero. Inside other text, the same digits could be anything.
# Ten digits that end in 0000 were rounded: pyshp reads the numeric cell 1.05551e+09 as 1055510000.
ZEROLESS_MOBILE_PATTERN = re.compile(r"(?![0-9]{6}0000)10[- ]?([0-9]{4})[- ]?([0-9]{4})(?:\.0+)?")

# Wider than a valid number: landlines, retired prefixes and typing errors identify a person too.
PHONE_LIKE_PATTERN = re.compile(
    rf"""(?<!\d)(?:
        {TRUNK_PREFIX}10(?:{SEPARATOR}\d){{8}}(?!\d)
        | {TRUNK_PREFIX}(?P<area_code>1[016-9]|2|[3-6][1-5]|70)
          {SEPARATOR}\d{{3,4}}{SEPARATOR}\d{{3,}}
        | 1[.,]?0[- ]?[1-9](?:[-, ]?\d){{7}}(?!\d)
    )""",
    re.VERBOSE,
)
NON_DIGIT_PATTERN = re.compile(r"\D")
VISIBLE_DIGIT_COUNT = 4


def normalize_phone(text: str) -> str | None:
    """Returns the first Korean mobile number in text as +8210 and eight digits, or None."""
    text = unicodedata.normalize("NFKC", text).strip()
    match = MOBILE_PATTERN.search(text) or ZEROLESS_MOBILE_PATTERN.fullmatch(text)
    return match and f"+8210{match[1]}{match[2]}"


def mask_phone(phone: str | None) -> str | None:
    return phone and f"010-****-{phone[-VISIBLE_DIGIT_COUNT:]}"


def mask_phone_like_values(text: str) -> str:
    """Masks every run of digits in text that resembles a phone number."""
    normalized_text = unicodedata.normalize("NFKC", text)
    masked_text, match_count = PHONE_LIKE_PATTERN.subn(format_masked_match, normalized_text)
    return masked_text if match_count else text


def format_masked_match(match: re.Match[str]) -> str:
    digits = NON_DIGIT_PATTERN.sub("", match[0])
    return f"0{match['area_code'] or '10'}-****-{digits[-VISIBLE_DIGIT_COUNT:]}"

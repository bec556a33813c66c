import pytest

from skydure.parcels.phones import mask_phone, mask_phone_like_values, normalize_phone

MOBILE_SPELLINGS = [
    "010-5550-0001",
    "01055500001",
    "010 5550 0001",
    "010.5550.0001",
    "010 - 5550 - 0001",
    "010)5550-0001",
    "010–5550–0001",
    "０１０－５５５０－０００１",
    "\u00a0010-5550-0001\t",
    "+82 10-5550-0001",
    "+82 (0)10 5550 0001",
    "+82-010-5550-0001",
    "821055500001",
    "1055500001",
    "1055500001.0",
    "10-5550-0001",
    "HP:010-5550-0001(아들)",
    "063-555-0005 / 010-5550-0001",
    "010-5550-0001, 010-7770-0002",
]


@pytest.mark.parametrize("text", MOBILE_SPELLINGS)
def test_first_mobile_number_is_normalized(text):
    assert normalize_phone(text) == "+821055500001"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "없음",
        "063-555-0003",
        "011-555-0001",
        "010-555-0001",
        "010-5550-00011",
        "010-5550-0001-1",
        "010-****-0001",
        "1.01235E+09",
        "+86 10 5550 0001",
        "5221032010555000011",
    ],
)
def test_text_without_a_complete_mobile_number_is_invalid(text):
    assert normalize_phone(text) is None


def test_stored_number_shows_its_last_four_digits():
    assert [mask_phone("+821055500001"), mask_phone(None)] == ["010-****-0001", None]


@pytest.mark.parametrize("text", MOBILE_SPELLINGS)
def test_every_accepted_spelling_is_masked(text):
    assert "010-****-0001" in mask_phone_like_values(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("박순자(010-5550-0001)", "박순자(010-****-0001)"),
        ("063-555-0005 / 010-5550-0001", "063-****-0005 / 010-****-0001"),
        ("011-555-0001", "011-****-0001"),
        ("0105-550-0001", "010-****-0001"),
        ("0105550000101077700002", "010-****-0002"),
        ("1,055,500,001", "010-****-0001"),
    ],
)
def test_phone_like_value_is_masked(text, expected):
    assert mask_phone_like_values(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "5221032021104120003",
        "1168010800",
        "1000000001",
        "죽산리 412-3",
        "2025-02-20 19:36",
        "㈜두레",
    ],
)
def test_other_value_is_not_masked(text):
    assert mask_phone_like_values(text) == text

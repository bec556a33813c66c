import json
import unicodedata

import pytest

from tests.imports.layers import (
    FIELDS,
    build_layer,
    build_pnu,
    build_record,
    build_rectangle,
    build_zip,
    zip_layer,
)


def import_keys(importer, keys, field=("PNU", "C", 150)):
    job = importer.preview_zip(build_zip([(key,) for key in keys], fields=[field]), parcelNo=[0])
    if job["parcelsOk"]:
        importer.confirm_job(job)
    accepted_keys = [parcel["parcelNo"] for parcel in importer.list_parcels()]
    return accepted_keys, [(reject["row"], reject["detail"]) for reject in job["rejects"]]


@pytest.mark.parametrize("cpg", [None, b"UTF-8", b"ANSI 949"])
@pytest.mark.parametrize("encoding", ["utf-8", "cp949"])
def test_text_is_decoded_whatever_the_cpg_says(importer, encoding, cpg):
    layer = build_layer([build_record(1, owner="이똠방")], encoding=encoding)

    [parcel] = importer.import_zip(zip_layer(layer, cpg=cpg))

    assert (parcel["ownerName"], parcel["crop"]) == ("이똠방", "벼")


def test_korean_text_that_first_appears_in_a_late_row_is_decoded(importer):
    records = [build_record(number, owner="Kim", crop="") for number in range(1, 400)]

    parcels = importer.import_zip(build_zip([*records, build_record(400)], encoding="cp949"))

    assert parcels[-1]["ownerName"] == "박순자"


@pytest.mark.parametrize(("encoding", "size"), [("cp949", 6), ("utf-8", 9)])
def test_values_that_fill_their_field_are_decoded(importer, encoding, size):
    fields = [FIELDS[0], ("OWNER", "C", size)]

    [parcel] = importer.import_zip(
        build_zip([(build_pnu(1), "박순자")], fields=fields, encoding=encoding)
    )

    assert parcel["ownerName"] == "박순자"


def test_value_cut_inside_a_character_loses_only_that_character(importer):
    layer = build_layer([(build_pnu(1), "박순자?")], fields=[FIELDS[0], ("OWNER", "C", 10)])

    [parcel] = importer.import_zip(zip_layer(layer, dbf=layer["dbf"].replace(b"?", b"\xea")))

    assert parcel["ownerName"] == "박순자"


def test_text_in_neither_encoding_fails_the_job(importer):
    content = build_zip([build_record(1, owner="Müÿ ler", crop="")], encoding="latin-1")

    assert importer.preview_zip(content)["errorCode"] == "unreadableText"


def test_text_is_composed_and_trimmed(importer):
    owner = f"\u3000{unicodedata.normalize('NFD', '박순자')}\u200b\r\n"

    [parcel] = importer.import_zip(build_zip([build_record(1, owner, crop="  논 \t 콩")]))

    assert (parcel["ownerName"], parcel["crop"]) == ("박순자", "논 콩")


def test_quotes_and_backslashes_stay_text(importer):
    owner = 'O\'Neil "\\n" %s :x 🌾'

    [parcel] = importer.import_zip(build_zip([build_record(1, owner)]))

    assert parcel["ownerName"] == owner


def test_empty_cells_become_an_empty_name_and_nulls(importer):
    [parcel] = importer.import_zip(build_zip([build_record(1, "", "", "")]))

    assert (parcel["ownerName"], parcel["ownerPhoneMasked"], parcel["crop"]) == ("", None, None)


def test_deleted_record_keeps_its_number_and_its_shape(importer):
    records = [build_record(1), build_record(2), build_record(3), ("", "", "", "")]
    layer = build_layer(records, [[build_rectangle(width=width)] for width in (10, 20, 30, 40)])
    key = build_pnu(2).encode()

    job = importer.preview_zip(zip_layer(layer, dbf=layer["dbf"].replace(b" " + key, b"*" + key)))
    importer.confirm_job(job)

    assert (job["rowCount"], [reject["row"] for reject in job["rejects"]]) == (3, [4])
    assert [(parcel["displayLabel"], parcel["areaM2"]) for parcel in importer.list_parcels()] == [
        ("412-1", "200.00"),
        ("412-3", "600.00"),
    ]


def test_invalid_parcel_numbers_are_rejected(importer):
    keys = ["a" * 100, " ", "a" * 101, "5.22103E+18", "12a", "12A", "１２A"]

    assert import_keys(importer, keys) == (
        ["a" * 100, "12a", "12A"],
        [(2, "empty"), (3, "tooLong"), (4, "lostDigits"), (7, "duplicate")],
    )


@pytest.mark.parametrize(
    ("decimal_count", "keys", "expected"),
    [
        (3, [101, 2.5, None], (["101", "2.5"], [(3, "empty")])),
        (0, [5221032021104120003], (["5221032021104120003"], [])),
        (2, [5221032021104120003], ([], [(1, "lostDigits")])),
        (0, [int(5221032021104120003.0)], ([], [(1, "lostDigits")])),
    ],
    ids=["decimals", "integer PNU", "floating-point PNU", "PNU rounded by its writer"],
)
def test_numeric_parcel_number(importer, decimal_count, keys, expected):
    assert import_keys(importer, keys, ("NO", "N", 24, decimal_count)) == expected


def test_duplicate_names_the_accepted_row(importer):
    shapes = [None, [build_rectangle()], [build_rectangle()]]

    job = importer.preview_zip(build_zip([build_record(1)] * 3, shapes), parcelNo=[0])

    assert [(reject["reason"], reject["duplicateOfRow"]) for reject in job["rejects"]] == [
        ("invalidGeometry", None),
        ("duplicateParcelNo", 2),
    ]


def test_label_is_the_address_or_the_lot_number_or_the_key(importer):
    records = [
        ("5221032021104120003", "죽산리 412-3"),
        ("5221032021104130000", ""),
        ("5221032021200120001", ""),
        ("A-7", ""),
    ]
    content = build_zip(records, fields=[FIELDS[0], ("ADDR", "C", 40)])

    labels = [parcel["displayLabel"] for parcel in importer.import_zip(content)]

    assert labels == ["죽산리 412-3", "413", "산 12-1", "A-7"]


def test_numeric_phone_regains_its_leading_zero(importer):
    fields = [FIELDS[0], ("PHONE", "N", 14, 2)]

    importer.import_zip(build_zip([(build_pnu(1), 1055500001)], fields=fields))

    assert importer.list_stored_phones() == ["+821055500001"]


def test_unusable_phone_is_a_masked_warning(importer):
    phones = ["010-5550-0001", "", "063-555-0003", "063-555-0003, 5550-0004", "1.01235E+09"]
    records = [build_record(number, phone=phone) for number, phone in enumerate(phones)]

    job = importer.preview_zip(build_zip(records))

    warnings = importer.get_details(job)["warnings"]
    assert (job["parcelsOk"], job["parcelsWithoutPhone"]) == (5, 4)
    assert [(warning["row"], warning["reason"], warning["value"]) for warning in warnings] == [
        (2, "missingPhone", ""),
        (3, "invalidPhone", "063-****-0003"),
        (4, "invalidPhone", "***-***-****, ****-0004"),
        (5, "invalidPhone", "*.***35E+09"),
    ]


@pytest.mark.parametrize("field", ["parcelNo", "ownerName", "ownerPhone", "crop", "address"])
def test_full_number_is_in_no_response_whichever_field_its_column_fills(importer, field):
    phones = ["010-7770-0001", "없음", "딸 ０１０７７７００００３", "1077700004", "010-7770-0005"]
    records = [build_record(number, phone=phone) for number, phone in enumerate(phones)]
    content = build_zip(records, [[build_rectangle()]] * 4 + [None])
    column_map = {"parcelNo": [0]} | {field: [2] if field == "parcelNo" else 2}

    job = importer.preview_zip(content, **column_map)
    bodies = [job, importer.get_details(job), importer.get_json(f"/imports/{job['id']}/shapes")]
    bodies += [importer.confirm_job(job), importer.list_parcels()]

    text = unicodedata.normalize("NFKC", json.dumps(bodies, ensure_ascii=False))
    assert job["columns"][2]["samples"] == ["010-****-0001", "없음", "딸 010-****-0003"]
    assert "7770-000" not in text
    assert "107770000" not in text

"""Each test starts from one parcel of 박순자 with the number FIRST."""

import pytest

from tests.imports.layers import build_record, build_zip

FIRST, SECOND, CORRECTED = "+821055500001", "+821055500002", "+821055500009"


@pytest.fixture(autouse=True)
def parcel(importer):
    return importer.import_zip(build_row_zip("박순자", FIRST))[0]


def build_row_zip(owner, phone):
    return build_zip([build_record(1, owner, phone)])


def correct_phone(importer, parcel):
    path = f"/parcels/{parcel['id']}/owner-phone"
    assert importer.send_request("PUT", path, json={"phone": CORRECTED}).is_success


@pytest.mark.parametrize(
    ("owner", "phone", "expected_phone", "expected_warnings"),
    [
        ("박순자", SECOND, SECOND, []),
        ("박순자", "", FIRST, ["storedPhoneKept"]),
        ("박순자", "063-555-0003", FIRST, ["storedPhoneKept"]),
        ("박 순자", "", FIRST, ["storedPhoneKept"]),
        ("한명희", SECOND, SECOND, []),
        ("한명희", FIRST, FIRST, ["newOwnerSamePhone"]),
        ("한명희", "", None, ["phoneDropped"]),
        ("한명희", "063-555-0003", None, ["phoneDropped"]),
        ("", "", None, ["phoneDropped"]),
    ],
)
def test_reupload_replaces_or_keeps_the_number(
    importer, owner, phone, expected_phone, expected_warnings
):
    job = importer.preview_zip(build_row_zip(owner, phone))
    warnings = [warning["reason"] for warning in importer.get_details(job)["warnings"]]

    importer.confirm_job(job)

    assert (importer.list_stored_phones(), warnings) == ([expected_phone], expected_warnings)


@pytest.mark.parametrize(("owner", "expected"), [("박순자", FIRST), ("한명희", None)])
def test_unmapped_phone_column_keeps_the_number_for_the_same_owner_only(importer, owner, expected):
    importer.import_zip(build_row_zip(owner, SECOND), parcelNo=[0], ownerName=1)

    assert importer.list_stored_phones() == [expected]


@pytest.mark.parametrize("is_after_preview", [False, True])
@pytest.mark.parametrize(
    ("owner", "phone", "expected"),
    [
        ("박순자", FIRST, CORRECTED),
        ("박순자", "010 5550 0001", CORRECTED),
        ("박순자", "", CORRECTED),
        ("박순자", SECOND, SECOND),
        ("한명희", "", None),
        ("한명희", SECOND, SECOND),
    ],
)
def test_correction_stands_until_the_file_changes(
    importer, parcel, is_after_preview, owner, phone, expected
):
    if not is_after_preview:
        correct_phone(importer, parcel)
    job = importer.preview_zip(build_row_zip(owner, phone))
    if is_after_preview:
        correct_phone(importer, parcel)

    importer.confirm_job(job)

    assert importer.list_stored_phones() == [expected]


def test_correction_outlasts_a_blank_cell_followed_by_the_old_number(importer, parcel):
    correct_phone(importer, parcel)

    importer.import_zip(build_row_zip("박순자", ""))
    importer.import_zip(build_row_zip("박순자", FIRST))

    assert importer.list_stored_phones() == [CORRECTED]


def test_file_that_catches_up_with_a_correction_is_followed_again(importer, parcel):
    correct_phone(importer, parcel)
    corrected_parcels = importer.list_parcels()

    caught_up_parcels = importer.import_zip(build_row_zip("박순자", CORRECTED))
    importer.import_zip(build_row_zip("박순자", FIRST))

    assert caught_up_parcels == corrected_parcels
    assert importer.list_stored_phones() == [FIRST]


def test_dropped_number_does_not_return_with_the_next_blank_cell(importer):
    importer.import_zip(build_row_zip("한명희", ""))
    importer.import_zip(build_row_zip("한명희", ""))

    assert importer.list_stored_phones() == [None]


def test_restored_parcel_does_not_keep_the_previous_owner_number(importer):
    importer.confirm_job(importer.preview_zip(build_zip([build_record(2)])), removeMissing=True)

    importer.import_zip(build_row_zip("한명희", ""))

    assert importer.list_stored_phones()[0] is None

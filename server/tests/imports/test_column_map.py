import pytest

from tests.imports.layers import build_layer, build_pnu, build_zip, zip_layer

PNUS = [build_pnu(1), build_pnu(2)]
NAMES = ["박순자", "최영길"]
PHONES = ["010-5550-0001", "010-5550-0002"]
UNMAPPED = {"parcelNo": [], "ownerName": None, "ownerPhone": None, "crop": None, "address": None}


def build_table_layer(columns, encoding="cp949"):
    fields = [(name, "C", 60) for name in columns]
    return build_layer(list(zip(*columns.values(), strict=True)), fields=fields, encoding=encoding)


def build_table_zip(columns):
    return zip_layer(build_table_layer(columns))


SUGGESTIONS = {
    "Korean names": (
        {
            "소재지": ["죽산리 1", "죽산리 2"],
            "필지번호": ["a", "b"],
            "성명": NAMES,
            "연락처": ["", ""],
            "작목": ["벼", "벼"],
        },
        {"parcelNo": [1], "ownerName": 2, "ownerPhone": 3, "crop": 4, "address": 0},
    ),
    "values under meaningless names": (
        {"A0": ["1", "2"], "A1": PNUS, "A2": PHONES},
        {"parcelNo": [1], "ownerPhone": 2},
    ),
    "village and repeated lot": (
        {"지번": ["77", "77"], "리": ["죽산리", "홍산리"]},
        {"parcelNo": [1, 0]},
    ),
    "address without a lot number is no label": (
        {"소재지": ["죽산리", "홍산리"], "JIBUN": ["77", "77"]},
        {"parcelNo": [0, 1]},
    ),
    "unique column over a repeated one": (
        {"PNU": ["5221", "5221"], "고유번호": ["a", "b"]},
        {"parcelNo": [1]},
    ),
    "PNU over a serial number": ({"NO": ["1", "2"], "PNU": PNUS}, {"parcelNo": [1]}),
    "serial number as the last choice": ({"NO": ["1", "2"]}, {"parcelNo": [0]}),
    "farmer over landowner": (
        {"PNU": PNUS, "소유자": NAMES, "경작자": NAMES, "소유자전화": PHONES, "경작자전화": PHONES},
        {"parcelNo": [0], "ownerName": 2, "ownerPhone": 4},
    ),
    "mobile over landline": (
        {"PNU": PNUS, "전화번호": ["063-555-0001"] * 2, "비고": PHONES},
        {"parcelNo": [0], "ownerPhone": 2},
    ),
    "codes and addresses are no names": (
        {"PNU": PNUS, "농가코드": ["7", "8"], "농가주소": ["죽산리 1"] * 2, "작물코드": ["1", "2"]},
        {"parcelNo": [0]},
    ),
    "empty phone column is no name": (
        {"PNU": PNUS, "농가연락처": ["없음", ""], "성명": NAMES},
        {"parcelNo": [0], "ownerName": 2, "ownerPhone": 1},
    ),
}


@pytest.mark.parametrize("kind", SUGGESTIONS)
def test_columns_are_suggested_from_names_and_values(importer, kind):
    columns, expected = SUGGESTIONS[kind]

    job = importer.preview_zip(build_table_zip(columns))

    assert (job["state"], job["columnMap"]) == ("previewReady", UNMAPPED | expected)


def test_names_cut_inside_a_character_may_collide(importer):
    layer = build_table_layer(
        {"필지번a": PNUS, "전화번b": ["없음"] * 2, "전화번c": PHONES}, "utf-8"
    )
    dbf = layer["dbf"]
    for suffix in "abc":
        dbf = dbf.replace(f"번{suffix}".encode(), "번호".encode()[:4])

    job = importer.preview_zip(zip_layer(layer, dbf=dbf))
    importer.confirm_job(job)

    assert [column["name"] for column in job["columns"]] == ["필지번", "전화번", "전화번"]
    assert importer.list_stored_phones() == ["+821055500001", "+821055500002"]


def test_file_without_an_evident_key_needs_mapping(importer):
    job = importer.preview_zip(build_table_zip({"성명": NAMES, "X": ["가", "가"], "Y": ["1", "2"]}))

    assert (job["state"], job["columnMap"]) == ("needsMapping", UNMAPPED | {"ownerName": 0})
    assert job["columns"][1] == {"index": 1, "name": "X", "samples": ["가"]}
    assert importer.post_confirm(job).json()["code"] == "importOutdated"


def test_key_columns_are_joined_in_the_chosen_order(importer):
    content = build_table_zip({"X": ["77", "77"], "Y": ["죽산리", "홍산리"], "Z": ["", "산"]})

    parcels = importer.import_zip(content, parcelNo=[1, 2, 0])

    assert [parcel["parcelNo"] for parcel in parcels] == ["죽산리 77", "홍산리 산 77"]


@pytest.mark.parametrize(
    "column_map",
    [
        {"parcelNo": []},
        {"parcelNo": [0, 1, 2, 3]},
        {"parcelNo": [0, 0]},
        {"parcelNo": [-1]},
        {"parcelNo": [0], "crop": 4},
    ],
)
def test_invalid_column_map_is_refused_and_keeps_the_preview(importer, column_map):
    job = importer.preview_zip(build_zip())

    response = importer.put_column_map(job, **column_map)

    assert (response.status_code, importer.reload_job(job)) == (422, job)


def test_reupload_follows_the_previous_mapping_by_column_name(importer):
    first_columns = {"X": ["a", "b"], "Y": NAMES, "작물": ["벼", "벼"]}
    importer.import_zip(build_table_zip(first_columns), parcelNo=[0], ownerName=1)

    same_job = importer.preview_zip(build_table_zip(first_columns))
    reordered_job = importer.preview_zip(
        build_table_zip({"연락처": PHONES, "작물": ["벼", "벼"], "Y": NAMES, "X": ["a", "b"]})
    )

    assert same_job["columnMap"] == UNMAPPED | {"parcelNo": [0], "ownerName": 1}
    assert reordered_job["columnMap"] == UNMAPPED | {
        "parcelNo": [3],
        "ownerName": 2,
        "ownerPhone": 0,
    }

import struct
import unicodedata
import zipfile

import pytest
import shapefile

from tests.imports.layers import (
    build_layer,
    build_record,
    build_rectangle,
    build_zip,
    name_entries,
    overwrite_bytes,
    zip_entries,
    zip_layer,
)

LAYER = build_layer()
POINT_LAYER = build_layer(shape_type=shapefile.POINT)
TWO_ROW_LAYER = build_layer([build_record(1), build_record(2)])
DECOMPOSED_STEM = unicodedata.normalize("NFD", "방제/필지")


def build_encrypted_zip():
    content = build_zip()
    flags_offset = content.index(b"PK\x01\x02") + 8
    return overwrite_bytes(content, flags_offset, b"\x01")


def build_zip_with_bad_checksum():
    content = zip_entries(name_entries(LAYER), zipfile.ZIP_STORED)
    return content.replace(b"010-5550-0001", b"010-5550-0002", 1)


ACCEPTED_ARCHIVES = {
    "no shx": zip_layer(LAYER, shx=None),
    "no end-of-file byte": zip_layer(LAYER, dbf=LAYER["dbf"].removesuffix(b"\x1a")),
    "mixed case and dots": zip_entries(
        {"2027.v2.SHP": LAYER["shp"], "2027.V2.Dbf": LAYER["dbf"], "2027.v2.PRJ": LAYER["prj"]}
    ),
    "macOS metadata": zip_entries(
        name_entries(LAYER, DECOMPOSED_STEM)
        | {"__MACOSX/방제/._필지.shp": b"\0" * 82, "방제/._필지.shp": b"\0" * 82}
    ),
    "Windows separators": zip_entries(name_entries(LAYER, "방제\\필지")),
    "parent directory in a name": zip_entries(name_entries(LAYER, "../../parcels")),
    "other layers and files": zip_entries(
        name_entries(LAYER) | name_entries(POINT_LAYER, "wells") | {"안내.hwp": b"text"}
    ),
}
FAULTY_ARCHIVES = {
    "empty upload": (b"", "invalidArchive", []),
    "renamed shp": (LAYER["shp"], "invalidArchive", []),
    "truncated zip": (build_zip()[:-30], "invalidArchive", []),
    "encrypted": (build_encrypted_zip(), "invalidArchive", []),
    "bzip2": (zip_entries(name_entries(LAYER), zipfile.ZIP_BZIP2), "invalidArchive", []),
    "bad checksum": (build_zip_with_bad_checksum(), "corruptFile", []),
    "truncated shp": (zip_layer(LAYER, shp=LAYER["shp"][:-4]), "corruptFile", []),
    "truncated dbf": (zip_layer(LAYER, dbf=LAYER["dbf"][:-20]), "corruptFile", []),
    "text as shp": (zip_layer(LAYER, shp=b"text " * 50), "corruptFile", []),
    "fewer records": (zip_layer(LAYER, dbf=TWO_ROW_LAYER["dbf"]), "corruptFile", []),
    "fewer shapes": (zip_layer(TWO_ROW_LAYER, dbf=LAYER["dbf"], shx=None), "corruptFile", []),
    "stale shx": (zip_layer(LAYER, shx=TWO_ROW_LAYER["shx"]), "corruptFile", []),
    "no shp": (zip_layer(LAYER, shp=None), "missingFile", [".shp"]),
    "no dbf": (zip_layer(LAYER, dbf=None), "missingFile", ["parcels.dbf"]),
    "zip in a zip": (zip_entries({"inner.zip": build_zip()}), "missingFile", [".shp"]),
    "points": (zip_layer(POINT_LAYER), "noPolygonLayer", []),
    "no rows": (build_zip([]), "noParcels", []),
    "two layers": (
        zip_entries(name_entries(LAYER, DECOMPOSED_STEM) | name_entries(LAYER, "b")),
        "multipleLayers",
        ["방제/필지.shp", "b.shp"],
    ),
}


@pytest.mark.parametrize("kind", ACCEPTED_ARCHIVES)
def test_archive_is_accepted(importer, kind):
    job = importer.preview_zip(ACCEPTED_ARCHIVES[kind])

    assert (job["state"], job["parcelsOk"], job["errorCode"]) == ("previewReady", 3, None)


@pytest.mark.parametrize("kind", FAULTY_ARCHIVES)
def test_faulty_archive_fails_the_job_and_creates_nothing(importer, kind):
    content, error_code, subjects = FAULTY_ARCHIVES[kind]

    job = importer.preview_zip(content)

    assert (job["state"], job["errorCode"], job["errorSubjects"]) == (
        "failed",
        error_code,
        subjects,
    )
    assert importer.list_parcels() == []


@pytest.mark.parametrize("encoding", ["cp949", "utf-8"])
def test_entry_name_without_the_utf8_flag_is_readable(importer, encoding):
    raw_name = "죽산면".encode(encoding)
    placeholder = "x" * len(raw_name)
    content = zip_entries({f"{placeholder}.shp": LAYER["shp"]})

    job = importer.preview_zip(content.replace(placeholder.encode(), raw_name))

    assert job["errorSubjects"] == ["죽산면.dbf"]


def test_shx_decides_which_shape_belongs_to_a_record(importer):
    shapes = [[build_rectangle(width=50)], [build_rectangle(width=100)]]
    layer = build_layer([build_record(1), build_record(2)], shapes)
    header, first_entry, second_entry = struct.unpack("100s8s8s", layer["shx"])

    parcels = importer.import_zip(zip_layer(layer, shx=header + second_entry + first_entry))

    assert [parcel["areaM2"] for parcel in parcels] == ["2000.00", "1000.00"]

import re

import pytest
from pyproj import CRS

from tests.imports.layers import (
    ORIGIN,
    SOURCE_PRJ,
    build_layer,
    build_record,
    build_rectangle,
    build_zip,
    zip_layer,
)

LAYER = build_layer()
DATUM_SHIFT = "+towgs84=-115.8,474.99,674.11,1.16,-2.31,-1.63,6.43"
PROJ_STRING = (
    "+proj=tmerc +lat_0=38 +lon_0=127.0028902777778 +k=1 +x_0=200000 +y_0=500000 +ellps=bessel"
)
SOURCE_SPELLINGS = {
    "GDAL": CRS.from_epsg(5174).to_wkt("WKT1_GDAL"),
    "WKT2 on several lines": CRS.from_epsg(5174).to_wkt(pretty=True).replace("\n", "\r\n"),
    "byte order mark": f"\ufeff{SOURCE_PRJ}\r\n",
    "unknown datum": CRS(PROJ_STRING).to_wkt("WKT1_ESRI"),
    "bound to WGS84": CRS(f"{PROJ_STRING} {DATUM_SHIFT}").to_wkt("WKT1_GDAL"),
    "rounded meridian": re.sub(r"127\.00289\d+", "127.00289", SOURCE_PRJ),
    "Korean name": re.sub(r'PROJCS\["[^"]+"', 'PROJCS["중부원점"', SOURCE_PRJ),
    "with a vertical system": CRS("EPSG:5174+5193").to_wkt("WKT1_GDAL"),
}


def build_square_at(x, y):
    return [build_rectangle(-5, -5, 10, 10, origin=(x, y))]


@pytest.mark.parametrize("kind", SOURCE_SPELLINGS)
def test_every_spelling_of_epsg_5174_gives_the_same_location(importer, kind):
    layer = build_layer([build_record(1)], [build_square_at(*ORIGIN)])

    [parcel] = importer.import_zip(zip_layer(layer, prj=SOURCE_SPELLINGS[kind].encode()))

    assert parcel["centroid"] == {"lat": 35.794974, "lng": 126.845932}


@pytest.mark.parametrize("epsg_code", [2097, 4326, 5176, 5179, 5181, 5186])
def test_other_system_is_refused_by_name(importer, epsg_code):
    prj = CRS.from_epsg(epsg_code).to_wkt("WKT1_ESRI").encode()

    job = importer.preview_zip(zip_layer(LAYER, prj=prj))

    assert (job["errorCode"], job["errorSubjects"]) == ("unsupportedCrs", [f"EPSG:{epsg_code}"])


@pytest.mark.parametrize(
    "prj",
    ["not a projection", CRS(f"{PROJ_STRING} +units=ft").to_wkt(), 'LOCAL_CS["site",UNIT["m",1]]'],
)
def test_unidentified_system_is_refused(importer, prj):
    assert importer.preview_zip(zip_layer(LAYER, prj=prj.encode()))["errorCode"] == "unsupportedCrs"


@pytest.mark.parametrize(
    ("prj", "expected"), [(None, True), (b" \r\n", True), (LAYER["prj"], False)]
)
def test_preview_says_whether_the_system_was_assumed(importer, prj, expected):
    job = importer.preview_zip(zip_layer(LAYER, prj=prj))

    assert (job["parcelsOk"], job["crsAssumed"]) == (3, expected)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        ((160_203.925, -11_946.65), {"lat": 33.387975, "lng": 126.573103}),
        ((541_000, 449_000), {"lat": 37.480346, "lng": 130.855345}),
    ],
    ids=["Jeju", "Ulleung"],
)
def test_outer_island_is_inside_the_bounds(importer, position, expected):
    [parcel] = importer.import_zip(build_zip([build_record(1)], [build_square_at(*position)]))

    assert parcel["centroid"] == expected


@pytest.mark.parametrize(
    "position", [(941_000, 1_755_000), (126.8, 35.8)], ids=["UTM-K", "degrees"]
)
def test_coordinates_of_another_system_are_refused(importer, position):
    layer = build_layer([build_record(1)], [build_square_at(*position)])

    job = importer.preview_zip(zip_layer(layer, prj=None))

    assert (job["errorCode"], job["errorSubjects"]) == ("coordinatesOutOfBounds", [])


def test_stray_shape_is_named_by_its_row(importer):
    shapes = [build_square_at(*ORIGIN), None, build_square_at(0, 0)]

    job = importer.preview_zip(build_zip(shapes=shapes))

    assert (job["errorCode"], job["errorSubjects"]) == ("coordinatesOutOfBounds", ["3"])

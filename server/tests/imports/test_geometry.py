import struct

import pytest
import shapefile
import shapely

from tests.imports.layers import (
    build_layer,
    build_record,
    build_rectangle,
    build_ring,
    build_zip,
    overwrite_bytes,
    zip_layer,
)

SHELL = build_rectangle(0, 0, 50, 50)
HOLE = build_rectangle(10, 10, 30, 30)[::-1]
ISLAND = build_rectangle(20, 20, 10, 10)
# The boundary leaves (0, 25), encloses a triangle of 100 m² and returns to it.
SELF_TOUCHING_RING = build_ring(
    (0, 0), (0, 25), (10, 15), (10, 35), (0, 25), (0, 50), (50, 50), (50, 0)
)
ACCEPTED_SHAPES = {
    "counterclockwise": ([SHELL[::-1]], "Polygon", "2500.00"),
    "hole": ([SHELL, HOLE], "Polygon", "1600.00"),
    "hole, both reversed": ([SHELL[::-1], HOLE[::-1]], "Polygon", "1600.00"),
    "hole first, same winding": ([HOLE[::-1], SHELL], "Polygon", "1600.00"),
    "island in a hole": ([SHELL, HOLE, ISLAND], "MultiPolygon", "1700.00"),
    "two parts": ([SHELL, build_rectangle(100)], "MultiPolygon", "3500.00"),
    "parts that share an edge": ([SHELL, build_rectangle(50)], "Polygon", "3500.00"),
    "self-touching ring": ([SELF_TOUCHING_RING], "Polygon", "2400.00"),
    "spike": ([build_ring((0, 0), (0, 80), (0, 50), (50, 50), (50, 0))], "Polygon", "2500.00"),
    "collapsed extra ring": ([SHELL, build_ring((70, 0), (80, 0))], "Polygon", "2500.00"),
}
REJECTED_SHAPES = {
    "null": (None, "noShape"),
    "line": ([build_ring((0, 0), (10, 0), (20, 0))], "zeroArea"),
    "two points": ([build_ring((0, 0))], "zeroArea"),
    "only collapsed rings": ([build_ring((0, 0), (9, 0)), build_ring((0, 5), (9, 5))], "zeroArea"),
    "rounds to zero": ([build_rectangle(width=0.05, height=0.05)], "zeroArea"),
    "crossed ring": ([build_ring((0, 0), (50, 50), (50, 0), (0, 40))], "selfIntersection"),
    "overlapping parts": ([SHELL, build_rectangle(40)], "selfIntersection"),
    "10,001 vertices": ([build_ring(*((x, x % 2) for x in range(10_000)))], "tooManyVertices"),
    "50,000 vertices": ([build_ring(*((x, x % 2) for x in range(49_999)))], "tooManyVertices"),
}


@pytest.mark.parametrize("kind", ACCEPTED_SHAPES)
def test_shape_is_accepted(importer, kind):
    rings, geometry_type, area_m2 = ACCEPTED_SHAPES[kind]

    [parcel] = importer.import_zip(build_zip([build_record(1)], [rings]))

    assert (parcel["geometry"]["type"], parcel["areaM2"]) == (geometry_type, area_m2)


@pytest.mark.parametrize("kind", REJECTED_SHAPES)
def test_invalid_shape_rejects_only_its_row(importer, kind):
    rings, detail = REJECTED_SHAPES[kind]

    job = importer.preview_zip(build_zip(shapes=[[SHELL], rings, [SHELL]]))

    assert (job["parcelsOk"], job["areaM2"]) == (2, "5000.00")
    assert job["rejects"] == [
        {
            "row": 2,
            "reason": "invalidGeometry",
            "detail": detail,
            "label": "412-2",
            "duplicateOfRow": None,
        }
    ]


def test_polygon_record_without_points_is_rejected(importer):
    layer = build_layer()
    # The content length of the first index entry, in 16-bit words, and the record's two counts.
    shx = overwrite_bytes(layer["shx"], 104, struct.pack(">i", 22))
    shp = overwrite_bytes(layer["shp"], 144, struct.pack("<2i", 0, 0))

    job = importer.preview_zip(zip_layer(layer, shp=shp, shx=shx))

    assert [(reject["row"], reject["detail"]) for reject in job["rejects"]] == [(1, "noShape")]


@pytest.mark.parametrize("shape_type", [shapefile.POLYGONZ, shapefile.POLYGONM])
def test_z_and_m_values_are_dropped(importer, shape_type):
    ring = [(x, y, 12.5) for x, y in SHELL]

    [parcel] = importer.import_zip(build_zip([build_record(1)], [[ring]], shape_type=shape_type))

    assert {len(point) for point in parcel["geometry"]["coordinates"][0]} == {2}


def test_geometry_is_counterclockwise_wgs84_with_six_decimals(importer):
    [parcel] = importer.import_zip(build_zip([build_record(1)], [[SHELL]]))

    [ring] = parcel["geometry"]["coordinates"]
    assert ring[0] == [126.845932, 35.794974]
    assert shapely.LinearRing(ring).is_ccw


def test_preview_shapes_equal_the_confirmed_parcels(importer):
    job = importer.preview_zip(build_zip(shapes=[[SHELL, HOLE], None, [ISLAND]]))

    shapes = importer.get_json(f"/imports/{job['id']}/shapes")
    importer.confirm_job(job)

    assert [shape.pop("row") for shape in shapes] == [1, 3]
    assert shapes == [{key: parcel[key] for key in shapes[0]} for parcel in importer.list_parcels()]

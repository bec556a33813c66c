"""Reads the rings of a .shp into flat arrays, the input of shapely's array functions."""

from array import array
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, pairwise, takewhile

import numpy as np
import shapefile
from numpy.typing import NDArray

from skydure.imports.archive import LayerFiles, report_corrupt_file
from skydure.imports.crs import Coordinates
from skydure.imports.errors import ImportErrorCode, ImportFileError
from skydure.imports.limits import MAX_PARCEL_VERTEX_COUNT, MAX_RECORD_COUNT, MAX_VERTEX_COUNT
from skydure.imports.schemas import RejectDetail

MIN_RING_VERTEX_COUNT = 3
# The size of a record with a type, a bounding box, and zero parts and points.
EMPTY_POLYGON_BYTES = 44
# x, y, z and m.
MAX_VERTEX_BYTES = 32
# No record within MAX_PARCEL_VERTEX_COUNT is longer, so a longer one is rejected unread.
MAX_RECORD_BYTES = 2 * MAX_VERTEX_BYTES * MAX_PARCEL_VERTEX_COUNT
VERTEX_BYTES_BY_TYPE = {shapefile.POLYGON: 16, shapefile.POLYGONM: 24, shapefile.POLYGONZ: 32}


@dataclass(frozen=True)
class Rings:
    """A shape index is an index into the record_indexes that were read."""

    coordinates: Coordinates
    vertex_counts: NDArray[np.intp]
    shape_indexes: NDArray[np.intp]
    faults: dict[int, RejectDetail]


def read_rings(layer: LayerFiles, *, record_indexes: list[int], record_count: int) -> Rings:
    values = array("d")
    vertex_counts: list[int] = []
    shape_indexes: list[int] = []
    faults: dict[int, RejectDetail] = {}
    with report_corrupt_file():
        shapes = iterate_shapes(layer, record_indexes, record_count)
        for shape_index, shape in enumerate(shapes):
            if isinstance(shape, RejectDetail):
                faults[shape_index] = shape
                continue
            for start, stop in pairwise([*shape.parts, len(shape.points)]):
                if not 0 <= start <= stop:
                    raise ImportFileError(ImportErrorCode.CORRUPT_FILE)
                points = shape.points[start:stop]
                if len(points) >= MIN_RING_VERTEX_COUNT:
                    values.extend(chain.from_iterable(points))
                    vertex_counts.append(len(points))
                    shape_indexes.append(shape_index)
    return Rings(
        coordinates=np.asarray(values).reshape(-1, 2),
        vertex_counts=np.array(vertex_counts, dtype=np.intp),
        shape_indexes=np.array(shape_indexes, dtype=np.intp),
        faults=faults,
    )


def iterate_shapes(
    layer: LayerFiles, record_indexes: list[int], record_count: int
) -> Iterator[shapefile.Shape | RejectDetail]:
    reader = shapefile.ShpReader(layer.shp)
    extents = list_record_extents(layer, reader)
    if len(extents) != record_count:
        raise ImportFileError(ImportErrorCode.CORRUPT_FILE)
    vertex_count = 0
    for index in record_indexes:
        offset, length = extents[index]
        if offset < 0 or length < 0 or offset + length > reader.file_size_B:
            raise ImportFileError(ImportErrorCode.CORRUPT_FILE)
        if length <= EMPTY_POLYGON_BYTES:
            yield RejectDetail.NO_SHAPE
        elif length > MAX_RECORD_BYTES:
            vertex_count += length // VERTEX_BYTES_BY_TYPE[reader.shapeType or shapefile.POLYGON]
            yield RejectDetail.TOO_MANY_VERTICES
        elif (shape := reader.shape(index, offset, length)) is None or not shape.points:
            yield RejectDetail.NO_SHAPE
        else:
            vertex_count += len(shape.points)
            is_too_complex = len(shape.points) > MAX_PARCEL_VERTEX_COUNT
            yield RejectDetail.TOO_MANY_VERTICES if is_too_complex else shape
        if vertex_count > MAX_VERTEX_COUNT:
            raise ImportFileError(ImportErrorCode.ARCHIVE_TOO_LARGE)


def list_record_extents(layer: LayerFiles, reader: shapefile.ShpReader) -> list[tuple[int, int]]:
    """Returns each record's offset and length. After editing, only the .shx has the true order."""
    if layer.shx is None:
        headers = map(reader.shape_header, range(MAX_RECORD_COUNT + 1))
        return [(header.offset, header.length_B) for header in takewhile(bool, headers) if header]
    index = shapefile.ShxReader(layer.shx, suppress_shape_record_overlap_exception=True)
    if not 0 <= index.numShapes <= MAX_RECORD_COUNT:
        raise ImportFileError(ImportErrorCode.CORRUPT_FILE)
    return list(zip(index.offsets, index.shape_lengths_B, strict=True))

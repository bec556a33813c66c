"""Finds the one polygon layer in a zip and opens its files."""

import io
import shutil
import struct
import tempfile
import warnings
import zlib
from collections import defaultdict
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path, PurePosixPath
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

import shapefile

from skydure.imports.encoding import detect_encoding
from skydure.imports.errors import ImportErrorCode, ImportFileError
from skydure.imports.limits import MAX_ENTRY_COUNT, MAX_UNZIPPED_BYTES

POLYGON_TYPES = (shapefile.POLYGON, shapefile.POLYGONZ, shapefile.POLYGONM)
SHP_HEADER_BYTES = 100
MAX_PRJ_BYTES = 64 * 1024
ENCRYPTED_FLAG = 0x1
UTF8_NAME_FLAG = 0x800
DIRECTORY_ENTRY_SIGNATURE = b"PK\x01\x02"
# zipfile bounds the output of one read for these methods only.
SUPPORTED_COMPRESSIONS = (ZIP_STORED, ZIP_DEFLATED)
# zipfile reports an unsupported version or feature with a subclass of RuntimeError.
ZIP_ERRORS = (BadZipFile, EOFError, RuntimeError, ValueError, struct.error, zlib.error)
SHAPEFILE_ERRORS = (shapefile.ShapefileException, LookupError, OverflowError, *ZIP_ERRORS)

# pyshp warns about harmless header faults, and quotes cell values when it does.
warnings.filterwarnings("ignore", module="shapefile")

EntriesByExtension = dict[str, ZipInfo]


@dataclass(frozen=True)
class LayerFiles:
    shp: IO[bytes]
    shx: IO[bytes] | None
    dbf: IO[bytes]
    prj_text: str


@contextmanager
def report_corrupt_file() -> Iterator[None]:
    try:
        yield
    except SHAPEFILE_ERRORS as error:
        raise ImportFileError(ImportErrorCode.CORRUPT_FILE) from error


@contextmanager
def open_layer(archive_path: Path) -> Iterator[LayerFiles]:
    with ExitStack() as stack:

        def extract_entry(entry: ZipInfo) -> IO[bytes]:
            # The file has no name, so an entry cannot choose a path and a crash leaves nothing.
            stream = stack.enter_context(tempfile.TemporaryFile(dir=archive_path.parent))
            with archive.open(entry) as source:
                shutil.copyfileobj(source, stream)
            return stream

        with open_archive(archive_path) as archive, report_corrupt_file():
            entries = find_polygon_layer(archive)
            layer = LayerFiles(
                shp=extract_entry(entries[".shp"]),
                shx=extract_entry(entries[".shx"]) if ".shx" in entries else None,
                dbf=extract_entry(entries[".dbf"]),
                prj_text=read_prj_text(archive, entries),
            )
        yield layer


def open_archive(archive_path: Path) -> ZipFile:
    content = archive_path.read_bytes()
    # ZipFile builds an object per entry, and 50 MB can declare a million of them. The count is
    # only an upper bound, because a nested zip has signatures too.
    if content.count(DIRECTORY_ENTRY_SIGNATURE) > 10 * MAX_ENTRY_COUNT:
        raise ImportFileError(ImportErrorCode.ARCHIVE_TOO_LARGE)
    try:
        archive = ZipFile(io.BytesIO(content))
    except ZIP_ERRORS as error:
        raise ImportFileError(ImportErrorCode.INVALID_ARCHIVE) from error
    entries = archive.infolist()
    unzipped_bytes = sum(entry.file_size for entry in entries)
    if len(entries) > MAX_ENTRY_COUNT or unzipped_bytes > MAX_UNZIPPED_BYTES:
        raise ImportFileError(ImportErrorCode.ARCHIVE_TOO_LARGE)
    if any(
        entry.flag_bits & ENCRYPTED_FLAG or entry.compress_type not in SUPPORTED_COMPRESSIONS
        for entry in entries
    ):
        raise ImportFileError(ImportErrorCode.INVALID_ARCHIVE)
    return archive


def find_polygon_layer(archive: ZipFile) -> EntriesByExtension:
    layers = [entries for entries in group_entries_by_stem(archive) if ".shp" in entries]
    if not layers:
        raise ImportFileError(ImportErrorCode.MISSING_FILE, ".shp")
    polygon_layers = [layer for layer in layers if holds_polygons(archive, layer[".shp"])]
    if not polygon_layers:
        raise ImportFileError(ImportErrorCode.NO_POLYGON_LAYER)
    if len(polygon_layers) > 1:
        names = (str(decode_entry_path(layer[".shp"])) for layer in polygon_layers)
        raise ImportFileError(ImportErrorCode.MULTIPLE_LAYERS, *names)
    [layer] = polygon_layers
    if ".dbf" not in layer:
        dbf_name = decode_entry_path(layer[".shp"]).with_suffix(".dbf").name
        raise ImportFileError(ImportErrorCode.MISSING_FILE, dbf_name)
    return layer


def group_entries_by_stem(archive: ZipFile) -> list[EntriesByExtension]:
    groups: defaultdict[PurePosixPath, EntriesByExtension] = defaultdict(dict)
    for entry in archive.infolist():
        path = PurePosixPath(entry.filename.replace("\\", "/").lower())
        is_macos_metadata = "__macosx" in path.parts or path.name.startswith("._")
        if not is_macos_metadata and not entry.is_dir():
            groups[path.parent / path.stem][path.suffix] = entry
    return list(groups.values())


def holds_polygons(archive: ZipFile, entry: ZipInfo) -> bool:
    with archive.open(entry) as stream:
        header = io.BytesIO(stream.read(SHP_HEADER_BYTES))
    shape_type = shapefile.ShpReader(header).shapeType
    if shape_type not in shapefile.SHAPETYPE_LOOKUP:
        raise ImportFileError(ImportErrorCode.CORRUPT_FILE)
    return shape_type in POLYGON_TYPES


def read_prj_text(archive: ZipFile, entries: EntriesByExtension) -> str:
    if ".prj" not in entries:
        return ""
    with archive.open(entries[".prj"]) as stream:
        return stream.read(MAX_PRJ_BYTES).decode("utf-8-sig", errors="replace").strip()


def decode_entry_path(entry: ZipInfo) -> PurePosixPath:
    """Without the UTF-8 flag, zipfile decodes the Korean names of Windows and macOS as CP437."""
    if entry.flag_bits & UTF8_NAME_FLAG:
        return PurePosixPath(entry.filename)
    raw_name = entry.orig_filename.encode("cp437")
    return PurePosixPath(raw_name.decode(detect_encoding([raw_name])))

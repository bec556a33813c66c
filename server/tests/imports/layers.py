"""Builds shapefiles and zips in memory."""

import io
import zipfile

import shapefile
from pyproj import CRS

# 35.79497353 N, 126.84593157 E, near Gimje.
ORIGIN = (186_000, 255_000)
FIELDS = [("PNU", "C", 19), ("OWNER", "C", 40), ("PHONE", "C", 60), ("CROP", "C", 40)]
SOURCE_PRJ = CRS.from_epsg(5174).to_wkt("WKT1_ESRI")


def build_pnu(number):
    return f"52210320211{412 + number // 10_000:04}{number % 10_000:04}"


def build_record(number, owner="박순자", phone="010-5550-0001", crop="벼"):
    """Its display label is 412-<number>."""
    return (build_pnu(number), owner, phone, crop)


def build_ring(*offsets, origin=ORIGIN):
    points = [(origin[0] + x, origin[1] + y) for x, y in offsets]
    return [*points, points[0]]


def build_rectangle(x=0, y=0, width=50, height=20, origin=ORIGIN):
    """Returns a clockwise ring, of 1,000 m² by default."""
    corners = [(x, y), (x, y + height), (x + width, y + height), (x + width, y)]
    return build_ring(*corners, origin=origin)


def build_layer(records=None, shapes=None, *, fields=FIELDS, encoding="utf-8", shape_type=5):
    """Returns file contents by extension. A shape is a list of rings, or None for a null shape."""
    records = [build_record(number) for number in (1, 2, 3)] if records is None else records
    if shapes is None:
        shapes = [[build_rectangle()]] * len(records)
    streams = {extension: io.BytesIO() for extension in ("shp", "shx", "dbf")}
    with shapefile.Writer(**streams, shapeType=shape_type, encoding=encoding) as writer:
        for field in fields:
            writer.field(*field)
        for record, rings in zip(records, shapes, strict=True):
            writer.record(*record)
            if rings is None:
                writer.null()
            elif shape_type == shapefile.POINT:
                writer.point(*rings[0][0])
            else:
                writer.shape(shapefile.Shape(shape_type, lines=rings))
    contents = {extension: stream.getvalue() for extension, stream in streams.items()}
    return contents | {"prj": SOURCE_PRJ.encode()}


def name_entries(layer, stem="parcels"):
    return {f"{stem}.{key}": content for key, content in layer.items() if content is not None}


def zip_entries(entries, compression=zipfile.ZIP_DEFLATED):
    stream = io.BytesIO()
    with zipfile.ZipFile(stream, "w", compression) as archive:
        for name, content in entries.items():
            archive.writestr(zipfile.ZipInfo(name), content, compression)
    return stream.getvalue()


def zip_layer(layer, **replaced_files):
    """A replacement of None omits the file."""
    return zip_entries(name_entries(layer | replaced_files))


def build_zip(records=None, shapes=None, **options):
    return zip_layer(build_layer(records, shapes, **options))


def overwrite_bytes(content, offset, replacement):
    return content[:offset] + replacement + content[offset + len(replacement) :]

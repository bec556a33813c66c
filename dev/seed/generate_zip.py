"""Writes a zipped shapefile of invented parcels. Run it with --help for the options."""

import io
import json
import zipfile
from pathlib import Path
from typing import Annotated

import pyproj
import shapefile
import typer
from parcel_rows import ParcelRow, build_explicit_rows, generate_rows

DBF_FIELDS = (("PNU", 19), ("소재지", 120), ("농가명", 80), ("연락처", 20), ("작물", 20))


def write_zip(rows: list[ParcelRow], output_path: Path, *, prj_epsg: int) -> None:
    members = {extension: io.BytesIO() for extension in ("shp", "shx", "dbf")}
    with shapefile.Writer(
        shp=members["shp"], shx=members["shx"], dbf=members["dbf"], encoding="cp949"
    ) as writer:
        for name, size in DBF_FIELDS:
            writer.field(name, "C", size)
        for row in rows:
            writer.poly([[*row.ring, row.ring[0]]])
            writer.record(row.parcel_no, row.address, row.owner_name, row.owner_phone, row.crop)
    with zipfile.ZipFile(output_path, "w", zipfile.ZIP_DEFLATED) as archive:
        for extension, content in members.items():
            archive.writestr(f"parcels.{extension}", content.getvalue())
        if prj_epsg:
            archive.writestr("parcels.prj", pyproj.CRS.from_epsg(prj_epsg).to_wkt("WKT1_ESRI"))


def generate_zip(
    output_path: Path,
    count: Annotated[int, typer.Option(min=1, help="The number of generated parcels.")] = 200,
    township_index: Annotated[int, typer.Option(min=0, max=2)] = 0,
    rows: Annotated[str | None, typer.Option(help="A JSON array that replaces --count.")] = None,
    prj_epsg: Annotated[int, typer.Option(help="What the .prj declares; 0 omits it.")] = 5174,
) -> None:
    """Write parcels near Gimje, in EPSG:5174 coordinates, to OUTPUT_PATH."""
    parcel_rows = (
        generate_rows(count, township_index)
        if rows is None
        else build_explicit_rows(json.loads(rows))
    )
    write_zip(parcel_rows, output_path, prj_epsg=prj_epsg)


if __name__ == "__main__":
    typer.run(generate_zip)

"""Reads a .dbf as columns of clean text."""

import os
import re
import unicodedata
from collections.abc import Iterable, Iterator
from itertools import islice
from typing import IO

import shapefile

from skydure.imports.archive import report_corrupt_file
from skydure.imports.encoding import detect_encoding, trim_cut_character
from skydure.imports.errors import ImportErrorCode, ImportFileError
from skydure.imports.limits import MAX_PARCEL_COUNT, MAX_RECORD_COUNT

# Latin-1 maps each byte to one character, so pyshp can read before the encoding is known.
RAW_ENCODING = "latin-1"
FIELD_NAME_BYTES = 10
SAMPLE_ROW_COUNT = 200
MAX_EXACT_DOUBLE = 2**53
INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b-\u200f\u202a-\u202e\u2060\ufeff]")


def clean_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).split())


class AttributeTable:
    """Holds only the requested columns in memory, since a .dbf can be hundreds of megabytes."""

    def __init__(self, stream: IO[bytes]) -> None:
        with report_corrupt_file():
            self.reader = shapefile.DbfReader(stream, encoding=RAW_ENCODING)
            self.record_indexes = list_record_indexes(self.reader, stream)
            self.encoding = detect_encoding(self.iterate_raw_text())
            sample_records = list(islice(self.reader.iterRecords(), SAMPLE_ROW_COUNT))
        self.record_count = len(self.reader)
        self.names = [self.format_cell(field.name) for field in self.reader.data_fields]
        self.samples = [self.format_column(cells) for cells in zip(*sample_records, strict=True)]
        self.columns: dict[int, list[str]] = {}

    def load_columns(self, indexes: Iterable[int]) -> None:
        """Adds the columns to self.columns, with one value for each of self.record_indexes."""
        fields = self.reader.data_fields
        names = {fields[index].name for index in indexes if index not in self.columns}
        if not names:
            return
        # pyshp selects fields by name, and names that were cut can collide.
        selected_indexes = [index for index, field in enumerate(fields) if field.name in names]
        with report_corrupt_file():
            records = list(self.reader.iterRecords(fields=list(names)))
        for index, cells in zip(selected_indexes, zip(*records, strict=True), strict=True):
            self.columns[index] = self.format_column(cells)

    def iterate_raw_text(self) -> Iterator[bytes]:
        fields = self.reader.data_fields
        for field in fields:
            yield trim_cut_character(field.name.encode(RAW_ENCODING), FIELD_NAME_BYTES)
        for record in self.reader.iterRecords():
            for field, cell in zip(fields, record or (), strict=True):
                if isinstance(cell, str):
                    yield trim_cut_character(cell.encode(RAW_ENCODING), field.size)

    def format_column(self, cells: tuple[object, ...]) -> list[str]:
        distinct_cells = set(cells)
        large_integers = [
            cell for cell in distinct_cells if isinstance(cell, int) and cell > MAX_EXACT_DOUBLE
        ]
        texts = {cell: self.format_cell(cell) for cell in distinct_cells}
        # If a double can hold every one of them, the program that wrote them had rounded them.
        if all(float(cell) == cell for cell in large_integers):
            texts.update({cell: self.format_cell(float(cell)) for cell in large_integers})
        return [texts[cell] for cell in cells]

    def format_cell(self, cell: object) -> str:
        """A number that has lost digits comes out in scientific notation, as in a spreadsheet."""
        if isinstance(cell, str):
            # Only a value that was cut inside its last character fails to decode.
            return clean_text(cell.encode(RAW_ENCODING).decode(self.encoding, errors="ignore"))
        if isinstance(cell, float) and abs(cell) > MAX_EXACT_DOUBLE:
            return f"{cell:.5E}"
        if isinstance(cell, float) and cell.is_integer():
            return str(int(cell))
        return "" if cell is None else str(cell)


def list_record_indexes(reader: shapefile.DbfReader, stream: IO[bytes]) -> list[int]:
    """Returns the indexes of the records that are not flagged as deleted."""
    # The declared length includes an end-of-file byte that many writers omit.
    if not reader.data_fields or reader.declared_file_length_B - 1 > stream.seek(0, os.SEEK_END):
        raise ImportFileError(ImportErrorCode.CORRUPT_FILE)
    if len(reader) > MAX_RECORD_COUNT:
        raise ImportFileError(ImportErrorCode.TOO_MANY_PARCELS)
    indexes = [index for index in range(len(reader)) if reader.record_deletion_flag(index) != b"*"]
    if len(indexes) > MAX_PARCEL_COUNT:
        raise ImportFileError(ImportErrorCode.TOO_MANY_PARCELS)
    if not indexes:
        raise ImportFileError(ImportErrorCode.NO_PARCELS)
    return indexes

"""Invented paddies, laid out in blocks as land consolidation leaves them."""

import itertools
import math
import random
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

Point = tuple[float, float]


@dataclass(frozen=True)
class Township:
    name: str
    code: str
    offset_in_cells: tuple[int, int]
    villages: tuple[str, ...]


@dataclass(frozen=True)
class ParcelRow:
    ring: list[Point]
    parcel_no: str
    address: str
    owner_name: str
    owner_phone: str
    crop: str


TOWNSHIPS = (
    Township("죽산면", "52210320", (0, 0), ("죽산리", "홍산리", "신흥리", "연포리")),
    Township("부량면", "52210360", (-72, -68), ("대평리", "월승리", "신용리", "옥정리")),
    Township("성덕면", "52210400", (-120, 48), ("석동리", "대목리", "남포리", "묘라리")),
)
FAMILY_NAMES = "김김김이이박박최정강조윤장임한오서신"
GIVEN_NAMES = "순자 영수 정희 만복 옥분 종철 춘식 미경 병호 말순 상근 영자 기태 금례 재덕 동환"
CROPS = ("벼",) * 17 + ("논콩", "논콩", "가루쌀")
MISSING_PHONE_RATE = 0.02
FIRST_MAIN_NUMBER = 412

# The preview's map background draws the same grid.
ORIGIN = (186_000, 255_000)
ROTATION_RADIANS = math.radians(14)
COLUMN_PITCH_M, ROW_PITCH_M = 40, 88
CELL_WIDTH_M, CELL_LENGTH_M = 38, 80

BLOCK_COLUMN_COUNT, BLOCK_ROW_COUNT = 14, 2
# A lower bound on the mean, which sizes the grid of blocks.
PARCELS_PER_BLOCK = 24


def project_point(x: float, y: float) -> Point:
    """Converts grid metres to EPSG:5174."""
    sine, cosine = math.sin(ROTATION_RADIANS), math.cos(ROTATION_RADIANS)
    return ORIGIN[0] + x * cosine - y * sine, ORIGIN[1] + x * sine + y * cosine


def build_outline(corners: list[Point], generator: random.Random) -> list[Point]:
    """Adds the slightly displaced vertices that a surveyed boundary has."""
    points = []
    for start, end in itertools.pairwise([*corners, corners[0]]):
        segment_count = 1 + int(math.dist(start, end) // 35)
        for index in range(segment_count):
            fraction = index / segment_count
            x, y = (a + (b - a) * fraction for a, b in zip(start, end, strict=True))
            points.append((x + generator.uniform(-0.4, 0.4), y + generator.uniform(-0.4, 0.4)))
    return points


def divide_cell(width: float, generator: random.Random) -> list[list[Point]]:
    """Returns the clockwise corners of the parcels in one cell, which may be none."""
    length = CELL_LENGTH_M
    west_y = generator.uniform(28, 52)
    east_y = west_y + generator.uniform(-12, 12)
    inset = generator.uniform(8, 20)
    whole = [(0.0, 0.0), (0, length), (width, length), (width, 0)]
    south = [(0, 0), (0, west_y - 1), (width, east_y - 1), (width, 0)]
    north = [(0, west_y + 1), (0, length), (width, length), (width, east_y + 1)]
    slanted = [(0, 0), (0, length - inset), (width, length), (width, inset / 3)]
    chamfered = [(0, 0), (0, length), (width - inset, length), (width, west_y), (width, 0)]
    layouts = [[whole], [south, north], [slanted], [chamfered], []]
    return generator.choices(layouts, weights=[50, 20, 12, 12, 6])[0]


def generate_block(left: float, top: float, generator: random.Random) -> Iterator[list[Point]]:
    for row_index in range(BLOCK_ROW_COUNT):
        column_index = 0
        while column_index < BLOCK_COLUMN_COUNT:
            is_merged = column_index + 1 < BLOCK_COLUMN_COUNT and generator.random() < 0.15
            x, y = left + column_index * COLUMN_PITCH_M, top - row_index * ROW_PITCH_M
            for corners in divide_cell(CELL_WIDTH_M + is_merged * COLUMN_PITCH_M, generator):
                yield [(x + offset_x, y + offset_y) for offset_x, offset_y in corners]
            column_index += 1 + is_merged


def generate_owner(generator: random.Random) -> tuple[str, str]:
    name = generator.choice(FAMILY_NAMES) + generator.choice(GIVEN_NAMES.split())
    # No subscriber has a number in the 010-1xxx range.
    phone = f"010-1{generator.randrange(1000):03}-{generator.randrange(10_000):04}"
    return name, "" if generator.random() < MISSING_PHONE_RATE else phone


def build_pnu(township: Township, village_index: int, main_number: int, sub_number: int) -> str:
    return f"{township.code}{21 + village_index}1{main_number:04}{sub_number:04}"


def generate_rows(count: int, township_index: int) -> list[ParcelRow]:
    """Returns the same rows for the same arguments."""
    township = TOWNSHIPS[township_index]
    generator = random.Random(township_index)
    block_count = math.ceil(count / PARCELS_PER_BLOCK)
    column_count = math.ceil(math.sqrt(block_count / 4))
    blocks_per_village = max(4, math.ceil(block_count / len(township.villages)))
    first_column, first_row = township.offset_in_cells
    rows: list[ParcelRow] = []
    for block_index in itertools.takewhile(lambda _: len(rows) < count, itertools.count()):
        row_index, column_index = divmod(block_index, column_count)
        left = (first_column + column_index * BLOCK_COLUMN_COUNT) * COLUMN_PITCH_M
        top = (first_row - row_index * BLOCK_ROW_COUNT) * ROW_PITCH_M
        owners = [generate_owner(generator) for _ in range(10)]
        village_index = block_index // blocks_per_village % len(township.villages)
        main_number = FIRST_MAIN_NUMBER + block_index
        for sub_number, corners in enumerate(generate_block(left, top, generator), start=1):
            outline = build_outline(corners, generator)
            owner_name, owner_phone = generator.choice(owners)
            row = ParcelRow(
                ring=[project_point(x, y) for x, y in outline],
                parcel_no=build_pnu(township, village_index, main_number, sub_number),
                address=f"{township.villages[village_index]} {main_number}-{sub_number}",
                owner_name=owner_name,
                owner_phone=owner_phone,
                crop=generator.choice(CROPS),
            )
            rows.append(row)
    return rows[:count]


def build_explicit_rows(specifications: list[dict[str, Any]]) -> list[ParcelRow]:
    """Returns adjacent rectangles with exact areas. parcelZip.ts documents the keys."""
    township = TOWNSHIPS[0]
    areas = [specification.get("areaM2", 3000) for specification in specifications]
    scales = [math.sqrt(area / (CELL_WIDTH_M * CELL_LENGTH_M)) for area in areas]
    cell_step = math.ceil(max(scales, default=1))
    column_count = math.ceil(math.sqrt(2 * len(areas)))
    rows = []
    for index, (specification, scale) in enumerate(zip(specifications, scales, strict=True)):
        row_index, column_index = divmod(index, column_count)
        x = CELL_WIDTH_M / 2 + column_index * cell_step * COLUMN_PITCH_M
        y = CELL_LENGTH_M / 2 - row_index * cell_step * ROW_PITCH_M
        west, east = x - scale * CELL_WIDTH_M / 2, x + scale * CELL_WIDTH_M / 2
        south, north = y - scale * CELL_LENGTH_M / 2, y + scale * CELL_LENGTH_M / 2
        corners = [(west, south), (west, north), (east, north), (east, south)]
        default_pnu = build_pnu(township, 0, FIRST_MAIN_NUMBER, index + 1)
        row = ParcelRow(
            ring=[project_point(*corner) for corner in corners],
            parcel_no=specification.get("parcelNo", default_pnu),
            address=specification.get("address", f"죽산리 {FIRST_MAIN_NUMBER}-{index + 1}"),
            owner_name=specification.get("ownerName", "박순자"),
            owner_phone=specification.get("ownerPhone", "010-1234-4821"),
            crop=specification.get("crop", "벼"),
        )
        rows.append(row)
    return rows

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
    center: Point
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
    Township("죽산면", "52210320", (186_000, 255_000), ("죽산리", "홍산리", "신흥리", "연포리")),
    Township("부량면", "52210360", (184_500, 248_500), ("대평리", "월승리", "신용리", "옥정리")),
    Township("성덕면", "52210400", (180_500, 258_000), ("석동리", "대목리", "남포리", "묘라리")),
)
FAMILY_NAMES = "김김김이이박박최정강조윤장임한오서신"
GIVEN_NAMES = "순자 영수 정희 만복 옥분 종철 춘식 미경 병호 말순 상근 영자 기태 금례 재덕 동환"
CROPS = ("벼",) * 17 + ("논콩", "논콩", "가루쌀")
MISSING_PHONE_RATE = 0.02
FIRST_MAIN_NUMBER = 412

BLOCK_WIDTH_M = 420
STRIP_LENGTH_M = 96
ROAD_WIDTH_M = 12
BANK_WIDTH_M = 1.2
MIN_PARCELS_PER_BLOCK = 24
ROTATION_RADIANS = math.radians(14)


def project_point(x: float, y: float, center: Point) -> Point:
    """Bends and rotates the regular grid, so that no two parcels have the same shape."""
    x, y = x + 9 * math.sin(y / 130), y + 14 * math.sin(x / 170)
    sine, cosine = math.sin(ROTATION_RADIANS), math.cos(ROTATION_RADIANS)
    return center[0] + x * cosine - y * sine, center[1] + x * sine + y * cosine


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


def generate_strips(left: float, bottom: float, generator: random.Random) -> Iterator[list[Point]]:
    """Yields the clockwise corners of the parcels in one half of a block."""
    widths = [generator.uniform(2, 5) for _ in range(MIN_PARCELS_PER_BLOCK // 2)]
    offsets = itertools.accumulate(width * BLOCK_WIDTH_M / sum(widths) for width in widths)
    edges = [(left + offset, generator.uniform(-4, 4)) for offset in (0, *offsets)]
    for (west, west_skew), (east, east_skew) in itertools.pairwise(edges):
        splits = [generator.uniform(0.35, 0.65)] if generator.random() < 0.2 else []
        for start, end in itertools.pairwise([0, *splits, 1]):
            south = bottom + start * STRIP_LENGTH_M + BANK_WIDTH_M
            north = bottom + end * STRIP_LENGTH_M
            yield [
                (west + west_skew * start + BANK_WIDTH_M, south),
                (west + west_skew * end + BANK_WIDTH_M, north),
                (east + east_skew * end, north),
                (east + east_skew * start, south),
            ]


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
    block_count = math.ceil(count / MIN_PARCELS_PER_BLOCK)
    column_count = math.ceil(math.sqrt(block_count / 2))
    blocks_per_village = max(4, math.ceil(block_count / len(township.villages)))
    rows = []
    for block_index in range(block_count):
        row_index, column_index = divmod(block_index, column_count)
        left = (column_index - column_count / 2) * (BLOCK_WIDTH_M + ROAD_WIDTH_M)
        bottom = (column_count - row_index - 1) * (2 * STRIP_LENGTH_M + ROAD_WIDTH_M)
        strips = [
            *generate_strips(left, bottom + STRIP_LENGTH_M, generator),
            *generate_strips(left, bottom, generator),
        ]
        owners = [generate_owner(generator) for _ in range(10)]
        village_index = block_index // blocks_per_village
        main_number = FIRST_MAIN_NUMBER + block_index
        for sub_number, corners in enumerate(strips, start=1):
            outline = build_outline(corners, generator)
            owner_name, owner_phone = generator.choice(owners)
            row = ParcelRow(
                ring=[project_point(x, y, township.center) for x, y in outline],
                parcel_no=build_pnu(township, village_index, main_number, sub_number),
                address=f"{township.villages[village_index]} {main_number}-{sub_number}",
                owner_name=owner_name,
                owner_phone=owner_phone,
                crop=generator.choice(CROPS),
            )
            rows.append(row)
    return rows[:count]


def build_explicit_rows(specifications: list[dict[str, Any]]) -> list[ParcelRow]:
    """Returns adjacent squares with exact areas. parcelZip.ts documents the keys."""
    township = TOWNSHIPS[0]
    areas = [specification.get("areaM2", 3000) for specification in specifications]
    pitch = math.sqrt(max(areas, default=0)) + 4
    column_count = math.ceil(math.sqrt(len(areas)))
    rows = []
    for index, (specification, area) in enumerate(zip(specifications, areas, strict=True)):
        row_index, column_index = divmod(index, column_count)
        x, y = township.center[0] + column_index * pitch, township.center[1] - row_index * pitch
        half = math.sqrt(area) / 2
        corners = [(-half, -half), (-half, half), (half, half), (half, -half)]
        default_pnu = build_pnu(township, 0, FIRST_MAIN_NUMBER, index + 1)
        row = ParcelRow(
            ring=[(x + offset_x, y + offset_y) for offset_x, offset_y in corners],
            parcel_no=specification.get("parcelNo", default_pnu),
            address=specification.get("address", f"죽산리 {FIRST_MAIN_NUMBER}-{index + 1}"),
            owner_name=specification.get("ownerName", "박순자"),
            owner_phone=specification.get("ownerPhone", "010-1234-4821"),
            crop=specification.get("crop", "벼"),
        )
        rows.append(row)
    return rows

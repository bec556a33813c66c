"""Builds, validates, measures and converts the polygons of a layer, all at once."""

from itertools import accumulate
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from skydure.imports.crs import convert_to_wgs84, is_in_south_korea
from skydure.imports.errors import ImportErrorCode, ImportFileError
from skydure.imports.rings import Rings
from skydure.imports.schemas import RejectDetail

Geometries = NDArray[np.object_]

MIN_AREA_M2 = 0.005
MAX_REPAIR_AREA_CHANGE_M2 = 0.01
MAX_CROSSING_COUNT = 200
MAX_UNCHECKED_VERTEX_COUNT = 20
EDGE_BATCH_SIZE = 100


class ParcelGeometry(NamedTuple):
    area_m2: str
    geometry: str
    centroid_lng: float
    centroid_lat: float


def build_geometries(rings: Rings, *, rows: list[int]) -> list[ParcelGeometry | RejectDetail]:
    """Returns one result for each of rows, the 1-based record numbers of the shapes."""
    validate_location(rings, rows)
    polygons = assemble_polygons(rings, shape_count=len(rows))
    original_areas = shapely.area(polygons)
    polygons = repair_polygons(polygons)
    areas = shapely.area(polygons)
    is_distorted = np.abs(areas - original_areas) >= MAX_REPAIR_AREA_CHANGE_M2
    is_accepted = ~is_distorted & (areas >= MIN_AREA_M2)

    accepted_geometries = iter(convert_polygons(polygons[is_accepted]))
    return [
        next(accepted_geometries)
        if accepted
        else rings.faults.get(
            index, RejectDetail.SELF_INTERSECTION if is_distorted[index] else RejectDetail.ZERO_AREA
        )
        for index, accepted in enumerate(is_accepted)
    ]


def validate_location(rings: Rings, rows: list[int]) -> None:
    is_inside = is_in_south_korea(rings.coordinates)
    if not is_inside.all():
        shape_index = np.repeat(rings.shape_indexes, rings.vertex_counts)[is_inside.argmin()]
        # One stray shape is a different fault for the user than a wrong coordinate system.
        subjects = [str(rows[shape_index])] if is_inside.any() else []
        raise ImportFileError(ImportErrorCode.COORDINATES_OUT_OF_BOUNDS, *subjects)


def assemble_polygons(rings: Rings, *, shape_count: int) -> Geometries:
    polygons = np.full(shape_count, shapely.Polygon(), dtype=object)
    if not rings.vertex_counts.size:
        return polygons
    ring_indexes = np.repeat(np.arange(rings.vertex_counts.size), rings.vertex_counts)
    linear_rings = shapely.linearrings(rings.coordinates, indices=ring_indexes)
    ring_polygons = np.asarray(shapely.polygons(linear_rings))
    polygons[rings.shape_indexes] = ring_polygons
    ring_counts = np.bincount(rings.shape_indexes)
    for shape_index in np.flatnonzero(ring_counts > 1):
        start = np.searchsorted(rings.shape_indexes, shape_index)
        polygons[shape_index] = nest_rings(ring_polygons[start : start + ring_counts[shape_index]])
    return polygons


def nest_rings(ring_polygons: Geometries) -> shapely.Geometry:
    """Tells holes from parts by containment, because files in the wild use either winding."""
    interiors = repair_polygons(ring_polygons)
    areas = shapely.area(interiors)
    tree = shapely.STRtree(interiors)
    holes_by_shell: dict[int, list[shapely.LinearRing]] = {}
    for index in np.argsort(-areas, kind="stable")[: np.count_nonzero(areas)]:
        containers = tree.query(interiors[index], predicate="covered_by")
        containers = containers[areas[containers] > areas[index]]
        parent = min(containers, key=areas.item, default=None)
        if parent in holes_by_shell:
            holes_by_shell[parent].append(ring_polygons[index].exterior)
        else:
            holes_by_shell[index] = []
    parts = [
        shapely.Polygon(ring_polygons[index].exterior, holes)
        for index, holes in holes_by_shell.items()
    ]
    return parts[0] if len(parts) == 1 else shapely.MultiPolygon(parts)


def repair_polygons(polygons: Geometries) -> Geometries:
    """Repairing millions of crossings takes gigabytes, so such a polygon becomes its hull."""
    repaired = polygons.copy()
    is_invalid = ~shapely.is_valid(polygons)
    is_complex = shapely.get_num_coordinates(polygons) > MAX_UNCHECKED_VERTEX_COUNT
    for index in np.flatnonzero(is_invalid & is_complex):
        if has_too_many_crossings(polygons[index]):
            repaired[index] = polygons[index].convex_hull
    repaired[is_invalid] = shapely.make_valid(
        repaired[is_invalid], method="structure", keep_collapsed=False
    )
    return repaired


def has_too_many_crossings(polygon: shapely.Geometry) -> bool:
    rings = shapely.get_rings(shapely.get_parts(polygon))
    points, ring_indexes = shapely.get_coordinates(rings, return_index=True)
    point_pairs = np.stack([points[:-1], points[1:]], axis=1)
    edges = np.asarray(shapely.linestrings(point_pairs[ring_indexes[:-1] == ring_indexes[1:]]))
    tree = shapely.STRtree(edges)
    batches = np.array_split(edges, 1 + len(edges) // EDGE_BATCH_SIZE)
    counts = accumulate(tree.query(batch, predicate="crosses").shape[1] for batch in batches)
    return any(count > MAX_CROSSING_COUNT for count in counts)


def convert_polygons(polygons: Geometries) -> list[ParcelGeometry]:
    """Areas and centroids come from the projected coordinates."""
    areas = [f"{area:.2f}" for area in shapely.area(polygons).tolist()]
    centroids = convert_to_wgs84(shapely.get_coordinates(shapely.centroid(polygons)))
    converted_polygons = shapely.transform(shapely.orient_polygons(polygons), convert_to_wgs84)
    geometries = shapely.to_geojson(converted_polygons)
    return list(map(ParcelGeometry, areas, geometries, *centroids.T.tolist()))

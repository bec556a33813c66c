"""Builds, validates, measures and converts the polygons of a layer, all at once."""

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
    is_invalid = ~shapely.is_valid(polygons)
    polygons[is_invalid] = repair_polygons(polygons[is_invalid])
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
    return shapely.make_valid(polygons, method="structure", keep_collapsed=False)


def convert_polygons(polygons: Geometries) -> list[ParcelGeometry]:
    """Areas and centroids come from the projected coordinates."""
    areas = [f"{area:.2f}" for area in shapely.area(polygons).tolist()]
    centroids = convert_to_wgs84(shapely.get_coordinates(shapely.centroid(polygons)))
    converted_polygons = shapely.transform(shapely.orient_polygons(polygons), convert_to_wgs84)
    geometries = shapely.to_geojson(converted_polygons)
    return list(map(ParcelGeometry, areas, geometries, *centroids.T.tolist()))

"""EPSG:5174: recognising it in a .prj, and converting from it."""

import math
from functools import cache, lru_cache

import numpy as np
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError

from skydure.imports.errors import ImportErrorCode, ImportFileError
from skydure.parcels.models import SOURCE_CRS

Coordinates = NDArray[np.float64]

# About 0.1 m, which is finer than the datum shift and keeps a county's download small.
DEGREE_DECIMALS = 6
PARAMETER_TOLERANCE = 1e-6
# South Korea with its outer islands, plus a few kilometres.
MINIMUM_CORNER = (-15_000, -45_000)
MAXIMUM_CORNER = (645_000, 575_000)
MAXIMUM_DEGREES = 180


@lru_cache(maxsize=16)
def validate_crs(prj_text: str) -> None:
    try:
        crs = get_horizontal_crs(CRS.from_wkt(prj_text))
    except CRSError as error:
        raise ImportFileError(ImportErrorCode.UNSUPPORTED_CRS) from error
    if not has_source_parameters(crs):
        epsg_code = crs.to_epsg()
        name = f"EPSG:{epsg_code}" if epsg_code else crs.name
        raise ImportFileError(ImportErrorCode.UNSUPPORTED_CRS, name)


def get_horizontal_crs(crs: CRS) -> CRS:
    if crs.is_bound and crs.source_crs:
        return get_horizontal_crs(crs.source_crs)
    return get_horizontal_crs(crs.sub_crs_list[0]) if crs.is_compound else crs


def has_source_parameters(crs: CRS) -> bool:
    """Compares numbers, because most published .prj texts of EPSG:5174 use other names."""
    actual, expected = list_parameters(crs), list_parameters(CRS(SOURCE_CRS))
    return actual.keys() == expected.keys() and all(
        math.isclose(actual[name], value, abs_tol=PARAMETER_TOLERANCE)
        for name, value in expected.items()
    )


def list_parameters(crs: CRS) -> dict[str, float]:
    projection, ellipsoid = crs.coordinate_operation, crs.ellipsoid
    if projection is None or ellipsoid is None or crs.prime_meridian is None:
        return {}
    return {
        "method": float(projection.method_code) if projection.method_code.isdigit() else math.nan,
        "semi_major_axis": round(ellipsoid.semi_major_metre, 2),
        "inverse_flattening": round(ellipsoid.inverse_flattening, 3),
        "prime_meridian": crs.prime_meridian.longitude,
        "metres_per_unit": crs.axis_info[0].unit_conversion_factor,
        **{parameter.code: float(parameter.value) for parameter in projection.params},
    }


def is_in_south_korea(coordinates: Coordinates) -> NDArray[np.bool_]:
    is_in_box = ((coordinates >= MINIMUM_CORNER) & (coordinates <= MAXIMUM_CORNER)).all(axis=1)
    # Longitudes and latitudes, read as metres, fall inside the box, at sea.
    return np.asarray(is_in_box & (np.abs(coordinates) > MAXIMUM_DEGREES).any(axis=1))


@cache
def get_transformer() -> Transformer:
    # Never built from the uploaded .prj, which can omit the datum shift of about 400 m.
    return Transformer.from_crs(SOURCE_CRS, "EPSG:4326", always_xy=True)


def convert_to_wgs84(coordinates: Coordinates) -> Coordinates:
    """Converts rows of (x, y) in metres to rows of (longitude, latitude)."""
    longitudes, latitudes = get_transformer().transform(coordinates[:, 0], coordinates[:, 1])
    return np.column_stack([longitudes, latitudes]).round(DEGREE_DECIMALS)

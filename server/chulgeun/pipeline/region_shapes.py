"""Derives district polygons, centroids, areas and map boundaries from the dong polygons."""

import json
from collections import defaultdict
from collections.abc import Iterable

import numpy as np
import polars as pl
import shapely
from shapely.geometry import mapping

from chulgeun.sources.geometry import (
    METRIC_CRS,
    WGS84,
    compute_interior_points,
    repair_polygons,
    transform_geometries,
)
from chulgeun.sources.region_index import get_district_code, get_sido_code

Polygons = dict[str, shapely.Geometry]

MAX_SLIVER_WIDTH_M = 30
# A district's smaller holes are harbours, unregistered land or missing dongs. Others are lakes.
MAX_FILLED_HOLE_AREA_M2 = 5_000_000
DONG_TOLERANCE_M = 50
DISTRICT_TOLERANCE_M = 120
COORDINATE_GRID_DEGREES = 0.00001


def align_edges(polygons: Polygons) -> Polygons:
    """Remove the slivers and overlaps between neighbours, so that they share their edges exactly.

    All outlines together cut the plane into faces, and each face goes to the nearest polygon.
    A polygon that another one covers entirely can be absent from the result.
    """
    codes = list(polygons)
    tree = shapely.STRtree(list(polygons.values()))
    outlines = shapely.union_all(shapely.boundary(tree.geometries))
    faces = shapely.get_parts(shapely.polygonize([outlines]))
    index_pairs, distances = tree.query_nearest(
        shapely.point_on_surface(faces), return_distance=True
    )
    mean_widths = 2 * shapely.area(faces) / shapely.length(faces)
    is_land = (distances == 0) | (mean_widths[index_pairs[0]] < MAX_SLIVER_WIDTH_M)
    # Where polygons overlap, the last one gets the face.
    face_codes = {
        face_index: codes[polygon_index]
        for face_index, polygon_index in sorted(index_pairs.T[is_land].tolist())
    }
    return _merge_by_code(face_codes.values(), faces[list(face_codes)])


def dissolve_districts(aligned_dongs: Polygons) -> Polygons:
    districts = _merge_by_code(map(get_district_code, aligned_dongs), aligned_dongs.values())
    return {code: _fill_small_holes(polygon) for code, polygon in districts.items()}


def describe_shapes(
    dongs: Polygons, districts: Polygons, stat_region_codes: dict[str, str]
) -> pl.DataFrame:
    """Return `code`, `centroid_lat`, `centroid_lng`, `area_km2` and the GeoJSON `boundary`.

    Provinces and groups of districts are not drawn, so their boundary is null.
    """
    provinces = _merge_by_code(map(get_sido_code, districts), districts.values())
    stat_regions = _merge_by_code(
        (stat_region_codes[code] for code in districts), districts.values()
    )
    polygons = provinces | stat_regions | districts | dongs
    geometries = np.array(list(polygons.values()))
    centroids = compute_interior_points(geometries)
    boundaries = _simplify_boundaries(dongs, DONG_TOLERANCE_M)
    boundaries |= _simplify_boundaries(districts, DISTRICT_TOLERANCE_M)
    return pl.DataFrame(
        {
            "code": list(polygons),
            "centroid_lat": centroids["lat"].round(5),
            "centroid_lng": centroids["lng"].round(5),
            "area_km2": shapely.area(geometries) / 1_000_000,
            "boundary": [boundaries.get(code) for code in polygons],
        }
    )


def _simplify_boundaries(polygons: Polygons, tolerance_m: float) -> dict[str, str]:
    """Return GeoJSON geometries. A shared edge is simplified once, so no gap opens."""
    boundaries = shapely.coverage_simplify(list(polygons.values()), tolerance_m)
    boundaries = repair_polygons(transform_geometries(boundaries, METRIC_CRS, WGS84))
    boundaries = shapely.orient_polygons(shapely.set_precision(boundaries, COORDINATE_GRID_DEGREES))
    # shapely.to_geojson writes some rounded coordinates with 17 digits.
    return {
        code: json.dumps(mapping(boundary), separators=(",", ":"))
        for code, boundary in zip(polygons, boundaries, strict=True)
    }


def _merge_by_code(codes: Iterable[str], polygons: Iterable[shapely.Geometry]) -> Polygons:
    """Merge polygons whose edges are aligned."""
    parts = defaultdict(list)
    for code, polygon in zip(codes, polygons, strict=True):
        parts[code].append(polygon)
    return {code: shapely.coverage_union_all(parts[code]) for code in sorted(parts)}


def _fill_small_holes(polygon: shapely.Geometry) -> shapely.Geometry:
    holes = [
        shapely.Polygon(ring) for part in shapely.get_parts(polygon) for ring in part.interiors
    ]
    small_holes = [hole for hole in holes if hole.area < MAX_FILLED_HOLE_AREA_M2]
    return shapely.union_all([polygon, *small_holes])

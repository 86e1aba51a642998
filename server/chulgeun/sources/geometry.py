"""Coordinate systems, and the geometry operations that several sources need."""

from typing import Any

import numpy as np
import numpy.typing as npt
import polars as pl
import shapely
from pyproj import Transformer

# An array of Shapely geometries.
Geometries = npt.NDArray[Any]

WGS84 = "EPSG:4326"
# Korea's unified projection, in metres. Geometries use it until they are published.
METRIC_CRS = "EPSG:5179"


def transform_geometries(geometries: Geometries, source_crs: str, target_crs: str) -> Geometries:
    transformer = Transformer.from_crs(source_crs, target_crs, always_xy=True)
    return np.asarray(shapely.transform(geometries, transformer.transform, interleaved=False))


def repair_polygons(polygons: Geometries) -> Geometries:
    return np.asarray(shapely.make_valid(polygons, method="structure", keep_collapsed=False))


def compute_interior_points(polygons: Geometries) -> pl.DataFrame:
    """Return `lat` and `lng` of each centroid, or of a surface point if the centroid is outside."""
    centroids = shapely.centroid(polygons)
    points = np.where(
        shapely.contains(polygons, centroids), centroids, shapely.point_on_surface(polygons)
    )
    points = transform_geometries(points, METRIC_CRS, WGS84)
    return pl.DataFrame({"lat": shapely.get_y(points), "lng": shapely.get_x(points)})

"""Selects the stops of the capital area by their coordinates."""

from collections.abc import Iterable, Mapping

import numpy as np
import polars as pl
import shapely

from chulgeun.sources.geometry import METRIC_CRS, WGS84, transform_geometries

# Keeps the stops on bridges and piers, and those that a simplified boundary cuts off.
MAX_DISTANCE_M = 50


class DongLocator:
    def __init__(
        self,
        dong_polygons: Mapping[str, shapely.Geometry],
        district_polygons: Iterable[shapely.Geometry],
    ) -> None:
        self._dong_codes = np.array(list(dong_polygons))
        self._dong_tree = shapely.STRtree(list(dong_polygons.values()))
        self._district_tree = shapely.STRtree(list(district_polygons))

    def find_dong_codes(self, rows: pl.DataFrame) -> pl.Series:
        """Return the nearest dong for each row's `lat` and `lng`; null outside the capital area."""
        points = shapely.points(rows.select("lng", "lat").to_numpy())
        points = transform_geometries(points, WGS84, METRIC_CRS)
        codes = np.full(rows.height, None)

        # Nearly all points are inside a dong, and this query is much faster than a distance search.
        dong_indexes, indexes = shapely.STRtree(points).query(self._dong_tree.geometries, "covers")
        codes[indexes] = self._dong_codes[dong_indexes]
        points[indexes] = None

        # A district also covers a dong whose polygon the boundary file lacks.
        indexes = np.union1d(
            self._dong_tree.query(points, "dwithin", MAX_DISTANCE_M)[0],
            self._district_tree.query(points, "intersects")[0],
        )
        codes[indexes] = self._dong_codes[self._dong_tree.nearest(points[indexes])]
        return pl.Series("dong_code", codes.tolist(), pl.String)

    def is_outside_capital_area(self, cells: pl.DataFrame) -> pl.Expr:
        """Test unparsed `lat` and `lng` cells. Malformed ones are not known to be outside."""
        rows = cells.select(pl.col("lat", "lng").cast(pl.Float64, strict=False).fill_null(np.inf))
        is_valid = (rows["lat"].abs() <= 90) & (rows["lng"].abs() <= 180)
        is_outside = self.find_dong_codes(rows.filter(is_valid)).is_null()
        return pl.col("row_number").is_in(
            cells["row_number"].filter(is_valid).filter(is_outside).implode()
        )

"""Great-circle distances and nearest stops. Coordinates are arrays of (lat, lng) in degrees."""

import numpy as np
import numpy.typing as npt
import polars as pl
from scipy.spatial import KDTree

EARTH_RADIUS_M = 6_371_000

FloatArray = npt.NDArray[np.float64]


def compute_distances_m(origins: FloatArray, destinations: FloatArray) -> FloatArray:
    """Apply the haversine formula. The arguments are broadcast against each other."""
    origins, destinations = np.radians(origins), np.radians(destinations)
    squared_sines = np.sin((destinations - origins) / 2) ** 2
    latitude_cosines = np.cos(origins[..., 0]) * np.cos(destinations[..., 0])
    haversines = squared_sines[..., 0] + latitude_cosines * squared_sines[..., 1]
    return np.asarray(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversines)))


def get_coordinates(rows: pl.DataFrame) -> FloatArray:
    return rows.select("lat", "lng").to_numpy()


def find_nearest_stops(points: pl.DataFrame, stops: pl.DataFrame) -> pl.DataFrame:
    """Return the nearest row of `stops` for each point, with `distance_m` in whole metres."""
    origins, destinations = get_coordinates(points), get_coordinates(stops)
    # Distance between unit vectors increases with great-circle distance; in degrees it does not.
    tree = KDTree(_convert_to_unit_vectors(destinations))
    _, indexes = tree.query(_convert_to_unit_vectors(origins))
    distances_m = compute_distances_m(origins, destinations[indexes])
    return stops.select(pl.all().gather(indexes)).with_columns(
        distance_m=pl.Series(distances_m).round().cast(pl.Int32)
    )


def _convert_to_unit_vectors(coordinates: FloatArray) -> FloatArray:
    lat, lng = np.radians(coordinates).T
    return np.column_stack([np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)])

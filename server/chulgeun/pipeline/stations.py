"""Merges the rows of a transfer station's lines into one station."""

import polars as pl
from scipy.sparse.csgraph import connected_components

from chulgeun.pipeline.distances import compute_distances_m, get_coordinates

# Rows of the same name that are further apart are different stations, as 양평 and 신촌 are.
MAX_TRANSFER_DISTANCE_M = 500


def merge_stations(rows: pl.DataFrame) -> pl.DataFrame:
    """Return `id`, `name`, `line_names`, `dong_code`, `lat` and `lng` of each station."""
    rows = rows.unique().sort("name", "line_name", "lat", "lng")
    coordinates = get_coordinates(rows)
    names = rows["name"].to_numpy()
    is_near = compute_distances_m(coordinates[:, None], coordinates) <= MAX_TRANSFER_DISTANCE_M
    _, station_indexes = connected_components(is_near & (names[:, None] == names), directed=False)
    stations = (
        rows.with_columns(station_index=station_indexes)
        .group_by("station_index", maintain_order=True)
        .agg(
            pl.col("name", "dong_code").first(),
            pl.col("lat", "lng").mean().round(6),
            line_names=pl.col("line_name").unique(maintain_order=True),
        )
    )
    return _add_ids(stations).select("id", "name", "line_names", "dong_code", "lat", "lng")


def _add_ids(stations: pl.DataFrame) -> pl.DataFrame:
    """Identify a station by its name, because the app stores the id.

    The name outlasts a new line, a corrected position and a new dong code. Stations that share a
    name add their first line, and a number if they share that too.
    """
    name, station_id = pl.col("name"), pl.col("id")
    name_with_line = pl.format("{}-{}", name, pl.col("line_names").list.first())
    number = station_id.cum_count().over("id")
    return stations.with_columns(
        id=pl.when(name.is_unique()).then(name).otherwise(name_with_line)
    ).with_columns(
        id=pl.when(number == 1).then(station_id).otherwise(pl.format("{}-{}", station_id, number))
    )

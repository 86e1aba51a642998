"""국토교통부 연속지적도형정보 (AL_D002), and the operator's tables of `pnu,lat,lng`."""

from collections.abc import Iterator
from pathlib import Path

import polars as pl

from chulgeun.sources.files import SourceFile, extract_archive, list_data_files
from chulgeun.sources.geometry import compute_interior_points
from chulgeun.sources.headers import Column
from chulgeun.sources.parcel_numbers import PNU
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.tables import TABLE_SUFFIXES, read_table
from chulgeun.sources.validation import SourceReport, check_capital_area_rows, parse_rows
from chulgeun.sources.values import LATITUDE, LONGITUDE, is_code_outside_capital_area
from chulgeun.sources.vector_files import VECTOR_SUFFIXES, read_feature_codes, read_polygons

COLUMNS = [Column("pnu", ["pnu"]), Column("lat", ["lat"]), Column("lng", ["lng"])]
PNU_FIELDS = ["A1", "PNU"]
POLYGON_BATCH_SIZE = 20_000
POINT_SCHEMA = pl.Schema({"pnu": pl.String(), "lat": pl.Float64(), "lng": pl.Float64()})


def read_parcels(
    directory: Path, regions: RegionIndex, required_pnus: pl.Series, report: SourceReport
) -> pl.DataFrame:
    """Return `pnu`, `lat` and `lng` for each of `required_pnus` that the files have.

    A table takes precedence over a shapefile; otherwise the last file by name does.
    """
    is_required = pl.col("pnu").is_in(required_pnus.implode())
    files = list_data_files(directory, TABLE_SUFFIXES | VECTOR_SUFFIXES)
    batches = [POINT_SCHEMA.to_frame()]
    for file in sorted(files, key=lambda file: file.suffix in TABLE_SUFFIXES):
        if file.suffix in TABLE_SUFFIXES:
            batches.append(_read_point_table(file, regions, report).filter(is_required))
            continue
        with extract_archive(file, VECTOR_SUFFIXES) as members:
            for member in members:
                batches += _read_polygon_points(member, regions, is_required, report)
    check_capital_area_rows(f"{directory.name}/", report)
    points = pl.concat(batches).unique("pnu", keep="last", maintain_order=True)
    return points.with_columns(pl.col("lat", "lng").round(6))


def _read_point_table(file: SourceFile, regions: RegionIndex, report: SourceReport) -> pl.DataFrame:
    rows = parse_rows(
        read_table(file, COLUMNS),
        {"pnu": PNU, "lat": LATITUDE, "lng": LONGITUDE},
        report,
        is_ignored=is_code_outside_capital_area(pl.col("pnu")),
    )
    return regions.update_pnu_codes(rows.select(POINT_SCHEMA.names()))


def _read_polygon_points(
    file: SourceFile, regions: RegionIndex, is_required: pl.Expr, report: SourceReport
) -> Iterator[pl.DataFrame]:
    """A file has up to a million polygons, so only the required ones are read, in batches."""
    rows = parse_rows(
        read_feature_codes(file, PNU_FIELDS),
        {"code": PNU},
        report,
        is_ignored=is_code_outside_capital_area(pl.col("code")),
    )
    features = regions.update_pnu_codes(rows.select("feature_id", pnu="code")).filter(is_required)
    for batch in features.iter_slices(POLYGON_BATCH_SIZE):
        points = compute_interior_points(read_polygons(file, batch["feature_id"]))
        yield batch.select("pnu").hstack(points).drop_nans()

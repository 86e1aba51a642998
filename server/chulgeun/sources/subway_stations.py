"""국가철도공단 도시철도역사정보: one row for each station and line."""

from dataclasses import replace
from pathlib import Path

import polars as pl

from chulgeun.sources import station_corrections as corrections
from chulgeun.sources.dong_locator import DongLocator
from chulgeun.sources.headers import Column
from chulgeun.sources.tables import read_only_table
from chulgeun.sources.validation import SourceReport, check_capital_area_rows, parse_rows
from chulgeun.sources.values import LATITUDE, LONGITUDE, TEXT, remove_whitespace

COLUMNS = [
    Column("name", ["역사명"]),
    Column("line_name", ["노선명"]),
    Column("lat", ["역위도"]),
    Column("lng", ["역경도"]),
]
VALUE_TYPES = {"name": TEXT, "line_name": TEXT, "lat": LATITUDE, "lng": LONGITUDE}
COLUMN_NAMES = list(VALUE_TYPES)


def read_subway_stations(
    directory: Path, locator: DongLocator, report: SourceReport
) -> pl.DataFrame:
    """Return the capital area's corrected rows: `name`, `line_name`, `lat`, `lng`, `dong_code`."""
    table = read_only_table(directory, COLUMNS)
    # A misplaced station can be outside the capital area, so it is moved before the selection.
    moved_stations = _create_rows(corrections.MOVED_STATIONS).cast(pl.String)
    cells = _normalise_names(table.rows).update(moved_stations, on=["name", "line_name"])
    rows = parse_rows(
        replace(table, rows=cells),
        VALUE_TYPES,
        report,
        is_ignored=locator.is_outside_capital_area(cells),
    )
    check_capital_area_rows(table.file.label, report)

    is_excluded = pl.col("line_name").str.contains(corrections.EXCLUDED_LINE_PATTERN)
    rows = rows.filter(~is_excluded).select(COLUMN_NAMES)
    added_lines = [
        rows.filter(pl.col("name").is_in(names)).with_columns(line_name=pl.lit(line_name))
        for line_name, names in corrections.ADDED_LINES.items()
    ]
    rows = pl.concat([rows, *added_lines, _create_rows(corrections.ADDED_STATIONS)])
    return rows.with_columns(locator.find_dong_codes(rows)).drop_nulls("dong_code")


def _create_rows(stations: list[tuple[str, str, float, float]]) -> pl.DataFrame:
    return pl.DataFrame(stations, schema=COLUMN_NAMES, orient="row")


def _normalise_names(cells: pl.DataFrame) -> pl.DataFrame:
    name = (
        pl.col("name")
        .str.replace_all(r"\s*\([^)]*\)\s*", "")
        .str.strip_suffix("역")
        .replace(corrections.STATION_ALIASES)
    )
    section = remove_whitespace(pl.col("line_name"))
    line_name = (
        pl.when(section == "경원선", name.is_in(corrections.GYEONGUI_JUNGANG_STATIONS))
        .then(pl.lit("경의중앙선"))
        .otherwise(section.replace_strict(corrections.LINE_NAMES, default=pl.col("line_name")))
    )
    return cells.with_columns(name=name, line_name=line_name)

"""Converts a table's cells to values, and accounts for the rows that are rejected."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Self

import polars as pl

from chulgeun.sources.files import SourceError
from chulgeun.sources.tables import OVERFLOW_COLUMN, Table
from chulgeun.sources.values import ValueType

MAX_REJECTED_SHARE = 0.01
ERROR_EXAMPLE_COUNT = 10


@dataclass
class SourceReport:
    read_count: int = 0
    capital_area_count: int = 0
    stored_count: int = 0
    rejections: list[str] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)

    def add_file_report(self, file_report: Self) -> None:
        self.read_count += file_report.read_count
        self.capital_area_count += file_report.capital_area_count
        self.rejections += file_report.rejections


def parse_rows(
    table: Table,
    value_types: Mapping[str, ValueType],
    report: SourceReport,
    *,
    is_ignored: pl.Expr,
) -> pl.DataFrame:
    """Return the valid rows, with the columns in `value_types` converted.

    `is_ignored` selects the rows outside the capital area. Of the others, an invalid row is
    reported and skipped, and more than MAX_REJECTED_SHARE of them raise SourceError.
    """
    rows = table.rows.filter(~is_ignored)
    values = (
        rows.lazy()
        .with_columns(
            value_type.parse(pl.col(name)).alias(name) for name, value_type in value_types.items()
        )
        .collect()
    )
    invalid_columns = _find_invalid_columns(rows, values, value_types)
    rejected_rows = rows.with_columns(invalid_column=invalid_columns).drop_nulls("invalid_column")

    if rejected_rows.height > rows.height * MAX_REJECTED_SHARE:
        examples = _describe_rejections(table, rejected_rows.head(ERROR_EXAMPLE_COUNT), value_types)
        raise SourceError(
            f"{table.file.label}: {rejected_rows.height:,} of {rows.height:,} capital-area rows "
            f"are rejected; the limit is {MAX_REJECTED_SHARE:.0%}.\n" + "\n".join(examples)
        )
    report.read_count += table.rows.height
    report.capital_area_count += rows.height
    report.rejections += _describe_rejections(table, rejected_rows, value_types)
    return values.filter(invalid_columns.is_null())


def check_capital_area_rows(label: str, report: SourceReport) -> None:
    if report.capital_area_count == 0:
        raise SourceError(f"{label}: no row is in Seoul, Gyeonggi or Incheon.")


def get_only_month(table: Table, rows: pl.DataFrame) -> str:
    """Return the YYYY-MM of the `month` column. Several months would count each member twice."""
    months = [f"{month:%Y-%m}" for month in rows["month"].unique().sort()]
    if len(months) > 1:
        raise SourceError(
            f"{table.file.label}, column {table.titles['month']}: expected one month, "
            f"found {', '.join(months)}."
        )
    return months[0]


def _find_invalid_columns(
    rows: pl.DataFrame, values: pl.DataFrame, value_types: Mapping[str, ValueType]
) -> pl.Series:
    """Return the name of each row's first invalid column, or null for a valid row."""
    is_invalid = {}
    if OVERFLOW_COLUMN in rows.columns:
        is_invalid[OVERFLOW_COLUMN] = rows[OVERFLOW_COLUMN].is_not_null()
    for name, value_type in value_types.items():
        is_invalid[name] = values[name].is_null()
        if value_type.is_nullable:
            is_invalid[name] &= rows[name].is_not_null()
    first_name = pl.coalesce(pl.when(name).then(pl.lit(name)) for name in is_invalid)
    return pl.DataFrame(is_invalid).select(first_name).to_series()


def _describe_rejections(
    table: Table, rejected_rows: pl.DataFrame, value_types: Mapping[str, ValueType]
) -> list[str]:
    messages = []
    for row in rejected_rows.iter_rows(named=True):
        name = row["invalid_column"]
        value = "a missing value" if row[name] is None else repr(row[name][:100])
        if name == OVERFLOW_COLUMN:
            title, expected = str(len(table.header_cells) + 1), "no more cells than the header has"
        else:
            title, expected = table.titles[name], value_types[name].description
        messages.append(
            f"{table.file.label}, row {row['row_number']}, column {title}: "
            f"found {value}, expected {expected}."
        )
    return messages

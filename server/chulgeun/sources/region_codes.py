"""국토교통부 법정동코드: every legal code, current and abolished."""

from pathlib import Path

import polars as pl

from chulgeun.sources.files import SourceError
from chulgeun.sources.headers import Column
from chulgeun.sources.region_index import CodeEntry, RegionIndex
from chulgeun.sources.tables import read_only_table
from chulgeun.sources.validation import SourceReport, parse_rows
from chulgeun.sources.values import ValueType, create_choice_type, is_code_outside_capital_area

COLUMNS = [
    Column("code", ["법정동코드"]),
    Column("address", ["법정동명"]),
    Column("is_active", ["폐지여부"]),
]


def read_region_codes(directory: Path, report: SourceReport) -> RegionIndex:
    table = read_only_table(directory, COLUMNS)
    value_types = {
        "code": ValueType("a 10-digit code", _parse_code),
        "address": ValueType("a full name such as 서울특별시 강남구 역삼동", _parse_address),
        "is_active": create_choice_type({"존재": True, "폐지": False}),
    }
    rows = parse_rows(
        table, value_types, report, is_ignored=is_code_outside_capital_area(pl.col("code"))
    )
    regions = RegionIndex(CodeEntry(*row) for row in rows.select(CodeEntry._fields).iter_rows())
    if not regions.dong_names:
        raise SourceError(f"{table.file.label}: no active dong is in Seoul, Gyeonggi or Incheon.")
    return regions


def _parse_code(cell: pl.Expr) -> pl.Expr:
    return pl.when(cell.str.contains("^[0-9]{10}$")).then(cell)


def _parse_address(cell: pl.Expr) -> pl.Expr:
    is_area = ~pl.col("code").str.ends_with("00000")
    return pl.when(~is_area | (cell.str.count_matches(r"\S+") >= 3)).then(cell)

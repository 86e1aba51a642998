"""국민연금공단 국민연금 가입 사업장 내역: the members registered at each workplace."""

from pathlib import Path

import polars as pl

from chulgeun.sources.headers import Column
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.tables import read_only_table
from chulgeun.sources.validation import (
    SourceReport,
    check_capital_area_rows,
    get_only_month,
    parse_rows,
)
from chulgeun.sources.values import (
    COUNT,
    MONTH,
    ValueType,
    allow_missing,
    create_choice_type,
    is_code_outside_capital_area,
)

COLUMNS = [
    Column("month", ["자료생성년월"]),
    Column("is_registered", ["사업장가입상태코드"]),
    Column("code", ["고객법정동주소코드"]),
    Column("worker_count", ["가입자수"]),
]


def read_workplaces(
    directory: Path, regions: RegionIndex, report: SourceReport
) -> tuple[pl.DataFrame, str]:
    """Return the registered workplaces and their reference month.

    The columns are `district_code`, `dong_code` (null for an unknown dong) and `worker_count`.
    """
    table = read_only_table(directory, COLUMNS)
    locations = _resolve_codes(table.rows["code"], regions)
    value_types = {
        "month": MONTH,
        "is_registered": create_choice_type({"1": True, "2": False}),
        "code": ValueType(
            "a code of 10 digits that identifies one district in region-codes/",
            lambda cell: pl.when(cell.is_in(locations["code"].implode())).then(cell),
        ),
        "worker_count": allow_missing(COUNT),
    }
    rows = parse_rows(
        table, value_types, report, is_ignored=is_code_outside_capital_area(pl.col("code"))
    )
    check_capital_area_rows(table.file.label, report)
    workplaces = rows.filter("is_registered").join(locations, on="code")
    return workplaces.select("district_code", "dong_code", "worker_count"), get_only_month(
        table, rows
    )


def _resolve_codes(codes: pl.Series, regions: RegionIndex) -> pl.DataFrame:
    locations = []
    for code in codes.filter(codes.str.contains("^[0-9]{10}$")).unique():
        dong_code = regions.resolve_dong(code)
        district_codes = regions.resolve_district(dong_code or code)
        if len(district_codes) == 1:
            locations.append((code, district_codes[0], dong_code))
    schema = dict.fromkeys(["code", "district_code", "dong_code"], pl.String)
    return pl.DataFrame(locations, schema=schema, orient="row")

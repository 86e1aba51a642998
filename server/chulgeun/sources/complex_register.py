"""한국부동산원 공동주택 단지 식별정보: the number of units of apartments and villas."""

from pathlib import Path

import polars as pl

from chulgeun.sources.headers import Column
from chulgeun.sources.parcel_numbers import PNU
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.tables import read_only_table
from chulgeun.sources.validation import SourceReport, check_capital_area_rows, parse_rows
from chulgeun.sources.values import (
    COUNT,
    ValueType,
    allow_missing,
    create_choice_type,
    is_code_outside_capital_area,
    remove_whitespace,
)

COLUMNS = [
    Column("pnu", ["필지고유번호"]),
    Column("valuation_name", ["단지명_공시가격"]),
    Column("building_name", ["단지명_건축물대장"]),
    Column("address_name", ["단지명_도로명주소"]),
    Column("type", ["단지종류"]),
    Column("units", ["세대수"]),
    Column("approval_year", ["사용승인일"]),
]
YEAR_OF_DATE = ValueType(
    "a date such as 2005-03-01",
    lambda cell: cell.str.extract(r"\b([0-9]{4})([0-9]{4})?(?:[^0-9]|$)").cast(pl.Int32),
)
VALUE_TYPES = {
    "pnu": PNU,
    "type": create_choice_type({"1": "apartment", "2": "villa", "3": "villa"}),
    "units": allow_missing(COUNT),
    "approval_year": allow_missing(YEAR_OF_DATE),
}


def read_complex_register(
    directory: Path, regions: RegionIndex, report: SourceReport
) -> pl.DataFrame:
    """Return `pnu`, `type`, `names` (a list, without whitespace), `units` and `approval_year`."""
    table = read_only_table(directory, COLUMNS)
    rows = parse_rows(
        table, VALUE_TYPES, report, is_ignored=is_code_outside_capital_area(pl.col("pnu"))
    )
    check_capital_area_rows(table.file.label, report)
    names = remove_whitespace(pl.col("valuation_name", "building_name", "address_name"))
    entries = rows.select(
        "pnu",
        "type",
        "approval_year",
        names=pl.concat_list(names),
        units=pl.when(pl.col("units") > 0).then("units"),
    )
    return regions.update_pnu_codes(entries)

"""국민연금공단 직장 거주지 이동 데이터: members by workplace district and residence district."""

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
    allow_missing,
    create_choice_type,
    is_code_outside_capital_area,
)

# The file's district names are not read, because they often contradict its codes.
COLUMNS = [
    Column("month", ["기준년월"]),
    Column("residence_code", ["거주지주소코드"]),
    Column("workplace_code", ["직장주소코드"]),
    Column("age_band", ["연령대"]),
    Column("sex", ["성별"]),
    Column("worker_count", ["가입자수"]),
]
CODE_COLUMNS = ["workplace_code", "residence_code"]

UNDER_20 = "under-20"
# 연령대 is the exclusive upper bound of a five-year band: 25 means ages 20 to 24.
AGE_BANDS = {
    "20": UNDER_20,
    **{str(bound): str((bound - 5) // 10 * 10) for bound in range(25, 65, 5)},
    **{str(bound): "60+" for bound in range(65, 105, 5)},
}


def read_residence_stats(
    directory: Path, regions: RegionIndex, report: SourceReport
) -> tuple[pl.DataFrame, str]:
    """Return the rows with both districts in the capital area, and their reference month.

    The district codes are those of the file, padded to 10 digits.
    """
    table = read_only_table(directory, COLUMNS)
    value_types = {
        "month": MONTH,
        **dict.fromkeys(CODE_COLUMNS, regions.create_code_type(digit_count=5)),
        "age_band": create_choice_type(AGE_BANDS, "a multiple of 5 from 20 to 100"),
        "sex": create_choice_type({"M": "M", "F": "F"}),
        "worker_count": allow_missing(COUNT),
    }
    is_ignored = pl.any_horizontal(
        is_code_outside_capital_area(pl.col(name)) for name in CODE_COLUMNS
    )
    rows = parse_rows(table, value_types, report, is_ignored=is_ignored)
    check_capital_area_rows(table.file.label, report)
    ref_month = get_only_month(table, rows)
    rows = _remove_replaced_codes(rows, regions, report)
    return rows.select(pl.col(CODE_COLUMNS) + "00000", "age_band", "sex", "worker_count"), ref_month


def _remove_replaced_codes(
    rows: pl.DataFrame, regions: RegionIndex, report: SourceReport
) -> pl.DataFrame:
    """Remove the rows of old districts whose successors are also in the file."""
    codes = {code for name in CODE_COLUMNS for code in rows[name].unique()}
    replaced_codes = sorted(
        code
        for code in codes
        if any(successor[:5] in codes - {code} for successor in regions.resolve_district(code))
    )
    if not replaced_codes:
        return rows
    is_replaced = pl.any_horizontal(pl.col(CODE_COLUMNS).is_in(replaced_codes))
    skipped_rows = rows.filter(is_replaced)
    report.notes.append(
        f"Skipped {skipped_rows.height:,} rows ({skipped_rows['worker_count'].sum():,} members) "
        f"with old codes whose successors are also in the file: {', '.join(replaced_codes)}."
    )
    return rows.filter(~is_replaced)

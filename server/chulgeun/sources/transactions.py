"""국토교통부 실거래가 공개시스템 downloads: sales and leases of three building types."""

import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from functools import partial
from pathlib import Path

import polars as pl

from chulgeun.sources import transaction_preamble as preamble
from chulgeun.sources.files import SourceError, SourceFile, list_data_files
from chulgeun.sources.headers import Column
from chulgeun.sources.parcel_numbers import normalise_parcel
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.tables import TABLE_SUFFIXES, Table, read_table
from chulgeun.sources.validation import SourceReport, check_capital_area_rows, parse_rows
from chulgeun.sources.values import (
    MONTH,
    ValueType,
    allow_missing,
    create_choice_type,
    create_decimal_type,
    create_integer_type,
    is_address_outside_capital_area,
    parse_integer,
    remove_whitespace,
    replace_control_characters,
)

COLUMNS = [
    Column("address", ["시군구"]),
    Column("parcel", ["번지"]),
    Column("main_number", ["본번"]),
    Column("sub_number", ["부번"]),
    Column("name", ["단지명", "건물명"]),
    Column("area_m2", ["전용면적(㎡)"]),
    Column("contract_month", ["계약년월"]),
    Column("contract_date", ["계약일"]),
    Column("price_manwon", ["거래금액(만원)", "보증금(만원)"]),
    Column("floor", ["층"]),
    Column("build_year", ["건축년도"]),
    Column("deal_type", ["전월세구분"], is_required=False),
    Column("contract_type", ["계약구분"], is_required=False),
    Column("cancellation_date", ["해제사유발생일"], is_required=False),
    Column("sale_channel", ["거래유형"], is_required=False),
    Column("housing_type", ["주택유형"], is_required=False),
]

READER_THREAD_COUNT = 3
MONTHLY_RENT = "monthly-rent"
FIRST_REPORTING_DATE = date(2006, 1, 1)
# From this month on, every sale download has the column 해제사유발생일.
FIRST_MONTH_WITH_CANCELLATIONS = "202401"
# A building without a name is listed as "(157-9)". Excel saves "(157)" as "-157".
UNNAMED_PATTERN = r"^([(\[ ]+[0-9]+(-[0-9]+)?[)\] ]+|-[0-9]+|\.)$"


@dataclass(frozen=True)
class Coverage:
    """The contracts of which a download is the complete list."""

    building_type: str
    is_rent: bool
    contract_types: set[str]
    area_codes: set[str]
    first_date: date
    last_date: date


def read_transactions(
    directory: Path, regions: RegionIndex, report: SourceReport
) -> tuple[pl.DataFrame, list[Coverage]]:
    """Return the capital area's rows of all downloads, and the coverage of each, oldest first.

    A row's `download_index` is the index of its coverage. `name` is "" for an unnamed building.
    """
    files = sorted(list_data_files(directory, TABLE_SUFFIXES), key=_get_download_order)
    file_reports = [SourceReport() for _ in files]
    with ThreadPoolExecutor(READER_THREAD_COUNT) as executor:
        results = executor.map(partial(_read_download, regions), files, file_reports)
        downloads = [download for download in results if download is not None]
    for file_report in file_reports:
        report.add_file_report(file_report)
    check_capital_area_rows(f"{directory.name}/", report)
    frames = [rows.with_columns(download_index=index) for index, (rows, _) in enumerate(downloads)]
    return pl.concat(frames), [coverage for _, coverage in downloads]


def _read_download(
    regions: RegionIndex, file: SourceFile, report: SourceReport
) -> tuple[pl.DataFrame, Coverage] | None:
    """Return None for a download that has no row in the capital area."""
    table = read_table(file, COLUMNS)
    preamble.check_unfiltered(table)
    is_rent = "보증금" in table.titles["price_manwon"]
    building_type = preamble.find_building_type(table, is_rent=is_rent)
    rows = _parse_contracts(table, regions, report, is_rent=is_rent)
    if rows.is_empty():
        return None
    dates = rows["contract_date"].unique()
    first_date, last_date = preamble.parse_period(table) or (min(dates), max(dates))
    area_codes = preamble.parse_region(table, regions) or set(rows["area_code"].unique())
    contract_types = set(rows["contract_type"].unique())
    coverage = Coverage(building_type, is_rent, contract_types, area_codes, first_date, last_date)
    return rows.with_columns(type=pl.lit(building_type)), coverage


def _get_download_order(file: SourceFile) -> tuple[str, str]:
    """Order by the timestamp in the file name, a file without one first, and then by name."""
    timestamp = re.search(r"(?<!\d)\d{14}(?!\d)", file.name)
    return timestamp[0] if timestamp else "", file.name


def _parse_contracts(
    table: Table, regions: RegionIndex, report: SourceReport, *, is_rent: bool
) -> pl.DataFrame:
    _check_deal_columns(table, is_rent=is_rent)
    areas = _resolve_addresses(table.rows, regions)
    rows = parse_rows(
        table,
        _create_value_types(table, areas["address"], is_rent=is_rent),
        report,
        is_ignored=is_address_outside_capital_area(pl.col("address")),
    )
    # CSV downloads replace 샾 with a question mark.
    name = replace_control_characters(pl.col("name")).str.replace("더?", "더샾", literal=True)
    has_name = ~name.str.contains(UNNAMED_PATTERN) & name.ne_missing(pl.col("parcel"))
    return (
        rows.lazy()
        .join(areas.lazy(), on="address", maintain_order="left")
        .select(
            "area_code",
            "alternative_area_code",
            "contract_date",
            "area_m2",
            "floor",
            "price_manwon",
            parcel=normalise_parcel(pl.col("parcel"), pl.col("main_number"), pl.col("sub_number")),
            name=pl.when(has_name).then(name).otherwise(pl.lit("")),
            # 0 and 1900 stand for an unknown year.
            build_year=pl.when(pl.col("build_year") > 1900).then("build_year"),
            deal_type=pl.col("deal_type") if is_rent else pl.lit("purchase"),
            contract_type=pl.col("contract_type").fill_null("unknown"),
            cancelled=pl.col("cancellation_date").is_not_null(),
            is_direct_sale=pl.col("sale_channel").eq_missing("직거래"),
        )
        .collect()
    )


def _check_deal_columns(table: Table, *, is_rent: bool) -> None:
    if is_rent and "deal_type" not in table.titles:
        raise SourceError(f"{table.file.label}: missing column 전월세구분.")
    is_recent = (table.rows["contract_month"] >= FIRST_MONTH_WITH_CANCELLATIONS).any()
    if not is_rent and is_recent and "cancellation_date" not in table.titles:
        raise SourceError(f"{table.file.label}: missing column 해제사유발생일.")


def _resolve_addresses(rows: pl.DataFrame, regions: RegionIndex) -> pl.DataFrame:
    """Return each known `address` with its `area_code`, and the other code of a split dong."""
    addresses = rows.select(pl.col("address").unique())
    addresses = addresses.with_columns(spelling=remove_whitespace(pl.col("address")))
    areas = [
        (address, codes[0], codes[1] if len(codes) > 1 else None)
        for address, spelling in addresses.iter_rows()
        if (codes := regions.address_successors.get(spelling))
    ]
    schema = dict.fromkeys(["address", "area_code", "alternative_area_code"], pl.String)
    return pl.DataFrame(areas, schema=schema, orient="row")


def _create_value_types(
    table: Table, known_addresses: pl.Series, *, is_rent: bool
) -> dict[str, ValueType]:
    value_types = {
        "address": ValueType(
            "the address of a dong in region-codes/",
            lambda cell: pl.when(cell.is_in(known_addresses.implode())).then(cell),
        ),
        "area_m2": create_decimal_type("an area", 1, 10_000),
        "contract_month": MONTH,
        "contract_date": _create_contract_date_type(table),
        "price_manwon": ValueType("a positive integer such as 84,000", _parse_price),
        "floor": allow_missing(create_integer_type("a floor", -20, 200)),
        "build_year": allow_missing(create_integer_type("a year", 0, 2200)),
        "contract_type": allow_missing(create_choice_type({"신규": "new", "갱신": "renewal"})),
        "cancellation_date": allow_missing(
            ValueType("a date", lambda cell: pl.when(cell.str.contains("[0-9]{2}")).then(cell))
        ),
    }
    if is_rent:
        value_types["deal_type"] = create_choice_type({"전세": "jeonse", "월세": MONTHLY_RENT})
    return value_types


def _create_contract_date_type(table: Table) -> ValueType:
    """The latest date sets the reference month, so a mistyped one must not be accepted."""
    tomorrow = datetime.now(UTC).date() + timedelta(days=1)
    first_date, last_date = preamble.parse_period(table) or (FIRST_REPORTING_DATE, tomorrow)

    def parse_date(day_cell: pl.Expr) -> pl.Expr:
        first_day = MONTH.parse(pl.col("contract_month"))
        day = day_cell.cast(pl.Int8, strict=False)
        contract_date = first_day + pl.duration(days=day - 1)
        is_valid = (contract_date.dt.day() == day) & contract_date.is_between(first_date, last_date)
        return pl.when(is_valid).then(contract_date)

    return ValueType(
        f"a day that with 계약년월 is a date from {first_date} to {last_date}", parse_date
    )


def _parse_price(cell: pl.Expr) -> pl.Expr:
    price = parse_integer(cell)
    # Only a monthly rent can have no deposit.
    return pl.when((price > 0) | (pl.col("deal_type") == "월세")).then(price)

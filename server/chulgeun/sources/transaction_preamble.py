"""Reads what a transaction download contains: its building type, region and period."""

import re
from datetime import date

import polars as pl

from chulgeun.sources.files import SourceError
from chulgeun.sources.headers import normalise_title
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.tables import Table

BUILDING_TYPES = {
    "아파트": "apartment",
    "연립": "villa",
    "다세대": "villa",
    "오피스텔": "officetel",
}
FILTER_CONDITIONS = ["면적", "금액선택", "금액", "단지명", "건물명", "도로명"]
REGION_CONDITIONS = ["시도", "시군구", "읍면동"]
UNRESTRICTED_VALUES = {"전체", ""}
# From this month on, every apartment rent download has the column 주택유형.
FIRST_MONTH_WITH_HOUSING_TYPE = "202401"


def check_unfiltered(table: Table) -> None:
    """Refuse a partial download, which would supersede the complete ones that it overlaps."""
    conditions = _parse_conditions(table)
    for name in FILTER_CONDITIONS:
        if conditions.get(name, "") not in UNRESTRICTED_VALUES:
            raise SourceError(
                f"{table.file.label}: the download is filtered by '{name} : {conditions[name]}'. "
                f"Download it again with {name} set to 전체."
            )


def parse_period(table: Table) -> tuple[date, date] | None:
    """Return the first and last contract date of the preamble, if it states them."""
    text = _parse_conditions(table).get("계약일자")
    if text is None:
        return None
    try:
        first_date, last_date = (date.fromisoformat(part.strip()) for part in text.split("~"))
    except ValueError as error:
        raise SourceError(
            f"{table.file.label}: found '계약일자 : {text}', expected YYYY-MM-DD ~ YYYY-MM-DD."
        ) from error
    return first_date, last_date


def parse_region(table: Table, regions: RegionIndex) -> set[str] | None:
    """Return the current codes of the areas in the preamble's region, if it states one."""
    conditions = _parse_conditions(table)
    if "시도" not in conditions:
        return None
    names = [conditions.get(name, "") for name in REGION_CONDITIONS]
    address = " ".join(name for name in names if name not in UNRESTRICTED_VALUES)
    area_codes = regions.find_areas_within(address)
    if not area_codes:
        raise SourceError(
            f"{table.file.label}: the preamble's region {address!r} is not in region-codes/."
        )
    return area_codes


def find_building_type(table: Table, *, is_rent: bool) -> str:
    kind = _parse_conditions(table).get("실거래구분")
    if kind is None:
        housing_types = " ".join(table.rows["housing_type"].drop_nulls().unique())
        building_type = (
            _match_building_type(table.sheet_name)
            or _match_building_type(housing_types)
            or _infer_type_from_titles(table)
            or _match_building_type(table.file.name)
            or ("officetel" if is_rent and _lacks_expected_housing_type(table) else None)
        )
    else:
        building_type = _match_building_type(kind)
    if building_type is None:
        cause = (
            f"'실거래구분 : {kind}' is unsupported" if kind else "the building type is ambiguous"
        )
        raise SourceError(
            f"{table.file.label}: {cause}. Expected a download of 아파트, 연립다세대 or 오피스텔 "
            "with its 실거래구분 line."
        )
    return building_type


def _parse_conditions(table: Table) -> dict[str, str]:
    """Return the preamble's `name : value` cells. Names have no whitespace."""
    pairs = [cell.split(":", maxsplit=1) for cell in table.preamble_cells if ":" in cell]
    return {re.sub(r"\s", "", name): value.strip() for name, value in pairs}


def _match_building_type(text: str) -> str | None:
    types = {building_type for word, building_type in BUILDING_TYPES.items() if word in text}
    return types.pop() if len(types) == 1 else None


def _infer_type_from_titles(table: Table) -> str | None:
    titles = {normalise_title(cell) for cell in table.header_cells}
    if "건물명" in titles:
        return "villa"
    if titles & {"동", "등기일자"}:
        return "apartment"
    if "매수" in titles:
        return "officetel"
    return None


def _lacks_expected_housing_type(table: Table) -> bool:
    is_recent = pl.col("contract_month") >= FIRST_MONTH_WITH_HOUSING_TYPE
    return "housing_type" not in table.titles and not table.rows.filter(is_recent).is_empty()

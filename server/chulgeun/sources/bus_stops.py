"""국토교통부 전국 버스정류장 위치정보."""

from pathlib import Path

import polars as pl

from chulgeun.sources.dong_locator import DongLocator
from chulgeun.sources.files import SourceError
from chulgeun.sources.headers import Column
from chulgeun.sources.tables import read_only_table
from chulgeun.sources.validation import SourceReport, parse_rows
from chulgeun.sources.values import LATITUDE, LONGITUDE, TEXT

# 도시명 is not read, because it is often the city of the bus system and not of the stop.
COLUMNS = [
    Column("id", ["정류장번호"]),
    Column("name", ["정류장명"]),
    Column("lat", ["위도"]),
    Column("lng", ["경도"]),
]
VALUE_TYPES = {"id": TEXT, "name": TEXT, "lat": LATITUDE, "lng": LONGITUDE}

# The bus information systems of Gyeonggi, Incheon and Seoul.
ID_PREFIXES = ["GGB", "ICB", "SEB"]
# Points that buses pass without stopping.
VIRTUAL_STOP_PATTERN = r"미정차|\((가상|경유|미경유)\)"


def read_bus_stops(directory: Path, locator: DongLocator, report: SourceReport) -> pl.DataFrame:
    """Return `id`, `name`, `lat` and `lng` of each stop in the capital area."""
    table = read_only_table(directory, COLUMNS)
    is_other_system = ~pl.col("id").str.head(3).is_in(ID_PREFIXES).fill_null(True)
    is_outside = locator.is_outside_capital_area(table.rows.filter(~is_other_system))
    rows = parse_rows(table, VALUE_TYPES, report, is_ignored=is_other_system | is_outside)
    rows = rows.filter(~pl.col("name").str.contains(VIRTUAL_STOP_PATTERN))
    if rows.is_empty():
        raise SourceError(f"{table.file.label}: no stop is in Seoul, Gyeonggi or Incheon.")

    # Each system also lists the stops that its buses use in other provinces, by the same number.
    stops = rows.sort("id", "row_number").select(pl.col("id").str.slice(3), "name", "lat", "lng")
    return stops.unique("id", keep="first", maintain_order=True)

"""Defines the rows, partitions and sources of each dataset that the API serves."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import polars as pl
from pydantic.alias_generators import to_camel

from chulgeun.pipeline.reference_data import ReferenceData

SUMMARY_MONTH_COUNT = 12
DETAIL_MONTH_COUNT = 36
# The lowest far-from-station threshold that the app offers.
MIN_FAR_THRESHOLD_M = 300

COMPLEX_SOURCES = ["transactions", "parcels", "complex-register", "subway-stations", "bus-stops"]
SUMMARY_FIELDS = ["contract_date", "area_m2", "floor", "price_manwon", "is_renewal"]
DETAIL_FIELDS = [*SUMMARY_FIELDS, "deal_type", "cancelled", "is_direct_sale"]


@dataclass(frozen=True)
class DatasetContent:
    name: str
    # The first source gives the dataset its reference month.
    sources: Sequence[str]
    row_count: int
    # The JSON array of rows for each partition key. An unpartitioned dataset has the key "".
    partitions: dict[str, bytes]


def build_datasets(data: ReferenceData) -> Iterator[DatasetContent]:
    """Yield one dataset at a time, because the uncompressed JSON is large."""
    regions = data.regions
    stat_region_codes = regions["stat_region_code"].drop_nulls().unique().sort()
    dong_codes = regions.filter(level="dong")["code"]

    yield _serialise_rows(
        "regions",
        ["region-codes", "boundaries", "residence-stats"],
        regions.drop("area_km2", "boundary"),
    )
    yield _serialise_boundaries("sigungu-boundaries", regions.filter(level="sigungu"))
    yield _serialise_boundaries("dong-boundaries", regions.filter(level="dong"))
    yield _serialise_rows("workplace-density", ["workplaces", "boundaries"], data.workplace_density)
    yield _serialise_rows("subway-stations", ["subway-stations", "boundaries"], data.stations)
    yield _serialise_rows(
        "complex-points",
        ["transactions", "parcels", "subway-stations"],
        data.complexes.select("id", "lat", "lng", "subway_distance_m").filter(
            pl.col("subway_distance_m") > MIN_FAR_THRESHOLD_M
        ),
    )
    yield _serialise_partitions(
        "residence-stats",
        ["residence-stats"],
        data.residence_stats.rename({"workplace_code": "partition_key"}),
        stat_region_codes,
    )
    for deal_type in ("purchase", "jeonse"):
        yield _serialise_partitions(
            f"{deal_type}-complexes",
            COMPLEX_SOURCES,
            _build_complex_summaries(data, deal_type),
            stat_region_codes,
        )
    yield _serialise_partitions(
        "complex-details", COMPLEX_SOURCES, _build_complex_details(data), dong_codes
    )


def _build_complex_summaries(data: ReferenceData, deal_type: str) -> pl.DataFrame:
    transactions = data.transactions.filter(
        _is_within_months(SUMMARY_MONTH_COUNT), deal_type=deal_type, cancelled=False
    )
    partition_keys = data.regions.select(dong_code="code", partition_key="stat_region_code")
    return (
        _select_complex_fields(data.complexes)
        .join(partition_keys, on="dong_code", maintain_order="left")
        .join(_group_transactions(transactions, SUMMARY_FIELDS), on="id", maintain_order="left")
    )


def _build_complex_details(data: ReferenceData) -> pl.DataFrame:
    transactions = data.transactions.filter(_is_within_months(DETAIL_MONTH_COUNT))
    transaction_lists = _group_transactions(transactions, DETAIL_FIELDS)
    return (
        _select_complex_fields(data.complexes)
        .join(transaction_lists, on="id", how="left", maintain_order="left")
        .with_columns(pl.col("transactions").fill_null([]), partition_key="dong_code")
    )


def _is_within_months(month_count: int) -> pl.Expr:
    """Select the reference month, which has the latest contract, and the months before it."""
    contract_date = pl.col("contract_date")
    return contract_date >= contract_date.max().dt.month_start().dt.offset_by(
        f"{1 - month_count}mo"
    )


def _select_complex_fields(complexes: pl.DataFrame) -> pl.DataFrame:
    is_located = pl.col("lat").is_not_null()
    return complexes.select(
        *("id", "name", "type", "dong_code", "lat", "lng", "build_year", "units"),
        nearest_subway=pl.when(is_located).then(
            pl.struct(stationId="subway_station_id", distanceM="subway_distance_m")
        ),
        nearest_bus_stop=pl.when(is_located).then(
            pl.struct(name="bus_stop_name", distanceM="bus_stop_distance_m")
        ),
    )


def _group_transactions(transactions: pl.DataFrame, fields: list[str]) -> pl.DataFrame:
    transaction = pl.struct(pl.col(field).alias(to_camel(field)) for field in fields)
    rows = transactions.select(id="complex_id", transactions=transaction)
    return rows.group_by("id").agg("transactions")


def _serialise_rows(name: str, sources: Sequence[str], rows: pl.DataFrame) -> DatasetContent:
    return DatasetContent(
        name, sources, rows.height, {"": rows.rename(to_camel).write_json().encode()}
    )


def _serialise_partitions(
    name: str, sources: Sequence[str], rows: pl.DataFrame, partition_keys: pl.Series
) -> DatasetContent:
    """Split `rows` by their `partition_key` column. A key without rows gets an empty array."""
    partitions = dict.fromkeys(partition_keys, b"[]")
    frames = rows.rename(to_camel).partition_by("partitionKey", include_key=False, as_dict=True)
    for (key,), frame in frames.items():
        partitions[key] = frame.write_json().encode()
    return DatasetContent(name, sources, rows.height, partitions)


def _serialise_boundaries(name: str, regions: pl.DataFrame) -> DatasetContent:
    # `boundary` is already JSON text.
    rows = [
        f'{{"regionCode":"{code}","boundary":{boundary}}}'
        for code, boundary in regions.select("code", "boundary").drop_nulls().iter_rows()
    ]
    return DatasetContent(name, ["boundaries"], len(rows), {"": f"[{','.join(rows)}]".encode()})

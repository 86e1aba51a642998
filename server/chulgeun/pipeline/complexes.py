"""Derives the complexes from the transactions. A complex is a type, a parcel and a name."""

import hashlib

import polars as pl

from chulgeun.pipeline.distances import find_nearest_stops
from chulgeun.pipeline.renames import COMPLEX_KEY
from chulgeun.sources.parcel_numbers import build_pnu
from chulgeun.sources.region_index import RegionIndex

NAME_HASH_LENGTH = 6


def build_complexes(
    counted_rows: pl.DataFrame, reported_rows: pl.DataFrame, regions: RegionIndex
) -> tuple[pl.DataFrame, pl.DataFrame]:
    """Return the complexes of `counted_rows` in order of id, and their transactions, newest first.

    Build years come from `reported_rows`, which also has superseded rows and monthly rents.
    """
    complexes = (
        counted_rows.select(COMPLEX_KEY)
        .unique()
        .join(_find_build_years(reported_rows), on=COMPLEX_KEY, how="left")
        .with_columns(
            dong_code=pl.col("area_code").str.head(8) + "00",
            ri_name=pl.col("area_code").replace_strict(
                regions.ri_names, default="", return_dtype=pl.String
            ),
            pnu=build_pnu(pl.col("area_code"), pl.col("parcel")),
        )
    )
    complexes = _add_ids(complexes).sort("id")
    transactions = _build_transactions(counted_rows, complexes)
    complexes = complexes.with_columns(name=_get_display_name(regions))
    return complexes.select("id", "name", "type", "dong_code", "pnu", "build_year"), transactions


def add_locations(
    complexes: pl.DataFrame, parcels: pl.DataFrame, stations: pl.DataFrame, bus_stops: pl.DataFrame
) -> pl.DataFrame:
    """Add coordinates and nearest stops, which are null for a complex whose parcel is unknown."""
    nearest_stations = find_nearest_stops(parcels, stations)
    nearest_bus_stops = find_nearest_stops(parcels, bus_stops)
    locations = parcels.with_columns(
        subway_station_id=nearest_stations["id"],
        subway_distance_m=nearest_stations["distance_m"],
        bus_stop_name=nearest_bus_stops["name"],
        bus_stop_distance_m=nearest_bus_stops["distance_m"],
    )
    return complexes.join(locations, on="pnu", how="left", maintain_order="left")


def _find_build_years(rows: pl.DataFrame) -> pl.DataFrame:
    """Return each complex's most frequent build year; of equally frequent ones, the latest."""
    return (
        rows.group_by(*COMPLEX_KEY, "build_year")
        .len()
        .drop_nulls("build_year")
        .sort("len", "build_year")
        .unique(COMPLEX_KEY, keep="last")
        .drop("len")
    )


def _add_ids(complexes: pl.DataFrame) -> pl.DataFrame:
    """Favourites store the id, and the app splits it on "_", so its format must not change."""
    hashes = [hashlib.sha256(name.encode()).hexdigest() for name in complexes["name"]]
    name_hash = pl.lit(pl.Series(hashes))
    prefix = pl.format("{}_{}_{}_{}_", "dong_code", "ri_name", "type", "parcel")
    short_id = prefix + name_hash.str.head(NAME_HASH_LENGTH)
    return complexes.with_columns(
        id=pl.when(short_id.is_unique()).then(short_id).otherwise(prefix + name_hash)
    )


def _get_display_name(regions: RegionIndex) -> pl.Expr:
    """Name an unnamed building by its address, such as 역삼동 157-9."""
    dong_name = pl.col("dong_code").replace_strict(regions.dong_names)
    address = pl.format("{} {} {}", dong_name, "ri_name", "parcel")
    address = address.str.replace("  ", " ").str.strip_chars()
    return pl.when(pl.col("name") == "").then(address).otherwise("name")


def _build_transactions(rows: pl.DataFrame, complexes: pl.DataFrame) -> pl.DataFrame:
    complex_ids = complexes.select(*COMPLEX_KEY, complex_id="id").with_row_index("complex_index")
    fields = [
        *("contract_date", "area_m2", "floor", "price_manwon"),
        *("is_renewal", "deal_type", "cancelled", "is_direct_sale"),
    ]
    return (
        rows.lazy()
        .join(complex_ids.lazy(), on=COMPLEX_KEY)
        .with_columns(is_renewal=pl.col("contract_type") == "renewal")
        # Sorting by every field makes the result independent of the order of the source rows.
        .sort("complex_index", *fields, descending=[False] + [True] * len(fields))
        .select("complex_id", *fields)
        .collect()
    )

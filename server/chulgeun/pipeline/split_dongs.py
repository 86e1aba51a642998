"""Assigns the transactions that were reported in a dong before it was split (화성시 능동)."""

import polars as pl

from chulgeun.sources.parcel_numbers import build_pnu

LOCATION_COLUMNS = ["area_code", "alternative_area_code", "parcel"]
DEFAULT_PNU = build_pnu(pl.col("area_code"), pl.col("parcel"))
ALTERNATIVE_PNU = build_pnu(pl.col("alternative_area_code"), pl.col("parcel"))


def list_candidate_pnus(rows: pl.DataFrame) -> pl.Series:
    """Return every PNU that the transactions can have."""
    locations = rows.select(LOCATION_COLUMNS).unique()
    return locations.select(DEFAULT_PNU.append(ALTERNATIVE_PNU).drop_nulls()).to_series()


def resolve_split_dongs(rows: pl.DataFrame, located_pnus: pl.Series) -> pl.DataFrame:
    """Use `alternative_area_code` where the parcel is known there and not in the default area.

    Transactions that were reported after the split decide first, then the parcel files.
    """
    locations = rows.select(LOCATION_COLUMNS).unique()
    is_split = pl.col("alternative_area_code").is_not_null()
    reported_pnus = locations.filter(~is_split).select(DEFAULT_PNU).to_series()
    resolved_code = pl.coalesce(_choose_area_code(reported_pnus), _choose_area_code(located_pnus))
    resolved_locations = locations.filter(is_split).with_columns(resolved_code=resolved_code)
    return (
        rows.join(resolved_locations, on=LOCATION_COLUMNS, how="left", maintain_order="left")
        .with_columns(area_code=pl.coalesce("resolved_code", "area_code"))
        .drop("resolved_code", "alternative_area_code")
    )


def _choose_area_code(known_pnus: pl.Series) -> pl.Expr:
    return (
        pl.when(DEFAULT_PNU.is_in(known_pnus.implode()))
        .then("area_code")
        .when(ALTERNATIVE_PNU.is_in(known_pnus.implode()))
        .then("alternative_area_code")
    )

"""Finds each complex's number of units in the complex register."""

import polars as pl

from chulgeun.sources.values import remove_whitespace

# An entry approved this long before the build year is the demolished building on that parcel.
DEMOLITION_GAP_YEARS = 10

IS_DEMOLISHED = (pl.col("build_year") - pl.col("approval_year") >= DEMOLITION_GAP_YEARS).fill_null(
    False
)
HAS_SAME_NAME = pl.col("names").list.contains(remove_whitespace(pl.col("name")))


def add_units(complexes: pl.DataFrame, register: pl.DataFrame) -> pl.DataFrame:
    """Add `units`, which is null for a complex without exactly one matching entry."""
    parcel_matches = _match_by_parcel(complexes, register)
    unmatched_complexes = complexes.join(parcel_matches, on="id", how="anti")
    matches = pl.concat([parcel_matches, _match_block_entries(unmatched_complexes, register)])
    return complexes.join(matches, on="id", how="left", maintain_order="left")


def _match_by_parcel(complexes: pl.DataFrame, register: pl.DataFrame) -> pl.DataFrame:
    is_alone = pl.len().over("pnu", "type") == 1
    candidates = complexes.with_columns(is_only_complex=is_alone).join(
        register.with_columns(is_only_entry=is_alone), on=["pnu", "type"]
    )
    is_only_pair = pl.col("is_only_complex") & pl.col("is_only_entry")
    return _select_unique_matches(candidates.filter(is_only_pair | HAS_SAME_NAME))


def _match_block_entries(complexes: pl.DataFrame, register: pl.DataFrame) -> pl.DataFrame:
    """Match apartments that were registered before their land had a parcel number."""
    # A PNU's 11th digit is 1 or 2 for a surveyed parcel, and higher for a development block.
    block_entries = register.filter(
        pl.col("type") == "apartment", pl.col("pnu").str.slice(10, 1) > "2"
    ).with_columns(dong_code=pl.col("pnu").str.head(8) + "00")
    candidates = complexes.join(block_entries, on=["dong_code", "type"])
    return _select_unique_matches(candidates.filter(HAS_SAME_NAME))


def _select_unique_matches(candidates: pl.DataFrame) -> pl.DataFrame:
    return candidates.filter(~IS_DEMOLISHED).filter(pl.col("id").is_unique()).select("id", "units")

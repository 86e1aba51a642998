"""Statistics regions, and the residence counts between them."""

import polars as pl

from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.residence_stats import CODE_COLUMNS, UNDER_20


def derive_stat_regions(residence_rows: pl.DataFrame, regions: RegionIndex) -> dict[str, str]:
    """Map each current district, and each old district in the file, to its statistics region.

    Counts are never apportioned, so the successors of an old district form a group. Old districts
    that share a successor form one group, identified by the lowest old code.
    """
    file_codes = {code for name in CODE_COLUMNS for code in residence_rows[name].unique()}
    old_codes = file_codes - regions.district_names.keys()
    groups: list[set[str]] = []
    for old_code in old_codes:
        members = {old_code, *regions.resolve_district(old_code)}
        merged_group = members.union(*(group for group in groups if group & members))
        groups = [*(group for group in groups if not group & members), merged_group]

    stat_region_codes = {code: code for code in regions.district_names}
    for group in groups:
        districts = group - old_codes
        # A district that only changed its code needs no group.
        stat_region_code = min(districts) if len(districts) == 1 else min(group & old_codes)
        stat_region_codes |= dict.fromkeys(group, stat_region_code)
    return stat_region_codes


def sum_residence_stats(
    residence_rows: pl.DataFrame, stat_region_codes: dict[str, str]
) -> pl.DataFrame:
    """Sum the counts by statistics region, age band and sex, with totals named "all"."""
    rows = residence_rows.with_columns(pl.col(CODE_COLUMNS).replace_strict(stat_region_codes))
    rows = pl.concat([rows, rows.with_columns(age_band=pl.lit("all"))])
    rows = pl.concat([rows, rows.with_columns(sex=pl.lit("all"))])
    keys = [*CODE_COLUMNS, "age_band", "sex"]
    worker_count = pl.col("worker_count")
    return (
        rows.filter(pl.col("age_band") != UNDER_20)
        .group_by(keys)
        .agg(pl.when(worker_count.count() > 0).then(worker_count.sum()))
        .sort(keys)
    )

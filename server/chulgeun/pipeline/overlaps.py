"""Counts each contract once where downloads overlap.

Identical rows can be separate contracts, so rows are never compared. A download replaces all
older rows within its coverage.
"""

import polars as pl

from chulgeun.sources.transactions import Coverage


def remove_superseded_rows(rows: pl.DataFrame, coverages: list[Coverage]) -> pl.DataFrame:
    """`coverages` is ordered from the oldest download to the newest, as `download_index` is."""
    remaining_frames = []
    for (index,), download_rows in rows.group_by("download_index", maintain_order=True):
        conditions = [
            _is_covered(newer_coverage)
            for newer_coverage in coverages[index + 1 :]
            if _has_overlap(coverages[index], newer_coverage)
        ]
        remaining_frames.append(download_rows.filter(~pl.any_horizontal(False, *conditions)))
    return pl.concat(remaining_frames)


def _has_overlap(first: Coverage, second: Coverage) -> bool:
    return (
        (first.building_type, first.is_rent) == (second.building_type, second.is_rent)
        and first.first_date <= second.last_date
        and second.first_date <= first.last_date
        and not first.area_codes.isdisjoint(second.area_codes)
    )


def _is_covered(coverage: Coverage) -> pl.Expr:
    return (
        pl.col("contract_date").is_between(coverage.first_date, coverage.last_date)
        & pl.col("contract_type").is_in(coverage.contract_types)
        & pl.col("area_code").is_in(coverage.area_codes)
    )

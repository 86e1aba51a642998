"""Builds the rows of provinces, districts, groups and dongs, and their workplace density."""

from collections import defaultdict

import polars as pl

from chulgeun.sources.code_changes import DISTRICT_SUCCESSORS
from chulgeun.sources.region_index import RegionIndex, get_district_code, get_sido_code


def build_regions(
    regions: RegionIndex, stat_region_codes: dict[str, str], shapes: pl.DataFrame
) -> pl.DataFrame:
    rows = [
        *((code, "sido", name, None, None) for code, name in regions.sido_names.items()),
        *(
            (code, "sigungu", name, get_sido_code(code), stat_region_codes[code])
            for code, name in regions.district_names.items()
        ),
        *(
            (code, "sigungu-group", name, get_sido_code(code), code)
            for code, name in _name_groups(regions, stat_region_codes).items()
        ),
    ]
    for code, name in regions.dong_names.items():
        district_code = get_district_code(code)
        rows.append((code, "dong", name, district_code, stat_region_codes[district_code]))
    schema = dict.fromkeys(
        ["code", "level", "name_ko", "parent_code", "stat_region_code"], pl.String
    )
    frame = pl.DataFrame(rows, schema=schema, orient="row")
    former_codes = _collect_former_codes(regions)
    former_code_lists = [former_codes.get(code, []) for code in frame["code"]]
    return (
        frame.with_columns(former_codes=pl.Series(former_code_lists, dtype=pl.List(pl.String)))
        .join(shapes, on="code", how="left")
        .sort("code")
    )


def build_workplace_density(region_rows: pl.DataFrame, workplaces: pl.DataFrame) -> pl.DataFrame:
    """Return a row for each district and dong. A region without workplaces has null values."""
    worker_counts = (
        workplaces.unpivot(["district_code", "dong_code"], index="worker_count", value_name="code")
        .drop_nulls()
        .group_by("code")
        .agg(pl.col("worker_count").sum())
    )
    return (
        region_rows.filter(pl.col("level").is_in(["sigungu", "dong"]))
        .join(worker_counts, on="code", how="left", maintain_order="left")
        .select(
            region_code="code",
            worker_count="worker_count",
            per_km2=(pl.col("worker_count") / pl.col("area_km2")).round(2),
        )
    )


def _name_groups(regions: RegionIndex, stat_region_codes: dict[str, str]) -> dict[str, str]:
    """Name a group by its city (화성시), or else by its districts (서해구·검단구)."""
    district_names = defaultdict(list)
    for code, name in regions.district_names.items():
        if stat_region_codes[code] != code:
            district_names[stat_region_codes[code]].append(name)
    return {
        code: "·".join(dict.fromkeys(name.split()[0] for name in names))
        for code, names in district_names.items()
    }


def _collect_former_codes(regions: RegionIndex) -> dict[str, list[str]]:
    successors = regions.area_successors | {
        get_district_code(code): regions.resolve_district(code) for code in DISTRICT_SUCCESSORS
    }
    former_codes = defaultdict(list)
    for old_code, current_codes in sorted(successors.items()):
        for code in current_codes:
            if code != old_code:
                former_codes[code].append(old_code)
    return former_codes

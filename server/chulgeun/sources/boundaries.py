"""국토교통부 법정구역정보: the polygon of each dong."""

from collections import defaultdict
from pathlib import Path

import polars as pl
import shapely

from chulgeun.sources.files import SourceError, SourceFile, extract_archive, list_data_files
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.tables import Table
from chulgeun.sources.validation import SourceReport, parse_rows
from chulgeun.sources.values import ValueType, is_code_outside_capital_area
from chulgeun.sources.vector_files import VECTOR_SUFFIXES, read_feature_codes, read_polygons

CODE_FIELDS = ["EMD_CD", "A1"]


def read_boundaries(
    directory: Path, regions: RegionIndex, report: SourceReport
) -> dict[str, shapely.Geometry]:
    """Return the polygon of each current dong that has one, in order of code."""
    polygons = {}
    file_labels: dict[str, str] = {}
    for file in list_data_files(directory, VECTOR_SUFFIXES):
        with extract_archive(file, VECTOR_SUFFIXES) as members:
            for member in members:
                for code, polygon in _read_file(member, regions, report).items():
                    if code in polygons:
                        raise SourceError(
                            f"Dong {code} ({regions.dong_names[code]}) is in both "
                            f"{file_labels[code]} and {member.label}. Keep only the newest."
                        )
                    polygons[code] = polygon
                    file_labels[code] = member.label
    if not polygons:
        raise SourceError(f"{directory.name}/: no dong is in Seoul, Gyeonggi or Incheon.")
    if names := [name for code, name in regions.dong_names.items() if code not in polygons]:
        report.notes.append(f"Dongs without a polygon: {', '.join(names)}.")
    return dict(sorted(polygons.items()))


def _read_file(
    file: SourceFile, regions: RegionIndex, report: SourceReport
) -> dict[str, shapely.Geometry]:
    table = read_feature_codes(file, CODE_FIELDS)
    # The publisher's archive also has layers of districts (5 digits) and of 리 (10 digits).
    is_other_level = pl.col("code").str.contains("^([0-9]{5}|[0-9]{10})$").fill_null(False)
    is_ignored = is_code_outside_capital_area(pl.col("code")) | is_other_level
    feature_ids = table.rows.filter(~is_ignored)["feature_id"]
    polygons = dict(zip(feature_ids, read_polygons(file, feature_ids), strict=True))

    polygon_ids = [feature_id for feature_id, polygon in polygons.items() if polygon is not None]
    geometry_cell = pl.when(pl.col("feature_id").is_in(polygon_ids)).then(pl.lit("polygon"))
    table = Table(
        file,
        table.rows.with_columns(geometry=geometry_cell),
        table.titles | {"geometry": "geometry"},
    )
    value_types = {
        "code": regions.create_code_type(digit_count=8),
        "geometry": ValueType("a polygon", lambda cell: cell),
    }
    rows = parse_rows(table, value_types, report, is_ignored=is_ignored)

    parts = defaultdict(list)
    for feature_id, code in rows.select("feature_id", "code").iter_rows():
        if dong_code := regions.resolve_dong(code):
            parts[dong_code].append(polygons[feature_id])
    return {dong_code: shapely.union_all(dong_parts) for dong_code, dong_parts in parts.items()}

"""Writes the region codes and the dong boundaries."""

import json
from pathlib import Path

from shapely import MultiPolygon
from shapely.geometry import mapping

from dev.sample_data.csv_files import write_csv
from dev.sample_data.geography import SIDO_NAMES, Dong


def write_region_codes(output_directory: Path, dongs: list[Dong]) -> None:
    names_by_code = {prefix.ljust(10, "0"): name for prefix, name in SIDO_NAMES.items()}
    for dong in dongs:
        names_by_code[dong.district.code] = dong.district.full_name
        names_by_code[dong.code] = dong.full_name
    header = ("법정동코드", "법정동명", "폐지여부")
    rows = [(code, name, "존재") for code, name in sorted(names_by_code.items())]
    write_csv(output_directory / "region_codes.csv", [header, *rows])


def write_boundaries(output_directory: Path, boundaries: dict[Dong, MultiPolygon]) -> None:
    features = [
        {
            "type": "Feature",
            "properties": {"EMD_CD": dong.code[:8], "EMD_NM": dong.name},
            "geometry": mapping(boundary),
        }
        for dong, boundary in boundaries.items()
    ]
    output_directory.mkdir(parents=True, exist_ok=True)
    (output_directory / "dongs.geojson").write_text(
        json.dumps({"type": "FeatureCollection", "features": features}), encoding="utf-8"
    )

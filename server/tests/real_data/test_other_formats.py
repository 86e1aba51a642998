"""Further forms in which the publishers and operators have saved the same sources."""

import csv
from collections import defaultdict

import polars as pl
import pytest
import shapely

from chulgeun.pipeline.overlaps import remove_superseded_rows
from chulgeun.sources.boundaries import read_boundaries
from chulgeun.sources.region_codes import read_region_codes
from chulgeun.sources.tables import read_only_table
from chulgeun.sources.transactions import COLUMNS, read_transactions
from chulgeun.sources.validation import SourceReport


def read_current_rows(directory, regions):
    return remove_superseded_rows(*read_transactions(directory, regions, SourceReport()))


def test_old_codes_resolve_as_in_the_official_crosswalk(other_formats_directory, real_regions):
    path = other_formats_directory / "expected" / "legal_dong_crosswalk_2024_2026.csv"
    steps = defaultdict(list)
    for row in csv.DictReader(path.read_text(encoding="utf-8").splitlines()):
        steps[row["old_code"]].append(row["new_code"])

    def follow_steps(code):
        return set().union(*map(follow_steps, steps[code])) if code in steps else {code}

    successors = {code: set(real_regions.area_successors[code]) for code in steps}
    assert successors == {code: follow_steps(code) for code in steps}


def test_region_code_archive_equals_the_csv_file(other_formats_directory, real_regions):
    regions = read_region_codes(other_formats_directory / "region-codes", SourceReport())
    assert vars(regions) == vars(real_regions)


def test_official_shapefiles_lack_only_seogyo(other_formats_directory, real_regions):
    directory = other_formats_directory / "boundaries-shapefile"
    polygons = read_boundaries(directory, real_regions, SourceReport())
    assert real_regions.dong_names.keys() - polygons.keys() == {"1144012000"}
    assert shapely.is_valid(list(polygons.values())).all()


def test_rent_files_split_by_contract_type_both_count(other_formats_directory, real_regions):
    directory = other_formats_directory / "transactions-split-by-contract-type"
    assert read_current_rows(directory, real_regions).filter(deal_type="jeonse").height == 6656


def test_file_saved_by_excel_has_its_parcels_restored(other_formats_directory, real_regions):
    directory = other_formats_directory / "transactions-saved-by-excel"
    is_mangled = ~pl.col("parcel").str.contains(r"^산?\d+(-\d+)?$")
    rows = read_current_rows(directory, real_regions)
    assert read_only_table(directory, COLUMNS).rows.filter(is_mangled).height == 73
    assert (rows.height, rows.filter(is_mangled).height) == (6156, 0)


@pytest.mark.filterwarnings("ignore:Workbook contains no default style")
def test_every_row_of_the_workbooks_is_read(other_formats_directory, real_regions):
    report = SourceReport()
    rows, coverages = read_transactions(
        other_formats_directory / "transactions-xlsx", real_regions, report
    )
    assert rows.height == report.read_count > 10_000
    assert [(coverage.building_type, coverage.is_rent) for coverage in coverages] == [
        ("apartment", False),
        ("officetel", False),
        ("apartment", True),
        ("officetel", True),
    ]

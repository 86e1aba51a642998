import pytest

from tests.sources.source_files import GANGNAM, GWANAK, RESIDENCE, write_csv


@pytest.fixture
def import_residences(source_directory, import_directory):
    def import_rows(*cell_overrides):
        rows = [RESIDENCE | cells for cells in cell_overrides]
        write_csv(source_directory / "residence-stats/residences.csv", rows)
        return import_directory()

    return import_rows


def get_totals(published):
    rows = published.get_rows("residence-stats", GANGNAM, ageBand="all", sex="all")
    return {row["residenceCode"]: row["workerCount"] for row in rows}


@pytest.mark.parametrize(
    ("upper_bound", "expected_bands"),
    [
        ("20", ["all"]),
        ("25", ["20", "all"]),
        ("30", ["20", "all"]),
        ("35", ["30", "all"]),
        ("60", ["50", "all"]),
        ("65", ["60+", "all"]),
    ],
)
def test_age_is_the_exclusive_upper_bound(import_residences, upper_bound, expected_bands):
    rows = import_residences({"연령대": upper_bound}).get_rows("residence-stats", GANGNAM, sex="F")
    assert [row["ageBand"] for row in rows] == expected_bands


def test_both_sexes_add_up_to_all(import_residences):
    published = import_residences({}, {"성별": "M", "가입자수": "4"})
    rows = published.get_rows("residence-stats", GANGNAM, ageBand="30")
    assert {row["sex"]: row["workerCount"] for row in rows} == {"F": 10, "M": 4, "all": 14}


def test_repeated_keys_are_summed(import_residences):
    assert get_totals(import_residences({}, {})) == {GWANAK: 20}


def test_missing_count_is_null(import_residences):
    assert get_totals(import_residences({"가입자수": ""})) == {GWANAK: None}


def test_residence_outside_the_capital_area_is_left_out(import_residences):
    assert get_totals(import_residences({}, {"거주지주소코드": "26110"})) == {GWANAK: 10}


def test_old_code_is_skipped_when_its_successor_is_in_the_file(import_residences):
    published = import_residences({"거주지주소코드": "41192"}, {"거주지주소코드": "41195"})
    assert get_totals(published) == {"4119200000": 10}
    assert "successors are also in the file: 41195" in published.output


def test_old_code_with_one_successor_counts_for_that_district(import_residences):
    assert get_totals(import_residences({"거주지주소코드": "28140"})) == {"2812500000": 10}


def test_old_codes_that_share_a_successor_are_summed_under_the_lowest(import_residences):
    published = import_residences({"거주지주소코드": "28140"}, {"거주지주소코드": "28110"})
    assert get_totals(published) == {"2811000000": 20}


@pytest.mark.parametrize(("code", "name"), [("41590", "화성시"), ("28110", "제물포구·영종구")])
def test_group_is_named_by_its_city_or_its_districts(import_residences, code, name):
    group = import_residences({"직장주소코드": code}).get_row("regions", level="sigungu-group")
    assert (group["code"], group["nameKo"]) == (f"{code}00000", name)


@pytest.mark.parametrize("name", ["화성시 동탄구", "여울동"])
def test_region_in_a_group_has_the_group_as_its_statistics_region(import_residences, name):
    region = import_residences({"직장주소코드": "41590"}).get_row("regions", nameKo=name)
    assert region["statRegionCode"] == "4159000000"


def test_file_with_current_codes_gives_no_group(import_residences):
    published = import_residences({"직장주소코드": "41597"})
    assert published.get_rows("regions", level="sigungu-group") == []

import pytest

from chulgeun.sources.region_codes import read_region_codes
from chulgeun.sources.validation import SourceReport
from tests.sources.source_files import REGIONS, write_csv


def read_active_codes(directory, addresses):
    rows = [
        {"법정동코드": code, "법정동명": address, "폐지여부": "존재"}
        for code, address in addresses.items()
    ]
    write_csv(directory / "codes.csv", rows)
    return read_region_codes(directory, SourceReport())


@pytest.mark.parametrize("address", ["경기도 수원시장안구 파장동", "경기도 수원시 장안구 파장동 "])
def test_district_name_is_normalised(tmp_path, address):
    regions = read_active_codes(tmp_path, {"4111112900": address})
    assert regions.district_names == {"4111100000": "수원시 장안구"}


@pytest.mark.parametrize(
    "other_row", [{"4111000000": "경기도 수원시"}, {"2611010100": "부산광역시 중구 영주동"}]
)
def test_district_needs_an_active_dong_in_the_capital_area(tmp_path, other_row):
    regions = read_active_codes(tmp_path, {"4111112900": "경기도 수원시 장안구 파장동"} | other_row)
    assert list(regions.district_names) == ["4111100000"]


@pytest.mark.parametrize(
    ("old_code", "expected_codes"),
    [
        pytest.param("2811014700", ["2815510300"], id="renumbered dong"),
        pytest.param("4119510800", ["4119210800"], id="district reorganised twice"),
        pytest.param("4159012900", ["4159711500"], id="dong recoded, then renamed"),
        pytest.param("4159035028", ["4159133032"], id="ri renamed, then recoded"),
        pytest.param("4159011800", ["4159710100", "4159510300"], id="split dong"),
    ],
)
def test_old_code_resolves_to_current_codes(old_code, expected_codes):
    assert REGIONS.area_successors[old_code] == expected_codes


def test_ri_belongs_to_its_dong():
    assert REGIONS.resolve_dong("4159133032") == "4159133000"


@pytest.mark.parametrize(
    ("address", "expected_codes"),
    [
        ("인천광역시", {"2812510100", "2815510300"}),
        ("인천광역시 중구", {"2815510300"}),
        ("경기도 화성시 서신면", {"4159133000", "4159133032"}),
    ],
)
def test_areas_within_a_current_or_former_region(address, expected_codes):
    assert REGIONS.find_areas_within(address) == expected_codes

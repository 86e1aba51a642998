from datetime import date

import pytest

from chulgeun.sources.files import SourceError
from chulgeun.sources.transactions import read_transactions
from chulgeun.sources.validation import SourceReport
from tests.sources.source_files import (
    LEASE,
    REGIONS,
    SALE,
    YEOKSAM,
    remove_columns,
    write_csv,
    write_download,
    write_workbook,
)

INVALID_SALE = SALE | {"거래금액(만원)": "9억"}
BUSAN_SALE = SALE | {"시군구": "부산광역시 중구 영주동"}


def read_rows(directory, report=None):
    rows, _ = read_transactions(directory, REGIONS, report or SourceReport())
    return rows.to_dicts()


def parse_download(directory, rows, conditions=None, report=None):
    write_download(directory / "download.csv", rows, conditions)
    return read_rows(directory, report)


@pytest.mark.parametrize(
    ("source_row", "field", "expected"),
    [
        (SALE, "area_code", YEOKSAM),
        (SALE, "contract_date", date(2025, 6, 15)),
        (SALE, "area_m2", 84.97),
        (SALE, "price_manwon", 90_000),
        (SALE, "deal_type", "purchase"),
        (SALE, "cancelled", False),
        (SALE | {"해제사유발생일": "20250701"}, "cancelled", True),
        (SALE | {"해제사유발생일": "25.07.01"}, "cancelled", True),
        (SALE | {"거래유형": "직거래"}, "is_direct_sale", True),
        (SALE | {"층": "-1"}, "floor", -1),
        (SALE | {"층": "-"}, "floor", None),
        (SALE | {"건축년도": "0"}, "build_year", None),
        (SALE | {"건축년도": "2005.0"}, "build_year", 2005),
        (SALE | {"단지명": "가온\n1차"}, "name", "가온 1차"),
        (SALE | {"단지명": "가온더?"}, "name", "가온더샾"),
        (SALE | {"시군구": "경기도 화성시 서신면 사곳리"}, "area_code", "4159133032"),
        (SALE | {"시군구": "경기도 부천원미구 중동"}, "area_code", "4119210800"),
        (LEASE, "deal_type", "jeonse"),
        (LEASE | {"전월세구분": "월세", "보증금(만원)": "0"}, "deal_type", "monthly-rent"),
        (LEASE | {"계약구분": "갱신"}, "contract_type", "renewal"),
        (LEASE | {"계약구분": "-"}, "contract_type", "unknown"),
    ],
)
def test_field_is_parsed(tmp_path, source_row, field, expected):
    (row,) = parse_download(tmp_path, [source_row])
    assert row[field] == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("608-1", "608-1"),
        ("0100-0000", "100"),
        ("산 69-1", "산69-1"),
        ("가-238", "가-238"),
        ("BL-3-1", "BL-3-1"),
        ("BL_7", "BL-7"),
        ("BL-", ""),
        ("", ""),
    ],
)
def test_parcel_number_is_normalised(tmp_path, cell, expected):
    (row,) = parse_download(tmp_path, [SALE | {"번지": cell}])
    assert row["parcel"] == expected


@pytest.mark.parametrize("cell", ["01월 28일", "28-Jan", "Jan-28", "2025-01-28"])
def test_parcel_number_that_excel_saved_as_a_date_is_restored(tmp_path, cell):
    (row,) = parse_download(tmp_path, [SALE | {"번지": cell, "본번": "28", "부번": "1"}])
    assert row["parcel"] == "28-1"


@pytest.mark.parametrize("name", ["(157-9)", "157-9", "-157", "-"])
def test_building_without_a_name_is_recognised(tmp_path, name):
    (row,) = parse_download(tmp_path, [SALE | {"단지명": name}])
    assert row["name"] == ""


def test_workbook_gives_the_same_rows_as_csv(tmp_path):
    preamble = [["계약일자 : 2025-01-01 ~ 2025-12-31", None, "실거래 구분 : 아파트(매매)"]]
    write_workbook(tmp_path / "xlsx/download.xlsx", [SALE], preamble)
    assert read_rows(tmp_path / "xlsx") == parse_download(tmp_path / "csv", [SALE])


def test_download_before_2024_needs_fewer_columns(tmp_path):
    old_sale = remove_columns(SALE, "해제사유발생일", "거래유형") | {"계약년월": "202006"}
    (row,) = parse_download(tmp_path, [old_sale])
    assert (row["cancelled"], row["is_direct_sale"]) == (False, False)


@pytest.mark.parametrize(
    ("row", "title"), [(SALE, "해제사유발생일"), (SALE, "계약일"), (LEASE, "전월세구분")]
)
def test_missing_column_is_refused(tmp_path, row, title):
    with pytest.raises(SourceError, match=f"missing column {title}"):
        parse_download(tmp_path, [remove_columns(row, title)])


def test_building_type_comes_from_the_preamble(tmp_path):
    (row,) = parse_download(tmp_path, [SALE], {"실거래구분": "연립다세대(매매)"})
    assert row["type"] == "villa"


def test_building_type_comes_from_the_sheet_name(tmp_path):
    write_workbook(tmp_path / "download.xlsx", [SALE], sheet_name="오피스텔(매매) 실거래가")
    assert read_rows(tmp_path)[0]["type"] == "officetel"


@pytest.mark.parametrize(
    ("row", "expected_type"),
    [
        (SALE | {"동": "101"}, "apartment"),
        (SALE | {"매수": "개인"}, "officetel"),
        (remove_columns(SALE, "단지명") | {"건물명": "가온"}, "villa"),
        (LEASE | {"주택유형": "아파트"}, "apartment"),
        (LEASE, "officetel"),
    ],
)
def test_building_type_comes_from_the_columns(tmp_path, row, expected_type):
    write_csv(tmp_path / "download.csv", [row])
    assert read_rows(tmp_path)[0]["type"] == expected_type


def test_ambiguous_building_type_is_refused(tmp_path):
    write_csv(tmp_path / "download.csv", [SALE])
    with pytest.raises(SourceError, match="the building type is ambiguous"):
        read_rows(tmp_path)


@pytest.mark.parametrize(
    ("conditions", "message"),
    [
        ({"면적": "60㎡이하"}, "filtered by '면적 : 60㎡이하'"),
        ({"금액선택": "10000 ~ 50000"}, "filtered by '금액선택"),
        ({"단지명": "가온"}, "filtered by '단지명 : 가온'"),
        ({"실거래구분": "분양입주권(매매)"}, "분양입주권.* is unsupported"),
        ({"계약일자": "올해"}, "found '계약일자 : 올해'"),
        ({"시도": "서울특별시", "시군구": "한빛구"}, "'서울특별시 한빛구' is not in region-codes"),
    ],
)
def test_unusable_preamble_is_refused(tmp_path, conditions, message):
    with pytest.raises(SourceError, match=message):
        parse_download(tmp_path, [SALE], conditions)


@pytest.mark.parametrize(
    ("title", "cell"),
    [
        ("시군구", "서울특별시 관악구 역삼동"),
        ("시군구", "합계"),
        ("거래금액(만원)", "0"),
        ("거래금액(만원)", "90.000"),
        ("전용면적(㎡)", "84,97"),
        ("전용면적(㎡)", "NaN"),
        ("계약년월", "202513"),
        ("계약일", "31"),
        ("층", "옥탑"),
    ],
)
def test_invalid_cell_is_reported_with_file_row_column_and_value(tmp_path, title, cell):
    report = SourceReport()
    parse_download(tmp_path, [SALE | {title: cell}] + [SALE] * 99, report=report)
    (rejection,) = report.rejections
    assert f"download.csv, row 8, column {title}: found '{cell}', expected" in rejection


def test_contract_outside_the_period_of_the_preamble_is_rejected(tmp_path):
    with pytest.raises(SourceError, match="from 2020-01-01 to 2025-12-31"):
        parse_download(tmp_path, [SALE | {"계약년월": "205206"}])


def test_row_with_more_cells_than_the_header_is_rejected(tmp_path):
    with pytest.raises(SourceError, match="no more cells than the header"):
        parse_download(tmp_path, [SALE, SALE | {"extra": "000"}])


def test_one_percent_of_rejected_rows_is_skipped(tmp_path):
    assert len(parse_download(tmp_path, [INVALID_SALE] + [SALE] * 99)) == 99


def test_more_than_one_percent_of_rejected_capital_area_rows_is_refused(tmp_path):
    with pytest.raises(SourceError, match="1 of 99 capital-area rows are rejected"):
        parse_download(tmp_path, [INVALID_SALE] + [SALE] * 98 + [BUSAN_SALE] * 100)


def test_download_of_another_province_is_ignored(tmp_path):
    write_download(tmp_path / "busan.csv", [BUSAN_SALE], {"시도": "부산광역시"})
    assert len(parse_download(tmp_path, [SALE])) == 1

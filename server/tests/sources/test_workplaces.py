import pytest

from chulgeun.sources.files import SourceError
from chulgeun.sources.validation import SourceReport
from chulgeun.sources.workplaces import read_workplaces
from tests.sources.source_files import GANGNAM, REGIONS, WORKPLACE, YEOKSAM, write_csv


def parse_workplaces(directory, rows):
    write_csv(directory / "workplaces.csv", rows)
    workplaces, ref_month = read_workplaces(directory, REGIONS, SourceReport())
    return workplaces.rows(), ref_month


@pytest.mark.parametrize(
    "cells",
    [
        pytest.param({"사업장가입상태코드 1 등록 2 탈퇴": "2"}, id="withdrawn"),
        pytest.param({"고객법정동주소코드": "2611010100"}, id="outside the capital area"),
    ],
)
def test_workplace_is_not_counted(tmp_path, cells):
    rows, _ = parse_workplaces(tmp_path, [WORKPLACE, WORKPLACE | cells])
    assert rows == [(GANGNAM, YEOKSAM, 100)]


@pytest.mark.parametrize(
    ("code", "district_code", "dong_code"),
    [
        pytest.param("1168099900", GANGNAM, None, id="unknown dong"),
        pytest.param("4159035028", "4159100000", "4159133000", id="old code of a ri"),
        pytest.param("4159011800", "4159700000", "4159710100", id="split dong"),
    ],
)
def test_code_resolves_to_a_district_and_a_dong(tmp_path, code, district_code, dong_code):
    rows, _ = parse_workplaces(tmp_path, [WORKPLACE | {"고객법정동주소코드": code}])
    assert rows == [(district_code, dong_code, 100)]


def test_unknown_dong_of_a_split_district_is_rejected(tmp_path):
    with pytest.raises(SourceError, match="found '4159099900'"):
        parse_workplaces(tmp_path, [WORKPLACE | {"고객법정동주소코드": "4159099900"}])


@pytest.mark.parametrize("cell", ["2025-04", "202504", "2025-04-01", "Apr-25"])
def test_month_is_read_as_published_or_as_excel_saves_it(tmp_path, cell):
    _, ref_month = parse_workplaces(tmp_path, [WORKPLACE | {"자료생성년월": cell}])
    assert ref_month == "2025-04"


def test_file_with_two_months_is_refused(tmp_path):
    with pytest.raises(SourceError, match="expected one month, found 2025-04, 2025-05"):
        parse_workplaces(tmp_path, [WORKPLACE, WORKPLACE | {"자료생성년월": "2025-05"}])


def test_file_without_capital_area_rows_is_refused(tmp_path):
    with pytest.raises(SourceError, match="no row is in Seoul, Gyeonggi or Incheon"):
        parse_workplaces(tmp_path, [WORKPLACE | {"고객법정동주소코드": "2611010100"}])

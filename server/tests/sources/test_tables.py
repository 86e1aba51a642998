import unicodedata
from datetime import date

import openpyxl
import pytest

from chulgeun.sources.files import SourceError
from chulgeun.sources.headers import Column
from chulgeun.sources.tables import read_only_table
from tests.sources.source_files import move_into_archive, truncate_file, write_workbook

COLUMNS = [Column("name", ["사업장명"]), Column("count", ["가입자수"])]
CLEAN_TEXT = "사업장명,가입자수\n더샾 상사,12\n한빛 식품,7\n"
CLEAN_ROWS = [("더샾 상사", "12"), ("한빛 식품", "7")]
WORKBOOK_ROWS = [{"사업장명": name, "가입자수": float(count)} for name, count in CLEAN_ROWS]

LAYOUTS = {
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "crlf": CLEAN_TEXT.replace("\n", "\r\n"),
    "cr": CLEAN_TEXT.replace("\n", "\r"),
    "no final newline": CLEAN_TEXT.rstrip(),
    "blank rows": "\n" + CLEAN_TEXT.replace("\n", "\n\n,\n"),
    "title rows": "사업장 목록\n작성,2025년,4월,기준,자료\n" + CLEAN_TEXT,
    "padded cells": CLEAN_TEXT.replace(",", " , "),
    "annotated header": CLEAN_TEXT.replace("가입자수", "JNNGP_CNT 가입자 수(고지인원)"),
    "reordered columns": "상실가입자수,가입자수,사업장명\n1,12,더샾 상사\n2,7,한빛 식품\n",
    "decomposed hangul": unicodedata.normalize("NFD", CLEAN_TEXT),
}


def write_text(directory, text, encoding="utf-8", name="data.csv"):
    (directory / name).write_bytes(text.encode(encoding))


def read_rows(directory):
    return read_only_table(directory, COLUMNS).rows.select("name", "count").rows()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp949", "utf-16"])
def test_encoding_does_not_change_the_rows(tmp_path, encoding):
    write_text(tmp_path, CLEAN_TEXT, encoding)
    assert read_rows(tmp_path) == CLEAN_ROWS


@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_does_not_change_the_rows(tmp_path, layout):
    write_text(tmp_path, LAYOUTS[layout])
    assert read_rows(tmp_path) == CLEAN_ROWS


def test_workbook_gives_the_same_rows(tmp_path):
    write_workbook(tmp_path / "data.xlsx", WORKBOOK_ROWS, preamble=[["사업장 목록"], []])
    assert read_rows(tmp_path) == CLEAN_ROWS


def test_date_cell_of_a_workbook_is_iso_text(tmp_path):
    write_workbook(tmp_path / "data.xlsx", [{"사업장명": date(2025, 1, 28), "가입자수": 1}])
    assert read_rows(tmp_path) == [("2025-01-28", "1")]


def test_archive_gives_the_same_rows(tmp_path):
    write_text(tmp_path, LAYOUTS["tabs"], "cp949", name="전체자료.txt")
    move_into_archive(tmp_path)
    assert read_rows(tmp_path) == CLEAN_ROWS


@pytest.mark.parametrize("name", [".DS_Store", "._data.csv", "~$data.xlsx", "Thumbs.db", "a.pdf"])
def test_file_without_data_is_ignored(tmp_path, name):
    write_text(tmp_path, CLEAN_TEXT)
    write_text(tmp_path, "\0", name=name)
    assert read_rows(tmp_path) == CLEAN_ROWS


@pytest.mark.parametrize("cell", ["", "-", " ", '""'])
def test_missing_value_is_null(tmp_path, cell):
    write_text(tmp_path, f"사업장명,가입자수\n한빛,{cell}\n")
    assert read_rows(tmp_path) == [("한빛", None)]


def test_row_numbers_count_title_rows_and_blank_rows(tmp_path):
    write_text(tmp_path, "목록\n\n사업장명,가입자수\n가온,1\n\n한빛,2\n")
    assert read_only_table(tmp_path, COLUMNS).rows["row_number"].to_list() == [4, 6]


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "data.csv: the file is empty"),
        ("사업장명,가입자수\n", "data.csv: the file is empty below its header"),
        ("사업장명,상실가입자수\n가온,1\n", "row 1: missing column 가입자수"),
        ("사업장명,가입자수,가입자수\n가온,1,2\n", "columns 2 .* and 3 .* are ambiguous"),
        (CLEAN_TEXT + "누리", "row 4: the file is truncated"),
        (CLEAN_TEXT + '누리,"1', "row 4: the file is truncated"),
        (CLEAN_TEXT + '"누리,1\n가온,2\n', "row 4: unbalanced quotation mark"),
    ],
)
def test_unusable_text_is_refused_with_its_cause(tmp_path, text, message):
    write_text(tmp_path, text)
    with pytest.raises(SourceError, match=message):
        read_rows(tmp_path)


def test_binary_file_is_refused(tmp_path):
    (tmp_path / "data.csv").write_bytes(bytes(range(255, 0, -1)))
    with pytest.raises(SourceError, match="is not UTF-8, CP949 or UTF-16 text"):
        read_rows(tmp_path)


def test_truncated_workbook_is_refused(tmp_path):
    write_workbook(tmp_path / "data.xlsx", WORKBOOK_ROWS)
    truncate_file(tmp_path / "data.xlsx", 100)
    with pytest.raises(SourceError, match="the file is truncated"):
        read_rows(tmp_path)


def test_truncated_archive_is_refused(tmp_path):
    write_text(tmp_path, CLEAN_TEXT)
    move_into_archive(tmp_path)
    truncate_file(tmp_path / "download.zip", 30)
    with pytest.raises(SourceError, match="the zip archive is truncated"):
        read_rows(tmp_path)


def test_workbook_with_two_data_sheets_is_refused(tmp_path):
    write_workbook(tmp_path / "data.xlsx", WORKBOOK_ROWS)
    workbook = openpyxl.load_workbook(tmp_path / "data.xlsx")
    workbook.copy_worksheet(workbook.active)
    workbook.save(tmp_path / "data.xlsx")
    with pytest.raises(SourceError, match="Keep one data sheet"):
        read_rows(tmp_path)


def test_second_file_is_refused_by_its_composed_name(tmp_path):
    write_text(tmp_path, CLEAN_TEXT)
    write_text(tmp_path, CLEAN_TEXT, name=unicodedata.normalize("NFD", "사본.csv"))
    with pytest.raises(SourceError, match=r"found 2: .*data.csv, .*사본.csv"):
        read_rows(tmp_path)


def test_unsupported_file_type_is_refused(tmp_path):
    write_text(tmp_path, CLEAN_TEXT, name="data.xls")
    with pytest.raises(SourceError, match="unsupported file type"):
        read_rows(tmp_path)


def test_empty_directory_is_refused(tmp_path):
    with pytest.raises(SourceError, match="has no data file"):
        read_rows(tmp_path)

"""Reads a delimited text file or an Excel workbook into a table of strings."""

import csv
import io
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

import charset_normalizer
import polars as pl

from chulgeun.sources.files import (
    SourceError,
    SourceFile,
    extract_archive,
    get_only_file,
    list_data_files,
)
from chulgeun.sources.headers import (
    Column,
    Header,
    find_header,
    find_missing_columns,
    get_column_indexes,
)
from chulgeun.sources.workbooks import read_sheets

TABLE_SUFFIXES = {".csv", ".tsv", ".txt", ".xlsx"}
ENCODINGS = ["utf_8", "cp949", "utf_16"]
DELIMITERS = ",;\t"
MISSING_VALUES = ["", "-", "--"]
HEADER_SEARCH_ROW_COUNT = 50
HEADER_SEARCH_LENGTH = 50_000
# Holds the cell after the header's last. A value there means that the row's cells have shifted.
OVERFLOW_COLUMN = "overflow"


@dataclass(frozen=True)
class Table:
    file: SourceFile
    # `row_number`, as a spreadsheet shows it, and one string column for each requested column.
    rows: pl.DataFrame
    # The header cell of each requested column that the file has.
    titles: dict[str, str]
    header_cells: list[str] = field(default_factory=list)
    preamble_cells: list[str] = field(default_factory=list)
    sheet_name: str = ""


def read_only_table(directory: Path, columns: Sequence[Column]) -> Table:
    """Read the table of a source that consists of exactly one file."""
    return read_table(get_only_file(list_data_files(directory, TABLE_SUFFIXES)), columns)


def read_table(file: SourceFile, columns: Sequence[Column]) -> Table:
    """Read `columns` from `file`. Cells are trimmed, and a missing value is null."""
    with extract_archive(file, TABLE_SUFFIXES) as members:
        member = get_only_file(members)
        if member.suffix == ".xlsx":
            return _read_workbook(member, columns)
        return _read_delimited_text(member, columns)


def _read_delimited_text(file: SourceFile, columns: Sequence[Column]) -> Table:
    text = _decode_text(file)
    first_rows = {delimiter: _split_first_rows(text, delimiter) for delimiter in DELIMITERS}
    headers = {delimiter: find_header(rows, columns) for delimiter, rows in first_rows.items()}
    delimiter = max(headers, key=lambda delimiter: len(headers[delimiter].matches))
    header = headers[delimiter]
    cell_count = len(header.cells)
    indexes = get_column_indexes(file, header, columns) | {OVERFLOW_COLUMN: cell_count}
    _check_last_row(file, text, delimiter, cell_count)

    # The added first line sets the number of columns, whatever the width of the preamble.
    index_line = delimiter.join(str(index) for index in range(cell_count + 1))
    try:
        cells = pl.read_csv(
            f"{index_line}\n{text}".encode(),
            separator=delimiter,
            columns=[str(index) for index in indexes.values()],
            infer_schema=False,
            truncate_ragged_lines=True,
        )
    except pl.exceptions.ComputeError as error:
        raise SourceError(_describe_quoting_error(file, text)) from error
    rows = cells.slice(header.row_index + 1).rename(
        {str(index): name for name, index in indexes.items()}
    )
    return _create_table(file, columns, header, first_rows[delimiter], rows)


def _decode_text(file: SourceFile) -> str:
    match = charset_normalizer.from_bytes(file.path.read_bytes(), cp_isolation=ENCODINGS).best()
    if match is None:
        raise SourceError(
            f"{file.label}: the file is truncated, or is not UTF-8, CP949 or UTF-16 text."
        )
    text = str(match)
    # Excel's "CSV (Macintosh)" format ends its lines with CR alone.
    return text if "\n" in text else text.replace("\r", "\n")


def _split_first_rows(text: str, delimiter: str) -> list[list[str]]:
    reader = csv.reader(io.StringIO(text[:HEADER_SEARCH_LENGTH]), delimiter=delimiter)
    return list(islice(reader, HEADER_SEARCH_ROW_COUNT))


def _check_last_row(file: SourceFile, text: str, delimiter: str, cell_count: int) -> None:
    unterminated_line = text[text.rfind("\n") + 1 :]
    if not unterminated_line.strip():
        return
    cells = _split_first_rows(unterminated_line, delimiter)[0]
    if len(cells) < cell_count or unterminated_line.count('"') % 2 == 1:
        row_number = text.count("\n") + 1
        raise SourceError(
            f"{file.label}, row {row_number}: the file is truncated after "
            f"{unterminated_line[-40:]!r}. Download it again."
        )


def _describe_quoting_error(file: SourceFile, text: str) -> str:
    for row_number, line in enumerate(text.split("\n"), start=1):
        if line.count('"') % 2 == 1:
            return f"{file.label}, row {row_number}: unbalanced quotation mark in {line[:200]!r}."
    return f"{file.label}: invalid CSV. A quotation mark inside a cell must be doubled."


def _read_workbook(file: SourceFile, columns: Sequence[Column]) -> Table:
    sheets = read_sheets(file)
    headers = {
        name: find_header(rows[:HEADER_SEARCH_ROW_COUNT], columns) for name, rows in sheets.items()
    }
    data_sheet_names = [name for name in sheets if not find_missing_columns(headers[name], columns)]
    if len(data_sheet_names) > 1:
        raise SourceError(
            f"{file.label}: sheets {', '.join(data_sheet_names)} all have the expected columns. "
            "Keep one data sheet in a file."
        )
    sheet_name = max(data_sheet_names or sheets, key=lambda name: len(headers[name].matches))
    header = headers[sheet_name]
    data_rows = sheets[sheet_name][header.row_index + 1 :]
    rows = pl.DataFrame(
        [
            pl.Series(
                name, [row[index] if index < len(row) else "" for row in data_rows], pl.String
            )
            for name, index in get_column_indexes(file, header, columns).items()
        ]
    )
    return _create_table(file, columns, header, sheets[sheet_name], rows, sheet_name)


def _create_table(
    file: SourceFile,
    columns: Sequence[Column],
    header: Header,
    first_rows: list[list[str]],
    rows: pl.DataFrame,
    sheet_name: str = "",
) -> Table:
    absent_names = [column.name for column in columns if column.name not in header.matches]
    rows = (
        rows.lazy()
        .select(pl.all().str.strip_chars().str.normalize("NFC"))
        .select(pl.when(~pl.all().is_in(MISSING_VALUES)).then(pl.all()))
        .with_row_index("row_number", offset=header.row_index + 2)
        .filter(pl.any_horizontal(pl.exclude("row_number").is_not_null()))
        .with_columns(pl.lit(None, pl.String).alias(name) for name in absent_names)
        .collect()
    )
    if rows.is_empty():
        raise SourceError(f"{file.label}: the file is empty below its header.")
    return Table(
        file=file,
        rows=rows,
        titles={name: header.cells[index].strip() for name, (index,) in header.matches.items()},
        header_cells=header.cells,
        preamble_cells=[cell for row in first_rows[: header.row_index] for cell in row if cell],
        sheet_name=sheet_name,
    )

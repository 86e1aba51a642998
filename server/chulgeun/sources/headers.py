"""Finds a table's header row and its columns by their cells."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from chulgeun.sources.files import SourceError, SourceFile

HANGUL_WORD = re.compile("[가-힣]+")


@dataclass(frozen=True)
class Column:
    name: str
    # The header cells under which the publisher has written this column.
    titles: Sequence[str]
    is_required: bool = True


@dataclass(frozen=True)
class Header:
    row_index: int
    cells: list[str]
    # The indexes of the matching cells, for each column that has any.
    matches: dict[str, list[int]]


def normalise_title(title: str) -> str:
    return "".join(unicodedata.normalize("NFKC", title).lower().split())


def find_header(rows: Sequence[list[str]], columns: Sequence[Column]) -> Header:
    """Return the first of the rows that match the most columns."""
    best_header = Header(0, [], {})
    for row_index, cells in enumerate(rows):
        titles = [normalise_title(cell) for cell in cells]
        matches = {
            column.name: indexes for column in columns if (indexes := _match_column(column, titles))
        }
        if len(matches) > len(best_header.matches):
            best_header = Header(row_index, cells, matches)
        if not find_missing_columns(best_header, columns):
            break
    return best_header


def find_missing_columns(header: Header, columns: Sequence[Column]) -> list[Column]:
    return [
        column for column in columns if column.is_required and column.name not in header.matches
    ]


def get_column_indexes(
    file: SourceFile, header: Header, columns: Sequence[Column]
) -> dict[str, int]:
    """Return each column's cell index. Raise SourceError if a column is missing or repeated."""
    if missing_columns := find_missing_columns(header, columns):
        titles = ", ".join(" or ".join(column.titles) for column in missing_columns)
        location = f", row {header.row_index + 1}" if header.matches else ""
        raise SourceError(f"{file.label}{location}: missing column {titles}.")
    for indexes in header.matches.values():
        if len(indexes) > 1:
            cells = " and ".join(f"{index + 1} ({header.cells[index]!r})" for index in indexes)
            raise SourceError(
                f"{file.label}, row {header.row_index + 1}: columns {cells} are ambiguous. "
                "Keep one of them."
            )
    return {name: indexes[0] for name, indexes in header.matches.items()}


def _match_column(column: Column, titles: list[str]) -> list[int]:
    expected_titles = [normalise_title(title) for title in column.titles]
    exact_indexes = [index for index, title in enumerate(titles) if title in expected_titles]
    # Older editions add an English name or a note: "JNNGP_CNT 가입자수", "가입자수(고지인원)".
    return exact_indexes or [
        index
        for index, title in enumerate(titles)
        if (first_word := HANGUL_WORD.search(title)) and first_word[0] in expected_titles
    ]

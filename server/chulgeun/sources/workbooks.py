"""Reads the cells of an Excel workbook as text."""

import warnings
import zipfile
import zlib
from contextlib import closing
from datetime import datetime
from xml.etree.ElementTree import ParseError

import openpyxl

from chulgeun.sources.files import SourceError, SourceFile

# Every transaction download causes this warning, which does not affect its values.
warnings.filterwarnings("ignore", "Workbook contains no default style", UserWarning)


def read_sheets(file: SourceFile) -> dict[str, list[list[str]]]:
    """Return the rows of each sheet by its name."""
    sheets = {}
    try:
        with closing(openpyxl.load_workbook(file.path, read_only=True, data_only=True)) as workbook:
            for sheet in workbook.worksheets:
                # Transaction downloads declare the dimension A1, which would hide all other cells.
                sheet.reset_dimensions()
                sheets[sheet.title] = [[_format_cell(cell) for cell in row] for row in sheet.values]
    except (zipfile.BadZipFile, zlib.error, KeyError, ParseError) as error:
        raise SourceError(
            f"{file.label}: the file is truncated, or is not an XLSX workbook ({error})."
        ) from error
    return sheets


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float):
        return str(value).removesuffix(".0")
    return str(value)

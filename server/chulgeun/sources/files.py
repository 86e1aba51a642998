"""Finds the data files in a source's directory and in zip archives."""

import re
import unicodedata
import zipfile
import zlib
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from chulgeun.core.errors import ChulgeunError

# Written by macOS, Windows and Excel.
IGNORED_PREFIXES = (".", "~$", "__MACOSX", "Thumbs.db", "desktop.ini")
DOCUMENT_SUFFIXES = {".md", ".pdf", ".hwp", ".hwpx"}
SIDECAR_SUFFIXES = {
    *(".dbf", ".shx", ".prj", ".cpg", ".cst", ".fix"),
    *(".qix", ".qmd", ".sbn", ".sbx", ".xml"),
}


class SourceError(ChulgeunError):
    """A source file is missing, unreadable or invalid."""


@dataclass(frozen=True)
class SourceFile:
    path: Path
    # The path as messages show it: relative to the source directory, with composed Hangul.
    label: str

    @property
    def name(self) -> str:
        return self.label.rpartition("/")[2]

    @property
    def suffix(self) -> str:
        return self.path.suffix.lower()


def list_data_files(directory: Path, suffixes: Collection[str]) -> list[SourceFile]:
    """Return the data files below `directory`, sorted by label.

    A file of an unknown type is an error, because skipping it could lose data unnoticed.
    """
    files = [
        file
        for file in _walk_directory(directory, directory.name)
        if file.suffix not in DOCUMENT_SUFFIXES | SIDECAR_SUFFIXES
    ]
    expected = f"Expected one of: {', '.join(sorted(suffixes))}, .zip."
    if not files:
        raise SourceError(f"{directory.name}/ has no data file. {expected}")
    for file in files:
        if file.suffix not in {*suffixes, ".zip"}:
            raise SourceError(f"{file.label}: unsupported file type. {expected}")
        if file.path.stat().st_size == 0:
            raise SourceError(f"{file.label}: the file is empty. Download it again.")
    return files


def get_only_file(files: list[SourceFile]) -> SourceFile:
    if len(files) > 1:
        labels = ", ".join(file.label for file in files)
        raise SourceError(
            f"Expected one data file, found {len(files)}: {labels}. Keep only the newest."
        )
    return files[0]


@contextmanager
def extract_archive(file: SourceFile, suffixes: Collection[str]) -> Iterator[list[SourceFile]]:
    """Yield the members of a zip archive that have one of `suffixes`, or any other file itself."""
    if file.suffix != ".zip":
        yield [file]
        return
    with TemporaryDirectory() as output_directory:
        try:
            with zipfile.ZipFile(file.path) as archive:
                archive.extractall(output_directory)
        except (zipfile.BadZipFile, zlib.error, RuntimeError) as error:
            raise SourceError(
                f"{file.label}: the zip archive is truncated or unreadable ({error})."
            ) from error
        members = _walk_directory(Path(output_directory), file.label)
        data_files = [member for member in members if member.suffix in suffixes]
        if not data_files:
            raise SourceError(
                f"{file.label}: the archive has no data file. "
                f"Expected one of: {', '.join(sorted(suffixes))}."
            )
        yield data_files


def find_edition_month(directory: Path) -> str | None:
    """Return the latest YYYY-MM in the file names, such as 2026-09 for `codes_20260929.csv`."""
    months = [
        f"{year}-{month}"
        for file in _walk_directory(directory, directory.name)
        for year, month in re.findall(r"(?<!\d)(20\d\d)-?(0[1-9]|1[0-2])", file.name)
    ]
    return max(months, default=None)


def _walk_directory(directory: Path, directory_label: str) -> list[SourceFile]:
    files = []
    for path in directory.iterdir():
        if path.name.startswith(IGNORED_PREFIXES):
            continue
        label = f"{directory_label}/{unicodedata.normalize('NFC', path.name)}"
        files += _walk_directory(path, label) if path.is_dir() else [SourceFile(path, label)]
    return sorted(files, key=lambda file: file.label)

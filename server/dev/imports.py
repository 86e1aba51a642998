"""Imports sample or real data for the development entry, unless it is already published.

After each import, the database's comment stores a fingerprint of the import's inputs and result.
"""

import hashlib
import os
from pathlib import Path
from tempfile import TemporaryDirectory

from rich.console import Console
from sqlalchemy import Engine, text
from sqlmodel import select

import chulgeun
from chulgeun.models.publication import DatasetMeta
from chulgeun.pipeline.import_sources import import_sources
from dev import sample_data

FINGERPRINT_PREFIX = "development import "
PACKAGE_DIRECTORY = Path(chulgeun.__file__).parent
SAMPLE_GENERATOR_DIRECTORY = Path(sample_data.__file__).parent


def import_if_outdated(engine: Engine, source_directory: Path | None) -> None:
    """Publish the files in `source_directory`, or sample data if it is None."""
    console = Console()
    comment = load_database_comment(engine)
    if load_published_versions(engine) and not comment.startswith(FINGERPRINT_PREFIX):
        # DATABASE_URL can name a production database, whose data must not become sample data.
        console.print(
            "Skipping the import: this database has data that the development entry did not "
            "import. Replace it with `chulgeun import-sources`, or change DATABASE_URL."
        )
        return

    input_directory = source_directory or SAMPLE_GENERATOR_DIRECTORY
    file_states = read_file_states(PACKAGE_DIRECTORY) + read_file_states(input_directory)
    if comment == compute_fingerprint(engine, file_states):
        console.print("The published data is current.")
        return

    # Marks the database first, in case the process is stopped just after it publishes.
    store_database_comment(engine, FINGERPRINT_PREFIX)
    with TemporaryDirectory() as sample_directory:
        if source_directory is None:
            sample_data.generate_sample_sources(Path(sample_directory))
        import_sources(
            source_directory or Path(sample_directory),
            engine,
            console=console,
            allow_row_count_decrease=True,
            is_sample=source_directory is None,
        )
    store_database_comment(engine, compute_fingerprint(engine, file_states))


def read_file_states(directory: Path) -> list[str]:
    """Return the path, size and modification time of each file in `directory`, recursively."""
    # Path.rglob would skip a source subdirectory that is a symbolic link.
    paths = [
        Path(parent, file_name)
        for parent, _, file_names in os.walk(directory, followlinks=True)
        for file_name in file_names
        if not file_name.endswith(".pyc")
    ]
    return sorted(
        f"{path} {path.stat().st_size} {path.stat().st_mtime_ns}"
        for path in paths
        if path.is_file()
    )


def compute_fingerprint(engine: Engine, file_states: list[str]) -> str:
    state = "\n".join(file_states + load_published_versions(engine))
    return FINGERPRINT_PREFIX + hashlib.sha256(os.fsencode(state)).hexdigest()


def load_published_versions(engine: Engine) -> list[str]:
    with engine.connect() as connection:
        return sorted(connection.scalars(select(DatasetMeta.version)))


def load_database_comment(engine: Engine) -> str:
    query = text(
        "SELECT shobj_description(oid, 'pg_database') FROM pg_database "
        "WHERE datname = current_database()"
    )
    with engine.connect() as connection:
        return connection.scalar(query) or ""


def store_database_comment(engine: Engine, comment: str) -> None:
    # COMMENT accepts no bound parameters.
    identifier = engine.dialect.identifier_preparer.quote(str(engine.url.database))
    with engine.begin() as connection:
        connection.execute(text(f"COMMENT ON DATABASE {identifier} IS '{comment}'"))

"""The import: from a directory of published files to the data that the API serves."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path

import psycopg
from rich.console import Console
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError
from sqlmodel import Session

from chulgeun.core.errors import ChulgeunError
from chulgeun.pipeline import publication
from chulgeun.pipeline.datasets import build_datasets
from chulgeun.pipeline.progress import print_summary, show_stage
from chulgeun.pipeline.reference_data import ReferenceData, SourceDirectory, build_reference_data
from chulgeun.pipeline.reference_tables import replace_reference_tables
from chulgeun.pipeline.response_bodies import PreparedDataset, prepare_dataset


def import_sources(
    source_directory: Path,
    engine: Engine,
    *,
    console: Console,
    dry_run: bool = False,
    allow_row_count_decrease: bool = False,
    is_sample: bool = False,
) -> None:
    """Rebuild all data from `source_directory` and publish it in one transaction.

    Raises ChulgeunError, and leaves the published data unchanged, if a file or a guard fails.
    """
    sources = SourceDirectory(source_directory, console)
    with _open_session(engine) as session:
        publication.acquire_import_lock(session)
        published_counts = publication.load_row_counts(session)

        data = build_reference_data(sources)
        with show_stage(console, "Building datasets"), ThreadPoolExecutor() as executor:
            # PostgreSQL does most of the work of COPY, so the bodies are built in the meantime.
            future = executor.submit(_prepare_datasets, data, is_sample=is_sample)
            if not dry_run:
                replace_reference_tables(session, data)
            datasets = future.result()
        print_summary(console, sources.reports)
        if not allow_row_count_decrease:
            publication.check_row_counts(datasets, data.transactions.height, published_counts)
        if dry_run:
            console.print("Dry run: nothing was published.")
            return

        with show_stage(console, "Publishing"):
            publication.replace_datasets(session, datasets)
            session.commit()
    console.print(
        f"Published {len(datasets)} datasets, with transactions up to "
        f"{data.ref_months['transactions']}.",
        highlight=False,
    )


def _prepare_datasets(data: ReferenceData, *, is_sample: bool) -> list[PreparedDataset]:
    return [
        prepare_dataset(content, data.ref_months, is_sample=is_sample)
        for content in build_datasets(data)
    ]


@contextmanager
def _open_session(engine: Engine) -> Iterator[Session]:
    try:
        with Session(engine) as session:
            yield session
    except (DBAPIError, psycopg.Error) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise ChulgeunError(f"The import failed in the database: {cause}") from error

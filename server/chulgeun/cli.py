"""The `chulgeun` command."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from rich.console import Console
from rich.table import Column, Table
from sqlalchemy import Engine

from chulgeun.core.database import open_database
from chulgeun.core.errors import exit_on_error
from chulgeun.core.settings import load_settings
from chulgeun.migrations import check_schema_revision, migrate_database
from chulgeun.usage import load_usage_counts

app = typer.Typer(
    help="Imports and serves the data of 출근동네. Every command reads DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def open_migrated_database() -> Iterator[Engine]:
    with open_database(load_settings().database_url) as engine:
        check_schema_revision(engine)
        yield engine


@app.command("migrate")
def run_migrations() -> None:
    """Create the tables, or upgrade them to this release's schema."""
    with exit_on_error(), open_database(load_settings().database_url) as engine:
        migrate_database(engine)
    typer.echo("The database schema is up to date.")


@app.command("import-sources")
def run_import(
    directory: Annotated[
        Path,
        typer.Argument(
            exists=True, file_okay=False, help="The directory with one subdirectory per source."
        ),
    ],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the summary and publish nothing.")
    ] = False,
    allow_row_count_decrease: Annotated[
        bool,
        typer.Option(
            "--allow-row-count-decrease",
            help="Publish even if a dataset loses more than 30% of its rows.",
        ),
    ] = False,
) -> None:
    """Rebuild every dataset from the source files and publish them in one transaction."""
    # Imported here so that the other commands and the API workers do not load Polars and GDAL.
    from chulgeun.pipeline.import_sources import import_sources

    with exit_on_error(), open_migrated_database() as engine:
        import_sources(
            directory,
            engine,
            console=Console(),
            dry_run=dry_run,
            allow_row_count_decrease=allow_row_count_decrease,
        )


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    with exit_on_error(), open_database(load_settings().database_url) as engine:
        check_schema_revision(engine)
    uvicorn.run(
        "chulgeun.api.application:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # An access log would pair an IP address with a path that reveals the user's workplace.
        access_log=False,
    )


@app.command("report-usage")
def report_usage(
    days: Annotated[
        int, typer.Option(min=1, max=36500, help="The number of days, ending today.")
    ] = 30,
) -> None:
    """Print the daily counts of usage events."""
    with exit_on_error(), open_migrated_database() as engine:
        usage_counts = load_usage_counts(engine, day_count=days)
    if not usage_counts:
        typer.echo(f"No events were recorded in the last {days} day(s).")
        return
    table = Table("Day (KST)", "Event", "Property", Column("Count", justify="right"), box=None)
    for row in usage_counts:
        table.add_row(str(row.day), row.event_name, row.property_value, str(row.event_count))
    Console().print(table)

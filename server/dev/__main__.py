"""The development entry: creates, migrates and fills a database, then serves it with CORS."""

from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from chulgeun.api.application import create_app
from chulgeun.core.database import open_database
from chulgeun.core.errors import exit_on_error
from chulgeun.core.settings import Settings
from chulgeun.migrations import migrate_database
from dev.database import create_database_if_missing, get_database_url
from dev.imports import import_if_outdated

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def serve_development_api(
    database_name: Annotated[
        str | None, typer.Option(help="Use this database on the DATABASE_URL server.")
    ] = None,
    source_directory: Annotated[
        Path | None,
        typer.Option(
            envvar="SOURCE_DATA_DIRECTORY",
            exists=True,
            file_okay=False,
            resolve_path=True,
            help="Import these files instead of sample data.",
        ),
    ] = None,
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT", min=1, max=65535)] = 8000,
) -> None:
    """Prepare the development database and serve the API."""
    with exit_on_error():
        database_url = get_database_url(database_name)
        create_database_if_missing(database_url)
        with open_database(database_url) as engine:
            migrate_database(engine)
            import_if_outdated(engine, source_directory)

    app = create_app(Settings(database_url=database_url))
    # The browser preview has another origin than the API. A phone does not need CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    uvicorn.run(app, host=host, port=port, access_log=False)


if __name__ == "__main__":
    cli()

"""Creates databases for development, tests and benchmarks on the developer's PostgreSQL server."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, text

from chulgeun.core.database import open_database, parse_database_url
from chulgeun.core.errors import ChulgeunError
from chulgeun.core.settings import DATABASE_URL_FORMAT

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/chulgeun_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or its default. `database_name` selects another database there."""
    url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_maintenance_database() -> Iterator[Connection]:
    """Connect to the `postgres` database in autocommit mode, as CREATE DATABASE requires."""
    with open_database(get_database_url("postgres")) as engine, engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: str) -> None:
    database_name = parse_database_url(database_url).database
    if not database_name:
        raise ChulgeunError(f"DATABASE_URL names no database. Expected {DATABASE_URL_FORMAT}")
    with connect_to_maintenance_database() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(database_name)
            connection.execute(
                text(f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'")
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database without tables, and drop it on exit."""
    database_name = f"chulgeun_temporary_{uuid.uuid4().hex}"
    database_url = get_database_url(database_name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))

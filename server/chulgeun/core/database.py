"""The PostgreSQL engine."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from chulgeun.core.errors import ChulgeunError
from chulgeun.core.settings import DATABASE_URL_FORMAT

CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    # The message omits the value because it can contain a password.
    message = f"DATABASE_URL is not a PostgreSQL URL. Expected {DATABASE_URL_FORMAT}"
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise ChulgeunError(message) from error
    if url.get_backend_name() not in {"postgresql", "postgres"}:
        raise ChulgeunError(message)
    return url


def create_database_engine(database_url: str, *, autocommit: bool = False) -> Engine:
    """Create an engine for a `postgresql://` URL. It connects on first use."""
    return create_engine(
        parse_database_url(database_url).set(drivername="postgresql+psycopg"),
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Replaces pooled connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Overflow connections are closed after each use, so under load they lower throughput.
        max_overflow=0,
        # Query parameters include a user's workplace code, which must not reach a log.
        hide_parameters=True,
    )


def format_database_address(engine: Engine) -> str:
    """Return the engine's URL without its password, or its query, which can contain one."""
    return engine.url.set(drivername="postgresql", query={}).render_as_string(hide_password=True)


@contextmanager
def open_database(database_url: str) -> Iterator[Engine]:
    """Yield an engine for a command, and convert database errors to ChulgeunError."""
    engine = create_database_engine(database_url)
    address = format_database_address(engine)
    try:
        engine.connect().close()
    except DBAPIError as error:
        raise ChulgeunError(
            f"Cannot connect to {address}. "
            f"Start PostgreSQL, or set DATABASE_URL to the correct address.\n{error.orig}"
        ) from error
    try:
        yield engine
    except DBAPIError as error:
        raise ChulgeunError(f"A statement failed on {address}.\n{error.orig}") from error
    finally:
        engine.dispose()

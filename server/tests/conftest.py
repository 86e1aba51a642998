"""Shared fixtures. Each pytest run creates its own databases on the DATABASE_URL server."""

import socket

import pytest
from sqlmodel import SQLModel

from chulgeun.core.database import open_database
from chulgeun.core.errors import ChulgeunError
from chulgeun.migrations import migrate_database
from dev.database import connect_to_maintenance_database, create_temporary_database
from dev.sample_data import generate_sample_sources


@pytest.fixture(scope="session")
def session_database_url():
    try:
        with connect_to_maintenance_database():
            pass
    except ChulgeunError as error:
        pytest.exit(str(error), returncode=1)

    with create_temporary_database() as database_url:
        with open_database(database_url) as engine:
            migrate_database(engine)
        yield database_url


@pytest.fixture
def engine(session_database_url):
    """An engine for a migrated database whose tables are empty."""
    with open_database(session_database_url) as engine:
        with engine.begin() as connection:
            for table in reversed(SQLModel.metadata.sorted_tables):
                connection.execute(table.delete())
        yield engine


@pytest.fixture
def database_url(engine, session_database_url):
    """The `postgresql://` URL of the `engine` fixture's database."""
    return session_database_url


@pytest.fixture
def unmigrated_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def unreachable_database_url():
    """The URL of a loopback port that is reserved and accepts no connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        port = reserved_socket.getsockname()[1]
        yield f"postgresql://operator:secret@127.0.0.1:{port}/chulgeun"


@pytest.fixture(scope="session")
def sample_directory(tmp_path_factory):
    """Generated source files, which tests must not modify."""
    output_directory = tmp_path_factory.mktemp("sample")
    generate_sample_sources(output_directory)
    return output_directory

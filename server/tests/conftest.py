"""Database fixtures. Each pytest run creates its own database on the DATABASE_URL server."""

import pytest
from sqlmodel import SQLModel

from chulgeun.core.database import create_database_engine
from chulgeun.migrations import migrate_database
from dev.database import create_temporary_database


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        engine.dispose()
        yield database_url


@pytest.fixture
def engine(session_database_url):
    """An engine for a migrated database whose tables are empty."""
    engine = create_database_engine(session_database_url)
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture
def database_url(engine, session_database_url):
    """The `postgresql://` URL of the `engine` fixture's database."""
    return session_database_url

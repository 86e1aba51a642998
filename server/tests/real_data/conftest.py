"""These tests need the published files of January 2027, and are skipped without them."""

import os
from pathlib import Path

import pytest

from chulgeun.core.database import open_database
from chulgeun.migrations import migrate_database
from chulgeun.sources.region_codes import read_region_codes
from chulgeun.sources.validation import SourceReport
from dev.database import create_temporary_database
from tests.pipeline.published_data import run_import


def get_directory_or_skip(variable):
    if not os.environ.get(variable):
        pytest.skip(f"{variable} is not set")
    return Path(os.environ[variable])


@pytest.fixture(scope="session")
def real_directory():
    return get_directory_or_skip("SOURCE_DATA_DIRECTORY")


@pytest.fixture(scope="session")
def other_formats_directory(real_directory):
    return get_directory_or_skip("OTHER_FORMATS_DIRECTORY")


@pytest.fixture(scope="session")
def real_regions(real_directory):
    return read_region_codes(real_directory / "region-codes", SourceReport())


@pytest.fixture(scope="session")
def published(real_directory):
    with create_temporary_database() as database_url, open_database(database_url) as engine:
        migrate_database(engine)
        return run_import(real_directory, engine)

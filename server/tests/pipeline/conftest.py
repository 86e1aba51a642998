from functools import partial

import pytest

from tests.pipeline.published_data import run_import
from tests.sources.source_files import write_all_sources


@pytest.fixture
def source_directory(tmp_path):
    write_all_sources(tmp_path)
    return tmp_path


@pytest.fixture
def import_directory(source_directory, engine):
    """A function that imports `source_directory` and returns the published data."""
    return partial(run_import, source_directory, engine)

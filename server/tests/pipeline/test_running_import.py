"""An import in another process, which a row lock stops just before it can commit."""

import os
import subprocess
import sys
import time
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select, text

from chulgeun.api.application import create_app
from chulgeun.core.errors import ChulgeunError
from chulgeun.core.settings import Settings
from chulgeun.models.publication import DatasetMeta
from tests.api.events import build_event
from tests.pipeline.published_data import load_published_data
from tests.sources.source_files import GANGNAM, SALE, write_download

TIMEOUT_SECONDS = 60
IS_IMPORT_BLOCKED = """
    SELECT count(*) > 0 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'transactionid'
"""
IS_IMPORT_ENDED = """
    SELECT count(*) = 0 FROM pg_locks JOIN pg_database ON database = pg_database.oid
    WHERE datname = current_database() AND locktype = 'advisory'
"""


def wait_until(engine, query):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with engine.connect() as connection:
            if connection.scalar(text(query)):
                return
        time.sleep(0.05)
    raise TimeoutError(query)


@pytest.fixture
def previous_data(source_directory, import_directory):
    published = import_directory()
    write_download(source_directory / "transactions/sales.csv", [SALE, SALE])
    return published


@pytest.fixture
def row_lock(engine, previous_data):
    with engine.connect() as connection:
        connection.execute(select(DatasetMeta).with_for_update())
        yield connection
    wait_until(engine, IS_IMPORT_ENDED)


@pytest.fixture
def import_process(source_directory, database_url, row_lock):
    command = [Path(sys.executable).with_name("chulgeun"), "import-sources", source_directory]
    environment = {**os.environ, "DATABASE_URL": database_url}
    with subprocess.Popen(command, env=environment, stdout=subprocess.PIPE, text=True) as process:
        yield process
        process.kill()


@pytest.fixture
def blocked_import(engine, import_process):
    """The import has replaced the reference tables and deleted the partitions."""
    wait_until(engine, IS_IMPORT_BLOCKED)


@pytest.fixture
def kill_import(engine, import_process, row_lock):
    def kill_process():
        import_process.kill()
        import_process.wait()
        row_lock.rollback()
        wait_until(engine, IS_IMPORT_ENDED)

    return kill_process


@pytest.mark.usefixtures("blocked_import")
def test_request_during_an_import_gets_the_previous_data(database_url, previous_data):
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        response = client.get(f"/datasets/purchase-complexes/{GANGNAM}")
    assert response.json() == previous_data.get_body("purchase-complexes", GANGNAM)


@pytest.mark.usefixtures("blocked_import")
def test_event_during_an_import_waits_for_no_lock(database_url, monkeypatch):
    monkeypatch.setenv("PGOPTIONS", "-c lock_timeout=1s")
    event = build_event(name="workplace_set", props={"sigunguCode": GANGNAM})
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        assert client.post("/events", json=event).status_code == 204


@pytest.mark.usefixtures("blocked_import")
def test_second_import_is_refused(import_directory):
    with pytest.raises(ChulgeunError, match="Another import is running"):
        import_directory()


def test_import_killed_while_reading_leaves_the_previous_data(
    engine, previous_data, import_process, kill_import
):
    assert import_process.stdout.readline().startswith("Reading")
    kill_import()
    assert load_published_data(engine) == previous_data


@pytest.mark.usefixtures("blocked_import")
def test_import_killed_while_publishing_leaves_the_previous_data(
    engine, previous_data, kill_import
):
    kill_import()
    assert load_published_data(engine) == previous_data


@pytest.mark.usefixtures("blocked_import")
def test_import_succeeds_after_a_killed_one(import_directory, kill_import):
    kill_import()
    assert len(import_directory().get_row("purchase-complexes", GANGNAM)["transactions"]) == 2

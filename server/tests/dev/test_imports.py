import shutil

import pytest
from rich.console import Console
from sqlmodel import Session

from chulgeun.models.publication import DatasetMeta
from chulgeun.pipeline.import_sources import import_sources
from dev.imports import import_if_outdated, read_file_states, store_database_comment


@pytest.fixture(autouse=True)
def clear_fingerprint(engine):
    store_database_comment(engine, "")


def is_sample_published(engine):
    with Session(engine) as session:
        return session.get(DatasetMeta, "regions").is_sample


def test_skips_a_current_import(engine, sample_directory, capsys):
    import_if_outdated(engine, sample_directory)
    capsys.readouterr()

    import_if_outdated(engine, sample_directory)

    assert capsys.readouterr().out == "The published data is current.\n"


def test_switches_from_sample_data_to_a_smaller_source_directory(
    engine, sample_directory, tmp_path
):
    source_directory = tmp_path / "sources"
    shutil.copytree(sample_directory, source_directory, ignore=shutil.ignore_patterns("아파트*"))
    import_if_outdated(engine, None)

    import_if_outdated(engine, source_directory)

    assert not is_sample_published(engine)


def test_switches_from_a_source_directory_to_sample_data(engine, sample_directory):
    import_if_outdated(engine, sample_directory)

    import_if_outdated(engine, None)

    assert is_sample_published(engine)


def test_keeps_data_that_an_operator_imported(engine, sample_directory):
    import_sources(sample_directory, engine, console=Console(quiet=True))

    import_if_outdated(engine, None)

    assert not is_sample_published(engine)


def test_detects_a_modified_source_file(tmp_path):
    (tmp_path / "parcels.csv").write_text("pnu,lat,lng\n")
    file_states = read_file_states(tmp_path)

    (tmp_path / "parcels.csv").write_text("pnu,lat,lng\n1168010600103160000,37.5,127.0\n")

    assert read_file_states(tmp_path) != file_states

import subprocess
import sys
from datetime import timedelta

import pytest
from sqlmodel import Session, select, update
from typer.testing import CliRunner

from chulgeun.cli import app
from chulgeun.models.publication import DatasetMeta
from chulgeun.models.usage import UsageCount
from chulgeun.usage import get_current_day, increment_usage_count

SCHEMA_DEPENDENT_COMMANDS = ["import-sources .", "serve", "report-usage"]
ALL_COMMANDS = ["migrate", *SCHEMA_DEPENDENT_COMMANDS]


def run_cli(database_url, *arguments):
    return CliRunner().invoke(
        app, list(map(str, arguments)), env={"DATABASE_URL": database_url}, catch_exceptions=False
    )


def load_datasets(engine):
    with Session(engine) as session:
        return session.exec(select(DatasetMeta)).all()


@pytest.mark.parametrize("command", ALL_COMMANDS)
def test_reports_a_missing_database_url(command):
    result = run_cli(None, *command.split())

    assert result.exit_code == 1
    assert "DATABASE_URL is not set" in result.stderr


@pytest.mark.parametrize("url", ["localhost", "sqlite:///data.db", "postgresql://host:port/name"])
def test_reports_an_invalid_database_url(url):
    result = run_cli(url, "migrate")

    assert result.exit_code == 1
    assert "DATABASE_URL is not a PostgreSQL URL" in result.stderr


@pytest.mark.parametrize("command", ALL_COMMANDS)
def test_reports_an_unreachable_database_without_its_password(unreachable_database_url, command):
    result = run_cli(unreachable_database_url, *command.split())

    assert result.exit_code == 1
    assert f"Cannot connect to {unreachable_database_url.replace('secret', '***')}" in result.stderr
    assert "secret" not in result.output


@pytest.mark.parametrize("command", SCHEMA_DEPENDENT_COMMANDS)
def test_reports_an_unmigrated_database(unmigrated_database_url, command):
    result = run_cli(unmigrated_database_url, *command.split())

    assert result.exit_code == 1
    assert "Run `chulgeun migrate`" in result.stderr


def test_migrate_prepares_a_new_database(unmigrated_database_url):
    assert run_cli(unmigrated_database_url, "migrate").exit_code == 0
    assert run_cli(unmigrated_database_url, "report-usage").exit_code == 0


def test_migrate_reports_a_read_only_database(unmigrated_database_url, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setenv("PGOPTIONS", "-c default_transaction_read_only=on")
        result = run_cli(unmigrated_database_url, "migrate")

    assert result.exit_code == 1
    assert "A statement failed" in result.stderr


def test_import_publishes_every_dataset(database_url, engine, sample_directory):
    result = run_cli(database_url, "import-sources", sample_directory)

    assert result.exit_code == 0
    assert len(load_datasets(engine)) == 10


def test_dry_run_publishes_nothing(database_url, engine, sample_directory):
    result = run_cli(database_url, "import-sources", sample_directory, "--dry-run")

    assert result.exit_code == 0
    assert load_datasets(engine) == []


def test_row_count_decrease_requires_its_option(database_url, engine, sample_directory):
    command = ("import-sources", sample_directory)
    run_cli(database_url, *command)
    with engine.begin() as connection:
        connection.execute(update(DatasetMeta).values(row_count=DatasetMeta.row_count * 2))

    assert run_cli(database_url, *command).exit_code == 1
    assert run_cli(database_url, *command, "--allow-row-count-decrease").exit_code == 0


def test_import_reports_a_missing_source(database_url, tmp_path):
    result = run_cli(database_url, "import-sources", tmp_path)

    assert result.exit_code == 1
    assert "region-codes" in result.stderr


def test_report_usage_prints_daily_counts(database_url, engine):
    increment_usage_count(engine, "screen_view", "Home")
    increment_usage_count(engine, "screen_view", "Home")

    last_line = run_cli(database_url, "report-usage").stdout.splitlines()[-1]

    assert last_line.split() == [str(get_current_day()), "screen_view", "Home", "2"]


@pytest.mark.parametrize(("day_count", "is_listed"), [(1, False), (2, True)])
def test_report_usage_limits_the_days(database_url, engine, day_count, is_listed):
    yesterday = get_current_day() - timedelta(days=1)
    with Session(engine) as session, session.begin():
        session.add(
            UsageCount(day=yesterday, event_name="compare_saved", property_value="", event_count=1)
        )

    result = run_cli(database_url, "report-usage", "--days", day_count)

    assert ("compare_saved" in result.stdout) == is_listed


def test_api_workers_do_not_load_polars():
    script = "import sys, chulgeun.cli, chulgeun.api.application; print('polars' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "False"

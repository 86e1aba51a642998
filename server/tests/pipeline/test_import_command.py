import shutil

import pytest
from sqlmodel import func, select
from typer.testing import CliRunner

from chulgeun.cli import app
from chulgeun.models.reference import Complex
from chulgeun.sources.catalogue import SOURCE_CREDITS
from tests.pipeline.published_data import load_published_data
from tests.sources.source_files import GANGNAM, SALE, write_download

INVALID_SALE = SALE | {"거래금액(만원)": "[/9억]"}
REJECTION = "transactions/sales.csv, row 8, column 거래금액(만원): found '[/9억]'"


@pytest.fixture
def run_command(source_directory, database_url):
    def run_with_options(*options):
        arguments = ["import-sources", str(source_directory), *options]
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return runner.invoke(app, arguments, catch_exceptions=False)

    return run_with_options


@pytest.fixture
def sales_path(source_directory):
    return source_directory / "transactions/sales.csv"


def create_complex_sales(complex_count):
    return [SALE] + [SALE | {"단지명": f"누리{index}"} for index in range(1, complex_count)]


@pytest.fixture
def ten_published_complexes(sales_path, import_directory):
    write_download(sales_path, create_complex_sales(10))
    return import_directory()


def test_summary_counts_read_stored_and_rejected_rows(run_command, sales_path, engine):
    sales_path.with_name("leases.csv").unlink()
    write_download(sales_path, [INVALID_SALE] + [SALE] * 99)
    published = load_published_data(engine, run_command().output)
    assert published.get_summary_counts("transactions") == (100, 99, 1)


def test_rejected_row_is_reported_and_the_import_succeeds(run_command, sales_path):
    write_download(sales_path, [INVALID_SALE] + [SALE] * 99)
    result = run_command()
    assert result.exit_code == 0
    assert REJECTION in result.output


def test_invalid_file_fails_and_changes_nothing(
    run_command, sales_path, engine, ten_published_complexes
):
    write_download(sales_path, [INVALID_SALE])
    result = run_command()
    assert result.exit_code == 1
    assert REJECTION in result.output
    assert load_published_data(engine) == ten_published_complexes


@pytest.mark.parametrize("source", SOURCE_CREDITS)
def test_missing_source_fails(run_command, source_directory, source):
    shutil.rmtree(source_directory / source)
    result = run_command()
    assert result.exit_code == 1
    assert f"missing source {source}/" in result.output


def test_dry_run_reports_and_publishes_nothing(run_command, engine):
    result = run_command("--dry-run")
    published = load_published_data(engine, result.output)
    assert result.exit_code == 0
    assert published.get_summary_counts("workplaces") == (1, 1, 0)
    assert published.meta == {}


def test_decrease_of_more_than_30_percent_fails(
    run_command, sales_path, engine, ten_published_complexes
):
    write_download(sales_path, create_complex_sales(6))
    result = run_command()
    assert result.exit_code == 1
    assert "purchase-complexes from 10 to 6" in result.output
    assert load_published_data(engine) == ten_published_complexes


def test_decrease_of_transactions_alone_fails(run_command, sales_path):
    write_download(sales_path, [SALE] * 9)
    run_command()
    write_download(sales_path, [SALE])
    result = run_command()
    assert result.exit_code == 1
    assert "transactions from 10 to 2" in result.output


@pytest.mark.usefixtures("ten_published_complexes")
def test_failed_guard_leaves_the_reference_tables_unchanged(run_command, sales_path, engine):
    write_download(sales_path, create_complex_sales(6))
    run_command()
    with engine.connect() as connection:
        assert connection.scalar(select(func.count(Complex.id))) == 10


@pytest.mark.usefixtures("ten_published_complexes")
@pytest.mark.parametrize(("count", "options"), [(7, []), (6, ["--allow-row-count-decrease"])])
def test_permitted_decrease_is_published(run_command, sales_path, engine, count, options):
    write_download(sales_path, create_complex_sales(count))
    assert run_command(*options).exit_code == 0
    assert len(load_published_data(engine).get_rows("purchase-complexes", GANGNAM)) == count

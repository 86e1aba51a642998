from datetime import UTC, datetime

import pytest
from sqlmodel import Session, select, update

from chulgeun.models import reference
from chulgeun.models.publication import DatasetMeta
from chulgeun.sources.catalogue import SOURCE_CREDITS
from tests.pipeline.published_data import RESPONSE_MODELS
from tests.sources.source_files import GANGNAM, REGIONS, SALE, write_download


@pytest.mark.parametrize("dataset", RESPONSE_MODELS)
def test_bodies_have_exactly_the_fields_of_the_response_model(import_directory, dataset):
    published = import_directory()
    bodies = [published.get_body(dataset, key) for key in published.list_partition_keys(dataset)]
    responses = [RESPONSE_MODELS[dataset].model_validate(body) for body in bodies]
    assert any(response.rows for response in responses)
    assert [response.model_dump(by_alias=True) for response in responses] == bodies


def test_every_dong_has_a_partition(import_directory):
    assert import_directory().list_partition_keys("complex-details") == list(REGIONS.dong_names)


def test_partition_has_the_version_of_its_dataset(import_directory):
    published = import_directory()
    version = published.get_body("purchase-complexes", GANGNAM)["version"]
    assert version == published.meta["purchase-complexes"]["version"]


def test_same_files_give_identical_metadata_and_bodies(import_directory):
    assert import_directory() == import_directory()


def test_order_of_source_rows_does_not_change_the_bodies(source_directory, import_directory):
    sales = [SALE, SALE | {"층": "3"}, SALE | {"단지명": "누리"}]
    write_download(source_directory / "transactions/sales.csv", sales)
    published = import_directory()
    write_download(source_directory / "transactions/sales.csv", sales[::-1])
    assert import_directory() == published


def test_unchanged_dataset_keeps_its_fetch_time(import_directory, engine):
    fetched_at = datetime(2025, 7, 1, tzinfo=UTC)
    import_directory()
    with engine.begin() as connection:
        connection.execute(update(DatasetMeta).values(fetched_at=fetched_at))
    assert import_directory().meta["regions"]["fetched_at"] == fetched_at


def test_late_report_changes_only_the_versions_that_contain_it(source_directory, import_directory):
    old_meta = import_directory().meta
    write_download(source_directory / "transactions/sales.csv", [SALE, SALE])
    new_meta = import_directory().meta
    changed_datasets = {
        name for name in old_meta if old_meta[name]["version"] != new_meta[name]["version"]
    }
    assert changed_datasets == {"purchase-complexes", "complex-details"}


@pytest.mark.parametrize(
    ("dataset", "month"),
    [
        ("residence-stats", "2024-12"),
        ("workplace-density", "2025-04"),
        ("jeonse-complexes", "2025-06"),
        pytest.param("regions", "2025-03", id="date in the file name"),
        pytest.param("dong-boundaries", "2025-06", id="no date in the file name"),
    ],
)
def test_reference_month(import_directory, dataset, month):
    assert import_directory().meta[dataset]["ref_month"] == month


def test_every_source_is_credited(import_directory):
    labels = [meta["source_label"] for meta in import_directory().meta.values()]
    assert set(", ".join(labels).split(", ")) == set(SOURCE_CREDITS.values())


def test_sample_data_credits_no_agency(import_directory):
    metadata = import_directory(is_sample=True).meta.values()
    assert {(meta["source_label"], meta["is_sample"]) for meta in metadata} == {
        ("예시 데이터", True)
    }


@pytest.mark.parametrize(
    ("column", "expected_values"),
    [
        (reference.Complex.name, ["가온"]),
        (reference.Transaction.price_manwon, [50_000, 90_000]),
        (reference.TransitStop.kind, ["bus", "subway"]),
        (reference.WorkplaceDensity.worker_count, [100, 100]),
        (reference.ResidenceStat.sex, ["F", "F", "all", "all"]),
        (reference.Region.boundary["type"].as_string(), ["Polygon"] * 5),
    ],
)
def test_reference_table_is_replaced(import_directory, engine, column, expected_values):
    import_directory()
    import_directory()
    with Session(engine) as session:
        assert sorted(session.exec(select(column).where(column.is_not(None)))) == expected_values

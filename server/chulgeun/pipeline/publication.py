"""The guards and writes of the transaction that publishes an import."""

from sqlmodel import Session, delete, func, select

from chulgeun.core.errors import ChulgeunError
from chulgeun.models.publication import DatasetMeta, DatasetPartition
from chulgeun.models.reference import Transaction
from chulgeun.pipeline.response_bodies import PreparedDataset

# An arbitrary number that identifies the importer's advisory lock within the database.
IMPORT_LOCK_ID = 7_240_001
MAX_ROW_COUNT_DECREASE_PERCENT = 30


def acquire_import_lock(session: Session) -> None:
    """PostgreSQL releases the lock when the transaction ends, also if this process is killed."""
    if not session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_ID))):
        raise ChulgeunError("Another import is running on this database. Wait until it finishes.")


def load_row_counts(session: Session) -> dict[str, int]:
    """Return the published number of transactions, and of rows of each dataset."""
    transaction_count = session.exec(select(func.count()).select_from(Transaction)).one()
    dataset_counts = session.exec(select(DatasetMeta.dataset, DatasetMeta.row_count)).all()
    return {"transactions": transaction_count, **dict(dataset_counts)}


def check_row_counts(
    datasets: list[PreparedDataset], transaction_count: int, published_counts: dict[str, int]
) -> None:
    # A missing download can remove most transactions and leave most complexes.
    row_counts = {"transactions": transaction_count}
    row_counts |= {dataset.meta.dataset: dataset.meta.row_count for dataset in datasets}
    decreases = []
    for name, row_count in row_counts.items():
        published_count = published_counts.get(name, 0)
        if (published_count - row_count) * 100 > published_count * MAX_ROW_COUNT_DECREASE_PERCENT:
            decreases.append(f"{name} from {published_count:,} to {row_count:,}")
    if decreases:
        raise ChulgeunError(
            f"Row counts would decrease by more than {MAX_ROW_COUNT_DECREASE_PERCENT}%: "
            f"{'; '.join(decreases)}. Look for a missing or partial file, "
            "or pass --allow-row-count-decrease."
        )


def replace_datasets(session: Session, datasets: list[PreparedDataset]) -> None:
    """A dataset whose version is unchanged keeps its `fetched_at`."""
    fetch_times = dict(session.exec(select(DatasetMeta.version, DatasetMeta.fetched_at)).all())
    # Unlike TRUNCATE, DELETE lets requests read the previous rows until the commit.
    session.exec(delete(DatasetPartition))
    session.exec(delete(DatasetMeta))
    for dataset in datasets:
        dataset.meta.fetched_at = fetch_times.get(dataset.meta.version, dataset.meta.fetched_at)
        session.add(dataset.meta)
        session.add_all(dataset.partitions)

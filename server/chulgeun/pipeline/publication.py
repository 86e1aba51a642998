"""The guards and writes of the transaction that publishes an import."""

from sqlmodel import Session, delete, func, select

from chulgeun.core.errors import ChulgeunError
from chulgeun.models.publication import DatasetMeta, DatasetPartition
from chulgeun.pipeline.response_bodies import PreparedDataset

# An arbitrary number that identifies the importer's advisory lock within the database.
IMPORT_LOCK_ID = 7_240_001
MAX_ROW_COUNT_DECREASE_PERCENT = 30


def acquire_import_lock(session: Session) -> None:
    """PostgreSQL releases the lock when the transaction ends, also if this process is killed."""
    if not session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_ID))):
        raise ChulgeunError("Another import is running on this database. Wait until it finishes.")


def load_published_meta(session: Session) -> dict[str, DatasetMeta]:
    published_meta = {meta.dataset: meta for meta in session.exec(select(DatasetMeta))}
    # Detached instances keep their values when their rows are replaced.
    session.expunge_all()
    return published_meta


def check_row_counts(
    datasets: list[PreparedDataset], published_meta: dict[str, DatasetMeta]
) -> None:
    decreases = []
    for dataset in datasets:
        name, row_count = dataset.meta.dataset, dataset.meta.row_count
        published_count = published_meta[name].row_count if name in published_meta else 0
        if (published_count - row_count) * 100 > published_count * MAX_ROW_COUNT_DECREASE_PERCENT:
            decreases.append(f"{name} from {published_count:,} to {row_count:,}")
    if decreases:
        raise ChulgeunError(
            f"Row counts would decrease by more than {MAX_ROW_COUNT_DECREASE_PERCENT}%: "
            f"{'; '.join(decreases)}. Look for a missing or partial file, "
            "or pass --allow-row-count-decrease."
        )


def replace_datasets(
    session: Session, datasets: list[PreparedDataset], published_meta: dict[str, DatasetMeta]
) -> None:
    # Unlike TRUNCATE, DELETE lets requests read the previous rows until the commit.
    session.exec(delete(DatasetPartition))
    session.exec(delete(DatasetMeta))
    for dataset in datasets:
        previous_meta = published_meta.get(dataset.meta.dataset)
        if previous_meta and previous_meta.version == dataset.meta.version:
            dataset.meta.fetched_at = previous_meta.fetched_at
        session.add(dataset.meta)
        session.add_all(dataset.partitions)

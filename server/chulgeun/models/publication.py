"""The tables that the API reads. The importer replaces their rows in one transaction."""

from datetime import datetime

from sqlalchemy import Column, DateTime
from sqlmodel import Field, SQLModel


class DatasetMeta(SQLModel, table=True):
    __tablename__ = "dataset_meta"

    dataset: str = Field(primary_key=True)
    ref_month: str
    source_label: str
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    version: str
    is_sample: bool
    row_count: int


class DatasetPartition(SQLModel, table=True):
    """A prebuilt response body. A known region has a row even when it has no data."""

    __tablename__ = "dataset_partition"

    dataset: str = Field(primary_key=True)
    # A region code, or "" for a dataset that is not partitioned.
    partition_key: str = Field(primary_key=True)
    # Stored without the quotes of the HTTP header.
    etag: str
    gzip_body: bytes

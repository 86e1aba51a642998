import gzip
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from chulgeun.api.application import create_app
from chulgeun.core.settings import Settings
from chulgeun.models.publication import DatasetMeta, DatasetPartition


@pytest.fixture
def client(database_url):
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        yield client


@pytest.fixture
def publish_partition(engine):
    def publish(dataset="regions", partition_key="", body=b'{"rows":[]}', version="v1"):
        meta = DatasetMeta(
            dataset=dataset,
            ref_month="2026-12",
            source_label="국토교통부",
            fetched_at=datetime(2027, 1, 2, 3, 4, 5, tzinfo=UTC),
            version=version,
            is_sample=False,
            row_count=0,
        )
        partition = DatasetPartition(
            dataset=dataset,
            partition_key=partition_key,
            etag=f"etag-{version}",
            gzip_body=gzip.compress(body),
        )
        with Session(engine) as session, session.begin():
            session.merge(meta)
            session.merge(partition)

    return publish

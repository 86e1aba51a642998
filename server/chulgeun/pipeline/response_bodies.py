"""Turns a dataset's rows into versioned, gzipped response bodies."""

import gzip
import hashlib
import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, datetime

from chulgeun.models.publication import DatasetMeta, DatasetPartition
from chulgeun.pipeline.datasets import DatasetContent
from chulgeun.sources.catalogue import SAMPLE_CREDIT, SOURCE_CREDITS

HASH_LENGTH = 16
DEFAULT_GZIP_LEVEL = 6
# Home downloads ten of these partitions at once, so they justify the slowest level.
GZIP_LEVELS = {"purchase-complexes": 9, "jeonse-complexes": 9}


@dataclass(frozen=True)
class PreparedDataset:
    meta: DatasetMeta
    partitions: list[DatasetPartition]


def prepare_dataset(
    content: DatasetContent, ref_months: dict[str, str], *, is_sample: bool
) -> PreparedDataset:
    """The same content always gives the same version, ETags and bytes."""
    ref_month = ref_months[content.sources[0]]
    envelope = {"dataset": content.name, "refMonth": ref_month, "isSample": is_sample}
    content_hash = hashlib.sha256(json.dumps(envelope).encode())
    for key, rows in content.partitions.items():
        content_hash.update(key.encode())
        content_hash.update(rows)
    version = content_hash.hexdigest()[:HASH_LENGTH]
    envelope_json = json.dumps({**envelope, "version": version}, separators=(",", ":")).encode()

    def create_partition(key: str) -> DatasetPartition:
        body = b'%s,"rows":%s}' % (envelope_json.removesuffix(b"}"), content.partitions[key])
        gzip_body = gzip.compress(body, GZIP_LEVELS.get(content.name, DEFAULT_GZIP_LEVEL), mtime=0)
        etag = hashlib.sha256(gzip_body).hexdigest()[:HASH_LENGTH]
        return DatasetPartition(
            dataset=content.name, partition_key=key, etag=etag, gzip_body=gzip_body
        )

    with ThreadPoolExecutor() as executor:
        partitions = list(executor.map(create_partition, content.partitions))
    source_credits = ", ".join(SOURCE_CREDITS[source] for source in content.sources)
    meta = DatasetMeta(
        dataset=content.name,
        ref_month=ref_month,
        source_label=SAMPLE_CREDIT if is_sample else source_credits,
        fetched_at=datetime.now(UTC).replace(microsecond=0),
        version=version,
        is_sample=is_sample,
        row_count=content.row_count,
    )
    return PreparedDataset(meta, partitions)

"""Serves a prebuilt response body with content negotiation, an ETag and cache headers."""

import gzip
import re
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, HTTPException, Query, Request, Response
from sqlalchemy import Engine, bindparam
from sqlmodel import select

from chulgeun.api.dependencies import EngineDependency
from chulgeun.api.errors import NoPublishedDataError
from chulgeun.models.publication import DatasetMeta, DatasetPartition

PARTITION_KEY_PATTERN = re.compile(r"[0-9]*")
ZERO_QUALITY_PATTERN = re.compile(r"q=0(\.0*)?")

# One statement reads the version and the body, so both come from the same import.
PARTITION_QUERY = select(
    DatasetMeta.version, DatasetPartition.etag, DatasetPartition.gzip_body
).where(
    DatasetMeta.dataset == DatasetPartition.dataset,
    DatasetPartition.dataset == bindparam("dataset"),
    DatasetPartition.partition_key == bindparam("partition_key"),
)


def accepts_gzip(accept_encoding: str) -> bool:
    is_accepted_by_coding = {}
    for entry in accept_encoding.lower().split(","):
        coding, _, quality = entry.partition(";")
        is_accepted_by_coding[coding.strip()] = not ZERO_QUALITY_PATTERN.fullmatch(quality.strip())
    return is_accepted_by_coding.get("gzip", is_accepted_by_coding.get("*", False))


def matches_etag(if_none_match: str, etag: str) -> bool:
    return if_none_match == "*" or f'"{etag}"' in if_none_match


def get_cache_control(requested_version: str | None, published_version: str) -> str:
    if requested_version is None:
        return "public, no-cache"
    if requested_version == published_version:
        return "public, max-age=31536000, immutable"
    # The URL names other content than this body, so no cache may store the body under it.
    return "no-store"


@dataclass
class PartitionResponder:
    """Builds the response to one dataset request."""

    request: Request
    engine: Engine
    requested_version: str | None

    def build_response(self, dataset: str, partition_key: str = "") -> Response:
        published_version, etag, gzip_body = self.load_partition(dataset, partition_key)
        headers = {
            "Cache-Control": get_cache_control(self.requested_version, published_version),
            # Weak, because the gzip and identity encodings share it.
            "ETag": f'W/"{etag}"',
            "Vary": "Accept-Encoding",
        }
        if matches_etag(self.request.headers.get("If-None-Match", ""), etag):
            return Response(status_code=304, headers=headers)
        if accepts_gzip(self.request.headers.get("Accept-Encoding", "")):
            headers["Content-Encoding"] = "gzip"
            return Response(gzip_body, headers=headers, media_type="application/json")
        return Response(gzip.decompress(gzip_body), headers=headers, media_type="application/json")

    def load_partition(self, dataset: str, partition_key: str) -> tuple[str, str, bytes]:
        """Return the dataset's version, and the partition's ETag and gzipped body."""
        with self.engine.connect() as connection:
            # PostgreSQL raises an error for some characters that a URL can contain, such as NUL.
            if PARTITION_KEY_PATTERN.fullmatch(partition_key):
                parameters = {"dataset": dataset, "partition_key": partition_key}
                row = connection.execute(PARTITION_QUERY, parameters).first()
                if row is not None:
                    return row.version, row.etag, row.gzip_body
            if connection.scalar(select(DatasetMeta.dataset).limit(1)) is None:
                raise NoPublishedDataError
        raise HTTPException(404, f"Dataset {dataset} has no partition for this region code.")


# FastAPI would run a synchronous dependency in its thread pool, which lowers throughput.
async def create_partition_responder(
    request: Request,
    engine: EngineDependency,
    version: Annotated[
        str | None, Query(description="The dataset's version in `/meta`, used as a cache key.")
    ] = None,
) -> PartitionResponder:
    return PartitionResponder(request, engine, version)


PartitionResponderDependency = Annotated[PartitionResponder, Depends(create_partition_responder)]

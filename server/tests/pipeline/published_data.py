"""Runs an import and reads back what it published."""

import gzip
import io
import json
import re
from dataclasses import dataclass, field

from rich.console import Console
from sqlmodel import Session, select

from chulgeun.models.publication import DatasetMeta, DatasetPartition
from chulgeun.pipeline.import_sources import import_sources
from chulgeun.schemas import datasets as schemas

RESPONSE_MODELS = {
    "regions": schemas.RegionsResponse,
    "sigungu-boundaries": schemas.BoundariesResponse,
    "dong-boundaries": schemas.BoundariesResponse,
    "workplace-density": schemas.WorkplaceDensityResponse,
    "subway-stations": schemas.SubwayStationsResponse,
    "complex-points": schemas.ComplexPointsResponse,
    "residence-stats": schemas.ResidenceStatsResponse,
    "purchase-complexes": schemas.ComplexSummariesResponse,
    "jeonse-complexes": schemas.ComplexSummariesResponse,
    "complex-details": schemas.ComplexDetailsResponse,
}


@dataclass
class PublishedData:
    meta: dict
    # Both by (dataset, partition key).
    gzip_bodies: dict = field(repr=False)
    etags: dict = field(repr=False)
    output: str = field(default="", compare=False)

    def list_partition_keys(self, dataset):
        return sorted(key for name, key in self.gzip_bodies if name == dataset)

    def get_body(self, dataset, partition_key=""):
        return json.loads(gzip.decompress(self.gzip_bodies[dataset, partition_key]))

    def get_rows(self, dataset, partition_key="", **fields):
        """Return the partition's rows that have the given field values."""
        rows = self.get_body(dataset, partition_key)["rows"]
        return [row for row in rows if all(row[name] == fields[name] for name in fields)]

    def get_row(self, dataset, partition_key="", **fields):
        (row,) = self.get_rows(dataset, partition_key, **fields)
        return row

    def get_summary_counts(self, source):
        """Return the numbers of rows read, stored and rejected in the printed summary."""
        counts = re.search(rf" {source}\W+([\d,]+)\W+([\d,]+)\W+([\d,]+)", self.output).groups()
        return tuple(int(count.replace(",", "")) for count in counts)


def load_published_data(engine, output=""):
    with Session(engine) as session:
        meta = {row.dataset: row.model_dump() for row in session.exec(select(DatasetMeta))}
        partitions = {
            (row.dataset, row.partition_key): row for row in session.exec(select(DatasetPartition))
        }
    gzip_bodies = {key: row.gzip_body for key, row in partitions.items()}
    etags = {key: row.etag for key, row in partitions.items()}
    return PublishedData(meta, gzip_bodies, etags, output)


def run_import(source_directory, engine, **options):
    output = io.StringIO()
    import_sources(source_directory, engine, console=Console(file=output), **options)
    return load_published_data(engine, output.getvalue())

"""Response bodies of `/meta` and `/datasets`."""

from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, Field

from chulgeun.schemas.common import ResponseModel
from chulgeun.schemas.complexes import ComplexDetail, ComplexPoint, ComplexSummary
from chulgeun.schemas.regions import (
    Region,
    RegionBoundary,
    ResidenceStat,
    SubwayStation,
    WorkplaceDensity,
)

RowT = TypeVar("RowT")
Month = Annotated[str, Field(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$")]
Version = Annotated[
    str, Field(description="A hash of the content of all the dataset's partitions.")
]


class DatasetMeta(ResponseModel):
    dataset: str
    ref_month: Month
    source_label: str
    fetched_at: AwareDatetime
    version: Version
    is_sample: bool


class DatasetResponse(ResponseModel, Generic[RowT]):
    dataset: str
    ref_month: Month
    version: Version
    is_sample: bool
    rows: list[RowT]


class RegionsResponse(DatasetResponse[Region]):
    """Provinces, districts, groups of districts, and dongs."""


class BoundariesResponse(DatasetResponse[RegionBoundary]):
    """Simplified boundaries of the districts or the dongs."""


class WorkplaceDensityResponse(DatasetResponse[WorkplaceDensity]):
    """Pension members by the district and the dong of their workplace."""


class SubwayStationsResponse(DatasetResponse[SubwayStation]):
    """Stations with their lines."""


class ComplexPointsResponse(DatasetResponse[ComplexPoint]):
    """Complexes that are more than 300 m from a station."""


class ResidenceStatsResponse(DatasetResponse[ResidenceStat]):
    """Where the pension members who work in one statistics region live."""


class ComplexSummariesResponse(DatasetResponse[ComplexSummary]):
    """One statistics region's complexes, with 12 months of contracts of one deal type."""


class ComplexDetailsResponse(DatasetResponse[ComplexDetail]):
    """One dong's complexes, with up to 36 months of contracts of both deal types."""

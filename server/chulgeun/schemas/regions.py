"""Rows of the datasets that describe regions, their workers and their stations."""

from typing import Annotated, Literal

from pydantic import Field, NonNegativeFloat, NonNegativeInt

from chulgeun.schemas.common import Latitude, Longitude, RegionCode, ResponseModel

Position = Annotated[list[float], Field(min_length=2, max_length=2)]
LinearRing = Annotated[list[Position], Field(min_length=4)]


class Region(ResponseModel):
    code: RegionCode
    level: Literal["sido", "sigungu", "sigungu-group", "dong"]
    name_ko: str
    parent_code: RegionCode | None
    centroid_lat: Latitude | None
    centroid_lng: Longitude | None
    stat_region_code: RegionCode | None = Field(
        description="The region for which residence statistics are published."
    )
    former_codes: list[RegionCode] = Field(description="Abolished codes that this region replaces.")


class Polygon(ResponseModel):
    """A GeoJSON Polygon in WGS 84."""

    type: Literal["Polygon"]
    coordinates: list[LinearRing]


class MultiPolygon(ResponseModel):
    """A GeoJSON MultiPolygon in WGS 84."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[LinearRing]]


class RegionBoundary(ResponseModel):
    region_code: RegionCode
    boundary: Polygon | MultiPolygon


class WorkplaceDensity(ResponseModel):
    region_code: RegionCode
    worker_count: NonNegativeInt | None
    per_km2: NonNegativeFloat | None


class ResidenceStat(ResponseModel):
    """Pension members who work in the partition's region and live in `residenceCode`."""

    residence_code: RegionCode
    age_band: Literal["all", "20", "30", "40", "50", "60+"]
    sex: Literal["all", "M", "F"]
    worker_count: NonNegativeInt | None


class SubwayStation(ResponseModel):
    id: str
    name: str
    line_names: list[str]
    dong_code: RegionCode | None
    lat: Latitude
    lng: Longitude

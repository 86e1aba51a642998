"""The reference data, for queries in SQL. The API serves prebuilt bodies of the same data.

The importer replaces all these tables together, so they have no foreign keys, which would slow
COPY down.
"""

from datetime import date
from typing import Any

from sqlalchemy import JSON
from sqlmodel import Field, SQLModel


class Region(SQLModel, table=True):
    __tablename__ = "region"

    code: str = Field(primary_key=True)
    level: str
    name_ko: str
    parent_code: str | None
    stat_region_code: str | None
    centroid_lat: float | None
    centroid_lng: float | None
    # A simplified GeoJSON geometry, for districts and dongs.
    boundary: dict[str, Any] | None = Field(sa_type=JSON)


class ResidenceStat(SQLModel, table=True):
    __tablename__ = "residence_stat"

    workplace_code: str = Field(primary_key=True)
    residence_code: str = Field(primary_key=True)
    age_band: str = Field(primary_key=True)
    sex: str = Field(primary_key=True)
    worker_count: int | None
    ref_month: str


class WorkplaceDensity(SQLModel, table=True):
    __tablename__ = "workplace_density"

    region_code: str = Field(primary_key=True)
    worker_count: int | None
    per_km2: float | None
    ref_month: str


class Complex(SQLModel, table=True):
    __tablename__ = "complex"

    id: str = Field(primary_key=True)
    name: str
    type: str
    dong_code: str
    pnu: str | None
    lat: float | None
    lng: float | None
    build_year: int | None
    units: int | None
    subway_station_id: str | None
    subway_distance_m: int | None
    bus_stop_name: str | None
    bus_stop_distance_m: int | None


class Transaction(SQLModel, table=True):
    __tablename__ = "complex_transaction"

    # A row number. The publisher gives contracts no id, so it changes between imports.
    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    complex_id: str
    deal_type: str
    contract_date: date
    area_m2: float
    floor: int | None
    price_manwon: int
    cancelled: bool
    is_renewal: bool
    is_direct_sale: bool


class TransitStop(SQLModel, table=True):
    __tablename__ = "transit_stop"

    kind: str = Field(primary_key=True)
    id: str = Field(primary_key=True)
    name: str
    lat: float
    lng: float

"""Rows of the datasets that describe complexes and their transactions."""

from typing import Literal

from pydantic import Field, NonNegativeFloat, NonNegativeInt

from chulgeun.schemas.common import Latitude, Longitude, RegionCode, ResponseModel


class NearestSubway(ResponseModel):
    station_id: str
    distance_m: NonNegativeInt


class NearestBusStop(ResponseModel):
    name: str
    distance_m: NonNegativeInt


class RecentTransaction(ResponseModel):
    """A contract of the last 12 months that is not cancelled."""

    contract_date: str = Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$")
    area_m2: NonNegativeFloat
    floor: int | None
    price_manwon: NonNegativeInt
    is_renewal: bool


class Transaction(RecentTransaction):
    """A contract of the last 36 months."""

    deal_type: Literal["purchase", "jeonse"]
    cancelled: bool
    is_direct_sale: bool


class Complex(ResponseModel):
    id: str
    name: str
    type: Literal["apartment", "villa", "officetel"]
    dong_code: RegionCode
    lat: Latitude | None
    lng: Longitude | None
    build_year: int | None
    units: NonNegativeInt | None
    nearest_subway: NearestSubway | None
    nearest_bus_stop: NearestBusStop | None


class ComplexSummary(Complex):
    transactions: list[RecentTransaction]


class ComplexDetail(Complex):
    transactions: list[Transaction]


class ComplexPoint(ResponseModel):
    id: str
    lat: Latitude
    lng: Longitude
    subway_distance_m: NonNegativeInt

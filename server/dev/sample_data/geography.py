"""The districts, dongs, stations and land outlines in `tables/`."""

import csv
import math
from dataclasses import dataclass
from pathlib import Path
from random import Random

import shapely
from shapely import Point, Polygon

TABLES_DIRECTORY = Path(__file__).parent / "tables"
SIDO_NAMES = {"11": "서울특별시", "28": "인천광역시", "41": "경기도"}

# A planar approximation for the latitude of Seoul.
METRES_PER_DEGREE_LAT = 111_000
METRES_PER_DEGREE_LNG = 88_000


@dataclass(frozen=True)
class District:
    code: str
    name: str
    # The 5-digit code in the pension file, which predates the latest reorganisations.
    pension_code: str
    worker_count: int
    resident_count: int
    # The purchase price of a typical apartment.
    price_manwon_per_m2: int

    @property
    def sido_name(self) -> str:
        return SIDO_NAMES[self.code[:2]]

    @property
    def full_name(self) -> str:
        return f"{self.sido_name} {self.name}"


@dataclass(frozen=True)
class Dong:
    code: str
    name: str
    district: District
    location: Point

    @property
    def full_name(self) -> str:
        return f"{self.district.full_name} {self.name}"


@dataclass(frozen=True)
class Station:
    name: str
    # Spelled as in the published file; the importer normalises them.
    line_names: list[str]
    location: Point


def read_table(file_name: str) -> list[dict[str, str]]:
    with (TABLES_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def parse_location(row: dict[str, str]) -> Point:
    return Point(float(row["lng"]), float(row["lat"]))


def load_dongs() -> list[Dong]:
    districts_by_prefix = {
        row["code"][:5]: District(
            code=row["code"],
            name=row["name"],
            pension_code=row["pension_code"],
            worker_count=int(row["worker_count"]),
            resident_count=int(row["resident_count"]),
            price_manwon_per_m2=int(row["price_manwon_per_m2"]),
        )
        for row in read_table("districts.csv")
    }
    return [
        Dong(row["code"], row["name"], districts_by_prefix[row["code"][:5]], parse_location(row))
        for row in read_table("dongs.csv")
    ]


def load_stations() -> list[Station]:
    return [
        Station(row["name"], row["line_names"].split("|"), parse_location(row))
        for row in read_table("stations.csv")
    ]


def load_outlines() -> list[Polygon]:
    """Return rough outlines of Seoul, of the islands and, last, of the whole mainland."""
    return [shapely.from_wkt(row["wkt"]) for row in read_table("outlines.csv")]


def group_by_district(dongs: list[Dong]) -> dict[District, list[Dong]]:
    dongs_by_district: dict[District, list[Dong]] = {}
    for dong in dongs:
        dongs_by_district.setdefault(dong.district, []).append(dong)
    return dongs_by_district


def estimate_distance_m(start: Point, end: Point) -> float:
    return math.hypot(
        (end.x - start.x) * METRES_PER_DEGREE_LNG, (end.y - start.y) * METRES_PER_DEGREE_LAT
    )


def generate_nearby_point(centre: Point, max_distance_m: float, random: Random) -> Point:
    distance_m = max_distance_m * random.uniform(0.2, 1)
    angle = random.uniform(0, math.tau)
    return Point(
        round(centre.x + distance_m * math.cos(angle) / METRES_PER_DEGREE_LNG, 6),
        round(centre.y + distance_m * math.sin(angle) / METRES_PER_DEGREE_LAT, 6),
    )

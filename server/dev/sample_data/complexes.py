"""Generates fictional complexes."""

from dataclasses import dataclass
from random import Random

from shapely import MultiPolygon, Point

from dev.sample_data.geography import Dong, Station, generate_nearby_point

NAME_PREFIXES = (
    "가람", "고운", "나래", "너울", "노을", "누리", "늘봄", "다솜", "다온", "도담",
    "라온", "마루", "미리내", "바른", "별하", "보람", "새론", "소담", "아라", "여울",
    "온새미", "윤슬", "이든", "하람", "한결", "해솔",
)  # fmt: skip
MISSING_PARCEL_PROBABILITY = 0.04
MISSING_UNITS_PROBABILITY = 0.1
UNNAMED_VILLA_PROBABILITY = 0.08
NEAR_STATION_PROBABILITY = 0.45


@dataclass(frozen=True)
class BuildingType:
    # The name that the transaction downloads use.
    label: str
    name_suffixes: tuple[str, ...]
    areas_m2: tuple[int, ...]
    complexes_per_dong: int
    units_range: tuple[int, int]
    top_floor_range: tuple[int, int]
    contract_count_range: tuple[int, int]
    # The price per m², relative to the district's apartments.
    price_factor: float
    jeonse_ratio_range: tuple[float, float]


APARTMENT = BuildingType(
    label="아파트",
    name_suffixes=("아파트", "마을1단지", "마을2단지", "파크뷰", "숲속마을", "센트럴포레스트"),
    areas_m2=(49, 59, 74, 84, 114),
    complexes_per_dong=4,
    units_range=(180, 2400),
    top_floor_range=(12, 35),
    contract_count_range=(16, 70),
    price_factor=1,
    jeonse_ratio_range=(0.45, 0.68),
)
VILLA = BuildingType(
    label="연립다세대",
    name_suffixes=("빌라", "하우스", "빌리지", "맨션"),
    areas_m2=(29, 36, 44, 52, 59),
    complexes_per_dong=3,
    units_range=(8, 32),
    top_floor_range=(3, 5),
    contract_count_range=(1, 12),
    price_factor=0.48,
    jeonse_ratio_range=(0.62, 0.85),
)
OFFICETEL = BuildingType(
    label="오피스텔",
    name_suffixes=("오피스텔", "타워", "스퀘어", "시티"),
    areas_m2=(19, 24, 29, 42),
    complexes_per_dong=2,
    units_range=(60, 600),
    top_floor_range=(10, 22),
    contract_count_range=(10, 40),
    price_factor=0.58,
    jeonse_ratio_range=(0.78, 0.94),
)
BUILDING_TYPES = (APARTMENT, VILLA, OFFICETEL)


@dataclass(frozen=True)
class Parcel:
    dong: Dong
    main_number: int
    sub_number: int

    @property
    def number(self) -> str:
        return f"{self.main_number}-{self.sub_number}" if self.sub_number else str(self.main_number)

    @property
    def pnu(self) -> str:
        return f"{self.dong.code}1{self.main_number:04}{self.sub_number:04}"


@dataclass(frozen=True)
class Complex:
    name: str
    building_type: BuildingType
    parcel: Parcel
    location: Point
    build_year: int
    units: int
    top_floor: int
    areas_m2: list[float]
    price_manwon_per_m2: float
    jeonse_ratio: float
    is_in_parcel_file: bool
    is_in_register: bool


def generate_complexes(
    boundaries: dict[Dong, MultiPolygon], stations: list[Station], random: Random
) -> list[Complex]:
    building_types = [
        building_type
        for building_type in BUILDING_TYPES
        for _ in range(building_type.complexes_per_dong)
    ]
    complexes = []
    for dong, boundary in boundaries.items():
        dong_stations = [station for station in stations if boundary.contains(station.location)]
        dong_building_types = building_types + random.sample(building_types, random.randint(0, 4))
        name_prefixes = random.sample(NAME_PREFIXES, len(dong_building_types))
        main_numbers = random.sample(range(100, 1000), len(dong_building_types))
        for building_type, name_prefix, main_number in zip(
            dong_building_types, name_prefixes, main_numbers, strict=True
        ):
            sub_number = 0 if building_type is APARTMENT else random.randint(1, 40)
            parcel = Parcel(dong, main_number, sub_number)
            location = generate_location(dong, boundary, dong_stations, random)
            complexes.append(generate_complex(building_type, name_prefix, parcel, location, random))
    return complexes


def generate_location(
    dong: Dong, boundary: MultiPolygon, stations: list[Station], random: Random
) -> Point:
    """Return a point in `boundary`, near one of `stations` or near the dong's centre."""
    while True:
        if stations and random.random() < NEAR_STATION_PROBABILITY:
            location = generate_nearby_point(random.choice(stations).location, 480, random)
        else:
            location = generate_nearby_point(dong.location, 1200, random)
        if boundary.contains(location):
            return location


def generate_complex(
    building_type: BuildingType, name_prefix: str, parcel: Parcel, location: Point, random: Random
) -> Complex:
    is_unnamed = building_type is VILLA and random.random() < UNNAMED_VILLA_PROBABILITY
    name = name_prefix + random.choice(building_type.name_suffixes)
    build_year = random.randint(1988, 2023)
    age_factor = 1 + (build_year - 2006) * 0.01
    price_factor = building_type.price_factor * age_factor * random.uniform(0.85, 1.15)
    return Complex(
        name=f"({parcel.number})" if is_unnamed else name,
        building_type=building_type,
        parcel=parcel,
        location=location,
        build_year=build_year,
        units=random.randint(*building_type.units_range),
        top_floor=random.randint(*building_type.top_floor_range),
        areas_m2=[
            area_m2 + random.randint(10, 99) / 100
            for area_m2 in random.sample(building_type.areas_m2, random.randint(2, 3))
        ],
        price_manwon_per_m2=parcel.dong.district.price_manwon_per_m2 * price_factor,
        jeonse_ratio=random.uniform(*building_type.jeonse_ratio_range),
        is_in_parcel_file=random.random() >= MISSING_PARCEL_PROBABILITY,
        # The published register has no officetels.
        is_in_register=building_type is not OFFICETEL
        and random.random() >= MISSING_UNITS_PROBABILITY,
    )

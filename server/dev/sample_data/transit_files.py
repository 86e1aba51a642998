"""Writes the subway stations and fictional bus stops."""

from pathlib import Path
from random import Random

from openpyxl import Workbook

from dev.sample_data.complexes import Complex
from dev.sample_data.csv_files import write_csv
from dev.sample_data.geography import Station, generate_nearby_point

REFERENCE_DATE = "2026-11-30"
BUS_STOP_ID_PREFIXES = {"11": "SEB", "28": "ICB", "41": "GGB"}
BUS_STOP_NAME_SUFFIXES = ("입구", "사거리", "공원", "우체국", "도서관", "시장", "행정복지센터")


def write_subway_stations(output_directory: Path, stations: list[Station]) -> None:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("표준데이터 역사")
    sheet.append(("역번호", "역사명", "노선명", "역위도", "역경도", "데이터기준일자"))
    for number, station in enumerate(stations, start=1):
        lat, lng = station.location.y, station.location.x
        for line_name in station.line_names:
            sheet.append((f"{number:04}", station.name, line_name, lat, lng, REFERENCE_DATE))
    output_directory.mkdir(parents=True, exist_ok=True)
    workbook.save(output_directory / "subway_stations.xlsx")


def write_bus_stops(output_directory: Path, complexes: list[Complex], random: Random) -> None:
    header = ("정류장번호", "정류장명", "위도", "경도", "정보수집일")
    rows = []
    for number, complex_ in enumerate(complexes, start=1):
        dong = complex_.parcel.dong
        stop_id = f"{BUS_STOP_ID_PREFIXES[dong.code[:2]]}{number:09}"
        name = dong.name + random.choice(BUS_STOP_NAME_SUFFIXES)
        location = generate_nearby_point(complex_.location, 400, random)
        rows.append((stop_id, name, location.y, location.x, REFERENCE_DATE))
    write_csv(output_directory / "bus_stops.csv", [header, *rows])

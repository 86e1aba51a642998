"""Writes the parcel coordinates and the complex register."""

from pathlib import Path

from dev.sample_data.complexes import APARTMENT, Complex
from dev.sample_data.csv_files import write_csv

REGISTER_HEADER = (
    "단지고유번호", "필지고유번호", "주소",
    "단지명_공시가격", "단지명_건축물대장", "단지명_도로명주소",
    "단지종류", "세대수", "사용승인일",
)  # fmt: skip


def write_parcels(output_directory: Path, complexes: list[Complex]) -> None:
    rows = [
        (complex_.parcel.pnu, complex_.location.y, complex_.location.x)
        for complex_ in complexes
        if complex_.is_in_parcel_file
    ]
    write_csv(output_directory / "parcels.csv", [("pnu", "lat", "lng"), *rows], "utf-8")


def write_complex_register(output_directory: Path, complexes: list[Complex]) -> None:
    rows = [
        (
            f"{complex_.parcel.dong.code[:5]}{index:09}",
            complex_.parcel.pnu,
            f"{complex_.parcel.dong.full_name} {complex_.parcel.number}",
            *[complex_.name] * 3,
            1 if complex_.building_type is APARTMENT else 3,
            complex_.units,
            f"{complex_.build_year}-06-30",
        )
        for index, complex_ in enumerate(complexes)
        if complex_.is_in_register
    ]
    write_csv(output_directory / "complex_register.csv", [REGISTER_HEADER, *rows], "utf-8-sig")

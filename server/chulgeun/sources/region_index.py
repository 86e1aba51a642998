"""Resolves the codes and addresses of every generation to current regions.

A legal code has 10 digits: province (2), district (3), dong (3) and 리 (2). An area is a dong or
a 리.
"""

import re
from collections.abc import Iterable
from typing import NamedTuple

import polars as pl

from chulgeun.sources.code_changes import DISTRICT_SUCCESSORS, RENAMED_AREAS
from chulgeun.sources.values import ValueType


class CodeEntry(NamedTuple):
    code: str
    address: str
    is_active: bool


def get_sido_code(code: str) -> str:
    return code[:2].ljust(10, "0")


def get_district_code(code: str) -> str:
    return code[:5].ljust(10, "0")


def get_dong_code(code: str) -> str:
    return code[:8].ljust(10, "0")


class RegionIndex:
    def __init__(self, entries: Iterable[CodeEntry]) -> None:
        areas = [entry for entry in sorted(entries) if entry.code != get_district_code(entry.code)]
        active_areas = [area for area in areas if area.is_active]

        # Each maps the code of a current region to its own name.
        self.sido_names: dict[str, str] = {}
        self.district_names: dict[str, str] = {}
        self.dong_names: dict[str, str] = {}
        self.ri_names: dict[str, str] = {}
        for area in active_areas:
            self._add_names(area)

        self._active_codes = {
            (get_district_code(area.code), *_get_area_names(area)): area.code
            for area in active_areas
        }
        # Maps the code of a current or abolished area to its current codes, the default first.
        self.area_successors = {
            area.code: codes for area in areas if (codes := self._match_area(area))
        }
        # The same by address, without whitespace. An active area overrides an abolished one.
        self.address_successors = {
            spelling: self.area_successors[area.code]
            for area in sorted(areas, key=lambda area: area.is_active)
            if area.code in self.area_successors
            for spelling in _list_spellings(area.address)
        }

    def resolve_district(self, code: str) -> list[str]:
        """Return the current districts for the first five digits of `code`."""
        if get_district_code(code) in self.district_names:
            return [get_district_code(code)]
        return [
            district_code
            for successor in DISTRICT_SUCCESSORS.get(code[:5], [])
            for district_code in self.resolve_district(successor)
        ]

    def resolve_dong(self, code: str) -> str | None:
        """Return the current dong for the first eight digits of `code`."""
        successors = self.area_successors.get(get_dong_code(code))
        return successors[0] if successors else None

    def find_areas_within(self, address: str) -> set[str]:
        """Return the current areas in the province, city, district, dong or 리 at `address`."""
        spelling = "".join(address.split())
        # A dong needs an exact match, because 당산동 is a prefix of 당산동1가.
        if codes := self.address_successors.get(spelling):
            return {*codes, *(code for code in self.ri_names if get_dong_code(code) in codes)}
        return {
            code
            for area_spelling, successors in self.address_successors.items()
            if area_spelling.startswith(spelling)
            for code in successors
        }

    def create_code_type(self, digit_count: int) -> ValueType:
        """Create the type of a code that starts with a current or former district."""
        prefixes = [
            code[:5]
            for code in [*self.district_names, *DISTRICT_SUCCESSORS]
            if self.resolve_district(code)
        ]
        pattern = f"^[0-9]{{{digit_count}}}$"
        return ValueType(
            f"a code of {digit_count} digits whose district is in region-codes/",
            lambda cell: pl.when(cell.str.contains(pattern), cell.str.head(5).is_in(prefixes)).then(
                cell
            ),
        )

    def update_pnu_codes(self, rows: pl.DataFrame) -> pl.DataFrame:
        """Rewrite the `pnu` column with current codes.

        A row of a split dong is repeated for each successor; a row of an unknown area is dropped.
        """
        successors = pl.DataFrame(
            [
                (code, new_code)
                for code, codes in self.area_successors.items()
                for new_code in codes
            ],
            schema=["area_code", "current_code"],
            orient="row",
        )
        return (
            rows.with_columns(area_code=pl.col("pnu").str.head(10))
            .join(successors, on="area_code", maintain_order="left")
            .with_columns(pnu=pl.col("current_code") + pl.col("pnu").str.slice(10))
            .select(rows.columns)
        )

    def _add_names(self, area: CodeEntry) -> None:
        sido_name, *district_words, name = area.address.split()
        if area.code != get_dong_code(area.code):
            self.ri_names[area.code] = name
            return
        self.sido_names[get_sido_code(area.code)] = sido_name
        # Some editions write 수원시장안구.
        district_name = re.sub(r"^(.{2,}시)(.+구)$", r"\1 \2", "".join(district_words))
        self.district_names[get_district_code(area.code)] = district_name
        self.dong_names[area.code] = name

    def _match_area(self, area: CodeEntry) -> list[str]:
        if area.is_active:
            return [area.code]
        codes = []
        for district_code in self.resolve_district(area.code):
            names = _get_area_names(area)
            new_names = [self._get_current_name(district_code, name) for name in names]
            code = self._active_codes.get((district_code, *new_names))
            # The code file can be older than a rename.
            if code := code or self._active_codes.get((district_code, *names)):
                codes.append(code)
        return codes

    def _get_current_name(self, district_code: str, name: str) -> str:
        for (old_district, old_name), new_name in RENAMED_AREAS.items():
            if name == old_name and district_code in self.resolve_district(old_district):
                name = new_name
        return name


def _get_area_names(area: CodeEntry) -> list[str]:
    """Return the dong's name, followed by the 리's name if the area is one."""
    word_count = 1 if area.code == get_dong_code(area.code) else 2
    return area.address.split()[-word_count:]


def _list_spellings(address: str) -> list[str]:
    # Older transaction downloads write 성남시 분당구 as 성남분당구.
    short_address = re.sub(r"^(경기도 \S+)시 ?(\S+구 )", r"\1\2", address)
    return ["".join(address.split()), "".join(short_address.split())]

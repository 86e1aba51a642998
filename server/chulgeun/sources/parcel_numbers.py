"""Parcel numbers (번지) and the 19-digit PNU."""

import polars as pl

from chulgeun.sources.values import ValueType, remove_whitespace

SURVEYED_PARCEL_PATTERN = r"^(?<mountain>산)?(?<main>[0-9]{1,4})(?:-(?<sub>[0-9]{1,4}))?$"
# Excel reads 28-1 and 1-64 as dates, and saves them as 01월 28일, 28-Jan, Jan-64 or 2026-01-28.
DATE_PATTERN = (
    r"[0-9]월|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|^[0-9]+[-./][0-9]+[-./][0-9]+"
)
# Among this many parcels, some always have a 부번 (the last four digits of the PNU).
MIN_ROW_COUNT_WITH_SUB_NUMBERS = 1000


def parse_pnu(cell: pl.Expr) -> pl.Expr:
    # Excel keeps 15 digits of a number, so it saves 1.16801E+18, or zeros as the last four digits.
    is_rounded = cell.str.ends_with("0000").all() & (cell.len() >= MIN_ROW_COUNT_WITH_SUB_NUMBERS)
    return pl.when(cell.str.contains("^[0-9]{19}$"), ~is_rounded).then(cell)


PNU = ValueType("a PNU of 19 exact digits (Excel rounds it unless it is opened as text)", parse_pnu)


def normalise_parcel(text: pl.Expr, main_number: pl.Expr, sub_number: pl.Expr) -> pl.Expr:
    """Return `608-1`, `산69-1`, a block number such as `가-238`, or "" if there is no number.

    `main_number` (본번) and `sub_number` (부번) lack the prefix, so they are used only where Excel
    has turned `text` (번지) into a date.
    """
    text = remove_whitespace(text)
    parcel = (
        pl.when(text.str.contains(DATE_PATTERN))
        .then(pl.concat_str(main_number, sub_number, separator="-"))
        .otherwise(text)
        # An underscore separates the fields of a complex id.
        .str.replace_all("_", "-", literal=True)
        .str.replace_all("0*([0-9]+)", "${1}")
        .str.strip_suffix("-0")
    )
    return pl.when(parcel.str.contains("[1-9]")).then(parcel).otherwise(pl.lit(""))


def build_pnu(area_code: pl.Expr, parcel: pl.Expr) -> pl.Expr:
    """Return the PNU of a normalised parcel number, or null for a block number or none."""
    parts = parcel.str.extract_groups(SURVEYED_PARCEL_PATTERN).struct
    return pl.concat_str(
        area_code,
        pl.when(parts["mountain"].is_null()).then(pl.lit("1")).otherwise(pl.lit("2")),
        parts["main"].str.zfill(4),
        parts["sub"].fill_null("0").str.zfill(4),
    )

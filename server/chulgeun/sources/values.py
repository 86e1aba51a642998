"""The types of value that table cells hold."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace

import polars as pl

CAPITAL_AREA_PREFIXES = ("11", "28", "41")
OTHER_PROVINCE_PATTERN = (
    "^(부산|대구|광주|대전|울산|세종|강원|충[청북남]|전[라북남]|경[상북남]|제주)"
)


@dataclass(frozen=True)
class ValueType:
    # Completes "expected ..." in the message for a rejected row.
    description: str
    # Converts a string column. An invalid cell becomes null.
    parse: Callable[[pl.Expr], pl.Expr]
    is_nullable: bool = False


def allow_missing(value_type: ValueType) -> ValueType:
    return replace(value_type, is_nullable=True)


def create_choice_type(values: Mapping[str, object], description: str = "") -> ValueType:
    """Create the type of a cell that holds one of the keys of `values`."""
    return ValueType(
        description or " or ".join(values),
        lambda cell: cell.replace_strict(values, default=None),
    )


def create_decimal_type(quantity: str, minimum: float, maximum: float) -> ValueType:
    return ValueType(
        f"{quantity} from {minimum} to {maximum}, with a decimal point",
        lambda cell: limit_range(cell.cast(pl.Float64, strict=False), minimum, maximum),
    )


def create_integer_type(quantity: str, minimum: int, maximum: int) -> ValueType:
    return ValueType(
        f"{quantity}: an integer from {minimum} to {maximum}",
        lambda cell: limit_range(parse_integer(cell), minimum, maximum),
    )


def limit_range(number: pl.Expr, minimum: float, maximum: float) -> pl.Expr:
    return pl.when(number.is_between(minimum, maximum)).then(number)


def parse_integer(cell: pl.Expr) -> pl.Expr:
    """Parse `1234`, `1,234` or `1234.0`. `1.234` and `12,34` are ambiguous, and become null."""
    cell = cell.str.strip_suffix(".0")
    integer = cell.str.replace_all(",", "", literal=True).cast(pl.Int32, strict=False)
    return pl.when(cell.str.contains(r"^-?([0-9]+|[0-9]{1,3}(,[0-9]{3})+)$")).then(integer)


def parse_month(cell: pl.Expr) -> pl.Expr:
    """Parse `2026-10` or `202610`, or what Excel makes of them: `2026-10-01`, `Oct-26`."""
    numeric_pattern = r"^([0-9]{4})[-./]?([0-9]{2})([-./][0-9]{2})?$"
    first_day = pl.coalesce(
        cell.str.replace(numeric_pattern, "${1}-${2}-01").str.to_date("%Y-%m-%d", strict=False),
        (cell + "-01").str.to_date("%b-%y-%d", strict=False),
    )
    return pl.when(first_day.dt.year() >= 2000).then(first_day)


def is_code_outside_capital_area(code: pl.Expr) -> pl.Expr:
    """A malformed code is not known to be outside, so that its row is rejected, not ignored."""
    is_outside = code.str.contains("^[0-9]{5}") & ~code.str.head(2).is_in(CAPITAL_AREA_PREFIXES)
    return is_outside.fill_null(False)


def is_address_outside_capital_area(address: pl.Expr) -> pl.Expr:
    return address.str.contains(OTHER_PROVINCE_PATTERN).fill_null(False)


def remove_whitespace(text: pl.Expr) -> pl.Expr:
    return text.str.replace_all(r"\s+", "")


def replace_control_characters(text: pl.Expr) -> pl.Expr:
    return text.str.replace_all(r"[[:cntrl:]]+", " ")


TEXT = ValueType("text", replace_control_characters)
MONTH = ValueType("a month such as 2026-10 or 202610", parse_month)
COUNT = create_integer_type("a count", 0, 10_000_000)
LATITUDE = create_decimal_type("a latitude", 33, 39)
LONGITUDE = create_decimal_type("a longitude", 124, 132)

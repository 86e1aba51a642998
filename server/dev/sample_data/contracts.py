"""Generates fictional sales and leases."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from dev.sample_data.complexes import VILLA, Complex

FIRST_CONTRACT_DATE = date(2025, 1, 1)
LAST_CONTRACT_DATE = date(2026, 12, 31)
PERIOD_DAYS = (LAST_CONTRACT_DATE - FIRST_CONTRACT_DATE).days
ANNUAL_PRICE_GROWTH = 0.04

SALE_PROBABILITY = 0.45
CANCELLATION_PROBABILITY = 0.04
DIRECT_SALE_PROBABILITY = 0.07
RENEWAL_PROBABILITY = 0.35
MONTHLY_RENT_PROBABILITY = 0.05
MISSING_FLOOR_PROBABILITY = 0.02
BASEMENT_PROBABILITY = 0.06


@dataclass(frozen=True)
class Contract:
    complex: Complex
    is_sale: bool
    contract_date: date
    area_m2: float
    floor: int | None
    # The sale price or the deposit.
    price_manwon: int
    monthly_rent_manwon: int
    is_cancelled: bool
    is_direct_sale: bool
    is_renewal: bool


def generate_contracts(complexes: list[Complex], random: Random) -> list[Contract]:
    return [
        generate_contract(complex_, random)
        for complex_ in complexes
        for _ in range(random.randint(*complex_.building_type.contract_count_range))
    ]


def generate_contract(complex_: Complex, random: Random) -> Contract:
    is_sale = random.random() < SALE_PROBABILITY
    is_renewal = not is_sale and random.random() < RENEWAL_PROBABILITY
    age_days = round(random.triangular(0, PERIOD_DAYS, mode=0))
    area_m2 = random.choice(complex_.areas_m2)

    price_manwon = complex_.price_manwon_per_m2 * area_m2 * random.uniform(0.95, 1.05)
    price_manwon *= 1 - ANNUAL_PRICE_GROWTH * age_days / 365
    if not is_sale:
        price_manwon *= complex_.jeonse_ratio
    if is_renewal:
        price_manwon *= 0.92
    monthly_rent_manwon = 0
    if not is_sale and random.random() < MONTHLY_RENT_PROBABILITY:
        monthly_rent_manwon = round(price_manwon * 0.004)
        price_manwon *= 0.1

    return Contract(
        complex=complex_,
        is_sale=is_sale,
        contract_date=LAST_CONTRACT_DATE - timedelta(days=age_days),
        area_m2=area_m2,
        floor=generate_floor(complex_, random),
        price_manwon=round_price(price_manwon),
        monthly_rent_manwon=monthly_rent_manwon,
        is_cancelled=is_sale and random.random() < CANCELLATION_PROBABILITY,
        is_direct_sale=is_sale and random.random() < DIRECT_SALE_PROBABILITY,
        is_renewal=is_renewal,
    )


def generate_floor(complex_: Complex, random: Random) -> int | None:
    if random.random() < MISSING_FLOOR_PROBABILITY:
        return None
    if complex_.building_type is VILLA and random.random() < BASEMENT_PROBABILITY:
        return -1
    return random.randint(1, complex_.top_floor)


def round_price(price_manwon: float) -> int:
    step_manwon = 500 if price_manwon >= 30_000 else 100
    return round(price_manwon / step_manwon) * step_manwon

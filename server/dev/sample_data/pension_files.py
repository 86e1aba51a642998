"""Writes the two pension files: residence statistics and workplaces."""

import math
from collections import Counter
from itertools import product
from pathlib import Path
from random import Random

from shapely import MultiPoint, Point

from dev.sample_data.csv_files import write_csv
from dev.sample_data.geography import District, Dong, estimate_distance_m, group_by_district

RESIDENCE_MONTH = "2025-12"
RESIDENCE_HEADER = (
    "기준년월", "거주지주소코드", "거주시도명", "거주시군구명",
    "직장주소코드", "직장시도명", "직장시군구명", "연령대", "성별", "가입자수", "동일지역여부",
)  # fmt: skip
# The key is the exclusive upper bound of a five-year band, as in the published file.
SHARE_BY_AGE_BAND = {
    20: 0.01,
    25: 0.06,
    30: 0.15,
    35: 0.17,
    40: 0.14,
    45: 0.14,
    50: 0.12,
    55: 0.12,
    60: 0.09,
}
MIN_PUBLISHED_COUNT = 3
COMMUTE_DECAY_DISTANCE_M = 9000

WORKPLACE_MONTH = "2026-10"
WORKPLACE_HEADER = (
    "자료생성년월", "사업장명", "사업장가입상태코드 1 등록 2 탈퇴",
    "사업장지번상세주소", "고객법정동주소코드", "가입자수",
)  # fmt: skip
BUSINESS_DONG_NAMES = {
    "가산동", "구로동", "마곡동", "매탄동", "문정동", "사직동", "삼성동", "삼평동",
    "상암동", "서초동", "송도동", "여의도동", "역삼동", "충무로1가",
}  # fmt: skip


def write_residence_stats(output_directory: Path, dongs: list[Dong], random: Random) -> None:
    centres = {
        district: MultiPoint([dong.location for dong in district_dongs]).centroid
        for district, district_dongs in group_by_district(dongs).items()
    }
    cells_by_code = {
        district.pension_code: (district.pension_code, district.sido_name, district.name)
        for district in centres
    }
    shares_by_code = {code: generate_demographic_shares(random) for code in cells_by_code}

    rows = []
    for (residence_code, workplace_code), commuter_count in count_commuters(centres).items():
        region_cells = (*cells_by_code[residence_code], *cells_by_code[workplace_code])
        is_same_region = int(residence_code == workplace_code)
        for (age_band, sex), share in shares_by_code[residence_code].items():
            count = round(commuter_count * share)
            if count >= MIN_PUBLISHED_COUNT:
                rows.append((RESIDENCE_MONTH, *region_cells, age_band, sex, count, is_same_region))
    write_csv(output_directory / "residence_stats.csv", [RESIDENCE_HEADER, *rows])


def count_commuters(centres: dict[District, Point]) -> Counter[tuple[str, str]]:
    """Distribute workers with a gravity model. Keys are (residence, workplace) pension codes."""
    commuter_counts: Counter[tuple[str, str]] = Counter()
    for workplace, workplace_centre in centres.items():
        weights = {
            residence: residence.resident_count
            * math.exp(-estimate_distance_m(centre, workplace_centre) / COMMUTE_DECAY_DISTANCE_M)
            for residence, centre in centres.items()
        }
        total_weight = sum(weights.values())
        for residence, weight in weights.items():
            key = (residence.pension_code, workplace.pension_code)
            commuter_counts[key] += round(workplace.worker_count * weight / total_weight)
    return commuter_counts


def generate_demographic_shares(random: Random) -> dict[tuple[int, str], float]:
    """Vary the shares by residence, so that the age and sex filters change the ranking."""
    return {
        (age_band, sex): SHARE_BY_AGE_BAND[age_band] / 2 * random.uniform(0.6, 1.4)
        for age_band, sex in product(SHARE_BY_AGE_BAND, ("F", "M"))
    }


def write_workplaces(output_directory: Path, dongs: list[Dong], random: Random) -> None:
    rows = []
    for district, district_dongs in group_by_district(dongs).items():
        weights = [
            random.uniform(4, 5) if dong.name in BUSINESS_DONG_NAMES else random.uniform(0.6, 1.4)
            for dong in district_dongs
        ]
        for dong, weight in zip(district_dongs, weights, strict=True):
            share = weight / sum(weights) * random.uniform(0.95, 1.05)
            worker_count = round(district.worker_count * share)
            rows.append(
                (WORKPLACE_MONTH, "예시 사업장", 1, dong.full_name, dong.code, worker_count)
            )
    write_csv(output_directory / "workplaces.csv", [WORKPLACE_HEADER, *rows])

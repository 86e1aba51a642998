"""Writes the six transaction downloads: sales and leases of each building type."""

from collections import defaultdict
from pathlib import Path

from dev.sample_data.complexes import VILLA
from dev.sample_data.contracts import FIRST_CONTRACT_DATE, LAST_CONTRACT_DATE, Contract
from dev.sample_data.csv_files import write_csv

DOWNLOAD_TIMESTAMP = "20270102090000"


def write_transactions(output_directory: Path, contracts: list[Contract]) -> None:
    rows_by_kind = defaultdict(list)
    for contract in contracts:
        deal_label = "매매" if contract.is_sale else "전월세"
        deal_cells = (
            format_sale_cells(contract) if contract.is_sale else format_lease_cells(contract)
        )
        kind = f"{contract.complex.building_type.label}({deal_label})"
        rows_by_kind[kind].append(format_common_cells(contract) | deal_cells)

    for kind, rows in rows_by_kind.items():
        header = ("NO", *rows[0])
        numbered_rows = [(number, *row.values()) for number, row in enumerate(rows, start=1)]
        write_csv(
            output_directory / f"{kind}_실거래가_{DOWNLOAD_TIMESTAMP}.csv",
            [*format_preamble(kind), header, *numbered_rows],
        )


def format_preamble(kind: str) -> list[list[str]]:
    return [
        ["□ 예시 데이터입니다. 실제 거래가 아닙니다."],
        ["□ 검색조건"],
        [f"계약일자 : {FIRST_CONTRACT_DATE} ~ {LAST_CONTRACT_DATE}"],
        [f"실거래구분 : {kind}"],
        ["주소구분 : 지번주소"],
        *([f"{name} : 전체"] for name in ("시도", "시군구", "읍면동", "면적", "금액선택")),
    ]


def format_common_cells(contract: Contract) -> dict[str, object]:
    parcel = contract.complex.parcel
    name_column = "건물명" if contract.complex.building_type is VILLA else "단지명"
    return {
        "시군구": parcel.dong.full_name,
        "번지": parcel.number,
        "본번": f"{parcel.main_number:04}",
        "부번": f"{parcel.sub_number:04}",
        name_column: contract.complex.name,
        "전용면적(㎡)": f"{contract.area_m2:.4f}",
        "계약년월": f"{contract.contract_date:%Y%m}",
        "계약일": f"{contract.contract_date:%d}",
        "층": contract.floor or "-",
        "건축년도": contract.complex.build_year,
    }


def format_sale_cells(contract: Contract) -> dict[str, object]:
    return {
        "거래금액(만원)": f"{contract.price_manwon:,}",
        "해제사유발생일": f"{LAST_CONTRACT_DATE:%Y%m%d}" if contract.is_cancelled else "-",
        "거래유형": "직거래" if contract.is_direct_sale else "중개거래",
    }


def format_lease_cells(contract: Contract) -> dict[str, object]:
    return {
        "전월세구분": "월세" if contract.monthly_rent_manwon else "전세",
        "보증금(만원)": f"{contract.price_manwon:,}",
        "월세금(만원)": contract.monthly_rent_manwon,
        "계약구분": "갱신" if contract.is_renewal else "신규",
    }

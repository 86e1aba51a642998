"""The sources, by the name of their directory, with the credit that `/meta` gives each."""

SOURCE_CREDITS = {
    "region-codes": "국토교통부 법정동코드",
    "boundaries": "국토교통부 법정구역정보",
    "residence-stats": "국민연금공단 직장 거주지 이동 데이터",
    "workplaces": "국민연금공단 국민연금 가입 사업장 내역",
    "transactions": "국토교통부 실거래가 공개시스템",
    "parcels": "국토교통부 연속지적도형정보",
    "complex-register": "한국부동산원 공동주택 단지 식별정보",
    "subway-stations": "국가철도공단 도시철도역사정보",
    "bus-stops": "국토교통부 전국 버스정류장 위치정보",
}
SAMPLE_CREDIT = "예시 데이터"

"""Reorganisations of districts and dongs. Add a row here when the government announces one.

Dongs are matched by name within a district's successors, because a reorganisation also renumbers
them.
"""

# A dong that was split between successors defaults to the first that is listed.
DISTRICT_SUCCESSORS = {
    # 2016: 부천시 abolished its districts.
    "41195": ["41190"],
    "41197": ["41190"],
    "41199": ["41190"],
    # 2018: 인천 남구 became 미추홀구.
    "28170": ["28177"],
    # 2024-01: 부천시 became 원미구, 소사구 and 오정구.
    "41190": ["41192", "41194", "41196"],
    # 2026-02: 화성시 became 동탄구, 병점구, 효행구 and 만세구. 능동 is in the first two.
    "41590": ["41597", "41595", "41593", "41591"],
    # 2026-07: 인천 중구 and 동구 became 제물포구 and 영종구; 서구 became 서해구 and 검단구.
    "28110": ["28125", "28155"],
    "28140": ["28125"],
    "28260": ["28275", "28290"],
}

# (district at the time, old name of a dong or 리): new name. In chronological order.
RENAMED_AREAS = {
    ("41590", "사곳리"): "사곶리",  # 2025-05
    ("41461", "양지면"): "양지읍",  # 2026-01
    ("41597", "오산동"): "여울동",  # 2026-03
}

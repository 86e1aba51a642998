"""Writes small files in the published formats. Complexes, counts and polygons are fictional."""

import csv
import json
import zipfile

import numpy as np
import openpyxl
import pyogrio
import shapely

from chulgeun.sources.geometry import WGS84, transform_geometries
from chulgeun.sources.region_index import CodeEntry, RegionIndex

GANGNAM = "1168000000"
YEOKSAM = "1168010100"
DAECHI = "1168010600"
GWANAK = "1162000000"
BONGCHEON = "1162010100"
PNU = "1168010100101570009"

ACTIVE_AREAS = {
    BONGCHEON: "서울특별시 관악구 봉천동",
    YEOKSAM: "서울특별시 강남구 역삼동",
    DAECHI: "서울특별시 강남구 대치동",
    "2812510100": "인천광역시 제물포구 만석동",
    "2815510300": "인천광역시 영종구 운서동",
    "4119210800": "경기도 부천시 원미구 중동",
    "4159133000": "경기도 화성시 만세구 서신면",
    "4159133032": "경기도 화성시 만세구 서신면 사곶리",
    "4159510300": "경기도 화성시 병점구 능동",
    "4159710100": "경기도 화성시 동탄구 능동",
    "4159711500": "경기도 화성시 동탄구 여울동",
}
ABOLISHED_AREAS = {
    "2811014700": "인천광역시 중구 운서동",
    "2814010100": "인천광역시 동구 만석동",
    "4119510800": "경기도 부천시 원미구 중동",
    "4159011800": "경기도 화성시 능동",
    "4159012900": "경기도 화성시 오산동",
    "4159035000": "경기도 화성시 서신면",
    "4159035028": "경기도 화성시 서신면 사곳리",
    "4159710400": "경기도 화성시 동탄구 오산동",
}
CODE_ENTRIES = [
    CodeEntry(code, address, is_active=code in ACTIVE_AREAS)
    for code, address in (ACTIVE_AREAS | ABOLISHED_AREAS).items()
]
REGIONS = RegionIndex(CODE_ENTRIES)

POLYGONS = {
    BONGCHEON[:8]: shapely.box(126.93, 37.48, 126.98, 37.52),
    YEOKSAM[:8]: shapely.box(126.98, 37.48, 127.04, 37.52),
    DAECHI[:8]: shapely.box(127.04, 37.48, 127.08, 37.52),
}

# One valid row of each source. Tests override the cells that they are about.
CONTRACT = {
    "시군구": "서울특별시 강남구 역삼동",
    "번지": "157-9",
    "본번": "0157",
    "부번": "0009",
    "단지명": "가온",
    "전용면적(㎡)": "84.9700",
    "계약년월": "202506",
    "계약일": "15",
    "층": "7",
    "건축년도": "2005",
}
SALE = CONTRACT | {"거래금액(만원)": "90,000", "해제사유발생일": "-", "거래유형": "중개거래"}
LEASE = CONTRACT | {"전월세구분": "전세", "보증금(만원)": "50,000", "계약구분": "신규"}
RESIDENCE = {
    "기준년월": "2024-12",
    "거주지주소코드": "11620",
    "직장주소코드": "11680",
    "연령대": "35",
    "성별": "F",
    "가입자수": "10",
}
WORKPLACE = {
    "자료생성년월": "2025-04",
    "사업장가입상태코드 1 등록 2 탈퇴": "1",
    "고객법정동주소코드": YEOKSAM,
    "상실가입자수": "3",
    "가입자수": "100",
}
PARCEL = {"pnu": PNU, "lat": "37.5", "lng": "127.0"}
REGISTER_ENTRY = {
    "필지고유번호": PNU,
    "단지명_공시가격": "가온",
    "단지명_건축물대장": "",
    "단지명_도로명주소": "",
    "단지종류": "1",
    "세대수": "300",
    "사용승인일": "2005-03-01",
}
STATION = {"역사명": "한빛", "노선명": "2호선", "역위도": 37.509, "역경도": 127.0}
BUS_STOP = {"정류장번호": "SEB100", "정류장명": "가온앞", "위도": "37.501", "경도": "127.0"}


def write_csv(path, rows, preamble=()):
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("w", encoding="cp949", newline="") as stream:
        csv.writer(stream).writerows([*preamble, rows[0], *(row.values() for row in rows)])


def write_workbook(path, rows, preamble=(), sheet_name="Sheet"):
    path.parent.mkdir(parents=True, exist_ok=True)
    workbook = openpyxl.Workbook()
    workbook.active.title = sheet_name
    for cells in [*preamble, rows[0], *(row.values() for row in rows)]:
        workbook.active.append(list(cells))
    workbook.save(path)


def write_download(path, rows, conditions=None):
    """Write a transaction download. `conditions` overrides lines of its preamble."""
    default_conditions = {
        "계약일자": "2020-01-01 ~ 2025-12-31",
        "실거래구분": "아파트(전월세)" if "보증금(만원)" in rows[0] else "아파트(매매)",
        "시도": "전체",
        "시군구": "전체",
        "면적": "전체",
    }
    lines = (default_conditions | (conditions or {})).items()
    write_csv(path, rows, [["□ 검색조건"], *([f"{name} : {value}"] for name, value in lines)])


def write_geojson(path, polygons):
    path.parent.mkdir(parents=True, exist_ok=True)
    features = [
        {"type": "Feature", "properties": {"EMD_CD": code}, "geometry": polygon.__geo_interface__}
        for code, polygon in polygons.items()
    ]
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))


def write_shapefile(path, polygons, field_name="A1"):
    path.parent.mkdir(parents=True, exist_ok=True)
    geometries = transform_geometries(np.array(list(polygons.values())), WGS84, "EPSG:5186")
    pyogrio.raw.write(
        path,
        shapely.to_wkb(geometries),
        [np.array(list(polygons), dtype=object), np.full(len(polygons), "가온동", dtype=object)],
        fields=[field_name, "A2"],
        geometry_type="Polygon",
        crs="EPSG:5186",
        encoding="cp949",
    )
    # The published shapefiles do not declare their encoding.
    path.with_suffix(".cpg").unlink()


def move_into_archive(directory):
    """Replace the files in `directory` by one zip archive of them."""
    paths = list(directory.iterdir())
    with zipfile.ZipFile(directory / "download.zip", "w") as archive:
        for path in paths:
            archive.write(path, path.name)
            path.unlink()


def truncate_file(path, removed_byte_count):
    path.write_bytes(path.read_bytes()[:-removed_byte_count])


def remove_columns(row, *titles):
    return {title: cell for title, cell in row.items() if title not in titles}


def write_all_sources(directory):
    """Write a valid source directory with one complex, which has one sale and one lease."""
    region_rows = [
        {"법정동코드": code, "법정동명": address, "폐지여부": "존재" if is_active else "폐지"}
        for code, address, is_active in CODE_ENTRIES
    ]
    write_csv(directory / "region-codes/codes_20250301.csv", region_rows)
    write_geojson(directory / "boundaries/dongs.geojson", POLYGONS)
    write_csv(directory / "residence-stats/residences.csv", [RESIDENCE])
    write_csv(directory / "workplaces/workplaces.csv", [WORKPLACE])
    write_download(directory / "transactions/sales.csv", [SALE])
    write_download(directory / "transactions/leases.csv", [LEASE])
    write_csv(directory / "parcels/points.csv", [PARCEL])
    write_csv(directory / "complex-register/register.csv", [REGISTER_ENTRY])
    write_workbook(directory / "subway-stations/stations.xlsx", [STATION])
    write_csv(directory / "bus-stops/stops.csv", [BUS_STOP])

"""Checks, through the real importer and API, that the sample data can demonstrate every feature."""

from collections import Counter
from statistics import median

import pytest
import shapely
from fastapi.testclient import TestClient
from rich.console import Console

from chulgeun.api.application import create_app
from chulgeun.core.database import open_database
from chulgeun.core.settings import Settings
from chulgeun.migrations import migrate_database
from chulgeun.pipeline.import_sources import import_sources
from dev.database import create_temporary_database
from dev.sample_data import generate_sample_sources
from dev.sample_data.boundaries import build_dong_boundaries
from dev.sample_data.geography import load_dongs

GANGNAM_GU = "1168000000"
BUNDANG_GU = "4113500000"
YEONSU_GU = "2818500000"
BONGCHEON_DONG = "1162010100"
SILLIM_DONG = "1162010200"
NAMHYEON_DONG = "1162010300"


@pytest.fixture(scope="module")
def load_rows(sample_directory):
    with create_temporary_database() as database_url:
        with open_database(database_url) as engine:
            migrate_database(engine)
            import_sources(sample_directory, engine, console=Console(quiet=True), is_sample=True)
        with TestClient(create_app(Settings(database_url=database_url))) as client:
            yield lambda path: client.get(f"/datasets/{path}").json()["rows"]


@pytest.fixture(scope="module")
def seoul_complexes(load_rows):
    return [
        complex_
        for region in load_rows("regions")
        if region["level"] == "dong" and region["code"].startswith("11")
        for complex_ in load_rows(f"complex-details/{region['code']}")
    ]


def read_csv_files(directory):
    return {path.name: path.read_bytes() for path in directory.glob("*/*.csv")}


def get_prices(complex_, **expected_fields):
    return [
        transaction["priceManwon"]
        for transaction in complex_["transactions"]
        if expected_fields.items() <= transaction.items()
    ]


def test_generates_the_same_files_every_time(sample_directory, tmp_path):
    generate_sample_sources(tmp_path)

    assert read_csv_files(tmp_path) == read_csv_files(sample_directory)


def test_boundaries_have_no_gaps_or_overlaps():
    boundaries = list(build_dong_boundaries(load_dongs()).values())

    assert shapely.coverage_is_valid(boundaries)
    assert not any(polygon.interiors for polygon in shapely.union_all(boundaries).geoms)


def test_covers_every_district_and_statistics_region(load_rows):
    districts = [region for region in load_rows("regions") if region["level"] == "sigungu"]

    assert len(districts) == 83
    assert len({district["statRegionCode"] for district in districts}) == 78


def test_has_ten_residences_for_each_age_band_and_sex(load_rows):
    rows = load_rows(f"residence-stats/{GANGNAM_GU}")

    assert min(Counter((row["ageBand"], row["sex"]) for row in rows).values()) >= 10


def test_stations_have_normalised_line_names(load_rows):
    line_names = {row["name"]: row["lineNames"] for row in load_rows("subway-stations")}

    assert line_names["강남"] == ["2호선", "신분당선"]


def test_has_complexes_beyond_5_km_from_a_station(load_rows):
    assert max(point["subwayDistanceM"] for point in load_rows("complex-points")) > 5000


@pytest.mark.parametrize("field", ["lat", "units"])
def test_has_apartments_with_a_missing_value(seoul_complexes, field):
    assert None in [row[field] for row in seoul_complexes if row["type"] == "apartment"]


@pytest.mark.parametrize(
    "fields",
    [{"cancelled": True}, {"isRenewal": True}, {"isDirectSale": True}, {"floor": None}],
    ids=str,
)
def test_has_each_kind_of_transaction(seoul_complexes, fields):
    assert any(get_prices(complex_, **fields) for complex_ in seoul_complexes)


def test_has_a_size_with_a_jeonse_ratio_above_80_percent(seoul_complexes):
    ratios = []
    for complex_ in filter(lambda row: row["type"] == "officetel", seoul_complexes):
        area_m2 = complex_["transactions"][0]["areaM2"]
        deposits = get_prices(complex_, areaM2=area_m2, dealType="jeonse")
        prices = get_prices(complex_, areaM2=area_m2, dealType="purchase", cancelled=False)
        if min(len(deposits), len(prices)) >= 3:
            ratios.append(median(deposits) / median(prices))

    assert max(ratios) > 0.8


def test_bundang_has_new_jeonse_contracts_up_to_20000_manwon(load_rows):
    deposits_by_complex = [
        get_prices(complex_, isRenewal=False)
        for complex_ in load_rows(f"jeonse-complexes/{BUNDANG_GU}")
        if complex_["type"] != "apartment"
    ]

    assert min(median(deposits) for deposits in deposits_by_complex if deposits) <= 20_000


@pytest.mark.parametrize("dong_code", [BONGCHEON_DONG, SILLIM_DONG, NAMHYEON_DONG])
def test_gwanak_has_medium_apartments_up_to_90000_manwon(load_rows, dong_code):
    prices_by_complex = [
        [
            transaction["priceManwon"]
            for transaction in complex_["transactions"]
            if transaction["dealType"] == "purchase" and 59 <= transaction["areaM2"] < 85
        ]
        for complex_ in load_rows(f"complex-details/{dong_code}")
        if complex_["type"] == "apartment"
    ]

    assert min(median(prices) for prices in prices_by_complex if prices) <= 90_000


def test_yeonsu_has_complexes_within_and_beyond_500_m_of_a_station(load_rows):
    distances_m = [
        complex_["nearestSubway"]["distanceM"]
        for complex_ in load_rows(f"purchase-complexes/{YEONSU_GU}")
        if complex_["nearestSubway"]
    ]

    assert min(distances_m) <= 500 < max(distances_m)

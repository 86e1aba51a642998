"""Values that were computed from the same files independently of the importer."""

import math
from collections import Counter
from statistics import median

import pytest

from tests.pipeline.published_data import RESPONSE_MODELS

GANGNAM = "1168000000"
GWANAK = "1162000000"
NOWON = "1135000000"
HWASEONG = "4159000000"
DAECHI = "1168010600"
SANGGYE = "1135010500"


def rank_residences(published, workplace_code, age_band="all", sex="all"):
    rows = published.get_rows("residence-stats", workplace_code, ageBand=age_band, sex=sex)
    return sorted(rows, key=lambda row: -row["workerCount"])


def name_residences(published, rows):
    names = {row["code"]: row["nameKo"] for row in published.get_rows("regions")}
    return [(names[row["residenceCode"]], row["workerCount"]) for row in rows]


def summarise_prices(complexes, min_area_m2=0, max_area_m2=math.inf):
    """Return the median price and the number of transactions."""
    prices = [
        transaction["priceManwon"]
        for row in complexes
        for transaction in row["transactions"]
        if min_area_m2 <= math.floor(transaction["areaM2"]) <= max_area_m2
    ]
    return median(prices), len(prices)


def count_transactions_by_location(published, dataset):
    counts = Counter()
    for key in published.list_partition_keys(dataset):
        for row in published.get_rows(dataset, key):
            counts["unlocated" if row["lat"] is None else "located"] += len(row["transactions"])
    return counts


def test_region_counts(published):
    level_counts = Counter(row["level"] for row in published.get_rows("regions"))
    assert level_counts == {"sido": 3, "sigungu": 83, "sigungu-group": 3, "dong": 1370}


def test_statistics_region_count(published):
    assert len(published.list_partition_keys("residence-stats")) == 78


def test_groups(published):
    groups = published.get_rows("regions", level="sigungu-group")
    assert {row["code"]: row["nameKo"] for row in groups} == {
        "2811000000": "제물포구·영종구",
        "2826000000": "서해구·검단구",
        HWASEONG: "화성시",
    }


def test_every_region_has_a_centroid(published):
    assert published.get_rows("regions", centroidLat=None) == []


@pytest.mark.parametrize(
    ("dataset", "count"), [("sigungu-boundaries", 83), ("dong-boundaries", 1370)]
)
def test_boundary_counts(published, dataset, count):
    assert len(published.get_rows(dataset)) == count


@pytest.mark.parametrize(
    ("dataset", "month"),
    [
        ("residence-stats", "2025-12"),
        ("workplace-density", "2026-10"),
        ("purchase-complexes", "2026-12"),
    ],
)
def test_reference_months(published, dataset, month):
    assert published.meta[dataset]["ref_month"] == month


def test_residences_of_gangnam_workers(published):
    ranking = name_residences(published, rank_residences(published, GANGNAM))
    assert sum(count for _, count in ranking) == 669_248
    assert ranking[:3] == [("강남구", 56_440), ("송파구", 37_215), ("관악구", 30_567)]
    assert ranking[9] == ("중랑구", 15_403)


def test_residences_of_female_gangnam_workers_in_their_30s(published):
    ranking = name_residences(published, rank_residences(published, GANGNAM, "30", "F"))
    assert sum(count for _, count in ranking) == 117_055
    assert ranking[:4] == [("강남구", 8854), ("송파구", 7754), ("관악구", 5669), ("광진구", 4137)]


def test_residences_of_hwaseong_workers(published):
    ranking = name_residences(published, rank_residences(published, HWASEONG))
    assert ranking[:2] == [("화성시", 144_573), ("오산시", 20_405)]


@pytest.mark.parametrize("name", ["화성시 동탄구", "검단구"])
def test_reorganised_district_has_a_full_ranking(published, name):
    district = published.get_row("regions", nameKo=name)
    assert len(rank_residences(published, district["statRegionCode"])) >= 10


@pytest.mark.parametrize(
    ("code", "worker_count"),
    [(GANGNAM, 700_200), ("1156011000", 268_425), ("1168010100", 231_064)],
)
def test_workers_by_workplace(published, code, worker_count):
    assert published.get_row("workplace-density", regionCode=code)["workerCount"] == worker_count


def test_skipped_residence_rows(published):
    assert "Skipped 260 rows (1,841 members)" in published.output


def test_transaction_summary(published):
    assert published.get_summary_counts("transactions") == (987_376, 874_011, 1)
    assert "'서울특별시 성북구 청량리동'" in published.output


def test_cancelled_transaction_count(published):
    counts = Counter(
        transaction["cancelled"]
        for key in published.list_partition_keys("complex-details")
        for row in published.get_rows("complex-details", key)
        for transaction in row["transactions"]
    )
    assert (counts.total(), counts[True]) == (874_011, 5964)


def test_transactions_of_12_months(published):
    purchases = count_transactions_by_location(published, "purchase-complexes")
    leases = count_transactions_by_location(published, "jeonse-complexes")
    counts = purchases + leases
    assert (purchases.total(), leases.total()) == (350_216, 434_526)
    assert round(counts["located"] / counts.total(), 3) == 0.962


@pytest.mark.parametrize(
    ("dataset", "code", "fields", "expected"),
    [
        ("purchase-complexes", GANGNAM, {}, (131_000, 4398)),
        ("jeonse-complexes", GANGNAM, {}, (70_000, 12_839)),
        ("purchase-complexes", GWANAK, {}, (46_650, 4597)),
        ("jeonse-complexes", GWANAK, {}, (37_300, 4184)),
        ("purchase-complexes", GANGNAM, {"name": "은마"}, (333_000, 87)),
        ("jeonse-complexes", GANGNAM, {"name": "은마"}, (70_350, 267)),
        ("purchase-complexes", NOWON, {"name": "미성", "dongCode": "1135010200"}, (90_000, 104)),
    ],
)
def test_medians(published, dataset, code, fields, expected):
    assert summarise_prices(published.get_rows(dataset, code, **fields)) == expected


def test_jeonse_of_bongcheon_villas_and_officetels(published):
    rows = published.get_rows("jeonse-complexes", GWANAK, dongCode="1162010100")
    assert summarise_prices(row for row in rows if row["type"] != "apartment") == (21_000, 777)


def test_sanggye_apartments(published):
    rows = published.get_rows("purchase-complexes", NOWON, dongCode=SANGGYE, type="apartment")
    assert len(rows) == 90
    assert sum(summarise_prices([row])[0] <= 50_000 for row in rows) == 24
    assert summarise_prices(rows, min_area_m2=59, max_area_m2=84) == (65_000, 1299)


def test_eunma_details(published):
    row = published.get_row("complex-details", DAECHI, name="은마")
    assert row["id"].startswith("1168010600__apartment_316_")
    assert (row["buildYear"], row["units"]) == (1979, 4424)
    assert row["nearestSubway"] == {"stationId": "대치", "distanceM": 371}
    assert row["nearestBusStop"] == {"name": "은마아파트", "distanceM": 238}
    assert Counter(item["cancelled"] for item in row["transactions"]) == {False: 400, True: 7}


def test_units_of_a_complex_on_a_shared_parcel(published):
    assert published.get_row("complex-details", "1135010200", name="미성")["units"] == 1620


def test_renamed_complex(published):
    rows = published.get_rows("complex-details", "1144011100")
    (row,) = [row for row in rows if "_apartment_462_" in row["id"]]
    assert (row["name"], len(row["transactions"]), row["units"]) == ("마포아이파크포레", 165, 1015)


def test_complex_beside_an_added_station(published):
    row = published.get_row(
        "complex-details", "4159711500", name="동탄역롯데캐슬", type="apartment"
    )
    assert row["nearestSubway"]["stationId"] == "동탄"
    assert row["nearestSubway"]["distanceM"] < 200
    assert row["units"] == 940


def test_line_names(published):
    line_names = {
        name for row in published.get_rows("subway-stations") for name in row["lineNames"]
    }
    assert line_names == {
        *(f"{number}호선" for number in range(1, 10)),
        *("신분당선", "수인분당선", "경의중앙선", "경춘선", "경강선", "공항철도", "서해선"),
        *("인천1호선", "인천2호선", "우이신설선", "신림선", "김포골드라인", "에버라인"),
        *("의정부경전철", "GTX-A"),
    }


def test_only_yangpyeong_and_sinchon_share_a_station_name(published):
    counts = Counter(row["name"] for row in published.get_rows("subway-stations"))
    assert {name: count for name, count in counts.items() if count > 1} == {"신촌": 2, "양평": 2}


@pytest.mark.parametrize("dataset", RESPONSE_MODELS)
def test_bodies_match_the_response_model(published, dataset):
    for key in published.list_partition_keys(dataset):
        response = RESPONSE_MODELS[dataset].model_validate(published.get_body(dataset, key))
        assert response.dataset == dataset


def test_ranks_need_at_most_100_kb(published):
    max_meta_size = 5000
    largest_partition_size = max(
        len(published.gzip_bodies["residence-stats", key])
        for key in published.list_partition_keys("residence-stats")
    )
    region_size = len(published.gzip_bodies["regions", ""])
    assert max_meta_size + region_size + largest_partition_size <= 100_000


@pytest.mark.parametrize("dataset", ["purchase-complexes", "jeonse-complexes"])
def test_prices_of_any_top_ten_need_at_most_1500_kb(published, dataset):
    sizes = [
        sum(
            len(published.gzip_bodies[dataset, row["residenceCode"]])
            for row in rank_residences(published, workplace_code)[:10]
        )
        for workplace_code in published.list_partition_keys("residence-stats")
    ]
    assert max(sizes) <= 1_500_000

import pytest

from tests.sources.source_files import (
    GANGNAM,
    GWANAK,
    LEASE,
    PARCEL,
    SALE,
    STATION,
    YEOKSAM,
    write_csv,
    write_download,
    write_workbook,
)

CANCELLED_SALE = SALE | {"해제사유발생일": "20250701"}
BYEONGJEOM_NEUNG = "4159510300"
DONGTAN_NEUNG = "4159710100"
OLD_NEUNG_SALE = SALE | {"시군구": "경기도 화성시 능동"}


@pytest.fixture
def import_sales(source_directory, import_directory):
    def import_rows(*rows):
        (source_directory / "transactions/leases.csv").unlink()
        write_download(source_directory / "transactions/sales.csv", rows)
        return import_directory()

    return import_rows


def create_sale(month, day="15"):
    return SALE | {"계약년월": month, "계약일": day}


def list_transaction_values(complex_row, field):
    return [transaction[field] for transaction in complex_row["transactions"]]


def test_complex_row(import_directory):
    assert import_directory().get_row("purchase-complexes", GANGNAM) == {
        "id": "1168010100__apartment_157-9_811959",
        "name": "가온",
        "type": "apartment",
        "dongCode": YEOKSAM,
        "lat": 37.5,
        "lng": 127.0,
        "buildYear": 2005,
        "units": 300,
        "nearestSubway": {"stationId": "한빛", "distanceM": 1001},
        "nearestBusStop": {"name": "가온앞", "distanceM": 111},
        "transactions": [
            {
                "contractDate": "2025-06-15",
                "areaM2": 84.97,
                "floor": 7,
                "priceManwon": 90_000,
                "isRenewal": False,
            }
        ],
    }


@pytest.mark.parametrize(
    ("cells", "expected_id"),
    [
        (
            {"시군구": "경기도 화성시 서신면 사곳리", "번지": "산69-1"},
            "4159133000_사곶리_apartment_산69-1_811959",
        ),
        ({"번지": ""}, "1168010100__apartment__811959"),
    ],
)
def test_id_has_dong_ri_type_parcel_and_name_hash(import_sales, cells, expected_id):
    row = import_sales(SALE | cells).get_row("complex-details", expected_id[:10])
    assert row["id"] == expected_id


def test_names_on_one_parcel_are_separate_complexes(import_sales):
    rows = import_sales(SALE, SALE | {"단지명": "누리"}).get_rows("complex-details", YEOKSAM)
    assert len({row["id"] for row in rows}) == 2


def test_unnamed_building_is_named_by_its_address(import_sales):
    row = import_sales(SALE | {"단지명": "(157-9)"}).get_row("complex-details", YEOKSAM)
    assert row["name"] == "역삼동 157-9"


def test_name_with_special_characters_stays_text(import_sales):
    name = '=가온 "A,B" \\N [/b]'
    assert import_sales(SALE | {"단지명": name}).get_row("complex-details", YEOKSAM)["name"] == name


def test_build_year_is_the_most_frequent_one(import_sales):
    sales = [SALE | {"건축년도": year} for year in ["2004", "2004", "2005", "", "", ""]]
    assert import_sales(*sales).get_row("complex-details", YEOKSAM)["buildYear"] == 2004


def test_complex_without_a_known_parcel_has_no_location(import_sales):
    row = import_sales(SALE | {"번지": "1"}).get_row("purchase-complexes", GANGNAM)
    assert [row[field] for field in ("lat", "lng", "nearestSubway", "nearestBusStop")] == [None] * 4


def test_summary_omits_a_cancelled_sale_and_keeps_its_identical_row(import_sales):
    row = import_sales(SALE, CANCELLED_SALE).get_row("purchase-complexes", GANGNAM)
    assert len(row["transactions"]) == 1


def test_complex_with_only_a_cancelled_sale_is_only_in_the_details(import_sales):
    published = import_sales(CANCELLED_SALE)
    details = published.get_row("complex-details", YEOKSAM)
    assert published.get_rows("purchase-complexes", GANGNAM) == []
    assert list_transaction_values(details, "cancelled") == [True]


@pytest.mark.parametrize(
    ("dataset", "key", "year"),
    [("purchase-complexes", GANGNAM, 2024), ("complex-details", YEOKSAM, 2022)],
    ids=["12 months", "36 months"],
)
def test_period_is_whole_months_newest_first(import_sales, dataset, key, year):
    published = import_sales(create_sale(f"{year}06", "30"), create_sale(f"{year}07", "01"), SALE)
    dates = list_transaction_values(published.get_row(dataset, key), "contractDate")
    assert dates == ["2025-06-15", f"{year}-07-01"]


def test_complex_without_a_contract_in_36_months_has_no_transactions(import_sales):
    published = import_sales(SALE, create_sale("202001") | {"단지명": "누리"})
    assert published.get_row("complex-details", YEOKSAM, name="누리")["transactions"] == []


def test_jeonse_dataset_has_renewals_and_no_monthly_rent(source_directory, import_directory):
    leases = [LEASE | {"계약구분": "갱신"}, LEASE | {"전월세구분": "월세"}]
    write_download(source_directory / "transactions/leases.csv", leases)
    row = import_directory().get_row("jeonse-complexes", GANGNAM)
    assert list_transaction_values(row, "isRenewal") == [True]


def test_region_without_data_has_an_empty_partition(import_directory):
    assert import_directory().get_rows("purchase-complexes", GWANAK) == []


@pytest.mark.parametrize(("station_lat", "distances_m"), [(37.5027, []), (37.50271, [301])])
def test_points_are_the_complexes_beyond_300_m(
    source_directory, import_directory, station_lat, distances_m
):
    station = STATION | {"역위도": station_lat}
    write_workbook(source_directory / "subway-stations/stations.xlsx", [station])
    rows = import_directory().get_rows("complex-points")
    assert [row["subwayDistanceM"] for row in rows] == distances_m


def test_sale_in_a_split_dong_goes_to_the_default_successor(import_sales):
    assert len(import_sales(OLD_NEUNG_SALE).get_rows("complex-details", DONGTAN_NEUNG)) == 1


def test_sale_in_a_split_dong_goes_to_the_successor_with_its_parcel(source_directory, import_sales):
    parcel = PARCEL | {"pnu": f"{BYEONGJEOM_NEUNG}101570009"}
    write_csv(source_directory / "parcels/points.csv", [parcel])
    assert import_sales(OLD_NEUNG_SALE).get_row("complex-details", BYEONGJEOM_NEUNG)["lat"] == 37.5


def test_sales_before_and_after_a_split_are_one_complex(import_sales):
    published = import_sales(OLD_NEUNG_SALE, SALE | {"시군구": "경기도 화성시 병점구 능동"})
    assert len(published.get_row("complex-details", BYEONGJEOM_NEUNG)["transactions"]) == 2

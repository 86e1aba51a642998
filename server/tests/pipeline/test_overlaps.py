import pytest

from chulgeun.pipeline.overlaps import remove_superseded_rows
from chulgeun.pipeline.renames import apply_renames
from chulgeun.sources.transactions import read_transactions
from chulgeun.sources.validation import SourceReport
from tests.sources.source_files import LEASE, REGIONS, SALE, write_csv, write_download

OLDER_FILE = "b_20250701000000.csv"
NEWER_FILE = "a_20250801000000.csv"
NEWEST_FILE = "c_20250901000000.csv"


def list_counted_values(directory, column):
    rows, coverages = read_transactions(directory, REGIONS, SourceReport())
    return remove_superseded_rows(apply_renames(rows), coverages)[column].to_list()


def create_sale(name="가온", floor=7, month="202506"):
    return SALE | {"단지명": name, "층": floor, "계약년월": month}


def write_june_download(path, rows):
    write_download(path, rows, {"계약일자": "2025-06-01 ~ 2025-06-30"})


def test_identical_rows_in_one_file_are_separate_contracts(tmp_path):
    write_download(tmp_path / OLDER_FILE, [SALE, SALE])
    assert list_counted_values(tmp_path, "floor") == [7, 7]


@pytest.mark.parametrize(
    ("older_name", "newer_name"),
    [(OLDER_FILE, NEWER_FILE), ("z.csv", NEWER_FILE), ("a.csv", "b.csv")],
)
def test_only_the_newer_of_two_downloads_counts(tmp_path, older_name, newer_name):
    write_download(tmp_path / older_name, [create_sale(floor=1)])
    write_download(tmp_path / newer_name, [create_sale(floor=2)])
    assert list_counted_values(tmp_path, "floor") == [2]


@pytest.mark.parametrize(
    ("newer_row", "conditions"),
    [
        (create_sale(month="202507"), {"계약일자": "2025-06-16 ~ 2025-07-31"}),
        (SALE | {"시군구": "서울특별시 관악구 봉천동"}, {"시도": "서울특별시", "시군구": "관악구"}),
        (SALE, {"실거래구분": "오피스텔(매매)"}),
        (LEASE | {"계약구분": "-"}, {}),
    ],
    ids=["period", "region", "building type", "deal type"],
)
def test_contract_outside_the_newer_coverage_counts(tmp_path, newer_row, conditions):
    write_download(tmp_path / OLDER_FILE, [create_sale(floor=1)])
    write_download(tmp_path / NEWER_FILE, [newer_row], conditions)
    assert list_counted_values(tmp_path, "floor") == [1, 7]


def test_download_split_by_contract_type_counts_completely(tmp_path):
    write_download(tmp_path / OLDER_FILE, [LEASE])
    write_download(tmp_path / NEWER_FILE, [LEASE | {"계약구분": "갱신"}])
    assert list_counted_values(tmp_path, "contract_type") == ["new", "renewal"]


def test_file_without_a_preamble_covers_the_dates_and_dongs_of_its_rows(tmp_path):
    other_dong_sale = create_sale(floor=2) | {"시군구": "서울특별시 관악구 봉천동"}
    older_rows = [create_sale(floor=1, month="202505"), other_dong_sale, create_sale(floor=3)]
    write_download(tmp_path / OLDER_FILE, older_rows)
    write_csv(tmp_path / NEWER_FILE, [create_sale(floor=4) | {"동": "101"}])
    assert list_counted_values(tmp_path, "floor") == [1, 2, 4]


def test_renamed_complex_has_its_newer_name_in_older_rows(tmp_path):
    write_download(tmp_path / OLDER_FILE, [create_sale(month="202501"), create_sale()])
    write_june_download(tmp_path / NEWER_FILE, [create_sale("누리")])
    assert list_counted_values(tmp_path, "name") == ["누리", "누리"]


def test_rename_is_detected_when_the_newer_file_rounds_areas(tmp_path):
    precise_sale = SALE | {"전용면적(㎡)": "84.9651"}
    write_download(tmp_path / OLDER_FILE, [create_sale(month="202501"), precise_sale])
    write_june_download(tmp_path / NEWER_FILE, [create_sale("누리")])
    assert list_counted_values(tmp_path, "name") == ["누리", "누리"]


@pytest.mark.parametrize("newest_name", ["한빛", "가온"])
def test_complex_renamed_twice_has_its_newest_name(tmp_path, newest_name):
    write_download(tmp_path / OLDER_FILE, [create_sale(month="202501"), create_sale()])
    write_june_download(tmp_path / NEWER_FILE, [create_sale("누리")])
    write_june_download(tmp_path / NEWEST_FILE, [create_sale(newest_name)])
    assert list_counted_values(tmp_path, "name") == [newest_name, newest_name]


def test_two_complexes_on_one_parcel_are_renamed_separately(tmp_path):
    june_sales = [create_sale("가온1", floor=1), create_sale("가온2", floor=2)]
    write_download(tmp_path / OLDER_FILE, [create_sale("가온2", month="202501"), *june_sales])
    write_june_download(
        tmp_path / NEWER_FILE, [create_sale("누리1", floor=1), create_sale("누리2", floor=2)]
    )
    assert list_counted_values(tmp_path, "name") == ["누리2", "누리1", "누리2"]


@pytest.mark.parametrize(
    "newer_rows",
    [
        pytest.param([create_sale("누리", floor=2)], id="different contract"),
        pytest.param([create_sale("누리"), create_sale(floor=2)], id="old name still listed"),
    ],
)
def test_neighbour_on_the_same_parcel_is_not_a_rename(tmp_path, newer_rows):
    write_download(tmp_path / OLDER_FILE, [create_sale(month="202501"), create_sale()])
    write_june_download(tmp_path / NEWER_FILE, newer_rows)
    assert list_counted_values(tmp_path, "name")[:2] == ["가온", "누리"]

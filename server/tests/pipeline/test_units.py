import pytest

from tests.sources.source_files import REGISTER_ENTRY, SALE, YEOKSAM, write_csv, write_download

OTHER_ENTRY = REGISTER_ENTRY | {"단지명_공시가격": "누리", "세대수": "50"}
BLOCK_ENTRY = REGISTER_ENTRY | {"필지고유번호": "1168010100500010000"}


@pytest.fixture
def import_units(source_directory, import_directory):
    def import_register(entries, sales=(SALE,), kind="아파트(매매)", dong_code=YEOKSAM):
        write_csv(source_directory / "complex-register/register.csv", entries)
        write_download(source_directory / "transactions/sales.csv", sales, {"실거래구분": kind})
        rows = import_directory().get_rows("complex-details", dong_code)
        return {row["name"]: row["units"] for row in rows}

    return import_register


def test_only_entry_on_the_parcel_matches_whatever_its_name(import_units):
    assert import_units([OTHER_ENTRY]) == {"가온": 50}


@pytest.mark.parametrize("title", ["단지명_공시가격", "단지명_건축물대장", "단지명_도로명주소"])
def test_several_entries_are_matched_by_any_name_without_spaces(import_units, title):
    entry = REGISTER_ENTRY | {"단지명_공시가격": "한빛"} | {title: "가 온"}
    assert import_units([entry, OTHER_ENTRY]) == {"가온": 300}


def test_several_complexes_are_matched_by_name(import_units):
    sales = [SALE, SALE | {"단지명": "누리"}]
    assert import_units([REGISTER_ENTRY], sales) == {"가온": 300, "누리": None}


def test_two_entries_with_the_same_name_do_not_match(import_units):
    assert import_units([REGISTER_ENTRY, REGISTER_ENTRY | {"세대수": "50"}]) == {"가온": None}


@pytest.mark.parametrize(
    ("kind", "register_type", "units"),
    [
        ("연립다세대(매매)", "2", 300),
        ("연립다세대(매매)", "3", 300),
        ("연립다세대(매매)", "1", None),
        ("오피스텔(매매)", "1", None),
    ],
)
def test_entry_must_have_the_same_building_type(import_units, kind, register_type, units):
    assert import_units([REGISTER_ENTRY | {"단지종류": register_type}], kind=kind) == {
        "가온": units
    }


@pytest.mark.parametrize(
    ("date", "units"), [("1995-12-31", None), ("1996-01-01", 300), ("--", 300)]
)
def test_entry_approved_ten_years_before_the_build_year_is_discarded(import_units, date, units):
    assert import_units([REGISTER_ENTRY | {"사용승인일": date}]) == {"가온": units}


def test_apartment_matches_the_block_entry_of_its_name_in_its_dong(import_units):
    assert import_units([BLOCK_ENTRY]) == {"가온": 300}


def test_entry_of_the_same_name_on_another_parcel_does_not_match(import_units):
    assert import_units([REGISTER_ENTRY | {"필지고유번호": "1168010100100010000"}]) == {
        "가온": None
    }


def test_entry_with_an_old_code_matches(import_units):
    entry = REGISTER_ENTRY | {"필지고유번호": "4159012900101570009"}
    sale = SALE | {"시군구": "경기도 화성시 동탄구 여울동"}
    assert import_units([entry], [sale], dong_code="4159711500") == {"가온": 300}

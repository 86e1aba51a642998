import pytest
import shapely
from shapely.geometry import shape

from tests.sources.source_files import (
    DAECHI,
    GANGNAM,
    POLYGONS,
    WORKPLACE,
    YEOKSAM,
    write_csv,
    write_geojson,
)

YEOUL = "4159711500"


@pytest.fixture
def import_polygons(source_directory, import_directory):
    def import_with_overrides(polygons):
        overrides = {code[:8]: polygon for code, polygon in polygons.items()}
        write_geojson(source_directory / "boundaries/dongs.geojson", POLYGONS | overrides)
        return import_directory()

    return import_with_overrides


def get_boundary(published, dataset, code):
    return shape(published.get_row(dataset, regionCode=code)["boundary"])


def test_dong_row(import_directory):
    assert import_directory().get_row("regions", code=YEOKSAM) == {
        "code": YEOKSAM,
        "level": "dong",
        "nameKo": "역삼동",
        "parentCode": GANGNAM,
        "centroidLat": 37.5,
        "centroidLng": 127.01,
        "statRegionCode": GANGNAM,
        "formerCodes": [],
    }


def test_province_has_no_parent_or_statistics_region(import_directory):
    province = import_directory().get_row("regions", nameKo="서울특별시")
    assert (province["parentCode"], province["statRegionCode"]) == (None, None)


@pytest.mark.parametrize(
    ("code", "former_codes"),
    [
        (YEOUL, ["4159012900", "4159710400"]),
        ("4159510300", ["4159011800"]),
        ("2812500000", ["2811000000", "2814000000"]),
    ],
)
def test_former_codes(import_directory, code, former_codes):
    assert import_directory().get_row("regions", code=code)["formerCodes"] == former_codes


def test_dong_without_a_polygon_has_a_null_centroid(import_directory):
    dong = import_directory().get_row("regions", code=YEOUL)
    assert (dong["centroidLat"], dong["centroidLng"]) == (None, None)


def test_centroid_outside_its_polygon_is_replaced_by_a_surface_point(import_polygons):
    islands = shapely.box(127.05, 37.4, 127.06, 37.41) | shapely.box(127.15, 37.4, 127.16, 37.41)
    dong = import_polygons({DAECHI: islands}).get_row("regions", code=DAECHI)
    assert islands.contains(shapely.Point(dong["centroidLng"], dong["centroidLat"]))


def test_sliver_between_dongs_is_closed(import_polygons):
    corners = [(127.04, 37.52), (127.08, 37.52), (127.08, 37.48), (127.04, 37.48)]
    published = import_polygons({DAECHI: shapely.Polygon([*corners, (127.0402, 37.5)])})
    dongs = [get_boundary(published, "dong-boundaries", code) for code in (YEOKSAM, DAECHI)]
    assert shapely.union_all(dongs).equals(shapely.box(126.98, 37.48, 127.08, 37.52))


def test_district_is_dissolved_from_its_dongs(import_directory):
    boundary = get_boundary(import_directory(), "sigungu-boundaries", GANGNAM)
    assert boundary.equals(shapely.box(126.98, 37.48, 127.08, 37.52))


def test_dongs_with_the_same_polygon_both_have_a_centroid(import_polygons):
    published = import_polygons({DAECHI: POLYGONS[YEOKSAM[:8]]})
    dongs = published.get_rows("regions", parentCode=GANGNAM)
    assert [dong["centroidLng"] for dong in dongs] == [127.01, 127.01]


def test_station_in_a_dong_without_a_polygon_is_kept(import_polygons):
    missing_dong = shapely.box(126.995, 37.505, 127.005, 37.515)
    published = import_polygons({YEOKSAM: POLYGONS[YEOKSAM[:8]] - missing_dong})
    assert published.get_row("subway-stations")["name"] == "한빛"


@pytest.mark.parametrize(("code", "area_km2"), [(YEOKSAM, 23.55), (GANGNAM, 39.25)])
def test_density_is_workers_per_square_kilometre(import_directory, code, area_km2):
    row = import_directory().get_row("workplace-density", regionCode=code)
    assert row["perKm2"] == pytest.approx(100 / area_km2, abs=0.01)


def test_density_is_null_without_workplaces(import_directory):
    row = import_directory().get_row("workplace-density", regionCode=DAECHI)
    assert (row["workerCount"], row["perKm2"]) == (None, None)


def test_density_is_null_without_a_polygon(source_directory, import_directory):
    workplace = WORKPLACE | {"고객법정동주소코드": YEOUL}
    write_csv(source_directory / "workplaces/workplaces.csv", [workplace])
    row = import_directory().get_row("workplace-density", regionCode=YEOUL)
    assert (row["workerCount"], row["perKm2"]) == (100, None)

import numpy as np
import pytest
import shapely

from chulgeun.pipeline.stations import merge_stations
from chulgeun.sources.bus_stops import read_bus_stops
from chulgeun.sources.dong_locator import DongLocator
from chulgeun.sources.files import SourceError
from chulgeun.sources.geometry import METRIC_CRS, WGS84, transform_geometries
from chulgeun.sources.subway_stations import read_subway_stations
from chulgeun.sources.validation import SourceReport
from tests.sources.source_files import BUS_STOP, STATION, YEOKSAM, write_csv, write_workbook


def create_locator(min_lat=37.4):
    polygons = np.array([shapely.box(126.9, min_lat, 127.2, 37.7)])
    (polygon,) = transform_geometries(shapely.segmentize(polygons, 0.01), WGS84, METRIC_CRS)
    return DongLocator({YEOKSAM: polygon}, [polygon])


def parse_stations(directory, rows, locator=None):
    write_workbook(directory / "stations.xlsx", rows)
    line_rows = read_subway_stations(directory, locator or create_locator(), SourceReport())
    return merge_stations(line_rows).to_dicts()


def parse_bus_stop_names(directory, rows):
    write_csv(directory / "stops.csv", rows)
    return read_bus_stops(directory, create_locator(), SourceReport())["name"].to_list()


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("서울역(경의선)", "서울"),
        ("역삼역", "역삼"),
        ("신촌(지하)", "신촌"),
        ("이수", "총신대입구"),
    ],
)
def test_station_name_is_normalised(tmp_path, cell, expected):
    (station,) = parse_stations(tmp_path, [STATION | {"역사명": cell}])
    assert station["name"] == expected


@pytest.mark.parametrize(
    ("name", "section", "expected_lines"),
    [
        ("창동역", "경원선", ["1호선"]),
        ("옥수역", "경원선", ["경의중앙선"]),
        ("언주", "수도권  도시철도 9호선", ["9호선"]),
        ("수서역", "분당선", ["GTX-A", "수인분당선"]),
        ("한빛", "위례선", ["위례선"]),
    ],
)
def test_lines_are_named_as_passengers_know_them(tmp_path, name, section, expected_lines):
    (station,) = parse_stations(tmp_path, [STATION | {"역사명": name, "노선명": section}])
    assert station["line_names"] == expected_lines


def test_rows_of_one_name_within_500_m_are_one_station(tmp_path):
    transfer = STATION | {"역사명": "한빛역", "노선명": "신분당선", "역위도": 37.513}
    (station,) = parse_stations(tmp_path, [STATION, transfer])
    assert station == {
        "id": "한빛",
        "name": "한빛",
        "line_names": ["2호선", "신분당선"],
        "dong_code": YEOKSAM,
        "lat": 37.511,
        "lng": 127.0,
    }


@pytest.mark.parametrize(
    ("line", "second_id"), [("5호선", "한빛-5호선"), ("2호선", "한빛-2호선-2")]
)
def test_rows_of_one_name_beyond_500_m_are_two_stations(tmp_path, line, second_id):
    stations = parse_stations(tmp_path, [STATION, STATION | {"노선명": line, "역위도": 37.514}])
    assert [station["id"] for station in stations] == ["한빛-2호선", second_id]


def test_station_published_outside_the_capital_area_is_moved(tmp_path):
    yangwon = {"역사명": "양원역", "노선명": "경의중앙선", "역위도": 37.0, "역경도": 129.0}
    (station,) = parse_stations(tmp_path, [yangwon])
    assert (station["lat"], station["lng"]) == (37.6066, 127.10791)


def test_gtx_station_is_added(tmp_path):
    stations = parse_stations(tmp_path, [STATION], create_locator(min_lat=37.1))
    assert [station["name"] for station in stations] == ["동탄", "한빛"]


@pytest.mark.parametrize("cells", [{"노선명": "자기부상철도"}, {"역위도": 35.1, "역경도": 129.0}])
def test_maglev_and_other_provinces_are_left_out(tmp_path, cells):
    stations = parse_stations(tmp_path, [STATION, STATION | {"역사명": "누리"} | cells])
    assert [station["name"] for station in stations] == ["한빛"]


@pytest.mark.parametrize(
    "cells",
    [
        {"정류장명": "한빛IC(미정차)"},
        {"정류장명": "한빛역(가상)"},
        {"정류장명": "한빛IC(경유)"},
        {"정류장명": "한빛(미경유)"},
        {"정류장번호": "CCB200"},
        pytest.param({"정류장번호": "GGB100"}, id="same number in another system"),
        pytest.param({"위도": "37.7006"}, id="67 m outside"),
        {"위도": "0", "경도": "0"},
    ],
)
def test_bus_stop_is_left_out(tmp_path, cells):
    other_stop = BUS_STOP | {"정류장번호": "SEB200"} | cells
    assert parse_bus_stop_names(tmp_path, [BUS_STOP, other_stop]) == ["가온앞"]


@pytest.mark.parametrize(
    "cells", [{"정류장명": "휘경유수지앞"}, pytest.param({"위도": "37.7003"}, id="33 m outside")]
)
def test_bus_stop_is_kept(tmp_path, cells):
    assert len(parse_bus_stop_names(tmp_path, [BUS_STOP | cells])) == 1


def test_bus_stop_with_malformed_coordinates_is_rejected(tmp_path):
    with pytest.raises(SourceError, match="column 위도: found '37,501'"):
        parse_bus_stop_names(tmp_path, [BUS_STOP | {"위도": "37,501"}])

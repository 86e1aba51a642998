import polars as pl
import pytest
import shapely

from chulgeun.sources import parcels
from chulgeun.sources.files import SourceError
from chulgeun.sources.parcel_numbers import build_pnu
from chulgeun.sources.validation import SourceReport
from tests.sources.source_files import (
    PARCEL,
    PNU,
    REGIONS,
    move_into_archive,
    write_csv,
    write_shapefile,
)

SQUARE = shapely.box(127.019, 37.509, 127.021, 37.511)


def read_points(directory, required_pnus=(PNU,)):
    return parcels.read_parcels(directory, REGIONS, pl.Series(required_pnus), SourceReport()).rows()


@pytest.mark.parametrize(
    ("parcel", "expected_pnu"),
    [
        ("316", "4159133032103160000"),
        ("608-1", "4159133032106080001"),
        ("산69-1", "4159133032200690001"),
        ("가-238", None),
        ("", None),
    ],
)
def test_pnu_of_a_parcel_number(parcel, expected_pnu):
    assert pl.select(build_pnu(pl.lit("4159133032"), pl.lit(parcel))).item() == expected_pnu


def test_archived_shapefile_gives_the_centroids_of_the_required_parcels(tmp_path):
    write_shapefile(tmp_path / "AL_D002.shp", {"1168010100100010000": SQUARE, PNU: SQUARE})
    move_into_archive(tmp_path)
    assert read_points(tmp_path) == [(PNU, 37.51, 127.02)]


def test_every_batch_of_a_shapefile_is_read(tmp_path, monkeypatch):
    monkeypatch.setattr(parcels, "POLYGON_BATCH_SIZE", 2)
    pnus = [f"116801010010001000{index}" for index in range(5)]
    write_shapefile(tmp_path / "AL_D002.shp", dict.fromkeys(pnus, SQUARE))
    assert [pnu for pnu, _, _ in read_points(tmp_path, pnus)] == pnus


def test_feature_without_a_polygon_gives_no_point(tmp_path):
    write_shapefile(tmp_path / "AL_D002.shp", {"1168010100100010000": SQUARE, PNU: None})
    assert read_points(tmp_path) == []


def test_table_takes_precedence_over_a_shapefile(tmp_path):
    write_csv(tmp_path / "a.csv", [PARCEL])
    write_shapefile(tmp_path / "b.shp", {PNU: SQUARE})
    assert read_points(tmp_path) == [(PNU, 37.5, 127.0)]


def test_old_code_in_a_pnu_is_replaced(tmp_path):
    write_csv(tmp_path / "points.csv", [PARCEL | {"pnu": "4159035028100010000"}])
    assert read_points(tmp_path, ["4159133032100010000"]) == [("4159133032100010000", 37.5, 127.0)]


@pytest.mark.parametrize(
    ("cells", "message"),
    [
        ({"pnu": "1.16801E+18"}, "column pnu: .*Excel rounds it"),
        ({"lat": "127.0", "lng": "37.5"}, "column lat: found '127.0', expected a latitude"),
    ],
)
def test_invalid_point_is_rejected_with_its_cause(tmp_path, cells, message):
    write_csv(tmp_path / "points.csv", [PARCEL | cells])
    with pytest.raises(SourceError, match=message):
        read_points(tmp_path)


def test_file_whose_pnus_excel_rounded_to_15_digits_is_refused(tmp_path):
    write_csv(tmp_path / "points.csv", [PARCEL | {"pnu": PNU[:15] + "0000"}] * 1000)
    with pytest.raises(SourceError, match="Excel rounds it"):
        read_points(tmp_path)

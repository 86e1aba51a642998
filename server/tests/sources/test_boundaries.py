import pytest
import shapely

from chulgeun.sources.boundaries import read_boundaries
from chulgeun.sources.files import SourceError
from chulgeun.sources.validation import SourceReport
from tests.sources.source_files import (
    POLYGONS,
    REGIONS,
    YEOKSAM,
    move_into_archive,
    truncate_file,
    write_geojson,
    write_shapefile,
)

SQUARE = shapely.box(127.0, 37.5, 127.01, 37.51)


def read_polygons(directory):
    return read_boundaries(directory, REGIONS, SourceReport())


@pytest.mark.parametrize("field_name", ["EMD_CD", "A1"])
def test_shapefile_gives_the_same_polygon_as_geojson(tmp_path, field_name):
    write_geojson(tmp_path / "geojson/dongs.geojson", POLYGONS)
    write_shapefile(tmp_path / "shapefile/dongs.shp", POLYGONS, field_name)
    expected_polygon = read_polygons(tmp_path / "geojson")[YEOKSAM]
    assert (
        read_polygons(tmp_path / "shapefile")[YEOKSAM].hausdorff_distance(expected_polygon) < 0.01
    )


def test_archive_gives_only_its_dong_layer(tmp_path):
    write_shapefile(tmp_path / "dongs.shp", {"11680101": SQUARE})
    write_shapefile(tmp_path / "districts.shp", {"11680": SQUARE})
    move_into_archive(tmp_path)
    assert list(read_polygons(tmp_path)) == [YEOKSAM]


def test_old_code_is_replaced(tmp_path):
    write_geojson(tmp_path / "dongs.geojson", {"28110147": SQUARE})
    assert list(read_polygons(tmp_path)) == ["2815510300"]


def test_self_intersecting_polygon_is_repaired(tmp_path):
    polygon = shapely.Polygon([(127, 37.5), (127.1, 37.6), (127.1, 37.5), (127, 37.6)])
    write_geojson(tmp_path / "dongs.geojson", {"11680101": polygon})
    assert read_polygons(tmp_path)[YEOKSAM].is_valid


def test_feature_without_a_polygon_is_rejected(tmp_path):
    write_geojson(tmp_path / "dongs.geojson", {"11680101": SQUARE.centroid})
    with pytest.raises(SourceError, match=r"row 1, column geometry: .* expected a polygon"):
        read_polygons(tmp_path)


def test_projected_coordinates_declared_as_degrees_are_refused(tmp_path):
    polygon = shapely.box(200_000, 540_000, 201_000, 541_000)
    write_geojson(tmp_path / "dongs.geojson", {"11680101": polygon})
    with pytest.raises(SourceError, match="declared coordinate reference system"):
        read_polygons(tmp_path)


def test_dong_in_two_files_is_refused(tmp_path):
    write_geojson(tmp_path / "first.geojson", {"11680101": SQUARE})
    write_geojson(tmp_path / "second.geojson", {"11680101": SQUARE})
    with pytest.raises(SourceError, match=r"역삼동.* is in both .*first.* and .*second"):
        read_polygons(tmp_path)


def test_file_without_a_code_column_is_refused(tmp_path):
    write_shapefile(tmp_path / "dongs.shp", POLYGONS, field_name="ADM_CD")
    with pytest.raises(SourceError, match="missing column EMD_CD or A1"):
        read_polygons(tmp_path)


@pytest.mark.parametrize("suffix", [".prj", ".dbf", ".shx"])
def test_incomplete_shapefile_is_refused(tmp_path, suffix):
    write_shapefile(tmp_path / "dongs.shp", POLYGONS)
    (tmp_path / f"dongs{suffix}").unlink()
    with pytest.raises(SourceError, match=f"{suffix} file is missing"):
        read_polygons(tmp_path)


@pytest.mark.parametrize("suffix", [".shp", ".dbf", ".shx"])
def test_truncated_shapefile_is_refused(tmp_path, suffix):
    write_shapefile(tmp_path / "dongs.shp", POLYGONS)
    truncate_file(tmp_path / f"dongs{suffix}", 10)
    with pytest.raises(SourceError, match="the file is truncated"):
        read_polygons(tmp_path)

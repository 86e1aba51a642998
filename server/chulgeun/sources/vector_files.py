"""Reads polygons and their codes from shapefiles and other GDAL vector files."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

import numpy as np
import polars as pl
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj.exceptions import ProjError

from chulgeun.sources.files import SourceError, SourceFile
from chulgeun.sources.geometry import METRIC_CRS, Geometries, repair_polygons, transform_geometries
from chulgeun.sources.tables import Table

VECTOR_SUFFIXES = {".shp", ".geojson", ".json", ".gpkg", ".fgb", ".gml", ".kml"}


def read_feature_codes(file: SourceFile, field_names: Sequence[str]) -> Table:
    """Read `feature_id`, and as `code` the first of `field_names` that the file has."""
    if file.suffix == ".shp":
        _check_shapefile(file)
    with _translate_errors(file):
        info = pyogrio.read_info(file.path)
        if info["crs"] is None:
            raise SourceError(f"{file.label}: the file has no coordinate reference system.")
        if info["features"] == 0:
            raise SourceError(f"{file.label}: the file is empty.")
        field_name = next((name for name in field_names if name in info["fields"]), None)
        if field_name is None:
            raise SourceError(f"{file.label}: missing column {' or '.join(field_names)}.")
        _, feature_ids, _, (codes,) = pyogrio.raw.read(
            file.path, columns=[field_name], read_geometry=False, return_fids=True
        )
    rows = pl.DataFrame({"feature_id": feature_ids, "code": codes.tolist()})
    rows = rows.cast({"code": pl.String}).with_row_index("row_number", offset=1)
    return Table(file, rows, titles={"code": field_name})


def read_polygons(file: SourceFile, feature_ids: pl.Series) -> Geometries:
    """Return valid polygons in METRIC_CRS, and None for a feature that has no polygon."""
    with _translate_errors(file):
        metadata, _, wkb_geometries, _ = pyogrio.raw.read(
            file.path, columns=[], fids=feature_ids.to_numpy(), force_2d=True
        )
        geometries = shapely.from_wkb(wkb_geometries, on_invalid="fix")
        geometries = transform_geometries(geometries, metadata["crs"], METRIC_CRS)
    if not np.isfinite(shapely.get_coordinates(geometries)).all():
        raise SourceError(
            f"{file.label}: the coordinates are not in the file's declared coordinate "
            f"reference system, {metadata['crs']}."
        )
    polygons = repair_polygons(geometries)
    polygons[shapely.area(polygons) == 0] = None
    return polygons


def _check_shapefile(file: SourceFile) -> None:
    for suffix in (".dbf", ".shx", ".prj"):
        if not any(file.path.with_suffix(case).exists() for case in (suffix, suffix.upper())):
            raise SourceError(f"{file.label}: the shapefile's {suffix} file is missing.")
    # GDAL reads the features past the end of a truncated file as if they had no geometry.
    with file.path.open("rb") as stream:
        # Bytes 24 to 27 of the header hold the file's length in 16-bit words.
        expected_size = int.from_bytes(stream.read(28)[24:], "big") * 2
    if file.path.stat().st_size < expected_size:
        raise SourceError(f"{file.label}: the file is truncated. Download it again.")


@contextmanager
def _translate_errors(file: SourceFile) -> Iterator[None]:
    try:
        yield
    except (DataSourceError, DataLayerError, ProjError) as error:
        raise SourceError(
            f"{file.label}: the file is truncated or unreadable ({error})."
        ) from error

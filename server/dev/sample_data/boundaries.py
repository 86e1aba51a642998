"""Divides the land outlines into one polygon per dong, without gaps or overlaps."""

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import MultiLineString, MultiPoint, MultiPolygon

from dev.sample_data.geography import Dong, load_outlines

SEGMENT_LENGTH_DEGREES = 0.004
# (amplitude, wavelength) in degrees, of the sine waves that bend the straight edges.
DISPLACEMENT_WAVES = [(0.0018, 0.071), (0.0009, 0.023)]


def build_dong_boundaries(dongs: list[Dong]) -> dict[Dong, MultiPolygon]:
    cells = build_voronoi_cells(dongs)
    # Each shared edge is bent once, so that adjacent polygons have identical vertices.
    edges = shapely.union_all([cell.boundary for cell in cells], grid_size=1e-6)
    faces = shapely.get_parts(shapely.polygonize([bend_edges(edges)]))

    tree = shapely.STRtree(cells)
    faces_by_dong: dict[Dong, list[shapely.Polygon]] = {dong: [] for dong in dongs}
    for face in faces:
        cell_index = tree.nearest(face.representative_point())
        faces_by_dong[dongs[cell_index]].append(face)
    return {dong: MultiPolygon(dong_faces) for dong, dong_faces in faces_by_dong.items()}


def build_voronoi_cells(dongs: list[Dong]) -> list[shapely.Geometry]:
    """Return, for each dong, the part of its outline that is nearer to it than to any other."""
    cells_by_dong = {}
    assigned_area = shapely.Polygon()
    for outline in load_outlines():
        area = outline.difference(assigned_area)
        assigned_area = assigned_area.union(outline)
        area_dongs = [dong for dong in dongs if area.contains(dong.location)]
        diagram = shapely.voronoi_polygons(
            MultiPoint([dong.location for dong in area_dongs]), extend_to=area, ordered=True
        )
        for dong, cell in zip(area_dongs, diagram.geoms, strict=True):
            cells_by_dong[dong] = cell.intersection(area)
    return [cells_by_dong[dong] for dong in dongs]


def bend_edges(edges: MultiLineString) -> MultiLineString:
    return shapely.transform(edges.segmentize(SEGMENT_LENGTH_DEGREES), displace_coordinates)


def displace_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Shift each longitude by a function of the latitude, and the reverse."""
    displaced = coordinates.copy()
    for amplitude, wavelength in DISPLACEMENT_WAVES:
        displaced += amplitude * np.sin(np.fliplr(coordinates) * 2 * np.pi / wavelength)
    return displaced.round(6)

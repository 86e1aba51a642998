import math
import random

import polars as pl
import pytest

from chulgeun.pipeline.distances import find_nearest_stops


def compute_haversine_m(origin, destination):
    lat1, lng1, lat2, lng2 = map(math.radians, (*origin, *destination))
    haversine = (
        math.sin((lat2 - lat1) / 2) ** 2
        + math.cos(lat1) * math.cos(lat2) * math.sin((lng2 - lng1) / 2) ** 2
    )
    return 2 * 6_371_000 * math.asin(math.sqrt(haversine))


def search_all_stops(point, stops):
    distance_m, stop = min((compute_haversine_m(point, stop), stop) for stop in stops)
    return (*stop, round(distance_m))


def generate_points(generator, count):
    rows = [(generator.uniform(36.9, 38.3), generator.uniform(124.6, 127.9)) for _ in range(count)]
    return pl.DataFrame(rows, schema=["lat", "lng"], orient="row")


@pytest.mark.parametrize("seed", range(10))
def test_nearest_stops_equal_a_brute_force_search(seed):
    generator = random.Random(seed)
    points = generate_points(generator, 200)
    stops = generate_points(generator, generator.randint(1, 300))
    expected_rows = [search_all_stops(point, stops.rows()) for point in points.rows()]
    assert find_nearest_stops(points, stops).rows() == expected_rows

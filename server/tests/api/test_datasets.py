import pytest


@pytest.mark.parametrize(
    "dataset",
    [
        "regions",
        "sigungu-boundaries",
        "dong-boundaries",
        "workplace-density",
        "subway-stations",
        "complex-points",
    ],
)
def test_serves_an_unpartitioned_dataset(client, publish_partition, dataset):
    publish_partition(dataset, body=b'{"rows":[1]}')

    response = client.get(f"/datasets/{dataset}")

    assert response.headers["Content-Type"] == "application/json"
    assert response.json() == {"rows": [1]}


@pytest.mark.parametrize(
    "dataset", ["residence-stats", "purchase-complexes", "jeonse-complexes", "complex-details"]
)
def test_serves_the_requested_partition(client, publish_partition, dataset):
    publish_partition(dataset, "1111000000", b'{"rows":[1]}')
    publish_partition(dataset, "1168000000", b'{"rows":[2]}')

    assert client.get(f"/datasets/{dataset}/1168000000").json() == {"rows": [2]}


@pytest.mark.parametrize(
    "path",
    [
        "residence-stats/9999999999",
        "residence-stats/강남구",
        "residence-stats/%00",
        "residence-stats",
        "regions/1168000000",
        "unknown-dataset",
    ],
)
def test_unknown_partition_is_an_uncached_json_404(client, publish_partition, path):
    publish_partition("residence-stats", "1168000000")

    response = client.get(f"/datasets/{path}")

    assert response.status_code == 404
    assert list(response.json()) == ["detail"]
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip", "gzip"),
        ("br;q=1.0, GZIP;q=0.5", "gzip"),
        ("*", "gzip"),
        ("", None),
        ("identity", None),
        ("br", None),
        ("*, gzip; q=0", None),
    ],
)
def test_negotiates_the_content_encoding(
    client, publish_partition, accept_encoding, expected_encoding
):
    publish_partition()

    response = client.get("/datasets/regions", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.headers["Vary"] == "Accept-Encoding"
    assert response.json() == {"rows": []}


@pytest.mark.parametrize("if_none_match", ['W/"etag-v1"', '"etag-v1"', '"other", W/"etag-v1"', "*"])
def test_matching_etag_gets_304(client, publish_partition, if_none_match):
    publish_partition(version="v1")

    response = client.get("/datasets/regions", headers={"If-None-Match": if_none_match})

    assert (response.status_code, response.content) == (304, b"")
    assert response.headers["ETag"] == 'W/"etag-v1"'


def test_outdated_etag_gets_the_new_body(client, publish_partition):
    publish_partition(version="v1")
    etag = client.get("/datasets/regions").headers["ETag"]
    publish_partition(version="v2", body=b'{"rows":[2]}')

    response = client.get("/datasets/regions", headers={"If-None-Match": etag})

    assert response.json() == {"rows": [2]}


@pytest.mark.parametrize(
    ("query", "expected_cache_control"),
    [
        ("?version=v2", "public, max-age=31536000, immutable"),
        ("?version=v1", "no-store"),
        ("", "public, no-cache"),
    ],
)
def test_only_the_published_version_is_immutable(
    client, publish_partition, query, expected_cache_control
):
    publish_partition(version="v2")

    response = client.get(f"/datasets/regions{query}")

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == expected_cache_control


def test_sends_no_cors_headers(client, publish_partition):
    publish_partition()

    response = client.get("/datasets/regions", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers

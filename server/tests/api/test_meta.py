from datetime import UTC, datetime


def test_describes_a_published_dataset(client, publish_partition):
    publish_partition("regions", version="v1")

    [dataset] = client.get("/meta").json()

    assert datetime.fromisoformat(dataset.pop("fetchedAt")) == datetime(
        2027, 1, 2, 3, 4, 5, tzinfo=UTC
    )
    assert dataset == {
        "dataset": "regions",
        "refMonth": "2026-12",
        "sourceLabel": "국토교통부",
        "version": "v1",
        "isSample": False,
    }


def test_is_not_served_from_a_cache(client, publish_partition):
    publish_partition()

    assert client.get("/meta").headers["Cache-Control"] == "no-cache"

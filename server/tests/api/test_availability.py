import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from chulgeun.api.application import create_app
from chulgeun.core.settings import Settings

PATHS = ["/health", "/meta", "/datasets/residence-stats/1168000000"]


def send_request(database_url, path):
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        return client.get(path)


def test_health_is_ok_with_published_data(client, publish_partition):
    publish_partition()

    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", PATHS)
def test_empty_database_gets_503(client, path):
    response = client.get(path)

    assert response.status_code == 503
    assert "chulgeun import-sources" in response.json()["detail"]


@pytest.mark.parametrize("path", PATHS)
def test_unmigrated_database_gets_503(unmigrated_database_url, path):
    response = send_request(unmigrated_database_url, path)

    assert response.status_code == 503
    assert "chulgeun migrate" in response.json()["detail"]


@pytest.mark.parametrize("path", PATHS)
def test_unreachable_database_gets_503(unreachable_database_url, path):
    response = send_request(unreachable_database_url, path)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable."}


def test_database_error_log_omits_the_requested_region(unreachable_database_url, caplog):
    send_request(unreachable_database_url, "/datasets/residence-stats/1168000000")

    assert "The database is unavailable" in caplog.text
    assert "1168000000" not in caplog.text


def test_first_request_succeeds_after_connections_are_terminated(client, engine, publish_partition):
    publish_partition()
    client.get("/datasets/regions")
    terminate_other_backends = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )
    with engine.connect() as connection:
        assert any(connection.scalars(terminate_other_backends))

    assert client.get("/datasets/regions").status_code == 200

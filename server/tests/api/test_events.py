import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text
from sqlmodel import Session

from chulgeun.models.reference import Region
from tests.api.events import INSTALL_ID, build_event

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(autouse=True)
def regions(engine):
    with Session(engine) as session, session.begin():
        session.add(Region(code="1168000000", level="sigungu", name_ko="강남구"))
        session.add(Region(code="1168010100", level="dong", name_ko="역삼동"))


def load_counts(engine):
    query = text("SELECT event_name, property_value, event_count FROM usage_count")
    with engine.connect() as connection:
        return connection.execute(query).all()


@pytest.mark.parametrize(
    ("name", "props", "expected_property_value"),
    [
        ("screen_view", {"screen": "Map"}, "Map"),
        ("workplace_set", {"sigunguCode": "1168000000"}, "1168000000"),
        ("compare_saved", {}, ""),
    ],
)
def test_counts_an_allowlisted_event(client, engine, name, props, expected_property_value):
    response = client.post("/events", json=build_event(name=name, props=props))

    assert (response.status_code, response.content) == (204, b"")
    assert load_counts(engine) == [(name, expected_property_value, 1)]


def test_concurrent_events_are_all_counted_in_one_row(client, engine):
    with ThreadPoolExecutor(max_workers=10) as executor:
        for _ in range(30):
            executor.submit(client.post, "/events", json=build_event())

    assert load_counts(engine) == [("screen_view", "Home", 30)]


def test_day_is_the_current_day_in_korea_regardless_of_the_timestamp(client, engine):
    client.post("/events", json=build_event(ts="1999-12-31T00:00:00Z"))

    query = text("SELECT day, (now() AT TIME ZONE 'Asia/Seoul')::date FROM usage_count")
    with engine.connect() as connection:
        day, expected_day = connection.execute(query).one()
    assert day == expected_day


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "budget_set"},
        {"props": {"screen": "Settings"}},
        {"props": {"screen": "Home", "ageBand": "30"}},
        {"props": {}},
        {"name": "compare_saved", "props": {"setName": "후보"}},
        {"name": "workplace_set", "props": {"sigunguCode": "11680"}},
        {"name": "workplace_set", "props": {"sigunguCode": "9999900000"}},
        {"name": "workplace_set", "props": {"sigunguCode": "1168010100"}},
        {"ts": "yesterday"},
        {"installId": "not-a-uuid"},
        {"deviceModel": "phone"},
    ],
    ids=str,
)
def test_event_outside_the_allowlist_gets_422(client, engine, overrides):
    response = client.post("/events", json=build_event(**overrides))

    assert response.status_code == 422
    assert load_counts(engine) == []


def test_truncated_json_gets_422(client):
    assert client.post("/events", content='{"name":', headers=JSON_HEADERS).status_code == 422


def test_rejection_repeats_no_install_id(client, caplog):
    response = client.post("/events", json=build_event(name="budget_set"))

    assert INSTALL_ID not in response.text + caplog.text


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(2048, 204), (2049, 413)])
@pytest.mark.parametrize("has_content_length", [True, False])
def test_limits_the_body_size(client, has_content_length, size_bytes, expected_status):
    body = json.dumps(build_event()).ljust(size_bytes).encode()

    response = client.post(
        "/events", content=body if has_content_length else iter([body]), headers=JSON_HEADERS
    )

    assert ("Content-Length" in response.request.headers) == has_content_length
    assert response.status_code == expected_status

import base64
import json
import logging
from uuid import uuid4

import pytest

from rokad.core.body_limit import MAX_JSON_BYTES, MAX_PHOTO_BYTES
from tests.support.clients import get_error, get_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}


def encode_cursor(*values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


def test_ready_when_the_database_answers(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_unknown_route_has_the_error_format(client):
    assert get_error(client.get("/dev/last-code")) == (404, "not_found")


def test_oversized_json_is_refused(client):
    response = client.post("/auth/request", json={"email": "a" * MAX_JSON_BYTES})

    assert get_error(response) == (413, "body_too_large")


def test_oversized_body_without_a_length_is_refused(client):
    chunks = iter([b" " * MAX_JSON_BYTES, b"{}"])

    response = client.post("/auth/request", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_oversized_photo_is_refused_before_authentication(client):
    response = client.post(
        f"/expenses/{uuid4()}/photos", files={"file": bytes(MAX_PHOTO_BYTES + 20_000)}
    )

    assert get_error(response) == (413, "photo_too_large")


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        (b"{", 422),
        (b"[]", 422),
        (b'{"name": "\\ud800ab"}', 422),
        (b'{"\\ud800": 1}', 422),
        (b'{"name": "\xff"}', 400),
        (b'{"name": ' + b"9" * 5000 + b"}", 400),
        (b"[" * 20_000, 400),
    ],
    ids=[
        "truncated",
        "array",
        "surrogate value",
        "surrogate key",
        "not UTF-8",
        "huge number",
        "deep nesting",
    ],
)
def test_malformed_body_is_a_client_error(admin, content, expected_status):
    response = admin.patch("/organization", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "cursor",
    [
        "",
        "not base64",
        "é",
        encode_cursor(0),
        encode_cursor(2**40, "0", "A", str(uuid4())),
        encode_cursor(0, "1e999999", "A", str(uuid4())),
        encode_cursor(0, "NaN", "A", str(uuid4())),
        encode_cursor(0, "0", "\x00", str(uuid4())),
        encode_cursor(0, "0", "\ud800", str(uuid4())),
    ],
    ids=range(9),
)
def test_forged_cursor_is_a_field_error(admin, cursor):
    response = admin.get("/members", params={"cursor": cursor})

    assert get_field_errors(response) == {"cursor": "invalid_cursor"}


def test_page_size_is_limited_to_100(admin):
    assert get_field_errors(admin.get("/members?limit=101")) == {"limit": "less_than_equal"}


def test_response_is_kept_out_of_http_caches(admin):
    assert admin.get("/members").headers["Cache-Control"] == "no-store"


def test_each_response_has_its_own_request_id(client):
    assert len({client.get("/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_request_log_omits_the_query_and_the_token(caplog, admin):
    with caplog.at_level(logging.INFO, logger="rokad"):
        admin.get("/members?search=private")

    [message] = [record.getMessage() for record in caplog.records if record.name == "rokad.request"]
    assert message.startswith("GET '/members' 200 ")

"""Input far past each limit, sent to an API whose memory is capped. The refusal names the limit."""

import json
from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.factory import make_email
from tests.support.images import make_jpeg_declaring_size
from tests.support.money import post_approvals, post_photo, post_submission
from tests.support.services import WAIT_TIMEOUT_SECONDS

MEGABYTE = 1024 * 1024
MULTIPART_HEAD = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
BODY_LIMITS = [
    ("/expenses", "application/json", "64 KB"),
    (f"/expenses/{uuid4()}/photos", "multipart/form-data; boundary=b", "10 MB"),
]
ALL_DATES = {"from": "2000-01-01", "to": "9999-12-31"}


@pytest.fixture
def draft(factory, employee):
    return factory.create_expense(employee, status="draft_local")


def post_unfinished_body(client, path, headers, content=b""):
    """A response proves that the server did not wait for the rest of the body."""
    url = client.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=WAIT_TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", path)
        for name, value in headers.items():
            connection.putheader(name, value)
        connection.endheaders(content)
        response = connection.getresponse()
        return response.status, json.load(response)["detail"]


def copy_row(db, table, record_id, count, **expressions):
    """Inserts `count` copies with new ids. `expressions` are SQL, and may use `index`."""
    overrides = {"id": "md5(source.id::text || index)"} | expressions
    arguments = ", ".join(f"'{name}', {expression}" for name, expression in overrides.items())
    db.execute(
        f"INSERT INTO {table} SELECT copy.* FROM {table} AS source,"
        f" generate_series(1, {count}) AS index,"
        f" jsonb_populate_record(source, jsonb_build_object({arguments})) AS copy"
        " WHERE source.id = :id",
        id=record_id,
    )


def assert_refusal(response, status, code, limit):
    assert get_error(response) == (status, code)
    assert limit in response.json()["detail"]


@pytest.mark.parametrize(("path", "media_type", "limit"), BODY_LIMITS, ids=["json", "photo"])
class TestBody:
    def test_declared_size_is_refused_unread(self, client, path, media_type, limit):
        headers = {"Content-Type": media_type, "Content-Length": 10_000 * MEGABYTE}

        status, detail = post_unfinished_body(client, path, headers)

        assert status == 413
        assert limit in detail

    def test_stream_is_refused_before_its_end(self, client, path, media_type, limit):
        headers = {"Content-Type": media_type, "Transfer-Encoding": "chunked"}
        content = b"%x\r\n" % (10_000 * MEGABYTE) + MULTIPART_HEAD + bytes(11 * MEGABYTE)

        status, detail = post_unfinished_body(client, path, headers, content)

        assert status == 413
        assert limit in detail


@pytest.mark.parametrize("edge", [13_000, 65_000])
def test_pixel_count_is_refused_before_decoding(employee, draft, edge):
    response = post_photo(employee, draft.id, make_jpeg_declaring_size(edge, edge))

    assert_refusal(response, 413, "photo_too_large", "50 megapixels")


def test_stored_photo_count_is_limited(employee, draft):
    *_, response = (post_photo(employee, draft.id) for _ in range(11))

    assert_refusal(response, 409, "photo_limit", "10")


def test_attached_photo_count_is_limited(employee, draft):
    response = post_submission(employee, draft.id, *(str(uuid4()) for _ in range(1000)))

    assert_refusal(response, 422, "validation_error", "at most 3")


def test_page_size_is_limited(admin):
    response = admin.get("/expenses", params={"limit": 10**9})

    assert_refusal(response, 422, "validation_error", "100")


def test_bulk_approval_size_is_limited(admin):
    response = post_approvals(admin, *({"id": str(uuid4()), "version": 1} for _ in range(1000)))

    assert_refusal(response, 422, "validation_error", "at most 100")


def test_member_count_is_limited(db, admin, employee):
    copy_row(db, "member", employee.id, 998, user_id="NULL", email="index || '@example.com'")

    response = admin.post("/members", json={"id": str(uuid4()), "name": "A", "email": make_email()})

    assert_refusal(response, 409, "member_limit", "1,000")


def test_site_count_is_limited(db, factory, organization, admin):
    copy_row(db, "site", factory.create_site(organization).id, 999, name="index::text")

    response = admin.post("/sites", json={"id": str(uuid4()), "name": "Lake View"})

    assert_refusal(response, 409, "site_limit", "1,000")


def test_export_row_count_is_limited(db, factory, admin, employee):
    copy_row(db, "expense", factory.create_expense(employee, status="rejected").id, 30_000)

    response = admin.get("/reports/export", params=ALL_DATES)

    assert_refusal(response, 413, "export_too_large", "30,000")


def test_bills_archive_photo_count_is_limited(db, admin, employee, draft):
    photo_id = post_photo(employee, draft.id).json()["id"]
    post_submission(employee, draft.id, photo_id)
    copy_row(db, "receipt_photo", photo_id, 2000)

    response = admin.get("/reports/bills", params=ALL_DATES)

    assert_refusal(response, 413, "bills_too_large", "2,000")


def test_sign_in_code_count_is_limited(client):
    body = {"email": make_email()}

    *_, response = (client.post("/auth/request", json=body) for _ in range(6))

    assert_refusal(response, 429, "too_many_codes", "5 an hour")


def test_invite_count_is_limited(factory, organization, admin):
    member = factory.create_invited_member(organization)

    *_, response = (admin.post(f"/members/{member.id}/invite") for _ in range(4))

    assert_refusal(response, 429, "too_many_invites", "3 invites a day")

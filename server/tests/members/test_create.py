from functools import partial
from uuid import uuid4

import pytest

from rokad.gateways.job_queue import JobName
from rokad.members.models import Invite, Member
from tests.support.clients import get_error, get_field_errors, run_concurrently


def build_body(**fields):
    return {"id": str(uuid4()), "name": "Ramesh Yadav", "email": "worker@example.com"} | fields


def test_new_employee_has_a_zero_balance_that_is_low(admin):
    member = admin.post("/members", json=build_body()).json()

    assert (member["balance"], member["is_low_balance"], member["has_joined"]) == (
        "0.00",
        True,
        False,
    )


def test_new_admin_is_never_low(admin):
    assert admin.post("/members", json=build_body(role="admin")).json()["is_low_balance"] is False


def test_new_employee_causes_no_alert(db, admin):
    admin.post("/members", json=build_body())

    assert db.list_notifications(admin) == []


def test_invite_is_recorded_and_its_job_enqueued(db, runtime, admin):
    admin.post("/members", json=build_body())

    [invite] = db.find_all(Invite)
    assert (invite.email, invite.sender_name) == ("worker@example.com", admin.name)
    assert runtime.job_queue.enqueued == [JobName.SEND_INVITES]


def test_job_queue_outage_does_not_fail_the_request(monkeypatch, runtime, admin):
    async def fail_to_enqueue(job_name):
        raise ConnectionError

    monkeypatch.setattr(runtime.job_queue, "enqueue", fail_to_enqueue)

    assert admin.post("/members", json=build_body()).status_code == 201


def test_repeated_request_sends_one_invite(db, admin):
    create = partial(admin.post, "/members", json=build_body(threshold="100"))

    responses = run_concurrently(create, create, create)

    assert [response.status_code for response in responses] == [201] * 3
    assert len(db.find_all(Invite)) == 1


def test_repeat_succeeds_after_the_plan_expires(clock, admin):
    body = build_body()
    admin.post("/members", json=body)
    clock.advance(days=15)

    assert admin.post("/members", json=body).status_code == 201


def test_expired_plan_refuses_a_new_member(clock, admin):
    clock.advance(days=15)

    assert get_error(admin.post("/members", json=build_body())) == (402, "plan_expired")


@pytest.mark.parametrize("id_owner", ["employee", "foreign_admin"])
def test_id_of_another_member_is_refused(request, admin, id_owner):
    body = build_body(id=str(request.getfixturevalue(id_owner).id))

    assert get_error(admin.post("/members", json=body)) == (409, "id_conflict")


def test_email_is_unique_whatever_its_case(admin):
    admin.post("/members", json=build_body())

    response = admin.post("/members", json=build_body(email=" Worker@Example.com "))

    assert get_error(response) == (409, "email_taken")


def test_email_of_another_business_is_accepted(admin, foreign_admin):
    assert admin.post("/members", json=build_body(email=foreign_admin.email)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "a\x00"),
        ("email", "worker"),
        ("phone", "12"),
        ("threshold", "-1"),
        ("threshold", "1000000.01"),
        ("balance", "5"),
    ],
)
def test_invalid_field_is_named(admin, field, value):
    assert list(get_field_errors(admin.post("/members", json=build_body(**{field: value})))) == [
        field
    ]


def test_employee_cannot_add_a_member(employee):
    assert get_error(employee.post("/members", json=build_body())) == (403, "admin_required")


def test_business_has_at_most_1000_members(db, admin):
    db.execute(
        "INSERT INTO member (id, org_id, email, name, role, active, created_at)"
        " SELECT gen_random_uuid(), :org_id, number || '@example.com', 'A', 'employee', true, now()"
        " FROM generate_series(1, 999) AS number",
        org_id=admin.org_id,
    )

    assert get_error(admin.post("/members", json=build_body())) == (409, "member_limit")


def test_sender_over_the_invite_limit_stores_nothing(monkeypatch, db, runtime, admin):
    monkeypatch.setattr(runtime.settings, "invite_daily_limit_per_sender", 1)
    admin.post("/members", json=build_body(email="first@example.com"))

    response = admin.post("/members", json=build_body())

    assert get_error(response) == (429, "too_many_invites")
    assert db.find_all(Member, email="worker@example.com") == []


def test_address_limit_spans_businesses_and_deleted_members(admin, foreign_admin):
    for _ in range(3):
        member = admin.post("/members", json=build_body()).json()
        admin.delete(f"/members/{member['id']}")

    assert get_error(foreign_admin.post("/members", json=build_body())) == (429, "too_many_invites")

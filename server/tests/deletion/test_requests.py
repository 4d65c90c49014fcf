import datetime as dt
from uuid import uuid4

import pytest

from rokad.deletion.models import DeletionRequest
from rokad.members.models import Member
from tests.support.clients import get_error, get_field_errors, run_concurrently
from tests.support.deletion import post_closure, post_deletion_request
from tests.support.money import list_alert_types, list_ids, post_assignment, read_json


def test_request_deactivates_the_member(admin, employee):
    post_deletion_request(employee)

    assert get_error(employee.get("/expenses")) == (403, "member_inactive")


def test_request_is_due_in_30_days(employee):
    request = read_json(post_deletion_request(employee))

    requested_at, due_at = (
        dt.datetime.fromisoformat(request[field]) for field in ("requested_at", "due_at")
    )
    assert due_at - requested_at == dt.timedelta(days=30)


def test_concurrent_requests_alert_the_admin_once(admin, employee, db):
    responses = run_concurrently(*[lambda: post_deletion_request(employee)] * 3)

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert list_alert_types(db, admin) == ["deletion_requested"]


def test_id_of_another_members_request_is_a_conflict(employee, colleague, db):
    request = read_json(post_deletion_request(colleague))

    response = post_deletion_request(employee, id=request["id"])

    assert get_error(response) == (409, "id_conflict")
    assert db.get(Member, employee.id).active


def test_deactivated_member_can_request_deletion(factory, organization):
    former_employee = factory.create_employee(organization, active=False)

    assert post_deletion_request(former_employee).status_code == 201


def test_request_works_after_the_plan_has_expired(employee, clock):
    clock.advance(days=15)

    assert post_deletion_request(employee).status_code == 201


def test_account_without_membership_can_request_deletion(factory):
    account = factory.create_account()

    request = read_json(post_deletion_request(account))

    assert account.get("/me").json()["deletion_request"] == request


def test_account_without_membership_can_cancel_its_request(factory):
    account = factory.create_account()
    request = read_json(post_deletion_request(account))

    account.delete(f"/deletion-requests/{request['id']}")

    assert list_ids(account, "/deletion-requests") == []


def test_request_for_a_foreign_business_is_refused(admin, foreign_admin):
    response = foreign_admin.post(
        "/deletion-requests",
        json={"id": str(uuid4())},
        headers={"X-Organization-Id": str(admin.org_id)},
    )

    assert get_error(response) == (403, "not_a_member")


def test_employee_cannot_reactivate_themselves_by_cancelling(employee):
    request = read_json(post_deletion_request(employee))

    assert get_error(employee.delete(f"/deletion-requests/{request['id']}")) == (404, "not_found")


def test_admin_lists_the_requests_of_their_business_only(admin, employee, foreign_admin):
    request = read_json(post_deletion_request(employee))
    post_deletion_request(foreign_admin, business_name="Gupta Caterers")

    assert list_ids(admin, "/deletion-requests") == [request["id"]]


@pytest.mark.parametrize("role", ["admin", "employee"])
def test_departing_member_lists_only_their_own_request(
    factory, organization, admin, colleague, role
):
    member = factory.create_employee(organization, role=role)
    request = read_json(post_deletion_request(member))
    post_deletion_request(colleague)

    assert list_ids(member, "/deletion-requests") == [request["id"]]


@pytest.mark.parametrize("business_name", [None, "Sharma"])
def test_last_admin_must_type_the_business_name(admin, db, business_name):
    response = post_deletion_request(admin, business_name=business_name)

    assert get_field_errors(response) == {"business_name": "business_name_mismatch"}
    assert db.find_all(DeletionRequest) == []


def test_business_name_is_compared_without_case_and_extra_spaces(admin):
    response = post_deletion_request(admin, business_name=" sharma  ELECTRICALS ")

    assert read_json(response)["closes_business"]


def test_closure_locks_employees_out(admin, employee):
    post_closure(admin)

    assert get_error(employee.get("/expenses")) == (403, "business_closing")


def test_closing_admin_can_export(admin):
    post_closure(admin)

    response = admin.get("/reports/export", params={"from": "2026-06-01", "to": "2026-06-15"})

    assert response.status_code == 200


def test_closing_admin_cannot_write(admin, employee):
    post_closure(admin)

    assert get_error(post_assignment(admin, employee)) == (403, "business_closing")


def test_cancelled_closure_reopens_the_business(admin, employee):
    request = read_json(post_closure(admin))

    admin.delete(f"/deletion-requests/{request['id']}")

    assert post_assignment(admin, employee).status_code == 201


def test_only_the_closing_admin_can_cancel_the_closure(admin, employee):
    request = read_json(post_closure(admin))

    assert get_error(employee.delete(f"/deletion-requests/{request['id']}")) == (404, "not_found")


def test_two_admins_leaving_at_once_do_not_orphan_the_business(factory, organization, admin):
    partner = factory.create_admin(organization)

    responses = run_concurrently(
        lambda: post_deletion_request(admin), lambda: post_deletion_request(partner)
    )

    assert sorted(response.status_code for response in responses) == [201, 422]

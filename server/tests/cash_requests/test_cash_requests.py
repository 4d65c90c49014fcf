from functools import partial

import pytest

from rokad.cash_requests.models import CashRequest
from tests.support.clients import get_error, get_field_errors, run_concurrently
from tests.support.money import list_alert_types, post_assignment, post_cash_request, read_json


@pytest.fixture
def request_id(employee):
    return read_json(post_cash_request(employee))["id"]


def test_request_alerts_the_admin_and_moves_no_cash(db, admin, employee):
    post_cash_request(employee, amount="2000")

    [alert] = db.list_notifications(admin)
    assert (alert.type, alert.ref_id, alert.amount) == ("cash_requested", employee.id, 2000)
    assert db.get_balance(employee) == 0


def test_invalid_amount_is_named(employee):
    response = post_cash_request(employee, amount="0")

    assert get_field_errors(response) == {"amount": "greater_than_equal"}


def test_only_one_request_is_open_at_a_time(employee):
    responses = run_concurrently(*[partial(post_cash_request, employee)] * 4)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, "cash_request_open")] * 3]


def test_repeat_after_a_decline_opens_no_new_request(db, admin, employee, request_id):
    admin.post(f"/cash-requests/{request_id}/decline")

    repeat = read_json(post_cash_request(employee, id=request_id))

    assert (repeat["status"], list_alert_types(db, admin)) == ("declined", ["cash_requested"])


def test_id_with_another_amount_or_owner_is_a_conflict(employee, colleague, request_id):
    assert get_error(post_cash_request(employee, id=request_id, amount="5")) == (409, "id_conflict")
    assert get_error(post_cash_request(colleague, id=request_id)) == (409, "id_conflict")


def test_assignment_of_any_amount_fulfils_the_request(db, admin, employee, request_id):
    cash = read_json(post_assignment(admin, employee, amount="1500", cash_request_id=request_id))

    request = db.get(CashRequest, request_id)
    assert (request.status, str(request.cash_assignment_id)) == ("fulfilled", cash["id"])


def test_repeated_fulfilment_succeeds(admin, employee, request_id):
    cash = read_json(post_assignment(admin, employee, cash_request_id=request_id))

    repeat = post_assignment(admin, employee, id=cash["id"], cash_request_id=request_id)

    assert read_json(repeat) == cash


def test_two_admins_cannot_both_fulfil_a_request(
    db, factory, organization, admin, employee, request_id
):
    admins = (admin, factory.create_admin(organization))

    responses = run_concurrently(
        *(partial(post_assignment, giver, employee, cash_request_id=request_id) for giver in admins)
    )

    assert sorted(map(get_error, responses)) == [(201, None), (409, "cash_request_closed")]
    assert (db.get_balance(employee), list_alert_types(db, employee)) == (3000, ["cash_assigned"])


def test_assignment_to_another_member_cannot_fulfil_the_request(db, admin, colleague, request_id):
    response = post_assignment(admin, colleague, cash_request_id=request_id)

    assert (get_error(response), db.get_balance(colleague)) == ((404, "not_found"), 0)


def test_repeated_decline_alerts_the_employee_once(db, admin, employee, request_id):
    responses = [admin.post(f"/cash-requests/{request_id}/decline") for _ in range(2)]

    assert [read_json(response)["status"] for response in responses] == ["declined"] * 2
    assert list_alert_types(db, employee) == ["cash_request_declined"]


def test_cancellation_is_repeatable_and_allows_a_new_request(employee, request_id):
    responses = [employee.post(f"/cash-requests/{request_id}/cancel") for _ in range(2)]

    assert [read_json(response)["status"] for response in responses] == ["cancelled"] * 2
    assert post_cash_request(employee).status_code == 201


def test_fulfilled_request_cannot_be_declined_or_cancelled(admin, employee, request_id):
    post_assignment(admin, employee, cash_request_id=request_id)

    responses = [
        admin.post(f"/cash-requests/{request_id}/decline"),
        employee.post(f"/cash-requests/{request_id}/cancel"),
    ]

    assert [get_error(response) for response in responses] == [(409, "cash_request_closed")] * 2


def test_outsider_cannot_close_a_request(colleague, foreign_admin, request_id):
    responses = [
        foreign_admin.post(f"/cash-requests/{request_id}/decline"),
        colleague.post(f"/cash-requests/{request_id}/cancel"),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 2

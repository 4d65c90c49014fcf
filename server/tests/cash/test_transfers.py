from functools import partial
from uuid import uuid4

import pytest

from rokad.cash.models import CashAssignment
from rokad.members.models import Member
from tests.support.clients import get_error, get_field_errors, run_concurrently
from tests.support.money import (
    list_alert_types,
    list_ids,
    post_assignment,
    post_correction,
    post_return,
    read_json,
)

each_transfer = pytest.mark.parametrize("post_transfer", [post_assignment, post_return])


def test_assignment_raises_the_balance_and_alerts_the_employee(db, admin, employee):
    cash = read_json(post_assignment(admin, employee, amount="3000"))

    [alert] = db.list_notifications(employee)
    assert db.get_balance(employee) == 3000
    assert (alert.type, str(alert.ref_id), alert.amount) == ("cash_assigned", cash["id"], 3000)


def test_return_of_the_whole_balance_alerts_and_crosses_the_threshold(db, factory, admin, employee):
    factory.create_cash(admin, employee, "600")

    cash = read_json(post_return(admin, employee, amount="600"))

    assert (cash["kind"], cash["amount"], db.get_balance(employee)) == ("return", "600.00", 0)
    assert list_alert_types(db, employee) == ["cash_returned", "low_balance"]


def test_return_above_the_balance_is_refused(factory, admin, employee):
    factory.create_cash(admin, employee, "600")

    assert get_error(post_return(admin, employee, amount="600.01")) == (409, "insufficient_balance")


def test_concurrent_returns_cannot_exceed_the_balance(db, factory, admin, employee):
    factory.create_cash(admin, employee, "1000")

    responses = run_concurrently(*[partial(post_return, admin, employee, amount="300")] * 8)

    assert sum(response.is_success for response in responses) == 3
    assert db.get_balance(employee) == 100


@each_transfer
@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amount", "0.99", "greater_than_equal"),
        ("amount", "1000000.01", "less_than_equal"),
        ("amount", "45,50", "invalid_amount"),
        ("date", "2026-06-16", "date_in_future"),
        ("note", "x" * 201, "string_too_long"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(
    db, admin, employee, post_transfer, field, value, expected_code
):
    response = post_transfer(admin, employee, **{field: value})

    assert get_field_errors(response) == {field: expected_code}
    assert db.find_all(CashAssignment) == []


@each_transfer
def test_admin_holds_no_cash(admin, post_transfer):
    assert get_field_errors(post_transfer(admin, admin)) == {"member_id": "not_an_employee"}


@each_transfer
def test_only_the_business_admins_move_cash(employee, foreign_admin, post_transfer):
    assert get_error(post_transfer(employee, employee)) == (403, "admin_required")
    assert get_error(post_transfer(foreign_admin, employee)) == (404, "not_found")


@pytest.mark.parametrize(
    ("post_transfer", "expected_balance", "expected_alerts"),
    [
        (post_assignment, 6000, ["cash_assigned"]),
        (post_return, 0, ["cash_returned", "low_balance"]),
    ],
)
def test_concurrent_repeats_count_once(
    db, factory, admin, employee, post_transfer, expected_balance, expected_alerts
):
    factory.create_cash(admin, employee, "3000")

    responses = run_concurrently(*[partial(post_transfer, admin, employee, id=str(uuid4()))] * 8)

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert db.get_balance(employee) == expected_balance
    assert list_alert_types(db, employee) == expected_alerts


@pytest.mark.parametrize("fields", [{"amount": "300"}, {"date": "2026-06-01"}, {"note": "Other"}])
def test_id_with_a_different_body_is_a_conflict(admin, employee, fields):
    cash = read_json(post_assignment(admin, employee))

    response = post_assignment(admin, employee, id=cash["id"], **fields)

    assert get_error(response) == (409, "id_conflict")


def test_id_of_another_member_kind_or_business_is_a_conflict(factory, admin, employee, colleague):
    cash_id = read_json(post_assignment(admin, employee))["id"]
    foreign_organization = factory.create_organization()

    responses = [
        post_assignment(admin, colleague, id=cash_id),
        post_return(admin, employee, id=cash_id),
        post_assignment(
            factory.create_admin(foreign_organization),
            factory.create_employee(foreign_organization),
            id=cash_id,
        ),
    ]

    assert [get_error(response) for response in responses] == [(409, "id_conflict")] * 3


def test_repeat_after_a_correction_returns_the_corrected_record(admin, employee):
    cash = read_json(post_assignment(admin, employee))
    post_correction(admin, cash, "300")

    assert read_json(post_assignment(admin, employee, id=cash["id"]))["amount"] == "300.00"


def test_expired_plan_refuses_only_new_assignments(clock, admin, employee):
    cash = read_json(post_assignment(admin, employee))
    clock.advance(days=15)

    assert get_error(post_assignment(admin, employee)) == (402, "plan_expired")
    assert post_assignment(admin, employee, id=cash["id"]).status_code == 201
    assert post_return(admin, employee, amount="100").status_code == 201
    assert post_correction(admin, cash, "2000").status_code == 200


def test_deactivated_member_can_return_cash_but_not_receive_it(db, admin, employee):
    cash = read_json(post_assignment(admin, employee))
    db.update(Member, employee.id, active=False)

    assert get_error(post_assignment(admin, employee)) == (409, "member_deactivated")
    assert post_return(admin, employee, amount="100").status_code == 201
    assert post_correction(admin, cash, "2000").status_code == 200


def test_cash_of_an_erased_member_is_read_only(db, clock, admin, employee):
    cash = read_json(post_assignment(admin, employee))
    db.update(Member, employee.id, erased_at=clock.now())

    responses = [
        post_assignment(admin, employee),
        post_return(admin, employee),
        post_correction(admin, cash, "0"),
    ]

    assert [get_error(response) for response in responses] == [(409, "member_erased")] * 3


def test_admin_lists_cash_newest_first_and_by_member(factory, admin, employee, colleague):
    first_id, second_id = (
        str(factory.create_cash(admin, member).id) for member in (employee, colleague)
    )

    assert list_ids(admin, "/cash-assignments", limit=1) == [second_id, first_id]
    assert list_ids(admin, "/cash-assignments", member=employee.id) == [first_id]


def test_outsider_cannot_read_cash(factory, admin, employee, colleague, foreign_admin):
    cash = factory.create_cash(admin, employee)

    for outsider in (colleague, foreign_admin):
        assert list_ids(outsider, "/cash-assignments", member=employee.id) == []
        assert get_error(outsider.get(f"/cash-assignments/{cash.id}")) == (404, "not_found")

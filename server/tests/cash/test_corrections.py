from functools import partial
from uuid import uuid4

import pytest

from rokad.cash.models import CashAssignment
from tests.support.clients import get_error, get_field_errors, run_concurrently
from tests.support.money import (
    list_items,
    post_assignment,
    post_confirmation,
    post_correction,
    post_return,
    read_json,
)


@pytest.fixture
def cash(admin, employee):
    return read_json(post_assignment(admin, employee, amount="30000", date="2026-06-01"))


@pytest.fixture
def cash_return(admin, employee, cash):
    return read_json(post_return(admin, employee, amount="1000"))


def test_correction_changes_the_total_and_keeps_the_original(admin, cash):
    corrected = read_json(post_correction(admin, cash, "3000"))

    assert (corrected["amount"], corrected["original_amount"], corrected["member_balance"]) == (
        "3000.00",
        "30000.00",
        "3000.00",
    )


def test_correction_row_holds_the_difference_on_the_original_date(db, admin, cash):
    post_correction(admin, cash, "3000")

    [row] = db.find_all(CashAssignment, revision=1)
    assert (row.amount, row.kind, row.date.isoformat()) == (-27000, "assignment", "2026-06-01")


def test_correction_alerts_the_employee_with_total_and_reason(db, admin, employee, cash):
    post_correction(admin, cash, "3000", reason="Extra zero")

    [alert] = db.list_notifications(employee, type="cash_corrected")
    assert (str(alert.ref_id), alert.amount, alert.reason) == (cash["id"], 3000, "Extra zero")


def test_cancellation_may_make_the_balance_negative(db, factory, admin, employee, cash):
    factory.create_expense(employee, "450.50")

    cancelled = read_json(post_correction(admin, cash, "0"))

    assert (cancelled["amount"], cancelled["member_balance"]) == ("0.00", "-450.50")
    assert len(db.list_notifications(employee, type="low_balance")) == 1


@pytest.mark.parametrize(
    ("amount", "expected_balance"), [("0", 30000), ("400", 29600), ("31000", -1000)]
)
def test_correcting_a_return_moves_the_balance_the_other_way(
    db, admin, employee, cash_return, amount, expected_balance
):
    corrected = read_json(post_correction(admin, cash_return, amount))

    assert (corrected["amount"], db.get_balance(employee)) == (f"{amount}.00", expected_balance)


def test_cancelled_return_can_be_restored_and_lists_each_step(admin, employee, cash_return):
    post_correction(admin, read_json(post_correction(admin, cash_return, "0")), "700")

    corrections = employee.get(f"/cash-assignments/{cash_return['id']}").json()["corrections"]

    assert [(item["previous_amount"], item["amount"]) for item in corrections] == [
        ("1000.00", "0.00"),
        ("0.00", "700.00"),
    ]


def test_repeated_correction_counts_once(db, admin, employee, cash):
    correction_id = str(uuid4())

    first, second = (post_correction(admin, cash, "3000", id=correction_id) for _ in range(2))

    assert read_json(first) == read_json(second)
    assert len(db.list_notifications(employee, type="cash_corrected")) == 1


def test_correction_id_with_a_different_body_is_a_conflict(admin, cash):
    correction_id = str(uuid4())
    post_correction(admin, cash, "3000", id=correction_id)

    assert get_error(post_correction(admin, cash, "300", id=correction_id)) == (409, "id_conflict")


def test_correction_cannot_reuse_the_id_of_the_original(admin, cash):
    assert get_error(post_correction(admin, cash, "300", id=cash["id"])) == (409, "id_conflict")


def test_one_of_two_concurrent_corrections_wins(db, admin, employee, cash):
    responses = run_concurrently(
        *(partial(post_correction, admin, cash, amount) for amount in ("3000", "300"))
    )

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert get_error(loser) == (409, "amount_conflict")
    assert str(db.get_balance(employee)) == winner.json()["amount"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"amount": "30000"}, {"amount": "amount_unchanged"}),
        ({"amount": "0.50"}, {"amount": "greater_than_equal"}),
        ({"amount": "-1"}, {"amount": "invalid_amount"}),
        ({"amount": "1", "reason": " "}, {"reason": "string_too_short"}),
    ],
)
def test_invalid_correction_changes_nothing(db, admin, employee, cash, fields, expected_errors):
    assert get_field_errors(post_correction(admin, cash, **fields)) == expected_errors
    assert db.get_balance(employee) == 30000


def test_correction_row_cannot_itself_be_corrected(admin, cash):
    [correction] = read_json(post_correction(admin, cash, "3000"))["corrections"]

    assert get_error(post_correction(admin, correction, "1")) == (404, "not_found")


def test_only_the_business_admins_correct_cash(employee, foreign_admin, cash):
    assert get_error(post_correction(employee, cash, "1")) == (403, "admin_required")
    assert get_error(post_correction(foreign_admin, cash, "1")) == (404, "not_found")


def test_admin_sees_the_first_confirmation_time(admin, employee, cash):
    first, second = (read_json(post_confirmation(employee, cash)) for _ in range(2))

    [item] = list_items(admin, "/cash-assignments")
    assert item["confirmed_at"] == first["confirmed_at"] == second["confirmed_at"] is not None


def test_correction_resets_the_confirmation_until_it_is_given_again(admin, employee, cash):
    post_confirmation(employee, cash)

    corrected = read_json(post_correction(admin, cash, "3000"))
    post_confirmation(employee, corrected)

    assert corrected["confirmed_at"] is None
    assert list_items(admin, "/cash-assignments")[0]["confirmed_at"] is not None


def test_unseen_correction_cannot_be_confirmed(admin, employee, cash):
    post_correction(admin, cash, "50000")

    assert get_error(post_confirmation(employee, cash)) == (409, "amount_conflict")


def test_return_and_cancelled_assignment_cannot_be_confirmed(admin, employee, cash, cash_return):
    cancelled = read_json(post_correction(admin, cash, "0"))

    for record in (cash_return, cancelled):
        assert get_error(post_confirmation(employee, record)) == (409, "invalid_status")


def test_only_the_recipient_confirms(admin, colleague, cash):
    assert get_error(post_confirmation(admin, cash)) == (403, "employee_required")
    assert get_error(post_confirmation(colleague, cash)) == (404, "not_found")

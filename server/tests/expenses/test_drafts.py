import datetime as dt
from uuid import uuid4

import pytest

from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.expenses.models import Expense
from tests.support.clients import get_error, get_field_errors
from tests.support.money import (
    apply_action,
    list_alert_types,
    list_items,
    post_draft,
    post_submission,
    prepare_draft,
    read_json,
    submit_expense,
    upload_photo,
)


def test_draft_changes_no_balance_and_sends_no_alert(db, admin, employee):
    response = post_draft(employee)

    assert (response.status_code, response.json()["status"]) == (201, "draft_local")
    assert (db.get_balance(employee), list_alert_types(db, admin)) == (0, [])


def test_draft_is_in_no_list(admin, employee):
    post_draft(employee)

    assert list_items(admin, "/expenses") == []
    assert list_items(employee, "/expenses", status="draft_local") == []
    assert list_items(employee, f"/members/{employee.id}/timeline") == []


def test_admin_cannot_open_a_draft(admin, employee):
    expense_id, photo_id = prepare_draft(employee)

    assert admin.get(f"/expenses/{expense_id}").status_code == 404
    assert admin.get(f"/photos/{photo_id}").status_code == 404


def test_repeat_replaces_the_fields_of_a_draft_and_lists_its_photos(employee):
    expense_id, photo_id = prepare_draft(employee)

    draft = read_json(post_draft(employee, id=expense_id, amount="75.5"))

    assert (draft["amount"], draft["stored_photo_ids"]) == ("75.50", [photo_id])


def test_repeat_leaves_a_submitted_expense_unchanged(employee):
    expense = submit_expense(employee)

    repeat = read_json(post_draft(employee, id=expense["id"], amount="9"))

    assert (repeat["status"], repeat["amount"], repeat["version"]) == ("pending", "1200.00", 1)


def test_id_of_a_colleague_is_a_conflict(employee, colleague):
    draft = read_json(post_draft(colleague))

    assert get_error(post_draft(employee, id=draft["id"])) == (409, "id_conflict")


def test_admin_cannot_create_an_expense(admin):
    assert get_error(post_draft(admin)) == (403, "employee_required")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amount", "0", "greater_than_equal"),
        ("amount", "1000000.01", "less_than_equal"),
        ("amount", "-5", "invalid_amount"),
        ("amount", "1.005", "invalid_amount"),
        ("amount", "1e3", "invalid_amount"),
        ("amount", 12.5, "invalid_amount"),
        ("category", "rent", "enum"),
        ("date", "2026-06-16", "date_in_future"),
        ("date", "1999-12-31", "greater_than_equal"),
        ("date", "2026-06-01T00:00:00Z", "invalid_date"),
        ("note", "x" * 201, "string_too_long"),
        ("note", "a\x00b", "invalid_text"),
        ("site_id", "00000000-0000-4000-8000-000000000000", "unknown_site"),
        ("status", "approved", "extra_forbidden"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(db, employee, field, value, expected_code):
    response = post_draft(employee, **{field: value})

    assert get_field_errors(response) == {field: expected_code}
    assert db.find_all(Expense) == []


@pytest.mark.parametrize("amount", ["0.01", "1000000.00"])
def test_amount_bounds_are_inclusive(employee, amount):
    assert submit_expense(employee, amount=amount)["amount"] == amount


@pytest.mark.parametrize(("date", "expected_status"), [("2026-04-01", 201), ("2026-04-02", 422)])
def test_today_is_the_date_in_india(clock, employee, date, expected_status):
    clock.set_time(dt.datetime(2026, 4, 1, 0, 30, tzinfo=BUSINESS_TIME_ZONE))

    assert post_draft(employee, date=date).status_code == expected_status


def test_submission_lowers_the_balance(db, factory, admin, employee):
    factory.create_cash(admin, employee, "3000")

    expense = submit_expense(employee, amount="1200")

    assert (expense["status"], db.get_balance(employee)) == ("pending", 1800)


def test_submission_alerts_every_admin(db, factory, organization, admin, employee):
    second_admin = factory.create_admin(organization)

    expense = submit_expense(employee)

    for recipient in (admin, second_admin):
        [alert] = db.list_notifications(recipient)
        assert (alert.type, str(alert.ref_id), alert.amount, alert.category) == (
            "expense_submitted",
            expense["id"],
            1200,
            "materials",
        )


def test_submission_attaches_photos_in_the_given_order(employee):
    expense_id, first_id = prepare_draft(employee)
    second_id = upload_photo(employee, expense_id)

    post_submission(employee, expense_id, second_id, first_id)

    photos = employee.get(f"/expenses/{expense_id}").json()["photos"]
    assert [photo["id"] for photo in photos] == [second_id, first_id]


def test_photo_that_is_named_twice_is_attached_once(employee):
    expense_id, photo_id = prepare_draft(employee)

    expense = read_json(post_submission(employee, expense_id, photo_id, photo_id))

    assert len(expense["photos"]) == 1


@pytest.mark.parametrize(("photo_count", "expected_code"), [(0, "too_short"), (4, "too_long")])
def test_submission_takes_one_to_three_photos(employee, photo_count, expected_code):
    expense_id = read_json(post_draft(employee))["id"]
    photo_ids = [upload_photo(employee, expense_id) for _ in range(photo_count)]

    response = post_submission(employee, expense_id, *photo_ids)

    assert get_field_errors(response) == {"photo_ids": expected_code}


def test_photo_of_another_expense_is_refused_and_the_draft_stays(db, employee):
    expense_id, photo_id = prepare_draft(employee)
    _, other_photo_id = prepare_draft(employee)

    response = post_submission(employee, expense_id, other_photo_id)

    assert get_field_errors(response) == {"photo_ids": "unknown_photo"}
    draft = read_json(post_draft(employee, id=expense_id))
    assert (draft["status"], draft["stored_photo_ids"]) == ("draft_local", [photo_id])
    assert db.get_balance(employee) == 0


def test_submission_of_an_unknown_draft_is_not_found(employee):
    assert get_error(post_submission(employee, uuid4(), str(uuid4()))) == (404, "not_found")


def test_repeated_submission_counts_once(db, admin, employee):
    draft = prepare_draft(employee)

    first, second = (read_json(post_submission(employee, *draft)) for _ in range(2))

    assert first == second
    assert (db.get_balance(employee), list_alert_types(db, admin)) == (-1200, ["expense_submitted"])


def test_repeated_submission_does_not_undo_a_rejection(admin, employee):
    draft = prepare_draft(employee)
    apply_action(admin, read_json(post_submission(employee, *draft)), "reject")

    assert read_json(post_submission(employee, *draft))["status"] == "rejected"


def test_only_the_submission_that_crosses_the_threshold_alerts(db, factory, admin, employee):
    factory.create_cash(admin, employee, "700")

    submit_expense(employee, amount="250")
    submit_expense(employee, amount="50")

    for recipient in (admin, employee):
        alerts = db.list_notifications(recipient, type="low_balance")
        assert [alert.amount for alert in alerts] == [450]


def test_overspending_is_allowed_and_settles_to_an_unsigned_zero(factory, admin, employee):
    factory.create_cash(admin, employee, "2000")
    expense = apply_action(admin, submit_expense(employee, amount="2750"), "approve")
    overspent = employee.get(f"/expenses/{expense['id']}").json()["member_balance"]

    factory.create_cash(admin, employee, "750")

    settled = employee.get(f"/expenses/{expense['id']}").json()["member_balance"]
    assert (overspent, settled) == ("-750.00", "0.00")


def test_employee_can_submit_after_the_plan_has_expired(clock, employee):
    clock.advance(days=15)

    assert submit_expense(employee)["status"] == "pending"

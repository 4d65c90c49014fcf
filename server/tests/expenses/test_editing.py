from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_field_errors
from tests.support.money import (
    apply_action,
    list_items,
    prepare_draft,
    put_expense,
    read_json,
    submit_expense,
    upload_photo,
)


@pytest.fixture
def expense(employee):
    return submit_expense(employee, amount="500")


def test_edit_changes_the_balance_and_the_version(db, employee, expense):
    edited = read_json(put_expense(employee, expense, amount="5000"))

    assert (edited["version"], db.get_balance(employee)) == (2, -5000)


def test_edit_alerts_the_admin_with_the_new_amount(db, admin, employee, expense):
    put_expense(employee, expense, amount="5000")

    [alert] = db.list_notifications(admin, type="expense_updated")
    assert alert.amount == 5000


def test_edit_can_cross_the_threshold(db, factory, admin, employee, expense):
    factory.create_cash(admin, employee, "2000")

    put_expense(employee, expense, amount="1500")

    assert len(db.list_notifications(employee, type="low_balance")) == 1


def test_edit_without_a_change_keeps_the_version_and_sends_no_alert(db, admin, employee, expense):
    assert read_json(put_expense(employee, expense)) == expense
    assert db.list_notifications(admin, type="expense_updated") == []


def test_resubmission_clears_the_review_and_counts_again(db, admin, employee, expense):
    rejected = apply_action(admin, expense, "reject")

    edited = read_json(put_expense(employee, rejected))

    assert (edited["status"], edited["reject_reason"], edited["reviewed_by"]) == (
        "pending",
        None,
        None,
    )
    assert db.get_balance(employee) == -500


def test_repeated_edit_counts_once(db, admin, employee, expense):
    first, second = (read_json(put_expense(employee, expense, amount="600")) for _ in range(2))

    assert first == second
    assert len(db.list_notifications(admin, type="expense_updated")) == 1


def test_repeated_edit_does_not_undo_a_later_rejection(admin, employee, expense):
    apply_action(admin, read_json(put_expense(employee, expense, amount="600")), "reject")

    assert read_json(put_expense(employee, expense, amount="600"))["status"] == "rejected"


def test_different_edit_of_a_stale_version_is_a_conflict(db, employee, expense):
    put_expense(employee, expense, amount="600")

    response = put_expense(employee, expense, amount="700")

    assert (get_error(response), db.get_balance(employee)) == ((409, "version_conflict"), -600)


def test_edit_does_not_resubmit_over_an_unseen_rejection(admin, employee, expense):
    apply_action(admin, expense, "reject")

    assert get_error(put_expense(employee, expense)) == (409, "version_conflict")


def test_approved_expense_cannot_be_edited(admin, employee, expense):
    approved = apply_action(admin, expense, "approve")

    assert get_error(put_expense(employee, approved, amount="1")) == (409, "invalid_status")


def test_withdrawn_expense_cannot_be_edited(employee, expense):
    withdrawn = apply_action(employee, expense, "withdraw")

    assert get_error(put_expense(employee, withdrawn, amount="1")) == (409, "invalid_status")


def test_edit_does_not_submit_a_draft(employee):
    expense_id, photo_id = prepare_draft(employee)
    draft = employee.get(f"/expenses/{expense_id}").json()

    assert get_error(put_expense(employee, draft, photo_ids=[photo_id])) == (409, "invalid_status")


def test_admin_cannot_edit(admin, expense):
    assert get_error(put_expense(admin, expense, amount="1")) == (403, "employee_required")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("date", "2026-06-16", "date_in_future"),
        ("photo_ids", [], "too_short"),
        ("photo_ids", [str(uuid4())], "unknown_photo"),
        ("site_id", str(uuid4()), "unknown_site"),
        ("version", "1", "int_type"),
    ],
    ids=["future_date", "no_photo", "unknown_photo", "unknown_site", "version_as_text"],
)
def test_invalid_edit_changes_nothing(db, admin, employee, expense, field, value, expected_code):
    response = put_expense(employee, expense, amount="900", **{field: value})

    assert get_field_errors(response) == {field: expected_code}
    assert expense.items() <= employee.get(f"/expenses/{expense['id']}").json().items()
    assert db.list_notifications(admin, type="expense_updated") == []


def test_history_lists_who_did_what_newest_first(admin, employee, expense):
    rejected = apply_action(admin, expense, "reject", reason="Wrong bill")
    apply_action(admin, read_json(put_expense(employee, rejected)), "approve")

    events = list_items(employee, f"/expenses/{expense['id']}/history", limit=3)

    assert [(event["action"], event["actor_name"], event["reason"]) for event in events] == [
        ("approved", admin.name, None),
        ("resubmitted", employee.name, None),
        ("rejected", admin.name, "Wrong bill"),
        ("submitted", employee.name, None),
    ]


def test_history_records_each_changed_field(factory, organization, admin, employee, expense):
    site = factory.create_site(organization, name="Green Park")
    photo_ids = [expense["photos"][0]["id"], upload_photo(employee, expense["id"])]
    fields = {"amount": "5000", "category": "fuel", "date": "2026-06-01", "note": "Diesel"}

    put_expense(employee, expense, **fields, site_id=str(site.id), photo_ids=photo_ids)

    changes = list_items(admin, f"/expenses/{expense['id']}/history")[0]["changes"]
    assert [tuple(change.values()) for change in changes] == [
        ("amount", "500.00", "5000.00"),
        ("category", "materials", "fuel"),
        ("date", "2026-06-15", "2026-06-01"),
        ("note", "", "Diesel"),
        ("site", None, "Green Park"),
        ("photos", "1", "2"),
    ]


def test_detail_counts_edits_but_not_reviews(admin, employee, expense):
    edited = read_json(put_expense(employee, expense, amount="600"))
    apply_action(admin, edited, "approve")

    assert admin.get(f"/expenses/{expense['id']}").json()["edit_count"] == 1

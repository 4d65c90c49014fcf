import pytest

from rokad.members.models import Member
from rokad.organizations.models import Organization
from tests.support.clients import get_error, get_field_errors
from tests.support.money import (
    apply_action,
    list_alert_types,
    list_ids,
    post_action,
    post_draft,
    put_expense,
    read_json,
)

TARGET_STATUSES = {
    ("approve", "pending"): "approved",
    ("reject", "pending"): "rejected",
    ("reopen", "approved"): "pending",
    ("reopen", "rejected"): "pending",
    ("withdraw", "pending"): "withdrawn",
    ("withdraw", "rejected"): "withdrawn",
}
REFUSED_TRANSITIONS = [
    (action, status)
    for action in ("approve", "reject", "reopen", "withdraw")
    for status in ("pending", "approved", "rejected", "withdrawn")
    if (action, status) not in TARGET_STATUSES
]
REVIEWS = [("approve", "pending"), ("reject", "pending"), ("reopen", "approved")]


@pytest.fixture
def create_expense(factory, employee):
    def create(status="pending"):
        expense = factory.create_expense(employee, "1200", status)
        factory.create_photo(expense)
        return employee.get(f"/expenses/{expense.id}").json()

    return create


@pytest.fixture
def get_actor(admin, employee):
    return lambda action: employee if action == "withdraw" else admin


@pytest.mark.parametrize(("action", "status"), TARGET_STATUSES)
def test_transition_sets_status_version_and_balance(
    db, employee, create_expense, get_actor, action, status
):
    expected_status = TARGET_STATUSES[action, status]

    expense = apply_action(get_actor(action), create_expense(status), action)

    assert (expense["status"], expense["version"]) == (expected_status, 2)
    assert db.get_balance(employee) == (-1200 if expected_status in ("pending", "approved") else 0)


@pytest.mark.parametrize(("action", "status"), REFUSED_TRANSITIONS)
def test_other_transitions_are_refused(create_expense, get_actor, action, status):
    response = post_action(get_actor(action), create_expense(status), action)

    assert get_error(response) == (409, "invalid_status")


@pytest.mark.parametrize(("action", "status"), TARGET_STATUSES)
def test_repeated_transition_counts_once(
    db, admin, employee, create_expense, get_actor, action, status
):
    expense = create_expense(status)

    first, second = (apply_action(get_actor(action), expense, action) for _ in range(2))

    assert first == second
    assert len(db.list_notifications(admin) + db.list_notifications(employee)) == 1


def test_approval_records_the_reviewer_and_alerts_the_employee(db, admin, employee, create_expense):
    expense = apply_action(admin, create_expense(), "approve")

    assert (expense["reviewed_by"], expense["reviewed_at"] is None) == (str(admin.id), False)
    assert list_alert_types(db, employee) == ["expense_approved"]


def test_rejection_gives_the_employee_the_reason(db, admin, employee, create_expense):
    expense = apply_action(admin, create_expense(), "reject", reason=" Wrong bill ")

    [alert] = db.list_notifications(employee)
    assert expense["reject_reason"] == "Wrong bill"
    assert (alert.type, alert.reason) == ("expense_rejected", "Wrong bill")


@pytest.mark.parametrize(
    ("reason", "expected_code"),
    [(None, "string_type"), ("  ", "string_too_short"), ("x" * 201, "string_too_long")],
)
def test_rejection_needs_a_valid_reason(db, admin, employee, create_expense, reason, expected_code):
    response = post_action(admin, create_expense(), "reject", reason=reason)

    assert get_field_errors(response) == {"reason": expected_code}
    assert db.get_balance(employee) == -1200


def test_second_rejection_with_another_reason_is_a_conflict(admin, create_expense):
    expense = create_expense()
    apply_action(admin, expense, "reject", reason="Wrong bill")

    response = post_action(admin, expense, "reject", reason="Personal expense")

    assert get_error(response) == (409, "version_conflict")


def test_reopening_clears_the_review(admin, create_expense):
    rejected = apply_action(admin, create_expense(), "reject")

    expense = apply_action(admin, rejected, "reopen")

    assert [expense[name] for name in ("reject_reason", "reviewed_by", "reviewed_at")] == [None] * 3
    assert expense["updated_at"] > rejected["updated_at"]


def test_reopening_a_rejection_can_cross_the_threshold(
    db, factory, admin, employee, create_expense
):
    factory.create_cash(admin, employee, "1500")

    apply_action(admin, create_expense("rejected"), "reopen")

    assert list_alert_types(db, employee) == ["expense_reopened", "low_balance"]


def test_withdrawal_alerts_the_admin(db, admin, employee, create_expense):
    apply_action(employee, create_expense(), "withdraw")

    assert list_alert_types(db, admin) == ["expense_withdrawn"]


def test_draft_cannot_be_withdrawn(employee):
    response = post_action(employee, read_json(post_draft(employee)), "withdraw")

    assert get_error(response) == (409, "invalid_status")


def test_approval_of_an_unseen_edit_is_a_conflict(admin, employee, create_expense):
    expense = create_expense()
    put_expense(employee, expense, amount="5000")

    response = post_action(admin, expense, "approve")

    current = admin.get(f"/expenses/{expense['id']}").json()
    assert get_error(response) == (409, "version_conflict")
    assert (current["status"], current["amount"]) == ("pending", "5000.00")


def test_stale_approval_by_another_admin_is_a_conflict(
    factory, organization, admin, create_expense
):
    expense = create_expense()
    apply_action(admin, expense, "approve")

    response = post_action(factory.create_admin(organization), expense, "approve")

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(("action", "status"), REVIEWS)
def test_employee_cannot_review(employee, create_expense, action, status):
    response = post_action(employee, create_expense(status), action)

    assert get_error(response) == (403, "admin_required")


@pytest.mark.parametrize(("action", "status"), REVIEWS)
def test_review_needs_a_plan(clock, admin, create_expense, action, status):
    expense = create_expense(status)
    clock.advance(days=15)

    assert get_error(post_action(admin, expense, action)) == (402, "plan_expired")


def test_repeated_approval_succeeds_after_the_plan_has_expired(clock, admin, create_expense):
    expense = create_expense()
    apply_action(admin, expense, "approve")
    clock.advance(days=15)

    assert post_action(admin, expense, "approve").status_code == 200


def test_employee_can_edit_and_withdraw_after_the_plan_has_expired(clock, employee, create_expense):
    expense = create_expense()
    clock.advance(days=15)

    edited = read_json(put_expense(employee, expense, amount="5"))

    assert apply_action(employee, edited, "withdraw")["status"] == "withdrawn"


def test_expense_of_a_deactivated_member_can_be_reviewed(db, admin, employee, create_expense):
    expense = create_expense()
    db.update(Member, employee.id, active=False)

    assert apply_action(admin, expense, "approve")["status"] == "approved"


@pytest.mark.parametrize(("action", "status"), REVIEWS)
def test_expense_of_an_erased_member_is_read_only(
    db, clock, admin, employee, create_expense, action, status
):
    expense = create_expense(status)
    db.update(Member, employee.id, erased_at=clock.now())

    assert get_error(post_action(admin, expense, action)) == (409, "member_erased")
    assert admin.get(f"/expenses/{expense['id']}").json()["is_member_erased"]


def test_closing_business_can_be_read_but_not_reviewed(db, organization, admin, create_expense):
    expense = create_expense()
    db.update(Organization, organization.id, closing_member_id=admin.id)

    assert get_error(post_action(admin, expense, "approve")) == (403, "business_closing")
    assert list_ids(admin, "/expenses") == [expense["id"]]
    assert admin.get(f"/photos/{expense['photos'][0]['id']}").status_code == 200

from uuid import uuid4

from rokad.members.models import Member
from tests.support.clients import get_error, get_field_errors
from tests.support.money import (
    list_alert_types,
    list_ids,
    post_approvals,
    put_expense,
    read_json,
    submit_expense,
)


def list_outcomes(response):
    return [item["outcome"] for item in read_json(response)["items"]]


def test_each_expense_gets_its_own_outcome_in_request_order(factory, admin, employee, colleague):
    original = submit_expense(employee, amount="100")
    duplicate = submit_expense(employee, amount="100")
    stale = submit_expense(colleague, amount="200")
    put_expense(colleague, stale, amount="2000")
    rejected = {"id": str(factory.create_expense(colleague, status="rejected").id), "version": 1}
    unknown = {"id": str(uuid4()), "version": 1}

    response = post_approvals(admin, unknown, duplicate, stale, original, rejected)

    assert list_outcomes(response) == [
        "not_found",
        "possible_duplicate",
        "version_conflict",
        "approved",
        "not_pending",
    ]
    assert list_ids(admin, "/expenses", status="approved") == [original["id"]]


def test_repeat_reports_approved_and_alerts_once(db, admin, employee):
    expense = submit_expense(employee)
    post_approvals(admin, expense, expense)

    assert list_outcomes(post_approvals(admin, expense)) == ["approved"]
    assert list_alert_types(db, employee) == ["expense_approved"]


def test_erased_member_does_not_block_the_others(db, clock, admin, employee, colleague):
    expenses = [submit_expense(employee), submit_expense(colleague)]
    db.update(Member, employee.id, erased_at=clock.now())

    assert list_outcomes(post_approvals(admin, *expenses)) == ["not_pending", "approved"]


def test_expense_of_another_business_is_not_found(employee, foreign_admin):
    assert list_outcomes(post_approvals(foreign_admin, submit_expense(employee))) == ["not_found"]


def test_bulk_approval_needs_a_plan(clock, admin, employee):
    expense = submit_expense(employee)
    clock.advance(days=15)

    assert get_error(post_approvals(admin, expense)) == (402, "plan_expired")


def test_more_than_100_items_are_refused(admin):
    items = [{"id": str(uuid4()), "version": 1} for _ in range(101)]

    assert get_field_errors(post_approvals(admin, *items)) == {"items": "too_long"}

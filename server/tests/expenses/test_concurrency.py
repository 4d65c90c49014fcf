from functools import partial
from uuid import uuid4

from rokad.expenses.models import Expense
from tests.support.clients import run_concurrently
from tests.support.money import (
    list_alert_types,
    post_action,
    post_approvals,
    post_draft,
    post_submission,
    prepare_draft,
    put_expense,
    read_json,
    submit_expense,
)


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_50_submissions_across_the_threshold_alert_once(db, factory, admin, employee):
    factory.create_cash(admin, employee, "1000")
    drafts = [factory.create_expense(employee, "20", "draft_local") for _ in range(50)]
    photos = [factory.create_photo(draft, position=None) for draft in drafts]

    responses = run_concurrently(
        *(partial(post_submission, employee, photo.expense_id, str(photo.id)) for photo in photos)
    )

    assert (list_status_codes(responses), db.get_balance(employee)) == ([200] * 50, 0)
    for recipient in (admin, employee):
        alerts = db.list_notifications(recipient, type="low_balance")
        assert [alert.amount for alert in alerts] == [500]


def test_concurrent_creates_with_one_id_store_one_draft(db, employee):
    responses = run_concurrently(*[partial(post_draft, employee, id=str(uuid4()))] * 10)

    assert (list_status_codes(responses), len(db.find_all(Expense))) == ([201] * 10, 1)


def test_one_id_from_two_employees_goes_to_one_of_them(employee, colleague):
    expense_id = str(uuid4())

    responses = run_concurrently(
        *(partial(post_draft, member, id=expense_id) for member in (employee, colleague))
    )

    assert list_status_codes(responses) == [201, 409]


def test_concurrent_submissions_of_one_draft_count_once(db, admin, employee):
    draft = prepare_draft(employee)

    responses = run_concurrently(*[partial(post_submission, employee, *draft)] * 10)

    assert list_status_codes(responses) == [200] * 10
    assert (db.get_balance(employee), list_alert_types(db, admin)) == (-1200, ["expense_submitted"])


def test_approval_racing_an_edit_never_approves_the_unseen_amount(admin, employee):
    for _ in range(15):
        expense = submit_expense(employee, amount="500")

        responses = run_concurrently(
            partial(post_action, admin, expense, "approve"),
            partial(put_expense, employee, expense, amount="5000"),
        )

        current = admin.get(f"/expenses/{expense['id']}").json()
        assert list_status_codes(responses) == [200, 409]
        assert (current["status"], current["amount"]) in [
            ("approved", "500.00"),
            ("pending", "5000.00"),
        ]


def test_bulk_approvals_in_opposite_orders_approve_each_expense_once(
    db, factory, organization, admin
):
    second_admin = factory.create_admin(organization)
    employees = [factory.create_employee(organization) for _ in range(8)]
    items = [{"id": str(factory.create_expense(member).id), "version": 1} for member in employees]

    responses = run_concurrently(
        partial(post_approvals, admin, *items),
        partial(post_approvals, second_admin, *reversed(items)),
    )

    outcomes = [item["outcome"] for response in responses for item in read_json(response)["items"]]
    assert sorted(outcomes) == ["approved"] * 8 + ["version_conflict"] * 8
    assert [list_alert_types(db, member) for member in employees] == [["expense_approved"]] * 8

import datetime as dt

import pytest

from rokad.members.models import Member
from tests.support.clients import get_error, get_field_errors
from tests.support.money import (
    apply_action,
    list_ids,
    list_items,
    post_action,
    post_photo,
    post_submission,
    put_expense,
    read_json,
    submit_expense,
)


def test_list_is_newest_date_first_across_pages(factory, admin, employee):
    expenses = [
        factory.create_expense(employee, date=dt.date(2026, 6, day)) for day in (3, 9, 3, 1)
    ]

    ids = list_ids(admin, "/expenses", limit=1)

    assert ids == [str(expenses[index].id) for index in (1, 2, 0, 3)]


def test_item_names_the_member_site_and_cover_photo(factory, organization, admin, employee):
    site = factory.create_site(organization)
    expense = factory.create_expense(employee, site_id=site.id)
    factory.create_photo(expense, position=1)
    cover = factory.create_photo(expense, position=0)

    [item] = list_items(admin, "/expenses")

    assert (item["member_name"], item["site_name"], item["cover_photo_id"]) == (
        employee.name,
        site.name,
        str(cover.id),
    )


def test_queue_keeps_the_order_of_first_submission(admin, employee, colleague):
    first, second = submit_expense(employee), submit_expense(colleague, date="2026-06-01")
    read_json(put_expense(employee, apply_action(admin, first, "reject")))

    ids = list_ids(admin, "/expenses", status="pending", sort="oldest_submission", limit=1)

    assert ids == [first["id"], second["id"]]


def test_erased_members_expense_leaves_the_queue_but_not_the_list(
    db, clock, factory, admin, employee
):
    expense = factory.create_expense(employee)
    db.update(Member, employee.id, erased_at=clock.now())

    assert list_ids(admin, "/expenses", status="pending", sort="oldest_submission") == []
    assert list_ids(admin, "/expenses", status="pending") == [str(expense.id)]


@pytest.mark.parametrize("name", ["status", "member", "site", "category"])
def test_filter_keeps_only_matching_expenses(
    factory, organization, admin, employee, colleague, name
):
    site = factory.create_site(organization)
    factory.create_expense(employee)
    match = factory.create_expense(colleague, status="approved", category="fuel", site_id=site.id)
    values = {"status": "approved", "member": colleague.id, "site": site.id, "category": "fuel"}

    assert list_ids(admin, "/expenses", **{name: values[name]}) == [str(match.id)]


def test_status_filter_can_be_repeated(factory, admin, employee):
    for status in ("pending", "approved", "rejected"):
        factory.create_expense(employee, status=status)

    items = list_items(admin, "/expenses", status=["pending", "rejected"])

    assert [item["status"] for item in items] == ["rejected", "pending"]


def test_date_range_includes_both_ends(factory, admin, employee):
    for day in (1, 2, 3, 4):
        factory.create_expense(employee, date=dt.date(2026, 6, day))

    items = list_items(admin, "/expenses", **{"from": "2026-06-02", "to": "2026-06-03"})

    assert [item["date"] for item in items] == ["2026-06-03", "2026-06-02"]


@pytest.mark.parametrize(
    ("params", "expected_errors"),
    [
        ({"from": "2026-06-02", "to": "2026-06-01"}, {"to": "invalid_range"}),
        ({"cursor": "forged"}, {"cursor": "invalid_cursor"}),
        ({"limit": 101}, {"limit": "less_than_equal"}),
        ({"member": "nobody"}, {"member": "uuid_parsing"}),
    ],
)
def test_invalid_query_names_the_parameter(admin, params, expected_errors):
    assert get_field_errors(admin.get("/expenses", params=params)) == expected_errors


def test_employee_lists_only_own_expenses(factory, employee, colleague):
    expense = factory.create_expense(employee)
    factory.create_expense(colleague)

    assert list_ids(employee, "/expenses") == [str(expense.id)]
    assert list_ids(employee, "/expenses", member=colleague.id) == []


@pytest.mark.parametrize("outsider_name", ["colleague", "foreign_admin"])
def test_outsider_cannot_read_an_expense(request, employee, outsider_name):
    outsider = request.getfixturevalue(outsider_name)
    expense = submit_expense(employee)
    expense_path = f"/expenses/{expense['id']}"
    paths = [expense_path, f"{expense_path}/history", f"/photos/{expense['photos'][0]['id']}"]

    assert [get_error(outsider.get(path)) for path in paths] == [(404, "not_found")] * 3


def test_outsider_cannot_change_an_expense(employee, colleague, foreign_admin):
    expense = submit_expense(employee)

    responses = [
        put_expense(colleague, expense, amount="1"),
        post_action(colleague, expense, "withdraw"),
        post_photo(colleague, expense["id"]),
        post_submission(colleague, expense["id"], expense["photos"][0]["id"]),
        post_action(foreign_admin, expense, "approve"),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 5

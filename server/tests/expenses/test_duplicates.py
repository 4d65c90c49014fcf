import pytest

from tests.support.images import make_jpeg
from tests.support.money import (
    apply_action,
    list_items,
    prepare_draft,
    submit_expense,
    upload_photo,
)


def list_matches(member, expense):
    duplicates = member.get(f"/expenses/{expense['id']}").json()["duplicates"]
    return [(duplicate["id"], duplicate["match"]) for duplicate in duplicates]


def list_flagged_ids(member):
    return [item["id"] for item in list_items(member, "/expenses") if item["is_possible_duplicate"]]


def test_same_amount_and_date_flags_only_the_later_expense(admin, employee):
    first, second = submit_expense(employee), submit_expense(employee)

    assert list_flagged_ids(admin) == [second["id"]]
    assert list_matches(admin, second) == [(first["id"], "amount_and_date")]
    assert list_matches(admin, first) == []


@pytest.mark.parametrize("fields", [{"amount": "1200.01"}, {"date": "2026-06-14"}])
def test_different_amount_or_date_is_not_flagged(admin, employee, fields):
    submit_expense(employee)
    submit_expense(employee, **fields)

    assert list_flagged_ids(admin) == []


def test_same_amount_of_two_employees_is_not_flagged(admin, employee, colleague):
    submit_expense(employee)
    submit_expense(colleague)

    assert list_flagged_ids(admin) == []


def test_admin_sees_the_same_photo_across_employees(admin, employee, colleague):
    photo = make_jpeg()
    first, second = submit_expense(colleague, photo), submit_expense(employee, photo)

    assert list_flagged_ids(admin) == [second["id"]]
    assert list_matches(admin, second) == [(first["id"], "photo")]


def test_employee_does_not_learn_of_a_colleagues_copy(employee, colleague):
    photo = make_jpeg()
    submit_expense(colleague, photo)

    expense = submit_expense(employee, photo)

    assert (list_flagged_ids(employee), list_matches(employee, expense)) == ([], [])


def test_photo_of_another_business_is_not_matched(factory, admin, employee):
    photo = make_jpeg()
    submit_expense(factory.create_employee(factory.create_organization()), photo)
    submit_expense(employee, photo)

    assert list_flagged_ids(admin) == []


def test_expense_that_matches_both_ways_is_listed_once_by_photo(employee):
    photo = make_jpeg()
    first, second = submit_expense(employee, photo), submit_expense(employee, photo)

    assert list_matches(employee, second) == [(first["id"], "photo")]


def test_approving_the_later_copy_flags_the_earlier_one(admin, employee):
    first, second = submit_expense(employee), submit_expense(employee)

    apply_action(admin, second, "approve")

    assert list_flagged_ids(admin) == [first["id"]]


def test_rejected_expense_flags_no_other(admin, employee):
    photo = make_jpeg()
    apply_action(admin, submit_expense(employee, photo), "reject")

    submit_expense(employee, photo)

    assert list_flagged_ids(admin) == []


def test_drafts_and_unattached_photos_flag_no_other(employee):
    photo = make_jpeg()
    prepare_draft(employee, photo)
    upload_photo(employee, submit_expense(employee, amount="5")["id"], photo)

    submit_expense(employee, photo)

    assert list_flagged_ids(employee) == []

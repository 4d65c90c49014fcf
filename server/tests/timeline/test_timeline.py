import datetime as dt

import pytest

from tests.support.clients import get_error, get_field_errors
from tests.support.money import (
    TODAY,
    list_ids,
    list_items,
    post_assignment,
    post_correction,
    read_json,
)


@pytest.mark.parametrize("limit", [1, 2, 50])
def test_cash_and_expenses_are_merged_newest_date_first(factory, admin, employee, colleague, limit):
    factory.create_expense(employee, "1", date=dt.date(2026, 6, 2))
    factory.create_cash(admin, employee, "2", date=dt.date(2026, 6, 3))
    factory.create_cash(admin, employee, "-3", date=dt.date(2026, 6, 2))
    factory.create_expense(employee, "4", date=dt.date(2026, 6, 2))
    factory.create_expense(employee, "5", date=dt.date(2026, 6, 1))
    factory.create_expense(colleague)
    factory.create_cash(admin, colleague)

    entries = list_items(admin, f"/members/{employee.id}/timeline", limit=limit)

    assert [(entry["type"], entry["amount"]) for entry in entries] == [
        ("cash", "2.00"),
        ("expense", "4.00"),
        ("cash", "3.00"),
        ("expense", "1.00"),
        ("expense", "5.00"),
    ]


def test_records_with_equal_timestamps_are_each_listed_once(clock, factory, admin, employee):
    now = clock.now()
    records = [factory.create_expense(employee, created_at=now) for _ in range(4)]
    records += [factory.create_cash(admin, employee, created_at=now) for _ in range(4)]

    ids = list_ids(employee, f"/members/{employee.id}/timeline", limit=3)

    assert sorted(ids) == sorted(str(record.id) for record in records)


def test_corrected_cash_is_one_entry_with_both_amounts(admin, employee):
    post_correction(admin, read_json(post_assignment(admin, employee, amount="30000")), "3000")

    [entry] = list_items(employee, f"/members/{employee.id}/timeline")

    assert (entry["original_amount"], entry["amount"]) == ("30000.00", "3000.00")


def test_range_applies_to_cash_and_expenses(factory, admin, employee):
    for day in (1, 2, 3):
        factory.create_expense(employee, date=dt.date(2026, 6, day))
        factory.create_cash(admin, employee, date=dt.date(2026, 6, day))
    params = {"from": "2026-06-02", "to": "2026-06-02"}

    entries = list_items(admin, f"/members/{employee.id}/timeline", **params)

    assert [entry["date"] for entry in entries] == ["2026-06-02"] * 2


def test_reversed_range_is_refused(admin, employee):
    response = admin.get(f"/members/{employee.id}/timeline?from=2026-06-02&to=2026-06-01")

    assert get_field_errors(response) == {"to": "invalid_range"}


def test_outsider_cannot_read_a_timeline(employee, colleague, foreign_admin):
    for outsider in (colleague, foreign_admin):
        assert get_error(outsider.get(f"/members/{employee.id}/timeline")) == (404, "not_found")


def test_day_lists_everyone_for_the_admin_and_own_records_for_an_employee(
    factory, admin, employee, colleague
):
    own_id = str(factory.create_expense(employee).id)
    other_id = str(factory.create_cash(admin, colleague).id)
    factory.create_expense(employee, date=dt.date(2026, 6, 14))

    assert list_ids(admin, "/timeline", date=TODAY) == [other_id, own_id]
    assert list_ids(employee, "/timeline", date=TODAY) == [own_id]

import datetime as dt

from tests.support.money import read_json
from tests.support.reports import request_report


def list_days(member):
    return [
        (day["date"], day["assigned_total"], day["returned_total"], day["expense_total"])
        for day in read_json(request_report(member, "/calendar"))["items"]
    ]


def test_days_with_records_are_totalled_in_order(factory, admin, employee, colleague):
    factory.create_expense(employee, "80", date=dt.date(2026, 6, 9))
    factory.create_expense(colleague, "20.50", "approved", date=dt.date(2026, 6, 9))
    factory.create_cash(admin, employee, "-600", date=dt.date(2026, 6, 9))
    factory.create_cash(admin, employee, "3000", date=dt.date(2026, 6, 1))
    factory.create_cash(admin, employee, "5", date=dt.date(2026, 5, 31))

    assert list_days(admin) == [
        ("2026-06-01", "3000.00", "0.00", "0.00"),
        ("2026-06-09", "0.00", "600.00", "100.50"),
    ]


def test_rejected_expense_is_not_spent(factory, admin, employee):
    factory.create_expense(employee, status="rejected")

    assert list_days(admin) == [("2026-06-15", "0.00", "0.00", "0.00")]


def test_own_draft_is_left_out(factory, employee):
    factory.create_expense(employee, status="draft_local")

    assert list_days(employee) == []


def test_employee_gets_only_their_own_totals(factory, admin, employee, colleague):
    factory.create_expense(employee, "80")
    factory.create_expense(colleague, "500")
    factory.create_cash(admin, colleague)

    assert list_days(employee) == [("2026-06-15", "0.00", "0.00", "80.00")]

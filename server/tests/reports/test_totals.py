import datetime as dt

import pytest

from tests.support.clients import get_error, get_field_errors
from tests.support.reports import get_report, request_report

PATHS = ["", "/export", "/bills", "/statement", "/calendar"]


def list_groups(groups, key):
    return [(group[key], group["total"], group["excluded_total"]) for group in groups]


@pytest.fixture
def one_expense_per_status(factory, employee):
    amounts = {"pending": 1, "approved": 20, "rejected": 300, "withdrawn": 4000, "draft_local": 5}
    for status, amount in amounts.items():
        factory.create_expense(employee, amount, status)


def test_empty_range_has_zero_totals(admin):
    assert get_report(admin) == {
        "expense_total": "0.00",
        "expense_count": 0,
        "by_category": [],
        "by_member": [],
        "by_site": [],
        "by_status": [],
    }


def test_spent_is_pending_plus_approved(admin, one_expense_per_status):
    report = get_report(admin)

    assert (report["expense_total"], report["expense_count"]) == ("21.00", 4)
    assert list_groups(report["by_category"], "category") == [("materials", "21.00", "4300.00")]


def test_each_submitted_status_is_totalled_separately(admin, one_expense_per_status):
    assert get_report(admin)["by_status"] == [
        {"status": "pending", "total": "1.00", "count": 1},
        {"status": "approved", "total": "20.00", "count": 1},
        {"status": "rejected", "total": "300.00", "count": 1},
        {"status": "withdrawn", "total": "4000.00", "count": 1},
    ]


def test_status_filter_accepts_several_values(admin, one_expense_per_status):
    report = get_report(admin, status=["approved", "rejected"])

    assert (report["expense_total"], report["expense_count"]) == ("20.00", 2)


def test_status_filter_cannot_select_drafts(admin, one_expense_per_status):
    assert get_report(admin, status="draft_local")["expense_count"] == 0


def test_members_are_listed_largest_first(factory, admin, employee, colleague):
    factory.create_expense(employee, "0.10")
    factory.create_expense(employee, "0.20", category="food")
    factory.create_expense(colleague, "500")

    assert list_groups(get_report(admin)["by_member"], "member_name") == [
        ("Sunil Yadav", "500.00", "0.00"),
        ("Ramesh Kumar", "0.30", "0.00"),
    ]


def test_site_totals_omit_expenses_without_a_site(factory, organization, admin, employee):
    factory.create_expense(employee, "100", site_id=factory.create_site(organization).id)
    factory.create_expense(employee, "50")

    assert list_groups(get_report(admin)["by_site"], "site_name") == [
        ("Green Park", "100.00", "0.00")
    ]


def test_site_filter_selects_one_site(factory, organization, admin, employee):
    site = factory.create_site(organization)
    factory.create_expense(employee, "100", site_id=site.id)
    factory.create_expense(employee, "50")

    assert get_report(admin, site=str(site.id))["expense_total"] == "100.00"


def test_member_filter_selects_one_employee(factory, admin, employee, colleague):
    factory.create_expense(employee, "100")
    factory.create_expense(colleague, "50")

    assert get_report(admin, member=str(colleague.id))["expense_total"] == "50.00"


def test_range_includes_both_ends(factory, admin, employee):
    for amount, date in (
        (1, "2026-05-31"),
        (20, "2026-06-01"),
        (300, "2026-06-30"),
        (4000, "2026-07-01"),
    ):
        factory.create_expense(employee, amount, date=dt.date.fromisoformat(date))

    assert get_report(admin)["expense_total"] == "320.00"


def test_another_business_sees_nothing(factory, employee, foreign_admin):
    factory.create_expense(employee)

    assert get_report(foreign_admin, member=str(employee.id))["expense_count"] == 0


@pytest.mark.parametrize("path", ["", "/export", "/bills"])
def test_employee_is_refused(employee, path):
    assert get_error(request_report(employee, path)) == (403, "admin_required")


@pytest.mark.parametrize("path", PATHS)
def test_reversed_range_is_refused(admin, path):
    assert get_field_errors(request_report(admin, path, to="2026-05-31")) == {"to": "invalid_range"}


def test_malformed_date_is_refused(admin):
    response = request_report(admin, **{"from": "01/06/2026"})

    assert get_field_errors(response) == {"from": "invalid_date"}


@pytest.mark.parametrize("path", PATHS)
def test_reports_work_after_the_plan_expires(admin, clock, path):
    clock.advance(days=15)

    assert request_report(admin, path).status_code == 200

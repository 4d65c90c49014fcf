from collections import Counter
from uuid import uuid4

import pytest

from rokad.deletion.completion import complete_request
from tests.support.clients import get_error
from tests.support.money import list_items, post_action, read_json
from tests.support.reports import export_workbook, get_report, get_statement, read_table
from tests.support.worked_month import WorkedMonth

EXPECTED_BALANCES = {
    "2026-06-01": ("3000.00", "0.00"),
    "2026-06-02": ("3000.00", "2000.00"),
    "2026-06-03": ("1800.00", "2000.00"),
    "2026-06-04": ("600.00", "2000.00"),
    "2026-06-05": ("1800.00", "2000.00"),
    "2026-06-09": ("500.00", "2000.00"),
    "2026-06-10": ("420.00", "2000.00"),
    "2026-06-11": ("690.00", "2000.00"),
    "2026-06-12": ("690.00", "2000.00"),
    "2026-06-16": ("690.00", "-450.50"),
    "2026-06-17": ("690.00", "1549.50"),
    "2026-06-28": ("90.00", "1549.50"),
    "2026-07-01": ("90.00", "949.50"),
}
A_STATEMENT = ("0.00", "3000.00", "600.00", "2310.00", "90.00")
B_STATEMENT = ("0.00", "4000.00", "0.00", "2450.50", "1549.50")


@pytest.fixture
def month(factory, clock):
    return WorkedMonth(factory, clock)


def get_member(month, member):
    return read_json(month.admin.get(f"/members/{member.id}"))


def list_low_balance_alerts(member):
    """Returns `(member name, balance)` for each alert, oldest first."""
    alerts = reversed(list_items(member, "/notifications"))
    return [
        (alert["member_name"], alert["amount"])
        for alert in alerts
        if alert["type"] == "low_balance"
    ]


def collect_figures(admin):
    report = get_report(admin)
    workbook = export_workbook(admin)
    return {
        "report": report | {"by_member": [group["total"] for group in report["by_member"]]},
        "statement": sorted(get_statement(admin).values()),
        "total_cash_out": read_json(admin.get("/dashboard"))["total_cash_out"],
        "workbook_totals": [
            read_table(workbook[title])[1] for title in ("Expenses", "Cash", "Statement")
        ],
    }


def erase_employee_a(month, runtime, run_async):
    request_id = uuid4()
    read_json(month.a.post("/deletion-requests", json={"id": str(request_id)}))
    run_async(complete_request, runtime, request_id)


def test_balances_match_after_each_day(month):
    balances = {}

    for date in EXPECTED_BALANCES:
        month.play_through(date)
        balances[date] = tuple(get_member(month, item)["balance"] for item in (month.a, month.b))

    assert balances == EXPECTED_BALANCES


def test_each_admin_gets_one_alert_per_crossing(month):
    month.play_through()

    expected = [("A", "500.00"), ("B", "-450.50"), ("B", "949.50")]
    assert list_low_balance_alerts(month.admin) == expected
    assert list_low_balance_alerts(month.second_admin) == expected


def test_employees_get_alerts_only_for_their_own_crossings(month):
    month.play_through("2026-06-17")
    alerts_of_a = list_low_balance_alerts(month.a)
    month.play_through()

    assert alerts_of_a == [("A", "500.00")]
    assert list_low_balance_alerts(month.b) == [("B", "-450.50"), ("B", "949.50")]


def test_admin_is_notified_once_of_each_submission_and_edit(month):
    month.play_through()

    types = Counter(alert["type"] for alert in list_items(month.admin, "/notifications"))

    assert types == {"expense_submitted": 6, "expense_updated": 1, "low_balance": 3}


def test_reused_photo_is_flagged_as_a_duplicate(month):
    month.play_through("2026-06-04")

    duplicates = read_json(month.admin.get(f"/expenses/{month.e2['id']}"))["duplicates"]

    assert [(item["id"], item["match"]) for item in duplicates] == [(month.e1["id"], "photo")]


def test_second_admins_stale_approval_is_refused(month):
    month.play_through("2026-06-05")

    assert get_error(month.stale_approval) == (409, "version_conflict")


def test_raised_threshold_shows_the_badge(month):
    month.play_through("2026-06-11")
    was_low = get_member(month, month.a)["is_low_balance"]

    month.play_through("2026-06-12")

    assert (was_low, get_member(month, month.a)["is_low_balance"]) == (False, True)


def test_expense_submitted_after_the_trial_awaits_a_subscription(month):
    month.play_through("2026-06-16")

    assert get_error(post_action(month.admin, month.e5, "approve")) == (402, "plan_expired")


def test_june_report_totals_each_status(month):
    month.play_through()

    report = get_report(month.admin)

    assert report["expense_total"] == "4760.50"
    assert {group["status"]: group["total"] for group in report["by_status"]} == {
        "approved": "4680.50",
        "pending": "80.00",
        "rejected": "1200.00",
    }


def test_expense_after_midnight_belongs_to_july(month):
    month.play_through()

    report = get_report(month.admin, **{"from": "2026-07-01", "to": "2026-07-31"})

    assert report["expense_total"] == "600.00"


def test_total_cash_out_includes_the_deactivated_employee(month):
    month.play_through()

    assert read_json(month.admin.get("/dashboard"))["total_cash_out"] == "1039.50"


def test_june_statement_matches(month):
    month.play_through()

    assert get_statement(month.admin) == {"A": A_STATEMENT, "B": B_STATEMENT}


def test_june_export_has_five_expenses_and_their_total(month):
    month.play_through()

    records, total = read_table(export_workbook(month.admin)["Expenses"])

    assert [(row["Date"].day, row["Amount"], row["Status"]) for row in records] == [
        (3, 1200, "Approved"),
        (4, 1200, "Rejected"),
        (9, 1030, "Approved"),
        (10, 80, "Pending"),
        (14, 2450.5, "Approved"),
    ]
    assert (total["Amount"], total["Spent"]) == (5960.5, 4760.5)


def test_june_export_has_the_statement(month):
    month.play_through()

    records, _ = read_table(export_workbook(month.admin)["Statement"])

    assert [tuple(record.values()) for record in records] == [
        ("A", 0, 3000, 600, 2310, 90),
        ("B", 0, 4000, 0, 2450.5, 1549.5),
    ]


def test_completed_deletion_changes_no_figure(month, runtime, run_async):
    month.play_through()
    expected = collect_figures(month.admin)

    erase_employee_a(month, runtime, run_async)

    assert collect_figures(month.admin) == expected


def test_erased_employees_figures_are_under_former_employee(month, runtime, run_async):
    month.play_through()

    erase_employee_a(month, runtime, run_async)

    assert get_statement(month.admin) == {"B": B_STATEMENT, "Former employee": A_STATEMENT}

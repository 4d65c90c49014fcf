import datetime as dt

import pytest

from rokad.core.enums import CashRequestStatus
from rokad.members.models import Member

MAY_31 = dt.date(2026, 5, 31)


def get_fields(member, path, *names):
    dashboard = member.get(path).json()
    return [dashboard[name] for name in names]


class TestAdminDashboard:
    def test_new_business_has_zero_totals(self, admin):
        fields = get_fields(
            admin, "/dashboard", "total_cash_out", "employee_count", "oldest_pending_date"
        )

        assert fields == ["0.00", 0, None]

    def test_total_nets_cash_held_against_cash_owed(self, factory, admin, employee, colleague):
        factory.create_cash(admin, employee, "3000")
        factory.create_expense(colleague, "450.50")

        totals = get_fields(admin, "/dashboard", "total_cash_out", "held_total", "owed_total")

        assert totals == ["2549.50", "3000.00", "450.50"]

    def test_total_includes_deactivated_members(self, db, factory, admin, employee):
        factory.create_cash(admin, employee, "90")
        db.update(Member, employee.id, active=False)

        assert get_fields(admin, "/dashboard", "total_cash_out") == ["90.00"]

    def test_pending_figures_ignore_other_statuses(self, factory, admin, employee):
        factory.create_expense(employee, "80", date=MAY_31)
        for status in ("pending", "approved", "rejected", "withdrawn", "draft_local"):
            factory.create_expense(employee, "1200", status)

        fields = get_fields(
            admin, "/dashboard", "pending_count", "pending_total", "oldest_pending_date"
        )

        assert fields == [2, "1280.00", "2026-05-31"]

    def test_erased_members_expenses_are_not_pending(self, db, clock, factory, admin, employee):
        factory.create_expense(employee)
        db.update(Member, employee.id, erased_at=clock.now())

        assert get_fields(admin, "/dashboard", "pending_count") == [0]

    def test_other_businesses_are_excluded(self, factory, employee, foreign_admin):
        factory.create_expense(employee)

        assert get_fields(foreign_admin, "/dashboard", "total_cash_out", "pending_count") == [
            "0.00",
            0,
        ]

    def test_unread_count_is_the_admins_own(self, factory, admin, employee):
        factory.create_notification(admin)
        factory.create_notification(admin, read=True)
        factory.create_notification(employee)

        assert get_fields(admin, "/dashboard", "unread_count") == [1]


class TestEmployeeDashboard:
    PATH = "/dashboard/employee"

    @pytest.mark.parametrize(("balance", "is_low"), [("500.00", True), ("500.01", False)])
    def test_balance_at_the_threshold_is_low(self, factory, admin, employee, balance, is_low):
        factory.create_cash(admin, employee, balance)

        assert get_fields(employee, self.PATH, "balance", "is_low_balance") == [balance, is_low]

    def test_month_totals_count_cash_given_and_spent_this_month(self, factory, admin, employee):
        factory.create_cash(admin, employee, "1000", date=MAY_31)
        factory.create_expense(employee, "100", date=MAY_31)
        factory.create_cash(admin, employee, "3000")
        factory.create_cash(admin, employee, "-600")
        for status in ("pending", "approved", "rejected"):
            factory.create_expense(employee, "200", status)

        totals = get_fields(employee, self.PATH, "month_assigned_total", "month_expense_total")

        assert totals == ["3000.00", "400.00"]

    def test_month_starts_at_midnight_in_india(self, clock, employee):
        clock.set_time(dt.datetime(2026, 6, 30, 19, tzinfo=dt.UTC))

        assert get_fields(employee, self.PATH, "month_start") == ["2026-07-01"]

    def test_recent_expenses_are_own_submissions(self, factory, employee, colleague):
        expense = factory.create_expense(employee)
        factory.create_expense(employee, status="draft_local")
        factory.create_expense(colleague)

        assert employee.get(self.PATH).json()["recent_expense_ids"] == [str(expense.id)]

    def test_only_the_open_cash_request_is_shown(self, factory, employee):
        factory.create_cash_request(employee, "100", status=CashRequestStatus.DECLINED)
        factory.create_cash_request(employee, "2000")

        assert employee.get(self.PATH).json()["open_cash_request"]["amount"] == "2000.00"

    def test_archived_sites_are_left_out(self, factory, organization, employee):
        factory.create_site(organization, name="Baner flat")
        factory.create_site(organization, name="Old shop", active=False)

        assert [site["name"] for site in employee.get(self.PATH).json()["sites"]] == ["Baner flat"]

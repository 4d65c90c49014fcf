"""The figures of the home screens. Each screen's figures come from one statement, so they agree."""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlmodel import col, func, select

from rokad.cash.models import CashAssignment
from rokad.cash_requests.models import CashRequest
from rokad.core.context import TenantContext
from rokad.core.enums import SPENT_STATUSES, CashKind, Role
from rokad.expenses.models import Expense
from rokad.members.balance import get_effective_threshold
from rokad.members.conditions import (
    IS_MEMBERS_OPEN_CASH_REQUEST,
    IS_PENDING_EXPENSE,
    belongs_to_member,
)
from rokad.members.models import Member
from rokad.notifications.unread import build_unread_count
from rokad.organizations.schemas import AdminDashboardResponse, EmployeeDashboardResponse
from rokad.sites.models import Site

RECENT_EXPENSE_COUNT = 100


async def get_admin_dashboard(context: TenantContext) -> AdminDashboardResponse:
    org_id = context.actor.org_id
    balances = (
        select(
            _sum_or_zero(col(Member.balance)).label("total_cash_out"),
            _sum_or_zero(func.greatest(Member.balance, 0)).label("held_total"),
            _sum_or_zero(func.greatest(-Member.balance, 0)).label("owed_total"),
            func.count().label("employee_count"),
        )
        .where(Member.org_id == org_id, Member.role == Role.EMPLOYEE)
        .subquery()
    )
    # An erased member's expenses are read-only, so nobody can review them.
    pending = (
        select(
            func.count().label("pending_count"),
            _sum_or_zero(col(Expense.amount)).label("pending_total"),
            func.min(Expense.date).label("oldest_pending_date"),
        )
        .join_from(Expense, Member, belongs_to_member(Expense))
        .where(Expense.org_id == org_id, IS_PENDING_EXPENSE, col(Member.erased_at).is_(None))
        .subquery()
    )
    unread_count = build_unread_count(context.actor).label("unread_count")
    columns: list[Any] = [*balances.c, *pending.c, unread_count]
    statement = select(*columns).join_from(balances, pending, true())
    row = (await context.session.exec(statement)).one()
    return AdminDashboardResponse.model_validate(row, from_attributes=True)


async def get_employee_dashboard(context: TenantContext) -> EmployeeDashboardResponse:
    actor = context.actor
    month_start = context.runtime.clock.today().replace(day=1)
    assigned_total = select(_sum_or_zero(col(CashAssignment.amount))).where(
        belongs_to_member(CashAssignment),
        CashAssignment.kind == CashKind.ASSIGNMENT,
        CashAssignment.date >= month_start,
    )
    expense_total = select(_sum_or_zero(col(Expense.amount))).where(
        belongs_to_member(Expense),
        col(Expense.status).in_(SPENT_STATUSES),
        Expense.date >= month_start,
    )
    recent_expense_ids = (
        select(Expense.id)
        .where(belongs_to_member(Expense), col(Expense.submitted_at).is_not(None))
        .order_by(col(Expense.submitted_at).desc())
        .limit(RECENT_EXPENSE_COUNT)
    )
    columns: list[Any] = [
        Member.balance,
        Member.threshold,
        assigned_total.label("month_assigned_total"),
        expense_total.label("month_expense_total"),
        func.array(recent_expense_ids.scalar_subquery()).label("recent_expense_ids"),
        build_unread_count(actor).label("unread_count"),
        CashRequest,
    ]
    statement = (
        select(*columns)
        .outerjoin_from(Member, CashRequest, IS_MEMBERS_OPEN_CASH_REQUEST)
        .where(col(Member.id) == actor.member_id)
    )
    row = (await context.session.exec(statement)).one()
    sites = await context.session.exec(
        select(Site).where(Site.org_id == actor.org_id, Site.active).order_by(func.lower(Site.name))
    )
    threshold = get_effective_threshold(row.threshold, actor)
    return EmployeeDashboardResponse.model_validate(
        {
            **row._mapping,
            "effective_threshold": threshold,
            "is_low_balance": row.balance <= threshold,
            "month_start": month_start,
            "open_cash_request": row.CashRequest,
            "sites": sites.all(),
        },
        from_attributes=True,
    )


def _sum_or_zero(amount: SQLColumnExpression[Any]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(amount), 0)

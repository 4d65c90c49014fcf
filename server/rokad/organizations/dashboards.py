"""The figures of the home screens. Each screen's figures come from one statement, so they agree."""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, literal_column, true
from sqlmodel import col, func, select

from rokad.cash.models import CashAssignment
from rokad.cash_requests.models import CashRequest
from rokad.core.context import TenantContext
from rokad.core.enums import SPENT_STATUSES, CashKind, Role
from rokad.core.queries import fetch_rows
from rokad.expenses.models import Expense
from rokad.members.balance import get_effective_threshold
from rokad.members.conditions import (
    IS_MEMBERS_OPEN_CASH_REQUEST,
    IS_PENDING_EXPENSE,
    belongs_to_member,
)
from rokad.members.models import Member
from rokad.notifications.unread import UNREAD_COUNT, get_recipient_params
from rokad.organizations.schemas import AdminDashboardResponse, EmployeeDashboardResponse
from rokad.sites.models import Site

RECENT_EXPENSE_COUNT = 100


def _sum_or_zero(amount: SQLColumnExpression[Any]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(amount), 0)


BALANCES = (
    select(
        _sum_or_zero(col(Member.balance)).label("total_cash_out"),
        _sum_or_zero(func.greatest(Member.balance, 0)).label("held_total"),
        _sum_or_zero(func.greatest(-Member.balance, 0)).label("owed_total"),
        func.count().label("employee_count"),
    )
    .where(col(Member.org_id) == bindparam("org_id"), col(Member.role) == Role.EMPLOYEE)
    .subquery()
)
# An erased member's expenses are read-only, so nobody can review them.
PENDING = (
    select(
        func.count().label("pending_count"),
        _sum_or_zero(col(Expense.amount)).label("pending_total"),
        func.min(Expense.date).label("oldest_pending_date"),
    )
    .join_from(Expense, Member, belongs_to_member(Expense))
    .where(
        col(Expense.org_id) == bindparam("org_id"),
        IS_PENDING_EXPENSE,
        col(Member.erased_at).is_(None),
    )
    .subquery()
)
ADMIN_COLUMNS: list[Any] = [*BALANCES.c, *PENDING.c, UNREAD_COUNT]
SELECT_ADMIN_FIGURES = select(*ADMIN_COLUMNS).join_from(BALANCES, PENDING, true())

MONTH_ASSIGNED_TOTAL = select(_sum_or_zero(col(CashAssignment.amount))).where(
    belongs_to_member(CashAssignment),
    col(CashAssignment.kind) == CashKind.ASSIGNMENT,
    col(CashAssignment.date) >= bindparam("month_start"),
)
MONTH_EXPENSE_TOTAL = select(_sum_or_zero(col(Expense.amount))).where(
    belongs_to_member(Expense),
    col(Expense.status).in_(SPENT_STATUSES),
    col(Expense.date) >= bindparam("month_start"),
)
RECENT_EXPENSE_IDS = (
    select(col(Expense.id))
    .where(belongs_to_member(Expense), col(Expense.submitted_at).is_not(None))
    .order_by(col(Expense.submitted_at).desc())
    .limit(literal_column(str(RECENT_EXPENSE_COUNT)))
)
EMPLOYEE_COLUMNS: list[Any] = [
    Member.balance,
    Member.threshold,
    MONTH_ASSIGNED_TOTAL.label("month_assigned_total"),
    MONTH_EXPENSE_TOTAL.label("month_expense_total"),
    func.array(RECENT_EXPENSE_IDS.scalar_subquery()).label("recent_expense_ids"),
    UNREAD_COUNT,
    CashRequest,
]
SELECT_EMPLOYEE_FIGURES = (
    select(*EMPLOYEE_COLUMNS)
    .outerjoin_from(Member, CashRequest, IS_MEMBERS_OPEN_CASH_REQUEST)
    .where(col(Member.id) == bindparam("member_id"))
)
SELECT_ACTIVE_SITES = (
    select(Site)
    .where(col(Site.org_id) == bindparam("org_id"), col(Site.active))
    .order_by(func.lower(Site.name))
)


async def get_admin_dashboard(context: TenantContext) -> AdminDashboardResponse:
    actor = context.actor
    (row,) = await fetch_rows(
        context, SELECT_ADMIN_FIGURES, org_id=actor.org_id, **get_recipient_params(actor)
    )
    return AdminDashboardResponse.model_validate(row, from_attributes=True)


async def get_employee_dashboard(context: TenantContext) -> EmployeeDashboardResponse:
    actor = context.actor
    month_start = context.runtime.clock.today().replace(day=1)
    params = {
        "member_id": actor.member_id,
        "month_start": month_start,
        **get_recipient_params(actor),
    }
    row = (await context.session.exec(SELECT_EMPLOYEE_FIGURES, params=params)).one()
    threshold = get_effective_threshold(row.threshold, actor)
    return EmployeeDashboardResponse.model_validate(
        {
            **row._mapping,
            "effective_threshold": threshold,
            "is_low_balance": row.balance <= threshold,
            "month_start": month_start,
            "open_cash_request": row.CashRequest,
            "sites": await fetch_rows(context, SELECT_ACTIVE_SITES, org_id=actor.org_id),
        },
        from_attributes=True,
    )

"""Each employee's opening balance, movements and closing balance over a range."""

import datetime as dt
from dataclasses import replace
from typing import Any

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from rokad.cash.models import CashAssignment
from rokad.core.enums import Role
from rokad.expenses.models import Expense
from rokad.members.models import Member
from rokad.reports.filters import (
    IS_ASSIGNMENT,
    IS_SPENT,
    MATCHES_CASH,
    MATCHES_EXPENSE,
    ReportFilter,
)
from rokad.reports.schemas import StatementLine


async def fetch_statement(
    connection: AsyncConnection, report_filter: ReportFilter
) -> list[StatementLine]:
    """Works back from the stored balance, so that records before the range are never read.

    One query reads the balances and the records, so a concurrent write cannot set them apart.
    A deactivated employee whose figures are all zero is omitted, unless the filter names them.
    """
    since_start = replace(report_filter, to_date=dt.date.max, site_id=None, statuses=())
    is_cash_in_range = col(CashAssignment.date) <= report_filter.to_date
    is_expense_in_range = col(Expense.date) <= report_filter.to_date
    cash_sum = func.sum(CashAssignment.amount)
    expense_sum = func.sum(Expense.amount)
    # Unless they are materialized, PostgreSQL may repeat each aggregation for every member.
    cash = (
        select(
            col(CashAssignment.member_id),
            cash_sum.filter(is_cash_in_range, IS_ASSIGNMENT).label("assigned"),
            cash_sum.filter(is_cash_in_range, ~IS_ASSIGNMENT).label("returned"),
            cash_sum.filter(~is_cash_in_range).label("later"),
        )
        .where(MATCHES_CASH)
        .group_by(col(CashAssignment.member_id))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    expenses = (
        select(
            col(Expense.member_id),
            expense_sum.filter(is_expense_in_range).label("spent"),
            expense_sum.filter(~is_expense_in_range).label("later"),
        )
        .where(MATCHES_EXPENSE, IS_SPENT)
        .group_by(col(Expense.member_id))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    assigned = func.coalesce(cash.c.assigned, 0)
    returned = -func.coalesce(cash.c.returned, 0)
    spent = func.coalesce(expenses.c.spent, 0)
    closing = (
        col(Member.balance) - func.coalesce(cash.c.later, 0) + func.coalesce(expenses.c.later, 0)
    )
    statement: Select[*tuple[Any, ...]] = (
        select(
            col(Member.id).label("member_id"),
            col(Member.name).label("member_name"),
            (closing - assigned + returned + spent).label("opening_balance"),
            assigned.label("assigned_total"),
            returned.label("returned_total"),
            spent.label("expense_total"),
            closing.label("closing_balance"),
        )
        .outerjoin(cash, cash.c.member_id == Member.id)
        .outerjoin(expenses, expenses.c.member_id == Member.id)
        .where(col(Member.org_id) == report_filter.org_id, col(Member.role) == Role.EMPLOYEE)
        .order_by(func.lower(Member.name), col(Member.id))
    )
    if report_filter.member_id:
        statement = statement.where(col(Member.id) == report_filter.member_id)
    else:
        figures = (assigned, returned, spent, closing)
        statement = statement.where(or_(col(Member.active), *(figure != 0 for figure in figures)))
    result = await connection.execute(statement, since_start.get_params())
    return [StatementLine(**row) for row in result.mappings()]

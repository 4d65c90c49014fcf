"""The calendar's cash and expense totals for each day."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from rokad.cash.models import CashAssignment
from rokad.expenses.models import Expense
from rokad.reports.filters import (
    IS_ASSIGNMENT,
    IS_SPENT,
    MATCHES_CASH,
    MATCHES_EXPENSE,
    ReportFilter,
)
from rokad.reports.schemas import DailyTotal


async def fetch_daily_totals(
    connection: AsyncConnection, report_filter: ReportFilter
) -> list[DailyTotal]:
    cash = (
        select(
            col(CashAssignment.date),
            func.sum(CashAssignment.amount).filter(IS_ASSIGNMENT).label("assigned"),
            func.sum(CashAssignment.amount).filter(~IS_ASSIGNMENT).label("returned"),
        )
        .where(MATCHES_CASH)
        .group_by(col(CashAssignment.date))
        .subquery()
    )
    expenses = (
        select(col(Expense.date), func.sum(Expense.amount).filter(IS_SPENT).label("spent"))
        .where(MATCHES_EXPENSE)
        .group_by(col(Expense.date))
        .subquery()
    )
    date = func.coalesce(cash.c.date, expenses.c.date).label("date")
    result = await connection.execute(
        select(
            date,
            func.coalesce(cash.c.assigned, 0).label("assigned_total"),
            func.coalesce(-cash.c.returned, 0).label("returned_total"),
            func.coalesce(expenses.c.spent, 0).label("expense_total"),
        )
        .join_from(cash, expenses, cash.c.date == expenses.c.date, full=True)
        .order_by(date),
        report_filter.get_params(),
    )
    return [DailyTotal(**row) for row in result.mappings()]

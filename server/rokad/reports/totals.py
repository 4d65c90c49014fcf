"""Expense totals by category, member, site and status."""

from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import Select, Subquery, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from rokad.core.enums import SPENT_STATUSES, ExpenseStatus
from rokad.expenses.models import Expense
from rokad.members.models import Member
from rokad.reports.filters import IS_SPENT, MATCHES_EXPENSE, ReportFilter
from rokad.reports.schemas import (
    CategoryTotal,
    MemberTotal,
    ReportResponse,
    SiteTotal,
    StatusTotal,
)
from rokad.sites.models import Site


async def fetch_totals(connection: AsyncConnection, report_filter: ReportFilter) -> ReportResponse:
    result = await connection.execute(_build_statement(), report_filter.get_params())
    keys = list(result.keys())
    rows = [dict(zip(keys, row, strict=True)) for row in result]
    by_status = [
        StatusTotal(status=status, total=row["total"] + row["excluded_total"], count=row["count"])
        for status in ExpenseStatus
        for row in rows
        if row["status"] == status
    ]
    return ReportResponse(
        expense_total=sum(
            (group.total for group in by_status if group.status in SPENT_STATUSES), Decimal(0)
        ),
        expense_count=sum(group.count for group in by_status),
        by_category=[CategoryTotal(**row) for row in rows if row["category"]],
        by_member=[MemberTotal(**row) for row in rows if row["member_id"]],
        by_site=[SiteTotal(**row) for row in rows if row["site_id"]],
        by_status=by_status,
    )


@cache
def _build_statement() -> Select[*tuple[Any, ...]]:
    groups = _build_groups()
    return (
        select(groups, col(Member.name).label("member_name"), col(Site.name).label("site_name"))
        .outerjoin(Member, col(Member.id) == groups.c.member_id)
        .outerjoin(Site, col(Site.id) == groups.c.site_id)
        .order_by(
            groups.c.total.desc(),
            groups.c.excluded_total.desc(),
            col(Member.name),
            col(Site.name),
            groups.c.category,
        )
    )


def _build_groups() -> Subquery:
    """Returns a row per category, member, site and status, in which only that key is not null."""
    # Each grouping set costs a hash lookup per expense. So the scan computes two sets, and the
    # four are derived from those few rows.
    subtotals = (
        select(
            col(Expense.category),
            col(Expense.member_id),
            col(Expense.site_id),
            col(Expense.status),
            IS_SPENT.label("is_spent"),
            func.sum(Expense.amount).label("amount"),
            func.count().label("count"),
        )
        .where(MATCHES_EXPENSE)
        .group_by(
            func.grouping_sets(
                tuple_(col(Expense.member_id), IS_SPENT),
                tuple_(col(Expense.category), col(Expense.site_id), col(Expense.status), IS_SPENT),
            )
        )
        .subquery()
        .c
    )
    keys = (subtotals.category, subtotals.member_id, subtotals.site_id, subtotals.status)
    amount_sum = func.sum(subtotals.amount)
    return (
        select(
            *keys,
            func.coalesce(amount_sum.filter(subtotals.is_spent), 0).label("total"),
            func.coalesce(amount_sum.filter(~subtotals.is_spent), 0).label("excluded_total"),
            func.sum(subtotals["count"]).label("count"),
        )
        .group_by(func.grouping_sets(*keys))
        .subquery()
    )

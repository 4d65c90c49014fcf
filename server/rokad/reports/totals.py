"""Expense totals by category, member, site and status."""

from decimal import Decimal

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from rokad.core.enums import SPENT_STATUSES, ExpenseStatus
from rokad.expenses.models import Expense
from rokad.members.models import Member
from rokad.reports.filters import IS_SPENT, ReportFilter
from rokad.reports.schemas import (
    CategoryTotal,
    MemberTotal,
    ReportResponse,
    SiteTotal,
    StatusTotal,
)
from rokad.sites.models import Site


async def fetch_totals(connection: AsyncConnection, report_filter: ReportFilter) -> ReportResponse:
    """Computes every grouping in one scan. A row's non-null key tells which one it belongs to."""
    keys = (
        col(Expense.category),
        col(Expense.member_id),
        col(Expense.site_id),
        col(Expense.status),
    )
    groups = (
        select(
            *keys,
            func.coalesce(func.sum(Expense.amount).filter(IS_SPENT), 0).label("total"),
            func.coalesce(func.sum(Expense.amount).filter(~IS_SPENT), 0).label("excluded_total"),
            func.count().label("count"),
        )
        .where(report_filter.match_expenses())
        .group_by(func.grouping_sets(*(tuple_(key) for key in keys)))
        .subquery()
    )
    result = await connection.execute(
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
    rows = result.mappings().all()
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

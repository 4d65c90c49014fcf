"""Everything that the workbook shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Result, Row, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncResult
from sqlalchemy.orm import aliased
from sqlmodel import col

from rokad.cash.models import CashAssignment
from rokad.cash.revisions import CONFIRMED_AT
from rokad.expenses.models import Expense
from rokad.members.conditions import belongs_to_member
from rokad.members.models import Member
from rokad.organizations.models import Organization
from rokad.photos.models import ReceiptPhoto
from rokad.reports.errors import MAX_EXPORT_ROW_COUNT, ExportTooLargeError
from rokad.reports.filters import MATCHES_CASH, MATCHES_EXPENSE, ReportFilter
from rokad.reports.schemas import ReportResponse, StatementLine
from rokad.reports.statement import fetch_statement
from rokad.reports.totals import fetch_totals
from rokad.sites.models import Site

BATCH_SIZE = 1000

ExportRow = Row[*tuple[Any, ...]]


# `asyncio.run` builds the repr of its result, which would take 25 MB for the largest export.
@dataclass(frozen=True, repr=False)
class ExportData:
    """`member_name` and `site_name` are those that the filter selects, if any."""

    report_filter: ReportFilter
    business_name: str
    member_name: str | None
    site_name: str | None
    expenses: Sequence[ExportRow]
    cash_rows: Sequence[ExportRow]
    totals: ReportResponse
    statement: list[StatementLine]


async def reject_oversized_export(connection: AsyncConnection, report_filter: ReportFilter) -> None:
    """Stops counting at the limit, so that the refusal is quick for any range."""
    for records in (
        select(col(Expense.date)).where(MATCHES_EXPENSE),
        select(col(CashAssignment.date)).where(MATCHES_CASH),
    ):
        first_excess_record = records.offset(MAX_EXPORT_ROW_COUNT).limit(1)
        if await connection.scalar(first_excess_record, report_filter.get_params()):
            raise ExportTooLargeError


async def fetch_export_data(connection: AsyncConnection, report_filter: ReportFilter) -> ExportData:
    names = await connection.execute(
        select(
            col(Organization.name),
            select(col(Member.name)).filter_by(id=report_filter.member_id).scalar_subquery(),
            select(col(Site.name)).filter_by(id=report_filter.site_id).scalar_subquery(),
        ).where(col(Organization.id) == report_filter.org_id)
    )
    business_name, member_name, site_name = names.one()
    return ExportData(
        report_filter=report_filter,
        business_name=business_name,
        member_name=member_name,
        site_name=site_name,
        expenses=await _fetch_expenses(connection, report_filter),
        cash_rows=await _fetch_cash_rows(connection, report_filter),
        totals=await fetch_totals(connection, report_filter),
        statement=await fetch_statement(connection, report_filter),
    )


async def _fetch_expenses(
    connection: AsyncConnection, report_filter: ReportFilter
) -> Sequence[ExportRow]:
    reviewer = aliased(Member)
    photo_positions = (
        select(func.array_agg(ReceiptPhoto.position))
        .where(col(ReceiptPhoto.expense_id) == Expense.id, col(ReceiptPhoto.position).is_not(None))
        .scalar_subquery()
    )
    # Batches keep the driver's copy of the whole result out of memory.
    result: AsyncResult[*tuple[Any, ...]] = await connection.stream(
        select(
            col(Expense.id),
            col(Expense.date),
            col(Expense.category),
            col(Expense.amount),
            col(Expense.status),
            col(Expense.note),
            col(Expense.reject_reason),
            col(Member.name).label("member_name"),
            col(Site.name).label("site_name"),
            col(reviewer.name).label("reviewer_name"),
            photo_positions.label("photo_positions"),
        )
        .join(Member, belongs_to_member(Expense))
        .outerjoin(reviewer, col(reviewer.id) == Expense.reviewed_by)
        .outerjoin(Site, col(Site.id) == Expense.site_id)
        .where(MATCHES_EXPENSE)
        .order_by(col(Expense.date), col(Expense.created_at), col(Expense.id)),
        report_filter.get_params(),
    )
    return [row async for batch in result.partitions(BATCH_SIZE) for row in batch]


async def _fetch_cash_rows(
    connection: AsyncConnection, report_filter: ReportFilter
) -> Sequence[ExportRow]:
    """Returns originals and corrections. Each `entry_id` is first seen on its original."""
    entry_id = func.coalesce(CashAssignment.original_id, CashAssignment.id)
    result: Result[*tuple[Any, ...]] = await connection.execute(
        select(
            entry_id.label("entry_id"),
            col(CashAssignment.date),
            col(CashAssignment.kind),
            col(CashAssignment.amount),
            col(CashAssignment.note),
            col(CashAssignment.created_by_name),
            col(CashAssignment.created_at),
            col(Member.name).label("member_name"),
            CONFIRMED_AT.label("confirmed_at"),
        )
        .join_from(CashAssignment, Member, belongs_to_member(CashAssignment))
        .where(MATCHES_CASH)
        .order_by(
            col(CashAssignment.date), col(CashAssignment.revision), col(CashAssignment.created_at)
        ),
        report_filter.get_params(),
    )
    return result.all()

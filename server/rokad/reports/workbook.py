"""The sheets and columns of the exported workbook. Its labels are English, for the accountant."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from openpyxl import Workbook

from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.enums import SPENT_STATUSES, CashKind
from rokad.notifications.wording import format_rupees
from rokad.reports.bill_names import build_bill_name
from rokad.reports.cells import Value
from rokad.reports.export_data import ExportData, ExportRow
from rokad.reports.schemas import GroupTotal, ReportResponse, StatementLine
from rokad.reports.spreadsheet import Table, add_summary_sheet, add_table_sheet

ZERO = Decimal(0)


def build_workbook(data: ExportData, exported_at: dt.datetime) -> bytes:
    workbook = Workbook(write_only=True)
    add_table_sheet(workbook, "Expenses", _build_expense_table(data.expenses))
    add_summary_sheet(
        workbook,
        "Summary",
        data.business_name,
        _describe_export(data, exported_at),
        _build_summary_tables(data.totals),
    )
    add_table_sheet(workbook, "Cash", _build_cash_table(data.cash_rows))
    add_table_sheet(workbook, "Statement", _build_statement_table(data.statement))
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def _build_expense_table(expenses: Sequence[ExportRow]) -> Table:
    header = (
        "Date",
        "Employee",
        "Category",
        "Amount",
        "Status",
        "Note",
        "Site",
        "Spent",
        "Reviewed by",
        "Rejection reason",
        "Bill files",
    )
    rows = [
        (
            expense.date,
            expense.member_name,
            expense.category.capitalize(),
            expense.amount,
            expense.status.capitalize(),
            expense.note,
            expense.site_name,
            expense.amount if expense.status in SPENT_STATUSES else None,
            expense.reviewer_name,
            expense.reject_reason,
            "\n".join(
                build_bill_name(expense.date, expense.member_name, expense.id, position)
                for position in sorted(expense.photo_positions or ())
            ),
        )
        for expense in expenses
    ]
    return Table(header, rows, figure_titles=("Amount", "Spent"))


def _describe_export(data: ExportData, exported_at: dt.datetime) -> list[str]:
    report_filter = data.report_filter
    statuses = ", ".join(status.capitalize() for status in report_filter.statuses)
    return [
        f"Period: {report_filter.from_date:%d %b %Y} to {report_filter.to_date:%d %b %Y}",
        f"Employee: {_describe_selection(report_filter.member_id, data.member_name)}",
        f"Site: {_describe_selection(report_filter.site_id, data.site_name)}",
        f"Status: {statuses or 'All'}",
        f"Exported: {exported_at.astimezone(BUSINESS_TIME_ZONE):%d %b %Y, %H:%M} IST",
        "Amounts are in rupees. Spent is pending plus approved.",
        "The Cash and Statement sheets cover all sites and statuses.",
    ]


def _describe_selection(record_id: UUID | None, name: str | None) -> str:
    return "All" if record_id is None else name or "Unknown"


def _build_summary_tables(totals: ReportResponse) -> list[Table]:
    by_status = [
        (
            group.status.capitalize(),
            GroupTotal(total=group.total, excluded_total=ZERO, count=group.count)
            if group.status in SPENT_STATUSES
            else GroupTotal(total=ZERO, excluded_total=group.total, count=group.count),
        )
        for group in totals.by_status
    ]
    tables = [
        _build_group_table("Status", by_status),
        _build_group_table(
            "Category", ((group.category.capitalize(), group) for group in totals.by_category)
        ),
        _build_group_table("Employee", ((group.member_name, group) for group in totals.by_member)),
    ]
    if totals.by_site:
        tables.append(_build_site_table(totals))
    return tables


def _build_site_table(totals: ReportResponse) -> Table:
    groups: list[tuple[str, GroupTotal]] = [(group.site_name, group) for group in totals.by_site]
    without_site = GroupTotal(
        **{
            field: sum(getattr(group, field) for group in totals.by_category)
            - sum(getattr(group, field) for group in totals.by_site)
            for field in GroupTotal.model_fields
        }
    )
    if without_site.count:
        groups.append(("No site", without_site))
    return _build_group_table("Site", groups)


def _build_group_table(title: str, groups: Iterable[tuple[str, GroupTotal]]) -> Table:
    figure_titles = ("Expenses", "Spent", "Rejected or withdrawn", "Amount")
    rows = [
        (name, group.count, group.total, group.excluded_total, group.total + group.excluded_total)
        for name, group in groups
    ]
    return Table((title, *figure_titles), rows, figure_titles)


def _build_cash_table(cash_rows: Sequence[ExportRow]) -> Table:
    header = (
        "Date",
        "Employee",
        "Given",
        "Returned",
        "Note",
        "Recorded by",
        "Receipt confirmed",
        "Original amount",
        "Corrections",
    )
    revisions_by_entry = defaultdict(list)
    for cash_row in cash_rows:
        revisions_by_entry[cash_row.entry_id].append(cash_row)
    rows = [_build_cash_row(revisions) for revisions in revisions_by_entry.values()]
    return Table(header, rows, figure_titles=("Given", "Returned"))


def _build_cash_row(revisions: list[ExportRow]) -> Sequence[Value]:
    """Shows the corrected amount on the original date, with the original beside it."""
    original, *corrections = revisions
    amount = original.amount
    correction_lines = []
    for correction in corrections:
        amount += correction.amount
        corrected_at = correction.created_at.astimezone(BUSINESS_TIME_ZONE)
        correction_lines.append(
            f"To {format_rupees(amount)} by {correction.created_by_name}"
            f" on {corrected_at:%d %b %Y}: {correction.note}".removesuffix(": ")
        )
    is_assignment = original.kind is CashKind.ASSIGNMENT
    confirmation = "Yes" if original.confirmed_at else "No"
    return (
        original.date,
        original.member_name,
        amount if is_assignment else None,
        None if is_assignment else -amount,
        original.note,
        original.created_by_name,
        confirmation if is_assignment and amount else None,
        abs(original.amount) if corrections else None,
        "\n".join(correction_lines),
    )


def _build_statement_table(lines: list[StatementLine]) -> Table:
    figure_titles = ("Opening", "Given", "Returned", "Spent", "Closing")
    rows = [
        (
            line.member_name,
            line.opening_balance,
            line.assigned_total,
            line.returned_total,
            line.expense_total,
            line.closing_balance,
        )
        for line in lines
    ]
    return Table(("Employee", *figure_titles), rows, figure_titles)

"""Cash and expenses in one list, newest date first."""

import datetime as dt
from uuid import UUID

from sqlalchemy import bindparam, literal, select
from sqlmodel import col

from rokad.cash.listing import NEWEST_DATE_FIRST as CASH_KEYSET
from rokad.cash.listing import build_cash_query
from rokad.core.context import TenantContext
from rokad.core.errors import NotFoundError
from rokad.core.pagination import PageRequest
from rokad.core.queries import fetch_row, fetch_rows
from rokad.core.schemas import Page
from rokad.expenses.listing import KEYSETS, ExpenseFilter, build_expense_query
from rokad.expenses.schemas import ExpenseSort
from rokad.members.models import Member
from rokad.timeline.schemas import CashEntry, ExpenseEntry, TimelineEntry

EXPENSE_KEYSET = KEYSETS[ExpenseSort.NEWEST_DATE]
ENTRY_CLASSES: dict[str, type[TimelineEntry]] = {"expense": ExpenseEntry, "cash": CashEntry}
SELECT_MEMBER_ID = select(col(Member.id)).where(col(Member.id) == bindparam("member_id"))


async def list_timeline(
    context: TenantContext,
    member_id: UUID | None,
    from_date: dt.date | None,
    to_date: dt.date | None,
    page: PageRequest,
) -> Page[TimelineEntry]:
    """Both tables sort by (date, created_at, id), so one cursor serves a page of each to merge."""
    if member_id and not await fetch_row(context, SELECT_MEMBER_ID, member_id=member_id):
        raise NotFoundError("The member does not exist.")
    filters = ExpenseFilter(member_id=member_id, from_date=from_date, to_date=to_date)
    expenses = build_expense_query(context.actor, filters)
    expenses = expenses.add_columns(literal("expense").label("type"))
    cash = build_cash_query(context.actor, member_id, from_date, to_date)
    cash = cash.add_columns(literal("cash").label("type"))
    merged_rows = [
        *await fetch_rows(context, EXPENSE_KEYSET.paginate(expenses, page)),
        *await fetch_rows(context, CASH_KEYSET.paginate(cash, page)),
    ]
    merged_rows.sort(key=lambda row: (row.date, row.created_at, row.id), reverse=True)
    rows, next_cursor = EXPENSE_KEYSET.split_page(merged_rows, page)
    items = [ENTRY_CLASSES[row.type](**row._asdict()) for row in rows]
    return Page(items=items, next_cursor=next_cursor)

"""Cash and expenses in one list, newest date first."""

import datetime as dt
from operator import attrgetter
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from rokad.cash.listing import CASH_LIST
from rokad.core.context import TenantContext
from rokad.core.dates import reject_reversed_range
from rokad.core.errors import NotFoundError
from rokad.core.pagination import PageRequest
from rokad.core.queries import AnyRow, fetch_row, get_visibility_params
from rokad.core.schemas import Page
from rokad.expenses.listing import EXPENSE_LIST
from rokad.members.models import Member
from rokad.timeline.schemas import CashEntry, ExpenseEntry, TimelineEntry

SELECT_MEMBER_ID = select(col(Member.id)).where(col(Member.id) == bindparam("member_id"))


async def list_timeline(
    context: TenantContext,
    member_id: UUID | None,
    from_date: dt.date | None,
    to_date: dt.date | None,
    page: PageRequest,
) -> Page[TimelineEntry]:
    """Both tables sort by (date, created_at, id), so one cursor serves a page of each to merge."""
    reject_reversed_range(from_date, to_date)
    if member_id and not await fetch_row(context, SELECT_MEMBER_ID, member_id=member_id):
        raise NotFoundError("The member does not exist.")
    filters = {"member_id": member_id, "from_date": from_date, "to_date": to_date}
    params = {**get_visibility_params(context.actor), **filters}
    expense_rows = await EXPENSE_LIST.fetch_candidates(context, page, **params)
    cash_rows = await CASH_LIST.fetch_candidates(context, page, **params)
    candidates = sorted(
        [*expense_rows, *cash_rows], key=attrgetter("date", "created_at", "id"), reverse=True
    )
    rows, next_cursor = EXPENSE_LIST.keyset.split_page(candidates, page)
    return Page(items=[_build_entry(row) for row in rows], next_cursor=next_cursor)


def _build_entry(row: AnyRow) -> TimelineEntry:
    values = row._asdict()
    if "kind" in values:
        return CashEntry(type="cash", **values)
    return ExpenseEntry(type="expense", **values)

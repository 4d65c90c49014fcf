"""Lists of expenses, and the detail of one."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from rokad.core.context import Actor, TenantContext
from rokad.core.dates import reject_reversed_range
from rokad.core.enums import Category, ExpenseStatus
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import AnySelect, fetch_row, fetch_rows
from rokad.core.schemas import Page
from rokad.expenses.duplicates import IS_POSSIBLE_DUPLICATE, list_duplicates
from rokad.expenses.errors import ExpenseNotFoundError
from rokad.expenses.history import EDIT_ACTIONS
from rokad.expenses.models import Expense, ExpenseEvent
from rokad.expenses.records import DETAIL_COLUMNS, HAS_EXPENSE_ID, RECORD_COLUMNS
from rokad.expenses.schemas import ExpenseDetailResponse, ExpenseListItem, ExpenseSort
from rokad.members.models import Member
from rokad.photos.attachments import list_attached_photos
from rokad.photos.models import ReceiptPhoto
from rokad.sites.models import Site

KEYSETS = {
    ExpenseSort.NEWEST_DATE: Keyset(
        col(Expense.date), col(Expense.created_at), col(Expense.id), descending=True
    ),
    ExpenseSort.OLDEST_SUBMISSION: Keyset(col(Expense.submitted_at), col(Expense.id)),
}

IS_OWNER = col(Member.id) == Expense.member_id
MEMBER_NAME = select(col(Member.name)).where(IS_OWNER).scalar_subquery().label("member_name")
IS_MEMBER_ERASED = select(col(Member.erased_at).is_not(None)).where(IS_OWNER).scalar_subquery()
SITE_NAME = select(col(Site.name)).where(col(Site.id) == Expense.site_id).label("site_name")
COVER_PHOTO_ID = (
    select(col(ReceiptPhoto.id))
    .where(col(ReceiptPhoto.expense_id) == Expense.id, col(ReceiptPhoto.position) == 0)
    .label("cover_photo_id")
)
EDIT_COUNT = (
    select(func.count())
    .where(col(ExpenseEvent.expense_id) == Expense.id, col(ExpenseEvent.action).in_(EDIT_ACTIONS))
    .label("edit_count")
)

SELECT_ITEMS = select(
    *RECORD_COLUMNS,
    col(Expense.created_at),
    col(Expense.submitted_at),
    MEMBER_NAME,
    SITE_NAME,
    COVER_PHOTO_ID,
    IS_POSSIBLE_DUPLICATE,
).where(col(Expense.status) != ExpenseStatus.DRAFT_LOCAL)
SELECT_DETAIL = select(
    *DETAIL_COLUMNS,
    col(Member.name).label("member_name"),
    col(Member.balance).label("member_balance"),
    col(Member.erased_at).is_not(None).label("is_member_erased"),
    SITE_NAME,
    EDIT_COUNT,
).where(HAS_EXPENSE_ID, IS_OWNER)


@dataclass(frozen=True)
class ExpenseFilter:
    statuses: list[ExpenseStatus] | None = None
    member_id: UUID | None = None
    site_id: UUID | None = None
    category: Category | None = None
    from_date: dt.date | None = None
    to_date: dt.date | None = None


def build_expense_query(actor: Actor, filters: ExpenseFilter) -> AnySelect:
    reject_reversed_range(filters.from_date, filters.to_date)
    # The policies imply these first conditions, but the planner needs them to choose an index.
    conditions = [col(Expense.org_id) == actor.org_id]
    if not actor.is_admin:
        conditions.append(col(Expense.member_id) == actor.member_id)
    if filters.member_id:
        conditions.append(col(Expense.member_id) == filters.member_id)
    if filters.statuses:
        conditions.append(col(Expense.status).in_(set(filters.statuses)))
    if filters.site_id:
        conditions.append(col(Expense.site_id) == filters.site_id)
    if filters.category:
        conditions.append(col(Expense.category) == filters.category)
    if filters.from_date:
        conditions.append(col(Expense.date) >= filters.from_date)
    if filters.to_date:
        conditions.append(col(Expense.date) <= filters.to_date)
    return SELECT_ITEMS.where(*conditions)


async def list_expenses(
    context: TenantContext, filters: ExpenseFilter, sort: ExpenseSort, page: PageRequest
) -> Page[ExpenseListItem]:
    statement = build_expense_query(context.actor, filters)
    if sort is ExpenseSort.OLDEST_SUBMISSION:
        # This is the review queue. An erased member's expenses are read-only and would never leave.
        statement = statement.where(~IS_MEMBER_ERASED)
    keyset = KEYSETS[sort]
    rows = await fetch_rows(context, keyset.paginate(statement, page))
    rows, next_cursor = keyset.split_page(rows, page)
    items = [ExpenseListItem(**row._asdict()) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_expense_detail(context: TenantContext, expense_id: UUID) -> ExpenseDetailResponse:
    expense = await fetch_row(context, SELECT_DETAIL, expense_id=expense_id)
    if expense is None:
        raise ExpenseNotFoundError
    return ExpenseDetailResponse(
        **expense._asdict(),
        photos=await list_attached_photos(context, expense_id),
        duplicates=await list_duplicates(context, expense_id),
    )

"""Lists of expenses, and the detail of one."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from rokad.core.context import TenantContext
from rokad.core.dates import reject_reversed_range
from rokad.core.enums import Category, ExpenseStatus
from rokad.core.list_query import ListQuery
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import fetch_row, force_custom_plans, get_visibility_params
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


FILTERS = {
    "org_id": col(Expense.org_id) == bindparam("org_id"),
    "own_member_id": col(Expense.member_id) == bindparam("own_member_id"),
    "member_id": col(Expense.member_id) == bindparam("member_id"),
    "statuses": col(Expense.status).in_(bindparam("statuses")),
    "site_id": col(Expense.site_id) == bindparam("site_id"),
    "category": col(Expense.category) == bindparam("category"),
    "from_date": col(Expense.date) >= bindparam("from_date"),
    "to_date": col(Expense.date) <= bindparam("to_date"),
}
EXPENSE_LIST = ListQuery(
    SELECT_ITEMS.add_columns(col(Expense.created_at)),
    Keyset(col(Expense.date), col(Expense.created_at), col(Expense.id), descending=True),
    FILTERS,
)
# An erased member's expenses are read-only, so they would never leave the queue.
REVIEW_QUEUE = ListQuery(
    SELECT_ITEMS.add_columns(col(Expense.submitted_at)).where(~IS_MEMBER_ERASED),
    Keyset(col(Expense.submitted_at), col(Expense.id)),
    FILTERS,
)


@dataclass(frozen=True)
class ExpenseFilter:
    statuses: list[ExpenseStatus] | None
    member_id: UUID | None
    site_id: UUID | None
    category: Category | None
    from_date: dt.date | None
    to_date: dt.date | None


async def list_expenses(
    context: TenantContext, filters: ExpenseFilter, sort: ExpenseSort, page: PageRequest
) -> Page[ExpenseListItem]:
    reject_reversed_range(filters.from_date, filters.to_date)
    # The generic plan for these filters can sort every matching expense of a large business.
    if filters.from_date or filters.to_date or len(filters.statuses or ()) > 1:
        await force_custom_plans(context)
    query = REVIEW_QUEUE if sort is ExpenseSort.OLDEST_SUBMISSION else EXPENSE_LIST
    return await query.fetch_page(
        context, ExpenseListItem, page, **get_visibility_params(context.actor), **vars(filters)
    )


async def get_expense_detail(context: TenantContext, expense_id: UUID) -> ExpenseDetailResponse:
    expense = await fetch_row(context, SELECT_DETAIL, expense_id=expense_id)
    if expense is None:
        raise ExpenseNotFoundError
    is_pending = expense.status is ExpenseStatus.PENDING
    return ExpenseDetailResponse(
        **expense._asdict(),
        photos=await list_attached_photos(context, expense_id),
        duplicates=await list_duplicates(context, expense_id) if is_pending else [],
    )

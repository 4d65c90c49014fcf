"""Duplicate flags. They are computed on read, so row policies hide a colleague's expenses.

A pending expense is flagged when it matches an approved one, or a pending one that was not
submitted after it. The first of two copies therefore stays unflagged.
"""

from uuid import UUID

from sqlalchemy import bindparam, exists, literal, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, or_

from rokad.core.context import TenantContext
from rokad.core.enums import ExpenseStatus
from rokad.core.queries import AnySelect, fetch_rows
from rokad.expenses.models import Expense
from rokad.expenses.schemas import DuplicateResponse
from rokad.members.conditions import IS_PENDING_EXPENSE
from rokad.members.models import Member
from rokad.photos.models import ReceiptPhoto

MAX_LISTED_DUPLICATES = 10

Original = aliased(Expense, name="original")
OwnPhoto = aliased(ReceiptPhoto, name="own_photo")
OriginalPhoto = aliased(ReceiptPhoto, name="original_photo")

HAS_PRECEDENCE = and_(
    Original.id != Expense.id,
    or_(
        Original.status == ExpenseStatus.APPROVED,
        and_(
            Original.status == ExpenseStatus.PENDING,
            col(Original.submitted_at) <= Expense.submitted_at,
        ),
    ),
)
HAS_SAME_AMOUNT_AND_DATE = and_(
    Original.org_id == Expense.org_id,
    Original.member_id == Expense.member_id,
    Original.date == Expense.date,
    Original.amount == Expense.amount,
)
HAS_SAME_PHOTO = and_(
    OwnPhoto.expense_id == Expense.id,
    col(OwnPhoto.position).is_not(None),
    OriginalPhoto.org_id == OwnPhoto.org_id,
    OriginalPhoto.content_hash == OwnPhoto.content_hash,
    OriginalPhoto.expense_id == Original.id,
    col(OriginalPhoto.position).is_not(None),
)

IS_POSSIBLE_DUPLICATE = and_(
    IS_PENDING_EXPENSE,
    or_(
        exists().where(HAS_SAME_AMOUNT_AND_DATE, HAS_PRECEDENCE),
        exists().where(HAS_SAME_PHOTO, HAS_PRECEDENCE),
    ),
).label("is_possible_duplicate")

SELECT_ORIGINALS: AnySelect = select(
    col(Original.id),
    col(Member.name).label("member_name"),
    col(Original.amount),
    col(Original.date),
    col(Original.status),
).where(
    col(Expense.id) == bindparam("expense_id"),
    col(Member.id) == Original.member_id,
    IS_PENDING_EXPENSE,
    HAS_PRECEDENCE,
)
SELECT_MATCHES = union_all(
    *(
        SELECT_ORIGINALS.add_columns(literal(match).label("match"))
        .where(condition)
        .order_by(col(Original.submitted_at))
        .limit(MAX_LISTED_DUPLICATES)
        for match, condition in (
            ("photo", HAS_SAME_PHOTO),
            ("amount_and_date", HAS_SAME_AMOUNT_AND_DATE),
        )
    )
)


async def list_duplicates(context: TenantContext, expense_id: UUID) -> list[DuplicateResponse]:
    """Lists each matching expense once. A photo match is the stronger one, and comes first."""
    rows = await fetch_rows(context, SELECT_MATCHES, expense_id=expense_id)
    duplicates: dict[UUID, DuplicateResponse] = {}
    for row in sorted(rows, key=lambda row: row.match != "photo"):
        duplicates.setdefault(row.id, DuplicateResponse(**row._asdict()))
    return list(duplicates.values())[:MAX_LISTED_DUPLICATES]

"""Reads members, with the figures that their rows and their detail screen show."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists
from sqlmodel import and_, case, col, func, or_, select

from rokad.cash.models import CashAssignment
from rokad.cash_requests.models import CashRequest
from rokad.core.context import Actor, TenantContext
from rokad.core.enums import DeletionStatus, Role
from rokad.core.errors import NotFoundError
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.schemas import Page
from rokad.deletion.models import DELETION_PERIOD, DeletionRequest
from rokad.expenses.models import Expense, ExpenseEvent
from rokad.members.balance import get_effective_threshold
from rokad.members.conditions import (
    IS_MEMBERS_OPEN_CASH_REQUEST,
    IS_PENDING_EXPENSE,
    belongs_to_member,
)
from rokad.members.models import Member
from rokad.members.schemas import MemberDetailResponse, MemberResponse

LIST_SECTION = case((~col(Member.active), 2), (col(Member.user_id).is_(None), 1), else_=0).label(
    "list_section"
)
MEMBER_ORDER = Keyset(LIST_SECTION, col(Member.balance), col(Member.name), col(Member.id))

MEMBER_COLUMNS: list[Any] = [
    Member.id,
    Member.name,
    Member.email,
    Member.phone,
    Member.role,
    Member.active,
    Member.threshold,
    Member.balance,
    Member.created_at,
    col(Member.user_id).is_not(None).label("has_joined"),
    col(Member.erased_at).is_not(None).label("is_erased"),
    select(func.count())
    .where(belongs_to_member(Expense), IS_PENDING_EXPENSE, col(Member.erased_at).is_(None))
    .label("pending_count"),
    LIST_SECTION,
    CashRequest,
]
SELECT_MEMBERS = select(*MEMBER_COLUMNS).outerjoin_from(
    Member, CashRequest, IS_MEMBERS_OPEN_CASH_REQUEST
)

HAS_RECORDS = or_(
    *(
        exists().where(belongs_to_member(model)).correlate(Member)
        for model in (CashAssignment, Expense, CashRequest, DeletionRequest)
    ),
    exists().where(
        and_(CashAssignment.org_id == Member.org_id, CashAssignment.created_by == Member.id)
    ),
    exists().where(
        and_(ExpenseEvent.org_id == Member.org_id, ExpenseEvent.actor_member_id == Member.id)
    ),
)
DELETION_DUE_AT = select(col(DeletionRequest.requested_at) + DELETION_PERIOD).where(
    belongs_to_member(DeletionRequest), DeletionRequest.status == DeletionStatus.OPEN
)
SELECT_MEMBER_DETAIL = SELECT_MEMBERS.add_columns(
    HAS_RECORDS.label("has_records"), DELETION_DUE_AT.label("deletion_due_at")
)


async def list_members(
    context: TenantContext, role: Role | None, search: str | None, page: PageRequest
) -> Page[MemberResponse]:
    statement = SELECT_MEMBERS.where(Member.org_id == context.actor.org_id)
    if role is not None:
        statement = statement.where(Member.role == role)
    for word in (search or "").split():
        statement = statement.where(col(Member.name).icontains(word, autoescape=True))
    result = await context.session.exec(MEMBER_ORDER.paginate(statement, page))
    rows, next_cursor = MEMBER_ORDER.split_page(result.all(), page)
    items = [
        MemberResponse.model_validate(_collect_fields(row, context.actor), from_attributes=True)
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_member(context: TenantContext, member_id: UUID) -> MemberDetailResponse:
    row = (await context.session.exec(SELECT_MEMBER_DETAIL.where(Member.id == member_id))).first()
    if row is None:
        raise NotFoundError("The member does not exist.")
    return MemberDetailResponse.model_validate(
        _collect_fields(row, context.actor), from_attributes=True
    )


def _collect_fields(row: Row[*tuple[Any, ...]], actor: Actor) -> dict[str, Any]:
    threshold = get_effective_threshold(row.threshold, actor)
    return {
        **row._asdict(),
        "effective_threshold": threshold,
        "is_low_balance": row.role is Role.EMPLOYEE and row.balance <= threshold,
        "open_cash_request": row.CashRequest,
    }

"""Reads assignments and returns, each with its corrections folded into one total."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from rokad.cash.errors import CashNotFoundError
from rokad.cash.models import BALANCE_SIGNS, CashAssignment
from rokad.cash.revisions import CONFIRMED_AT, CORRECTION_SUM
from rokad.cash.schemas import (
    CashAssignmentDetailResponse,
    CashAssignmentResponse,
    CashCorrectionResponse,
)
from rokad.core.context import TenantContext
from rokad.core.list_query import ListQuery
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import AnySelect, fetch_row, fetch_rows, get_visibility_params
from rokad.core.schemas import Page
from rokad.members.models import Member

IS_HOLDER = col(Member.id) == CashAssignment.member_id

SELECT_ORIGINALS = select(
    col(CashAssignment.id),
    col(CashAssignment.member_id),
    col(CashAssignment.kind),
    col(CashAssignment.date),
    col(CashAssignment.note),
    col(CashAssignment.created_at),
    func.abs(CashAssignment.amount).label("original_amount"),
    func.abs(col(CashAssignment.amount) + CORRECTION_SUM.scalar_subquery()).label("amount"),
    CONFIRMED_AT.label("confirmed_at"),
    select(col(Member.name)).where(IS_HOLDER).label("member_name"),
).where(col(CashAssignment.original_id).is_(None))
SELECT_ORIGINAL = SELECT_ORIGINALS.add_columns(
    col(CashAssignment.created_by),
    col(CashAssignment.created_by_name),
    select(col(Member.balance)).where(IS_HOLDER).label("member_balance"),
).where(col(CashAssignment.id) == bindparam("cash_id"))
SELECT_CORRECTIONS: AnySelect = (
    select(
        col(CashAssignment.id),
        col(CashAssignment.amount).label("difference"),
        col(CashAssignment.note).label("reason"),
        col(CashAssignment.created_by_name),
        col(CashAssignment.created_at),
    )
    .where(col(CashAssignment.original_id) == bindparam("cash_id"))
    .order_by(col(CashAssignment.revision))
)

CASH_LIST = ListQuery(
    SELECT_ORIGINALS,
    Keyset(
        col(CashAssignment.date),
        col(CashAssignment.created_at),
        col(CashAssignment.id),
        descending=True,
    ),
    {
        "org_id": col(CashAssignment.org_id) == bindparam("org_id"),
        "own_member_id": col(CashAssignment.member_id) == bindparam("own_member_id"),
        "member_id": col(CashAssignment.member_id) == bindparam("member_id"),
        "from_date": col(CashAssignment.date) >= bindparam("from_date"),
        "to_date": col(CashAssignment.date) <= bindparam("to_date"),
    },
)


async def list_cash(
    context: TenantContext, member_id: UUID | None, page: PageRequest
) -> Page[CashAssignmentResponse]:
    visibility = get_visibility_params(context.actor)
    return await CASH_LIST.fetch_page(
        context, CashAssignmentResponse, page, **visibility, member_id=member_id
    )


async def get_cash_detail(context: TenantContext, cash_id: UUID) -> CashAssignmentDetailResponse:
    """`corrections` are oldest first."""
    original = await fetch_row(context, SELECT_ORIGINAL, cash_id=cash_id)
    if original is None:
        raise CashNotFoundError
    corrections = []
    total = original.original_amount
    for row in await fetch_rows(context, SELECT_CORRECTIONS, cash_id=cash_id):
        previous_total, total = total, total + row.difference * BALANCE_SIGNS[original.kind]
        corrections.append(
            CashCorrectionResponse(**row._asdict(), previous_amount=previous_total, amount=total)
        )
    return CashAssignmentDetailResponse(**original._asdict(), corrections=corrections)

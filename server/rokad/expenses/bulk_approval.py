from sqlalchemy import bindparam, select
from sqlmodel import col

from rokad.core.context import TenantContext
from rokad.core.queries import AnyRow, fetch_rows
from rokad.expenses.duplicates import IS_POSSIBLE_DUPLICATE
from rokad.expenses.errors import InvalidStatusError, VersionConflictError
from rokad.expenses.models import Expense
from rokad.expenses.schemas import (
    BulkApprovalItem,
    BulkApprovalOutcome,
    BulkApprovalResponse,
    BulkApprovalResult,
)
from rokad.expenses.transitions import APPROVAL, apply_transition
from rokad.members.balance import lock_member
from rokad.members.errors import MemberErasedError

# Members are locked in id order, so two concurrent bulk approvals cannot deadlock.
SELECT_IN_LOCK_ORDER = (
    select(col(Expense.id), col(Expense.member_id), col(Expense.version), IS_POSSIBLE_DUPLICATE)
    .where(col(Expense.id).in_(bindparam("expense_ids")))
    .order_by(col(Expense.member_id))
)


async def approve_expenses(
    context: TenantContext, items: list[BulkApprovalItem]
) -> BulkApprovalResponse:
    """Returns one result per item, in the order of `items`."""
    versions = {item.id: item.version for item in items}
    outcomes = dict.fromkeys(versions, BulkApprovalOutcome.NOT_FOUND)
    for expense in await fetch_rows(context, SELECT_IN_LOCK_ORDER, expense_ids=list(versions)):
        outcomes[expense.id] = await _approve_expense(context, expense, versions[expense.id])
    results = [BulkApprovalResult(id=item.id, outcome=outcomes[item.id]) for item in items]
    return BulkApprovalResponse(items=results)


async def _approve_expense(
    context: TenantContext, expense: AnyRow, version: int
) -> BulkApprovalOutcome:
    if expense.is_possible_duplicate and expense.version == version:
        return BulkApprovalOutcome.POSSIBLE_DUPLICATE
    try:
        await lock_member(context, expense.member_id)
        await apply_transition(context, expense.id, APPROVAL, version)
    except VersionConflictError:
        return BulkApprovalOutcome.VERSION_CONFLICT
    except (InvalidStatusError, MemberErasedError):
        return BulkApprovalOutcome.NOT_PENDING
    return BulkApprovalOutcome.APPROVED

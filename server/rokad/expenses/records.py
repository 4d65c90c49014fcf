"""Reads and writes one expense's row.

A write locks the member first and the expense second, and reads the row only after that.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlmodel import col

from rokad.core.context import TenantContext
from rokad.core.dates import reject_future_date
from rokad.core.enums import ExpenseStatus, NotificationType
from rokad.core.queries import AnyRow, fetch_row
from rokad.expenses.errors import ExpenseNotFoundError, InvalidStatusError, VersionConflictError
from rokad.expenses.models import Expense
from rokad.expenses.schemas import ExpenseFields, ExpenseRecord, ExpenseWriteResponse
from rokad.notifications.dispatch import Alert
from rokad.photos.schemas import PhotoResponse
from rokad.sites.service import fetch_site_name

# The submitted statuses in which the employee may still edit or withdraw.
EDITABLE_STATUSES = (ExpenseStatus.PENDING, ExpenseStatus.REJECTED)
NO_REVIEW = {"reject_reason": None, "reviewed_by": None, "reviewed_at": None}

RECORD_COLUMNS = [getattr(Expense, name) for name in ExpenseRecord.model_fields]
DETAIL_COLUMNS = [
    *RECORD_COLUMNS,
    col(Expense.reviewed_by),
    col(Expense.reviewed_at),
    col(Expense.created_at),
    col(Expense.updated_at),
]

HAS_EXPENSE_ID = col(Expense.id) == bindparam("expense_id")
SELECT_EXPENSE = select(*DETAIL_COLUMNS).where(HAS_EXPENSE_ID)
UPDATE_EXPENSE = update(Expense).where(HAS_EXPENSE_ID).returning(*DETAIL_COLUMNS)


async def fetch_expense(context: TenantContext, expense_id: UUID) -> AnyRow:
    expense = await fetch_row(context, SELECT_EXPENSE, expense_id=expense_id)
    if expense is None:
        raise ExpenseNotFoundError
    return expense


async def write_expense(context: TenantContext, expense_id: UUID, **columns: Any) -> AnyRow:
    now = context.runtime.clock.now()
    expense = await fetch_row(
        context, UPDATE_EXPENSE, expense_id=expense_id, updated_at=now, **columns
    )
    # The clean-up job removes old drafts without locking their member.
    if expense is None:
        raise ExpenseNotFoundError
    return expense


def get_field_values(body: ExpenseFields) -> dict[str, Any]:
    return {name: getattr(body, name) for name in ExpenseFields.model_fields}


async def validate_fields(context: TenantContext, body: ExpenseFields) -> None:
    reject_future_date(body.date, context.runtime.clock)
    await fetch_site_name(context, body.site_id)


def require_state(expense: AnyRow, version: int, statuses: tuple[ExpenseStatus, ...]) -> None:
    if expense.version != version:
        raise VersionConflictError(f"The expense is at version {expense.version}, not {version}.")
    if expense.status not in statuses:
        raise InvalidStatusError(f"The operation is not allowed in status {expense.status}.")


def build_alert(alert_type: NotificationType, expense: AnyRow) -> Alert:
    return Alert(
        alert_type,
        ref_id=expense.id,
        member_id=expense.member_id,
        amount=expense.amount,
        category=expense.category,
        reason=expense.reject_reason,
    )


def build_write_response(expense: AnyRow, photos: list[PhotoResponse]) -> ExpenseWriteResponse:
    return ExpenseWriteResponse(**expense._asdict(), photos=photos)

"""The status changes of a submitted expense: approve, reject, reopen and withdraw."""

from dataclasses import dataclass
from uuid import UUID

from rokad.auth.permissions import require_plan
from rokad.core.context import TenantContext
from rokad.core.enums import ExpenseAction, ExpenseStatus, NotificationType
from rokad.core.queries import AnyRow
from rokad.expenses.history import has_applied_action, record_event
from rokad.expenses.records import (
    EDITABLE_STATUSES,
    NO_REVIEW,
    build_alert,
    build_write_response,
    fetch_expense,
    require_state,
    write_expense,
)
from rokad.expenses.schemas import ExpenseWriteResponse
from rokad.members.balance import change_balance
from rokad.notifications.dispatch import send_alert
from rokad.photos.attachments import list_attached_photos

REVIEWED_STATUSES = (ExpenseStatus.APPROVED, ExpenseStatus.REJECTED)


@dataclass(frozen=True)
class Transition:
    source_statuses: tuple[ExpenseStatus, ...]
    target_status: ExpenseStatus
    action: ExpenseAction
    alert_type: NotificationType


APPROVAL = Transition(
    (ExpenseStatus.PENDING,),
    ExpenseStatus.APPROVED,
    ExpenseAction.APPROVED,
    NotificationType.EXPENSE_APPROVED,
)
REJECTION = Transition(
    (ExpenseStatus.PENDING,),
    ExpenseStatus.REJECTED,
    ExpenseAction.REJECTED,
    NotificationType.EXPENSE_REJECTED,
)
REOPENING = Transition(
    REVIEWED_STATUSES,
    ExpenseStatus.PENDING,
    ExpenseAction.REOPENED,
    NotificationType.EXPENSE_REOPENED,
)
WITHDRAWAL = Transition(
    EDITABLE_STATUSES,
    ExpenseStatus.WITHDRAWN,
    ExpenseAction.WITHDRAWN,
    NotificationType.EXPENSE_WITHDRAWN,
)


async def change_status(
    context: TenantContext,
    expense_id: UUID,
    transition: Transition,
    version: int,
    reason: str | None = None,
) -> ExpenseWriteResponse:
    member_id = (await fetch_expense(context, expense_id)).member_id
    async with change_balance(context, member_id):
        expense = await apply_transition(context, expense_id, transition, version, reason)
    return build_write_response(expense, await list_attached_photos(context, expense_id))


async def apply_transition(
    context: TenantContext,
    expense_id: UUID,
    transition: Transition,
    version: int,
    reason: str | None = None,
) -> AnyRow:
    """The caller holds the member's lock. A repeat returns the expense unchanged."""
    actor = context.actor
    expense = await fetch_expense(context, expense_id)
    is_in_target_state = (expense.status, expense.reject_reason) == (
        transition.target_status,
        reason,
    )
    if is_in_target_state and await has_applied_action(
        context, expense, version, (transition.action,)
    ):
        return expense

    if actor.is_admin:
        require_plan(actor)
    require_state(expense, version, transition.source_statuses)
    review = {
        "reject_reason": reason,
        "reviewed_by": actor.member_id,
        "reviewed_at": context.runtime.clock.now(),
    }
    expense = await write_expense(
        context,
        expense_id,
        status=transition.target_status,
        version=version + 1,
        **(review if transition.target_status in REVIEWED_STATUSES else NO_REVIEW),
    )
    await record_event(context, expense, transition.action)
    alert = build_alert(transition.alert_type, expense)
    await send_alert(context, alert, to_member=actor.is_admin, to_admins=not actor.is_admin)
    return expense

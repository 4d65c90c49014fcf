"""What happens to a recorded transfer: an admin corrects it, or the employee confirms it."""

from decimal import Decimal
from uuid import UUID

from rokad.cash.errors import AmountConflictError
from rokad.cash.listing import get_cash_detail
from rokad.cash.models import BALANCE_SIGNS, CashAssignment, CashReceipt
from rokad.cash.schemas import CashAssignmentDetailResponse, CashCorrectionCreate
from rokad.core.context import TenantContext
from rokad.core.enums import CashKind, NotificationType
from rokad.core.errors import IdConflictError, InvalidFieldError
from rokad.core.idempotency import insert_if_absent
from rokad.expenses.errors import InvalidStatusError
from rokad.members.balance import change_balance, lock_member
from rokad.notifications.dispatch import Alert, send_alert


async def correct_cash(
    context: TenantContext, cash_id: UUID, body: CashCorrectionCreate
) -> CashAssignmentDetailResponse:
    member_id = (await get_cash_detail(context, cash_id)).member_id
    async with change_balance(context, member_id):
        original = await get_cash_detail(context, cash_id)
        if _is_repeated_correction(original, body):
            return original
        _require_total(original, body.expected_amount)
        _validate_new_total(original, body.amount)
        correction = CashAssignment(
            id=body.id,
            org_id=context.actor.org_id,
            member_id=member_id,
            kind=original.kind,
            amount=(body.amount - original.amount) * BALANCE_SIGNS[original.kind],
            date=original.date,
            note=body.reason,
            original_id=cash_id,
            revision=len(original.corrections) + 1,
            created_by=context.actor.member_id,
            created_by_name=context.actor.name,
            created_at=context.runtime.clock.now(),
        )
        if not await insert_if_absent(context.session, correction):
            raise IdConflictError
        alert = Alert(
            NotificationType.CASH_CORRECTED, cash_id, member_id, body.amount, reason=body.reason
        )
        await send_alert(context, alert, to_member=True)
    return await get_cash_detail(context, cash_id)


async def confirm_receipt(
    context: TenantContext, cash_id: UUID, expected_amount: Decimal
) -> CashAssignmentDetailResponse:
    await lock_member(context, context.actor.member_id)
    assignment = await get_cash_detail(context, cash_id)
    _require_total(assignment, expected_amount)
    if assignment.kind is not CashKind.ASSIGNMENT or assignment.amount == 0:
        raise InvalidStatusError("A return or a cancelled assignment cannot be confirmed.")
    if assignment.confirmed_at is None:
        assignment.confirmed_at = context.runtime.clock.now()
        context.session.add(
            CashReceipt(
                cash_assignment_id=cash_id,
                revision=len(assignment.corrections),
                org_id=context.actor.org_id,
                confirmed_at=assignment.confirmed_at,
            )
        )
    return assignment


def _is_repeated_correction(
    original: CashAssignmentDetailResponse, body: CashCorrectionCreate
) -> bool:
    stored = next((item for item in original.corrections if item.id == body.id), None)
    if stored is None:
        return False
    stored_fields = (stored.previous_amount, stored.amount, stored.reason)
    if stored_fields != (body.expected_amount, body.amount, body.reason):
        raise IdConflictError
    return True


def _require_total(original: CashAssignmentDetailResponse, expected_amount: Decimal) -> None:
    if original.amount != expected_amount:
        raise AmountConflictError(f"The total is {original.amount}, not {expected_amount}.")


def _validate_new_total(original: CashAssignmentDetailResponse, amount: Decimal) -> None:
    if amount == original.amount:
        raise InvalidFieldError("amount", "amount_unchanged", "Amount must differ from the total")
    if 0 < amount < 1:
        raise InvalidFieldError("amount", "greater_than_equal", "Amount must be 0, or at least 1")

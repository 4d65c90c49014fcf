"""Records cash that the business gives to an employee, or takes back."""

from rokad.auth.permissions import require_plan
from rokad.cash.errors import InsufficientBalanceError
from rokad.cash.listing import SELECT_ORIGINAL
from rokad.cash.models import BALANCE_SIGNS, CashAssignment
from rokad.cash.schemas import CashAssignmentCreate, CashAssignmentResponse, CashReturnCreate
from rokad.cash_requests.service import fulfil_cash_request
from rokad.core.context import TenantContext
from rokad.core.dates import reject_future_date
from rokad.core.enums import CashKind, NotificationType, Role
from rokad.core.errors import IdConflictError, InvalidFieldError
from rokad.core.idempotency import insert_if_absent
from rokad.core.queries import fetch_row
from rokad.members.balance import change_balance
from rokad.members.errors import MemberDeactivatedError
from rokad.members.models import Member
from rokad.notifications.dispatch import Alert, send_alert

ALERT_TYPES = {
    CashKind.ASSIGNMENT: NotificationType.CASH_ASSIGNED,
    CashKind.RETURN: NotificationType.CASH_RETURNED,
}


async def assign_cash(context: TenantContext, body: CashAssignmentCreate) -> CashAssignmentResponse:
    async with change_balance(context, body.member_id) as member:
        if stored := await _find_repeated_transfer(context, CashKind.ASSIGNMENT, body):
            return stored
        require_plan(context.actor)
        _validate_transfer(context, member, body)
        if not member.active:
            raise MemberDeactivatedError
        assignment = await _record_transfer(context, CashKind.ASSIGNMENT, member, body)
        if body.cash_request_id:
            await fulfil_cash_request(context, body.cash_request_id, body.member_id, body.id)
    return assignment


async def return_cash(context: TenantContext, body: CashReturnCreate) -> CashAssignmentResponse:
    async with change_balance(context, body.member_id) as member:
        if stored := await _find_repeated_transfer(context, CashKind.RETURN, body):
            return stored
        _validate_transfer(context, member, body)
        if body.amount > member.balance:
            raise InsufficientBalanceError(f"A return cannot exceed the balance, {member.balance}.")
        return await _record_transfer(context, CashKind.RETURN, member, body)


async def _find_repeated_transfer(
    context: TenantContext, kind: CashKind, body: CashReturnCreate
) -> CashAssignmentResponse | None:
    stored = await fetch_row(context, SELECT_ORIGINAL, cash_id=body.id)
    if stored is None:
        return None
    stored_fields = (
        stored.kind,
        stored.member_id,
        stored.original_amount,
        stored.date,
        stored.note,
    )
    if stored_fields != (kind, body.member_id, body.amount, body.date, body.note):
        raise IdConflictError
    return CashAssignmentResponse(**stored._asdict())


def _validate_transfer(context: TenantContext, member: Member, body: CashReturnCreate) -> None:
    reject_future_date(body.date, context.runtime.clock)
    if member.role is not Role.EMPLOYEE:
        raise InvalidFieldError("member_id", "not_an_employee", "Only employees hold cash")


async def _record_transfer(
    context: TenantContext, kind: CashKind, member: Member, body: CashReturnCreate
) -> CashAssignmentResponse:
    transfer = CashAssignment(
        id=body.id,
        org_id=context.actor.org_id,
        member_id=body.member_id,
        kind=kind,
        amount=body.amount * BALANCE_SIGNS[kind],
        date=body.date,
        note=body.note,
        created_by=context.actor.member_id,
        created_by_name=context.actor.name,
        created_at=context.runtime.clock.now(),
    )
    if not await insert_if_absent(context.session, transfer):
        raise IdConflictError
    alert = Alert(ALERT_TYPES[kind], body.id, body.member_id, body.amount)
    await send_alert(context, alert, to_member=True)
    return CashAssignmentResponse(
        id=body.id,
        member_id=body.member_id,
        member_name=member.name,
        kind=kind,
        amount=body.amount,
        original_amount=body.amount,
        date=body.date,
        note=body.note,
        confirmed_at=None,
        created_at=transfer.created_at,
    )

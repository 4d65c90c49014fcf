from uuid import UUID

from sqlmodel import select

from rokad.cash_requests.errors import (
    CashRequestClosedError,
    CashRequestNotFoundError,
    CashRequestOpenError,
)
from rokad.cash_requests.models import CashRequest
from rokad.cash_requests.schemas import CashRequestCreate, CashRequestResponse
from rokad.core.context import TenantContext
from rokad.core.enums import CashRequestStatus, NotificationType
from rokad.core.errors import IdConflictError
from rokad.core.idempotency import insert_if_absent
from rokad.members.balance import lock_member
from rokad.notifications.dispatch import Alert, send_alert


async def create_cash_request(
    context: TenantContext, body: CashRequestCreate
) -> CashRequestResponse:
    actor = context.actor
    await lock_member(context, actor.member_id)
    if stored := await context.session.get(CashRequest, body.id):
        if (stored.amount, stored.note) != (body.amount, body.note):
            raise IdConflictError
        return _build_response(stored)

    select_open_request = select(CashRequest.id).filter_by(
        org_id=actor.org_id, member_id=actor.member_id, status=CashRequestStatus.OPEN
    )
    if await context.session.scalar(select_open_request):
        raise CashRequestOpenError
    request = CashRequest(
        **body.model_dump(),
        org_id=actor.org_id,
        member_id=actor.member_id,
        created_at=context.runtime.clock.now(),
    )
    if not await insert_if_absent(context.session, request):
        raise IdConflictError
    alert = _build_alert(NotificationType.CASH_REQUESTED, request)
    await send_alert(context, alert, to_admins=True)
    return _build_response(request)


async def decline_cash_request(context: TenantContext, request_id: UUID) -> CashRequestResponse:
    request = await _lock_request(context, request_id)
    if request.status is not CashRequestStatus.DECLINED:
        _close_request(context, request, CashRequestStatus.DECLINED)
        alert = _build_alert(NotificationType.CASH_REQUEST_DECLINED, request)
        await send_alert(context, alert, to_member=True)
    return _build_response(request)


async def cancel_cash_request(context: TenantContext, request_id: UUID) -> CashRequestResponse:
    request = await _lock_request(context, request_id)
    if request.status is not CashRequestStatus.CANCELLED:
        _close_request(context, request, CashRequestStatus.CANCELLED)
    return _build_response(request)


async def fulfil_cash_request(
    context: TenantContext, request_id: UUID, member_id: UUID, cash_assignment_id: UUID
) -> None:
    """The caller holds the lock of `member_id`."""
    request = await context.session.get(CashRequest, request_id)
    if request is None or request.member_id != member_id:
        raise CashRequestNotFoundError
    _close_request(context, request, CashRequestStatus.FULFILLED)
    request.cash_assignment_id = cash_assignment_id


async def _lock_request(context: TenantContext, request_id: UUID) -> CashRequest:
    request = await context.session.get(CashRequest, request_id)
    if request is None:
        raise CashRequestNotFoundError
    await lock_member(context, request.member_id)
    await context.session.refresh(request)
    return request


def _close_request(context: TenantContext, request: CashRequest, status: CashRequestStatus) -> None:
    if request.status is not CashRequestStatus.OPEN:
        raise CashRequestClosedError(f"The cash request is already {request.status}.")
    request.status = status
    request.closed_at = context.runtime.clock.now()


def _build_alert(alert_type: NotificationType, request: CashRequest) -> Alert:
    return Alert(
        alert_type, ref_id=request.member_id, member_id=request.member_id, amount=request.amount
    )


def _build_response(request: CashRequest) -> CashRequestResponse:
    return CashRequestResponse.model_validate(request, from_attributes=True)

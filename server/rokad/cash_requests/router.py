from uuid import UUID

from fastapi import APIRouter

from rokad.auth.dependencies import AdminContext, EmployeeContext
from rokad.auth.errors import ADMIN_ERRORS, EMPLOYEE_ERRORS
from rokad.cash_requests import service
from rokad.cash_requests.errors import (
    CashRequestClosedError,
    CashRequestNotFoundError,
    CashRequestOpenError,
)
from rokad.cash_requests.schemas import CashRequestCreate, CashRequestResponse
from rokad.core.errors import IdConflictError, declare_errors
from rokad.members.errors import MemberErasedError

router = APIRouter(tags=["cash_requests"])

CLOSE_ERRORS = (CashRequestNotFoundError, CashRequestClosedError)


@router.post(
    "/cash-requests",
    status_code=201,
    responses=declare_errors(*EMPLOYEE_ERRORS, IdConflictError, CashRequestOpenError),
)
async def create_cash_request(
    context: EmployeeContext, body: CashRequestCreate
) -> CashRequestResponse:
    return await service.create_cash_request(context, body)


@router.post(
    "/cash-requests/{cash_request_id}/decline",
    responses=declare_errors(*ADMIN_ERRORS, *CLOSE_ERRORS, MemberErasedError),
)
async def decline_cash_request(context: AdminContext, cash_request_id: UUID) -> CashRequestResponse:
    return await service.decline_cash_request(context, cash_request_id)


@router.post(
    "/cash-requests/{cash_request_id}/cancel",
    responses=declare_errors(*EMPLOYEE_ERRORS, *CLOSE_ERRORS),
)
async def cancel_cash_request(
    context: EmployeeContext, cash_request_id: UUID
) -> CashRequestResponse:
    return await service.cancel_cash_request(context, cash_request_id)

from uuid import UUID

from fastapi import APIRouter

from rokad.auth.dependencies import AdminContext, EmployeeContext, MemberContext
from rokad.auth.errors import ADMIN_ERRORS, EMPLOYEE_ERRORS, MEMBER_ERRORS, PlanExpiredError
from rokad.cash import corrections, listing, transfers
from rokad.cash.errors import AmountConflictError, CashNotFoundError, InsufficientBalanceError
from rokad.cash.schemas import (
    CashAssignmentCreate,
    CashAssignmentDetailResponse,
    CashAssignmentResponse,
    CashConfirmation,
    CashCorrectionCreate,
    CashReturnCreate,
)
from rokad.cash_requests.errors import CashRequestClosedError
from rokad.core.errors import IdConflictError, NotFoundError, declare_errors
from rokad.core.pagination import PageQuery
from rokad.core.schemas import Page
from rokad.expenses.errors import InvalidStatusError
from rokad.members.errors import MemberDeactivatedError, MemberErasedError

router = APIRouter(tags=["cash"])

WRITE_ERRORS = (*ADMIN_ERRORS, NotFoundError, IdConflictError, MemberErasedError)


@router.get("/cash-assignments", responses=declare_errors(*MEMBER_ERRORS))
async def list_cash_assignments(
    context: MemberContext, page: PageQuery, member: UUID | None = None
) -> Page[CashAssignmentResponse]:
    return await listing.list_cash(context, member, page)


@router.post(
    "/cash-assignments",
    status_code=201,
    responses=declare_errors(
        *WRITE_ERRORS, PlanExpiredError, MemberDeactivatedError, CashRequestClosedError
    ),
)
async def create_cash_assignment(
    context: AdminContext, body: CashAssignmentCreate
) -> CashAssignmentResponse:
    return await transfers.assign_cash(context, body)


@router.post(
    "/cash-returns",
    status_code=201,
    responses=declare_errors(*WRITE_ERRORS, InsufficientBalanceError),
)
async def create_cash_return(
    context: AdminContext, body: CashReturnCreate
) -> CashAssignmentResponse:
    return await transfers.return_cash(context, body)


@router.get(
    "/cash-assignments/{cash_assignment_id}",
    responses=declare_errors(*MEMBER_ERRORS, CashNotFoundError),
)
async def get_cash_assignment(
    context: MemberContext, cash_assignment_id: UUID
) -> CashAssignmentDetailResponse:
    return await listing.get_cash_detail(context, cash_assignment_id)


@router.post(
    "/cash-assignments/{cash_assignment_id}/correct",
    responses=declare_errors(*WRITE_ERRORS, AmountConflictError),
)
async def correct_cash_assignment(
    context: AdminContext, cash_assignment_id: UUID, body: CashCorrectionCreate
) -> CashAssignmentDetailResponse:
    return await corrections.correct_cash(context, cash_assignment_id, body)


@router.post(
    "/cash-assignments/{cash_assignment_id}/confirm",
    responses=declare_errors(
        *EMPLOYEE_ERRORS, CashNotFoundError, AmountConflictError, InvalidStatusError
    ),
)
async def confirm_cash_assignment(
    context: EmployeeContext, cash_assignment_id: UUID, body: CashConfirmation
) -> CashAssignmentDetailResponse:
    return await corrections.confirm_receipt(context, cash_assignment_id, body.expected_amount)

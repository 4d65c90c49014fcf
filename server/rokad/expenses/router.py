import datetime as dt
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rokad.auth.dependencies import AdminContext, EmployeeContext, MemberContext
from rokad.auth.errors import ADMIN_ERRORS, EMPLOYEE_ERRORS, MEMBER_ERRORS, PlanExpiredError
from rokad.core.enums import Category, ExpenseStatus
from rokad.core.errors import IdConflictError, declare_errors
from rokad.core.pagination import PageQuery
from rokad.core.schemas import Page
from rokad.expenses import bulk_approval, drafts, editing, history, listing
from rokad.expenses.errors import ExpenseNotFoundError, InvalidStatusError, VersionConflictError
from rokad.expenses.schemas import (
    BulkApproval,
    BulkApprovalResponse,
    ExpenseCreate,
    ExpenseDetailResponse,
    ExpenseDraftResponse,
    ExpenseEventResponse,
    ExpenseListItem,
    ExpenseRejection,
    ExpenseSort,
    ExpenseSubmission,
    ExpenseUpdate,
    ExpenseVersion,
    ExpenseWriteResponse,
)
from rokad.expenses.transitions import APPROVAL, REJECTION, REOPENING, WITHDRAWAL, change_status
from rokad.members.errors import MemberErasedError

router = APIRouter(tags=["expenses"])

CHANGE_ERRORS = (ExpenseNotFoundError, VersionConflictError, InvalidStatusError)
READ_RESPONSES = declare_errors(*MEMBER_ERRORS, ExpenseNotFoundError)
EDIT_RESPONSES = declare_errors(*EMPLOYEE_ERRORS, *CHANGE_ERRORS)
REVIEW_RESPONSES = declare_errors(
    *ADMIN_ERRORS, *CHANGE_ERRORS, PlanExpiredError, MemberErasedError
)


@router.get("/expenses", responses=declare_errors(*MEMBER_ERRORS))
async def list_expenses(
    context: MemberContext,
    page: PageQuery,
    status: Annotated[list[ExpenseStatus] | None, Query()] = None,
    member: UUID | None = None,
    site: UUID | None = None,
    category: Category | None = None,
    from_date: Annotated[dt.date | None, Query(alias="from")] = None,
    to: dt.date | None = None,
    sort: ExpenseSort = ExpenseSort.NEWEST_DATE,
) -> Page[ExpenseListItem]:
    filters = listing.ExpenseFilter(status, member, site, category, from_date, to)
    return await listing.list_expenses(context, filters, sort, page)


@router.post(
    "/expenses", status_code=201, responses=declare_errors(*EMPLOYEE_ERRORS, IdConflictError)
)
async def create_expense(context: EmployeeContext, body: ExpenseCreate) -> ExpenseDraftResponse:
    return await drafts.save_draft(context, body)


@router.post(
    "/expenses/{expense_id}/submit",
    responses=declare_errors(*EMPLOYEE_ERRORS, ExpenseNotFoundError),
)
async def submit_expense(
    context: EmployeeContext, expense_id: UUID, body: ExpenseSubmission
) -> ExpenseWriteResponse:
    return await drafts.submit_draft(context, expense_id, body.photo_ids)


@router.get("/expenses/{expense_id}", responses=READ_RESPONSES)
async def get_expense(context: MemberContext, expense_id: UUID) -> ExpenseDetailResponse:
    return await listing.get_expense_detail(context, expense_id)


@router.put("/expenses/{expense_id}", responses=EDIT_RESPONSES)
async def update_expense(
    context: EmployeeContext, expense_id: UUID, body: ExpenseUpdate
) -> ExpenseWriteResponse:
    return await editing.edit_expense(context, expense_id, body)


@router.post("/expenses/{expense_id}/approve", responses=REVIEW_RESPONSES)
async def approve_expense(
    context: AdminContext, expense_id: UUID, body: ExpenseVersion
) -> ExpenseWriteResponse:
    return await change_status(context, expense_id, APPROVAL, body.version)


@router.post("/expenses/{expense_id}/reject", responses=REVIEW_RESPONSES)
async def reject_expense(
    context: AdminContext, expense_id: UUID, body: ExpenseRejection
) -> ExpenseWriteResponse:
    return await change_status(context, expense_id, REJECTION, body.version, body.reason)


@router.post("/expenses/{expense_id}/reopen", responses=REVIEW_RESPONSES)
async def reopen_expense(
    context: AdminContext, expense_id: UUID, body: ExpenseVersion
) -> ExpenseWriteResponse:
    return await change_status(context, expense_id, REOPENING, body.version)


@router.post("/expenses/{expense_id}/withdraw", responses=EDIT_RESPONSES)
async def withdraw_expense(
    context: EmployeeContext, expense_id: UUID, body: ExpenseVersion
) -> ExpenseWriteResponse:
    return await change_status(context, expense_id, WITHDRAWAL, body.version)


@router.get("/expenses/{expense_id}/history", responses=READ_RESPONSES)
async def list_expense_history(
    context: MemberContext, expense_id: UUID, page: PageQuery
) -> Page[ExpenseEventResponse]:
    return await history.list_history(context, expense_id, page)


@router.post("/expense-approvals", responses=declare_errors(*ADMIN_ERRORS, PlanExpiredError))
async def approve_expenses(context: AdminContext, body: BulkApproval) -> BulkApprovalResponse:
    return await bulk_approval.approve_expenses(context, body.items)

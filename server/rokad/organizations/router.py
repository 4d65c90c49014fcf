from fastapi import APIRouter

from rokad.auth.dependencies import AdminContext, CurrentIdentity, EmployeeContext, MemberContext
from rokad.auth.errors import ADMIN_ERRORS, EMPLOYEE_ERRORS, MEMBER_ERRORS, InvalidSessionError
from rokad.core.errors import IdConflictError, declare_errors
from rokad.core.runtime import RuntimeDependency
from rokad.organizations import dashboards, registration, service
from rokad.organizations.schemas import (
    AdminDashboardResponse,
    EmployeeDashboardResponse,
    OrganizationCreate,
    OrganizationResponse,
    OrganizationUpdate,
)

router = APIRouter(tags=["organizations"])


@router.post(
    "/organizations",
    status_code=201,
    responses=declare_errors(InvalidSessionError, IdConflictError),
)
async def create_organization(
    runtime: RuntimeDependency, identity: CurrentIdentity, body: OrganizationCreate
) -> OrganizationResponse:
    """Starts a business's trial, with the caller as its admin."""
    return await registration.create_organization(runtime, identity, body)


@router.get("/organization", responses=declare_errors(*MEMBER_ERRORS))
async def get_organization(context: MemberContext) -> OrganizationResponse:
    return await service.get_organization(context)


@router.patch("/organization", responses=declare_errors(*ADMIN_ERRORS))
async def update_organization(
    context: AdminContext, body: OrganizationUpdate
) -> OrganizationResponse:
    return await service.update_organization(context, body)


@router.get("/dashboard", responses=declare_errors(*ADMIN_ERRORS))
async def get_admin_dashboard(context: AdminContext) -> AdminDashboardResponse:
    return await dashboards.get_admin_dashboard(context)


@router.get("/dashboard/employee", responses=declare_errors(*EMPLOYEE_ERRORS))
async def get_employee_dashboard(context: EmployeeContext) -> EmployeeDashboardResponse:
    return await dashboards.get_employee_dashboard(context)

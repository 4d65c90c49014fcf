from uuid import UUID

from fastapi import APIRouter

from rokad.auth.dependencies import CurrentIdentity
from rokad.auth.errors import InvalidSessionError, NotAMemberError, OrganizationRequiredError
from rokad.core.errors import IdConflictError, NotFoundError, declare_errors
from rokad.core.pagination import PageQuery
from rokad.core.runtime import RuntimeDependency
from rokad.core.schemas import Page
from rokad.deletion import service
from rokad.deletion.page import router as page_router
from rokad.deletion.requester import Requester
from rokad.deletion.schemas import DeletionRequestCreate, DeletionRequestResponse

REQUESTER_ERRORS = (InvalidSessionError, OrganizationRequiredError, NotAMemberError)

router = APIRouter(tags=["deletion"])
router.include_router(page_router)


@router.get("/deletion-requests", responses=declare_errors(*REQUESTER_ERRORS))
async def list_deletion_requests(
    runtime: RuntimeDependency, requester: Requester, page: PageQuery
) -> Page[DeletionRequestResponse]:
    """Active admins get the business's requests, and everyone else their own."""
    return await service.list_requests(runtime, requester, page)


@router.post(
    "/deletion-requests",
    status_code=201,
    responses=declare_errors(*REQUESTER_ERRORS, IdConflictError),
)
async def create_deletion_request(
    runtime: RuntimeDependency, requester: Requester, body: DeletionRequestCreate
) -> DeletionRequestResponse:
    """Deactivates the member. The last admin stays active, and closes the business."""
    return await service.create_request(runtime, requester, body)


@router.delete(
    "/deletion-requests/{deletion_request_id}",
    status_code=204,
    responses=declare_errors(InvalidSessionError, NotFoundError),
)
async def cancel_deletion_request(
    runtime: RuntimeDependency, identity: CurrentIdentity, deletion_request_id: UUID
) -> None:
    """For the admin who is closing a business, and for an account with no membership."""
    await service.cancel_request(runtime, identity, deletion_request_id)

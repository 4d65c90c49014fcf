from uuid import UUID

from fastapi import APIRouter

from rokad.auth.dependencies import AdminContext, MemberContext
from rokad.auth.errors import ADMIN_ERRORS, MEMBER_ERRORS
from rokad.core.errors import IdConflictError, NotFoundError, declare_errors
from rokad.core.pagination import PageQuery
from rokad.core.schemas import Page
from rokad.sites import service
from rokad.sites.errors import SiteLimitError, SiteNameTakenError
from rokad.sites.schemas import SiteCreate, SiteResponse, SiteUpdate

router = APIRouter(tags=["sites"])


@router.get("/sites", responses=declare_errors(*MEMBER_ERRORS))
async def list_sites(context: MemberContext, page: PageQuery) -> Page[SiteResponse]:
    return await service.list_sites(context, page)


@router.post(
    "/sites",
    status_code=201,
    responses=declare_errors(*ADMIN_ERRORS, IdConflictError, SiteNameTakenError, SiteLimitError),
)
async def create_site(context: AdminContext, body: SiteCreate) -> SiteResponse:
    return await service.create_site(context, body)


@router.patch(
    "/sites/{site_id}", responses=declare_errors(*ADMIN_ERRORS, NotFoundError, SiteNameTakenError)
)
async def update_site(context: AdminContext, site_id: UUID, body: SiteUpdate) -> SiteResponse:
    return await service.update_site(context, site_id, body)

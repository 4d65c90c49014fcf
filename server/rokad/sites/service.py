from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlmodel import col

from rokad.core.context import TenantContext
from rokad.core.errors import IdConflictError, InvalidFieldError, NotFoundError
from rokad.core.idempotency import insert_if_absent
from rokad.core.list_query import ListQuery
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import execute_statement, fetch_row
from rokad.core.schemas import Page
from rokad.organizations.models import Organization
from rokad.sites.errors import SiteLimitError, SiteNameTakenError
from rokad.sites.models import Site
from rokad.sites.schemas import SiteCreate, SiteResponse, SiteUpdate

MAX_SITES = 1000

IS_ARCHIVED = col(Site.active).is_(False).label("is_archived")
LOWERCASE_NAME = func.lower(Site.name, type_=Text).label("lowercase_name")

SELECT_SITES = select(col(Site.id), col(Site.name), col(Site.active), IS_ARCHIVED, LOWERCASE_NAME)
SITE_LIST = ListQuery(SELECT_SITES, Keyset(IS_ARCHIVED, LOWERCASE_NAME, col(Site.id)))
SELECT_SITE_NAME = select(col(Site.name)).where(col(Site.id) == bindparam("site_id"))
# Serializes a business's site writes, which makes the limit and the name check exact.
LOCK_ORGANIZATION = select(col(Organization.id)).with_for_update(key_share=True)


async def list_sites(context: TenantContext, page: PageRequest) -> Page[SiteResponse]:
    return await SITE_LIST.fetch_page(context, SiteResponse, page)


async def create_site(context: TenantContext, body: SiteCreate) -> SiteResponse:
    await execute_statement(context, LOCK_ORGANIZATION)
    site = await context.session.get(Site, body.id)
    if site is None:
        await _require_unused_name(context, body.id, body.name)
        if await context.session.scalar(select(func.count(col(Site.id)))) == MAX_SITES:
            raise SiteLimitError
        now = context.runtime.clock.now()
        site = Site(id=body.id, org_id=context.actor.org_id, name=body.name, created_at=now)
        if not await insert_if_absent(context.session, site):
            raise IdConflictError
    return SiteResponse.model_validate(site, from_attributes=True)


async def update_site(context: TenantContext, site_id: UUID, body: SiteUpdate) -> SiteResponse:
    await execute_statement(context, LOCK_ORGANIZATION)
    site = await context.session.get(Site, site_id)
    if site is None:
        raise NotFoundError("The site does not exist.")
    if body.name is not None:
        await _require_unused_name(context, site_id, body.name)
    site.sqlmodel_update(body.model_dump(exclude_none=True))
    return SiteResponse.model_validate(site, from_attributes=True)


async def fetch_site_name(context: TenantContext, site_id: UUID | None) -> str | None:
    """Refuses an unknown site. An archived one is accepted, since an offline draft may hold it."""
    if site_id is None:
        return None
    site = await fetch_row(context, SELECT_SITE_NAME, site_id=site_id)
    if site is None:
        raise InvalidFieldError("site_id", "unknown_site", "Site must belong to the business")
    return str(site.name)


async def _require_unused_name(context: TenantContext, site_id: UUID, name: str) -> None:
    statement = SELECT_SITES.where(func.lower(name) == LOWERCASE_NAME, col(Site.id) != site_id)
    if await fetch_row(context, statement):
        raise SiteNameTakenError

from rokad.core.context import TenantContext
from rokad.organizations.models import Organization
from rokad.organizations.responses import build_organization_response
from rokad.organizations.schemas import OrganizationResponse, OrganizationUpdate


async def get_organization(context: TenantContext) -> OrganizationResponse:
    organization = await context.session.get_one(Organization, context.actor.org_id)
    return build_organization_response(organization, context.runtime.clock.now())


async def update_organization(
    context: TenantContext, body: OrganizationUpdate
) -> OrganizationResponse:
    organization = await context.session.get_one(Organization, context.actor.org_id)
    organization.sqlmodel_update(body.model_dump(exclude_none=True))
    return build_organization_response(organization, context.runtime.clock.now())

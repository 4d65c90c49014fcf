"""Creates a business. No tenant exists yet, so this uses the owner session."""

from uuid import uuid4

from sqlmodel import select

from rokad.core.context import Identity
from rokad.core.enums import Role
from rokad.core.errors import IdConflictError
from rokad.core.fields import MAX_NAME_LENGTH
from rokad.core.idempotency import insert_if_absent
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.members.models import Member
from rokad.organizations.models import Organization
from rokad.organizations.plan import TRIAL_PERIOD
from rokad.organizations.responses import build_organization_response
from rokad.organizations.schemas import OrganizationCreate, OrganizationResponse


async def create_organization(
    runtime: Runtime, identity: Identity, body: OrganizationCreate
) -> OrganizationResponse:
    now = runtime.clock.now()
    organization = Organization(
        id=body.id,
        name=body.name,
        default_threshold=body.default_threshold,
        trial_ends_at=now + TRIAL_PERIOD,
        created_at=now,
    )
    admin = Member(
        id=uuid4(),
        org_id=body.id,
        user_id=identity.account_id,
        email=identity.email,
        name=body.admin_name or identity.email.partition("@")[0][:MAX_NAME_LENGTH],
        role=Role.ADMIN,
        created_at=now,
    )
    async with open_owner_session(runtime.database) as session:
        if await insert_if_absent(session, organization):
            session.add(admin)
        stored_organization = await session.scalar(
            select(Organization)
            .join(Member)
            .where(
                Organization.id == body.id,
                Member.user_id == identity.account_id,
                Member.role == Role.ADMIN,
                Member.active,
            )
        )
    if stored_organization is None:
        raise IdConflictError
    return build_organization_response(stored_organization, now)

"""Routes by which the browser preview and end-to-end tests reach the stand-ins."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body
from pydantic import AwareDatetime

from dev.stand_ins import InMemoryMailer, RecordingPushGateway
from rokad.core.errors import NotFoundError
from rokad.core.fields import Email
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import RuntimeDependency
from rokad.gateways.push import PushMessage
from rokad.organizations.models import Organization


def create_dev_router(mailer: InMemoryMailer, push_gateway: RecordingPushGateway) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/last-code")
    async def get_last_code(email: Email) -> dict[str, str]:
        code = mailer.find_last_code(email)
        if code is None:
            raise NotFoundError("No code has been sent to the address.")
        return {"code": code}

    @router.get("/email-subjects")
    async def list_email_subjects(email: Email) -> dict[str, list[str]]:
        return {"items": [sent.subject for sent in mailer.sent if sent.recipient == email]}

    @router.get("/pushes")
    async def list_pushes(member_id: UUID | None = None) -> dict[str, list[PushMessage]]:
        return {
            "items": [push for push in push_gateway.sent if member_id in (None, push.member_id)]
        }

    @router.put("/organizations/{org_id}/trial-end", status_code=204)
    async def set_trial_end(
        runtime: RuntimeDependency,
        org_id: UUID,
        trial_ends_at: Annotated[AwareDatetime, Body(embed=True)],
    ) -> None:
        async with open_owner_session(runtime.database) as session:
            organization = await session.get(Organization, org_id)
            if organization is None:
                raise NotFoundError("The organization does not exist.")
            organization.trial_ends_at = trial_ends_at

    return router

from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, StringConstraints

from rokad.core.enums import Language, Role
from rokad.core.fields import Email
from rokad.core.schemas import RequestBody
from rokad.deletion.schemas import DeletionRequestResponse
from rokad.organizations.schemas import OrganizationResponse


class CodeRequest(RequestBody):
    email: Email
    language: Language = Language.ENGLISH


class CodeVerification(RequestBody):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SessionResponse(BaseModel):
    token: str


class MembershipResponse(BaseModel):
    """One of the account's member rows; `id` is the member id."""

    id: UUID
    name: str
    role: Role
    active: bool
    email_alerts: bool
    is_last_admin: bool
    organization: OrganizationResponse
    deletion_request: DeletionRequestResponse | None


class AccountResponse(BaseModel):
    """`deletion_request` is the open request of an account that has no membership."""

    id: UUID
    email: str
    language: Language
    memberships: list[MembershipResponse]
    deletion_request: DeletionRequestResponse | None


class AccountUpdate(RequestBody):
    language: Language

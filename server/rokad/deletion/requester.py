"""Who a deletion request is for: one membership, or an account that has none."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from rokad.auth.dependencies import Credentials, read_organization_id
from rokad.auth.errors import InvalidSessionError, NotAMemberError
from rokad.auth.sessions import authenticate_account, authenticate_member
from rokad.core.context import Actor, Identity
from rokad.core.runtime import Runtime, RuntimeDependency


async def authenticate_requester(
    runtime: Runtime, token: str, org_id: UUID | None
) -> Actor | Identity:
    try:
        return await authenticate_member(runtime, token, org_id)
    except NotAMemberError:
        if org_id is not None:
            raise
        return await authenticate_account(runtime, token)


async def get_requester(
    request: Request, runtime: RuntimeDependency, credentials: Credentials
) -> Actor | Identity:
    if credentials is None:
        raise InvalidSessionError
    return await authenticate_requester(
        runtime, credentials.credentials, read_organization_id(request)
    )


Requester = Annotated[Actor | Identity, Depends(get_requester)]

"""The parameters by which an endpoint states who may call it.

A `*Context` opens the request's transaction. An `*Actor` opens none, for an endpoint that must
not hold a connection while it does slow work, or that uses the owner session.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rokad.auth.errors import AdminRequiredError, EmployeeRequiredError, InvalidSessionError
from rokad.auth.permissions import require_access
from rokad.auth.sessions import authenticate_account, authenticate_member
from rokad.core.context import Actor, Identity, TenantContext
from rokad.core.database import open_tenant_session
from rokad.core.enums import Role
from rokad.core.errors import InvalidFieldError
from rokad.core.runtime import Runtime, get_runtime

ORGANIZATION_HEADER = "X-Organization-Id"

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def read_organization_id(request: Request) -> UUID | None:
    header = request.headers.get(ORGANIZATION_HEADER)
    try:
        return None if header is None else UUID(header)
    except ValueError as error:
        raise InvalidFieldError(
            ORGANIZATION_HEADER, "uuid_parsing", "Header must be a UUID"
        ) from error


def read_client_ip(request: Request) -> str:
    """Behind a proxy, uvicorn supplies the forwarded address if FORWARDED_ALLOW_IPS trusts it."""
    return request.client.host if request.client else "unknown"


@asynccontextmanager
async def open_tenant_context(runtime: Runtime, actor: Actor) -> AsyncIterator[TenantContext]:
    async with open_tenant_session(
        runtime.database, actor.org_id, actor.member_id, actor.role
    ) as session:
        yield TenantContext(runtime, actor, session)


async def get_identity(request: Request, credentials: Credentials) -> Identity:
    return await authenticate_account(await get_runtime(request), _read_token(credentials))


async def get_any_actor(request: Request, credentials: Credentials) -> Actor:
    return await authenticate_member(
        await get_runtime(request), _read_token(credentials), read_organization_id(request)
    )


def _read_token(credentials: Credentials) -> str:
    if credentials is None:
        raise InvalidSessionError
    return credentials.credentials


@dataclass(frozen=True)
class Guard:
    """FastAPI's cost per request grows with each nested dependency, so these call each other."""

    role: Role | None = None

    async def get_actor(self, request: Request, credentials: Credentials) -> Actor:
        actor = await get_any_actor(request, credentials)
        require_access(actor, is_read=request.method == "GET")
        if self.role not in (None, actor.role):
            raise AdminRequiredError if self.role is Role.ADMIN else EmployeeRequiredError
        return actor

    async def open_context(
        self, request: Request, credentials: Credentials
    ) -> AsyncIterator[TenantContext]:
        actor = await self.get_actor(request, credentials)
        async with open_tenant_context(await get_runtime(request), actor) as context:
            yield context


CurrentIdentity = Annotated[Identity, Depends(get_identity)]
MemberActor = Annotated[Actor, Depends(Guard().get_actor)]
AdminActor = Annotated[Actor, Depends(Guard(Role.ADMIN).get_actor)]
EmployeeActor = Annotated[Actor, Depends(Guard(Role.EMPLOYEE).get_actor)]

# The default scope would send the response before the commit.
MemberContext = Annotated[TenantContext, Depends(Guard().open_context, scope="function")]
AdminContext = Annotated[TenantContext, Depends(Guard(Role.ADMIN).open_context, scope="function")]
EmployeeContext = Annotated[
    TenantContext, Depends(Guard(Role.EMPLOYEE).open_context, scope="function")
]

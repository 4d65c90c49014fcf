from dataclasses import replace

from fastapi import APIRouter, Request

from rokad.auth import codes, service, sessions
from rokad.auth.dependencies import CurrentIdentity, read_client_ip
from rokad.auth.errors import (
    EmailUnavailableError,
    InvalidCodeError,
    InvalidSessionError,
    TooManyAttemptsError,
    TooManyCodesError,
)
from rokad.auth.schemas import (
    AccountResponse,
    AccountUpdate,
    CodeRequest,
    CodeVerification,
    SessionResponse,
)
from rokad.core.errors import declare_errors
from rokad.core.runtime import RuntimeDependency

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/request",
    status_code=204,
    responses=declare_errors(TooManyCodesError, EmailUnavailableError),
)
async def request_code(request: Request, runtime: RuntimeDependency, body: CodeRequest) -> None:
    """E-mails a sign-in code. The response is the same for known and unknown addresses."""
    await codes.send_code(runtime, body.email, body.language, read_client_ip(request))


@router.post("/auth/verify", responses=declare_errors(InvalidCodeError, TooManyAttemptsError))
async def verify_code(runtime: RuntimeDependency, body: CodeVerification) -> SessionResponse:
    return SessionResponse(token=await service.sign_in(runtime, body))


@router.post("/auth/logout", status_code=204, responses=declare_errors(InvalidSessionError))
async def revoke_session(runtime: RuntimeDependency, identity: CurrentIdentity) -> None:
    await sessions.revoke_session(runtime, identity.session_id)


@router.get("/me", responses=declare_errors(InvalidSessionError))
async def get_account(runtime: RuntimeDependency, identity: CurrentIdentity) -> AccountResponse:
    """Also accepts the invites that were sent to the account's address."""
    return await service.get_account(runtime, identity)


@router.patch("/me", responses=declare_errors(InvalidSessionError))
async def update_account(
    runtime: RuntimeDependency, identity: CurrentIdentity, body: AccountUpdate
) -> AccountResponse:
    await service.set_language(runtime, identity, body.language)
    return await service.get_account(runtime, replace(identity, language=body.language))

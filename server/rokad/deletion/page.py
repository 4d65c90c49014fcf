"""The web page for deletion requests that Google Play requires. It works without JavaScript."""

import datetime as dt
import unicodedata
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError

from rokad.auth.codes import send_code
from rokad.auth.dependencies import read_client_ip
from rokad.auth.errors import InvalidSessionError
from rokad.auth.schemas import CodeRequest, CodeVerification
from rokad.auth.service import get_account
from rokad.auth.sessions import authenticate_account
from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.enums import Language
from rokad.core.errors import DomainError, InvalidRequestError
from rokad.core.runtime import Runtime, RuntimeDependency
from rokad.deletion.page_session import create_page_token, exchange_page_token
from rokad.deletion.page_text import TEXT
from rokad.deletion.requester import authenticate_requester
from rokad.deletion.schemas import DeletionRequestCreate
from rokad.deletion.service import create_request

RESPONSE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline';"
    " form-action 'self'; frame-ancestors 'none'",
}

FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)
environment = Environment(
    loader=PackageLoader("rokad.deletion"), autoescape=True, undefined=StrictUndefined
)


@dataclass(frozen=True)
class PageRenderer:
    runtime: RuntimeDependency
    language: Language = Language.ENGLISH

    def render_step(
        self,
        step: str,
        error: str | None = None,
        status_code: int = HTTPStatus.OK,
        **values: object,
    ) -> HTMLResponse:
        """`error` is a key of the page's text."""
        html = environment.get_template(f"{step}.html").render(
            language=self.language,
            text=TEXT[self.language],
            error=error,
            operator_email=self.runtime.settings.operator_email,
            format_date=_format_date,
            **values,
        )
        return HTMLResponse(html, status_code, RESPONSE_HEADERS)


Renderer = Annotated[PageRenderer, Depends()]


@router.get("")
async def show_email_form(renderer: Renderer) -> HTMLResponse:
    return renderer.render_step("email", email="")


@router.post("/code")
async def submit_email(request: Request, renderer: Renderer, email: FormText = "") -> HTMLResponse:
    try:
        body = CodeRequest(email=email, language=renderer.language)
        await send_code(renderer.runtime, body.email, body.language, read_client_ip(request))
    except (ValidationError, InvalidRequestError):
        return renderer.render_step("email", "invalid_email", HTTPStatus.BAD_REQUEST, email=email)
    except DomainError as error:
        return renderer.render_step("email", error.code, error.status_code, email=email)
    return renderer.render_step("code", email=body.email)


@router.post("/verify")
async def submit_code(
    renderer: Renderer, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    digits = "".join(str(unicodedata.decimal(character, "")) for character in code)
    try:
        verification = CodeVerification(email=email, code=digits)
        page_token = await create_page_token(renderer.runtime, verification)
    except ValidationError:
        return renderer.render_step("code", "invalid_code", HTTPStatus.BAD_REQUEST, email=email)
    except DomainError as error:
        return renderer.render_step("code", error.code, error.status_code, email=email)
    if page_token is None:
        return renderer.render_step("no_data", email=verification.email)
    return await _render_choices(renderer, page_token)


@router.post("/request")
async def submit_request(
    renderer: Renderer,
    page_token: FormText = "",
    organization_id: Annotated[UUID | None, Form()] = None,
    business_name: FormText = "",
) -> HTMLResponse:
    try:
        await _create_request(renderer.runtime, page_token, organization_id, business_name)
    except (ValidationError, InvalidRequestError):
        return await _render_choices(renderer, page_token, mistyped_org_id=organization_id)
    except DomainError as error:
        # The session or the membership has ended since the choices were shown.
        return renderer.render_step("email", InvalidSessionError.code, error.status_code, email="")
    return await _render_choices(renderer, page_token)


async def _create_request(
    runtime: Runtime, page_token: str, org_id: UUID | None, business_name: str
) -> None:
    token = exchange_page_token(runtime, page_token)
    requester = await authenticate_requester(runtime, token, org_id)
    body = DeletionRequestCreate(id=uuid4(), business_name=business_name or None)
    await create_request(runtime, requester, body)


async def _render_choices(
    renderer: PageRenderer, page_token: str, mistyped_org_id: UUID | None = None
) -> HTMLResponse:
    runtime = renderer.runtime
    identity = await authenticate_account(runtime, exchange_page_token(runtime, page_token))
    return renderer.render_step(
        "choices",
        status_code=HTTPStatus.BAD_REQUEST if mistyped_org_id else HTTPStatus.OK,
        account=await get_account(runtime, identity),
        page_token=page_token,
        mistyped_org_id=mistyped_org_id,
    )


def _format_date(time: dt.datetime) -> str:
    return f"{time.astimezone(BUSINESS_TIME_ZONE):%d/%m/%Y}"

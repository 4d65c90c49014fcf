"""Converts every exception to the API's error format."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from rokad.core.errors import (
    DomainError,
    InternalError,
    InvalidRequestError,
    MalformedRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
)
from rokad.core.request_logging import request_id_variable
from rokad.core.schemas import ErrorResponse, FieldError
from rokad.gateways.blob_store import BlobStoreError

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 20
FRAMEWORK_ERRORS = {404: NotFoundError, 405: MethodNotAllowedError}


def build_error_response(error: DomainError, headers: Mapping[str, str] | None = None) -> Response:
    body = ErrorResponse(code=error.code, detail=error.detail, field_errors=error.field_errors)
    return Response(
        body.model_dump_json(exclude_none=True), error.status_code, headers, "application/json"
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> Response:
        headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
        return build_error_response(error, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = [
            FieldError(field=_format_location(item["loc"]), code=item["type"], detail=item["msg"])
            for item in error.errors()[:MAX_FIELD_ERRORS]
        ]
        return build_error_response(InvalidRequestError(field_errors))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        # FastAPI wraps an exception from reading the body, such as an exceeded limit, in a 400.
        if isinstance(error.__cause__, DomainError):
            return build_error_response(error.__cause__)
        error_class = FRAMEWORK_ERRORS.get(error.status_code, MalformedRequestError)
        return build_error_response(error_class(), error.headers)

    @app.exception_handler(BlobStoreError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_outage(_: Request, error: Exception) -> Response:
        logger.error("%s: %s", type(error).__name__, error)
        return build_error_response(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> Response:
        # Starlette calls this handler outside the middleware that adds the header.
        return build_error_response(InternalError(), {"X-Request-Id": request_id_variable.get()})


def _format_location(location: tuple[str | int, ...]) -> str:
    """Formats `("body", "items", 0, "id")` as `items.0.id`."""
    source, *path = location
    # For malformed JSON, the path is a character offset.
    if not path or isinstance(path[0], int):
        return str(source)
    return ".".join(str(part) for part in path)
